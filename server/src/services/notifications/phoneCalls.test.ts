import { expect, test } from 'vitest';
import { usePlans } from '../../../test/usePlans.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { readOutbox } from './readOutbox.ts';

const t = useTestServer({ replans: false });
const { aPlan } = usePlans(t);
const byPhone = { email: null, phone: '+15125550123' };

async function callsTo(agent, { id }, about: RegExp) {
  await t.settle();
  const { items } = await ok(agent.get('/phone-calls'));
  return items.filter(({ customer, subject }) => customer.id === id && about.test(subject));
}

test('a To phone card has words to say, where an email sends its reader to the app', async () => {
  const [agent, mower] = [await t.anAgent(), await t.aMower()];
  const customers = [
    await t.aCustomer(),
    await t.aCustomer(byPhone),
    await t.aCustomer({ ...byPhone, language: 'es' }),
  ];
  for (const customer of customers) {
    const { id } = await customer.book();
    await t.settle();
    await t.finish(mower, id);
    await t.settle();
  }

  const mail = await readOutbox(t.deps.db, customers[0].email);
  expect(mail.find(({ subject }) => subject === 'Your yard is done').text).toContain('Take a look');
  expect((await ok(agent.get('/phone-calls'))).items.map(({ text }) => text)).toEqual([
    expect.stringMatching(/^Morgan completed order \d+\. Are you happy with it\?$/),
    expect.stringMatching(/^Morgan completó el pedido \d+\. ¿Qué te pareció\?$/),
  ]);
});

test("a price rise has one card, which goes with that plan's yes", async () => {
  const agent = await t.anAgent();
  const { customer, path } = await aPlan({}, byPhone);
  const other = await aPlan({}, byPhone);
  const mowingCosts = (priceCents) =>
    ok(agent.put('/prices', { serviceCode: 'mow', sizeTier: 'small', priceCents }));
  await mowingCosts(3500);
  await t.settle();
  await t.advanceHours(7.5 * 24);
  expect(await callsTo(agent, customer, /price/)).toMatchObject([
    { subject: expect.stringMatching(/remind/i) },
  ]);

  await ok(agent.patch(path, { expectedTotalCents: 4871 }, { 'x-customer-id': customer.id }));
  expect(await callsTo(agent, customer, /price/)).toEqual([]);
  expect(await callsTo(agent, other.customer, /price/)).toHaveLength(1);
  await mowingCosts(3000);
  expect(await callsTo(agent, other.customer, /price/)).toEqual([]);
});

test("a quote's card has its latest price, and goes once it is answered", async () => {
  const [agent, her] = [await t.anAgent(), await t.aCustomer(byPhone)];
  const hedge = { description: 'Trim the back hedge', priceCents: 12_000, minutes: 90 };
  const { id } = await ok(agent.post('/quotes', { ...hedge, yardId: her.yard.id }));
  await t.settle();
  await ok(agent.post(`/quotes/${id}/offer`, { ...hedge, priceCents: 10_000 }));
  expect(await callsTo(agent, her, /quote/)).toMatchObject([{ subject: 'Your quote: $100.00 plus tax' }]);
  await ok(agent.post(`/quotes/${id}/decline`, {}, { 'x-customer-id': her.id }));
  expect(await callsTo(agent, her, /quote/)).toEqual([]);
});
