import { button, confirmBooking, openReview } from '../support/booking.ts';
import { fillStorage } from '../support/browsing.ts';
import { demoPassword } from '../support/DemoApi.ts';
import { expect, test } from '../support/test.ts';

function blockStorage() {
  for (const name of ['localStorage', 'sessionStorage'])
    Object.defineProperty(window, name, {
      get() {
        throw new DOMException('Access is denied', 'SecurityError');
      },
    });
}

for (const [state, limit] of Object.entries({ full: fillStorage, blocked: blockStorage }))
  test(`with storage ${state}, signing in and out still works`, async ({ page, api }) => {
    const pat = await api.aHomeowner();
    await page.addInitScript(limit);
    await page.goto('/sign-in');
    await page.getByLabel('Email').fill(pat.user.email);
    await page.getByLabel('Password', { exact: true }).fill(demoPassword);
    await button(page, 'Sign in').click();
    await page.getByText(pat.yard.line1).waitFor();

    await page.getByRole('radio', { name: 'Mower' }).click();
    await page.getByRole('tab', { name: 'Route' }).waitFor();
    await page.getByRole('radio', { name: 'Homeowner' }).click();
    await page.getByRole('tab', { name: 'Book' }).click();
    await page.getByText(pat.yard.line1).waitFor();
    await expect(page.getByText(/quota|denied/)).toHaveCount(0);

    await page.getByRole('tab', { name: 'Account' }).click();
    const ended = page.waitForResponse('**/api/auth/signout');
    await button(page, 'Sign out').click();
    expect((await ended).ok()).toBe(true);
  });

test('a booking needs nothing that browsers withhold from plain http', async ({ page, api }) => {
  await page.addInitScript(() => delete Crypto.prototype.randomUUID);
  await openReview(page, api);
  await confirmBooking(page);
});
