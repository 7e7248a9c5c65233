import { eq, like } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { connectGateway } from '../../providers/braintree/connectGateway.ts';
import { payments } from '../../types/tables/payments.ts';
import { standInTransactions } from '../../types/tables/standIn.ts';
import { dismissFlags } from '../orders/flags.ts';
import { reconcile } from './reconcile.ts';

const t = useTestServer({ replans: false });
let agent;

beforeAll(async () => {
  agent = await t.anAgent();
  await t.aMower();
});

async function anOrder({ finished = true } = {}) {
  const customer = await t.aCustomer();
  const booked = await customer.book();
  await t.settle();
  const order = finished ? await t.finish(agent, booked.id) : booked;
  return { ...order, customer, transactionId: order.payments[0].processorTxnId };
}

const read = (order, by = agent) => ok(by.get(`/orders/${order.id}`));
const refund = (order, amountCents) =>
  ok(agent.post(`/orders/${order.id}/refunds`, { amountCents, reason: 'Missed a strip' }));
const compareFromNow = () => {
  const from = t.deps.clock.now();
  return () => reconcile(t.deps, from);
};

describe('reconciling', () => {
  test('finds nothing in holds, lapsed holds, charges, voids, declines and refunds', async () => {
    const compare = compareFromNow();
    const [held, cancelled] = [await anOrder({ finished: false }), await anOrder({ finished: false })];
    await ok(agent.post(`/orders/${cancelled.id}/cancel`));
    await refund(await anOrder(), 4330);
    await refund(await anOrder(), 1000);
    await t.standIn.setMode('decline');
    await held.customer.post('/orders/confirm', held.customer.booking());
    await t.advanceHours(24 * 9);
    expect(await compare()).toEqual({ compared: 6, inProgress: 0, differences: [] });
  });

  test.each([
    [
      'a hold captured behind our back',
      false,
      (order) => t.deps.processor.capture(order.transactionId, 4330),
      { ours: '$43.30 held', theirs: '$43.30 charged (submitted_for_settlement)' },
    ],
    [
      'a charge voided behind our back',
      true,
      (order) => t.deps.processor.void(order.transactionId),
      { ours: '$43.30 charged', theirs: 'no money moved (voided)' },
    ],
    [
      'another amount',
      true,
      (order) => t.deps.db.update(payments).set({ amountCents: 4331 }).where(eq(payments.orderId, order.id)),
      { ours: '$43.31 charged', theirs: '$43.30 charged (submitted_for_settlement)' },
    ],
    [
      'a charge that the processor lacks',
      true,
      (order) =>
        t.deps.db.delete(standInTransactions).where(like(standInTransactions.reference, `${order.id}%`)),
      { ours: '$43.30 charged', theirs: 'no record' },
    ],
    [
      'a hold that we lack',
      true,
      ({ id, customer }) =>
        t.deps.processor.authorize({
          reference: id,
          cardToken: customer.card.processorToken,
          amountCents: 500,
        }),
      { ours: 'no record', theirs: '$5.00 held (authorized)' },
    ],
  ])('flags %s', async (_name, finished, tamper, difference) => {
    await t.controls.clock.advanceHours(0.01);
    const compare = compareFromNow();
    const order = await anOrder({ finished });
    await tamper(order);
    expect((await compare()).differences).toEqual([
      { ...difference, orderNumber: order.number, transactionId: expect.any(String) },
    ]);
    expect((await read(order)).flags).toContain('processor_mismatch');
  });

  test('flags a new difference after one was dismissed, and not that one again', async () => {
    const compare = compareFromNow();
    const order = await anOrder();
    const refundThere = (amountCents) =>
      t.deps.processor.refund({ reference: order.id, transactionId: order.transactionId, amountCents });
    const flagsNow = () => compare().then(async () => (await read(order)).flags);
    await t.advanceHours(24);
    await refundThere(500);
    expect(await flagsNow()).toEqual(['processor_mismatch']);
    await dismissFlags(t.deps.db, order.id, ['processor_mismatch'], t.deps.clock.now());
    await t.advanceHours(24);
    expect(await flagsNow()).toEqual([]);
    await refundThere(700);
    expect(await flagsNow()).toEqual(['processor_mismatch']);
    await t.advanceHours(0.01);
  });

  test('reports a sale that belongs to no order', async () => {
    const { card } = await t.aCustomer();
    const compare = compareFromNow();
    await t.deps.processor.authorize({
      reference: 'by phone',
      cardToken: card.processorToken,
      amountCents: 500,
    });
    expect((await compare()).differences).toMatchObject([{ orderNumber: null, ours: 'no record' }]);
  });

  test('reports a sale whose answer is still awaited without a flag, and never passes while unreachable', async () => {
    const customer = await t.aCustomer();
    const compare = compareFromNow();
    await t.standIn.setMode('lose-reply');
    const { order } = (await customer.post('/orders/confirm', customer.booking())).body;
    expect(await compare()).toBeNull();
    await t.standIn.setMode('approve');
    expect((await compare()).differences).toMatchObject([{ orderNumber: order.number, ours: 'no record' }]);
    expect((await read(order)).flags).toEqual([]);
  });

  test('runs by itself each night, and catches up after an outage', async () => {
    const order = await anOrder();
    await t.advanceHours(24 * 20);
    const reference = `${order.id}:${order.payments[0].id}`;
    await t.deps.processor.refund({ reference, transactionId: order.transactionId, amountCents: 700 });
    await t.standIn.setMode('unreachable');
    await t.advanceHours(24 * 10);
    expect((await read(order)).flags).toEqual([]);
    await t.standIn.setMode('approve');
    await t.advanceHours(1);
    expect((await read(order)).flags).toEqual(['processor_mismatch']);
  });
});

