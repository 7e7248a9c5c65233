import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { openTestDatabase } from '../../../test/openTestDatabase.ts';
import { standInTransactions } from '../../types/tables/standIn.ts';
import { connectGateway } from './connectGateway.ts';
import { createBraintreeProcessor } from './createBraintreeProcessor.ts';
import { startBraintreeStandIn } from './startBraintreeStandIn.ts';

const log = { warn() {} };
let now = new Date('2027-05-03T15:00:00Z');
const clock = { now: () => now };
const advanceSeconds = (seconds) => (now = new Date(now.getTime() + seconds * 1000));
const day = 86_400;

let database, standIn, processor, cardToken, orderId;

beforeAll(async () => {
  database = await openTestDatabase();
  standIn = await startBraintreeStandIn({ db: database.db, clock });
  processor = createBraintreeProcessor(standIn.account, { log, timeoutMs: 20_000 });
  cardToken = (await vault('fake-valid-nonce')).card.token;
});
beforeEach(() => {
  orderId = randomUUID();
  advanceSeconds(day - ((now.getTime() / 1000) % day) + 15 * 3600);
});
afterEach(async () => {
  standIn.setFaultHook(null);
  await standIn.setMode('approve');
});
afterAll(async () => {
  await standIn.stop();
  await database.close();
});

const vault = (nonce, more = {}) => processor.vaultCard({ customerId: 'pat', nonce, ...more });
const authorize = (more = {}) =>
  processor.authorize({ reference: `${orderId}:1`, cardToken, amountCents: 4330, ...more });
const hold = async () => (await authorize()).transaction.id;
const refund = (transactionId, amountCents) =>
  processor.refund({ reference: `${orderId}:${randomUUID()}`, transactionId, amountCents });
const statuses = async () => (await standIn.ledger(orderId)).map(({ status }) => status);
const refused = (code) => ({ outcome: 'refused', codes: [code] });

describe('the vault', () => {
  test('keeps a brand, four digits and an expiry', async () => {
    expect(await vault('test-4444-07-2031-a', { token: 'ours' })).toEqual({
      outcome: 'approved',
      card: { token: 'ours', brand: 'Mastercard', last4: '4444', expMonth: 7, expYear: 2031 },
    });
  });

  test.each([
    ['fake-processor-declined-visa-nonce', 'declined'],
    ['test-1111-01-2020-a', 'declined'],
    ['test-4242-01-2040-a', 'refused'],
    ['4111111111111111', 'refused'],
  ])('%s is %s', async (nonce, outcome) => expect(await vault(nonce)).toEqual({ outcome }));

  test('takes a nonce once, but a repeat under the same token finds its card', async () => {
    const first = await vault('test-1111-01-2040-once', { token: 'first' });
    expect(await vault('test-1111-01-2040-once', { token: 'first' })).toEqual(first);
    expect(await vault('test-1111-01-2040-once', { token: 'second' })).toEqual({ outcome: 'refused' });
  });

  test("forgets a deleted customer's cards, and deleting twice succeeds", async () => {
    const { card } = await vault('fake-valid-nonce', { customerId: 'leaver' });
    expect(await processor.deleteCustomer('leaver')).toEqual({ outcome: 'approved' });
    expect(await authorize({ cardToken: card.token })).toEqual(refused('91518'));
    expect(await processor.deleteCustomer('leaver')).toEqual({ outcome: 'approved' });
    expect(await processor.deleteCard(card.token)).toEqual({ outcome: 'approved' });
  });
});

