import { button, service, shown } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test('with no service picked, Continue is disabled and says why', async ({ page, api, signIn }) => {
  await signIn(await api.aHomeowner());
  await expect(button(page, 'Continue')).toBeDisabled();
  await button(page, 'Continue').click({ force: true });
  await expect(shown(page, 'Pick at least one service')).toBeVisible();

  await service(page, 'Blowing').click();
  await expect(button(page, 'Continue')).toBeEnabled();
  await expect(shown(page, 'Pick at least one service')).toBeHidden();
});
