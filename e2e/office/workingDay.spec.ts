import { formatDay } from '@lawn/domain/services/formats';
import type { Page } from '@playwright/test';
import { agree, button, shown } from '../support/booking.ts';
import { desktop, expect, test } from '../support/test.ts';

// These change the staff and move the clock. They are in one file so that they share one server.
test.use({ ownServer: 'office', ...desktop });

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
  expect(await api.outbox('jose@example.com')).not.toEqual([]);

  await press(page, 'Edit Mower');
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByLabel('Hours a day').fill('20');
  await page.getByLabel('Pay share').fill('62,5%');
  await press(page, 'Save');
  await expect(page.getByText('Enter 1 to 16 hours')).toBeVisible();
  await page.getByLabel('Hours a day').fill('7.5');
  // Another agent's change, made while this form is open, must outlast it.
  await api.call(agent, 'PATCH', `/mowers/${page.url().split('/').at(-1)}`, { phone: '5125550188' });
  await press(page, 'Save');
  await expect(page.getByText('(512) 555-0188')).toBeVisible();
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
  const place = await days.nth(2).boundingBox();
  await days.nth(0).click();
  expect(await days.nth(2).boundingBox()).toEqual(place);
  await days.nth(2).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Add time off' }).click();
  await expect(page.getByText('Off today').first()).toBeVisible();
  await press(page, /^Remove time off: .* – /);
  await expect(page.getByText('None coming up.')).toBeVisible();

  await press(page, 'Deactivate');
  await expect(page.getByText('Deactivate José O’Neil-Nguyễn?')).toBeVisible();
  await press(page, 'Deactivate');
  await expect(page.getByRole('button', { name: 'Reactivate' })).toBeVisible();

  await page.getByRole('navigation').getByText('Audit trail').click();
  await expect(button(page, /Mon – Fri · 7 h 30 min · 62.5% of each job/).first()).toBeVisible();
});

test('an agent moves a job, replans, and rains its day out', async ({ page, api, signIn }) => {
  const agent = await api.signIn('agent');
  await api.post(agent, '/mowers', { name: 'Noor Haddad', email: 'noor@example.com' });
  const owner = await api.aHomeowner();
  const serviceByDate = await api.dayAhead(owner.yard, 4);
  const order = await api.anOrder(owner, { serviceByDate });
  const read = () => api.get(agent, `/orders/${order.id}`);

  await api.advanceClock(0.1);

  await signIn(agent, `/office/board?day=${(await read()).plannedDate}`);
  await press(page, /1 stop/);
  await press(page, `1 · ${owner.yard.line1}`);
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('Marco Reyes');
  await press(page, 'Move job');
  await dialog.getByRole('radio', { name: formatDay(serviceByDate, 'en', 'long') }).click();
  await dialog.getByRole('radio', { name: 'Noor Haddad' }).click();
  await press(page, 'Move job');
  await expect(page.getByText(`Moved to Noor on ${formatDay(serviceByDate, 'en')}`)).toBeVisible();

  await press(page, 'Replan');
  await expect(page.getByText('0 of 1 jobs changed day or Mower')).toBeVisible({ timeout: 20_000 });
  await page.getByRole('radio', { name: `${formatDay(serviceByDate, 'en', 'long')}, 1 job` }).click();
  await expect(page.getByRole('button', { name: /Noor Haddad.*1 stop/ })).toBeVisible();
  await expect(page.getByText('0 of 1 jobs')).toBeHidden();

  await press(page, 'Rain out this day');
  await expect(dialog).toContainText('1 customer gets one notice');
  await page.getByLabel('Note for customers').fill('Storms all day');
  await press(page, 'Rain out and tell customers');
  await expect(page.getByText('Nothing more is planned on this day.')).toBeVisible();
  expect(await read()).toMatchObject({ status: 'rescheduled', weatherNote: 'Storms all day' });

  await expect(button(page, 'Rain out this day')).toBeHidden();
  const mowerId = (await api.signIn('mower')).user.id;
  const moveBack = api.post(agent, `/orders/${order.id}/assign`, { mowerId, plannedDate: serviceByDate });
  await expect(moveBack).rejects.toThrow('day_rained_out');
});

test('a flag offers what resolves it, and several can be cleared at once', async ({ page, api, signIn }) => {
  const [agent, mower] = [await api.signIn('agent'), await api.signIn('mower')];
  const debtor = await api.aHomeowner();
  const unpaid = await api.anOrder(debtor, { serviceByDate: await api.dayAhead(debtor.yard, 25) });
  await api.advanceClock(8 * 24);
  await api.setProcessor('decline');
  for (const action of ['start', 'complete']) await api.post(mower, `/orders/${unpaid.id}/${action}`);
  await api.setProcessor('approve');
  const critic = await api.aHomeowner();
  for (const stars of [1, 2, 2])
    await api.post(critic, `/orders/${(await api.aCompletedOrder(critic)).id}/rating`, { stars });

  await signIn(agent, `/office/customers/${debtor.user.id}`);
  await button(page, `Open order ${unpaid.number}`).click();
  await button(page, 'Write off').click();
  await page.getByLabel('Reason', { exact: true }).fill('Moved away');
  await agree(page, 'Write off');
  await expect(shown(page, 'Written off').first()).toBeVisible();
  await expect(shown(page, '$30.00 was written off: Moved away')).toBeVisible();
  await expect(shown(page, 'Payment due')).toBeHidden();

  await page.goto('/office/attention?flag=low_rating');
  await button(page, /^Pat Rivera/)
    .first()
    .click();
  await button(page, 'Clear the flag: Low rating').click();
  await agree(page, 'Clear the flag');
  await expect(button(page, /^Pat Rivera #/)).toHaveCount(2);
  await button(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await button(page, 'Clear 2 flags').click();
  await agree(page, 'Clear 2 flags');
  await expect(shown(page, 'All clear')).toBeVisible();
  expect((await api.get(agent, '/office/counts')).ordersByFlag.low_rating).toBeUndefined();
});

test('Back from one detail after another shows the list, with the focus on the last row', async ({
  page,
  api,
  signIn,
}) => {
  await signIn(await api.signIn('agent'), '/office/team');
  const mower = await api.signIn('mower');
  const firstRow = page.getByRole('button', { name: mower.user.name });
  await firstRow.click();
  await press(page, 'Invite a Mower');
  await page.getByLabel('Name', { exact: true }).fill('Nico Next');
  await page.getByLabel('Email').fill('nico.next@example.com');
  await press(page, 'Send invitation');
  await expect(page.getByRole('heading', { name: 'Nico Next' })).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/office/team');

  await firstRow.click();
  await expect(page.getByRole('heading', { name: mower.user.name })).toBeFocused();
  const lastRow = page.getByRole('button', { name: 'Nico Next' });
  await lastRow.click();
  await expect(page.getByRole('heading', { name: 'Nico Next' })).toBeFocused();
  await page.goBack();
  await expect(lastRow).toBeFocused();
});
