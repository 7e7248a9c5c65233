import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { standInCards, standInCustomers } from '../../types/tables/standIn.ts';
import { addCard } from './addCard.ts';

const t = useTestServer();

let lastYear = 2030;
const anotherCard = () => `test-1111-12-${++lastYear}-${randomUUID()}`;
const add = (who, nonce = anotherCard(), headers = {}) => who.post('/payment-methods', { nonce }, headers);
const cardsOf = async (who) => (await ok(who.get('/payment-methods'))).items;
const defaultsOf = async (who) => (await cardsOf(who)).filter((card) => card.isDefault).map(({ id }) => id);
const vaulted = (who) => t.deps.db.$count(standInCards, eq(standInCards.customerId, who.id));
const expiringNonce = () => `test-1111-${t.day().slice(5, 7)}-${t.day().slice(0, 4)}-${randomUUID()}`;

describe('adding a card', () => {
  test('keeps its brand, last digits and expiry, and the first is the default', async () => {
    const pat = await t.aHomeowner();
    const first = await add(pat, 'test-4444-07-2031-first');
    const second = await ok(add(pat));
    expect(first.status).toBe(201);
    expect(first.body).toEqual({
      id: expect.any(String),
      userId: pat.id,
      wasDeclined: false,
      processorToken: expect.any(String),
      brand: 'Mastercard',
      last4: '4444',
      expMonth: 7,
      expYear: 2031,
      isDefault: true,
    });
    expect(await cardsOf(pat)).toEqual([{ ...second, isDefault: false }, first.body]);
  });

  test.each([
    ['fake-processor-declined-visa-nonce', 402, 'card_declined'],
    ['test-1111-01-2020-expired', 402, 'card_declined'],
    ['4111111111111111', 400, 'bad_nonce'],
    ['', 400, 'bad_input'],
  ])('"%s" is refused with %i', async (nonce, status, code) => {
    const pat = await t.aHomeowner();
    expect(await add(pat, nonce)).toMatchObject({ status, body: { error: { code } } });
    expect(await cardsOf(pat)).toEqual([]);
  });

  test('makes one card of simultaneous repeats, and keeps it in the vault', async () => {
    const pat = await t.aHomeowner();
    const cards = await Promise.all(
      [1, 2, 3].map(() => ok(add(pat, 'test-1111-01-2040-taps', { 'idempotency-key': 'k' }))),
    );
    expect(await cardsOf(pat)).toEqual([cards[0]]);
    await t.advanceHours(25);
    expect(await vaulted(pat)).toBe(1);
  });

  test('stays in the vault when a repeat, overtaken by the first try, meets an outage', async () => {
    const pat = await t.aHomeowner();
    const requestKey = { id: randomUUID(), fingerprint: 'same' };
    const caller = { userId: pat.id, customerId: pat.id, role: 'homeowner', requestKey } as const;
    const send = (deps) => addCard(deps, caller, { nonce: 'fake-valid-nonce' });
    const overtaken = Object.create(t.deps.db);
    overtaken.transaction = async (work) => {
      await send(t.deps);
      await t.standIn.setMode('unreachable');
      return t.deps.db.transaction(work);
    };
    await expect(send({ ...t.deps, db: overtaken })).rejects.toMatchObject({ status: 503 });
    await t.standIn.setMode('approve');
    await t.advanceHours(25);
    expect([(await cardsOf(pat)).length, await vaulted(pat)]).toEqual([1, 1]);
  });

  test('after a lost reply, a repeat finds the card, and with no repeat it leaves the vault', async () => {
    const [repeater, leaver] = [await t.aHomeowner(), await t.aHomeowner()];
    const send = (who) => add(who, `test-1111-01-2040-${who.id}`, { 'idempotency-key': 'k' });
    for (const who of [repeater, leaver]) {
      const faults = [null, 'lose-reply'];
      t.standIn.setFaultHook(() => faults.shift() ?? null);
      expect(await send(who)).toMatchObject({
        status: 503,
        body: { error: { code: 'processor_unavailable' } },
      });
      expect(await vaulted(who)).toBe(1);
    }
    expect((await send(repeater)).status).toBe(201);
    await t.advanceHours(25);
    expect([await vaulted(repeater), await vaulted(leaver)]).toEqual([1, 0]);
  });

  test('stops at 20 cards', async () => {
    const pat = await t.aHomeowner();
    for (let count = 0; count < 19; count++) await ok(add(pat));
    const replies = await Promise.all([add(pat), add(pat)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 429]);
    expect((await add(pat)).body.error.message).toContain('20 cards');
  });

  test('stops for a day after 10 failures, and an outage is not one', async () => {
    const pat = await t.aHomeowner();
    const fail = async () => (await add(pat, 'fake-processor-declined-visa-nonce')).status;
    for (let count = 0; count < 9; count++) await fail();
    await t.standIn.setMode('unreachable');
    expect(await fail()).toBe(503);
    await t.standIn.setMode('approve');
    expect(await fail()).toBe(402);
    expect(await add(pat)).toMatchObject({
      status: 429,
      body: { error: { message: expect.stringContaining('10 failed') } },
    });
    await t.advanceHours(24);
    expect((await add(pat)).status).toBe(201);
  });
});

