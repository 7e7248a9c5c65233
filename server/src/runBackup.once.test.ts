import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { lawnSource, runProcess } from '../test/startProcess.ts';
import { temporaryFolder } from '../test/temporaryFolder.ts';

test.each([
  ['backup', { BRAINTREE_MERCHANT_ID: 'made-up' }],
  ['restore', { BRAINTREE_MERCHANT_ID: 'made-up', DATABASE_URL: ' ' }],
  ['import', { SMTP_URL: 'smtp://127.0.0.1:1' }],
])("%s refuses under production's settings with no DATABASE_URL", async (command, settings) => {
  using folder = temporaryFolder();
  const [file, dataDir] = [join(folder.path, 'file.csv'), join(folder.path, 'data')];
  const contents =
    'name,email,phone,address,city,state,zip,size\nPat,pat@example.com,,1 Elm St,Austin,TX,78704,small\n';
  writeFileSync(file, contents);
  const { exitCode, stderr } = await runProcess([lawnSource, command, file], {
    ...settings,
    DATA_DIR: dataDir,
  });
  expect(stderr).toContain('DATABASE_URL');
  expect(exitCode).toBe(1);
  expect(readFileSync(file, 'utf8')).toBe(contents);
  expect(existsSync(dataDir)).toBe(false);
});

test('a backup of 200 MB is read in a heap of 64 MB, however slowly its lines are taken', async () => {
  using folder = temporaryFolder();
  const file = join(folder.path, 'photos.backup');
  const line = gzipSync(`["${'ab'.repeat(1_000_000)}"]\n`);
  writeFileSync(file, Buffer.concat(Array(100).fill(line)));
  const reader = new URL('providers/database/backup/readLines.ts', import.meta.url);
  const script = `
    import { setTimeout } from 'node:timers/promises';
    import { readLines } from '${reader}';
    let count = 0;
    for await (const line of readLines(process.argv[1])) if (JSON.parse(line) && ++count === 1) await setTimeout(2000);
    console.log(count);`;
  const { stdout, stderr } = await runProcess([
    '--max-old-space-size=64',
    '--input-type=module',
    '-e',
    script,
    file,
  ]);
  expect(stdout.trim(), stderr).toBe('100');
});
