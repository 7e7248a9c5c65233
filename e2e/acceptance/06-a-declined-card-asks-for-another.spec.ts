import { button, openReview, ordersOf, saveCard, shown } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test('a declined card fails the order and asks for another, which then pays the same order', async ({
  page,
  api,
}) => {
  const owner = await openReview(page, api);
  await api.setProcessor('decline');
  await button(page, 'Confirm').click();
  await expect(shown(page, 'Card declined, choose another card')).toBeVisible();
  await expect(button(page, 'Use a new card')).toBeInViewport({ ratio: 1 });
  const [declined] = await ordersOf(api, owner);
  expect(declined.status).toBe('payment_failed');

  await api.setProcessor('approve');
  await button(page, 'Use a new card').click();
  await saveCard(page, 'Mastercard');
  await expect(page.getByRole('radio', { name: /4444/ })).toBeChecked();
  await button(page, 'Confirm').click();
  await expect(shown(page, /^Held on Master[cC]ard 4444$/)).toBeVisible();
  expect(await ordersOf(api, owner)).toMatchObject([{ id: declined.id, status: 'scheduled' }]);
});
