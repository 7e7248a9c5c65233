import {
  agree,
  button,
  calendarDay,
  fillAddress,
  ledgerOf,
  openReview,
  saveCard,
  service,
  shown,
} from '../support/booking.ts';
import { completeJob, startEarly } from '../support/mowing.ts';
import { expect, test } from '../support/test.ts';

const demoBar = (page) => page.getByTestId('demo-bar');

test('a visitor signs up, adds a yard and a card, books, mows it as the Mower, and sees the card charged', async ({
  page,
  api,
}) => {
  const [email, password] = ['jose@example.com', 'a long password'];
  await page.goto('/');
  await button(page, 'Sign up').click();
  await page.getByLabel('Name').fill("José O'Neil-Nguyễn");
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign up').click();

  await button(page, 'Add a yard').click();
  await fillAddress(page, '418 Alder Lane');
  await button(page, 'Continue').click();
  await button(page, 'Save yard').click();
  await service(page, 'Mowing').click();
  await service(page, 'Edging').click();
  await button(page, 'Continue').click();
  // The soonest date puts it above other tests' jobs in the Mower's list.
  await calendarDay(page, await api.dayAhead({ timeZone: 'America/Los_Angeles' }, 2)).click();
  await button(page, 'Review').click();
  await button(page, /Add a card/).click();
  await saveCard(page, 'Visa');
  await button(page, 'Confirm').click();
  await expect(shown(page, 'Held on Visa 1111')).toBeVisible();

  await demoBar(page).getByRole('radio', { name: 'Mower' }).click();
  await button(page, /418 Alder Lane.*Mowing, edging · Small.*Planned for/).click();
  await startEarly(page);
  await completeJob(page, "José's card is charged $40.00.");

  const orderId = new URL(page.url()).pathname.split('/').at(-1);

  await demoBar(page).getByRole('radio', { name: 'Homeowner' }).click();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await button(page, /Completed/).click();
  await expect(shown(page, 'Charged to Visa 1111')).toBeVisible();
  expect(await ledgerOf(api, orderId)).toEqual(['submitted_for_settlement 4000']);
});

test('the demo bar declines a card, shows the mail about it, and changes account', async ({ page, api }) => {
  await openReview(page, api);

  await button(page, 'Demo controls').click();
  await page.getByRole('radio', { name: 'Decline' }).click();
  await expect(page.getByRole('radio', { name: 'Decline' })).toBeChecked();
  await agree(page, 'Close');
  await button(page, 'Confirm').click();
  await expect(shown(page, /Card declined, choose another card/)).toBeVisible();

  await button(page, 'Outbox').click();
  await expect(page.getByRole('dialog')).toContainText(/declined/i);
  await agree(page, 'Close');

  await button(page, 'Demo controls: Decline').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Agent' }).click();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('the demo bar never moves the page when it arrives', async ({ page }) => {
  await page.route('**/api/demo', (route) => setTimeout(() => void route.continue().catch(() => {}), 400));
  for (const launch of ['first', 'second']) {
    await page.goto('/');
    const heading = page.getByRole('heading').first();
    const before = await heading.boundingBox();
    await expect(page.getByTestId('demo-bar')).toBeVisible();
    expect(await heading.boundingBox(), `${launch} launch`).toEqual(before);
  }
});
