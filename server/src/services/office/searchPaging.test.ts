import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer();
let agent;
const run = async (text: string) => (await t.deps.db.execute(sql.raw(text))).rows as any[];

const copied = `created_at, region, time_zone, size_tier, services, lines, rate_basis_points, subtotal_cents, tax_cents,
  total_cents, work_minutes, earliest_date, service_by_date, payment_method_id`;
const scattered = (count: number, seed: string) => `(get_byte(decode(md5(${seed}), 'hex'), 0) % ${count})`;

const addOrders = (from: number, to: number, where: string) =>
  run(`
    insert into orders (status, payment_due_cents, customer_id, yard_id, ${copied})
    select ('{completed,completed,cancelled,scheduled}'::text[])[1 + ${scattered(4, `'status' || n`)}], (n % 7 = 0)::int,
      owner_id, yard_id, ${copied}
    from (select ${copied} from orders where number = 1001) as first, generate_series(${from}, ${to}) as n,
      lateral (select owner_id, yards.id as yard_id from yards join users on users.id = owner_id where ${where} order by md5(line1 || n) limit 1) as yard
    order by n`);

// The 45 Zeds are last in both lists, and the 5 Abes first. Both are Quinces.
beforeAll(async () => {
  agent = await t.anAgent();
  await (await t.aCustomer()).book();
  await run(`
    insert into users (role, name, created_at)
    select 'homeowner', case when n <= 45 then 'Zed Zeller Quince' when n <= 50 then 'Abe Quince'
      else ('{Ann,Bo,Mara}'::text[])[1 + n % 3] || ' ' || ('{Marsh,Oakes}'::text[])[1 + n % 2] end || ' ' || n, now()
    from generate_series(1, 290) as n`);
  await run(`
    insert into yards (owner_id, line1, city, region, postal_code, size_tier, created_at, deleted_at)
    select id, substring(name from '\\d+') || ' ' || street, 'Elgin', 'TX', '78621', 'small', now(),
      case when street = 'Oak' and name like '%1' then now() end
    from users, unnest('{Maple,Oak}'::text[]) as street
    where name ~ '\\d' and (street = 'Maple') = (name like 'Zed%') or name like 'Bo %'`);
  await addOrders(1, 60, "name like 'Zed%'");
  await addOrders(61, 460, "name ~ '^(Ann|Bo|Mara) '");
  await addOrders(461, 475, "name like 'Abe%'");
});

const lists = {
  all: () => true,
  completed: ({ status }) => status === 'completed',
  cancelled: ({ status }) => status === 'cancelled',
  upcoming: ({ status }) => status === 'scheduled',
  unpaid: ({ due }) => due > 0,
};
const text = `lower(concat_ws(' ', name, line1, city, yards.region, postal_code)) as text`;
const having = (q: string) => (row) => q.split(' ').every((typed) => ` ${row.text}`.includes(` ${typed}`));

async function everyPage(list: string, query: Record<string, string>) {
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(agent.get(`/office/${list}?${new URLSearchParams({ ...query, cursor })}`));
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return ids;
}

async function expectOrders(q: string, show: string, limit: number, scope: { customerId?: string } = {}) {
  const all = await run(`
    select orders.id, customer_id, status, payment_due_cents as due, ${text}
    from orders join users on users.id = customer_id join yards on yards.id = yard_id order by number desc`);
  const isInScope = (row) => row.customer_id === (scope.customerId ?? row.customer_id);
  const expected = all
    .filter(having(q))
    .filter(lists[show])
    .filter(isInScope)
    .map(({ id }) => id);
  expect(await everyPage('orders', { q, show, limit: String(limit), ...scope })).toEqual(expected);
  return expected;
}

const searches = [
  ['ma', 60],
  ['bo oak', 25],
  ['ze', 5],
  ['quince', 5],
  ['quince elgin', 5],
  ['zed oak', 5],
] as const;

test.each(searches)('"%s" pages through the customers that a plain reading finds', async (q, limit) => {
  const all = await run(`
    select users.id, ${text} from users left join yards on owner_id = users.id and yards.deleted_at is null
    where role = 'homeowner' order by lower(name) collate "C", users.id`);
  const expected = new Set(all.filter(having(q)).map(({ id }) => id));
  expect(await everyPage('customers', { q, limit: String(limit) })).toEqual([...expected]);
});

test('orders are found before any background work has run', () => expectOrders('ma', 'all', 100));

describe('once background work has run', () => {
  beforeAll(() => t.settle());

  test('the words are as if made afresh', async () => {
    expect(await run('table search_entries except all table current_search_entries')).toEqual([]);
  });

  test.each(searches)('"%s" pages through the orders that a plain reading finds', async (q, limit) => {
    for (const show of Object.keys(lists)) await expectOrders(q, show, limit);
  });

  test("a search of one customer's orders finds those at the yards that match, and nobody else's", async () => {
    const [{ id: customerId }] = await run("select id from users where name = 'Bo Oakes 55'");
    await addOrders(500, 530, `owner_id = '${customerId}'`);
    await t.settle();
    await addOrders(531, 536, "name like 'Bo %'");
    for (const q of ['maple', 'elgin']) {
      for (const show of Object.keys(lists))
        expect(await expectOrders(q, show, 3, { customerId })).not.toEqual([]);
    }
    expect(await expectOrders('zed', 'all', 3, { customerId })).toEqual([]);
    await t.settle();
  });

  test('orders that were just booked or ended take their places among the rest', async () => {
    await addOrders(476, 479, "name like 'Zed%'");
    await run(`update orders set status = case number % 2 when 0 then 'completed' else 'cancelled' end
      where status = 'scheduled' and number % 3 = 0`);
    for (const show of Object.keys(lists)) await expectOrders('quince', show, 12);
  });

  test('an order whose number is also its house number comes once, and cuts no page short', async () => {
    const [{ number, yard }] = await run(
      'select number, yard_id as yard from orders order by 1 desc limit 1',
    );
    await addOrders(1, 2, `yards.id = '${yard}'`);
    await run(`update yards set line1 = '${number} Maple' where id = '${yard}'`);
    await t.settle();
    const all = await run(
      `select id from orders where yard_id = '${yard}' order by number <> ${number}, number desc`,
    );
    for (const limit of ['1', '2', '3'])
      expect(await everyPage('orders', { q: String(number), limit })).toEqual(all.map(({ id }) => id));
  });

  test("a later page is found behind any number of others' orders", async () => {
    await addOrders(1, 700, "city <> 'Elgin'");
    await addOrders(1, 3, "name like 'Zed%'");
    await t.settle();
    await expectOrders('zed', 'all', 3);
  });
});
