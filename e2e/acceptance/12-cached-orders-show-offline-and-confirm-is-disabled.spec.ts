import { expect, test } from '../support/test.ts';

test('offline, cached orders show and the Confirm button is disabled, until the connection returns', async ({
  page,
  context,
  api,
  signIn,
}) => {
  const pat = await api.aHomeowner();
  await api.anOrder(pat);
  await signIn(pat);
  await expect(page.getByRole('checkbox', { name: /Edging/ })).toBeVisible();
  await page.waitForLoadState('networkidle');

  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /Scheduled/ })).toBeVisible();

  await page.getByRole('tab', { name: 'Book' }).click();
  await page.getByRole('checkbox', { name: /Edging/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByTestId(`day-${await api.dayAhead(pat.yard, 5)}`).click();
  await page.getByRole('button', { name: 'Review' }).click();
  const confirm = page.getByRole('button', { name: /^Confirm/ });
  await expect(confirm).toBeDisabled();
  await expect(page.getByText('Needs connection').last()).toBeVisible();

  await context.setOffline(false);
  await expect(confirm).toBeEnabled();
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
});
