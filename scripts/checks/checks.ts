import { availableParallelism } from 'node:os';
import { findChromiumForTests } from '../../e2e/support/findChromium.ts';
import { findPostgres } from '../../server/test/findPostgres.ts';

export type Counts = { passed: number; failed: number; skipped: number };

export type Check = {
  name: string;
  /** A program in node_modules/.bin or on the path, and its arguments. */
  command: string;
  /** For a suite, which uses every core itself: reads the JSON that it writes to `$REPORT`. */
  count?(report: Record<string, never>): Counts;
  /** What is missing from this machine, with the way to get it. */
  lacks?: string | false;
};

const workers = Math.min(availableParallelism(), 8);

const jestCounts: Check['count'] = (report) => ({
  passed: Number(report.numPassedTests),
  failed: Number(report.numFailedTests),
  skipped: Number(report.numPendingTests),
});

const playwrightCounts: Check['count'] = ({ stats }) => {
  const { expected, unexpected, flaky, skipped } = stats as unknown as Record<string, number>;
  return { passed: expected!, failed: unexpected! + flaky!, skipped: skipped! };
};

const vitest = (...projects: string[]) =>
  `vitest run --maxWorkers ${workers} --reporter default --reporter json --outputFile "$REPORT" --project ${projects.join(' --project ')}`;

const hasPostgres = Boolean(process.env.TEST_DATABASE_URL || findPostgres());

export const checks: Check[] = [
  { name: 'eslint', command: 'eslint --max-warnings 0' },
  {
    name: 'hermes',
    command: 'cd app && expo export --platform ios --platform android --output-dir dist/native',
  },
  { name: 'types', command: 'tsc && tsc --project app' },
  { name: 'prettier', command: 'prettier --check --cache --log-level warn .' },
  { name: 'knip', command: 'knip --no-progress' },
  { name: 'imports', command: 'depcruise app/src domain/src server/src' },
  { name: 'migrations', command: 'node scripts/checks/checkMigrations.ts' },
  { name: 'unit', command: vitest('domain', 'app', 'server', 'server-pglite'), count: jestCounts },
  {
    name: 'postgres',
    command: vitest('server-postgres'),
    count: jestCounts,
    lacks:
      !hasPostgres &&
      'PostgreSQL: `apt install postgresql` or `brew install postgresql`, or set TEST_DATABASE_URL',
  },
  {
    name: 'components',
    command: `jest --config app/jest.config.js --maxWorkers ${workers} --json --outputFile "$REPORT"`,
    count: jestCounts,
  },
  {
    name: 'browser',
    command:
      'node bin/run.js build && PLAYWRIGHT_JSON_OUTPUT_FILE="$REPORT" playwright test --reporter list,json',
    count: playwrightCounts,
    lacks:
      !findChromiumForTests() &&
      'Chromium: `apt install chromium` or `npx playwright install chromium`, or set CHROMIUM_PATH',
  },
];
