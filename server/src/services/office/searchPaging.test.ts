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
      lateral (select owner_id, id as yard_id from yards where ${where} order by md5(line1 || n) limit 1) as yard
    order by n`);

// Each Zed has 60 words that begin with "zz" and 60 with "yy", which makes both common. They are last in both lists.
beforeAll(async () => {
  agent = await t.anAgent();
  await (await t.aCustomer()).book();
  await run(`
    insert into users (role, name, created_at)
    select 'homeowner', case when n <= 45 then 'Zed ' || n || (select string_agg(' zz' || k || ' yy' || k, '') from generate_series(1, 60) as k)
      else ('{Ann,Bo,Mara}'::text[])[1 + n % 3] || ' ' || ('{Marsh,Oakes}'::text[])[1 + n % 2] || ' ' || n end, now()
    from generate_series(1, 110) as n`);
  await run(`
    insert into yards (owner_id, line1, city, region, postal_code, size_tier, created_at, deleted_at)
    select id, substring(name from '\\d+') || ' ' || street, 'Elgin', 'TX', '78621', 'small', now(),
      case when street = 'Oak' and name like '%1' then now() end
    from users, unnest('{Maple,Oak}'::text[]) as street
    where name ~ '\\d' and (street = 'Maple') = (name like 'Zed%') or name like 'Bo %'`);
  await addOrders(1, 30, "line1 ~ '^\\d Maple'");
  await addOrders(31, 130, "line1 !~ '^([1-3]?\\d|4[0-5]) ' and city = 'Elgin'");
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

async function expectOrders(q: string, show: string, limit: number) {
  const all = await run(`
    select orders.id, status, payment_due_cents as due, ${text}
    from orders join users on users.id = customer_id join yards on yards.id = yard_id order by number desc`);
  const expected = all.filter(having(q)).filter(lists[show]);
  expect(await everyPage('orders', { q, show, limit: String(limit) })).toEqual(expected.map(({ id }) => id));
}

const searches = ['ma', 'bo oak', 'zz', 'zz yy', 'zed zz', 'zz oak'];

test.each(searches)('"%s" pages through the customers that a plain reading finds', async (q) => {
  const all = await run(`
    select users.id, ${text} from users left join yards on owner_id = users.id and yards.deleted_at is null
    where role = 'homeowner' order by lower(name) collate "C", users.id`);
  const expected = new Set(all.filter(having(q)).map(({ id }) => id));
  expect(await everyPage('customers', { q, limit: '12' })).toEqual([...expected]);
});

test('orders are found before any background work has run', () => expectOrders('ma', 'all', 30));

describe('once the backlog is swept', () => {
  beforeAll(() => t.settle());

  test('it is empty, and the terms are as if made afresh', async () => {
    expect(await run('table search_backlog')).toEqual([]);
    expect(await run('table search_terms except table current_search_terms')).toEqual([]);
  });

  test.each(searches)('"%s" pages through the orders that a plain reading finds', async (q) => {
    for (const show of Object.keys(lists)) await expectOrders(q, show, 12);
  });

  test('orders that were just booked or ended take their places among the rest', async () => {
    await addOrders(131, 134, "line1 ~ '^\\d Maple'");
    await run(`update orders set status = case number % 2 when 0 then 'completed' else 'cancelled' end
      where status = 'scheduled' and number % 3 = 0`);
    for (const show of Object.keys(lists)) await expectOrders('maple', show, 12);
  });

  test("a later page is found behind any number of others' orders", async () => {
    await addOrders(1, 700, "city <> 'Elgin'");
    await addOrders(1, 3, "line1 ~ '^\\d Maple'");
    await t.settle();
    await expectOrders('zed', 'all', 3);
  });
});
