import { join } from 'node:path';
import { expect, test } from 'vitest';
import { findPostgres } from '../../server/test/findPostgres.ts';
import { runProcess } from '../../server/test/startProcess.ts';

const timeout = 300_000;

async function simulate(args: string) {
  const script = join(import.meta.dirname, 'simulate.ts');
  const { exitCode, stdout, stderr } = await runProcess([script, ...args.split(' ')]);
  expect(exitCode, stdout + stderr).toBe(0);
  expect(stdout).toContain('every invariant held');
  const countOf = (name: string) => Number(new RegExp(`^ *(\\d+)  ${name}$`, 'm').exec(stdout)?.[1]);
  return { countOf, fingerprint: /fingerprint (\w+)/.exec(stdout)?.[1] };
}

test('a short seeded run meets every kind of trouble, and the money stays right', { timeout }, async () => {
  const { countOf } = await simulate('--seed 1 --orders 200 --threads 1');
  const troubles = ['crashes', 'processor: late', 'processor: lose-reply', 'charges without a live hold'];
  const holds = ['evening holds', 'evening holds declined', 'holds voided and replaced'];
  for (const name of [
    ...troubles,
    ...holds,
    'plan visits',
    'quotes accepted',
    'price changes agreed',
    'redos',
    'tips charged',
    'refunds by credit',
    'restores',
  ]) {
    expect(countOf(name), name).toBeGreaterThan(0);
  }
});

test('a short seeded run meets sickness, rain and skips, and no promise is broken', { timeout }, async () => {
  const { countOf } = await simulate('promises --seed 1 --visits 300');
  expect(countOf('visits')).toBeGreaterThanOrEqual(300);
  const troubles = [
    'sickness',
    'rain-out',
    'weather-delay',
    'move job',
    'pause',
    'pause until',
    'change date',
  ];
  for (const name of [
    ...troubles,
    'told: on',
    'told: missed',
    'notices phoned',
    'plans woken',
    'due visits skipped',
  ]) {
    expect(countOf(name), name).toBeGreaterThan(0);
  }
});

test('a seed gives the same run on either database', { timeout }, async () => {
  const [usual, embedded] = [
    await simulate('--seed 2 --orders 40'),
    await simulate('--seed 2 --orders 40 --embedded'),
  ];
  expect(usual.fingerprint).toMatch(/^\w{12}$/);
  expect(embedded.fingerprint).toBe(usual.fingerprint);
});

test.runIf(findPostgres())(
  'races between two processes on PostgreSQL have one winner each',
  { timeout },
  async () => {
    expect(
      (await simulate('races --seed 1 --rounds 3')).countOf('Refunds after settlement: refund won'),
    ).toBe(3);
  },
);

test('the money stays right through kill -9 under load', { timeout }, async () => {
  // With this seed the processor approves, so the kill meets money on the move.
  const { countOf } = await simulate('kills --seed 3 --rounds 1 --embedded');
  expect(countOf('kills')).toBe(1);
  expect(countOf('orders completed')).toBeGreaterThan(0);
});
