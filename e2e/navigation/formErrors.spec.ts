import { button } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test("a refused field's error shows above the footer", async ({ page, api, signIn }) => {
  await page.setViewportSize({ width: 375, height: 720 });
  await signIn(await api.signUp(), '/support/new');
  await page.getByLabel('Subject').fill('The gate');
  await page.getByRole('radio', { name: 'Other' }).click();
  await button(page, 'Send ticket').click();
  await expect(page.getByText('This is required')).toBeInViewport({ ratio: 1 });
});
