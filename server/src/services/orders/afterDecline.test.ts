import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { orders } from '../../types/tables/orders.ts';
import { standInCards } from '../../types/tables/standIn.ts';

const t = useTestServer({ replans: false });

const decliningNonce = () => `test-7777-12-2030-${crypto.randomUUID()}`;
const addCard = (customer, nonce = 'fake-valid-mastercard-nonce', headers = {}) =>
  ok(customer.post('/payment-methods', { nonce }, headers));
const cardsOf = async (customer) =>
  Object.fromEntries((await ok(customer.get('/payment-methods'))).items.map((card) => [card.last4, card]));
const statusOf = async (customer, path) => (await ok(customer.get(path))).status;

/** A customer whose only card was declined, for one visit or for a plan. */
async function declined(plan = {}) {
  const pat = await t.aCustomer({ nonce: decliningNonce() });
  const { status, body } = await pat.post(plan.everyWeeks ? '/plans' : '/orders/confirm', pat.booking(plan));
  expect(status).toBe(402);
  return { pat, order: body.order, plan: body.plan };
}

describe('the default card', () => {
  test('gives way, once declined, to the next that is saved', async () => {
    const { pat } = await declined();
    expect(await addCard(pat)).toMatchObject({ isDefault: true, wasDeclined: false });
    expect((await cardsOf(pat))[7777]).toMatchObject({ isDefault: false, wasDeclined: true });
    expect((await addCard(pat, 'fake-valid-amex-nonce')).isDefault).toBe(false);
  });

  test.each(['pay', 'book'])('gives way, once declined, to the saved card chosen to %s with', async (how) => {
    const pat = await t.aCustomer({ nonce: decliningNonce() });
    const { id: paymentMethodId } = await addCard(pat);
    const { order } = (await pat.post('/orders/confirm', pat.booking())).body;
    expect((await cardsOf(pat))[7777].isDefault).toBe(true);
    if (how === 'book') await pat.book({ paymentMethodId });
    else await ok(pat.post(`/orders/${order.id}/pay`, { paymentMethodId, expectedTotalCents: 4330 }));
    expect((await cardsOf(pat))[4444].isDefault).toBe(true);
  });

  test('stays when it has paid since its decline', async () => {
    const pat = await t.aCustomer();
    await t.standIn.setMode('decline');
    await pat.post('/orders/confirm', pat.booking());
    await t.standIn.setMode('approve');
    await pat.book();
    await pat.book({ paymentMethodId: (await addCard(pat)).id });
    expect((await cardsOf(pat))[1111]).toMatchObject({ isDefault: true, wasDeclined: false });
  });
});

test('the same card is saved once, with no copy left in the vault', async () => {
  const pat = await t.aCustomer();
  const key = { 'idempotency-key': 'again' };
  expect((await addCard(pat, 'fake-valid-nonce', key)).id).toBe(pat.card.id);
  expect((await addCard(pat, 'fake-valid-nonce', key)).id).toBe(pat.card.id);
  expect((await ok(pat.get('/payment-methods'))).items).toHaveLength(1);
  await t.settle();
  const vaulted = await t.deps.db.select().from(standInCards).where(eq(standInCards.customerId, pat.id));
  expect(vaulted).toMatchObject([{ token: pat.card.processorToken }]);
});

describe('booking again', () => {
  test.each([3, 20])('by day %i leaves no twin to pay', async (days) => {
    const { pat, order } = await declined();
    const { id: paymentMethodId } = await addCard(pat);
    await pat.book({ paymentMethodId, serviceByDate: t.day(days) });
    expect(await statusOf(pat, `/orders/${order.id}`)).toBe('cancelled');
    const paying = await pat.post(`/orders/${order.id}/pay`, { paymentMethodId, expectedTotalCents: 4330 });
    expect(paying.status).toBe(409);
  });

  test('replaces a job whose evening hold stands declined', async () => {
    const pat = await t.aCustomer();
    const job = await pat.book();
    await t.deps.db.update(orders).set({ payBy: t.deps.clock.now() }).where(eq(orders.id, job.id));
    const again = await pat.book({ serviceByDate: t.day(5) });
    expect(await statusOf(pat, `/orders/${job.id}`)).toBe('cancelled');
    await pat.book();
    expect(await statusOf(pat, `/orders/${again.id}`)).toBe('scheduled');
  });

  test('keeps the declined order when it is refused, or is for other work', async () => {
    const { pat, order } = await declined();
    const { id: paymentMethodId } = await addCard(pat);
    expect((await pat.post('/orders/confirm', pat.booking({ expectedTotalCents: 1 }))).status).toBe(409);
    await pat.book({ paymentMethodId, services: ['blow'], expectedTotalCents: 866 });
    expect(await statusOf(pat, `/orders/${order.id}`)).toBe('payment_failed');
  });

  test('as one visit ends the plan that never began', async () => {
    const { pat, order, plan } = await declined({ everyWeeks: 1 });
    await pat.book({ paymentMethodId: (await addCard(pat)).id, serviceByDate: t.day(9) });
    await t.settle();
    expect(await statusOf(pat, `/plans/${plan.id}`)).toBe('ended');
    expect(await statusOf(pat, `/orders/${order.id}`)).toBe('cancelled');
  });

  test.each([{}, { everyWeeks: 2 }])('as a plan leaves only that plan (after %j)', async (first) => {
    const { pat, order } = await declined(first);
    await ok(pat.post('/plans', pat.booking({ paymentMethodId: (await addCard(pat)).id, everyWeeks: 1 })));
    await t.settle();
    expect((await ok(pat.get('/plans'))).items).toMatchObject([{ status: 'active', everyWeeks: 1 }]);
    expect(await statusOf(pat, `/orders/${order.id}`)).toBe('cancelled');
  });

  test('paying one of two twins that were stored before cancels the other', async () => {
    const { pat, order: first } = await declined();
    const { order: second } = (await pat.post('/orders/confirm', pat.booking())).body;
    await t.deps.db.update(orders).set({ status: 'payment_failed' }).where(eq(orders.id, first.id));
    const payment = { paymentMethodId: (await addCard(pat)).id, expectedTotalCents: 4330 };
    await ok(pat.post(`/orders/${first.id}/pay`, payment));
    expect(await statusOf(pat, `/orders/${second.id}`)).toBe('cancelled');
  });
});

test('the last unexpired card stays while an order needs it, and an order never moves to an expired one', async () => {
  const pat = await t.aCustomer({ nonce: `test-1881-5-2027-${crypto.randomUUID()}` });
  const good = await addCard(pat);
  await t.advanceHours(30 * 24);
  const order = await pat.book({ paymentMethodId: good.id });
  const refused = await pat.delete(`/payment-methods/${good.id}`);
  expect(refused).toMatchObject({ status: 409, body: { error: { code: 'card_in_use' } } });

  const amex = await addCard(pat, 'fake-valid-amex-nonce');
  await ok(pat.delete(`/payment-methods/${good.id}`));
  const [row] = await t.deps.db.select().from(orders).where(eq(orders.id, order.id));
  expect(row.paymentMethodId).toBe(amex.id);
});
