import { beforeAll, describe, expect, it } from 'vitest';
import { sentTo } from '../../../test/sentTo.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { importPlans } from './importPlans.ts';

const t = useTestServer({ replans: false });
let agent;
beforeAll(async () => {
  agent = await t.anAgent();
});

async function aPlan(changes = {}) {
  const customer = await t.aCustomer();
  const plan = await ok(customer.post('/plans', customer.booking({ everyWeeks: 1, ...changes })));
  const path = `/plans/${plan.id}`;
  const orders = async () => (await ok(customer.get('/orders'))).items.reverse();
  return { customer, plan, path, orders, read: () => ok(customer.get(path)) };
}
const datesOf = (plan) => plan.visits.map((visit) => visit.serviceByDate);
const days = (...offsets) => offsets.map((offset) => t.day(offset));
const ended = ({ customer, path }) => ok(customer.post(`${path}/end`, {}));

describe('a repeat plan', () => {
  it('books its first visit at once, and each later one once, five days ahead', async () => {
    const made = await aPlan();
    const { plan, orders } = made;
    expect(plan).toMatchObject({ status: 'active', totalCents: 4330 });
    expect(datesOf(plan)).toEqual(days(3, 10, 17, 24));
    expect(await orders()).toMatchObject([{ planId: plan.id, status: 'scheduled' }]);

    await t.advanceHours(4 * 24);
    expect(await orders()).toHaveLength(1);
    expect(datesOf(await made.read())).toEqual(days(-1, 6, 13, 20, 27));
    await t.controls.clock.advanceHours(24);
    await Promise.all([t.settle(), t.settle()]);
    expect(await orders()).toMatchObject([{}, { serviceByDate: t.day(5), status: 'scheduled' }]);
    expect(await ended(made)).toMatchObject({ status: 'ended', visits: [] });
    expect((await orders()).map((order) => order.status)).toEqual(['cancelled', 'cancelled']);
  });

  it('skips the booked visit, then one not yet booked, and a repeated tap skips once', async () => {
    const made = await aPlan();
    const skip = (key) => ok(made.customer.post(`${made.path}/skip`, {}, { 'idempotency-key': key }));
    await skip('one');
    expect(datesOf(await skip('one'))).toEqual(days(10, 17, 24, 31));
    expect(await t.ledger(made.plan.visits[0].orderId)).toEqual(['sale voided 4330']);
    expect(datesOf(await skip('two'))[0]).toBe(t.day(17));
    await ended(made);
  });

  it('brings a paused visit back on resuming, but never a missed one', async () => {
    const made = await aPlan();
    const { customer, path } = made;
    expect(await ok(customer.post(`${path}/pause`, {}))).toMatchObject({ status: 'paused', visits: [] });
    expect((await ok(customer.post(`${path}/resume`, {}))).visits[0]).toMatchObject({
      serviceByDate: t.day(3),
      status: 'scheduled',
    });

    await ok(customer.post(`${path}/pause`, {}));
    await t.advanceHours(18 * 24);
    expect(datesOf(await ok(customer.post(`${path}/resume`, {})))).toEqual(days(6, 13, 20, 27));
    await ended(made);
  });

  it('counts a new rhythm from the last visit, and prices new services', async () => {
    const made = await aPlan();
    const changed = await ok(made.customer.patch(made.path, { everyWeeks: 2, services: ['mow'] }));
    expect(datesOf(changed)).toEqual(days(3, 17, 31, 45));
    expect(changed.totalCents).toBe(3248);
    await ended(made);
  });

  it('drops a visit that would come under four days after another', async () => {
    const made = await aPlan();
    const { customer, plan, orders, read } = made;
    await t.advanceHours(5 * 24);
    await ok(customer.post(`/orders/${plan.visits[0].orderId}/reschedule`, { serviceByDate: t.day(2) }));
    await t.settle();

    expect((await orders()).map((order) => order.status)).toEqual(['scheduled', 'cancelled']);
    expect(datesOf(await read())).toEqual(days(2, 12, 19, 26));
    await ended(made);
  });

  it('books at the agreed total until it has a yes to a higher one', async () => {
    const made = await aPlan();
    const { customer, path, orders, read } = made;
    await ok(customer.patch(`/yards/${customer.yard.id}`, { sizeTier: 'medium' }));
    await t.advanceHours(6 * 24);
    expect(await read()).toMatchObject({ totalCents: 4330, proposedTotalCents: 6495 });
    expect((await orders())[1]).toMatchObject({ totalCents: 4330, sizeTier: 'medium' });

    expect((await customer.patch(path, { expectedTotalCents: 4330 })).body.totalCents).toBe(6495);
    expect((await ok(customer.patch(path, { expectedTotalCents: 6495 }))).proposedTotalCents).toBeNull();
    await t.advanceHours(7 * 24);
    expect((await orders())[2]).toMatchObject({ totalCents: 6495, serviceByDate: t.day(4) });
    await ended(made);
  });

  it.each(['decline', 'lose-reply'] as const)('is one plan when the first try meets %s', async (mode) => {
    const customer = await t.aCustomer();
    await t.standIn.setMode(mode);
    expect((await customer.post('/plans', customer.booking({ everyWeeks: 2 }))).status).toBe(
      mode === 'decline' ? 402 : 503,
    );
    await t.standIn.setMode('approve');
    const plan = await ok(customer.post('/plans', customer.booking({ everyWeeks: 2 })));

    expect((await ok(customer.get('/plans'))).items).toEqual([plan]);
    await ended({ customer, path: `/plans/${plan.id}` });
  });

  it('tells of a declined first visit as of any booking, and takes the choices of the next try', async () => {
    const customer = await t.aCustomer();
    const ask = (key, choices) =>
      customer.post('/plans', customer.booking(choices), { 'idempotency-key': key });
    await t.standIn.setMode('decline');
    await ask('first', { everyWeeks: 1 });
    await t.standIn.setMode('approve');
    expect((await sentTo(t, customer.email, 'email')).map(({ subject }) => subject)).toEqual([
      'Card declined, choose another card',
    ]);

    const choices = { everyWeeks: 2, services: ['mow'], serviceByDate: t.day(5), expectedTotalCents: 3248 };
    const plan = await ok(ask('second', choices));
    expect(plan).toMatchObject({ status: 'active', pauseReason: null, services: ['mow'], totalCents: 3248 });
    expect(datesOf(plan)).toEqual(days(5, 19, 33, 47));
    expect(await ok(ask('second', choices))).toEqual(plan);
    expect((await ask('first', { everyWeeks: 1 })).status).toBe(402);
    await t.settle();
    expect((await ok(customer.get('/plans'))).items).toEqual([plan]);
    expect((await ok(customer.get('/orders'))).items).toMatchObject([
      { status: 'scheduled' },
      { status: 'cancelled' },
    ]);
    await ended({ customer, path: `/plans/${plan.id}` });
  });

  it('follows the last choice of rhythm while the first hold is in doubt', async () => {
    const [fortnightly, once] = [await t.aCustomer(), await t.aCustomer()];
    await t.standIn.setMode('lose-reply');
    for (const customer of [fortnightly, once])
      expect((await customer.post('/plans', customer.booking({ everyWeeks: 1 }))).status).toBe(503);
    await t.standIn.setMode('approve');

    const plan = await ok(fortnightly.post('/plans', fortnightly.booking({ everyWeeks: 2 })));
    expect(plan.everyWeeks).toBe(2);
    expect(datesOf(plan)).toEqual(days(3, 17, 31, 45));
    await ended({ customer: fortnightly, path: `/plans/${plan.id}` });

    await once.book();
    await t.settle();
    expect((await ok(once.get('/plans'))).items).toMatchObject([{ status: 'ended' }]);
    expect((await ok(once.get('/orders'))).items).toMatchObject([{ status: 'scheduled', planId: null }]);
  });

  it('waits for a card and a yes when imported', async () => {
    const customer = await t.aCustomer();
    const imported = {
      customerId: customer.id,
      yardId: customer.yard.id,
      services: ['mow'],
      everyWeeks: 1,
      nextDate: t.day(-4),
    };
    await t.deps.db.transaction((tx) => importPlans(tx, t.deps, [imported as never]));
    await t.advanceHours(1);
    const [plan] = (await ok(customer.get('/plans'))).items;
    const resume = (body) => customer.post(`/plans/${plan.id}/resume`, body);

    expect(plan).toMatchObject({ status: 'paused', pauseReason: 'imported', totalCents: 3248 });
    expect((await resume({})).body.error.code).toBe('card_needed');
    const started = await ok(resume({ paymentMethodId: customer.card.id, expectedTotalCents: 3248 }));
    expect(started.visits[0]).toMatchObject({ serviceByDate: t.day(3), status: 'scheduled' });
  });

  it('is closed to strangers, to other roles, and once ended', async () => {
    const made = await aPlan();
    const [stranger, mower] = [await t.aHomeowner(), await t.aMower()];
    const calls = (person) =>
      Promise.all([
        person.patch(made.path, {}),
        ...['skip', 'pause', 'resume', 'end'].map((name) => person.post(`${made.path}/${name}`, {})),
      ]);
    const statuses = async (person) => [...new Set((await calls(person)).map((reply) => reply.status))];

    expect((await stranger.get(made.path)).status).toBe(404);
    expect(await statuses(stranger)).toEqual([404]);
    expect(await statuses(mower)).toEqual([403]);
    expect(await statuses(agent)).toEqual([403]);
    await ended(made);
    expect(await statuses(made.customer)).toEqual([409]);
  });
});
