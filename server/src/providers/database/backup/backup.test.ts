import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { globSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { aPhoto } from '../../../../test/demoJourney.ts';
import { openTestDatabase } from '../../../../test/openTestDatabase.ts';
import { temporaryFolder } from '../../../../test/temporaryFolder.ts';
import { ok, useTestServer } from '../../../../test/useTestServer.ts';
import { users } from '../../../types/tables/auth.ts';
import { orders } from '../../../types/tables/orders.ts';
import { photos } from '../../../types/tables/photos.ts';
import { standInTransactions } from '../../../types/tables/standIn.ts';
import { openJobQueue } from '../../jobs/openJobQueue.ts';
import { readUnfinishedJobs } from '../../jobs/readBacklog.ts';
import { createLog } from '../../log/createLog.ts';
import { claimDatabase } from '../claimDatabase.ts';
import { migrationsFolder } from '../migrationsFolder.ts';
import { readTables } from './format.ts';
import { restoreBackup } from './restoreBackup.ts';
import { writeBackup } from './writeBackup.ts';

const t = useTestServer();
const folder = temporaryFolder();
afterAll(folder[Symbol.dispose]);
const file = join(folder.path, 'lawn.backup');
const quiet = () => {};

async function emptyTarget() {
  const database = await openTestDatabase();
  const jobs = await openJobQueue(database, createLog('error'));
  return { db: database.db, jobs, [Symbol.asyncDispose]: () => jobs.stop().then(database.close) };
}

async function everythingIn(db) {
  const contents = { jobs: await readUnfinishedJobs(db) };
  for (const { name } of await readTables(db)) {
    contents[name] = (
      await db.execute(sql`select stored::text from ${sql.identifier(name)} stored order by 1`)
    ).rows;
  }
  const { rows: rules } = await db.execute(sql`
    select pg_get_constraintdef(oid) from pg_constraint where connamespace = 'public'::regnamespace
    union all select tgname || tgenabled::text from pg_trigger where not tgisinternal order by 1`);
  return { ...contents, rules };
}

let backedUp: unknown;
beforeAll(async () => {
  const mower = await t.aMower();
  const customer = await t.aCustomer({ yard: { gateNotes: 'José said "left"\n\\ then\u2028right 🌱' } });
  const { id } = await customer.book();
  await t.settle();
  await ok(mower.post(`/orders/${id}/start`, {}));
  await ok(mower.post(`/orders/${id}/photos?kind=after`, await aPhoto(), { 'content-type': 'image/jpeg' }));
  await ok(mower.post(`/orders/${id}/complete`, {}));
  await writeBackup(t.deps.db, file, quiet);
  backedUp = await everythingIn(t.deps.db);
});

describe('into one empty database', () => {
  let target: Awaited<ReturnType<typeof emptyTarget>>;
  beforeAll(async () => void (target = await emptyTarget()));
  afterAll(() => target[Symbol.asyncDispose]());

  test.each([
    ['cut short', (whole) => whole.subarray(0, -200), /damaged/],
    ['not gzipped', () => 'name,email\n', /not a backup/],
    ['some other archive', () => gzipSync('name,email\n'), /not made by `lawn backup`/],
    [
      'from a later version',
      () => gzipSync('{"lawnBackup":1,"kind":"demo","migrations":["new"]}\n'),
      /this version lacks/,
    ],
  ])('a file that is %s restores nothing', async (_what, spoil, reason) => {
    const spoiled = join(folder.path, 'spoiled');
    writeFileSync(spoiled, spoil(readFileSync(file)));
    await expect(restoreBackup(target, spoiled, quiet)).rejects.toThrow(reason);
    expect(await target.db.$count(users)).toBe(0);
  });

  test('a missing file, and a database with nothing to back up, are named as such', async () => {
    await expect(restoreBackup(target, join(folder.path, 'none'), quiet)).rejects.toThrow(
      /Cannot read .*none/,
    );
    await expect(writeBackup(target.db, file, quiet)).rejects.toThrow('nothing to back up');
  });

  test('every row, photo, waiting job, key and trigger comes back, and numbering carries on', async () => {
    await restoreBackup(target, file, quiet);
    const restored = await everythingIn(target.db);
    expect(restored).toEqual(backedUp);
    expect(restored.photos).toHaveLength(1);
    expect(restored.jobs).not.toEqual([]);
    const { rows } = await target.db.execute(sql`select nextval(pg_get_serial_sequence('orders', 'number'))`);
    expect(rows).toEqual([{ nextval: 1002 }]);
  });

  test('a second restore is refused', async () => {
    await expect(restoreBackup(target, file, quiet)).rejects.toThrow('already has accounts');
  });
});

test('production has no stand-in tables, when new or when restored', async () => {
  const standInTables = async (db) =>
    (await readTables(db)).filter(({ name }) => name.startsWith('stand_in'));
  expect(await standInTables(t.deps.db)).toHaveLength(4);
  await using production = await emptyTarget();
  await claimDatabase(production.db, 'production');
  expect(await standInTables(production.db)).toEqual([]);

  const real = join(folder.path, 'production.backup');
  await writeBackup(production.db, real, quiet);
  await using target = await emptyTarget();
  await restoreBackup(target, real, quiet);
  expect(await standInTables(target.db)).toEqual([]);
});

test("a demo's backup does not replace production's", async () => {
  const real = join(folder.path, 'real.backup');
  const contents = gzipSync('{"lawnBackup":1,"kind":"production","migrations":[]}\n');
  writeFileSync(real, contents);
  await expect(writeBackup(t.deps.db, real, quiet)).rejects.toThrow('is a backup of production');
  expect(readFileSync(real)).toEqual(contents);
});

test('only its owner can read a backup', () => {
  expect(statSync(file).mode & 0o077).toBe(0);
});

test("an older backup's rows go through the migrations made since", async () => {
  await using target = await emptyTarget();
  const later = { sql: ['update users set name = upper(name)'], hash: 'later', folderMillis: 0, bps: true };
  await restoreBackup(
    { ...target, migrations: [...readMigrationFiles({ migrationsFolder }), later] },
    file,
    quiet,
  );
  expect(await target.db.select({ name: users.name }).from(users)).toContainEqual({ name: 'MORGAN MOWER' });
});

test("each release's backup still restores", async () => {
  const fixtures = globSync(join(import.meta.dirname, '../../../../test/fixtures/*.backup'));
  expect(fixtures).not.toEqual([]);
  for (const fixture of fixtures) {
    await using target = await emptyTarget();
    await restoreBackup(target, fixture, quiet);
    expect(await target.db.select().from(orders)).toContainEqual(
      expect.objectContaining({ status: 'completed', totalCents: 4330 }),
    );
    expect(await target.db.select().from(standInTransactions)).toContainEqual(
      expect.objectContaining({ type: 'sale', amountCents: 4330 }),
    );
    const [{ jpeg }] = await target.db.select().from(photos);
    expect([...jpeg.subarray(0, 2)]).toEqual([0xff, 0xd8]);
  }
});
