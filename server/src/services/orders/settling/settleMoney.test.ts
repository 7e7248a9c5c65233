import { beforeAll, describe, expect, it } from 'vitest';
import { ok, useTestServer } from '../../../../test/useTestServer.ts';

const t = useTestServer({ replans: false });
let mower, agent;
beforeAll(async () => {
  [mower, agent] = [await t.aMower(), await t.anAgent()];
});

async function anOrder(mode = 'approve', changes = {}) {
  const customer = await t.aCustomer();
  await t.standIn.setMode(mode as never);
  const { body } = await customer.post('/orders/confirm', customer.booking(changes));
  await t.standIn.setMode('approve');
  const { id } = body.order ?? body;
  const path = `/orders/${id}`;
  return { customer, id, path, read: () => ok(agent.get(path)) };
}

async function aFinishedOrder() {
  const order = await anOrder();
  await t.settle();
  await t.finish(mower, order.id);
  const refund = (amountCents, headers = {}) =>
    agent.post(`${order.path}/refunds`, { amountCents, reason: 'Missed a strip' }, headers);
  return { ...order, refund };
}

/** Gives the next request of that kind a fault. */
function failOnce(operation, fault) {
  t.standIn.setFaultHook((request) => {
    if (request.operation !== operation) return null;
    t.standIn.setFaultHook(null);
    return fault;
  });
}

describe('a hold whose outcome is unknown', () => {
  it('is found with nobody asking', async () => {
    const { id, read } = await anOrder('lose-reply');
    await t.advanceHours(0.01);
    expect((await read()).status).toBe('scheduled');
    expect(await t.ledger(id)).toEqual(['sale authorized 4330']);
  });

  it('is given up after thirty minutes, and never sent behind the customer’s back', async () => {
    const { id, read } = await anOrder('unreachable');
    await t.advanceHours(0.45);
    expect((await read()).status).toBe('pending_payment');
    await t.advanceHours(0.06);
    expect(await read()).toMatchObject({ status: 'payment_failed', payments: [{ problem: 'unanswered' }] });
    expect(await t.ledger(id)).toEqual([]);
  });

  it('is voided if the order was cancelled meanwhile', async () => {
    const { customer, id, path } = await anOrder('lose-reply');
    expect((await ok(customer.post(`${path}/cancel`, {}))).payments).toMatchObject([{ status: 'voided' }]);
    expect(await t.ledger(id)).toEqual(['sale voided 4330']);
  });

  it('is voided if it arrives after a resend has worked', async () => {
    const customer = await t.aCustomer();
    let arrive;
    failOnce('sale', { late: (deliver) => (arrive = deliver) });
    expect((await customer.post('/orders/confirm', customer.booking())).status).toBe(503);
    const { id } = await customer.book();

    await t.advanceHours(2);
    await arrive();
    await t.advanceHours(1);
    expect(await t.ledger(id)).toEqual(['sale authorized 4330', 'sale voided 4330']);
  });
});

describe('Complete and Cancel', () => {
  it.each([
    ['complete', 'unreachable', 'captured'],
    ['complete', 'lose-reply', 'captured'],
    ['cancel', 'unreachable', 'voided'],
    ['cancel', 'lose-reply', 'voided'],
  ])('%s succeeds with the processor at %s, and the payment ends %s', async (action, mode, status) => {
    const { id, path, read } = await anOrder();
    await ok(agent.post(`${path}/start`, {}));
    await t.standIn.setMode(mode as never);
    await ok(agent.post(`${path}/${action}`, {}));
    await t.advanceHours(25);
    expect((await read()).flags).toContain('money_unresolved');

    await t.standIn.setMode('approve');
    await t.advanceHours(1);
    expect(await read()).toMatchObject({ payments: [{ status }], flags: [] });
    expect(await t.ledger(id)).toHaveLength(1);
  });
});

