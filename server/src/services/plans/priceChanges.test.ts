import { sql } from 'drizzle-orm';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeAll, expect, it } from 'vitest';
import { sentTo } from '../../../test/sentTo.ts';
import { usePlans } from '../../../test/usePlans.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { migrationsFolder } from '../../providers/database/migrationsFolder.ts';

const t = useTestServer({ replans: false });
const { aPlan } = usePlans(t);
let agent;
beforeAll(async () => {
  agent = await t.anAgent();
});

async function mowingCosts(priceCents: number) {
  await ok(agent.put('/prices', { serviceCode: 'mow', sizeTier: 'small', priceCents }));
  await t.settle();
}
const taxIs = (rateBasisPoints: number) => ok(agent.put('/tax-rates', { region: 'TX', rateBasisPoints }));
afterEach(async () => {
  await taxIs(825);
  await mowingCosts(3000);
});

const aboutPrice = async ({ email }) =>
  (await sentTo(t, email, 'email')).filter(({ subject }) => /price/.test(subject)).reverse();
const listed = async ({ id }) => (await ok(agent.get('/office/plans'))).items.find((plan) => plan.id === id);

it('goes on at the agreed prices through a rise, asks with Notifications off, and reminds twice', async () => {
  const { customer, plan, orders, read } = await aPlan();
  await ok(customer.patch('/me', { notify: false }));
  await mowingCosts(3500);
  const since = expect.stringContaining(t.day());
  expect(await read()).toMatchObject({ status: 'active', totalCents: 4330, proposedTotalCents: 4871 });

  const askedByWeek = [];
  for (let week = 0; week < 4; week++) {
    askedByWeek.push((await aboutPrice(customer)).length);
    await t.advanceHours(5 * 24);
    expect(await aboutPrice(customer)).toHaveLength(askedByWeek.at(-1));
    await t.advanceHours(2 * 24);
  }
  expect(askedByWeek).toEqual([1, 2, 3, 3]);
  expect((await aboutPrice(customer))[0].text).toMatch(/\$43\.30 to \$48\.71.*go on at \$43\.30/s);
  const lines = [
    { serviceCode: 'mow', priceCents: 3000 },
    { serviceCode: 'edge', priceCents: 1000 },
  ];
  expect(await orders()).toMatchObject(Array(5).fill({ lines, taxCents: 330, totalCents: 4330 }));
  expect(await listed(plan)).toMatchObject({
    reason: 'price_rise',
    since,
    askedCount: 3,
    proposedTotalCents: 4871,
  });
});

it("works tax out of the agreed total at today's rate, and charges, refunds and reports just that", async () => {
  const [whole, part] = [await aPlan(), await aPlan()];
  await taxIs(887.5);
  await t.advanceHours(5 * 24);
  const [visit, partVisit] = [(await whole.orders())[1], (await part.orders())[1]];
  expect(visit).toMatchObject({
    lines: [{ priceCents: 2983 }, { priceCents: 994 }],
    subtotalCents: 3977,
    taxCents: 353,
    totalCents: 4330,
  });

  await t.advanceHours(4 * 24);
  expect((await t.finish(agent, visit.id)).billedTotalCents).toBe(4330);
  const undone = [{ serviceCode: 'edge', reason: 'Too wet' }];
  expect((await t.finish(agent, partVisit.id, { undone })).billedTotalCents).toBe(2983 + 265);
  await t.settle();
  expect(await t.ledger(visit.id)).toContain('sale submitted_for_settlement 4330');
  await ok(agent.post(`/orders/${visit.id}/refunds`, { amountCents: 4330, reason: 'Goodwill' }));
  await t.settle();
  const report = await ok(agent.get(`/reports?from=${t.day()}&to=${t.day()}`));
  expect(report.totals).toMatchObject({ workCents: 3977 + 2983, taxCents: 353 + 265, refundedTaxCents: 353 });
});

it('keeps the total of a declined visit through a rise, when it is paid with another card', async () => {
  const customer = await t.aCustomer();
  await t.standIn.setMode('decline');
  const { order } = (await customer.post('/plans', customer.booking({ everyWeeks: 1 }))).body;
  await t.standIn.setMode('approve');
  await mowingCosts(3500);
  const card = await ok(customer.post('/payment-methods', { nonce: 'fake-valid-mastercard-nonce' }));
  await ok(customer.post(`/orders/${order.id}/pay`, { paymentMethodId: card.id, expectedTotalCents: 4330 }));
  expect(await t.ledger(order.id)).toContain('sale authorized 4330');
  await ok(customer.post(`/plans/${order.planId}/end`, {}));
});