describe('a sale', () => {
  test('is held, captured for the same or less, and settled that night', async () => {
    const id = await hold();
    expect(await processor.capture(id, 4331)).toEqual(refused('91522'));
    expect((await processor.capture(id, 3248)).transaction).toEqual({
      id,
      type: 'sale',
      status: 'submitted_for_settlement',
      amountCents: 3248,
      reference: `${orderId}:1`,
      cardToken,
      holdExpiresAt: new Date(now.getTime() + 8 * day * 1000),
      isHardDecline: false,
      wasChargeVoided: false,
      saleId: null,
    });
    expect(await processor.capture(id, 3248)).toEqual(refused('91507'));
    advanceSeconds(17 * 3600 - 1);
    expect(await statuses()).toEqual(['submitted_for_settlement']);
    advanceSeconds(1);
    expect(await statuses()).toEqual(['settled']);
    expect(await processor.void(id)).toEqual(refused('91504'));
  });

  test('is captured only in full where it is recurring on a Mastercard', async () => {
    const { card } = await vault('fake-valid-mastercard-nonce');
    const { id } = (await authorize({ cardToken: card.token, source: 'recurring' })).transaction;
    expect(await processor.capture(id, 3248)).toEqual(refused('95601'));
    expect((await processor.capture(id, 4330)).outcome).toBe('approved');
  });

  test.each([
    ['visa', undefined, 8],
    ['visa', 'recurring_first', 8],
    ['visa', 'recurring', 3],
    ['visa', 'unscheduled', 3],
    ['mastercard', 'recurring', 7],
    ['amex', undefined, 7],
    ['discover', undefined, 30],
  ])('on %s with the source %s lapses after %i days, as its reply says', async (brand, source, days) => {
    const { card } = await vault(`fake-valid-${brand}-nonce`);
    const { id, holdExpiresAt } = (await authorize({ cardToken: card.token, source })).transaction;
    expect(holdExpiresAt).toEqual(new Date(now.getTime() + days * day * 1000));
    advanceSeconds(days * day - 1);
    expect(await statuses()).toEqual(['authorized']);
    advanceSeconds(1);
    expect(await processor.capture(id, 4330)).toEqual(refused('91507'));
    expect(await processor.void(id)).toEqual(refused('91504'));
    expect((await processor.find(id)).transactions[0].status).toBe('authorization_expired');
  });

  test('is a duplicate for 30 seconds, even after a void', async () => {
    await processor.void(await hold());
    expect(await authorize()).toEqual({ outcome: 'duplicate' });
    advanceSeconds(31);
    await authorize();
    const { transactions } = await processor.search(`${orderId}:1`);
    expect(transactions.map(({ status }) => status)).toEqual(['voided', 'gateway_rejected', 'authorized']);
  });

  test('is declined on the declining test card, and on a card that has since expired', async () => {
    const declining = await vault('test-7777-01-2040-a');
    const expiring = await vault(`test-1111-${now.getUTCMonth() + 1}-${now.getUTCFullYear()}-a`);
    expect((await authorize({ cardToken: declining.card.token })).outcome).toBe('declined');
    expect((await authorize({ cardToken: expiring.card.token })).outcome).toBe('approved');
    advanceSeconds(33 * day);
    expect((await authorize({ cardToken: expiring.card.token })).outcome).toBe('declined');
  });

  test('whose settlement is confirmed reads as settled', async () => {
    const id = await hold();
    await database.db
      .update(standInTransactions)
      .set({ status: 'settlement_confirmed' })
      .where(eq(standInTransactions.id, id));
    expect((await processor.find(id)).transactions[0].status).toBe('settled');
  });

  test('of simultaneous captures, one is accepted', async () => {
    const id = await hold();
    const results = await Promise.all([1, 2, 3].map(() => processor.capture(id, 4330)));
    expect(results.map(({ outcome }) => outcome).sort()).toEqual(['approved', 'refused', 'refused']);
  });

  test('is refunded only once settled, and in parts up to its total', async () => {
    const id = await hold();
    await processor.capture(id, 4330);
    expect(await refund(id, 1000)).toEqual(refused('91506'));
    advanceSeconds(day);
    expect((await refund(id, 1000)).transaction).toMatchObject({ type: 'credit', amountCents: 1000 });
    expect(await refund(id, 3331)).toEqual(refused('91521'));
    expect((await refund(id, 3330)).outcome).toBe('approved');
    expect(await refund(id, 1)).toEqual(refused('91512'));
  });
});

