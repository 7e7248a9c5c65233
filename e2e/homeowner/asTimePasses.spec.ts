import { addDays, instantOf } from '@lawn/domain/services/days';
import { formatDay } from '@lawn/domain/services/formats';
import {
  agree,
  button,
  calendarDay,
  ledgerOf,
  openReview,
  ordersOf,
  saveCard,
  service,
  shown,
  total,
} from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

// Every homeowner's test that moves the clock is in this file, so that one more server is enough.
test.use({ ownServer: 'time' });

test('On my way outranks a delay, and is gone once the demo bar moves to the next day', async ({
  page,
  api,
  signIn,
}) => {
  const owner = await api.aHomeowner();
  const { id } = await api.anOrder(owner);
  const mower = await api.signIn('mower');
  await api.post(mower, `/orders/${id}/weather-delay`);
  await api.post(mower, `/orders/${id}/on-my-way`);
  await signIn(owner, `/orders/${id}`);
  await expect(page.getByRole('heading', { name: 'On the way' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Step 2 of 4: On the way' })).toBeVisible();
  await expect(shown(page, 'Delayed by the weather')).toBeHidden();

  await button(page, 'Demo controls').click();
  await agree(page, '+1 day');
  await agree(page, 'Close');
  await expect(page.getByRole('img', { name: 'Step 1 of 4: Booked' })).toBeVisible();
  await expect(shown(page, 'Delayed by the weather')).toBeVisible();
});

test("the demo bar's week books each visit of a plan on the way", async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  // The second visit can be booked until two days before its date, which is the sixth of these seven.
  const { visits } = await api.aPlan(owner);
  await api.advanceClock(3 * 24);
  await signIn(owner, '/orders');
  await button(page, 'Demo controls').click();
  await agree(page, '+1 week');
  await expect
    .poll(async () => (await ordersOf(api, owner)).map(({ serviceByDate }) => serviceByDate))
    .toContain(visits[1].serviceByDate);
  await expect(button(page, '+1 week')).not.toHaveAttribute('aria-busy', 'true');
});

test('a job that is past its date says so, and promises no day gone by', async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  await api.anOrder(owner, { serviceByDate: await api.dayAhead(owner.yard, 2) });
  await api.advanceClock(4 * 24);
  await signIn(owner, '/orders');
  await button(page, /^We're running late/).click();
  await expect(shown(page, /cancel at no charge/)).toBeVisible();
});

test('a lost reply turns into the truth with no tap', async ({ page, api }) => {
  await page.clock.install();
  const owner = await openReview(page, api);
  await api.setProcessor('lose-reply');
  await button(page, 'Confirm').click();
  await expect(shown(page, 'Checking payment')).toBeVisible();
  await api.setProcessor('approve');
  await api.advanceClock(1);
  await page.clock.fastForward(4000);
  await expect(page.getByRole('heading', { name: "You're booked" })).toBeVisible();
  expect(await ledgerOf(api, (await ordersOf(api, owner))[0].id)).toEqual(['authorized 4000']);
});

test('payment due after a lapsed hold blocks booking until it is paid', async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  const { id } = await api.anOrder(owner, { serviceByDate: await api.dayAhead(owner.yard, 25) });
  await api.advanceClock(9 * 24);
  await api.setProcessor('decline');
  const mower = await api.signIn('mower');
  await api.post(mower, `/orders/${id}/start`);
  await api.post(mower, `/orders/${id}/complete`);
  await api.setProcessor('approve');

  await signIn(owner);
  await expect(shown(page, '$30.00 is due for the last job')).toBeVisible();
  await expect(service(page, 'Mowing')).toHaveCount(0);
  await button(page, 'Pay now').click();
  await button(page, 'Pay').click();
  await expect(service(page, 'Mowing')).toBeVisible();

  await page.getByRole('tab', { name: 'Orders' }).click();
  await button(page, /Completed/).click();
  for (const line of [
    /^(The hold on Visa 1111 ran out|Hold released on Visa 1111)$/,
    'Visa 1111 was declined',
    'Charged to Visa 1111',
  ])
    await expect(shown(page, line)).toBeVisible();
});

/** Pins a job to its service-by date, and moves the clock to 7 pm before it with the bank saying no. */
async function declineOnItsEvening(api, { yard }, { id, serviceByDate }) {
  const [agent, mower] = [await api.signIn('agent'), await api.signIn('mower')];
  await api.post(agent, `/orders/${id}/assign`, { mowerId: mower.user.id, plannedDate: serviceByDate });
  const { now } = await api.get(null, '/demo/clock');
  const evening = instantOf(addDays(serviceByDate, -1), yard.timeZone, 19);
  await api.setProcessor('decline');
  await api.advanceClock((evening.getTime() - Date.parse(now)) / 3_600_000);
  await api.setProcessor('approve');
}

test('an order says what is held, and paying after an evening decline keeps its day', async ({
  page,
  api,
  signIn,
  openAs,
}) => {
  const owner = await api.aHomeowner();
  const order = await api.anOrder(owner, { serviceByDate: await api.dayAhead(owner.yard, 18) });
  await api.advanceClock(8 * 24);
  await signIn(owner, `/orders/${order.id}`);
  await expect(shown(page, /We hold \$30\.00 on Visa 1111 the evening before/)).toBeVisible();
  await expect(page.getByText('Held on Visa 1111')).toHaveCount(0);

  await declineOnItsEvening(api, owner, order);
  const mowersPage = await openAs(await api.signIn('mower'), `/jobs/${order.id}`);
  await expect(shown(mowersPage, "Don't go yet")).toBeVisible();
  await expect(button(mowersPage, /^Start/)).toBeDisabled();

  await page.goto('/');
  await expect(shown(page, `Card declined for order ${order.number}`)).toBeVisible();
  await page.goto(`/orders/${order.id}`);
  await expect(shown(page, /7:00\sAM keeps the visit on its day/)).toBeVisible();
  await button(page, 'Choose another card').click();
  await button(page, 'Confirm').click();
  await expect(shown(page, 'Held on Visa 1111')).toBeVisible();
  expect((await ordersOf(api, owner))[0]).toMatchObject({ plannedDate: order.serviceByDate, payBy: null });
});

test('a declined visit pauses the plan until another card is picked', async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  const { id } = await api.aPlan(owner);
  await api.advanceClock(6 * 24);
  await declineOnItsEvening(api, owner, (await ordersOf(api, owner))[0]);
  await signIn(owner, `/plans/${id}`);
  await button(page, 'Pick another card').click();
  await button(page, 'Use a new card').click();
  await saveCard(page, 'Mastercard');
  await expect(total(page)).toHaveText('$30.00');
  await button(page, 'Start plan').click();
  await expect(shown(page, 'Active')).toBeVisible();
  expect((await ordersOf(api, owner))[0]).toMatchObject({
    planId: id,
    status: 'scheduled',
    payBy: null,
    payments: [{ problem: 'declined' }, { card: { last4: '4444' } }],
  });
});

test("at 11:30 pm the window starts from the yard's today, on a phone with any zone and any date", async ({
  api,
  openAs,
}) => {
  const owner = await api.aHomeowner();
  const today = await api.dayAhead(owner.yard, 1);
  const { now } = await api.get(null, '/demo/clock');
  await api.advanceClock(
    (instantOf(today, owner.yard.timeZone, 23).getTime() - Date.parse(now)) / 3_600_000 + 0.5,
  );
  const first = addDays(today, 2);
  for (const timezoneId of ['Pacific/Honolulu', 'Asia/Tokyo']) {
    const page = await openAs(owner, '/api/health', { timezoneId });
    await page.clock.setSystemTime('2031-03-03');
    await page.goto(`/book/${owner.yard.id}/mow/date`);
    await expect(calendarDay(page, addDays(today, 1))).toBeDisabled();
    await calendarDay(page, first).click();
    await button(page, 'Review').click();
    await expect(shown(page, `Done by ${formatDay(first, 'en')}`)).toBeVisible();
  }
});
