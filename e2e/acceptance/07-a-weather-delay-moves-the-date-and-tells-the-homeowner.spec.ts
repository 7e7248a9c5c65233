import { daysBetween } from '@lawn/domain/services/days';
import { formatDay } from '@lawn/domain/services/formats';
import { agree, button, ledgerOf, shown } from '../support/booking.ts';
import { openJob } from '../support/mowing.ts';
import { expect, test } from '../support/test.ts';

test('Weather delay makes the order Rescheduled, at most three days later, and tells the homeowner', async ({
  page,
  api,
  signIn,
}) => {
  const { owner, order } = await openJob(page, api);
  await expect(shown(page, 'Scheduled')).toBeVisible();

  await button(page, 'Weather delay').click();
  await page.getByLabel('Note for the customer').fill('Standing water by the fence');
  await agree(page, 'Delay job');

  await expect(shown(page, 'Delayed by weather')).toBeVisible();
  const delayed = await api.get(owner, `/orders/${order.id}`);
  const newDate = formatDay(delayed.serviceByDate, 'en');
  expect(delayed).toMatchObject({ status: 'rescheduled', rescheduleCount: 1 });
  expect([1, 2, 3]).toContain(daysBetween(order.serviceByDate, delayed.serviceByDate));
  expect(await ledgerOf(api, order.id)).toEqual(['authorized 3000']);
  const told = (await api.outbox(owner.user.email)).filter(({ subject }) => /weather/i.test(subject));
  expect(told.map(({ channel }) => channel).sort()).toEqual(['email', 'push']);
  expect(told[0].text).toContain(newDate);

  await signIn(owner, `/orders/${order.id}`);
  await expect(shown(page, 'Rescheduled').first()).toBeVisible();
  await expect(shown(page, /Standing water by the fence/).first()).toBeVisible();
});
