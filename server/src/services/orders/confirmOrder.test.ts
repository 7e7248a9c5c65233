import { describe, expect, it } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer();
const keyed = (key: string) => ({ 'idempotency-key': key });
const ordersOf = async (customer) => (await ok(customer.get('/orders'))).items;

describe('confirming an order', () => {
  it('schedules it and holds the total', async () => {
    const customer = await t.aCustomer();
    const reply = await customer.post(
      '/orders/confirm',
      customer.booking({ services: ['edge', 'mow', 'edge'] }),
    );

    expect(reply.status).toBe(201);
    expect(reply.body).toMatchObject({
      status: 'scheduled',
      services: ['mow', 'edge'],
      subtotalCents: 4000,
      taxCents: 330,
      totalCents: 4330,
      serviceByDate: t.day(3),
      earliestDate: t.day(1),
      address: { line1: '418 Alder Lane', region: 'TX' },
      payments: [{ status: 'authorized', amountCents: 4330, card: { brand: 'Visa', last4: '1111' } }],
      events: [
        { from: null, to: 'pending_payment', byUserId: customer.id },
        { from: 'pending_payment', to: 'scheduled', byUserId: null },
      ],
    });
    expect(reply.body).not.toHaveProperty('flags');
    expect(await t.ledger(reply.body.id)).toEqual(['sale authorized 4330']);
  });

  it('places nothing at a total that the customer was not shown', async () => {
    const customer = await t.aCustomer();
    const reply = await customer.post(
      '/orders/confirm',
      customer.booking({ expectedTotalCents: 4000 }),
      keyed('k'),
    );

    expect(reply).toMatchObject({
      status: 409,
      body: { error: { code: 'price_mismatch' }, totalCents: 4330 },
    });
    expect(await ordersOf(customer)).toEqual([]);
    expect((await customer.post('/orders/confirm', customer.booking(), keyed('k'))).status).toBe(201);
  });

  it.each([
    [1, 400],
    [2, 201],
    [30, 201],
    [31, 400],
  ])('answers a date %i days ahead with %i', async (days, status) => {
    const customer = await t.aCustomer();
    expect(
      (await customer.post('/orders/confirm', customer.booking({ serviceByDate: t.day(days) }))).status,
    ).toBe(status);
  });

  it('names what is wrong, in the language asked for', async () => {
    const customer = await t.aCustomer();
    const body = customer.booking({ services: [], serviceByDate: '2027-02-30' });

    expect((await customer.post('/orders/confirm', body)).body.error.fields).toEqual({
      services: 'Pick at least one service',
      serviceByDate: 'Enter a date as YYYY-MM-DD',
    });
    const spanish = await customer.post('/orders/confirm', body, { 'accept-language': 'es-US' });
    expect(spanish.body.error.fields.services).toBe('Elige al menos un servicio');
  });

  it('refuses a yard where no tax rate is set', async () => {
    const customer = await t.aCustomer({
      yard: { region: 'OK', postalCode: '73102', lat: 35.47, lng: -97.52 },
    });
    const reply = await customer.post('/orders/confirm', customer.booking());
    expect(reply).toMatchObject({
      status: 409,
      body: { error: { message: "We don't serve this address yet" } },
    });
  });

  it("does not find someone else's yard or card", async () => {
    const [customer, other] = [await t.aCustomer(), await t.aCustomer()];
    expect((await customer.post('/orders/confirm', customer.booking({ yardId: other.yard.id }))).status).toBe(
      404,
    );
    expect(
      (await customer.post('/orders/confirm', customer.booking({ paymentMethodId: other.card.id }))).status,
    ).toBe(404);
  });

  it('lets an agent book for a customer, and only by naming one', async () => {
    const [customer, agent] = [await t.aCustomer(), await t.anAgent()];
    expect((await agent.post('/orders/confirm', customer.booking())).status).toBe(403);
    const order = await ok(
      agent.post('/orders/confirm', customer.booking(), { 'x-customer-id': customer.id }),
    );
    expect(order).toMatchObject({ customerId: customer.id, events: [{ byUserId: agent.id }, {}] });
  });
});

