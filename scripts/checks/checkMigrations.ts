// Fails if a table file was changed without a migration to match.
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, rmSync } from 'node:fs';
import config from '../../drizzle.config.ts';

const copy = '.cache/migrations-check';
rmSync(copy, { recursive: true, force: true });
cpSync(config.out!, copy, { recursive: true });

const settings = Object.entries({ ...config, out: copy }).map(([name, value]) => `--${name}=${value}`);
const said = execFileSync('drizzle-kit', ['generate', ...settings], { encoding: 'utf8' });

// drizzle-kit exits with 0 even when it fails, so only its word for an unchanged schema will do.
if (!said.includes('No schema changes') || readdirSync(copy).length !== readdirSync(config.out!).length) {
  console.error(
    said,
    '\nThe tables and the migrations differ. Run `npm run migration -- --name WHAT_CHANGED`.',
  );
  process.exitCode = 1;
}