it('takes a yes by phone only for the total that is proposed, and confirms it', async () => {
  const { customer, plan, path, orders } = await aPlan();
  await mowingCosts(3500);
  const sayYes = (expectedTotalCents) =>
    agent.patch(path, { expectedTotalCents }, { 'x-customer-id': customer.id });
  expect((await sayYes(4600)).body).toMatchObject({ error: { code: 'price_mismatch' }, totalCents: 4871 });
  expect(await ok(sayYes(4871))).toMatchObject({ totalCents: 4871, proposedTotalCents: null });

  expect(await listed(plan)).toBeUndefined();
  expect((await ok(agent.get('/office/audit'))).items).toContainEqual(
    expect.objectContaining({
      action: 'plan_price_agreed',
      details: { totalCents: 4871, previousTotalCents: 4330 },
    }),
  );
  await t.advanceHours(8 * 24);
  expect((await orders()).map((order) => order.totalCents)).toEqual([4330, 4871]);
  expect((await aboutPrice(customer)).map(({ subject }) => subject)).toEqual([
    'Your plan needs your yes to a new price',
    'Your plan has its new price',
  ]);
});

it('gives neither more services at the old total nor a rise that was not named', async () => {
  const { customer, path, read } = await aPlan();
  await mowingCosts(3500);
  expect((await customer.patch(path, { services: ['mow', 'edge', 'blow'] })).status).toBe(409);
  await ok(customer.patch(path, { everyWeeks: 2 }));
  expect(await read()).toMatchObject({
    services: ['mow', 'edge'],
    totalCents: 4330,
    proposedTotalCents: 4871,
  });
});

it('lets a cut be taken back until a visit is booked at it', async () => {
  const { customer, read } = await aPlan();
  await mowingCosts(300);
  expect((await read()).totalCents).toBe(1407);
  await mowingCosts(3000);
  expect(await read()).toMatchObject({ totalCents: 4330, proposedTotalCents: null });
  expect(await aboutPrice(customer)).toEqual([]);

  await mowingCosts(2000);
  await t.advanceHours(5 * 24);
  await mowingCosts(3000);
  expect(await read()).toMatchObject({ totalCents: 3248, proposedTotalCents: 4330 });
});

it('sets going again, and lists, the plans that 1.0.0 left stopped', async () => {
  const [risen, pausedByHer, cutOff] = [
    await aPlan(),
    await aPlan(),
    await aPlan({ services: ['edge'], expectedTotalCents: 1083 }),
  ];
  await ok(pausedByHer.act('pause'));
  await t.settle();
  await t.controls.clock.advanceHours(6 * 24);
  const { db } = t.deps;
  await db.execute(
    sql`update service_prices set price_cents = 3500 where service_code = 'mow' and size_tier = 'small'`,
  );
  await db.execute(sql`update plans set agreed_lines = null, waiting_since = null, due_at = null`);
  await db.execute(sql`update plans set proposed_total_cents = 4871 where id = ${risen.plan.id}`);
  await db.execute(
    sql`update plans set status = 'paused', pause_reason = 'unavailable' where id = ${cutOff.plan.id}`,
  );

  const statements = readFileSync(join(migrationsFolder, '0014_plans_keep_going.sql'), 'utf8').split(
    '--> statement-breakpoint',
  );
  for (const backfill of statements.filter((statement) => statement.includes('UPDATE')))
    await db.execute(sql.raw(backfill));
  await t.settle();

  expect((await risen.orders())[1]).toMatchObject({
    totalCents: 4330,
    lines: [{ priceCents: 3000 }, { priceCents: 1000 }],
  });
  expect(await aboutPrice(risen.customer)).toMatchObject([
    { text: expect.stringContaining('go on at $43.30') },
  ]);
  expect((await listed(risen.plan)).reason).toBe('price_rise');
  expect(await listed(pausedByHer.plan)).toMatchObject({
    reason: 'requested',
    since: expect.stringContaining(t.day(-6)),
  });
  expect((await cutOff.read()).status).toBe('active');
});
