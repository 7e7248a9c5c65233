import { beforeAll, expect, test } from 'vitest';
import { ok, useTestServer } from '../../../../test/useTestServer.ts';
import { readOutbox } from '../../notifications/readOutbox.ts';

const t = useTestServer({ replans: false });
let agent, mower;
beforeAll(async () => {
  agent = await t.anAgent();
  mower = await t.aMower({ weekdays: [0, 1, 2, 3, 4, 5, 6] });
});

async function book(customer, changes = {}) {
  const order = await customer.book(changes);
  await t.settle();
  return order;
}

/** Mowing and edging, which the price list gives 40 minutes. */
async function visit(customer, minutes: number, { by = mower, body = {}, order = null } = {}) {
  const { id } = order ?? (await book(customer));
  await ok(mower.post(`/orders/${id}/start`, {}));
  await t.controls.clock.advanceHours(minutes / 60);
  await ok(by.post(`/orders/${id}/complete`, body));
  await t.settle();
}

test('minutes are learned from sound visits alone, planned with, and overridden by the office', async () => {
  const customer = await t.aCustomer();
  const path = `/yards/${customer.yard.id}/minutes`;
  expect(await ok(agent.get(path))).toMatchObject({
    services: ['mow'],
    listedMinutes: 30,
    learnedMinutes: null,
  });
  for (const minutes of [60, 60, 60, 0, 300]) await visit(customer, minutes);
  await visit(customer, 100, { by: agent });
  await visit(customer, 20, { body: { undone: [{ serviceCode: 'edge', reason: 'A parked car' }] } });
  expect(await ok(agent.get(path))).toMatchObject({
    listedMinutes: 40,
    learnedMinutes: 60,
    timedVisitCount: 3,
  });

  const next = await book(customer, { services: ['mow'], expectedTotalCents: 3248 });
  const planned = async () => [
    (await ok(agent.get(`/orders/${next.id}/move-options`))).workMinutes,
    (await ok(mower.get('/jobs'))).items[0].workMinutes,
  ];
  expect(await planned()).toEqual([45, 45]);
  expect(await ok(agent.put(path, { minutes: 80 }))).toMatchObject({ learnedMinutes: 60, officeMinutes: 80 });
  expect(await planned()).toEqual([60, 60]);
  expect((await agent.put(path, { minutes: 0 })).body.error.fields.minutes).toContain('5 to 600');
  await ok(agent.put(path, { minutes: null }));
  expect(await planned()).toEqual([45, 45]);

  await ok(customer.post(`/orders/${next.id}/cancel`, {}));
  await t.settle();
  await ok(customer.delete('/me'));
  expect((await ok(agent.get('/reports/yard-profit'))).yardCount).toBe(0);
});

test("profit by yard counts the driving that a yard adds, and its price is put to the plan's customer", async () => {
  await t.advanceHours(36);
  const near = await t.aCustomer({ yard: { lat: 30.25, lng: -97.75 } });
  const far = await t.aCustomer({ yard: { lat: 30.3, lng: -97.75 } });
  const plan = await ok(far.post('/plans', far.booking({ everyWeeks: 1 })));
  await t.settle();
  await visit(near, 40);
  await visit(far, 40, { order: { id: plan.visits[0].orderId } });
  await t.advanceHours(24);

  const path = '/reports/yard-profit?targetCentsPerHour=6000';
  // 5.56 km away is 12.3 minutes each way, so $40 is for 65 minutes.
  expect((await ok(agent.get(path))).items).toMatchObject([
    { id: far.yard.id, driveMinutes: 25, centsPerHour: 3692, targetPriceCents: 6500, hasPlan: true },
    { id: near.yard.id, driveMinutes: 0, centsPerHour: 6000, targetPriceCents: null, priceCents: 4000 },
  ]);
  const firstPage = await ok(agent.get('/reports/yard-profit?limit=1'));
  expect(firstPage).toMatchObject({ averageCentsPerHour: 4571, targetCentsPerHour: 4600 });
  const rest = await ok(agent.get(`/reports/yard-profit?limit=1&cursor=${firstPage.nextCursor}`));
  expect(rest).toMatchObject({ items: [{ id: near.yard.id }], nextCursor: null });

  await ok(agent.put(`/yards/${far.yard.id}/prices/set`, { services: ['mow', 'edge'], priceCents: 6500 }));
  await t.settle();
  expect((await ok(agent.get(path))).items[0]).toMatchObject({ takingsCents: 4000, priceCents: 6500 });
  expect(await ok(far.get(`/plans/${plan.id}`))).toMatchObject({
    totalCents: 4330,
    proposedTotalCents: 7036,
  });
  expect((await readOutbox(t.deps.db, far.email)).some(({ text }) => text.includes('$70.36'))).toBe(true);
  await ok(far.post(`/plans/${plan.id}/end`, {}));
});

test('the expected load has the visits that a plan will book, and none that is skipped or paused', async () => {
  const customer = await t.aCustomer();
  const plan = await ok(customer.post('/plans', customer.booking({ everyWeeks: 1 })));
  await t.settle();
  await ok(customer.post(`/plans/${plan.id}/skip`, { serviceByDate: t.day(17) }));
  const { days } = await ok(agent.get('/office/expected-load'));
  expect(days).toHaveLength(28);
  expect(days.filter(({ jobCount }) => jobCount > 0)).toMatchObject([{ jobCount: 1, bookedMinutes: 45 }]);
  const week = { expectedCount: 1, expectedMinutes: 45, availableMinutes: 480 };
  expect(days.filter(({ expectedCount }) => expectedCount > 0)).toMatchObject([
    { day: t.day(10), ...week },
    { day: t.day(24), ...week },
  ]);

  await ok(customer.post(`/plans/${plan.id}/pause`, {}));
  expect((await ok(agent.get('/office/expected-load'))).days.some((day) => day.expectedCount > 0)).toBe(
    false,
  );
});
