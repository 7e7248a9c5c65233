import { expect, test } from '../support/test.ts';

test('a receipt shows the charge, the tip and the card, in the app, in print and by email', async ({
  page,
  api,
  signIn,
}) => {
  const pat = await api.aHomeowner({}, { name: "José <b>O'Neil</b>" });
  const { id } = await api.aCompletedOrder(pat, { services: ['mow', 'edge'] });
  await api.post(pat, `/orders/${id}/tip`, { amountCents: 500, paymentMethodId: pat.card.id });
  const printed = new Promise((resolve) => void page.exposeFunction('reportPrint', resolve));
  await page.addInitScript(() => (window.print = () => window.reportPrint(document.body.textContent)));

  await signIn(pat, `/orders/${id}`);
  await page.getByRole('button', { name: 'Receipt' }).click();
  await expect(page.getByText("José <b>O'Neil</b>")).toBeVisible();
  await expect(page.getByText('You paid').locator('..')).toContainText('$45.00');

  await page.getByRole('button', { name: 'Print' }).click();
  expect(await printed).toMatch(
    /José <b>O'Neil<\/b>.*Edging\s*\$10\.00.*Tip, to Visa ending in 1111\s*\$5\.00/s,
  );
  const emails = (await api.outbox(pat.user.email)).filter(({ channel }) => channel === 'email');
  expect(emails.map(({ text }) => text).join()).toContain('You paid: $45.00');
});
