import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer();
let agent, jose, dana, first, second, rental, danas;

const search = async (what, query) => ok(agent.get(`/office/${what}?${new URLSearchParams(query)}`));
const namesFor = async (q) => (await search('customers', { q })).items.map((customer) => customer.name);
const ordersFor = async (query) => (await search('orders', query)).items.map((order) => order.id);

beforeAll(async () => {
  agent = await t.anAgent();
  jose = await t.aCustomer({ name: "José O'Neil-Nguyễn", email: 'jo_se@example.com', phone: '+15125550101' });
  dana = await t.aCustomer({
    name: 'dana Whitfield',
    email: 'dana@example.com',
    phone: '+17375550102',
    yard: { line1: '1001 Peña Court', postalCode: '78745' },
  });
  await t.aHomeowner({ name: 'Ángel 100% Green', email: 'angel@example.com' });
  const { id, ...address } = jose.yard;
  const otherYard = await ok(jose.post('/yards', { ...address, line1: '12 Cedar Way' }));
  first = await jose.book();
  second = await jose.book({ serviceByDate: t.day(5) });
  rental = await jose.book({ yardId: otherYard.id });
  danas = await dana.book();
  await ok(agent.post(`/orders/${second.id}/cancel`, {}));
  expect([first.number, first.yardId]).toEqual([1001, id]);
});

test.each([
  'jose',
  'JOSÉ',
  'nguyen jose',
  'O’Neil',
  'oneil',
  'jo_se@example.com',
  '(512) 555-0101',
  '+1 512.555.0101',
  '\u202a+1 (512) 555\u20110101\u202c',
  'O´Neil',
  'O‘Neil',
  'o`neil',
  'o neil',
  '555-0101',
  '0101',
  'ngu',
  'jo_se@exa',
  'jose cedar',
  '418 Alder Lane, Austin, TX 78704-2104',
  'jose (512) 555-0101',
  '418 Alder Lane, Austin, TX',
  'cedar',
  '78704-2104',
])('"%s" finds the customer once', async (typed) =>
  expect(await namesFor(typed)).toEqual(["José O'Neil-Nguyễn"]),
);

test.each([
  '%',
  '_',
  '\\',
  ',',
  "'",
  '!',
  'jose | dana',
  'a@b\\',
  "a@b':* | 'jose",
  'se@example.com',
  'whitfield cedar',
])('"%s" finds nobody', async (typed) =>
  expect([await namesFor(typed), await ordersFor({ q: typed })]).toEqual([[], []]),
);

test('a customer with no yard is found', async () => {
  expect(await namesFor('100% green')).toEqual(['Ángel 100% Green']);
});

test('customers come by name, whatever its case or accents, a page at a time, and staff never do', async () => {
  const one = await search('customers', { limit: 2 });
  const two = await search('customers', { limit: 2, cursor: one.nextCursor });
  expect([...one.items, ...two.items]).toMatchObject([
    { name: 'Ángel 100% Green', address: null, yardCount: 0 },
    { name: 'dana Whitfield', address: { line1: '1001 Peña Court' }, yardCount: 1 },
    { id: jose.id, yardCount: 2 },
  ]);
  expect(two.nextCursor).toBeNull();
  expect(await namesFor('avery')).toEqual([]);
});

test("an order's number finds its customer", async () => {
  expect(await namesFor(`#${danas.number}`)).toEqual(['dana Whitfield']);
});

test("a name finds all of a customer's orders, and an address only that yard's", async () => {
  expect(await ordersFor({ q: 'jose' })).toEqual([rental.id, second.id, first.id]);
  expect(await ordersFor({ q: '12 cedar' })).toEqual([rental.id]);
  expect(await ordersFor({ q: 'pena' })).toEqual([danas.id]);
  expect(await ordersFor({ q: 'nobody' })).toEqual([]);
});

test('a bare number finds that order first, and then orders at that house number', async () => {
  expect(await ordersFor({ q: '1001' })).toEqual([first.id, danas.id]);
  expect(await ordersFor({ q: '\u200e#1001\u200e ' })).toEqual([first.id]);
  expect(await ordersFor({ q: '#1001' })).toEqual([first.id]);
  const { nextCursor } = await search('orders', { q: '1001', limit: 1 });
  expect(await ordersFor({ q: '1001', limit: 1, cursor: nextCursor })).toEqual([danas.id]);
});

