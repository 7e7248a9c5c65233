import { formatDay } from '@lawn/domain/services/formats';
import type { Page } from '@playwright/test';
import { desktop, expect, test } from '../support/test.ts';

test.use({ ownServer: 'dispatch', ...desktop });

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();

test('an agent invites a Mower, sets how they work, and gives them time off', async ({
  page,
  api,
  signIn,
}) => {
  const agent = await api.signIn('agent');
  await signIn(agent, '/office/team');
  await press(page, 'Invite a Mower');
  await page.getByLabel('Name').fill('José O’Neil-Nguyễn');
  await page.getByLabel('Email').fill(' Jose@Example.com');
  await press(page, 'Send invitation');
  await expect(page.getByRole('heading', { name: 'José O’Neil-Nguyễn' })).toBeVisible();
  await expect.poll(async () => (await api.outbox('jose@example.com')).length).toBeGreaterThan(0);

  await press(page, 'Edit Mower');
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByLabel('Hours a day').fill('20');
  await page.getByLabel('Pay share').fill('62,5%');
  await press(page, 'Save');
  await expect(page.getByText('Enter 1 to 16 hours')).toBeVisible();
  await page.getByLabel('Hours a day').fill('7.5');
  await press(page, 'Save');
  for (const shown of ['Mon – Fri', '7 h 30 min', '62.5% of each job']) {
    await expect(page.getByText(shown, { exact: true })).toBeVisible();
  }

  await press(page, 'Set the base');
  await page.getByLabel('Street address').fill('90 Pecan Street');
  await page.getByLabel('City').fill('Austin');
  await page.getByLabel('State').fill('Texas');
  await page.getByLabel('ZIP code').fill('78704');
  await press(page, 'Find on the map');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Change the base' })).toBeVisible();

  await press(page, 'Add time off');
  const days = page.getByRole('dialog').getByRole('radio', { disabled: false });
  await days.nth(0).click();
  await days.nth(2).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Add time off' }).click();
  await expect(page.getByText('Off today').first()).toBeVisible();
  await press(page, /^Remove time off: .* – /);
  await expect(page.getByText('None coming up.')).toBeVisible();

  await press(page, 'Deactivate');
  await expect(page.getByText('Deactivate José O’Neil-Nguyễn?')).toBeVisible();
  await press(page, 'Deactivate');
  await expect(page.getByRole('button', { name: 'Reactivate' })).toBeVisible();
});

test('an agent moves a job, replans, and rains its day out', async ({ page, api, signIn }) => {
  const agent = await api.signIn('agent');
  await api.post(agent, '/mowers', { name: 'Noor Haddad', email: 'noor@example.com' });
  const owner = await api.aHomeowner();
  const serviceByDate = await api.dayAhead(owner.yard, 4);
  const order = await api.anOrder(owner, { serviceByDate });
  const read = () => api.get(agent, `/orders/${order.id}`);
  await expect.poll(async () => (await read()).plannedDate).not.toBeNull();
  await api.advanceClock(0.1);

  await signIn(agent, `/office/board?day=${(await read()).plannedDate}`);
  await press(page, /1 stop/);
  await press(page, `1 · ${owner.yard.line1}`);
  await press(page, 'Move job');
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('radio', { name: formatDay(serviceByDate, 'en', 'long') }).click();
  await dialog.getByRole('radio', { name: 'Noor Haddad' }).click();
  await press(page, 'Move job');
  await expect(page.getByText(`Moved to Noor on ${formatDay(serviceByDate, 'en')}`)).toBeVisible();

  await press(page, 'Replan');
  await expect(page.getByText('0 of 1 jobs changed day or Mower')).toBeVisible({ timeout: 20_000 });
  await page.getByRole('radio', { name: `${formatDay(serviceByDate, 'en', 'long')}, 1 job` }).click();
  await expect(page.getByRole('button', { name: /Noor Haddad.*1 stop/ })).toBeVisible();

  await press(page, 'Rain out this day');
  await expect(dialog).toContainText('1 customer gets one notice');
  await page.getByLabel('Note for customers').fill('Storms all day');
  await press(page, 'Rain out and tell customers');
  await expect(page.getByText('Nothing more is planned on this day.')).toBeVisible();
  expect(await read()).toMatchObject({ status: 'rescheduled', weatherNote: 'Storms all day' });
});
