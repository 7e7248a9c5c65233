import { mkdtempSync, readFileSync, rmSync, writeFileSync, existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { lawnSource, runProcess } from '../test/startProcess.ts';

const sample = join(import.meta.dirname, '../../docs/samples/made-up-customers.csv');
const folder = mkdtempSync(join(tmpdir(), 'lawn-import-'));
const dataDir = join(folder, 'data');
afterAll(() => rmSync(folder, { recursive: true }));

const lawnImport = (...args) => runProcess([lawnSource, 'import', ...args], { DATA_DIR: dataDir });

test('a dry run prints rows and remarks apart, fails on an error, and opens no database', async () => {
  const file = join(folder, 'customers.csv');
  writeFileSync(file, readFileSync(sample, 'utf8').replace('02125', '2125').replace('large', 'huge'));
  const { exitCode, stdout, stderr } = await lawnImport(file, '--dry-run');
  expect(stdout.trim().split('\n')).toHaveLength(5);
  expect(stdout).toContain(
    'Zoë Marsh,zoe@example.com,(617) 555-0104,5 Elm Street,,Boston,MA,02125,small,,mow,weekly,2027-06-03,35.00',
  );
  expect(stderr).toMatch(
    /Row 3, error: size "huge".*\nRow 6, note: zip "2125": Read as 02125\n.*4 customers, 4 yards and 3 plans/,
  );
  expect([exitCode, existsSync(dataDir)]).toEqual([1, false]);
});

test('Windows text is read with the option that its error names', async () => {
  const file = join(folder, 'windows.csv');
  writeFileSync(
    file,
    'name,address,city,state,zip,size\r\nZoë Peña,1 Oak St,Austin,TX,78704,s\r\n',
    'latin1',
  );
  const [option] = /--encoding \S+/.exec((await lawnImport(file, '--dry-run')).stderr);
  expect(await lawnImport(file, '--dry-run', ...option.split(' '))).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('Zoë Peña'),
  });
});

test('a file that is not there is named', async () => {
  expect(await lawnImport('nowhere.csv')).toMatchObject({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(/^Can't read nowhere.csv/),
  });
});

test('saved yards that cannot be booked yet are pointed out', async () => {
  const file = join(folder, 'untaxed.csv');
  writeFileSync(
    file,
    'name,phone,address,city,state,zip,size\nPat Lee,512 555 0101,1 Oak St,Austin,TX,78704,s\n',
  );
  expect(await runProcess([lawnSource, 'import', file], { DATA_DIR: join(folder, 'saved') })).toMatchObject({
    exitCode: 0,
    stderr: expect.stringMatching(/Row 2, note: Yards in TX 78704 can't be booked yet.*\nAdded 1 customer/),
  });
});
