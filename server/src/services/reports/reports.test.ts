import { addDays, daysFrom } from '@lawn/domain/services/days';
import { chargedCents, refundedCents } from '@lawn/domain/services/reportFigures';
import { reportNameSchema } from '@lawn/domain/types/reports';
import Papa from 'papaparse';
import { beforeAll, expect, test } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { reportChanges, reportDays } from '../../types/tables/reports.ts';
import { Driving } from '../dispatch/planner/driving.ts';

// One week, which these tests live through in order. It starts on Monday, May 3, at 10 am in Austin.
const t = useTestServer();
const base = { lat: 30.25, lng: -97.75 };
const portland = { city: 'Portland', region: 'OR', postalCode: '97201', lat: 45.5, lng: -122.68 };
let agent, mower, other, texan, oregonian, first, second;

const report = (query = '') => ok(agent.get(`/reports${query}`));
const csv = async (name, query = '', headers = {}) =>
  (await agent.get(`/reports/${name}/csv${query}`, undefined, headers)).body;
const refund = (orderId, amountCents, paymentId) =>
  ok(agent.post(`/orders/${orderId}/refunds`, { amountCents, reason: 'Sorry', paymentId }));

async function aJob(customer, by, changes = {}) {
  const { id } = await customer.book(changes);
  await ok(agent.post(`/orders/${id}/assign`, { mowerId: by.id }));
  return id;
}

beforeAll(async () => {
  agent = await t.anAgent();
  mower = await t.aMower({ base }, { name: 'José O\'Neil, "Pepe"' });
  other = await t.aMower({ base: portland }, { name: '=1+1' });
  texan = await t.aCustomer();
  oregonian = await t.aCustomer({ yard: portland });
});

test('only agents read reports, and only Mowers earnings', async () => {
  for (const [path, allowed] of [
    ['/reports', agent],
    ['/reports/pay/csv', agent],
    ['/earnings', mower],
    ['/earnings/2027-05-03', mower],
  ]) {
    expect((await t.anonymous.get(path)).status).toBe(401);
    for (const by of [agent, mower, texan])
      expect((await by.get(path)).status).toBe(by === allowed ? 200 : 403);
  }
});

test('a job counts the moment that it is completed, for what was done', async () => {
  expect((await report()).totals.jobs).toBe(0);
  first = await aJob(texan, mower);
  second = await aJob(texan, mower, { serviceByDate: t.day(4) });
  await t.finish(mower, first);
  await t.finish(mower, second, { undone: [{ serviceCode: 'edge', reason: 'A car was in the way' }] });
  await t.finish(other, await aJob(oregonian, other, { expectedTotalCents: 4000 }));
  await aJob(texan, mower, { serviceByDate: t.day(2) });

  const { totals, regions, mowers, periods } = await report();
  expect(totals).toMatchObject({
    jobs: 3,
    onTimeJobs: 3,
    workCents: 11_000,
    taxCents: 330 + 248,
    payCents: 7700,
  });
  expect(regions).toMatchObject([
    { region: 'OR', workCents: 4000, taxCents: 0 },
    { region: 'TX', workCents: 7000, taxCents: 578 },
  ]);
  expect(periods).toHaveLength(30);
  expect(periods.at(-1)).toMatchObject({ from: '2027-05-03', jobs: 3 });
  expect(mowers.find(({ mowerId }) => mowerId === mower.id).driveSeconds).toBe(
    Math.round(60 * new Driving().routeMinutes(base, [texan.yard])),
  );
});

test("a later rating changes its job's day, and a tip and its refund count on their own days", async () => {
  await t.advanceHours(24);
  await ok(texan.post(`/orders/${first}/rating`, { stars: 2 }));
  expect((await report()).periods.at(-2).ratings).toEqual([0, 1, 0, 0, 0]);
  await ok(texan.post(`/orders/${first}/rating`, { stars: 5 }));
  const tipped = await ok(
    texan.post(`/orders/${first}/tip`, { amountCents: 700, paymentMethodId: texan.card.id }),
  );
  await t.advanceHours(24);
  await refund(first, 200, tipped.payments.at(-1).id);

  expect((await report('?from=2027-05-03')).periods).toMatchObject([
    { ratings: [0, 0, 0, 0, 1], tipCents: 0 },
    { tipCents: 700, netTipCents: 700, taxCents: 0 },
    { refundedTipCents: 200, netTipCents: -200, refundedTaxCents: 0 },
  ]);
});

test('a charge refunded in parts gives back exactly its tax', async () => {
  for (const cents of [7, 7, 7, 7, 1000, 3302]) await refund(first, cents);
  expect((await report()).totals).toMatchObject({
    refundedWorkCents: 4000,
    refundedTaxCents: 330,
    refunds: 7,
  });
});

