import { addDays, daysBetween, weekdayOf } from '@lawn/domain/services/days';
import { afterEach, expect, it } from 'vitest';
import { sentTo } from '../../../test/sentTo.ts';
import { usePlans } from '../../../test/usePlans.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer({ replans: false });
const { aPlan, datesOf, days } = usePlans(t);

const setSeason = async (closesIn: number, opensIn: number, wakeWeeks = 2) => {
  const dates = { closesOn: t.day(closesIn).slice(5), opensOn: t.day(opensIn).slice(5), wakeWeeks };
  await ok((await t.anAgent()).put('/season', dates));
  await t.settle();
  return t.day(opensIn);
};
const dropSeason = async () => {
  await ok((await t.anAgent()).delete('/season'));
  await t.settle();
};
const advanceTo = (day: string) => t.advanceHours(24 * daysBetween(t.day(0), day));
const mailsOn = async ({ email }, subject: string) =>
  (await sentTo(t, email, 'email')).filter((mail) => mail.subject.includes(subject));
const wakeMails = (customer) => mailsOn(customer, 'first visit of the season');
const expectedByDay = async () => (await ok((await t.anAgent()).get('/office/expected-load'))).days;

async function signUp(changes = {}, who = {}) {
  const customer = await t.aCustomer(who);
  const { serviceByDate: _, ...choices } = customer.booking({ everyWeeks: 1, ...changes });
  const reply = await customer.post('/plans/spring', choices);
  signedUp.push({ customer, id: reply.body.id });
  return { customer, reply, plan: reply.body, read: () => ok(customer.get(`/plans/${reply.body.id}`)) };
}
const signedUp = [];
afterEach(async () => {
  for (const { customer, id } of signedUp.splice(0)) if (id) await customer.post(`/plans/${id}/end`, {});
  await ok((await t.anAgent()).delete('/season'));
});

it('wakes plans over the first weeks, with no day past what one Mower can do', async () => {
  await t.aMower();
  const opening = await setSeason(4, 40);
  const made = [];
  for (let count = 0; count < 30; count++) made.push(await aPlan());
  const dates = [];
  for (const { read } of made) dates.push((await read()).wakesOn);
  expect(dates.every((day) => day >= opening && day < addDays(opening, 14))).toBe(true);
  const inFirstWeek = dates.filter((day) => day < addDays(opening, 7)).length;
  expect(Math.abs(inFirstWeek - 15)).toBeLessThanOrEqual(2);
  for (const { customer, plan } of made) await customer.post(`/orders/${plan.visits[0].orderId}/cancel`, {});

  expect((await expectedByDay()).map((day) => day.expectedCount)).toEqual(Array(28).fill(0));
  await advanceTo(addDays(opening, -7));
  const load = await expectedByDay();
  expect(load.reduce((sum, day) => sum + day.expectedCount, 0)).toBe(60 + inFirstWeek);
  expect(load.filter((day) => day.expectedMinutes > day.availableMinutes)).toEqual([]);
});

it('rests after the last visit, tells her once two weeks before spring, and then books', async () => {
  const made = await aPlan();
  const opening = await setSeason(12, 60);
  expect(await made.read()).toMatchObject({ status: 'active', wakesOn: null });
  expect(datesOf(await made.read())).toEqual(days(3, 10));

  await t.advanceHours(6 * 24);
  const { wakesOn } = await made.read();
  expect(wakesOn >= opening).toBe(true);
  await advanceTo(addDays(wakesOn, -15));
  expect(await wakeMails(made.customer)).toEqual([]);
  await advanceTo(addDays(wakesOn, -13));
  await advanceTo(addDays(wakesOn, -6));
  expect(await made.orders()).toHaveLength(2);
  await advanceTo(addDays(wakesOn, -5));
  expect((await made.orders()).at(-1)).toMatchObject({ serviceByDate: wakesOn, status: 'scheduled' });
  expect(await made.read()).toMatchObject({ wakesOn: null });

  const [mail, ...more] = await wakeMails(made.customer);
  expect(more).toEqual([]);
  expect(mail.text).toContain(
    ` ${Number(wakesOn.slice(8))}, at $${(made.plan.totalCents / 100).toFixed(2)} a visit`,
  );
  expect(mail.text).toContain('To change or stop your plan');
  expect(mail.text).not.toContain('expired');
});

