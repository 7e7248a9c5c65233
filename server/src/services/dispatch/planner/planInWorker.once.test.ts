import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

test('a plan comes back from the worker while Node reports its imports, as under --watch', async () => {
  const script = `
    Promise.all([import('./planInWorker.ts'), import('../parseProblem.ts')]).then(async ([worker, files]) => {
      const mowers = [{ id: 'm1', lat: 30, lng: -97, minutesPerDay: 480 }];
      const jobs = [{ id: 'j1', lat: 30.01, lng: -97, minutes: 30, earliest: '2027-05-03', serviceBy: '2027-05-03' }];
      const problem = files.parseProblem(JSON.stringify({ days: ['2027-05-03'], mowers, jobs }));
      console.log((await worker.planInWorker(problem, 1).plan).routes.length);
    });`;
  const { stdout } = await promisify(execFile)(process.execPath, ['-e', script], {
    cwd: import.meta.dirname,
    env: { WATCH_REPORT_DEPENDENCIES: '1' },
  });
  expect(stdout.trim()).toBe('1');
});