test("a job done after its date is late, by the yard's own calendar", async () => {
  const [dueWednesday] = (await ok(mower.get('/jobs'))).items;
  const dueFriday = await aJob(texan, mower, { serviceByDate: t.day(2) });
  // Friday at 11:30 pm in Austin, which is already Saturday in UTC.
  await t.advanceHours(2 * 24 + 13.5);
  await t.finish(mower, dueWednesday.id);
  await t.finish(mower, dueFriday);

  expect((await report('?from=2027-05-07')).periods).toMatchObject([
    { from: '2027-05-07', jobs: 2, onTimeJobs: 1 },
  ]);
});

test("days follow the company's time zone, also after it changes", async () => {
  await ok(agent.put('/company', { name: 'Lawns', timeZone: 'America/New_York' }));
  expect((await report('?from=2027-05-07')).periods.map(({ jobs }) => jobs)).toEqual([0, 2]);
});

test('totals agree with the processor to the cent, a voided charge included', async () => {
  const voided = await aJob(texan, mower);
  await t.finish(mower, voided);
  await refund(voided, 4330);
  expect(await t.ledger(voided)).toEqual(['sale voided 4330']);
  await t.advanceHours(24);
  expect(await t.deps.db.$count(reportChanges)).toBe(0);

  const taken = (await t.standIn.ledger()).filter(({ status }) => status === 'settled');
  const netCents = taken.reduce(
    (sum, { type, amountCents }) => sum + (type === 'sale' ? amountCents : -amountCents),
    0,
  );
  const kept = await report('?from=2026-06-01');
  expect(kept.grain).toBe('month');
  expect(chargedCents(kept.totals) - refundedCents(kept.totals)).toBe(netCents);

  const rows = Papa.parse(await csv('revenue', '?from=2026-06-01'), {
    header: true,
    skipEmptyLines: true,
  }).data;
  expect(rows.reduce((sum, row) => sum + Math.round(100 * row['Net taken']), 0)).toBe(netCents);

  await t.deps.db.delete(reportDays);
  expect(await report('?from=2026-06-01')).toEqual(kept);
});

test('in a CSV file a name stays text and a loss stays a number', async () => {
  expect(await csv('pay', '?from=2027-05-03&to=2027-05-03')).toBe(
    '\uFEFFMower,Jobs,Pay,Tips,Total\r\n"\'=1+1",1,28.00,0.00,28.00\r\n"José O\'Neil, ""Pepe""",2,49.00,0.00,49.00\r\n',
  );
  expect(await csv('revenue', '?from=2027-05-05&to=2027-05-05')).toContain(
    '2027-05-05,0.00,0.00,0.00,0.00,45.30,-45.30,-40.00',
  );
  expect(await csv('tax', '', { 'accept-language': 'es' })).toMatch(/^\uFEFFEstado,/);
  for (const name of reportNameSchema.options)
    expect(await csv(name)).not.toMatch(/NaN|undefined|null|object/);
});

test("earnings are the Mower's own, by week, and a new pay share leaves past weeks alone", async () => {
  await t.advanceHours(9 * 24);
  await ok(agent.patch(`/mowers/${mower.id}`, { payShareBasisPoints: 5000 }));
  await t.finish(mower, await aJob(texan, mower));

  const page = await ok(mower.get('/earnings?limit=2'));
  const rest = await ok(mower.get(`/earnings?limit=2&cursor=${page.nextCursor}`));
  const firstWeek = { weekStart: '2027-05-03', jobs: 5, payCents: 4 * 2800 + 2100, tipCents: 500 };
  expect([...page.items, ...rest.items]).toEqual([
    { weekStart: '2027-05-17', jobs: 1, payCents: 2000, tipCents: 0 },
    { weekStart: '2027-05-10', jobs: 0, payCents: 0, tipCents: 0 },
    firstWeek,
  ]);
  expect(rest.nextCursor).toBeNull();

  const { entries, ...sums } = await ok(mower.get('/earnings/2027-05-06'));
  expect(sums).toEqual(firstWeek);
  expect(entries.slice(3).map(({ kind, amountCents }) => `${kind} ${amountCents}`)).toEqual([
    'tip_refund -200',
    'tip 700',
    'job 2100',
    'job 2800',
  ]);
  expect((await ok(other.get('/earnings/2027-05-06'))).entries).toHaveLength(1);
});

test('days whose sums are gone, as after a bulk load, are summed again with nobody asking', async () => {
  const kept = await report();
  await t.deps.db.delete(reportDays);
  await t.deps.db.delete(reportChanges);
  await t.settle();
  const summed = await t.deps.db.select().from(reportDays).orderBy(reportDays.day);
  expect(summed.map(({ day }) => day)).toEqual(daysFrom('2027-05-03', addDays(kept.today, -1)));
  expect(await report()).toEqual(kept);
});

test.each([
  ['?from=2027-05-04&to=2027-05-03', "The last day can't be before the first"],
  ['?from=2026-01-01&to=2027-01-02', 'A report covers 366 days at most'],
  ['?to=2027-02-30', 'Enter a date as YYYY-MM-DD'],
])('%s is refused with the reason', async (query, reason) => {
  expect(await agent.get(`/reports${query}`)).toMatchObject({
    status: 400,
    body: { error: { fields: { to: reason } } },
  });
});
