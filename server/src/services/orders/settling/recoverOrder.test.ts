import { beforeAll, describe, expect, it } from 'vitest';
import { takeSnapshot } from '../../../../test/rewindDatabase.ts';
import { ok, useTestServer } from '../../../../test/useTestServer.ts';
import { reconcile } from '../../reconciliation/reconcile.ts';
import { recoverOrder } from './recoverOrder.ts';

const t = useTestServer({ replans: false });
let agent;
beforeAll(async () => {
  agent = await t.anAgent();
  await t.aMower();
});

async function anOrder({ finished = true } = {}) {
  const customer = await t.aCustomer();
  const { id } = await customer.book();
  await t.settle();
  if (finished) await t.finish(agent, id);
  return actionsOn(customer, id);
}

const actionsOn = (customer, id) => ({
  id,
  customer,
  read: () => ok(agent.get(`/orders/${id}`)),
  refund: (amountCents) => ok(agent.post(`/orders/${id}/refunds`, { amountCents, reason: 'Missed a strip' })),
  tip: () => customer.post(`/orders/${id}/tip`, { amountCents: 500, paymentMethodId: customer.card.id }),
  pay: () =>
    customer.post(`/orders/${id}/pay`, { paymentMethodId: customer.card.id, expectedTotalCents: 4330 }),
  /** What is held or has moved, as lines like `sale 4330`. */
  moved: async () =>
    (await t.standIn.ledger(id))
      .filter(({ status }) => /^(authorized|submitted_for_settlement|settled)$/.test(status))
      .map(({ type, status, amountCents }) => `${status === 'authorized' ? 'hold' : type} ${amountCents}`),
});

/** Lets something happen, and then restores the backup from before it. */
async function lose(happening: () => Promise<unknown>) {
  await t.settle();
  const restore = await takeSnapshot(t.deps.db);
  await happening();
  await t.settle();
  await restore();
}

const differencesSince = async (from) => (await reconcile(t.deps, from)).differences;

