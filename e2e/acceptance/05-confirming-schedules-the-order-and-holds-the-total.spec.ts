import { button, calendarDay, ledgerOf, ordersOf, service, shown, total } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test('a confirmed order is Scheduled with one hold for its total, however often Confirm is tapped', async ({
  page,
  api,
  signIn,
}) => {
  const owner = await api.aHomeowner({ region: 'TX' });
  const serviceByDate = await api.dayAhead(owner.yard, 5);
  await signIn(owner);
  await service(page, 'Mowing').click();
  await service(page, 'Edging').click();
  await button(page, 'Continue').click();
  await calendarDay(page, serviceByDate).click();
  await button(page, 'Review').click();
  await expect(shown(page, /A hold now, and a charge only when the work is done/)).toBeVisible();
  await expect(total(page)).toHaveText('$43.30');
  await button(page, 'Confirm').evaluate((confirm: HTMLElement) =>
    [1, 2, 3, 4].forEach(() => confirm.click()),
  );

  await expect(page.getByRole('heading', { name: "You're booked" })).toBeVisible();
  await expect(shown(page, 'Scheduled').last()).toBeVisible();
  await expect(shown(page, 'Held on Visa 1111')).toBeVisible();
  const orders = await ordersOf(api, owner);
  expect(orders).toMatchObject([
    { status: 'scheduled', serviceByDate, payments: [{ status: 'authorized', amountCents: 4330 }] },
  ]);
  expect(await ledgerOf(api, orders[0].id)).toEqual(['authorized 4330']);

  await page.getByRole('tab', { name: 'Book' }).click();
  await expect(total(page), 'the next booking starts clean').toHaveText('$0.00');
});
