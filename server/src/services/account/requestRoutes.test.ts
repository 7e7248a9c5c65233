import { expect, test } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer({ replans: false });

test('a key names the order that it booked, to its own account alone', async () => {
  const [pat, stranger] = [await t.aCustomer(), await t.aHomeowner()];
  const recordOf = async (who, key) => (await ok(who.get(`/me/request?key=${key}`))).recordId;
  await pat.post('/orders/confirm', pat.booking({ expectedTotalCents: 1 }), { 'idempotency-key': 'once' });
  expect(await recordOf(pat, 'once')).toBeNull();

  const order = await ok(pat.post('/orders/confirm', pat.booking(), { 'idempotency-key': 'once' }));
  const plan = await ok(pat.post('/plans', pat.booking({ everyWeeks: 1 }), { 'idempotency-key': 'weekly' }));
  expect(await recordOf(pat, 'once')).toBe(order.id);
  expect(await recordOf(pat, 'weekly')).toBe(plan.visits[0].orderId);
  expect(await recordOf(stranger, 'once')).toBeNull();
});
