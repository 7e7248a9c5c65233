import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { expoEnvironment } from '../expo.ts';
import type { Check, Counts } from './checks.ts';

export type Outcome = Counts & { line: string };

const root = join(import.meta.dirname, '../..');
const reports = join(root, '.cache/reports');

const outcome = (name: string, verdict: string, note: string, counts: Partial<Counts>): Outcome => ({
  ...{ passed: 0, failed: 0, skipped: 0, ...counts },
  line: `${verdict.padEnd(8)}${name.padEnd(12)}${note}`,
});

/** A suite's output is shown as it comes. Other checks run side by side, so theirs is shown only on failure. */
export async function runCheck({ name, command, count, lacks }: Check): Promise<Outcome> {
  if (lacks && process.env.CI)
    return outcome(name, 'FAILED', `CI skips nothing. Needs ${lacks}`, { failed: 1 });
  if (lacks) return outcome(name, 'skipped', `needs ${lacks}`, { skipped: 1 });

  const report = join(reports, `${name}.json`);
  mkdirSync(reports, { recursive: true });
  rmSync(report, { force: true });
  console.error(`Checking ${name}…`);

  const startedAt = performance.now();
  const PATH = join(root, 'node_modules/.bin') + delimiter + process.env.PATH;
  const child = spawn(command, {
    shell: true,
    cwd: root,
    env: { ...expoEnvironment, PATH, REPORT: report, METADATA_SERVER_DETECTION: 'none' },
    stdio: count ? ['ignore', 'inherit', 'inherit'] : ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (output += text));
  const [exitCode] = await once(child, 'close');
  const seconds = `${Math.round((performance.now() - startedAt) / 1000)} s`;

  const counts = count && existsSync(report) ? count(JSON.parse(readFileSync(report, 'utf8'))) : undefined;
  const note = counts ? `${seconds}, ${counts.passed + counts.failed} tests` : seconds;
  const ranNoTest = count && !counts?.passed;
  if (exitCode === 0 && !ranNoTest) return outcome(name, 'ok', note, counts ?? { passed: 1 });
  console.log(output);
  return outcome(name, 'FAILED', note, { ...counts, failed: counts?.failed || 1 });
}
