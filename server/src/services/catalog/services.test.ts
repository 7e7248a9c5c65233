import { beforeAll, describe, expect, it } from 'vitest';
import { sentTo } from '../../../test/sentTo.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer();
let owner, mower;

beforeAll(async () => {
  owner = await t.anAgent();
  mower = await t.aMower();
});

async function offer(details, priceCents = 5000) {
  const { code } = await ok(owner.post('/services', details));
  await ok(owner.put('/prices', { serviceCode: code, sizeTier: 'small', priceCents }));
  return code;
}

async function refusal(customer, changes) {
  const { status, body } = await customer.post('/orders/confirm', customer.booking(changes));
  return [status, body.error?.code];
}

const menu = async () => (await ok(owner.get('/services'))).items.map(({ code }) => code);

describe('the menu', () => {
  it('starts as the four, and takes a new order', async () => {
    expect(await menu()).toEqual(['mow', 'weed_eat', 'edge', 'blow']);
    await ok(owner.put('/services/order', { codes: ['edge', 'mow'] }));
    expect(await menu()).toEqual(['edge', 'mow', 'weed_eat', 'blow']);
    expect((await (await t.aCustomer()).book()).services).toEqual(['edge', 'mow']);
    await ok(owner.put('/services/order', { codes: ['mow', 'weed_eat'] }));
  });

  it.each([
    ['Leaf clean-up', 'leaf_clean_up'],
    ['Minimum', 'minimum_2'],
    ['Constructor', 'constructor_2'],
    ['2 árboles', 'arboles'],
    ['草', 'service'],
  ])('gives %s the code %s', async (name, code) => {
    expect(await owner.post('/services', { name })).toMatchObject({
      status: 201,
      body: { code, taxable: true },
    });
  });

  it('adds a service once, however often it is sent, and no second of that name', async () => {
    const send = () => ok(owner.post('/services', { name: 'Mulch' }, { 'idempotency-key': 'mulch' }));
    expect(await send()).toEqual(await send());
    expect((await owner.post('/services', { name: ' MULCH' })).body.error.code).toBe('name_taken');
  });

  it('refuses a code that it never had as bad input', async () => {
    const customer = await t.aCustomer();
    expect(await refusal(customer, { services: ['snow'] })).toEqual([400, 'bad_input']);
    expect(
      (await owner.put('/prices', { serviceCode: 'snow', sizeTier: 'small', priceCents: 1 })).status,
    ).toBe(400);
    expect((await owner.patch(`/yards/${customer.yard.id}/prices`, { snow: 100 })).status).toBe(400);
    expect((await owner.patch('/services/snow', { name: 'Snow' })).status).toBe(404);
  });
});

it('keeps the names, prices and tax of an order through a rename, undone work and a refund', async () => {
  const code = await offer({ name: 'Aeration', nameEs: 'Aireación', taxable: false });
  const customer = await t.aCustomer();
  const { id } = await customer.book({ services: [code, 'mow', 'edge'], expectedTotalCents: 9330 });
  await ok(owner.patch(`/services/${code}`, { name: 'Coring', taxable: true, retired: true }));
  await ok(owner.put('/prices', { serviceCode: code, sizeTier: 'small', priceCents: 9000 }));
  expect(await refusal(customer, { services: [code] })).toEqual([409, 'service_unavailable']);
  await t.settle();

  const done = await t.finish(mower, id, { undone: [{ serviceCode: 'edge', reason: 'Too wet' }] });
  expect(done.billed).toEqual({ subtotalCents: 8000, taxCents: 248, totalCents: 8248 });
  await t.advanceHours(30);
  await ok(owner.post(`/orders/${id}/refunds`, { amountCents: 8248, reason: 'Goodwill' }));
  await t.advanceHours(1);
  expect((await ok(customer.get(`/orders/${id}/receipt`))).sections[0]).toEqual([
    { label: 'Mowing', amountCents: 3000 },
    { label: 'Edging', note: expect.any(String), amountCents: 0 },
    { label: 'Aeration', note: 'not taxed', amountCents: 5000 },
  ]);
  const mail = JSON.stringify(await sentTo(t, customer.email));
  expect([mail.includes('aeration'), /coring/i.test(mail)]).toEqual([true, false]);
  const report = await ok(owner.get(`/reports?from=${t.day(-5)}&to=${t.day()}`));
  expect(JSON.stringify(report)).toMatch(/"taxCents":248,.*"refundedTaxCents":248/);
});

it('adds the minimum as its own line, and bills nothing if nothing was done', async () => {
  await ok(owner.patch('/price-rules', { minimumCents: 3500 }));
  const order = await (await t.aCustomer()).book({ services: ['edge'], expectedTotalCents: 3789 });
  await ok(owner.patch('/price-rules', { minimumCents: null }));
  expect(order).toMatchObject({
    services: ['edge'],
    lines: [{ priceCents: 1000 }, { serviceCode: 'minimum', priceCents: 2500 }],
  });
  await t.settle();
  const done = await t.finish(mower, order.id, { undone: [{ serviceCode: 'edge', reason: 'Too wet' }] });
  expect(done.billedTotalCents).toBe(0);
});

