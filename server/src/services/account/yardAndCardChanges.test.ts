import { describe, expect, it } from 'vitest';
import { austinYard, ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer();

describe('a yard with an open order', () => {
  it('cannot be moved or deleted, but its other details can change', async () => {
    const customer = await t.aCustomer();
    const order = await customer.book();
    const path = `/yards/${customer.yard.id}`;

    expect((await customer.delete(path)).body.error.code).toBe('yard_has_open_order');
    expect((await customer.patch(path, { lat: 30.3 })).status).toBe(409);
    await ok(customer.patch(path, { ...austinYard, sizeTier: 'large', gateNotes: 'New latch' }));
    expect(await ok(customer.get(`/orders/${order.id}`))).toMatchObject({
      sizeTier: 'small',
      totalCents: 4330,
      yard: { gateNotes: 'New latch' },
    });

    await ok(customer.post(`/orders/${order.id}/cancel`, {}));
    expect((await customer.delete(path)).status).toBe(204);
    expect((await ok(customer.get(`/orders/${order.id}`))).address.line1).toBe('418 Alder Lane');
  });

  it('stays open while its hold is still to be released', async () => {
    const customer = await t.aCustomer();
    const order = await customer.book();
    await t.standIn.setMode('unreachable');
    await ok(customer.post(`/orders/${order.id}/cancel`, {}));
    expect((await customer.delete(`/yards/${customer.yard.id}`)).status).toBe(409);
  });
});

it.each(['patch', 'delete'])(
  'cancels declined orders when a yard is moved or deleted: %s',
  async (method) => {
    const customer = await t.aCustomer();
    await t.standIn.setMode('decline');
    const { order } = (await customer.post('/orders/confirm', customer.booking())).body;

    await ok(customer[method](`/yards/${customer.yard.id}`, { line1: '77 Birch Court' }));
    expect((await ok(customer.get(`/orders/${order.id}`))).status).toBe('cancelled');
  },
);

it("ends a deleted yard's plan", async () => {
  const customer = await t.aCustomer();
  const plan = await ok(customer.post('/plans', customer.booking({ everyWeeks: 1 })));
  await ok(customer.post(`/plans/${plan.id}/skip`, {}));

  await ok(customer.delete(`/yards/${customer.yard.id}`));
  expect((await ok(customer.get(`/plans/${plan.id}`))).status).toBe('ended');
});

it('keeps the last card while it is needed, and moves orders and plans off any other', async () => {
  const [customer, agent] = [await t.aCustomer(), await t.anAgent()];
  const plan = await ok(
    customer.post('/plans', customer.booking({ everyWeeks: 2, serviceByDate: t.day(20) })),
  );
  const path = `/payment-methods/${customer.card.id}`;
  expect((await customer.delete(path)).body.error.code).toBe('card_in_use');

  const other = await ok(customer.post('/payment-methods', { nonce: 'fake-valid-mastercard-nonce' }));
  await ok(customer.delete(path));
  expect((await ok(customer.get(`/plans/${plan.id}`))).paymentMethodId).toBe(other.id);
  await t.advanceHours(8 * 24);
  const { payments } = await t.finish(agent, plan.visits[0].orderId);
  expect(payments.at(-1)).toMatchObject({ status: 'captured', methodId: other.id });
});

it('is closed to strangers and to other roles', async () => {
  const customer = await t.aCustomer();
  const statuses = (person) =>
    Promise.all([
      person.patch(`/yards/${customer.yard.id}`, {}),
      person.delete(`/yards/${customer.yard.id}`),
      person.delete(`/payment-methods/${customer.card.id}`),
    ]).then((replies) => replies.map((reply) => reply.status));

  expect(await statuses(await t.aHomeowner())).toEqual([404, 404, 404]);
  expect(await statuses(await t.aMower())).toEqual([403, 403, 403]);
});