it('warns of a card that will have expired', async () => {
  const opening = await setSeason(-1, 70);
  const { customer, plan } = await signUp();
  const [year, month] = t.day(0).split('-').map(Number);
  const card = await ok(customer.post('/payment-methods', { nonce: `test-1111-${month}-${year}-x` }));
  await ok(customer.patch(`/plans/${plan.id}`, { paymentMethodId: card.id }));
  await advanceTo(addDays(plan.wakesOn, -10));
  expect(plan.wakesOn >= opening).toBe(true);
  expect((await wakeMails(customer))[0].text).toContain('Your card will have expired by then');
});

it('keeps coming to a plan that opts out, and rests it again when it opts back in', async () => {
  const made = await aPlan();
  await setSeason(4, 60);
  const awake = await ok(made.customer.patch(made.path, { restsInWinter: false }));
  expect(datesOf(awake)).toEqual(days(3, 10, 17, 24));
  const resting = await ok(made.customer.patch(made.path, { restsInWinter: true }));
  expect(datesOf(resting).slice(0, 2)).toEqual([t.day(3), resting.wakesOn]);
  expect(await mailsOn(made.customer, 'restarted')).toEqual([]);
});

it('goes back to its own dates, and says so, when the office drops the season', async () => {
  const made = await aPlan();
  await setSeason(4, 60);
  await dropSeason();
  expect(datesOf(await made.read())).toEqual(days(3, 10, 17, 24));
  expect(await mailsOn(made.customer, 'restarted')).toHaveLength(1);
});

it('signs a customer up for spring with no order and no hold, on her weekday', async () => {
  const opening = await setSeason(-20, 60);
  const { customer, plan } = await signUp({ preferredWeekday: 4, everyWeeks: 3 });
  expect(plan).toMatchObject({ status: 'active', everyWeeks: 3 });
  expect(weekdayOf(plan.wakesOn)).toBe(4);
  expect(plan.wakesOn >= opening).toBe(true);
  expect(datesOf(plan).slice(0, 2)).toEqual([plan.wakesOn, addDays(plan.wakesOn, 21)]);
  expect((await ok(customer.get('/orders'))).items).toEqual([]);
  await t.settle();
  expect(await mailsOn(customer, 'signed up')).toHaveLength(1);
  expect(weekdayOf((await ok(customer.patch(`/plans/${plan.id}`, { preferredWeekday: 2 }))).wakesOn)).toBe(2);
});

it.each([
  ['later', 45],
  ['earlier', 3],
])('tells her at once when spring moves %s after she was told', async (_how, opensIn) => {
  await setSeason(-40, 25, 1);
  const { customer, plan, read } = await signUp();
  await advanceTo(addDays(plan.wakesOn, -13));
  const opening = await setSeason(-50, opensIn, 1);
  expect(daysBetween(opening, datesOf(await read())[0])).toBeOneOf([0, 1, 2, 3, 4, 5, 6]);
  expect(await wakeMails(customer)).toHaveLength(2);
});

it('refuses a sign-up for spring in season, and seasons that cannot be', async () => {
  expect((await signUp()).reply).toMatchObject({ status: 409, body: { error: { code: 'season_is_open' } } });
  const owner = await t.anAgent();
  for (const [opensOn, closesOn] of [
    ['02-29', '10-31'],
    ['03-01', '03-10'],
    ['01-05', '12-31'],
    ['x', '13-01'],
  ])
    expect((await owner.put('/season', { opensOn, closesOn })).status).toBe(400);
  const agent = await t.anAgent({ isOwner: false });
  expect((await agent.put('/season', { opensOn: '03-15', closesOn: '10-31' })).status).toBe(403);
});
