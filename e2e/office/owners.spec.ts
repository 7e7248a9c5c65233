import type { Session } from '@lawn/domain/types/user';
import { join } from 'node:path';
import { button, shown } from '../support/booking.ts';
import { desktop, expect, test } from '../support/test.ts';

test.use({ ...desktop, ownServer: 'owners' });

const icon = join(import.meta.dirname, '../../app/assets/favicon.png');

test('an owner pays a Mower, exports the books and takes on an agent who sees no pay', async ({
  page,
  api,
  signIn,
  openAs,
}) => {
  const owner = await api.signIn('agent');
  await api.call(owner, 'PUT', '/company', {
    name: 'Barton Lawns',
    phone: '512 555 0100',
    timeZone: 'America/Chicago',
  });
  const order = await api.aCompletedOrder(await api.aHomeowner());
  await api.advanceClock(24 * 7);

  await signIn(owner, '/office/prices');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add a logo').click();
  await (await choosing).setFiles(icon);
  await expect(page.getByRole('navigation').getByTestId('company-logo')).toBeVisible();
  await expect(page.getByRole('navigation')).toContainText('Barton Lawns(512) 555-0100');
  await expect(page).toHaveTitle('Prices and area · Barton Lawns');

  await page.getByRole('tab', { name: 'Reports' }).click();
  await button(page, 'Pay periods').click();
  await button(page, 'Mark as paid: Marco Reyes').click();
  await button(page, 'Mark as paid').click();
  await expect(page.getByRole('region', { name: 'Marco Reyes' })).toContainText('Paid');

  await page.goto('/office/books');
  const downloading = page.waitForEvent('download');
  await button(page, 'Download All orders as CSV').click();
  expect((await (await (await downloading).createReadStream()).toArray()).join('')).toContain(
    `${order.number},completed`,
  );

  await page.getByRole('tab', { name: 'Team' }).click();
  await button(page, 'Office staff').click();
  await button(page, 'Edit the refund limit').click();
  await page.getByLabel('Most that an agent may refund').fill('10');
  await button(page, 'Save').click();
  await button(page, 'Invite an agent').click();
  const email = 'cleo@example.com';
  await page.getByLabel('Name').fill('Cleo Park');
  await page.getByLabel('Email').fill(email);
  await button(page, 'Send invitation').click();
  await expect(shown(page, 'Cleo Park')).toBeVisible();

  await api.post(null, '/auth/otp', { email });
  const findCode = async () =>
    /\d{6}/.exec((await api.outbox(email)).map(({ subject }) => subject).join())?.[0];
  await expect.poll(findCode).toBeDefined();
  const cleo = await api.post<Session>(null, '/auth/otp', { email, code: await findCode() });
  const theirs = await openAs(cleo, '/office/reports', desktop);
  await expect(shown(theirs, 'Net taken')).toBeVisible();
  await expect(theirs.getByText(/Mower pay|Pay by Mower|Pay periods|CSV/)).toHaveCount(0);
  await theirs.goto('/office/pay');
  await expect(shown(theirs, 'For owners only')).toBeVisible();
  await theirs.goto(`/office/orders/${order.id}`);
  await button(theirs, 'Refund').click();
  await expect(theirs.getByText('Only an owner can refund more than $10.00 of one order.')).toBeVisible();
});

test('a customer with 30 yards has a short page that can be searched', async ({ page, api, signIn }) => {
  const customer = await api.aHomeowner();
  for (let house = 1; house < 30; house++) await api.aYard(customer, { line1: `${house} Birch Road` });
  await signIn(await api.signIn('agent'), `/office/customers/${customer.user.id}`);
  const cards = page.getByRole('button', { name: /^Edit \d+ / });
  await expect(page.getByLabel('Find one of 30 yards')).toBeVisible();
  await expect(cards).toHaveCount(3);
  await page.getByLabel('Find one of 30 yards').fill('27 birch');
  await expect(cards).toHaveCount(1);
  await expect(cards).toHaveAccessibleName('Edit 27 Birch Road');
});
