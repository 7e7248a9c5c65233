import { agree, button, calendarDay, confirmBooking, ordersOf, service } from '../support/booking.ts';
import { desktop, expect, test } from '../support/test.ts';

test("the browser's Back, Forward and reload follow the screens", async ({ page, api, signIn }) => {
  const pat = await api.aHomeowner();
  const order = await api.anOrder(pat);
  await signIn(pat, '/book');
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('button', { name: /Scheduled/ }).click();
  await expect(page).toHaveURL(`/orders/${order.id}`);

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Orders' })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Book', selected: true })).toBeVisible();
  await page.goForward();
  await page.goForward();
  await expect(button(page, 'Back')).toBeVisible();
  await page.reload();
  await expect(page.getByText(pat.yard.line1).filter({ visible: true }).first()).toBeVisible();
  await expect(page).toHaveURL(`/orders/${order.id}`);
});

test("the browser's Back retraces tabs that were visited twice, and their details", async ({
  api,
  openAs,
}) => {
  const pat = await api.aHomeowner();
  const order = await api.anOrder(pat);
  const page = await openAs(await api.signIn('agent'), '/office/orders', desktop);
  await page.getByRole('button', { name: pat.yard.line1 }).click();
  const steps = ['orders', `orders/${order.id}`];
  for (const name of ['Board', 'Team', 'Orders', 'Board']) {
    await page.getByRole('tab', { name }).click();
    steps.push(name.toLowerCase());
    await expect(page).toHaveURL(`/office/${steps.at(-1)}`);
  }
  for (const step of steps.slice(0, -1).reverse()) {
    await page.goBack();
    await expect(page.getByRole('tab', { name: step.split('/')[0], selected: true })).toBeVisible();
    await expect(button(page, 'Change date')).toBeVisible({ visible: step.includes(order.id) });
    await expect(page).toHaveURL(`/office/${step}`);
  }
});

test('leaving a changed form asks first, by a tab, a reload or Back', async ({ page, api, signIn }) => {
  await signIn(await api.signUp(), '/support/new');
  await page.getByLabel('Subject').fill('Half a thought');

  await page.getByRole('tab', { name: 'Orders' }).click();
  await agree(page, 'Keep editing');
  await expect(page.getByLabel('Subject')).toHaveValue('Half a thought');

  const browserQuestion = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await browserQuestion).dismiss();
  await expect(page.getByLabel('Subject')).toHaveValue('Half a thought');

  await button(page, 'Back').click();
  await agree(page, 'Discard');
  await expect(page).toHaveURL('/support');
});

