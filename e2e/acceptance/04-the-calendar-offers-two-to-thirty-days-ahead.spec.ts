import { button, calendarDay, service } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test('tomorrow and the 31st day cannot be picked, and the second day can', async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  const day = async (daysAhead: number) => calendarDay(page, await api.dayAhead(owner.yard, daysAhead));
  await signIn(owner);
  await service(page, 'Mowing').click();
  await button(page, 'Continue').click();

  for (const outside of [await day(1), await day(31)]) {
    await expect(outside).toBeDisabled();
    await outside.click({ force: true });
    await expect(button(page, 'Review')).toBeDisabled();
  }
  await expect(page.getByTestId(/^day-/).and(page.getByRole('radio', { disabled: false }))).toHaveCount(29);

  await (await day(2)).click();
  await expect(await day(2)).toBeChecked();
  await expect(button(page, 'Review')).toBeEnabled();
});
