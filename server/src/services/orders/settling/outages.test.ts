import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { sentTo } from '../../../../test/sentTo.ts';
import { ok, useTestServer } from '../../../../test/useTestServer.ts';

const t = useTestServer({ replans: false });
let mower, agent;
beforeAll(async () => {
  [mower, agent] = [await t.aMower(), await t.anAgent()];
});

const read = (id) => ok(agent.get(`/orders/${id}`));
const fail = (operation, fault) =>
  t.standIn.setFaultHook((request) => (request.operation === operation ? fault : null));
const recover = () => t.standIn.setFaultHook(null);
const live = async (id) => (await t.ledger(id)).filter((line) => !line.includes('failed'));
async function passMinutes(minutes) {
  for (let passed = 0; passed < minutes; passed += 6) await t.advanceHours(0.1);
}

/** A job whose card has no hold, so that Complete must charge it unasked. */
async function aJobWithoutHold(customer) {
  const { id, payments } = await customer.book();
  await t.settle();
  await t.deps.processor.void(payments[0].processorTxnId);
  return id;
}

describe.each([
  ['3000', 'network-down'],
  ['91577', { errorCode: 91577 }],
])('code %s', (code, fault) => {
  it('is no decline: the booking is logged, tried again and held once', async () => {
    const warn = vi.spyOn(t.deps.log, 'warn');
    onTestFinished(() => warn.mockRestore());
    const customer = await t.aCustomer();
    fail('sale', fault);
    const { status, body } = await customer.post('/orders/confirm', customer.booking());
    expect([status, body.error.code]).toEqual([503, 'processor_unavailable']);
    expect(warn).toHaveBeenCalledWith(expect.objectContaining({ codes: [code] }), expect.any(String));

    recover();
    await t.advanceHours(0.01);
    expect(await read(body.order.id)).toMatchObject({ status: 'scheduled', flags: [] });
    expect(await live(body.order.id)).toEqual(['sale authorized 4330']);
  });

  it('puts a booking that it cost before the office', async () => {
    const customer = await t.aCustomer();
    fail('sale', fault);
    const { order } = (await customer.post('/orders/confirm', customer.booking())).body;
    await passMinutes(36);
    expect(await read(order.id)).toMatchObject({
      status: 'payment_failed',
      payments: [{ problem: 'unanswered' }],
      flags: ['processor_failing'],
    });

    recover();
    const payment = { paymentMethodId: customer.card.id, expectedTotalCents: 4330 };
    await ok(customer.post(`/orders/${order.id}/pay`, payment));
    expect((await read(order.id)).flags).toEqual([]);
  });

  it('leaves no payment due, and charges finished work once it is over', async () => {
    const id = await aJobWithoutHold(await t.aCustomer());
    fail('sale', fault);
    await t.finish(mower, id);
    await passMinutes(24);
    expect(await read(id)).toMatchObject({ paymentDueCents: 0, flags: ['processor_failing'] });

    recover();
    await t.advanceHours(1);
    expect((await read(id)).flags).toEqual([]);
    expect(await live(id)).toEqual(['sale voided 4330', 'sale submitted_for_settlement 4330']);
  });

  it('pauses no plan', async () => {
    const customer = await t.aCustomer();
    const plan = await ok(customer.post('/plans', customer.booking({ everyWeeks: 1 })));
    fail('sale', fault);
    for (let day = 0; day < 10; day++) await t.advanceHours(24);
    expect((await ok(customer.get(`/plans/${plan.id}`))).status).toBe('active');
    expect(JSON.stringify(await sentTo(t, customer.email))).not.toMatch(/declined/i);
    recover();
    await ok(customer.post(`/plans/${plan.id}/end`, {}));
  });

  it('keeps a refund waiting, and pays it once', async () => {
    const { id } = await (await t.aCustomer()).book();
    await t.settle();
    await t.finish(mower, id);
    await t.advanceHours(24);
    fail('refund', fault);
    await ok(agent.post(`/orders/${id}/refunds`, { amountCents: 1500, reason: 'Missed a strip' }));
    await passMinutes(24);
    expect(await read(id)).toMatchObject({ refunds: [{ status: 'pending' }], flags: ['processor_failing'] });

    recover();
    await t.advanceHours(1);
    expect(await read(id)).toMatchObject({ refunds: [{ status: 'succeeded' }], flags: [] });
    expect((await live(id)).filter((line) => line.startsWith('credit'))).toHaveLength(1);
  });
});