describe('faults', () => {
  test.each([
    ['decline', 'declined', ['processor_declined']],
    ['reject', 'declined', ['gateway_rejected']],
    ['network-down', 'notTried', ['failed']],
    [{ errorCode: 91577 }, 'notTried', []],
    ['unreachable', 'unknown', []],
    ['unavailable', 'unknown', []],
    ['lose-reply', 'unknown', ['authorized']],
    ['unavailable-after', 'unknown', ['authorized']],
  ])('%s gives %s', async (fault, outcome, ledger) => {
    standIn.setFaultHook(() => fault);
    expect((await authorize()).outcome).toBe(outcome);
    expect(await statuses()).toEqual(ledger);
  });

  test.each([
    ['network-down', 'notTried'],
    [{ errorCode: 94205 }, 'notTried'],
    [{ errorCode: 81703 }, 'brandNotTaken'],
  ])('saving a card with %o gives %s', async (fault, outcome) => {
    const faults = [null, fault];
    standIn.setFaultHook(() => faults.shift());
    expect(await vault('fake-valid-nonce')).toEqual({ outcome });
  });

  test.each([1, 3])('a search page that lacks one of its %i rows loses none', async (count) => {
    const amounts = Array.from({ length: count }, (_, index) => index + 1);
    for (const amountCents of amounts) await authorize({ amountCents });
    standIn.setFaultHook(() => 'short-page');
    const { transactions } = await processor.searchOrder(orderId);
    expect(transactions.map(({ amountCents }) => amountCents)).toEqual(amounts);
  });

  test('a late request takes effect after its caller gave up', async () => {
    let arrive;
    standIn.setFaultHook(() => ({ late: (work) => (arrive = work) }));
    expect(await authorize()).toEqual({ outcome: 'unknown' });
    expect(await statuses()).toEqual([]);
    await arrive();
    expect(await statuses()).toEqual(['authorized']);
  });

  test('a reply that never comes ends as unknown', async () => {
    standIn.setFaultHook(() => 'hang');
    const impatient = createBraintreeProcessor(standIn.account, { log, timeoutMs: 50 });
    expect(await impatient.find('abc')).toEqual({ outcome: 'unknown' });
  });

  test('a search that fails between its two requests is unknown, never empty', async () => {
    await hold();
    const faults = [null, 'unavailable'];
    standIn.setFaultHook(() => faults.shift());
    expect(await processor.search(`${orderId}:1`)).toEqual({ outcome: 'unknown' });
  });

  test('wrong keys are unknown, never a decline', async () => {
    const stranger = createBraintreeProcessor({ ...standIn.account, privateKey: 'wrong' }, { log });
    expect(await stranger.authorize({ reference: 'a:1', cardToken, amountCents: 1 })).toEqual({
      outcome: 'unknown',
    });
  });

  test('the decline mode touches only sales, and is shared with other stand-ins on the database', async () => {
    const id = await hold();
    const other = await startBraintreeStandIn({ db: database.db, clock });
    await other.setMode('decline');
    await other.stop();
    expect((await authorize({ reference: `${orderId}:2` })).outcome).toBe('declined');
    expect((await vault('fake-valid-nonce')).outcome).toBe('approved');
    expect((await processor.capture(id, 4330)).outcome).toBe('approved');
  });
});

test('a list runs over several pages, oldest first', async () => {
  const from = now;
  const amounts = Array.from({ length: 103 }, (_, index) => index + 1);
  for (const amountCents of amounts) await authorize({ amountCents });
  const { transactions } = await processor.list(from, now);
  expect(transactions.map(({ amountCents }) => amountCents)).toEqual(amounts);
  expect(await processor.search('nothing:1')).toEqual({ outcome: 'found', transactions: [] });
  expect(await processor.find('nothing')).toEqual({ outcome: 'found', transactions: [] });
});

test.each([
  ['dispute_opened', 'open'],
  ['dispute_under_review', 'open'],
  ['dispute_disputed', 'open'],
  ['dispute_won', 'won'],
  ['dispute_lost', 'lost'],
  ['dispute_accepted', 'lost'],
  ['dispute_auto_accepted', 'lost'],
  ['dispute_expired', 'lost'],
])("the SDK's sample of %s reads as %s", async (kind, status) => {
  const { webhookTesting } = await connectGateway(standIn.account, 1000);
  const sample = await webhookTesting.sampleNotification(kind, 'abc');
  expect(await processor.readWebhook(sample.bt_signature, sample.bt_payload)).toMatchObject({
    kind: 'dispute',
    dispute: { id: 'abc', transactionId: 'abc', status, amountCents: 25_000 },
  });
});
