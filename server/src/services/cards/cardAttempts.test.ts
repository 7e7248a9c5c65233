import { describe, expect, it } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { statusCounts, visitorAt } from '../../../test/visitorAt.ts';

const t = useTestServer({ replans: false });

describe('24 simultaneous confirms', () => {
  it('try a declining card ten times', async () => {
    const pat = await t.aCustomer();
    await t.standIn.setMode('decline');
    const confirm = (index) =>
      index % 2
        ? pat.post('/orders/confirm', pat.booking({ serviceByDate: t.day(3 + index) }))
        : pat.post('/plans', pat.booking({ serviceByDate: t.day(3 + index), everyWeeks: 1 }));
    expect(await statusCounts(24, confirm)).toEqual({ 402: 10, 429: 14 });
  });

  it('all go through on a good card', async () => {
    const pat = await t.aCustomer();
    const confirm = (index) => pat.post('/orders/confirm', pat.booking({ serviceByDate: t.day(3 + index) }));
    expect(await statusCounts(24, confirm)).toEqual({ 201: 24 });
  });
});

it('a repeat is answered as before, past the limit too', async () => {
  const pat = await t.aCustomer();
  const confirm = () => pat.post('/orders/confirm', pat.booking(), { 'idempotency-key': 'once' });
  const { id } = await ok(confirm());
  const save = () => pat.post('/payment-methods', { nonce: 'not a nonce' });
  expect(await statusCounts(12, save)).toEqual({ 400: 10, 429: 2 });
  expect((await ok(confirm())).id).toBe(id);
});

it('one network has 50 failures a day, which stop neither its neighbours nor the office', async () => {
  const customers = await Promise.all(Array.from({ length: 6 }, () => t.aCustomer()));
  const [pat, agent] = [await t.aCustomer(), await t.anAgent()];
  const confirmAt = (address, by, headers?) =>
    visitorAt(t, address, by.token)('/orders/confirm', pat.booking(), headers);
  await t.standIn.setMode('decline');
  for (let repeat = 0; repeat < 3; repeat++)
    await confirmAt('203.0.113.1', pat, { 'idempotency-key': 'once' });
  const save = (index) =>
    visitorAt(t, '203.0.113.1', customers[index % 6].token)('/payment-methods', { nonce: 'not a nonce' });
  expect(await statusCounts(54, save)).toEqual({ 400: 49, 429: 5 });

  await t.standIn.setMode('approve');
  expect((await confirmAt('203.0.113.1', pat)).body.error.message).toContain('One network');
  await ok(confirmAt('203.0.113.2', pat));
  await ok(confirmAt('203.0.113.1', agent, { 'x-customer-id': pat.id }));
});

it('an account saves 25 cards a day, however many it removes', async () => {
  const pat = await t.aHomeowner();
  const save = () => pat.post('/payment-methods', { nonce: 'fake-valid-nonce' });
  for (let saved = 0; saved < 25; saved++) await ok(pat.delete(`/payment-methods/${(await ok(save())).id}`));
  expect((await save()).body.error.message).toContain('25 cards a day');
  await t.controls.clock.advanceHours(24);
  await ok(save());
});
