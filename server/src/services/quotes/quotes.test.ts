import { beforeAll, expect, test } from 'vitest';
import { aPhoto } from '../../../test/demoJourney.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer({ replans: false });
let agent, mower;
beforeAll(async () => void ([agent, mower] = [await t.anAgent(), await t.aMower()]));

const hedge = { description: 'Trim the back hedge', priceCents: 12_000, minutes: 90 };
const jpeg = { 'content-type': 'image/jpeg' };

async function aQuote(overrides = {}, offer = {}) {
  const her = await t.aCustomer(overrides);
  const quote = await ok(agent.post('/quotes', { ...hedge, ...offer, yardId: her.yard.id }));
  const yes = { serviceByDate: t.day(3), paymentMethodId: her.card.id, expectedTotalCents: quote.totalCents };
  const accept = (changes = {}, by = her) => by.post(`/quotes/${quote.id}/accept`, { ...yes, ...changes });
  return { her, quote, accept, read: () => ok(her.get(`/quotes/${quote.id}`)) };
}

async function subjectsTo({ email }) {
  await t.settle();
  return (await ok(t.anonymous.get(`/demo/outbox?email=${email}`))).items
    .filter(({ channel }) => channel === 'email')
    .map(({ subject }) => subject);
}

test('an accepted quote is one ordinary order, however often it is accepted', async () => {
  const { her, quote, accept, read } = await aQuote();
  expect(quote).toMatchObject({
    status: 'offered',
    taxCents: 990,
    totalCents: 12_990,
    goodThrough: t.day(14),
  });
  expect(await subjectsTo(her)).toEqual(['Your quote: $120.00 plus tax']);
  expect((await accept({ expectedTotalCents: 12_000 })).body.error.code).toBe('price_mismatch');
  expect((await accept({}, await t.aHomeowner())).status).toBe(404);

  await Promise.all([accept(), accept(), accept()]);
  const { items } = await ok(her.get('/orders'));
  expect(items).toMatchObject([
    { status: 'scheduled', quoteId: quote.id, lines: [{ name: { en: hedge.description } }] },
  ]);
  expect(await read()).toMatchObject({ status: 'accepted', orderId: items[0].id });
  expect((await agent.post(`/quotes/${quote.id}/offer`, hedge)).status).toBe(409);
  await t.settle();
  expect((await t.finish(mower, items[0].id)).workMinutes).toBe(90);
  expect(await t.ledger(items[0].id)).toEqual(['sale submitted_for_settlement 12990']);
});

test('after a decline the same order is paid, at the quoted price', async () => {
  const { accept } = await aQuote({}, { taxable: false });
  await t.standIn.setMode('decline');
  const { status, body } = await accept();
  expect(status).toBe(402);
  await t.standIn.setMode('approve');
  expect(await ok(accept({ serviceByDate: t.day(5) }))).toMatchObject({
    id: body.order.id,
    status: 'scheduled',
    totalCents: 12_000,
    serviceByDate: t.day(5),
  });
});

test('a request with a photo waits for the office, and her no closes it', async () => {
  const her = await t.aCustomer();
  const { id } = await ok(her.post('/quote-requests', { yardId: her.yard.id, request: 'The hedge <b>' }));
  const photo = await ok(her.post(`/quotes/${id}/photos`, await aPhoto(), jpeg));
  expect((await ok(agent.get('/quotes?status=requested'))).items).toMatchObject([
    { id, totalCents: null, photoIds: [photo.id] },
  ]);
  expect((await agent.get(`/quotes/${id}/photos/${photo.id}`)).headers['content-type']).toBe('image/jpeg');
  expect((await (await t.aHomeowner()).get(`/quotes/${id}/photos/${photo.id}`)).status).toBe(404);

  await ok(agent.post(`/quotes/${id}/offer`, hedge));
  expect((await ok(agent.get('/quotes/count'))).requested).toBe(0);
  expect((await ok(her.post(`/quotes/${id}/decline`, {}))).status).toBe('declined');
  const yes = { serviceByDate: t.day(3), paymentMethodId: her.card.id, expectedTotalCents: 12_990 };
  expect((await her.post(`/quotes/${id}/accept`, yes)).body.error.code).toBe('quote_declined');
});

test("a Mower's suggestion reaches her only with a price, and without his words", async () => {
  const her = await t.aCustomer();
  const order = await her.book();
  await t.settle();
  const { id } = await ok(mower.post(`/orders/${order.id}/suggest-work`, { request: 'Hedge is a mess' }));
  expect((await ok(her.get('/quotes'))).items).toEqual([]);
  expect((await ok(agent.post(`/quotes/${id}/offer`, hedge))).request).toBe('Hedge is a mess');
  expect((await ok(her.get('/quotes'))).items).toMatchObject([{ id, request: null }]);
});

test('an agent accepts for a caller, and for today only where the setting allows', async () => {
  const { her, accept } = await aQuote();
  expect((await accept({ serviceByDate: t.day(0) }, agent)).status).toBe(400);
  await ok(agent.patch('/company/rules', { agentsBookSoon: true }));
  expect((await accept({ serviceByDate: t.day(1) })).status).toBe(400);
  const { id } = await ok(accept({ serviceByDate: t.day(0) }, agent));
  await ok(
    agent.post('/orders/confirm', her.booking({ serviceByDate: t.day(1) }), { 'x-customer-id': her.id }),
  );
  await t.settle();
  expect(await ok(her.get(`/orders/${id}`))).toMatchObject({ plannedDate: t.day(0), mowerId: mower.id });
});

test('a ticket takes photos, and an account takes its quotes and photos with it', async () => {
  const { her, quote, read } = await aQuote();
  const { id } = await ok(
    her.post('/tickets', { subject: 'Strip', category: 'quality', message: 'See photo' }),
  );
  const photo = await ok(her.post(`/tickets/${id}/photos`, await aPhoto(), jpeg));
  await ok(her.post(`/quotes/${quote.id}/photos`, await aPhoto(), jpeg));
  expect((await ok(agent.get(`/tickets/${id}`))).photoIds).toEqual([photo.id]);
  expect((await (await t.aHomeowner()).post(`/tickets/${id}/photos`, await aPhoto(), jpeg)).status).toBe(404);
  await ok(her.delete(`/yards/${her.yard.id}`));
  expect((await read()).status).toBe('withdrawn');
  await ok(her.delete('/me'));
  expect((await agent.get(`/tickets/${id}/photos/${photo.id}`)).status).toBe(404);
  expect((await agent.get(`/quotes/${quote.id}`)).status).toBe(404);
});

test('a quote is reminded once, and then lapses', async () => {
  const { her, accept, read } = await aQuote();
  for (const days of [11, 1, 2]) await t.advanceHours(24 * days);
  expect((await subjectsTo(her)).filter((subject) => subject === 'Your quote ends soon')).toHaveLength(1);
  expect((await read()).status).toBe('offered');
  await t.advanceHours(24);
  expect((await accept({ serviceByDate: t.day(3) })).body.error.code).toBe('quote_lapsed');
});