it('wants a quote for work with no list price, and for a lawn past the largest until it has its own', async () => {
  const { code } = await ok(owner.post('/services', { name: 'Hedges', byQuote: true }));
  expect(await refusal(await t.aCustomer(), { services: ['mow', code] })).toEqual([409, 'needs_quote']);

  await ok(owner.patch('/price-rules', { largestLawnSqFt: 43_560 }));
  const ranch = await t.aCustomer({ yard: { sizeTier: 'large', largerThanSqFt: 43_560 } });
  expect(await refusal(ranch, {})).toEqual([409, 'needs_quote']);
  await ok(
    owner.put(`/yards/${ranch.yard.id}/prices/set`, { services: ['edge', 'mow'], priceCents: 20_000 }),
  );
  await ranch.book({ expectedTotalCents: 21_650 });
  expect(await refusal(ranch, { services: ['mow'] })).toEqual([409, 'needs_quote']);
  await (await t.aCustomer({ yard: { sizeTier: 'large' } })).book({ expectedTotalCents: 8660 });
});

it("charges a set's own price for that set, and list prices for any other", async () => {
  const customer = await t.aCustomer({
    yard: { region: 'OR', postalCode: '97301', lat: 44.94, lng: -123.03 },
  });
  const path = `/yards/${customer.yard.id}/prices/set`;
  await ok(owner.put(path, { services: ['mow', 'edge'], priceCents: 3200 }));
  await customer.book({ services: ['edge', 'mow'], expectedTotalCents: 3200 });
  await customer.book({ services: ['mow'], expectedTotalCents: 3000 });
  expect((await ok(owner.put(path, { services: ['edge', 'mow'], priceCents: null }))).setPrices).toEqual([]);
  expect((await owner.put(path, { services: ['mow'], priceCents: 3200 })).status).toBe(400);
});

it('gives a job only to a Mower who can do it, and follows a change of who can', async () => {
  const far = await t.aMower({ base: { lat: 30.4, lng: -97.7 } });
  const code = await offer({ name: 'Spraying', mowerIds: [far.id] });
  const { id } = await (await t.aCustomer()).book({ services: [code], expectedTotalCents: 5413 });
  const jobNow = async () => (await t.settle(), ok(owner.get(`/orders/${id}`)));
  await t.settle();
  await ok(owner.post('/replan', {}));
  expect((await jobNow()).mowerId).toBe(far.id);
  expect((await ok(owner.get(`/orders/${id}/move-options`))).mowers).toMatchObject([{ id: far.id }]);
  const moved = await owner.post(`/orders/${id}/assign`, { mowerId: mower.id });
  expect([moved.status, moved.body.error.code]).toEqual([409, 'mower_cannot_do_service']);

  await ok(owner.patch(`/services/${code}`, { mowerIds: [mower.id] }));
  expect((await jobNow()).mowerId).toBe(mower.id);
  await ok(owner.post(`/mowers/${far.id}/deactivate`, {}));
  await ok(owner.patch(`/services/${code}`, { mowerIds: [far.id] }));
  expect(await jobNow()).toMatchObject({ mowerId: null, flags: ['no_mower'] });
  await ok(owner.patch(`/services/${code}`, { mowerIds: null }));
  expect(await jobNow()).toMatchObject({ mowerId: mower.id, flags: [] });
});

it("books a service only in its months, and leaves it out of a plan's other visits", async () => {
  const month = Number(t.day(3).slice(5, 7));
  const nextMonth = t.day(30);
  const code = await offer({ name: 'Feeding', taxable: false, months: [month] });
  const [both, only] = [await t.aCustomer(), await t.aCustomer()];
  expect(await refusal(both, { services: [code], serviceByDate: nextMonth })).toEqual([409, 'out_of_season']);

  const planOf = (customer, services, expectedTotalCents) =>
    ok(customer.post('/plans', customer.booking({ services, expectedTotalCents, everyWeeks: 2 })));
  await planOf(both, ['mow', code], 8248);
  const plan = await planOf(only, [code], 5000);
  for (let week = 0; week < 5; week++) await t.advanceHours(7 * 24);
  const laterOf = async (customer) =>
    (await ok(customer.get('/orders'))).items.filter(
      (order) => Number(order.serviceByDate.slice(5, 7)) !== month,
    );
  expect((await laterOf(both))[0]).toMatchObject({ services: ['mow'], totalCents: 3248, lines: [{}] });
  expect(await laterOf(only)).toEqual([]);
  const { status, visits } = await ok(only.get(`/plans/${plan.id}`));
  expect([status, visits.filter(({ orderId }) => orderId === null)]).toEqual(['active', []]);
});
