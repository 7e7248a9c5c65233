import { addDays, weekdayOf } from '@lawn/domain/services/days';
import { expect, it } from 'vitest';
import { usePlans } from '../../../test/usePlans.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer({ replans: false });
const { aPlan, datesOf, days } = usePlans(t);

const standing = async (made) =>
  (await made.orders()).filter(({ status }) => status !== 'cancelled').map((order) => order.serviceByDate);

it('resumes by itself, in time for the first visit on or after the date', async () => {
  const made = await aPlan();
  const [until, first] = days(15, 17);
  const paused = await ok(made.act('pause', { until }));
  expect(paused).toMatchObject({ status: 'paused', pausedUntil: until });
  expect(datesOf(paused)).toEqual(days(17, 24, 31, 38));
  const { days: load } = await ok((await t.anAgent()).get('/office/expected-load'));
  expect(load.filter((day) => day.expectedCount > 0).map(({ day }) => day)).toEqual(days(17, 24));

  await t.advanceHours(11 * 24);
  expect([(await made.read()).status, await standing(made)]).toEqual(['paused', []]);
  await t.advanceHours(24);
  expect(await made.read()).toMatchObject({ status: 'active', pausedUntil: null });
  expect(await standing(made)).toEqual([first]);
});

it('keeps a booked visit that is due after the pause', async () => {
  const made = await aPlan({ serviceByDate: t.day(20) });
  await ok(made.act('pause', { until: t.day(10) }));
  expect((await made.orders()).map(({ status }) => status)).toEqual(['scheduled']);
  await t.advanceHours(10 * 24);
  expect(datesOf(await made.read())).toEqual(days(10, 17, 24, 31));
});

it('can be resumed sooner, or left paused for good', async () => {
  const made = await aPlan();
  await ok(made.act('pause', { until: t.day(20) }));
  expect(datesOf(await ok(made.act('resume')))).toEqual(days(3, 10, 17, 24));
  await ok(made.act('pause', { until: t.day(20) }));
  await ok(made.act('pause'));
  await t.advanceHours(30 * 24);
  expect(await made.read()).toMatchObject({ status: 'paused', pausedUntil: null, visits: [] });
});

it.each([0, -3, 400])('refuses a pause until %i days from now, and cancels nothing', async (offset) => {
  const made = await aPlan();
  expect(await made.act('pause', { until: t.day(offset) })).toMatchObject({ status: 400 });
  expect(await standing(made)).toEqual(days(3));
});

it.each([3, 4])('repeats every %i weeks', async (everyWeeks) => {
  expect(datesOf((await aPlan({ everyWeeks })).plan).slice(0, 2)).toEqual(days(3, 3 + 7 * everyWeeks));
});

it('moves later visits to her weekday, and sends the Mower on that day', async () => {
  await t.aMower();
  const made = await aPlan({ preferredWeekday: 4 });
  const [first, second, third] = datesOf(made.plan);
  expect([first, weekdayOf(second), third]).toEqual([t.day(3), 4, addDays(second, 7)]);
  while (t.day(5) < second) await t.advanceHours(24);
  expect((await made.orders())[1]).toMatchObject({ serviceByDate: second, plannedDate: second });
  expect((await made.customer.patch(made.path, { preferredWeekday: 0 })).status).toBe(400);
});
