import { beforeAll, expect, test } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer({ replans: false });
let agent, mower;
beforeAll(
  async () => void ([agent, mower] = [await t.anAgent(), await t.aMower({ payShareBasisPoints: 5000 })]),
);

async function aPoorJob() {
  const her = await t.aCustomer();
  const { id } = await her.book();
  await t.settle();
  await t.finish(mower, id);
  await ok(her.post(`/orders/${id}/rating`, { stars: 1 }));
  const redo = (body = {}) => agent.post(`/orders/${id}/redo`, { serviceByDate: t.day(1), ...body });
  return { her, id, redo };
}

const payFor = async (id) =>
  (await ok(mower.get(`/earnings/${t.day()}`))).entries.find(({ orderId }) => orderId === id).amountCents;

test('a redo may be tomorrow, and touches no card from booking to completion', async () => {
  const { her, id, redo } = await aPoorJob();
  expect((await redo({ serviceByDate: t.day(0) })).status).toBe(400);
  const { status, body: again } = await redo();
  expect(status).toBe(201);
  expect(again).toMatchObject({
    status: 'scheduled',
    totalCents: 0,
    redoOfId: id,
    card: null,
    services: ['mow', 'edge'],
  });
  expect((await redo()).body.error.code).toBe('redo_booked');
  expect(await ok(agent.get(`/orders/${id}`))).toMatchObject({ flags: [], redoId: again.id });

  await t.standIn.setMode('decline');
  await t.advanceHours(24);
  expect(await ok(her.get(`/orders/${again.id}`))).toMatchObject({ plannedDate: t.day(), payBy: null });
  expect((await mower.post(`/orders/${again.id}/price-change`, { reason: 'overgrown' })).status).toBe(409);
  const tip = { amountCents: 500, paymentMethodId: her.card.id };
  await t.finish(mower, again.id);
  expect((await her.post(`/orders/${again.id}/tip`, tip)).status).toBe(409);
  expect(await ok(her.get(`/orders/${again.id}`))).toMatchObject({
    billedTotalCents: 0,
    paymentDueCents: 0,
    payments: [],
  });
  expect(await t.ledger(again.id)).toEqual([]);
  expect(await payFor(again.id)).toBe(0);
  const days = `from=${t.day(-1)}&to=${t.day()}`;
  expect((await ok(agent.get(`/reports?${days}`))).mowers).toMatchObject([{ mowerId: mower.id, jobs: 2 }]);
  expect((await ok(agent.get(`/reports/redos?${days}`))).mowers).toMatchObject([
    { mowerId: mower.id, redos: 1 },
  ]);
});

test('a paid redo of some services pays their share, and needs no card on file', async () => {
  const { her, redo } = await aPoorJob();
  expect((await redo({ services: ['blow'] })).status).toBe(400);
  const again = await ok(redo({ services: ['edge'], paysMower: true }));
  expect(again).toMatchObject({ services: ['edge'], workMinutes: 10 });
  await ok(her.delete(`/payment-methods/${her.card.id}`));
  await t.settle();
  await t.finish(mower, again.id);
  expect(await payFor(again.id)).toBe(500);
});

test('only finished work is redone', async () => {
  const { id } = await (await t.aCustomer()).book();
  expect((await agent.post(`/orders/${id}/redo`, { serviceByDate: t.day(2) })).status).toBe(409);
});
