import type { Page } from '@playwright/test';
import { openJob } from '../support/mowing.ts';
import { expect, test } from '../support/test.ts';

const offlineBanner = (page: Page) => page.getByText('Offline', { exact: true });
const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true }).first();
const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test.describe('reloaded with no connection', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the web app opens with orders, yards, cards and tickets that were never on screen', async ({
    page,
    context,
    api,
    signIn,
  }) => {
    const pat = await api.aHomeowner();
    const order = await api.anOrder(pat);
    await api.post(pat, '/chat', { body: 'The gate sticks' });
    await signIn(pat);
    await page.evaluate(() => navigator.serviceWorker.ready);
    for (const text of ['authorFirstName', 'earliestDate', 'last4', 'priceCents'])
      await expect.poll(() => stored(page)).toContain(text);

    await context.setOffline(true);
    await page.goto(`/orders/${order.id}`);
    await expect(shown(page, 'Held on Visa 1111')).toBeVisible();
    await expect(page.getByRole('tablist')).toHaveCSS('display', 'flex');
    for (const [tab, row, text] of [
      ['Orders', null, 'Scheduled'],
      ['Account', 'Yards', pat.yard.line1],
      ['Account', 'Payment methods', pat.card.last4],
      ['Support', /^Live chat/, 'We have your message'],
    ]) {
      await page.getByRole('tab', { name: tab }).click();
      if (row) await page.getByRole('button', { name: row }).click();
      await expect(shown(page, text)).toBeVisible();
      await expect(offlineBanner(page)).toBeVisible();
    }
  });
});

test("a Mower's jobs outlast a restart with the server out of reach, with the newest gate code, for 24 hours", async ({
  page,
  api,
}) => {
  const { owner, order } = await openJob(page, api, { gateNotes: 'Gate code 1357' });
  await expect.poll(() => stored(page)).toContain('Gate code 1357');
  await api.call(owner, 'PATCH', `/yards/${owner.yard.id}`, { gateNotes: 'Gate code 4821' });
  await page.goto(`/route?day=${order.plannedDate}`);
  await expect.poll(() => stored(page)).toContain('Gate code 4821');

  await page.route('**/api/**', (route) => route.abort());
  await page.goto(`/jobs/${order.id}`);
  await expect(shown(page, 'Gate code 4821')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Start/ })).toBeDisabled();

  await page.clock.setSystemTime(Date.now() + 25 * 3_600_000);
  await page.reload();
  await expect(shown(page, 'Not saved on this device yet')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain('Gate code 4821');
});

test('ten seconds with no answer counts as offline, and the app recovers by itself', async ({
  page,
  api,
  signIn,
}) => {
  await page.clock.install();
  await page.route('**/api/{yards,health}*', (route) =>
    route.request().isNavigationRequest() ? route.continue() : undefined,
  );
  const asked = page.waitForRequest('**/api/yards*');
  await signIn(await api.signUp());
  await asked;

  await page.clock.fastForward(5000);
  await expect(offlineBanner(page)).toBeHidden();
  await page.clock.fastForward(5000);
  await expect(offlineBanner(page)).toBeVisible();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.clock.fastForward(3000);
  await expect(page.getByText('Add your first yard')).toBeVisible();
  await expect(offlineBanner(page)).toBeHidden();
});

test('signing out with no connection ends the session once there is one', async ({
  page,
  context,
  api,
  signIn,
}) => {
  const pat = await api.signUp();
  await signIn(pat, '/account');
  await expect(shown(page, pat.user.email)).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign up' })).toBeVisible();
  await api.get(pat, '/me');

  await context.setOffline(false);
  await expect(() => expect(api.get(pat, '/me')).rejects.toThrow('401')).toPass();
});
