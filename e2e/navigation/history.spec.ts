import { agree, button } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test("the browser's Back, Forward and reload follow the screens", async ({ page, api, signIn }) => {
  const pat = await api.aHomeowner();
  const order = await api.anOrder(pat);
  await signIn(pat, '/book');
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('button', { name: /Scheduled/ }).click();
  await expect(page).toHaveURL(`/orders/${order.id}`);

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Orders' })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Book', selected: true })).toBeVisible();
  await page.goForward();
  await page.goForward();
  await expect(button(page, 'Back')).toBeVisible();
  await page.reload();
  await expect(page.getByText(pat.yard.line1).filter({ visible: true }).first()).toBeVisible();
  await expect(page).toHaveURL(`/orders/${order.id}`);
});

test('leaving a changed form asks first, by Back or by a tab', async ({ page, api, signIn }) => {
  await signIn(await api.signUp(), '/support/new');
  await page.getByLabel('Subject').fill('Half a thought');

  await page.getByRole('tab', { name: 'Orders' }).click();
  await agree(page, 'Keep editing');
  await expect(page.getByLabel('Subject')).toHaveValue('Half a thought');

  await button(page, 'Back').click();
  await agree(page, 'Discard');
  await expect(page).toHaveURL('/support');
});

test("another role's address, or none at all, opens the first tab", async ({ page, api, signIn }) => {
  await signIn(await api.signUp(), '/office/board');
  await expect(page.getByText('Add your first yard')).toBeVisible();
  await expect(page).toHaveURL('/book');
});
