import { agree, button, ledgerOf, ordersOf, shown } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test('cancelling a Scheduled order voids its payment', async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  const order = await api.anOrder(owner);
  await signIn(owner, '/orders');
  await button(page, /Scheduled/).click();
  await button(page, 'Cancel order').click();
  await agree(page, 'Cancel order');

  await expect(shown(page, 'Hold released on Visa 1111')).toBeVisible();
  expect(await ordersOf(api, owner)).toMatchObject([
    { status: 'cancelled', payments: [{ status: 'voided' }] },
  ]);
  expect(await ledgerOf(api, order.id)).toEqual(['voided 3000']);
  await button(page, 'Back').click();
  await expect(button(page, /Cancelled/)).toBeVisible();
});

test('an order in progress has no Cancel button', async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  const { id } = await api.anOrder(owner);
  await api.post(await api.signIn('mower'), `/orders/${id}/start`);
  await signIn(owner, `/orders/${id}`);
  await expect(shown(page, 'In progress')).toBeVisible();
  await expect(button(page, /Cancel/)).toHaveCount(0);
});
