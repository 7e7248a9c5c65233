import { eq } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { useTestServer } from '../../../test/useTestServer.ts';
import { payments, refunds } from '../../types/tables/payments.ts';

// These write straight to the tables, as faulty code would.

const t = useTestServer();
let agent;
let position = 100;

beforeAll(async () => {
  agent = await t.anAgent();
  await t.aMower();
});

async function aPayment({ captured = true } = {}) {
  const order = await (await t.aCustomer()).book();
  await t.settle();
  return (captured ? await t.finish(agent, order.id) : order).payments[0];
}

const row = ({ orderId }) => ({ orderId, position: position++, status: 'pending', at: t.deps.clock.now() });
const addRefund = (payment, amountCents, more = {}, db = t.deps.db) =>
  db
    .insert(refunds)
    .values({ ...row(payment), paymentId: payment.id, agentId: agent.id, amountCents, ...more });
const addSale = (payment) =>
  t.deps.db
    .insert(payments)
    .values({ ...row(payment), kind: 'tip', methodId: payment.methodId, amountCents: 500 });
const refusedBy = (write) =>
  write.then(
    () => null,
    (error) => error.cause.constraint,
  );

test('refunds, waiting ones included, cannot pass the capture', async () => {
  const payment = await aPayment();
  expect(await refusedBy(addRefund(payment, 4331))).toBe('refunds_within_capture');
  await addRefund(payment, 4000);
  await addRefund(payment, 4000, { status: 'failed' });
  expect(await refusedBy(addRefund(payment, 331))).toBe('refunds_within_capture');
  expect(await refusedBy(addRefund(payment, 330))).toBeNull();
  const revive = t.deps.db
    .update(refunds)
    .set({ status: 'succeeded' })
    .where(eq(refunds.paymentId, payment.id));
  expect(await refusedBy(revive)).toBe('refunds_within_capture');
  const overstate = t.deps.db
    .update(payments)
    .set({ refundedCents: 4331 })
    .where(eq(payments.id, payment.id));
  expect(await refusedBy(overstate)).toBe('refunded_within_amount');
});

test('a hold that was never captured cannot be refunded', async () => {
  expect(await refusedBy(addRefund(await aPayment({ captured: false }), 1))).toBe('refunds_within_capture');
});

test('of simultaneous refunds that fit only singly, one is kept', async () => {
  const payment = await aPayment();
  const write = () => refusedBy(t.deps.db.transaction(async (tx) => addRefund(payment, 3000, {}, tx)));
  const refusals = await Promise.all([write(), write(), write(), write()]);
  expect(refusals.filter(Boolean)).toEqual(Array(3).fill('refunds_within_capture'));
});

test('an order cannot have a second unresolved sale, or a second unanswered refund', async () => {
  const payment = await aPayment();
  const unanswered = { unansweredSince: t.deps.clock.now() };
  await addSale(payment);
  expect(await refusedBy(addSale(payment))).toBe('one_unresolved_sale');
  await addRefund(payment, 100, unanswered);
  expect(await refusedBy(addRefund(payment, 100, unanswered))).toBe('one_unresolved_refund');
});