describe('confirming more than once', () => {
  it('makes one order and one hold of four taps', async () => {
    const customer = await t.aCustomer();
    const tap = () => ok(customer.post('/orders/confirm', customer.booking(), keyed('tap')));
    const replies = await Promise.all([tap(), tap(), tap(), tap()]);

    expect(new Set(replies.map((order) => order.id)).size).toBe(1);
    expect(await ordersOf(customer)).toHaveLength(1);
    expect(await t.ledger(replies[0].id)).toEqual(['sale authorized 4330']);
  });

  it('refuses a key that was used for another booking', async () => {
    const customer = await t.aCustomer();
    await ok(customer.post('/orders/confirm', customer.booking(), keyed('once')));
    const reply = await customer.post(
      '/orders/confirm',
      customer.booking({ serviceByDate: t.day(9) }),
      keyed('once'),
    );
    expect(reply).toMatchObject({ status: 409, body: { error: { code: 'idempotency_key_reused' } } });
  });

  it.each(['unreachable', 'lose-reply'] as const)(
    'resumes the same order after the processor was %s',
    async (mode) => {
      const customer = await t.aCustomer();
      await t.standIn.setMode(mode);
      const first = await customer.post('/orders/confirm', customer.booking(), keyed('first'));
      expect(first).toMatchObject({
        status: 503,
        body: { error: { code: 'processor_unavailable' }, order: { status: 'pending_payment' } },
      });

      await t.standIn.setMode('approve');
      for (const key of ['second', 'second', 'first']) {
        const order = await ok(customer.post('/orders/confirm', customer.booking(), keyed(key)));
        expect(order).toMatchObject({ id: first.body.order.id, status: 'scheduled' });
      }
      expect(await t.ledger(first.body.order.id)).toEqual(['sale authorized 4330']);
    },
  );

  it('shows the card that was really held when the retry names another', async () => {
    const customer = await t.aCustomer();
    const other = await ok(customer.post('/payment-methods', { nonce: 'fake-valid-mastercard-nonce' }));
    await t.standIn.setMode('lose-reply');
    await customer.post('/orders/confirm', customer.booking());
    await t.standIn.setMode('approve');

    const order = await customer.book({ paymentMethodId: other.id });
    expect(order.payments).toMatchObject([{ status: 'authorized', methodId: customer.card.id }]);
  });
});

describe('a declined card', () => {
  async function declinedOrder() {
    const customer = await t.aCustomer();
    await t.standIn.setMode('decline');
    const reply = await customer.post('/orders/confirm', customer.booking());
    await t.standIn.setMode('approve');
    const pay = (expectedTotalCents = 4330) =>
      customer.post(`/orders/${reply.body.order.id}/pay`, {
        paymentMethodId: customer.card.id,
        expectedTotalCents,
      });
    return { customer, reply, order: reply.body.order, pay };
  }

  it('fails the order, which any card then pays', async () => {
    const { reply, order, pay } = await declinedOrder();
    expect(reply).toMatchObject({
      status: 402,
      body: {
        error: { code: 'card_declined', message: 'Card declined, choose another card' },
        order: { status: 'payment_failed' },
      },
    });

    const paid = await ok(pay());
    expect(paid.events.map((event) => event.to)).toEqual([
      'pending_payment',
      'payment_failed',
      'pending_payment',
      'scheduled',
    ]);
    expect(await t.ledger(order.id)).toEqual(['sale processor_declined 4330', 'sale authorized 4330']);
    expect((await pay()).status).toBe(409);
  });

  it('counts toward ten failed card attempts a day, past which no card is tried', async () => {
    const { customer, order, pay } = await declinedOrder();
    await t.standIn.setMode('decline');
    for (let attempt = 2; attempt <= 10; attempt++) expect((await pay()).status).toBe(402);
    await t.standIn.setMode('approve');

    const refusals = [
      await pay(),
      await customer.post('/orders/confirm', customer.booking()),
      await customer.post('/plans', customer.booking({ everyWeeks: 1 })),
      await customer.post('/payment-methods', { nonce: 'fake-valid-nonce' }),
    ];
    expect(refusals.map(({ status }) => status)).toEqual([429, 429, 429, 429]);
    expect(await t.ledger(order.id)).toHaveLength(10);
    await t.advanceHours(24);
    expect((await ok(pay())).status).toBe('scheduled');
  });

  it('has its price checked again', async () => {
    const { customer, pay } = await declinedOrder();
    await ok(customer.patch(`/yards/${customer.yard.id}`, { sizeTier: 'medium' }));

    expect((await pay()).body).toMatchObject({ error: { code: 'price_mismatch' }, totalCents: 6495 });
    expect(await ok(pay(6495))).toMatchObject({ sizeTier: 'medium', totalCents: 6495, status: 'scheduled' });
  });

  it('has its date checked again, and the date can be moved', async () => {
    const { customer, order, pay } = await declinedOrder();
    await t.advanceHours(48);

    expect((await pay()).body.error.code).toBe('date_outside_window');
    await ok(customer.post(`/orders/${order.id}/reschedule`, { serviceByDate: t.day(2) }));
    expect((await ok(pay())).status).toBe('scheduled');
  });
});
