import { formatDay } from '@lawn/domain/services/formats';
import { button, calendarDay, ledgerOf, openReview, ordersOf, shown } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test("a booked order shows its Mower's day, and its date can be changed", async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  const order = await api.anOrder(owner);
  const later = await api.dayAhead(owner.yard, 20);
  await signIn(owner, `/orders/${order.id}`);
  await expect(
    shown(page, `${order.mowerFirstName} is expected ${formatDay(order.plannedDate, 'en')}`),
  ).toBeVisible();

  await button(page, 'Change date').click();
  await calendarDay(page, later).click();
  await button(page, /^Move to/).click();
  await expect(shown(page, `Service by ${formatDay(later, 'en')}`)).toBeVisible();
  expect(await ordersOf(api, owner)).toMatchObject([
    { id: order.id, status: 'scheduled', serviceByDate: later },
  ]);
  expect(await ledgerOf(api, order.id)).toEqual(['authorized 3000']);
});

test('a low rating offers a ticket, and a comment is kept as typed', async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  const { id } = await api.aCompletedOrder(owner);
  await signIn(owner, `/orders/${id}`);
  await page.getByRole('radio', { name: '3 stars' }).click();
  await button(page, 'Add a comment').click();
  await page.getByLabel('Your comment').fill('<b>Patchy</b> 🌱');
  await button(page, 'Save').click();
  await expect(shown(page, '“<b>Patchy</b> 🌱”')).toBeVisible();
  await expect(button(page, 'Open a ticket')).toHaveCount(0);

  await page.getByRole('radio', { name: '2 stars' }).click();
  await button(page, 'Open a ticket').click();
  await expect(page).toHaveURL(new RegExp(`/support/new.*${id}`));
  expect((await ordersOf(api, owner))[0].rating).toEqual({ stars: 2, comment: '<b>Patchy</b> 🌱' });
});

test('a service left undone and a waiting refund are told in plain words', async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  const { id } = await api.anOrder(owner, { services: ['mow', 'edge'] });
  const agent = await api.signIn('agent');
  await api.post(agent, `/orders/${id}/start`);
  await api.post(agent, `/orders/${id}/complete`, {
    undone: [{ serviceCode: 'edge', reason: 'A car was in the way' }],
  });
  await api.post(agent, `/orders/${id}/refunds`, { amountCents: 500, reason: 'Goodwill' });
  await signIn(owner, `/orders/${id}`);
  for (const words of [
    'Edging was not done, and is not charged',
    'A car was in the way',
    'Refund on its way',
    '$5.00',
  ])
    await expect(shown(page, words)).toBeVisible();
  await expect(shown(page, '$40.00')).toHaveCount(0);
});

test('a second booking is told of a visit that week, and of a plan whose visit has no order yet', async ({
  page,
  api,
}) => {
  const owner = await api.aHomeowner();
  const { serviceByDate } = await api.anOrder(owner);
  await api.setProcessor('decline');
  await expect(api.anOrder(owner)).rejects.toThrow('402');
  await openReview(page, api, owner);
  await expect(shown(page, 'on Visa 1111')).toBeInViewport();
  const notice = shown(page, /already has a visit/);
  await expect(notice).toContainText(formatDay(serviceByDate, 'en'));

  await button(page, /^Done by/).click();
  await calendarDay(page, await api.dayAhead(owner.yard, 11)).click();
  await button(page, 'Review').click();
  await expect(button(page, 'Confirm')).toBeEnabled();
  await expect(notice).toBeHidden();

  await page.getByRole('tab', { name: 'Orders' }).click();
  await button(page, /Payment failed/).click();
  await button(page, 'Choose another card').click();
  await expect(notice).toBeVisible();

  await api.setProcessor('approve');
  await api.aPlan(owner);
  const third = await api.dayAhead(owner.yard, 18);
  await page.goto(`/book/${owner.yard.id}/mow/review?date=${await api.dayAhead(owner.yard, 20)}`);
  await expect(shown(page, /already on a repeat plan/)).toContainText(formatDay(third, 'en'));
});
