import { demoPassword } from '../support/DemoApi.ts';
import { button } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

const newestCode = async (api, email) => /\d{6}/.exec((await api.outbox(email))[0].text)[0];

test('someone who mistyped their email corrects it and confirms it', async ({ page, api, signIn }) => {
  const pat = await api.signUp();
  const email = `right.${pat.user.email}`;
  await signIn(pat, '/account');
  await button(page, /^Confirm your email/).click();
  await button(page, "That isn't my address").click();
  await page.getByLabel('New email').fill(email);
  await page.getByLabel('Current password').fill(demoPassword);
  await page.keyboard.press('Enter');

  await button(page, 'Send code').click();
  await expect(page.getByText(`We sent a code to ${email}`)).toBeVisible();
  await page.getByLabel('Code').fill(await newestCode(api, email));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: email })).toBeVisible();
  await expect(button(page, /^Confirm your email/)).toBeHidden();
});

test('details, notifications, a forgotten password and the language are changed in Account', async ({
  page,
  api,
  signIn,
}) => {
  const pat = await api.signUp();
  await signIn(pat, '/account');
  await page.getByRole('button', { name: pat.user.name }).click();
  await page.getByLabel('Phone').fill('512.555.0123');
  await api.call(pat, 'PATCH', '/me', { name: 'Pat Corrected' });
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: 'Pat Corrected' })).toBeVisible();
  await expect(page.getByRole('button', { name: '(512) 555-0123' })).toBeVisible();
  await page.getByRole('switch', { name: 'Notifications' }).click();

  await button(page, 'Change password').click();
  await page.getByLabel('Current password').fill('not it');
  await page.getByLabel('New password').fill('a better password');
  await button(page, 'Save password').click();
  await expect(page.getByText("That isn't your current password")).toBeVisible();
  await button(page, 'Forgot it? Email me a code').click();
  await expect(page.getByLabel('Code')).toBeVisible();
  await page.getByLabel('Code').fill(await newestCode(api, pat.user.email));
  await page.getByLabel('New password').fill('a better password');
  await button(page, 'Save password').click();

  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Cuenta' })).toBeVisible();
  const again = await api.post(null, '/auth/signin', {
    email: pat.user.email,
    password: 'a better password',
  });
  await expect
    .poll(() => api.get(again, '/me'))
    .toMatchObject({ phone: '+15125550123', notify: false, language: 'es' });
});

test('the public page leads through sign-in to deletion, which waits for an open order', async ({
  page,
  api,
}) => {
  const pat = await api.aHomeowner();
  const order = await api.anOrder(pat);
  await page.goto('/delete-account');
  await page.getByRole('link', { name: 'Continue to deletion' }).click();
  await button(page, 'Sign in').click();
  await page.getByLabel('Email').fill(pat.user.email);
  await page.getByLabel('Password', { exact: true }).fill(demoPassword);
  await page.keyboard.press('Enter');

  const deleteForGood = async () => {
    await button(page, 'Delete my account').click();
    await button(page, 'Delete for good').click();
  };
  await deleteForGood();
  await expect(page.getByRole('alert')).toContainText('You have an open order');
  await api.post(pat, `/orders/${order.id}/cancel`);
  await deleteForGood();

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(button(page, 'Sign up')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(pat.user.email);
  await expect(api.get(pat, '/me')).rejects.toThrow('401');
});
