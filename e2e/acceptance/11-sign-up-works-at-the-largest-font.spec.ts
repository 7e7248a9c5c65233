import { layoutFaults } from '../support/layoutFaults.ts';
import { expect, test } from '../support/test.ts';

// The largest size on iOS, on its smallest screen.
test.use({ fontScale: 3.6, viewport: { width: 320, height: 568 } });

test('sign-up can be completed at the largest font, with every field and button in reach', async ({
  page,
}) => {
  const expectWhole = async () => expect(await layoutFaults(page, { allowsBrokenWords: true })).toEqual([]);
  await page.goto('/');
  const signUp = page.getByRole('button', { name: 'Sign up' });
  await expect(signUp.getByText('Sign up')).toHaveCSS('font-size', '58px');
  await expectWhole();

  await signUp.click();
  await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  await signUp.click();
  await expect(page.getByText('This is required')).toHaveCount(3);
  await expectWhole();

  await page.getByLabel('Name').fill('Pat Rivera');
  await page.getByLabel('Email').fill(`large.${Date.now()}@example.com`);
  await page.getByLabel('Password', { exact: true }).fill('a long password');
  await signUp.click();
  await expect(page.getByText('Add your first yard')).toBeVisible();
});
