import { beforeAll, describe, expect, it } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer({ replans: false });
let mower;
beforeAll(async () => {
  mower = await t.aMower();
});

async function aFinishedOrder() {
  const [agent, customer] = [await t.anAgent(), await t.aCustomer()];
  const { id } = await customer.book();
  await t.settle();
  await t.finish(mower, id);
  const path = `/orders/${id}`;
  return { customer, id, path, read: () => ok(agent.get(path)) };
}

describe('a finished order', () => {
  const tip = ({ customer, path }) =>
    customer.post(`${path}/tip`, { amountCents: 500, paymentMethodId: customer.card.id });

  it('charges a tip apart, once, even after a decline and a lost reply', async () => {
    const order = await aFinishedOrder();
    await t.standIn.setMode('decline');
    expect((await tip(order)).status).toBe(402);
    await t.standIn.setMode('lose-reply');
    expect((await tip(order)).status).toBe(503);
    await t.standIn.setMode('approve');

    expect((await ok(tip(order))).payments.at(-1)).toMatchObject({
      kind: 'tip',
      status: 'captured',
      amountCents: 500,
    });
    expect((await tip(order)).body.error.code).toBe('already_tipped');
    expect((await t.ledger(order.id)).slice(1)).toEqual([
      'sale processor_declined 500',
      'sale submitted_for_settlement 500',
    ]);
  });

  it('takes no tip after fourteen days', async () => {
    const order = await aFinishedOrder();
    await t.advanceHours(14 * 24 + 1);
    expect((await tip(order)).body.error.code).toBe('too_late_to_tip');
  });

  it('flags two stars or fewer', async () => {
    const { customer, path, read } = await aFinishedOrder();
    await ok(customer.post(`${path}/rating`, { stars: 2, comment: 'Patchy' }));
    expect(await read()).toMatchObject({ rating: { stars: 2, comment: 'Patchy' }, flags: ['low_rating'] });
    await ok(customer.post(`${path}/rating`, { stars: 3 }));
    expect((await read()).flags).toEqual([]);
  });
});
