// Bundles the `lawn` command and the planner's worker, with `domain` inside, into dist/server.
import { build } from 'esbuild';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import manifest from '../package.json' with { type: 'json' };

const root = join(import.meta.dirname, '..');
const outdir = join(root, 'dist/server');

rmSync(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: root,
  entryPoints: {
    cli: 'server/src/cli.ts',
    plannerWorker: 'server/src/services/dispatch/planner/plannerWorker.ts',
  },
  outdir,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node24',
  external: Object.keys(manifest.dependencies),
  logLevel: 'warning',
});
