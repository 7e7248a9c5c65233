import { beforeAll, expect, it } from 'vitest';
import { sentTo } from '../../../test/sentTo.ts';
import { usePlans } from '../../../test/usePlans.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer({ replans: false });
const { aPlan } = usePlans(t);
let agent;
beforeAll(async () => {
  agent = await t.anAgent();
});

async function aQuietPlan(changes = {}, who = {}) {
  const made = await aPlan(changes, who);
  await ok(made.customer.patch('/me', { notify: false }));
  const subjects = async () => (await sentTo(t, made.customer.email, 'email')).map(({ subject }) => subject);
  return { ...made, subjects };
}
const waiting = async (query = '') => (await ok(agent.get(`/office/plans${query}`))).items;
const pausedBy = async (edit) => (await ok(agent.post('/office/plans/paused-by', edit))).planCount;
const edging = { serviceCode: 'edge', sizeTier: 'small' };

it.each([
  {
    edit: 'served ZIPs',
    cut: { postalCodes: ['97301'] },
    make: () => agent.put('/served-zips', { postalCodes: ['97301'] }),
    undo: () => agent.put('/served-zips', { postalCodes: [] }),
  },
  {
    edit: 'tax rates',
    cut: { removedTaxRate: { region: 'TX' } },
    make: () => agent.delete('/tax-rates?region=TX'),
    undo: () => agent.put('/tax-rates', { region: 'TX', rateBasisPoints: 825 }),
  },
  {
    edit: 'prices',
    cut: { removedPrices: [edging] },
    make: () => agent.patch('/prices', { ...edging, active: false }),
    undo: () => agent.patch('/prices', { ...edging, active: true }),
  },
])(
  'counts the plans that an edit of $edit pauses, and restarts them when it is undone',
  async ({ cut, make, undo }) => {
    const salem = { city: 'Salem', region: 'OR', postalCode: '97301', lat: 44.94, lng: -123.03 };
    const elsewhere = await aPlan({ services: ['mow'], expectedTotalCents: 3000 }, { yard: salem });
    const [hit, resting] = [await aQuietPlan(), await aPlan()];
    await ok(resting.act('pause'));
    expect(await pausedBy(cut)).toBe(1);
    expect(await waiting('?reason=unavailable')).toEqual([]);

    await ok(make());
    expect(await hit.subjects()).toContain('Your plan is paused');
    expect(await waiting('?reason=unavailable')).toMatchObject([{ id: hit.plan.id }]);
    expect((await waiting()).map(({ reason }) => reason)).toEqual(['unavailable', 'requested']);
    expect((await elsewhere.read()).status).toBe('active');

    await t.advanceHours(6 * 24);
    await ok(undo());
    expect(await hit.subjects()).toContain('Your plan has restarted');
    expect(await hit.orders()).toMatchObject([{}, { serviceByDate: t.day(4), status: 'scheduled' }]);
    expect(await waiting()).toMatchObject([{ id: resting.plan.id, reason: 'requested' }]);
  },
);

it('counts none for an edit that leaves every yard served', async () => {
  await aPlan();
  await ok(agent.put('/tax-rates', { region: 'TX', postalCode: '78704', rateBasisPoints: 825 }));
  expect(await pausedBy({ removedTaxRate: { region: 'TX' } })).toBe(0);
  expect(await pausedBy({ removedTaxRate: { region: 'TX', postalCode: '78704' } })).toBe(0);
  expect(await pausedBy({ postalCodes: [], removedPrices: [{ ...edging, sizeTier: 'large' }] })).toBe(0);
  expect(await pausedBy({ postalCodes: ['78704', '78705'] })).toBe(0);
});

it('lists a plan that a payment due holds up, says so once, and goes on when it is paid', async () => {
  const { customer, act, read, orders, subjects } = await aQuietPlan();
  const { id: orderId } = await customer.book({ services: ['mow'], expectedTotalCents: 3248 });
  await ok(agent.post(`/orders/${orderId}/start`, {}));
  await ok(act('pause'));
  await t.standIn.setMode('decline');
  // Long enough for the job's hold to lapse.
  await t.advanceHours(35 * 24);
  await ok(act('resume'));
  await ok(agent.post(`/orders/${orderId}/complete`, {}));
  await t.standIn.setMode('approve');
  await t.advanceHours(5 * 24);
  const since = expect.stringContaining(t.day());
  await t.advanceHours(7 * 24);

  expect(await waiting()).toMatchObject([
    { reason: 'payment_due', since, owingOrderId: orderId, customer: { id: customer.id } },
  ]);
  expect(await read()).toMatchObject({ status: 'active', owingOrderId: orderId });
  expect(
    (await subjects()).filter((subject) => subject === 'Your plan is waiting for a payment'),
  ).toHaveLength(1);

  await ok(
    customer.post(`/orders/${orderId}/pay`, { paymentMethodId: customer.card.id, expectedTotalCents: 3248 }),
  );
  expect(await waiting()).toEqual([]);
  await t.advanceHours(1);
  expect((await orders()).at(-1)).toMatchObject({ serviceByDate: t.day(5), status: 'scheduled' });
});

it('pages by age, counts by reason, and tells a customer whose plan the office pauses or ends', async () => {
  const [first, second] = [await aQuietPlan(), await aQuietPlan({}, { language: 'es' })];
  const byOffice = ({ path, customer }, action) =>
    ok(agent.post(`${path}/${action}`, {}, { 'x-customer-id': customer.id }));
  await byOffice(first, 'pause');
  await t.advanceHours(1);
  await ok(second.act('pause'));

  const page = await ok(agent.get('/office/plans?limit=1'));
  expect(page.items).toMatchObject([{ id: first.plan.id, street: '418 Alder Lane' }]);
  expect(await waiting(`?cursor=${page.nextCursor}`)).toMatchObject([{ id: second.plan.id }]);
  expect((await ok(agent.get('/office/counts'))).plansByReason).toEqual({ requested: 2 });
  expect(await first.subjects()).toContain('We paused your plan');

  await byOffice(second, 'end');
  expect(await second.subjects()).toContain('Tu plan terminó');
  expect(await waiting()).toHaveLength(1);
});