it('does not take a failure whose reply was lost for a decline', async () => {
  const customer = await t.aCustomer();
  fail('sale', 'unreachable');
  const { order } = (await customer.post('/orders/confirm', customer.booking())).body;
  fail('sale', 'network-down');
  expect((await customer.post('/orders/confirm', customer.booking())).status).toBe(503);
  recover();
  expect(await customer.book()).toMatchObject({ id: order.id, status: 'scheduled' });
});

it.each([
  ['network-down', 503, 'processor_unavailable'],
  [{ errorCode: 94205 }, 503, 'processor_unavailable'],
  [{ errorCode: 81703 }, 400, 'card_brand_not_taken'],
])('saving a card with %o answers %i, and is not held against the account', async (fault, status, code) => {
  const homeowner = await t.aHomeowner();
  const save = () => homeowner.post('/payment-methods', { nonce: 'fake-valid-nonce' });
  for (let tries = 0; tries < 11; tries++) {
    const faults = [null, fault];
    t.standIn.setFaultHook(() => faults.shift() ?? null);
    expect(await save()).toMatchObject({ status, body: { error: { code } } });
  }
  expect((await save()).status).toBe(201);
});

it('writes to the agents once a day while cards cannot be saved', async () => {
  const [homeowner, newAgent] = [await t.aHomeowner(), await t.anAgent()];
  await t.advanceHours(25);
  fail('vault', { errorCode: 94205 });
  const warningsAfter = async (saves) => {
    for (let left = saves; left > 0; left--)
      await homeowner.post('/payment-methods', { nonce: 'fake-valid-nonce' });
    return (await sentTo(t, newAgent.email, 'email')).filter(({ subject }) =>
      subject.includes('not being saved'),
    ).length;
  };
  expect([await warningsAfter(2), await warningsAfter(1), await warningsAfter(4)]).toEqual([0, 1, 1]);
});

describe('after a decline, finished work', () => {
  it.each([
    ['is still charged if it was soft', { responseCode: '2001' }, 0],
    ['is left for the customer to pay if it was hard', { responseCode: '2004' }, 4330],
    ['is left too if the advice was not to try again', { responseCode: '2001', adviceCode: '03' }, 4330],
    ['is left too if the advice was to stop', { responseCode: '2001', adviceCode: '21' }, 4330],
  ])('%s', async (_, decline, dueCents) => {
    const customer = await t.aCustomer();
    const id = await aJobWithoutHold(customer);
    fail('sale', decline);
    const other = customer.booking({ services: ['mow'], expectedTotalCents: 3248 });
    expect((await customer.post('/orders/confirm', other)).status).toBe(402);
    recover();

    expect((await t.finish(mower, id)).paymentDueCents).toBe(dueCents);
    expect(await t.ledger(id)).toHaveLength(dueCents ? 1 : 2);
    if (!dueCents) return;
    const payment = { paymentMethodId: customer.card.id, expectedTotalCents: dueCents };
    expect((await ok(customer.post(`/orders/${id}/pay`, payment))).paymentDueCents).toBe(0);
  });

  it('is charged after a hard decline once the card has been added again, and verified', async () => {
    const customer = await t.aCustomer();
    const id = await aJobWithoutHold(customer);
    fail('sale', { responseCode: '2004' });
    const other = customer.booking({ services: ['mow'], expectedTotalCents: 3248 });
    expect((await customer.post('/orders/confirm', other)).status).toBe(402);
    recover();

    const again = await ok(customer.post('/payment-methods', { nonce: 'fake-valid-nonce' }));
    expect(again.id).toBe(customer.card.id);
    expect((await t.finish(mower, id)).paymentDueCents).toBe(0);
  });
});
