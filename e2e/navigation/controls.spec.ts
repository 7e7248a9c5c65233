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

test('a key that is held down presses once', async ({ page, api, signIn }) => {
  await signIn(await api.aHomeowner());
  const mowing = service(page, 'Mowing');
  await mowing.focus();
  for (const [key, checked] of [
    ['Enter', true],
    ['Space', false],
  ] as const) {
    for (let count = 0; count < 4; count++) await page.keyboard.down(key);
    await page.keyboard.up(key);
    await expect(mowing).toBeChecked({ checked });
  }
});

test('Tab goes round a dialog in both directions, and a click outside closes it', async ({
  page,
  api,
  signIn,
}) => {
  const pat = await api.aHomeowner();
  await api.anOrder(pat);
  await signIn(pat, '/support/new');
  const opener = button(page, /^Order \(optional\)/);
  await opener.press('Enter');
  const dialog = page.getByRole('dialog');
  const [title, close] = [dialog.getByRole('heading'), button(page, 'Close')];
  const [first, last] = [dialog.getByRole('radio').first(), dialog.getByRole('radio').last()];
  await expect(dialog.getByRole('radio')).toHaveCount(2);
  // The title takes the focus a frame after the dialog opens, which only a test is quick enough to beat.
  await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => setTimeout(done))));
  await expect(title).toBeFocused();
  for (const [key, round] of [
    ['Tab', [close, first, last, title]],
    ['Shift+Tab', [last, first, close, title]],
  ] as const)
    for (const stop of round) {
      await page.keyboard.press(key);
      await expect(stop).toBeFocused();
    }

  await page.mouse.click(20, 80);
  await expect(opener).toBeFocused();
});

test('a tick shows in a high-contrast theme', async ({ page, api, signIn }) => {
  await page.emulateMedia({ forcedColors: 'active' });
  await signIn(await api.aHomeowner());
  await service(page, 'Mowing').click();
  const mark = service(page, 'Mowing').locator('> :first-child');
  await expect(mark).toHaveCSS('background-color', 'rgb(31, 107, 58)');
});
