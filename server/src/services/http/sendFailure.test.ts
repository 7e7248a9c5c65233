import { sql } from 'drizzle-orm';
import { afterEach, expect, it, vi } from 'vitest';
import { austinYard, ok, useTestServer } from '../../../test/useTestServer.ts';
import { requestKeys } from '../../types/tables/http.ts';

const t = useTestServer();
afterEach(() => vi.restoreAllMocks());

it('keeps whole emoji, mends half of one, and names a character that cannot be stored', async () => {
  const homeowner = await t.aHomeowner();
  const add = (gateNotes) => homeowner.post('/yards', { ...austinYard, gateNotes });

  expect((await ok(add('Mind the 🌻 and the \ud83c'))).gateNotes).toBe('Mind the 🌻 and the \uFFFD');
  expect(await add('a\0b')).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining('null') } },
  });
});

it.each([
  Object.assign(new Error('connect ECONNREFUSED 127.0.0.1:5432'), { code: 'ECONNREFUSED' }),
  Object.assign(new Error('getaddrinfo EAI_AGAIN database'), { code: 'EAI_AGAIN' }),
  new Error('Failed query', { cause: new Error('Connection terminated unexpectedly') }),
])('answers 503 when the database is lost: %s', async (error) => {
  const homeowner = await t.aHomeowner();
  vi.spyOn(t.deps.db, 'transaction').mockRejectedValue(error);
  expect(await homeowner.post('/yards', austinYard)).toMatchObject({
    status: 503,
    headers: { 'retry-after': '2' },
  });
});

it('refuses a body past the limit, broken JSON and an overlong key, each by name', async () => {
  const homeowner = await t.aHomeowner();
  const messageOf = async (reply) => `${(await reply).status} ${(await reply).body.error.message}`;

  expect(await messageOf(homeowner.post('/yards', { line1: 'x'.repeat(100_001) }))).toBe(
    '413 A request can be 100 kB at most',
  );
  expect(
    await messageOf(homeowner.post('/yards', '{"line1', { 'content-type': 'application/json' })),
  ).toMatch(/^400 .*JSON/);
  expect(
    await messageOf(homeowner.post('/yards', austinYard, { 'idempotency-key': 'k'.repeat(256) })),
  ).toMatch(/^400 .*255/);
});

it('honours a key for 90 days and then forgets it, but still makes no second order', async () => {
  const customer = await t.aCustomer();
  const confirm = () => customer.post('/orders/confirm', customer.booking(), { 'idempotency-key': 'old' });
  async function ageKeys(days: number) {
    await t.deps.db.execute(sql`update intents set claimed_at = now() - make_interval(days => ${days})`);
    await t.settle();
    return t.deps.db.$count(requestKeys);
  }
  const { id } = await ok(confirm());

  expect(await ageKeys(89)).toBe(1);
  expect((await ok(confirm())).id).toBe(id);
  expect(await ageKeys(91)).toBe(0);
  expect(await confirm()).toMatchObject({ status: 409, body: { error: { code: 'idempotency_key_reused' } } });
  expect((await ok(customer.get('/orders'))).items).toHaveLength(1);
  expect(await t.ledger(id)).toEqual(['sale authorized 4330']);
});

it('takes a query value left blank for one left out', async () => {
  const homeowner = await t.aHomeowner();
  expect(await ok(homeowner.get('/tickets?cursor=&limit=&status='))).toEqual({ items: [], nextCursor: null });
});

it('takes a null for a field left out, except in a PATCH', async () => {
  const homeowner = await t.aHomeowner();
  const yard = await ok(homeowner.post('/yards', { ...austinYard, hasDog: null, avoidWeekdays: null }));
  expect(yard).toMatchObject({ hasDog: false, avoidWeekdays: [] });
  const { body } = await homeowner.post('/yards', { ...austinYard, hasDog: null, city: null });
  expect(body.error.fields).toEqual({ city: 'This is required' });
  expect((await homeowner.patch(`/yards/${yard.id}`, { hasDog: null })).status).toBe(400);
});

it('keeps the connection open after a body past the limit, so that its sender can read the refusal', async () => {
  const { status, headers } = await t.anonymous.post('/auth/signup', { name: 'x'.repeat(200_000) });
  expect(status).toBe(413);
  expect(headers.connection).not.toBe('close');
});

it.each([
  ['/orders/%E0%A4', 400],
  [`/orders/${'a'.repeat(101)}`, 414],
])('words an address that no route can read like any other failure: %#', async (path, status) => {
  expect(await t.anonymous.get(path, undefined, { 'accept-language': 'es' })).toMatchObject({
    status,
    body: { error: { code: 'bad_request', message: 'La solicitud no es válida' } },
  });
});