test("no question or dialog stays over the screen that the browser's Back shows", async ({
  page,
  api,
  signIn,
}) => {
  await signIn(await api.signIn('agent'), '/office/orders');
  await page.getByRole('tab', { name: 'Board' }).click();
  await button(page, 'Rain out this day').click();
  await page.getByRole('dialog').waitFor();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await signIn(await api.signUp(), '/account');
  await button(page, /^Delete account/).click();
  await button(page, 'Delete my account').click();
  await page.getByRole('dialog').waitFor();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test("the browser's Back asks before it closes a detail's changed dialog", async ({ api, openAs }) => {
  const pat = await api.aHomeowner();
  const page = await openAs(await api.signIn('agent'), '/office/customers', desktop);
  await page.getByRole('searchbox').fill(pat.yard.line1);
  await page.getByRole('button', { name: pat.yard.line1 }).click();
  await expect(page.getByRole('heading', { name: pat.user.name })).toBeFocused();
  await button(page, 'Edit customer').click();
  const name = page.getByLabel('Name', { exact: true });
  await name.fill('Half a name');

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Discard your changes?' })).toBeFocused();
  await agree(page, 'Keep editing');
  await expect(page).toHaveURL(`/office/customers/${pat.user.id}`);
  await expect(name).toHaveValue('Half a name');
  await expect(name).toBeFocused();

  await page.goBack();
  await agree(page, 'Discard');
  await expect(page).toHaveURL('/office/customers');
  await expect(button(page, 'Edit customer')).toHaveCount(0);
});

test("narrowing the inbox keeps what is typed in its order's dialog", async ({ api, openAs }) => {
  const pat = await api.aHomeowner();
  const { id: orderId } = await api.aCompletedOrder(pat);
  const ticket = await api.post(pat, '/tickets', {
    category: 'quality',
    subject: 'A strip',
    message: 'Missed',
    orderId,
  });
  const page = await openAs(await api.signIn('agent'), `/office/inbox/${ticket.id}`, desktop);
  await button(page, 'Refund').click();
  await page.getByLabel('Reason').fill('Half a reason');
  await page.setViewportSize({ width: 600, height: 860 });
  await page.getByRole('tab', { name: 'Menu', includeHidden: true }).waitFor();
  await page.getByLabel('Reason').press('Escape');
  await agree(page, 'Discard');
  // The button that opened the dialog has gone with the room for it.
  await expect(page.getByRole('heading', { name: 'A strip' })).toBeFocused();
});

test('the steps of a booking keep the focus, and are gone once it is placed', async ({
  page,
  api,
  signIn,
}) => {
  const pat = await api.aHomeowner();
  await signIn(pat, `/book/${pat.yard.id}/mow/date`);
  await calendarDay(page, await api.dayAhead(pat.yard, 4)).click();
  await button(page, 'Review').press('Enter');
  await expect(page.getByRole('heading', { name: 'Review and confirm' })).toBeFocused();
  await page.reload();

  await api.setProcessor('decline');
  await button(page, 'Confirm').click();
  await page.getByRole('alert').first().waitFor();
  await expect(button(page, 'Confirm')).toBeFocused();

  await api.setProcessor('approve');
  await confirmBooking(page);
  await page.goBack();
  await expect(page).toHaveURL('/book');
  await service(page, 'Mowing').click();
  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'Done by when?' })).toBeFocused();
});

test("another role's address, or none at all, opens the first tab", async ({ page, api, signIn }) => {
  await signIn(await api.signUp(), '/office/board');
  await expect(page.getByText('Add your first yard')).toBeVisible();
  await expect(page).toHaveURL('/book');
});

test('a save that ends after its screen was left closes no other', async ({ page, api, signIn }) => {
  await signIn(await api.signUp(), '/account/profile');
  const slowLine = Promise.withResolvers();
  await page.route('**/api/me', (route) => slowLine.promise.then(() => route.continue()));
  await page.getByLabel('Name').fill('Pat Slow');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await button(page, 'Change password').click();

  slowLine.resolve();
  await expect(page.getByRole('status')).toContainText('Saved');
  await expect(page).toHaveURL('/account/password');
});

test('a refused form scrolls to a choice that was skipped', async ({ page, api, signIn }) => {
  await page.setViewportSize({ width: 390, height: 600 });
  await signIn(await api.signUp(), '/yards/new');
  const address = { 'Street address': '1 Alder Lane', City: 'Salem', State: 'OR', 'ZIP code': '97301' };
  for (const [label, text] of Object.entries(address)) await page.getByLabel(label).fill(text);
  await button(page, 'Continue').click();
  await expect(page.getByRole('radiogroup').getByRole('alert')).toBeInViewport();
});

test('a list keeps its place and its focus while one of its rows is open', async ({ page, api, signIn }) => {
  const pat = await api.aHomeowner();
  for (let count = 0; count < 16; count++) await api.anOrder(pat);
  await signIn(pat, '/orders');
  await page
    .getByRole('button', { name: /Scheduled/ })
    .first()
    .hover();
  await page.mouse.wheel(0, 900);
  const row = page.getByRole('button', { name: `Order ${(await ordersOf(api, pat))[9].number}` });
  await expect(row).toBeInViewport({ ratio: 1 });
  const place = await row.boundingBox();

  await row.press('Enter');
  await button(page, 'Get help').waitFor();
  await button(page, 'Back').press('Enter');
  await expect(row).toBeFocused();
  expect(await row.boundingBox()).toEqual(place);
});
