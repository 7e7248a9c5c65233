import { raisedCents } from '@lawn/domain/services/priceRise';
import { expect, it } from 'vitest';
import { usePlans } from '../../../test/usePlans.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer({ replans: false });
const { aPlan } = usePlans(t);

const mowCents = async (owner) =>
  (await ok(owner.get('/prices'))).items.find(
    (each) => each.serviceCode === 'mow' && each.sizeTier === 'small',
  ).priceCents;

it.each([
  [3000, 500, false, 3150],
  [2382, 750, false, 2561],
  [3000, 500, true, 3200],
  [1025, 100, true, 1025],
  [999_999, 5000, false, 1_000_000],
])('raises %i by %i basis points (to the dollar: %s) to %i', (cents, basisPoints, roundsToDollar, raised) => {
  expect(raisedCents(cents, { basisPoints, roundsToDollar })).toBe(raised);
});

it('previews a rise, makes it on its day with own and set prices, and has plans ask', async () => {
  const owner = await t.anAgent();
  const [listed, own, set] = [
    await aPlan({}, { name: 'Ann' }),
    await aPlan({}, { name: 'Bea' }),
    await aPlan({}, { name: 'Cy' }),
  ];
  const { services } = set.plan;
  expect(services).toEqual(['mow', 'edge']);
  await ok(
    owner.put(`/yards/${own.plan.yardId}/prices`, { ownPrices: [{ serviceCode: 'mow', priceCents: 2000 }] }),
  );
  await ok(owner.put(`/yards/${set.plan.yardId}/prices/set`, { services, priceCents: 3500 }));
  await ok(owner.patch('/price-rules', { minimumCents: 2000 }));
  await t.settle();
  // A cut binds only once it is agreed or booked.
  for (const { customer, path, read } of [own, set])
    await ok(customer.patch(path, { expectedTotalCents: (await read()).totalCents }));

  expect(await ok(owner.get('/price-rise/preview?basisPoints=1000'))).toMatchObject({
    prices: expect.arrayContaining([
      { serviceCode: 'mow', sizeTier: 'small', fromCents: 3000, toCents: 3300 },
    ]),
    minimum: { fromCents: 2000, toCents: 2200 },
    ownPriceYardCount: 2,
    planCount: 3,
    fourWeeksMoreCents: 4 * (400 + 300 + 350),
  });
  const first = await ok(owner.get('/price-rise/plans?basisPoints=1000&limit=2'));
  const rest = await ok(owner.get(`/price-rise/plans?basisPoints=1000&cursor=${first.nextCursor}`));
  const previewed = [...first.items, ...rest.items];
  expect(previewed.map((plan) => [plan.customer.name, plan.hasOwnPrice])).toEqual([
    ['Ann', false],
    ['Bea', true],
    ['Cy', true],
  ]);

  await ok(owner.post('/price-rise', { basisPoints: 1000, startsOn: t.day(2) }));
  await t.advanceHours(24);
  expect(await mowCents(owner)).toBe(3000);
  await t.advanceHours(5 * 24);
  await t.advanceHours(1);
  expect(await mowCents(owner)).toBe(3300);
  expect((await ok(owner.get('/catalog'))).minimumCents).toBe(2200);
  for (const [index, made] of [listed, own, set].entries()) {
    const { fromCents, toCents } = previewed[index];
    expect(await made.read()).toMatchObject({ totalCents: fromCents, proposedTotalCents: toCents });
    expect((await made.orders())[1].totalCents).toBe(fromCents);
  }
  expect((await owner.delete('/price-rise')).status).toBe(409);
});

it('makes a rise for today once, however often it is sent, and none that was called off', async () => {
  const owner = await t.anAgent();
  const before = await mowCents(owner);
  await ok(owner.post('/price-rise', { basisPoints: 2000, startsOn: t.day(1) }));
  await ok(owner.delete('/price-rise'));
  await t.advanceHours(48);
  for (let sent = 0; sent < 2; sent++)
    await ok(
      owner.post('/price-rise', { basisPoints: 1000, startsOn: t.day(0) }, { 'idempotency-key': 'rise' }),
    );
  expect(await mowCents(owner)).toBe(Math.round(before * 1.1));
  expect((await owner.post('/price-rise', { basisPoints: 1000, startsOn: t.day(-1) })).status).toBe(400);
});

it('says how many plans a largest lawn would pause', async () => {
  const owner = await t.anAgent();
  const made = [];
  for (const sizeTier of ['small', 'large']) {
    const customer = await t.aCustomer();
    await ok(customer.patch(`/yards/${customer.booking().yardId}`, { sizeTier }));
    const { totalCents } = (
      await customer.post('/plans', customer.booking({ everyWeeks: 1, expectedTotalCents: 1 }))
    ).body;
    made.push([
      customer,
      await ok(customer.post('/plans', customer.booking({ everyWeeks: 1, expectedTotalCents: totalCents }))),
    ]);
  }
  const pausedBy = async (cut) => (await ok(owner.post('/office/plans/paused-by', cut))).planCount;
  expect(await pausedBy({ largestLawnSqFt: 40_000 })).toBe(0);
  expect(await pausedBy({ largestLawnSqFt: 10_000 })).toBe(1);

  await ok(owner.patch('/price-rules', { largestLawnSqFt: 10_000 }));
  await t.settle();
  expect((await ok(owner.get('/office/counts'))).plansByReason.unavailable).toBe(1);
});
