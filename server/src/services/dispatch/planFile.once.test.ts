import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { checkPlan } from '../../../test/checkPlan.ts';
import { lawnSource, runProcess } from '../../../test/startProcess.ts';
import { parseProblem } from './parseProblem.ts';

const folder = mkdtempSync(join(tmpdir(), 'lawn-plan-'));
afterAll(() => rmSync(folder, { recursive: true }));

const job = { id: 'j1', lat: 35.1, lng: -90, minutes: 40, earliest: '2027-05-03', serviceBy: '2027-05-04' };
const problem = {
  days: ['2027-05-03'],
  mowers: [{ id: 'm1', lat: 35, lng: -90, minutesPerDay: 480 }],
  jobs: [job, { ...job, id: 'j2', minutes: 900 }],
};

function lawnPlan(text: string, ...options: string[]) {
  writeFileSync(join(folder, 'town.json'), text);
  return runProcess([lawnSource, 'plan', join(folder, 'town.json'), ...options]);
}

test('lawn plan prints the plan alone on standard output, also for a file that starts with a BOM', async () => {
  const { exitCode, stdout, stderr } = await lawnPlan(
    `\uFEFF${JSON.stringify(problem)}`,
    '--seconds',
    '0.05',
  );
  expect(exitCode).toBe(0);
  const plan = JSON.parse(stdout);
  expect(plan).toEqual({
    routes: [{ mowerId: 'm1', day: '2027-05-03', jobIds: ['j1'] }],
    unplanned: ['j2'],
    driveMinutes: 43.37,
  });
  checkPlan(problem, plan);
  expect(stderr).toContain('1 of 2 jobs');
});

test('lawn plan drives by the table in the file, from row to column', async () => {
  const driveSeconds = [
    [0, 900, 60],
    [120, 0, 900],
    [900, 180, 0],
  ];
  const { stdout } = await lawnPlan(
    JSON.stringify({ ...problem, jobs: [job, { ...job, id: 'j2' }], driveSeconds }),
  );
  expect(JSON.parse(stdout)).toMatchObject({ routes: [{ jobIds: ['j2', 'j1'] }], driveMinutes: 6 });
});

const row = [0, 60, 60];

test('a bad option or file exits 1 with the reason', async () => {
  expect(await lawnPlan('{}', '--seconds', 'soon')).toMatchObject({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining('--seconds must be'),
  });
  expect(await lawnPlan('{"days": [')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('is not valid JSON'),
  });
});

test.each([
  [[], 'the file must be an object with days, mowers and jobs'],
  [{ ...problem, mowers: undefined }, 'mowers is missing'],
  [{ ...problem, days: ['2027-02-30'] }, 'days[0] must be a date, written YYYY-MM-DD'],
  [{ ...problem, jobs: [{ ...job, lat: '35' }] }, 'jobs[0].lat must be a number from -90 to 90'],
  [{ ...problem, jobs: [{ ...job, minutes: -5 }] }, 'jobs[0].minutes must not be negative'],
  [{ ...problem, jobs: [job, job] }, 'jobs[1].id "j1" is used twice'],
  [
    { ...problem, driveSeconds: [row, row] },
    'driveSeconds must have 3 rows, one for each Mower and then each job',
  ],
  [{ ...problem, driveSeconds: [row, [0, 60], row] }, 'driveSeconds[1] must have 3 entries'],
  [{ ...problem, driveSeconds: row }, 'driveSeconds[0] must be a list'],
  [{ ...problem, driveSeconds: [row, row, [0, null, 0]] }, 'driveSeconds[2][1] must be a number of seconds'],
  [{ ...problem, driveSeconds: [row, row, [-1, 0, 0]] }, 'driveSeconds[2][0] must be a number of seconds'],
  [{ ...problem, jobs: Array(13).fill(null) }, 'and 3 more'],
])('a malformed problem is refused by name: %#', (file, message) => {
  expect(() => parseProblem(JSON.stringify(file), 'town.json')).toThrow(message);
});
