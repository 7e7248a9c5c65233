import { formatDay } from '@lawn/domain/services/formats';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { useDispatch } from '../../../../test/useDispatch.ts';
import { ok } from '../../../../test/useTestServer.ts';
import { timeOff } from '../../../types/tables/dispatch.ts';
import { orders } from '../../../types/tables/orders.ts';
import { notify } from '../../notifications/notify.ts';
import { readOutbox } from '../../notifications/readOutbox.ts';

// Each test starts on a Monday, which is day 0.
const d = useDispatch();
const { t } = d;
const named = (offset) => formatDay(t.day(offset), 'en', 'long');
const takeOff = (mower, first, last) =>
  ok(d.agent.post(`/mowers/${mower.id}/time-off`, { firstDay: t.day(first), lastDay: t.day(last) }));
const rainOut = (offset, body = {}) => ok(d.agent.post(`/rain-outs/${t.day(offset)}`, body));
const lastMail = async ({ email }) =>
  (await readOutbox(t.deps.db, email)).find(({ channel }) => channel === 'email');
let invited = 0;
const invite = (profile = {}) =>
  ok(d.agent.post('/mowers', { name: 'Dee', email: `dee${++invited}@example.com`, ...profile }));

describe('a span that nobody works', () => {
  test('the job takes the first worked day after it, and its customer hears so once', async () => {
    const mower = await t.aMower();
    const job = await d.aJob({ by: 3 });
    await takeOff(mower, 0, 5);
    expect(await d.read(job)).toMatchObject({
      mowerId: mower.id,
      plannedDate: t.day(7),
      serviceByDate: t.day(3),
      flags: ['no_fit'],
      noFitCauses: ['time_off'],
    });
    const mail = await lastMail(job.customer);
    expect(mail.subject).toBe(`We can't come by ${formatDay(t.day(3), 'en')}`);
    expect(mail.text).toContain(named(7));
    expect(mail.text).toContain('Change date or cancel');
    expect(await ok(job.customer.get(`/orders/${job.id}`))).not.toHaveProperty('noFitCauses');

    const monday = named(7);
    for (let day = 0; day < 7; day++) await d.advanceTo(t.day(day && 1), 19);
    expect(await d.mailTo(job.customer, /can't come/)).toHaveLength(1);
    expect(await d.mailTo(job.customer, /coming/)).toEqual([`We're coming on ${monday}`]);
    expect((await d.read(job)).noFitCauses).toEqual(['time_off']);
  });

  test('with Notifications off she still hears, but is named no day that could change unheard', async () => {
    const mower = await t.aMower();
    const job = await d.aJob({ by: 3 });
    await ok(job.customer.patch('/me', { notify: false }));
    await takeOff(mower, 0, 5);
    expect((await d.read(job)).plannedDate).toBe(t.day(7));
    const mail = await lastMail(job.customer);
    expect(mail.subject).toBe(`We can't come by ${formatDay(t.day(3), 'en')}`);
    expect(mail.text).toContain('look in your order');
    expect(mail.text).not.toContain(named(7));
  });

  test('a booking is not promised its date', async () => {
    await takeOff(await t.aMower(), 0, 5);
    const { customer } = await d.aJob({ by: 3 });
    expect(await d.mailTo(customer, /done by/)).toEqual([]);
    expect(await d.mailTo(customer, /booked, but|can't come/)).toHaveLength(2);
  });

  test('a newly invited Mower brings it back in time, and its customer is told', async () => {
    const mower = await t.aMower();
    const job = await d.aJob({ by: 3 });
    await takeOff(mower, 0, 5);
    await t.settle();
    const dee = await invite({ weekdays: [3] });
    expect(await d.read(job)).toMatchObject({ mowerId: dee.id, plannedDate: t.day(2), flags: [] });
    expect((await lastMail(job.customer)).subject).toBe(`We're coming on ${named(2)}`);
  });

  test('the office may move it to today, to a Sunday or past its span, but not into time off or a rain-out', async () => {
    const mower = await t.aMower();
    await takeOff(mower, 1, 5);
    await rainOut(9);
    const job = await d.aJob({ by: 3 });
    const options = await ok(d.agent.get(`/orders/${job.id}/move-options`));
    expect([options.days[0].day, options.days.at(-1).day]).toEqual([t.day(), t.day(13)]);
    expect(options.mowers[0].timeOffDays).toEqual([1, 2, 3, 4, 5].map(t.day));

    const moveTo = (offset) =>
      d.agent.post(`/orders/${job.id}/assign`, { mowerId: mower.id, plannedDate: t.day(offset) });
    expect((await moveTo(2)).body.error.code).toBe('mower_is_away');
    expect((await moveTo(9)).body.error.code).toBe('day_rained_out');
    for (const offset of [12, 6, 0]) {
      await ok(moveTo(offset));
      await d.replan();
      expect(await d.read(job)).toMatchObject({ plannedDate: t.day(offset), flags: [] });
      const { subject, text } = await lastMail(job.customer);
      expect(subject + text).toContain(named(offset));
    }
  });

  test('a job that is in time is not made late by choosing a Mower who is away', async () => {
    await t.aMower();
    const away = await t.aMower();
    await takeOff(away, 0, 5);
    const job = await d.aJob();
    const reply = await d.agent.post(`/orders/${job.id}/assign`, { mowerId: away.id });
    expect(reply.body.error.code).toBe('mower_has_no_day');
  });
});

describe('no worked day at all', () => {
  test('a yard that avoids every worked weekday has no day until it opens one', async () => {
    await t.aMower({ weekdays: [2, 3] });
    const job = await d.aJob({ yard: { avoidWeekdays: [2] } });
    const avoid = (avoidWeekdays) => ok(job.customer.patch(`/yards/${job.yardId}`, { avoidWeekdays }));
    await avoid([2, 3]);
    expect(await d.read(job)).toMatchObject({
      mowerId: null,
      hasNoDay: true,
      plannedDate: null,
      flags: ['no_fit'],
      noFitCauses: ['avoided', 'day_off'],
    });
    await d.replan();
    expect(await d.mailTo(job.customer, /can't come/)).toHaveLength(1);
    expect((await lastMail(job.customer)).text).toContain('no day for it yet');

    await avoid([3]);
    expect(await d.read(job)).toMatchObject({ plannedDate: t.day(1), flags: [] });
    expect((await lastMail(job.customer)).subject).toBe(`We're coming on ${named(1)}`);
  });

  test('a told day is taken back when the last Mower leaves', async () => {
    const mower = await t.aMower({ weekdays: [2] });
    const job = await d.aJob();
    await d.advanceTo(t.day(), 19);
    await ok(d.agent.post(`/mowers/${mower.id}/deactivate`, {}));
    await notify(t.deps, { userId: job.customerId, notice: { kind: 'dayAnnounced', orderId: job.id } });
    expect(await d.read(job)).toMatchObject({ plannedDate: null, flags: ['no_mower'] });
    expect(await d.mailTo(job.customer, /coming/)).toHaveLength(1);
    expect((await lastMail(job.customer)).text).toContain('no day for it yet');
  });
});

describe('full days', () => {
  test('the Mower who is there is overfilled, and a new one takes the told day over', async () => {
    const sick = await t.aMower();
    const cover = await t.aMower({ base: { lat: 30.3, lng: -97.75 }, weekdays: [2], minutesPerDay: 70 });
    const jobs = [
      await d.assign(await d.aJob(), sick, t.day(1)),
      await d.assign(await d.aJob(), sick, t.day(1)),
    ];
    await d.advanceTo(t.day(), 19);
    await takeOff(sick, 1, 5);
    const after = [await d.read(jobs[0]), await d.read(jobs[1])];
    for (const job of after) expect(job).toMatchObject({ mowerId: cover.id, plannedDate: t.day(1) });
    const overfilled = after.find(({ flags }) => flags.includes('no_fit'));
    expect(overfilled.noFitCauses).toEqual(['full']);

    const dee = await invite();
    expect(await d.read(overfilled)).toMatchObject({ mowerId: dee.id, plannedDate: t.day(1), flags: [] });
  });

  test('the calendar is told which days are off or full', async () => {
    const mower = await t.aMower({ minutesPerDay: 80 });
    await takeOff(mower, 2, 2);
    await rainOut(3);
    const { customer, yardId, ...job } = await d.aJob({ yard: { avoidWeekdays: [5] } });
    expect(job.plannedDate).toBe(t.day(1));
    const path = `/yards/${yardId}/availability`;
    const { days } = await ok(customer.get(`${path}?minutes=40`));
    expect(Object.values(days).slice(0, 7)).toEqual(['full', 'off', 'off', 'off', 'open', 'off', 'open']);
    expect(Object.keys(days).at(-1)).toBe(t.day(30));
    expect((await ok(customer.get(`${path}?minutes=10`))).days[t.day(1)]).toBe('open');
    expect((await (await t.aHomeowner()).get(path)).status).toBe(404);
  });
});

describe('weather', () => {
  test('raining out Friday and then Thursday leaves nothing on Friday', async () => {
    const mower = await t.aMower();
    const job = await d.assign(await d.aJob({ by: 3 }), mower, t.day(3));
    await d.advanceTo(t.day(2), 19);
    await rainOut(2);
    await rainOut(1);
    expect(await d.read(job)).toMatchObject({ serviceByDate: t.day(3), plannedDate: t.day(3), flags: [] });
  });

  test("a delay moves tomorrow's visit, and the date by three days at most", async () => {
    const mower = await t.aMower({ weekdays: [2] });
    const job = await d.aJob({ by: 2 });
    await ok(mower.post(`/orders/${job.id}/weather-delay`, {}));
    expect(await d.read(job)).toMatchObject({ serviceByDate: t.day(5), plannedDate: t.day(8) });
    expect(await d.mailTo(job.customer, /weather/)).toEqual(['Rescheduled for weather']);
  });

  test("a rain-out's note is in the notice, and on a To phone card that replaces the day's", async () => {
    const mower = await t.aMower();
    const emailed = await d.aJob();
    const customer = await t.aCustomer({ email: null, phone: '+15125550123' });
    const phoned = await customer.book();
    for (const job of [emailed, phoned]) await d.assign(job, mower, t.day(1));
    await d.advanceTo(t.day(), 19);
    await rainOut(1, { note: 'Hail is on its way' });
    await t.settle();

    expect((await lastMail(emailed.customer)).text).toContain('Hail is on its way');
    const { items } = await ok(d.agent.get('/phone-calls'));
    expect(items.filter((call) => call.customer.id === customer.id)).toMatchObject([
      { text: expect.stringContaining('Hail is on its way') },
    ]);
    await ok(d.agent.post(`/orders/${phoned.id}/cancel`, {}));
  });
});

test("the demo's Mower gets a far order in its span, unless he is off", async () => {
  const [other, sole] = [await t.aMower(), await t.aMower()];
  t.deps.takesNewOrders = ({ id }) => id === sole.id;
  await takeOff(sole, 1, 2);
  const far = await d.aJob({ yard: { lat: 32.78, lng: -96.8 }, by: 3 });
  await d.replan();
  expect(await d.read(far)).toMatchObject({ mowerId: sole.id, plannedDate: t.day(3), flags: [] });
  expect(await d.mailTo(far.customer, /can't come/)).toEqual([]);
  expect(await d.aJob({ by: 3 })).toMatchObject({ mowerId: sole.id, plannedDate: t.day(3), flags: [] });
  expect((await d.aJob({ by: 2 })).mowerId).toBe(other.id);
});

test('a job that 1.0.0 left with an absent Mower is moved, and its day is never announced', async () => {
  const mower = await t.aMower();
  const job = await d.aJob();
  await t.deps.db
    .update(orders)
    .set({ plannedDate: t.day(1), dayPinned: true })
    .where(eq(orders.id, job.id));
  await t.deps.db.insert(timeOff).values({ mowerId: mower.id, firstDay: t.day(1), lastDay: t.day(2) });
  await d.advanceTo(t.day(), 19);
  expect((await d.read(job)).plannedDate).toBe(t.day(3));
  expect(await d.mailTo(job.customer, /coming/)).toEqual([]);
});

test('a customer whose day went by without a visit hears so the next morning, once', async () => {
  await t.aMower({ weekdays: [2] });
  const job = await d.aJob();
  const tuesday = named(1);
  for (const [days, hour] of [
    [0, 19],
    [2, 8],
  ])
    await d.advanceTo(t.day(days), hour);
  expect(await d.mailTo(job.customer, /missed/)).toEqual([]);
  for (const hour of [10, 12]) await d.advanceTo(t.day(), hour);
  expect(await d.mailTo(job.customer, /missed/)).toEqual([`We missed you on ${tuesday}`]);
});

test('a working day that the company drops is taken off its Mowers, and cleared of jobs', async () => {
  const mower = await t.aMower();
  const job = await d.assign(await d.aJob({ by: 5 }), mower, t.day(5));
  await ok(d.agent.patch('/company', { workingWeekdays: [1, 2, 3, 4, 5] }));
  expect((await d.read(job)).plannedDate < t.day(5)).toBe(true);
  expect((await ok(d.agent.get(`/mowers/${mower.id}`))).weekdays).toEqual([1, 2, 3, 4, 5]);
  await ok(d.agent.patch('/company', { workingWeekdays: [1, 2, 3, 4, 5, 6] }));
});