describe('the default card', () => {
  test('can be chosen, also when it expires this month, and is only ever one', async () => {
    const pat = await t.aHomeowner();
    const cards = [await ok(add(pat)), await ok(add(pat)), await ok(add(pat, expiringNonce()))];
    await Promise.all(cards.map(({ id }) => ok(pat.post(`/payment-methods/${id}/default`))));
    expect(await defaultsOf(pat)).toHaveLength(1);
    expect(await ok(pat.post(`/payment-methods/${cards[2].id}/default`))).toEqual({
      ...cards[2],
      isDefault: true,
    });
    expect(await defaultsOf(pat)).toEqual([cards[2].id]);
  });

  test('passes to the newest remaining card when removed', async () => {
    const pat = await t.aHomeowner();
    const [first, , newest] = [await ok(add(pat)), await ok(add(pat)), await ok(add(pat))];
    await ok(pat.delete(`/payment-methods/${first.id}`));
    expect(await defaultsOf(pat)).toEqual([newest.id]);
  });

  test('is never an expired card where a good one will do', async () => {
    const pat = await t.aHomeowner();
    const first = await ok(add(pat, expiringNonce()));
    await t.advanceHours(24 * 31);
    const replacement = await ok(add(pat));
    expect(await defaultsOf(pat)).toEqual([replacement.id]);
    expect((await pat.post(`/payment-methods/${first.id}/default`)).body.error.code).toBe('card_expired');

    const good = await ok(add(pat));
    await ok(add(pat, expiringNonce()));
    await t.advanceHours(24 * 31);
    await ok(pat.delete(`/payment-methods/${replacement.id}`));
    expect(await defaultsOf(pat)).toEqual([good.id]);
  });
});

describe('the vault', () => {
  test('forgets a removed card, however long the processor is away', async () => {
    const pat = await t.aCustomer();
    await t.standIn.setMode('unreachable');
    await ok(pat.delete(`/payment-methods/${pat.card.id}`));
    await t.advanceHours(48);
    expect([await cardsOf(pat), await vaulted(pat)]).toEqual([[], 1]);
    await t.standIn.setMode('approve');
    await t.advanceHours(1);
    expect(await vaulted(pat)).toBe(0);
  });

  test('forgets a deleted account', async () => {
    const pat = await t.aCustomer();
    await ok(pat.delete('/me'));
    await t.settle();
    expect(await t.deps.db.$count(standInCustomers, eq(standInCustomers.id, pat.id))).toBe(0);
  });
});

test('cards are for their owner, and for an agent who acts for them', async () => {
  const [pat, stranger, mower, agent] = [
    await t.aCustomer(),
    await t.aHomeowner(),
    await t.aMower(),
    await t.anAgent(),
  ];
  const makeDefault = (who) => who.post(`/payment-methods/${pat.card.id}/default`);
  const statuses = async (who) => [
    (await who.get('/payment-methods')).status,
    (await add(who)).status,
    (await makeDefault(who)).status,
  ];

  expect(await cardsOf(stranger)).toEqual([]);
  expect(await statuses(stranger)).toEqual([200, 201, 404]);
  expect(await statuses(t.anonymous)).toEqual([401, 401, 401]);
  expect(await statuses(mower)).toEqual([403, 403, 403]);
  expect(await statuses(agent)).toEqual([403, 403, 403]);
  expect(await statuses(t.client(agent.token, { 'x-customer-id': pat.id }))).toEqual([200, 201, 200]);
  expect(await cardsOf(pat)).toHaveLength(2);
});

test('the card page can be framed only by our own origin, and can send nothing anywhere', async () => {
  const { status, headers, body } = await t.anonymous.get('/card-form?language=es');
  const policy = headers['content-security-policy'].split('; ');
  expect(status).toBe(200);
  expect(policy).toEqual(
    expect.arrayContaining(["default-src 'none'", "form-action 'none'", "frame-ancestors 'self'"]),
  );
  expect(policy.join()).not.toContain('connect-src');
  expect(body).toContain('Guardar tarjeta');
  expect((await t.anonymous.get('/card-form?scale=1;color:red')).status).toBe(400);
});
