import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { austinYard, ok, useTestServer } from '../../../test/useTestServer.ts';
import { readOutbox } from '../notifications/readOutbox.ts';
import { raiseFlag } from '../orders/flags.ts';

const t = useTestServer({ prices: false });
let agent;
beforeAll(async () => {
  agent = await t.anAgent();
});

const trail = async (query = '') => (await ok(agent.get(`/office/audit?${query}`))).items;

test('the checklist follows the data, from an empty database to one that takes bookings', async () => {
  const setup = () => ok(agent.get('/office/setup'));
  expect(Object.values((await setup()).done)).not.toContain(true);

  await ok(agent.put('/company', { name: 'Barton Lawns', timeZone: 'America/Chicago' }));
  await ok(agent.put('/tax-rates', { region: 'TX', rateBasisPoints: 825 }));
  await ok(agent.put('/prices', { serviceCode: 'edge', sizeTier: 'small', priceCents: 1000 }));
  await t.aMower();
  expect(await setup()).toMatchObject({
    done: { company: true, taxRates: true, mower: true, prices: false },
    isReady: false,
  });

  for (const sizeTier of ['small', 'medium', 'large'])
    await ok(agent.put('/prices', { serviceCode: 'mow', sizeTier, priceCents: 3000 }));
  expect(await setup()).toMatchObject({ done: { prices: true, servedZips: false }, isReady: true });
});

describe('a phone customer', () => {
  test('needs no email, is made once, and can be booked for', async () => {
    const walter = { name: 'Walter Brandt', phone: '(512) 555-0103', email: '' };
    const customer = await ok(agent.post('/office/customers', walter, { 'idempotency-key': 'walter' }));
    expect(await ok(agent.post('/office/customers', walter, { 'idempotency-key': 'walter' }))).toEqual(
      customer,
    );
    expect(customer).toMatchObject({ email: null, phone: '+15125550103', usesApp: false, orderCount: 0 });

    const forWalter = t.client(agent.token, { 'x-customer-id': customer.id });
    const yard = await ok(forWalter.post('/yards', austinYard));
    const card = await ok(forWalter.post('/payment-methods', { nonce: 'fake-valid-nonce' }));
    const booking = {
      yardId: yard.id,
      services: ['mow', 'edge'],
      serviceByDate: t.day(3),
      paymentMethodId: card.id,
      expectedTotalCents: 4330,
    };
    const order = await ok(forWalter.post('/orders/confirm', booking));

    expect(await ok(agent.get(`/office/customers/${customer.id}`))).toMatchObject({
      orderCount: 1,
      paymentDueCents: 0,
    });
    const entries = await trail(`subjectId=${customer.id}`);
    expect(entries.map((entry) => entry.action)).toEqual([
      'order_booked',
      'card_added',
      'yard_added',
      'customer_added',
    ]);
    expect(entries[0]).toMatchObject({
      agentName: 'Avery Agent',
      subject: { name: 'Walter Brandt' },
      order: { number: order.number },
    });
  });

  test('needs some way to be reached', async () => {
    const { status, body } = await agent.post('/office/customers', { name: 'Nobody' });
    expect([status, body.error.fields]).toEqual([400, { phone: 'Enter a phone number or an email' }]);
  });

  test('is invited only when asked, and only with an email', async () => {
    const { id } = await ok(agent.post('/office/customers', { name: 'Ida Marsh', phone: '5125550104' }));
    expect((await agent.post(`/office/customers/${id}/invite`, {})).body.error.code).toBe('no_email');
    await ok(agent.patch(`/office/customers/${id}`, { email: ' Ida@Example.com ' }));
    await t.settle();
    expect(await readOutbox(t.deps.db, 'ida@example.com')).toEqual([]);

    expect((await ok(agent.post(`/office/customers/${id}/invite`, {}))).invitedAt).not.toBeNull();
    await t.settle();
    expect(await readOutbox(t.deps.db, 'ida@example.com')).toHaveLength(1);
    expect(
      await ok(agent.patch(`/office/customers/${id}`, { email: 'ida.marsh@example.com' })),
    ).toMatchObject({ invitedAt: null });
  });

  test('cannot take an email in use, and one who signs in keeps an email', async () => {
    const harper = await t.aHomeowner();
    expect((await agent.post('/office/customers', { name: 'Copy', email: harper.email })).status).toBe(409);
    expect((await agent.patch(`/office/customers/${harper.id}`, { email: null })).body.error.code).toBe(
      'email_needed',
    );
    expect((await agent.post(`/office/customers/${harper.id}/invite`, {})).body.error.code).toBe(
      'already_uses_app',
    );
  });

  test('is never a member of staff', async () => {
    expect((await agent.get(`/office/customers/${agent.id}`)).status).toBe(404);
    expect((await agent.patch(`/office/customers/${agent.id}`, { email: 'other@example.com' })).status).toBe(
      404,
    );
  });
});

