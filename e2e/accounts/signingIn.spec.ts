import type { Page } from '@playwright/test';
import { demoPassword } from '../support/DemoApi.ts';
import { button } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function signInByForm(page: Page, email: string, password = demoPassword) {
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(email);
  await page.keyboard.press('Enter');
  await page.keyboard.type(password);
  await page.keyboard.press('Enter');
}

test('a link waits through a wrong password and a sloppy email, then opens with Back working', async ({
  page,
  api,
}) => {
  const pat = await api.aHomeowner();
  const order = await api.anOrder(pat);
  await page.goto(`/orders/${order.id}`);

  await signInByForm(page, ` ${pat.user.email.toUpperCase()} `, 'not the password');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await field(page, 'Password').fill(demoPassword);
  await page.keyboard.press('Enter');

  await expect(page.getByText(pat.yard.line1).filter({ visible: true }).first()).toBeVisible();
  await expect(page).toHaveURL(`/orders/${order.id}`);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/orders');
});

test('a forgotten password is replaced with a code pasted as "123 456", after a reload', async ({
  page,
  api,
}) => {
  const { user } = await api.signUp();
  await page.goto('/sign-in');
  await field(page, 'Email').fill(user.email);
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeFocused();
  await page.reload();

  const [, first, last] = /\b(\d{3}) ?(\d{3})\b/.exec((await api.outbox(user.email))[0].text);
  await field(page, 'Code').fill(`${first} ${last}`);
  await button(page, 'Sign in').click();
  await field(page, 'New password').fill('a brand new one');
  await button(page, 'Save password').click();

  await expect(page.getByText('Add your first yard')).toBeVisible();
  await api.post(null, '/auth/signin', { email: user.email, password: 'a brand new one' });
});

test('after signing out and in as someone else, nothing of the first account shows and its session is over', async ({
  page,
  api,
  signIn,
}) => {
  const [pat, sam] = [await api.aHomeowner(), await api.signUp({ name: 'Sam Okafor' })];
  await api.anOrder(pat);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));

  await signIn(pat, '/orders');
  await expect.poll(stored).toContain(pat.yard.line1);
  await page.getByRole('tab', { name: 'Account' }).click();
  await button(page, 'Sign out').click();
  await signInByForm(page, sam.user.email);

  await expect(page.getByText('Add your first yard')).toBeVisible();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByText('No orders yet')).toBeVisible();
  for (const trace of [pat.yard.line1, pat.user.email, pat.user.id, pat.token])
    expect((await page.content()) + (await stored())).not.toContain(trace);

  // A device belongs to its session, and the server drops them together.
  await expect(api.get(pat, '/me')).rejects.toThrow('401');
});

test("a tab that learns of its sign-out late leaves the next person's session alone", async ({
  page,
  api,
  signIn,
}) => {
  const [pat, sam] = [await api.signUp(), await api.signUp()];
  const held = Promise.withResolvers();
  await page.route(/\/api\/(?!health|demo)/, (route) => held.promise.then(() => route.continue()));
  await signIn(pat, '/book');
  await page.getByRole('tab', { name: 'Book' }).waitFor();
  const second = await page.context().newPage();
  await second.goto('/account');
  await button(second, 'Sign out').click();
  await signInByForm(second, sam.user.email);
  await second.getByRole('tab', { name: 'Book' }).waitFor();

  held.resolve();
  await button(page, 'Sign up').waitFor();
  await second.goto('/book');
  await expect(second.getByText('Add your first yard')).toBeVisible();
});

test('each tab of the demo can play its own part', async ({ page, api, signIn }) => {
  await signIn(await api.signIn('mower'));
  const second = await page.context().newPage();
  await second.goto('/');
  await second.getByRole('radio', { name: 'Homeowner' }).click();
  await second.getByRole('tab', { name: 'Book' }).waitFor();
  const earnings = page.waitForResponse('**/api/earnings*');
  await page.getByRole('tab', { name: 'Earnings' }).click();
  expect((await earnings).ok()).toBe(true);
});
