import { button, service } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test('Space and Enter each press a control once, in any role', async ({ page, api, signIn }) => {
  await signIn(await api.aHomeowner());
  const mowing = service(page, 'Mowing');
  await mowing.press('Space');
  await expect(mowing).toBeChecked();
  await mowing.press('Enter');
  await expect(mowing).not.toBeChecked();

  await page.getByRole('tab', { name: 'Orders' }).press('Space');
  await expect(page.getByRole('heading', { level: 1, name: 'Orders' })).toBeVisible();
  await button(page, 'Book').press('Enter');
  await expect(mowing).toBeVisible();
});

test('a control shows the pointer and the press, unless it is disabled', async ({ page, api, signIn }) => {
  await signIn(await api.aHomeowner());
  for (const [control, filter, opacity] of [
    [button(page, 'Continue'), 'none', '1'],
    [service(page, 'Mowing'), 'brightness(0.97)', '0.65'],
  ] as const) {
    await control.hover();
    await page.mouse.down();
    await expect(control).toHaveCSS('filter', filter);
    await expect(control).toHaveCSS('opacity', opacity);
    await page.mouse.up();
    await expect(control).toHaveCSS('opacity', '1');
  }
});
