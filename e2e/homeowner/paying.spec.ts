import { addDays, instantOf } from '@lawn/domain/services/days';
import { formatDay } from '@lawn/domain/services/formats';
import {
  button,
  calendarDay,
  confirmBooking,
  ledgerOf,
  ordersOf,
  reviewPath,
  service,
  shown,
  total,
} from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test.use({ ownServer: 'homeowner' });

const setOwnMow = async (api, owner, priceCents) =>
  api.call(await api.signIn('agent'), 'PUT', `/yards/${owner.yard.id}/prices`, {
    ownPrices: [{ serviceCode: 'mow', priceCents }],
  });

test('a price that changed meanwhile is shown, and nothing is booked until it is confirmed', async ({
  page,
  api,
  signIn,
}) => {
  const owner = await api.aHomeowner();
  await signIn(owner, await reviewPath(api, owner));
  await expect(total(page)).toHaveText('$40.00');
  await setOwnMow(api, owner, 3500);
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toContainText('The total is now $45.00');
  await expect(total(page)).toHaveText('$45.00');
  await expect(shown(page, '$35.00')).toBeVisible();
  expect(await ordersOf(api, owner)).toEqual([]);

  await confirmBooking(page);
  expect(await ordersOf(api, owner)).toMatchObject([{ totalCents: 4500 }]);
});

test('with the processor out of reach the payment is being checked, and trying again makes one hold', async ({
  page,
  api,
  signIn,
}) => {
  const owner = await api.aHomeowner();
  await signIn(owner, await reviewPath(api, owner));
  await api.setProcessor('unreachable');
  await button(page, 'Confirm').click();
  await expect(shown(page, 'Checking payment')).toBeVisible();
  const [pending] = await ordersOf(api, owner);
  expect(pending.status).toBe('pending_payment');

  await api.setProcessor('approve');
  await confirmBooking(page, 'Try again');
  expect(await ordersOf(api, owner)).toMatchObject([{ id: pending.id, status: 'scheduled' }]);
  expect(await ledgerOf(api, pending.id)).toEqual(['authorized 4000']);
});

test('Book again takes two taps, at the price of today', async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  await api.aCompletedOrder(owner, { services: ['mow', 'edge'] });
  await setOwnMow(api, owner, 3200);
  await signIn(owner);
  await button(page, /Book again.*Mowing and edging · \$42\.00/).click();
  await confirmBooking(page);
  expect((await ordersOf(api, owner))[0]).toMatchObject({
    status: 'scheduled',
    services: ['mow', 'edge'],
    totalCents: 4200,
  });
});

test('a lost reply turns into the truth with no tap', async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  await signIn(owner, await reviewPath(api, owner));
  await api.setProcessor('lose-reply');
  await button(page, 'Confirm').click();
  await expect(shown(page, 'Checking payment')).toBeVisible();
  await api.setProcessor('approve');
  await api.advanceClock(1);
  await expect(page.getByRole('heading', { name: "You're booked" })).toBeVisible({ timeout: 15_000 });
  expect(await ledgerOf(api, (await ordersOf(api, owner))[0].id)).toEqual(['authorized 4000']);
});

test('payment due after a lapsed hold blocks booking until it is paid', async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  const { id } = await api.anOrder(owner, { serviceByDate: await api.dayAhead(owner.yard, 12) });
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

  await page.goto(`/orders/${id}`);
  for (const line of ['The hold on Visa 1111 ran out', 'Visa 1111 was declined', 'Charged to Visa 1111'])
    await expect(shown(page, line)).toBeVisible();
});

test('an address with no tax rate is not served', async ({ page, api, signIn }) => {
  await api.call(await api.signIn('agent'), 'DELETE', '/tax-rates?region=WY');
  await signIn(await api.aHomeowner({ region: 'WY' }));
  await expect(shown(page, "We don't serve this address yet")).toBeVisible();
  await expect(button(page, 'Continue')).toHaveCount(0);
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
    const page = await openAs(owner, `/book/${owner.yard.id}/mow/date`, { timezoneId });
    await page.clock.setSystemTime('2031-03-03');
    await page.reload();
    await expect(calendarDay(page, addDays(today, 1))).toBeDisabled();
    await calendarDay(page, first).click();
    await button(page, 'Review').click();
    await expect(shown(page, `Done by ${formatDay(first, 'en')}`)).toBeVisible();
  }
});

test("yesterday's On my way is not shown today", async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  const { id } = await api.anOrder(owner);
  await api.post(await api.signIn('mower'), `/orders/${id}/on-my-way`);
  await api.advanceClock(25);
  await signIn(owner, `/orders/${id}`);
  await expect(page.getByRole('img', { name: 'Step 1 of 4: Booked' })).toBeVisible();
  await expect(shown(page, /is on the way/)).toBeHidden();
});