describe('after a restore', () => {
  it('a waiting refund that had gone out is reported by reconciling, and is not sent again', async () => {
    const from = t.deps.clock.now();
    const order = await anOrder();
    await order.refund(1500);
    await lose(() => t.advanceHours(24));
    expect(await differencesSince(from)).toMatchObject([{ ours: 'no record', theirs: /\$15.00 refunded/ }]);

    await t.advanceHours(48);
    expect(await order.moved()).toEqual(['sale 4330', 'credit 1500']);
    expect(await order.read()).toMatchObject({
      payments: [{ refundedCents: 1500 }],
      refunds: [{ status: 'succeeded' }],
    });
    expect(await differencesSince(from)).toEqual([]);
  });

  it('nothing is sent while the search fails, and what is owed goes out once it answers', async () => {
    const order = await anOrder({ finished: false });
    await lose(async () => {});
    const operations = new Set();
    t.standIn.setFaultHook(({ operation }) => (operations.add(operation), 'unavailable'));
    await t.finish(agent, order.id);
    await t.advanceHours(1);
    expect([...operations]).toEqual(['search']);

    t.standIn.setFaultHook(null);
    await t.advanceHours(1);
    expect(await order.moved()).toEqual(['sale 4330']);
    expect((await order.read()).flags).toEqual([]);
  });

  it('a lost refund that an agent makes again is held back for them to look at', async () => {
    const order = await anOrder();
    await t.advanceHours(24);
    await lose(() => order.refund(1500));
    expect(await order.refund(1500)).toMatchObject({
      refunds: [{ status: 'failed' }, { status: 'succeeded', amountCents: 1500 }],
      flags: ['money_recovered'],
    });
    expect(await order.moved()).toEqual(['sale 4330', 'credit 1500']);
  });

  it('a lost refund that is sent again with its key is the same refund', async () => {
    const order = await anOrder();
    await t.advanceHours(24);
    const body = { amountCents: 1500, reason: 'Missed a strip' };
    const send = () => ok(agent.post(`/orders/${order.id}/refunds`, body, { 'idempotency-key': order.id }));
    await lose(send);
    await t.settle();
    expect((await send()).refunds).toMatchObject([{ status: 'succeeded' }]);
    expect(await order.moved()).toEqual(['sale 4330', 'credit 1500']);
  });

  it("a plan's lost visit, done early and booked again, is charged once", async () => {
    const customer = await t.aCustomer();
    const plan = await ok(customer.post('/plans', customer.booking({ everyWeeks: 1 })));
    const newest = async () => (await ok(customer.get('/orders'))).items[0].id;
    const first = await newest();
    await t.finish(agent, first);
    let lost;
    await lose(async () => {
      while ((lost = await newest()) === first) await t.advanceHours(24);
      await t.finish(agent, lost);
    });
    await t.settle();
    expect(await newest()).toBe(lost);
    await t.finish(agent, lost);
    expect(await actionsOn(customer, lost).moved()).toEqual(['sale 4330']);
    expect((await ok(agent.get('/office/lost-payments'))).items).toEqual([]);
    await ok(customer.post(`/plans/${plan.id}/end`, {}));
  });

  it('an order that is paid just after its hold was found is not held twice', async () => {
    const customer = await t.aCustomer();
    await t.standIn.setMode('lose-reply');
    const { body } = await customer.post('/orders/confirm', customer.booking());
    await t.standIn.setMode('approve');
    const order = actionsOn(customer, body.order.id);
    await lose(async () => {});
    await recoverOrder(t.deps, order.id);

    expect(await ok(order.pay())).toMatchObject({
      status: 'scheduled',
      payments: [{ status: 'authorized' }],
    });
    expect(await order.moved()).toEqual(['hold 4330']);
  });

  it('a lost tip is not charged again', async () => {
    const order = await anOrder();
    await lose(order.tip);
    expect((await order.tip()).status).toBe(200);
    expect(await order.moved()).toEqual(['sale 4330', 'sale 500']);
  });

  it('a lost charge is not taken for a tip when the job is completed again for another amount', async () => {
    const order = await anOrder({ finished: false });
    await t.deps.processor.void((await order.read()).payments[0].processorTxnId);
    await ok(agent.post(`/orders/${order.id}/start`, {}));
    const complete = (undone) => ok(agent.post(`/orders/${order.id}/complete`, { undone }));
    await lose(() => complete([{ serviceCode: 'edge', reason: 'Too wet' }]));
    await complete([]);
    await t.advanceHours(1);
    expect(await order.moved()).toEqual(['sale 3248']);
    expect(await order.read()).toMatchObject({ flags: expect.arrayContaining(['money_recovered']) });
  });

  it('a lost tip does not pay for a job whose charge was declined', async () => {
    const order = await anOrder({ finished: false });
    await t.deps.processor.void((await order.read()).payments[0].processorTxnId);
    t.standIn.setFaultHook(({ operation }) => (operation === 'sale' ? 'decline' : null));
    await t.finish(agent, order.id);
    t.standIn.setFaultHook(null);
    await lose(() => ok(order.tip()));
    await order.tip();
    expect(await order.moved()).toEqual(['sale 500']);
    expect((await order.read()).paymentDueCents).toBe(4330);
  });

  it('a job that was charged, tipped and refunded gets its payments back unasked, and is charged no more', async () => {
    const from = t.deps.clock.now();
    const order = await anOrder({ finished: false });
    await lose(async () => {
      await t.finish(agent, order.id);
      await order.tip();
      await order.refund(4330);
    });
    await t.settle();
    expect(await order.read()).toMatchObject({
      payments: [{ status: 'refunded' }, { kind: 'tip', status: 'captured', amountCents: 500 }],
      refunds: [{ status: 'succeeded', amountCents: 4330 }],
      flags: ['money_recovered'],
    });
    await t.advanceHours(72);
    await t.finish(agent, order.id);
    expect(await order.moved()).toEqual(['sale 500']);
    expect(await differencesSince(from)).toEqual([]);
  });

  it('a job that was cancelled is put before the office', async () => {
    const order = await anOrder({ finished: false });
    await lose(() => ok(order.customer.post(`/orders/${order.id}/cancel`, {})));
    await t.settle();
    expect((await order.read()).flags).toEqual(['money_recovered']);
  });

  it.each([
    ['before', false],
    ['after', true],
  ])(
    'a declined order that was paid and done is not paid again %s the server has looked',
    async (_, hasLooked) => {
      const customer = await t.aCustomer();
      await t.standIn.setMode('decline');
      const order = actionsOn(
        customer,
        (await customer.post('/orders/confirm', customer.booking())).body.order.id,
      );
      await t.standIn.setMode('approve');
      await lose(async () => {
        await ok(order.pay());
        await t.finish(agent, order.id);
      });
      if (hasLooked) await t.settle();
      expect((await ok(order.pay())).status).toBe('scheduled');
      expect(await order.moved()).toEqual(['sale 4330']);
    },
  );

  it("a lost order's hold is voided, and its charge is reported", async () => {
    await t.advanceHours(0.01);
    const from = t.deps.clock.now();
    let held, charged;
    await lose(async () => {
      [held, charged] = [await anOrder({ finished: false }), await anOrder()];
    });
    await t.settle();
    expect([await held.moved(), await charged.moved()]).toEqual([[], ['sale 4330']]);
    expect(await differencesSince(from)).toMatchObject([{ orderNumber: null, theirs: /\$43.30 charged/ }]);
  });

  it("a lost order's hold and charge wait on the office's list, each until it is cleared", async () => {
    const listed = async () => (await t.settle(), await ok(agent.get('/office/lost-payments'))).items;
    const clear = ({ id }) => ok(agent.post(`/office/lost-payments/${id}/clear`, {}));
    for (const earlier of await listed()) await clear(earlier);
    const customer = await t.aCustomer();
    await lose(async () => {
      await customer.book();
      await anOrder();
    });
    const [charge, hold, ...others] = (await listed()).sort((a, b) => a.kind.localeCompare(b.kind));
    expect(others).toEqual([]);
    expect(hold).toMatchObject({ kind: 'hold', amountCents: 4330, customer: { id: customer.id } });
    expect(charge).toMatchObject({ kind: 'charge', amountCents: 4330, customer: null });
    expect((await ok(agent.get('/office/counts'))).lostPayments).toBe(2);

    await clear(charge);
    await t.advanceHours(24);
    expect(await listed()).toEqual([hold]);
    expect((await ok(agent.get('/office/audit?topic=money'))).items[0]).toMatchObject({
      action: 'lost_payment_cleared',
      details: { transactionId: charge.transactionId },
    });
  });

  it('a finished order that agrees with the processor is not searched for', async () => {
    const order = await anOrder();
    await lose(async () => {});
    const subjects = [];
    t.standIn.setFaultHook(({ subject }) => (subjects.push(subject ?? 'all'), null));
    await t.advanceHours(48);
    t.standIn.setFaultHook(null);
    expect(subjects).toContain('all');
    expect(subjects.filter((subject) => subject.startsWith(order.id))).toEqual([]);
  });
});
