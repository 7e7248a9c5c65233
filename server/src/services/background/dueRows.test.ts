import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { openTestDatabase } from '../../../test/openTestDatabase.ts';
import { attemptCounts } from '../../types/tables/http.ts';
import { claimDue, tryEachDue } from './dueRows.ts';

const rows = { table: attemptCounts, key: attemptCounts.key, deadline: 'resetsAt', batchSize: 3 } as const;
let database, deps, nowMs;

beforeAll(async () => {
  database = await openTestDatabase();
  deps = { db: database.db, clock: { now: () => new Date(nowMs) }, log: { error: vi.fn() } };
});
afterAll(() => database.close());
beforeEach(async () => {
  nowMs = 10;
  await deps.db.delete(attemptCounts);
  const dueMs = { later: 11, d: 4, c: 3, b: 2, a: 1 };
  await deps.db
    .insert(attemptCounts)
    .values(Object.entries(dueMs).map(([key, ms]) => ({ key, count: 1, resetsAt: new Date(ms) })));
});

async function keysTried(work) {
  const keys: string[] = [];
  const tried = await tryEachDue(deps, rows, async (key) => work(keys[keys.push(key) - 1]));
  expect(tried).toBe(keys.length);
  return keys;
}

test('a row that throws is put off for a minute, and blocks none behind it', async () => {
  expect(await keysTried((key) => key === 'a' && Promise.reject(new Error('No')))).toEqual(['a', 'b', 'c']);
  expect(deps.log.error).toHaveBeenCalledOnce();
  expect(await keysTried(() => {})).toEqual(['b', 'c', 'd']);
  expect(await deps.db.select().from(attemptCounts)).toContainEqual(
    expect.objectContaining({ key: 'a', resetsAt: new Date(60_010) }),
  );
});

test('a slow batch ends early', async () => {
  expect(await keysTried(() => (nowMs += 8000))).toEqual(['a', 'b']);
});

test('with a head start, a row that hangs lets those behind it begin', async () => {
  const lastBegun = Promise.withResolvers<void>();
  const work = async (key) => (key === 'c' ? lastBegun.resolve() : lastBegun.promise);
  expect(await tryEachDue(deps, { ...rows, headStartMs: 5 }, work)).toBe(3);
});

test('a row is claimed once, and again when its claim lapses', async () => {
  const claim = async () => (await claimDue(deps, rows, 1000)).map(({ key }) => key);
  expect((await Promise.all([claim(), claim()])).flat().sort()).toEqual(['a', 'b', 'c', 'd']);
  expect(await claim()).toEqual([]);
  nowMs += 1000;
  expect(await claim()).toHaveLength(3);
});