describe('a dispute webhook', () => {
  /** The SDK's own sample, dated `minutes` on and signed with the given keys. */
  async function deliver(kind, id, { minutes = 0, ...keys } = {}) {
    const { webhookTesting } = await connectGateway({ ...t.standIn.account, ...keys }, 1000);
    const xml = webhookTesting
      .sampleXml(kind, id)
      .replace(/(?<=<timestamp[^>]*>)[^<]*/, `2027-06-01T10:${10 + minutes}:00Z`);
    const payload = Buffer.from(xml).toString('base64');
    const form = new URLSearchParams({
      bt_payload: payload,
      bt_signature: webhookTesting.sampleSignature(payload),
    });
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    return (await t.anonymous.post('/webhooks/braintree', form.toString(), headers)).status;
  }

  test('flags the order, and shows the homeowner and the agent how it stands', async () => {
    const order = await anOrder();
    expect(await deliver('dispute_opened', order.transactionId)).toBe(200);
    const dispute = {
      id: order.transactionId,
      paymentId: order.payments[0].id,
      status: 'open',
      amountCents: 25_000,
      replyByDate: '2014-03-21',
    };
    expect(await read(order)).toMatchObject({ flags: ['dispute'], disputes: [dispute] });
    expect((await read(order, order.customer)).disputes).toEqual([dispute]);
  });

  test('that is repeated or overtaken changes nothing', async () => {
    const order = await anOrder();
    await deliver('dispute_won', order.transactionId, { minutes: 5 });
    await deliver('dispute_won', order.transactionId, { minutes: 5 });
    await deliver('dispute_opened', order.transactionId);
    expect((await read(order)).disputes).toMatchObject([{ status: 'won' }]);
  });

  test('is refused without our signature', async () => {
    const order = await anOrder();
    expect(await deliver('dispute_opened', order.transactionId, { privateKey: 'another' })).toBe(403);
    expect((await t.anonymous.post('/webhooks/braintree', {})).status).toBe(400);
    expect(await read(order)).toMatchObject({ flags: [], disputes: [] });
  });

  test("is accepted for Braintree's test call, and for a transaction that is not ours", async () => {
    expect(await deliver('check', '')).toBe(200);
    expect(await deliver('dispute_opened', 'unknown')).toBe(200);
  });
});