test('orders can be narrowed by state and by customer, and paged', async () => {
  expect(await ordersFor({ show: 'cancelled' })).toEqual([second.id]);
  expect(await ordersFor({ show: 'upcoming', customerId: jose.id })).toEqual([rental.id, first.id]);
  const { items, nextCursor } = await search('orders', { q: 'austin', limit: 3 });
  expect(items[0]).toMatchObject({
    number: danas.number,
    totalCents: 4330,
    customer: { id: dana.id, name: 'dana Whitfield' },
  });
  expect(await ordersFor({ q: 'austin', cursor: nextCursor })).toEqual([first.id]);
});

test('a deleted yard finds its orders, but no longer its customer', async () => {
  await ok(agent.post(`/orders/${rental.id}/cancel`, {}));
  await ok(jose.delete(`/yards/${rental.yardId}`));
  expect([await namesFor('cedar'), await namesFor('jose cedar')]).toEqual([[], []]);
  expect(await ordersFor({ q: 'jose cedar' })).toEqual([rental.id]);
});

test('a changed phone or address is found by its new words alone', async () => {
  await ok(agent.patch(`/office/customers/${dana.id}`, { phone: '737 555 0199' }));
  await ok(dana.patch(`/yards/${dana.yard.id}`, { line2: 'Garage' }));
  expect([await namesFor('0199 garage'), await namesFor('0102')]).toEqual([['dana Whitfield'], []]);
});

test('an order is found behind any number of newer ones', async () => {
  const columns =
    sql.raw(`status, customer_id, yard_id, created_at, region, time_zone, size_tier, services, lines,
    rate_basis_points, subtotal_cents, tax_cents, total_cents, work_minutes, earliest_date, service_by_date, payment_method_id`);
  await t.deps.db.execute(sql`
    insert into orders (${columns}) select ${columns} from orders, generate_series(1, 120) where id = ${second.id}`);
  expect(await ordersFor({ q: 'dana' })).toEqual([danas.id]);
  expect(await ordersFor({ q: 'cedar' })).toEqual([rental.id]);
  expect(await ordersFor({ q: 'dana', show: 'cancelled' })).toEqual([]);
});

test.each([
  ['Robert “Bobby” Tables', 'bobby'],
  ['Ka‘iulani Keʻala', "kaiulani ke'ala"],
  ['\u202aMarked\u202c Ana\u202fNarrow', 'marked narrow'],
  ['🌻Sunny ❤️Heart', 'sunny heart'],
  ['Łukasz Søren Đặng Işık', 'lukasz soren dang isik'],
  ['Weiß Ærø', 'weiss aero'],
  ['Иван Петров', 'петр'],
  ['김민준', '김민'],
  ['Lee Van Kirk', 'vankirk'],
  ['Gia DeLuca', 'De Luca'],
  ['Piet van der Berg', 'piet vanderberg'],
  ['Els Vanderbeek', 'van der beek els'],
])('%s is found by "%s", and by the name as it was saved', async (name, typed) => {
  await t.aHomeowner({ name });
  expect([await namesFor(typed), await namesFor(name)]).toEqual([[name], [name]]);
});

test("adding many customers to a small company reads nobody else's words", async () => {
  const rowsScanned = async (tx) =>
    (
      await tx.execute(
        sql`select sum(seq_tup_read) from pg_stat_xact_user_tables where relname like 'search%'`,
      )
    ).rows;
  await t.deps.db.execute(sql`analyze search_entries`);
  await t.deps.db.transaction(async (tx) => {
    const before = await rowsScanned(tx);
    await tx.execute(sql`
      insert into users (role, name, created_at) select 'homeowner', 'Newcomer ' || n, now() from generate_series(1, 20) as n`);
    expect(await rowsScanned(tx)).toEqual(before);
  });
  expect(await namesFor('newcomer')).toHaveLength(20);
});
