import fs from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { temporaryDataFolder } from '../../../test/pgliteTemplate.ts';
import { startDurablePglite } from './startDurablePglite.ts';

test('a run of statements or transactions lets other work in between', async () => {
  using folder = await temporaryDataFolder();
  await using pglite = await startDurablePglite(join(folder.path, 'database'));
  const steps = [
    () => pglite.query('select 1'),
    () => pglite.exec('select 1'),
    () => pglite.transaction((tx) => tx.query('select 1')),
  ];
  for (const step of steps) {
    const other = vi.fn();
    setImmediate(other);
    await step();
    expect(other).toHaveBeenCalled();
  }
});

test("each commit syncs the write-ahead log's file before it is acknowledged", async () => {
  using folder = await temporaryDataFolder();
  const path = join(folder.path, 'database');
  await using pglite = await startDurablePglite(path);
  await pglite.exec('create table notes (text text)');
  const { rows } = await pglite.query<{ name: string }>(
    'select pg_walfile_name(pg_current_wal_lsn()) as name',
  );
  const logFile = fs.statSync(join(path, 'pg_wal', rows[0].name)).ino;

  using fsync = vi.spyOn(fs, 'fsyncSync');
  for (const text of ['one', 'two', 'three']) {
    fsync.mockClear();
    await pglite.query('insert into notes values ($1)', [text]);
    expect(fsync.mock.calls.map(([descriptor]) => fs.fstatSync(descriptor).ino)).toContain(logFile);
  }
});
