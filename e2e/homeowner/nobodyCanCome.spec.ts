import { addDays, weekdayOf } from '@lawn/domain/services/days';
import { formatDay } from '@lawn/domain/services/formats';
import { agree, button, shown } from '../support/booking.ts';
import { desktop, expect, test } from '../support/test.ts';

test.use({ ownServer: 'time off' });

test('when the only Mower is off, nobody is told that he is coming', async ({
  page,
  api,
  signIn,
  openAs,
}) => {
  const [agent, mower, owner] = [
    await api.signIn('agent'),
    await api.signIn('mower'),
    await api.aHomeowner(),
  ];
  const order = await api.anOrder(owner);
  const today = await api.dayAhead(owner.yard, 0);
  const back = addDays(today, 15 - weekdayOf(today));
  const mowerPath = `/mowers/${mower.user.id}`;
  await api.post(agent, `${mowerPath}/time-off`, { firstDay: addDays(today, 1), lastDay: addDays(back, -1) });
  await api.advanceClock(0);
  const [by, backDay] = [order.serviceByDate, back].map((day) => formatDay(day, 'en'));

  await test.step('her order says so, and the calendar warns of the same', async () => {
    await signIn(owner, `/orders/${order.id}`);
    await expect(shown(page, `We can't come by ${by}`)).toBeVisible();
    await expect(button(page, /^Cancel/)).toBeVisible();
    await button(page, 'Change date').click();
    await expect(shown(page, new RegExp(`^The first day that we can is ${backDay}`))).toBeVisible();
    await api.call(agent, 'PATCH', mowerPath, { minutesPerDay: 60 });
    await page.goto(`/book/${owner.yard.id}/mow-weed_eat-edge/review?date=${back}`);
    await expect(shown(page, /^That day is fully booked/)).toBeVisible();
  });

  await test.step('On my way for that day asks first', async () => {
    const phone = await openAs(mower, `/jobs/${order.id}`);
    await button(phone, 'On my way').click();
    await expect(shown(phone, 'Going there today?')).toBeVisible();
    await agree(phone, 'Not now');
    expect((await api.get(owner, `/orders/${order.id}`)).onMyWayAt).toBeNull();
    await button(phone, 'On my way').click();
    await agree(phone, 'Tell Pat');
    await expect(shown(phone, 'Pat knows you are on your way')).toBeVisible();
  });

  await test.step('the office sees the cause, and moves it to today', async () => {
    const office = await openAs(agent, `/office/orders/${order.id}`, desktop);
    await expect(shown(office, new RegExp(`^Nobody can come by ${by}, because of time off`))).toBeVisible();
    await button(office, /^Move job|^Assign/)
      .first()
      .click();
    await office.getByRole('radio', { name: formatDay(addDays(today, 1), 'en', 'long') }).click();
    await expect(shown(office, /Has time off/)).toBeVisible();
    await office.getByRole('radio', { name: formatDay(today, 'en', 'long') }).click();
    await agree(office, 'Move job');
    await expect(office.getByRole('dialog')).toBeHidden();
    const [latest] = await api.outbox(owner.user.email);
    expect(latest.subject).toBe(`We're coming on ${formatDay(today, 'en', 'long')}`);
  });
});
