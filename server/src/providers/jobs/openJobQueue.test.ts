import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { openTestDatabase } from '../../../test/openTestDatabase.ts';
import type { Database } from '../../types/database.ts';
import type { Job, JobQueue } from '../../types/jobs.ts';
import { createLog } from '../log/createLog.ts';
import { openJobQueue } from './openJobQueue.ts';

let database: Database;
let jobs: JobQueue;
beforeAll(async () => {
  database = await openTestDatabase();
  jobs = await openJobQueue(database, createLog('silent'));
});
afterAll(async () => {
  await jobs.stop();
  await database.close();
});

const slot = (orderId: string): Job => ({ name: 'slotOrder', payload: { orderId } });
const notify = (userId: string): Job => ({
  name: 'notify',
  payload: { userId, notice: { kind: 'invitation' } },
});
const replan: Job = { name: 'replan', payload: {} };
const enqueue = (...list: Job[]) => database.db.transaction((tx) => jobs.enqueue(tx, ...list));

async function drained() {
  const ran: Job[] = [];
  await jobs.drain(async (job) => void ran.push(job));
  return ran;
}

test('a job exists only if its transaction commits', async () => {
  const failing = database.db.transaction(async (tx) => {
    await jobs.enqueue(tx, slot('lost'));
    throw new Error('Changed my mind');
  });
  await expect(failing).rejects.toThrow('Changed my mind');
  await enqueue(notify('ann'), slot('kept'));
  expect(await drained()).toEqual([slot('kept'), notify('ann')]);
  expect(await drained()).toEqual([]);
});

test('what waits for a commit runs only after one', async () => {
  const ran: string[] = [];
  const failing = database.db.transaction(async (tx) => {
    tx.afterCommit(() => ran.push('rolled back'));
    throw new Error('Changed my mind');
  });
  await expect(failing).rejects.toThrow('Changed my mind');
  await database.db.transaction(async (tx) => {
    tx.afterCommit(() => ran.push('committed'));
    ran.push('working');
  });
  expect(ran).toEqual(['working', 'committed']);
});

test('notices keep their order, even within one millisecond', async () => {
  const notices = Array.from({ length: 8 }, (_, n) => notify(`user ${n}`));
  await enqueue(...notices);
  expect(await drained()).toEqual(notices);
});

test('waiting replans run once, and equal notices each run', async () => {
  await enqueue(replan, replan, replan, notify('ann'), notify('ann'));
  expect(await drained()).toEqual([notify('ann'), notify('ann'), replan]);
});

test('a job that fails is tried again, and its neighbours are not', async () => {
  await enqueue(slot('good'), slot('bad'));
  const failOnBad = async (job: Job) => {
    if (job.name === 'slotOrder' && job.payload.orderId === 'bad') throw new Error('No');
  };
  expect(await jobs.drain(failOnBad)).toBe(1);
  expect(await drained()).toEqual([slot('bad')]);
});

test('draining runs the jobs that jobs queue', async () => {
  await enqueue(notify('ann'));
  expect(await jobs.drain(async (job) => (job.name === 'notify' ? enqueue(slot('next')) : undefined))).toBe(
    2,
  );
});

test('stuck mail and a stuck replan do not hold up a backlog of orders', async () => {
  const stuck = Promise.withResolvers<void>();
  const slotted = new Set<string>();
  await enqueue(replan, ...Array.from({ length: 40 }, () => notify('ann')));
  await jobs.start(async (job) =>
    job.name === 'slotOrder' ? void slotted.add(job.payload.orderId) : stuck.promise,
  );
  await enqueue(...Array.from({ length: 200 }, (_, n) => slot(`order ${n}`)));
  await vi.waitFor(() => expect(slotted.size).toBe(200), 30_000);
  stuck.resolve();
});
