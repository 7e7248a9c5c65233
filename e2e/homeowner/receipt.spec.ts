import { button, ledgerOf, shown } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test('a tip of any amount is charged once and apart, and is on the receipt in the app, in print and by email', async ({
  page,
  api,
  signIn,
}) => {
  const pat = await api.aHomeowner({}, { name: "José <b>O'Neil</b>" });
  const { id } = await api.aCompletedOrder(pat, { services: ['mow', 'edge'] });
  const printed = new Promise((resolve) => void page.exposeFunction('reportPrint', resolve));
  await page.addInitScript(() => (window.print = () => window.reportPrint(document.body.textContent)));

  await signIn(pat, `/orders/${id}`);
  await button(page, /Leave a tip/).click();
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByLabel('Amount').fill('7,5');
  await button(page, 'Tip $7.50').click();
  await expect(shown(page, 'Tip charged to Visa 1111')).toBeVisible();
  await expect(button(page, /Leave a tip/)).toHaveCount(0);
  expect((await ledgerOf(api, id)).sort()).toEqual([
    'submitted_for_settlement 4000',
    'submitted_for_settlement 750',
  ]);

  await button(page, 'Receipt').click();
  await expect(page.getByText("José <b>O'Neil</b>")).toBeVisible();
  await expect(page.getByText('You paid').locator('..')).toContainText('$47.50');

  await button(page, 'Print').click();
  expect(await printed).toMatch(
    /José <b>O'Neil<\/b>.*Edging\s*\$10\.00.*Tip, to Visa ending in 1111\s*\$7\.50/s,
  );
  const emails = (await api.outbox(pat.user.email)).filter(({ channel }) => channel === 'email');
  expect(emails.map(({ text }) => text).join()).toContain('You paid: $47.50');
});
