import { sql } from 'drizzle-orm';
import { afterAll, expect, inject, test } from 'vitest';
import { createTestDatabase } from '../../../test/createTestDatabase.ts';
import { onPostgres, openTestDatabase } from '../../../test/openTestDatabase.ts';
import { servedZips } from '../../types/tables/pricing.ts';
import { openDemoClock } from '../clock/openDemoClock.ts';
import { openJobQueue } from '../jobs/openJobQueue.ts';
import { createLog } from '../log/createLog.ts';
import { claimDatabase } from './claimDatabase.ts';
import { openPostgres } from './openPostgres.ts';

const { db, close } = await openTestDatabase();
afterAll(close);

test('both databases give raw values alike', async () => {
  const { rows } = await db.execute(sql`
    select count(*), sum(n), 1.50 as exact, date '2027-07-06' as day, timestamptz '2027-07-06 10:00 -05' as at
    from generate_series(1, 3) as n`);
  expect(rows).toEqual([
    { count: 3, sum: 6, exact: '1.50', day: '2027-07-06', at: '2027-07-06 15:00:00+00' },
  ]);
});

test('a transaction whose failed statement was ignored does not pass for committed', async () => {
  const careless = db.transaction(async (tx) => {
    await tx.insert(servedZips).values({ postalCode: '78704' });
    await tx.execute(sql`select 1 / 0`).catch(() => {});
  });
  await expect(careless).rejects.toThrow();
  expect(await db.$count(servedZips)).toBe(0);
});

test("a demo's database stays a demo's, and shares its clock", async () => {
  await claimDatabase(db, 'demo');
  await expect(claimDatabase(db, 'production')).rejects.toThrow("This is a demo's database");

  const [one, other] = [await openDemoClock(db, new Date('2020-01-01T00:00:00Z')), await openDemoClock(db)];
  await one.advanceHours(48);
  await other.refresh();
  expect(other.now().toISOString()).toMatch(/^2020-01-03T00/);
});

if (onPostgres) {
  test('processes that start together on a new database all come up', async () => {
    const { url, drop } = await createTestDatabase(inject('postgresUrl')!);
    const log = createLog('silent');
    const starts = await Promise.allSettled(
      [1, 2, 3].map(async () => {
        const database = await openPostgres({ url, poolSize: 2, log });
        await database.migrate();
        await (await openJobQueue(database, log)).stop();
        await database.close();
      }),
    );
    await drop();
    expect(starts).toEqual(Array(3).fill({ status: 'fulfilled' }));
  });

  test('a connection lost inside a transaction fails only that transaction', async () => {
    const cut = db.transaction((tx) => tx.execute(sql`select pg_terminate_backend(pg_backend_pid())`));
    await expect(cut).rejects.toThrow();
    expect(await db.transaction((tx) => tx.$count(servedZips))).toBe(0);
  });
}