describe('a hold that has lapsed while no server ran', () => {
  const aFarOrder = () => anOrder('approve', { serviceByDate: t.day(30) });

  async function withPaymentDue() {
    const order = await aFarOrder();
    await t.advanceHours(8 * 24);
    await t.standIn.setMode('decline');
    await t.finish(mower, order.id);
    await t.standIn.setMode('approve');
    return order;
  }

  it('gives way to one charge on the saved card, or to nothing on Cancel', async () => {
    const [finished, cancelled] = [await aFarOrder(), await aFarOrder()];
    await t.advanceHours(8 * 24);

    expect((await t.finish(mower, finished.id)).payments).toMatchObject([
      { problem: 'hold_lapsed' },
      { status: 'captured' },
    ]);
    expect(await t.ledger(finished.id)).toEqual([
      'sale authorization_expired 4330',
      'sale submitted_for_settlement 4330',
    ]);
    expect((await ok(cancelled.customer.post(`${cancelled.path}/cancel`, {}))).payments).toMatchObject([
      { status: 'voided' },
    ]);
  });

  it('is charged afresh when the hold for that charge lapses too', async () => {
    const { id, read } = await aFarOrder();
    await t.advanceHours(8 * 24);
    failOnce('capture', 'unreachable');
    await t.finish(mower, id);
    await t.controls.clock.advanceHours(8 * 24);
    await t.advanceHours(1);

    expect(await read()).toMatchObject({ paymentDueCents: 0, flags: [] });
    expect(await t.ledger(id)).toEqual([
      'sale authorization_expired 4330',
      'sale authorization_expired 4330',
      'sale submitted_for_settlement 4330',
    ]);
  });

  it('leaves payment due on a decline, which stops booking until it is paid', async () => {
    const { customer, id, path, read } = await withPaymentDue();
    await t.advanceHours(48);
    expect(await read()).toMatchObject({
      status: 'completed',
      paymentDueCents: 4330,
      flags: ['payment_due'],
    });
    expect((await customer.post('/orders/confirm', customer.booking())).body).toMatchObject({
      error: { code: 'payment_due' },
      orderId: id,
    });

    const pay = () =>
      customer.post(`${path}/pay`, { paymentMethodId: customer.card.id, expectedTotalCents: 4330 });
    await Promise.all([pay(), pay()]);
    expect(await read()).toMatchObject({ paymentDueCents: 0, flags: [] });
    expect((await t.ledger(id)).slice(1)).toEqual([
      'sale processor_declined 4330',
      'sale submitted_for_settlement 4330',
    ]);
    expect((await customer.book()).status).toBe('scheduled');
  });

  it('is charged after a tip that was in doubt has been decided', async () => {
    const { customer, id, path, read } = await aFarOrder();
    await t.settle();
    await t.controls.clock.advanceHours(8 * 24);
    await t.standIn.setMode('unreachable');
    await t.finish(mower, id);
    await customer.post(`${path}/tip`, { amountCents: 500, paymentMethodId: customer.card.id });
    await t.standIn.setMode('approve');
    await t.advanceHours(1);

    expect((await read()).payments.map(({ kind, status }) => `${kind} ${status}`)).toEqual([
      'service voided',
      'tip failed',
      'service captured',
    ]);
  });

  it('can be written off', async () => {
    const { customer, id, path } = await withPaymentDue();
    const order = await ok(agent.post(`${path}/write-off`, { reason: 'Moved away' }));
    await t.advanceHours(2);

    expect(order).toMatchObject({
      paymentDueCents: 0,
      writtenOffCents: 4330,
      writeOffReason: 'Moved away',
      flags: [],
    });
    expect(await ok(customer.get(path))).not.toHaveProperty('writeOffReason');
    expect(await t.ledger(id)).toHaveLength(2);
  });
});

describe('refunds', () => {
  it('need a capture', async () => {
    const { path } = await anOrder();
    const reply = await agent.post(`${path}/refunds`, { amountCents: 100, reason: 'Early' });
    expect(reply).toMatchObject({ status: 409, body: { error: { code: 'not_captured' } } });
  });

  it.each([null, 'lose-reply'])('of everything before settlement are a void (fault: %s)', async (fault) => {
    const { id, refund, read } = await aFinishedOrder();
    failOnce('void', fault);
    await ok(refund(4330));
    await t.advanceHours(0.01);

    expect(await read()).toMatchObject({
      payments: [{ status: 'refunded', refundedCents: 4330 }],
      refunds: [{ status: 'succeeded' }],
    });
    expect(await t.ledger(id)).toEqual(['sale voided 4330']);
  });

  it('of a part wait for settlement, and together never pass the charge', async () => {
    const { id, refund, read } = await aFinishedOrder();
    const replies = await Promise.all([refund(2000), refund(2000), refund(2000)]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 200, 409]);
    expect((await refund(99_999_999)).body.error.code).toBe('refund_too_large');
    expect((await refund(331)).body.error.message).toBe('At most $3.30 is left to refund');
    expect(await t.ledger(id)).toHaveLength(1);

    await t.advanceHours(25);
    expect(await read()).toMatchObject({
      payments: [{ status: 'captured', refundedCents: 4000 }],
      flags: [],
    });
    expect((await t.ledger(id)).filter((line) => line.startsWith('credit'))).toHaveLength(2);
  });

  it('are made once when the reply is lost and the agent tries again', async () => {
    const { id, refund } = await aFinishedOrder();
    await t.advanceHours(25);
    failOnce('refund', 'lose-reply');

    expect((await ok(refund(1250, { 'idempotency-key': id }))).refunds).toMatchObject([
      { status: 'pending' },
    ]);
    expect((await ok(refund(1250, { 'idempotency-key': id }))).refunds).toMatchObject([
      { status: 'succeeded' },
    ]);
    expect(await t.ledger(id)).toEqual(['sale settled 4330', 'credit submitted_for_settlement 1250']);
  });

  it('are made once when the request arrives hours late, and are sent again when it has not in a day', async () => {
    const [late, lost] = [await aFinishedOrder(), await aFinishedOrder()];
    await t.advanceHours(25);
    let arrive;
    failOnce('refund', { late: (deliver) => (arrive = deliver) });
    await ok(late.refund(1250));
    failOnce('refund', 'unreachable');
    await ok(lost.refund(1250));

    await t.advanceHours(23);
    await arrive();
    await t.advanceHours(2);
    for (const { id, read } of [late, lost]) {
      expect(await read()).toMatchObject({ refunds: [{ status: 'succeeded' }], flags: [] });
      expect(await t.ledger(id)).toHaveLength(2);
    }
  });

  it('that are declined flag the order, and free the amount', async () => {
    const { refund } = await aFinishedOrder();
    await t.advanceHours(25);
    failOnce('refund', 'decline');

    expect(await ok(refund(4330))).toMatchObject({
      refunds: [{ status: 'failed' }],
      flags: ['refund_failed'],
    });
    expect(await ok(refund(4330))).toMatchObject({ payments: [{ status: 'refunded' }], flags: [] });
  });
});
