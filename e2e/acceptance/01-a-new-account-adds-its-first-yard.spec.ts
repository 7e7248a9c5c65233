import { button, fillAddress, shown } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test('a new account is asked for its first yard, and a Small yard that it adds is listed', async ({
  page,
  api,
  signIn,
}) => {
  const owner = await api.signUp();
  await signIn(owner);
  await expect(shown(page, 'Add your first yard')).toBeVisible();

  await button(page, 'Add a yard').click();
  await fillAddress(page, '418 Alder Lane');
  await button(page, 'Continue').click();
  await expect(page.getByRole('dialog').locator('.map-pin')).toBeVisible();
  expect((await api.get(owner, '/yards')).items, 'nothing is saved until the pin has been shown').toEqual([]);
  await button(page, 'Save yard').click();

  await expect(button(page, /418 Alder Lane.*Small lawn · Salem, OR.*Change/)).toBeVisible();
  await page.goto('/yards');
  await expect(button(page, /418 Alder Lane.*Small lawn · Salem, OR/)).toBeVisible();
});
