import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createTestDatabase } from '../../../test/createTestDatabase.ts';
import { startPostgres } from '../../../test/startPostgres.ts';
import { openPostgres } from '../../providers/database/openPostgres.ts';
import { readDatabaseLife } from './databaseLife.ts';

async function lifeOf(url: string) {
  const database = await openPostgres({ url, poolSize: 2, log: { warn() {} } });
  await database.migrate();
  return readDatabaseLife(database.db).finally(database.close);
}

test("a restore by PostgreSQL's own tools begins a new life, and so does starting from a copy of its files", async () => {
  await using made = new AsyncDisposableStack();
  const { url, programs, restart } = made.adopt(await startPostgres({ fsync: 'off' }), (it) => it.stop());
  const lives = [await lifeOf(url)];
  expect(await lifeOf(url)).toBe(lives[0]);

  const input = execFileSync(join(programs, 'pg_dump'), ['--format=custom', url]);
  const other = await createTestDatabase(url);
  for (const target of [other.url, url]) {
    execFileSync(join(programs, 'pg_restore'), ['--clean', '--if-exists', '--dbname', target], { input });
    lives.push(await lifeOf(target));
  }
  await restart('fast');
  lives.push(await lifeOf(url));
  expect(new Set(lives).size).toBe(4);
});
