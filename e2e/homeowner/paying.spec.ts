import {
  button,
  confirmBooking,
  ledgerOf,
  openReview,
  ordersOf,
  setOwnMow,
  shown,
  total,
} from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test('a price that changed meanwhile is shown, and nothing is booked until it is confirmed', async ({
  page,
  api,
}) => {
  const owner = await openReview(page, api);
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
}) => {
  const owner = await openReview(page, api);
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

test('an address with no tax rate is not served', async ({ page, api, signIn }) => {
  await api.call(await api.signIn('agent'), 'DELETE', '/tax-rates?region=WY');
  await signIn(await api.aHomeowner({ region: 'WY' }));
  await expect(shown(page, "We don't serve this address yet")).toBeVisible();
  await expect(button(page, 'Continue')).toHaveCount(0);
});