test('flagged orders are listed once each, and clearing takes only the flags that were seen', async () => {
  const customer = await t.aCustomer();
  const [a, b, c] = [
    await customer.book(),
    await customer.book({ serviceByDate: t.day(4) }),
    await customer.book({ serviceByDate: t.day(5) }),
  ];
  for (const [order, flag] of [
    [b, 'no_fit'],
    [a, 'overdue'],
    [b, 'at_risk'],
    [c, 'overdue'],
  ])
    await raiseFlag(t.deps.db, order.id, flag, t.deps.clock.now());
  const flagged = async (query = '') =>
    (await ok(agent.get(`/office/attention?${query}`))).items.map(({ id, flags }) => ({ id, flags }));

  expect(await flagged('flag=at_risk')).toEqual([{ id: b.id, flags: ['no_fit', 'at_risk'] }]);
  const { nextCursor } = await ok(agent.get('/office/attention?limit=1'));
  expect(await flagged(`cursor=${nextCursor}`)).toMatchObject([{ id: a.id }, { id: c.id }]);
  expect(await ok(agent.get('/office/counts'))).toMatchObject({
    flaggedOrders: 3,
    ordersByFlag: { overdue: 2, no_fit: 1 },
  });

  const orders = [
    { id: a.id, flags: ['overdue'] },
    { id: b.id, flags: ['no_fit'] },
    { id: randomUUID(), flags: ['overdue'] },
  ];
  await ok(agent.post('/office/attention/clear', { orders }));
  expect(await flagged()).toEqual([
    { id: b.id, flags: ['at_risk'] },
    { id: c.id, flags: ['overdue'] },
  ]);
  await raiseFlag(t.deps.db, c.id, 'payment_due', t.deps.clock.now());
  await raiseFlag(t.deps.db, b.id, 'payment_due', t.deps.clock.now());
  const oneFlag = await ok(agent.get('/office/attention?flag=payment_due&limit=1'));
  expect(oneFlag.items).toMatchObject([{ id: c.id }]);
  expect(await flagged(`flag=payment_due&cursor=${oneFlag.nextCursor}`)).toMatchObject([{ id: b.id }]);
  expect(await trail(`subjectId=${customer.id}`)).toMatchObject([
    { action: 'flags_cleared' },
    { action: 'flags_cleared' },
  ]);
});

test('the audit trail can be narrowed to a topic', async () => {
  await ok(agent.put('/prices', { serviceCode: 'blow', sizeTier: 'large', priceCents: 900 }));
  await ok(agent.put('/prices', { serviceCode: 'blow', sizeTier: 'large', priceCents: 1100 }));
  await ok(agent.post('/office/customers', { name: 'Later Caller', phone: '5125550105' }));
  expect(await trail('topic=prices&limit=1')).toMatchObject([
    {
      action: 'price_changed',
      subject: null,
      order: null,
      details: { priceCents: 1100, previousPriceCents: 900 },
    },
  ]);
  await ok(agent.put('/tax-rates', { region: 'OR', rateBasisPoints: 0 }));
  const { items, nextCursor } = await ok(agent.get('/office/audit?topic=prices&limit=2'));
  expect([...items, ...(await trail(`topic=prices&limit=1&cursor=${nextCursor}`))]).toMatchObject([
    { action: 'tax_rate_changed' },
    { details: { priceCents: 1100 } },
    { details: { priceCents: 900 } },
  ]);
});

test('every office route is for agents alone', async () => {
  const others = [
    [t.anonymous, 401],
    [await t.aHomeowner(), 403],
    [await t.aMower(), 403],
  ];
  const { paths } = await ok(t.anonymous.get('/openapi.json'));
  const routes = Object.entries(paths).filter(([path]) => path.startsWith('/office/'));
  expect(routes.length).toBeGreaterThan(10);
  for (const [path, methods] of routes) {
    for (const method of Object.keys(methods)) {
      for (const [who, status] of others)
        expect((await who[method](path.replace('{id}', randomUUID()))).status, path).toBe(status);
    }
  }
});
