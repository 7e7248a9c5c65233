import { addDays, weekdayOf } from '@lawn/domain/services/days';
import { formatDay } from '@lawn/domain/services/formats';
import { button, calendarDay, shown } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test('only the days on which a Mower can come are tinted and promised', async ({ page, api, signIn }) => {
  // The company is closed on Sundays, and a plan's visit has its own day and the two before.
  const owner = await api.aHomeowner({ avoidWeekdays: [1, 6] });
  const soon = await api.dayAhead(owner.yard, 7);
  const [monday, tuesday, wednesday] = [1, 2, 3].map((weekday) =>
    addDays(soon, 7 + weekday - weekdayOf(soon)),
  );
  const named = (day) => formatDay(day, 'en');
  const tintOf = (day) => calendarDay(page, day).locator('..');
  const untinted = 'rgba(0, 0, 0, 0)';
  await signIn(owner, '/book');
  await page.getByRole('checkbox', { name: 'Mowing' }).click();
  await button(page, /^Continue/).click();
  await page.getByRole('radio', { name: 'Weekly' }).click();

  await calendarDay(page, wednesday).click();
  await expect(shown(page, `We'll come ${named(tuesday)} to ${named(wednesday)}`)).toBeVisible();
  await expect(tintOf(tuesday)).not.toHaveCSS('background-color', untinted);
  await expect(tintOf(monday)).toHaveCSS('background-color', untinted);

  await calendarDay(page, tuesday).click();
  await expect(shown(page, `We'll come on ${named(tuesday)}`)).toBeVisible();

  await calendarDay(page, monday).click();
  const warning = shown(page, new RegExp(`^The first day that we can is ${named(tuesday)}`));
  await expect(warning).toBeVisible();
  await button(page, /^Review/).click();
  await expect(button(page, 'Confirm')).toBeVisible();
  await expect(warning).toBeVisible();
});
