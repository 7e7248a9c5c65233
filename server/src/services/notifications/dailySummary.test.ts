import { beforeAll, expect, test } from 'vitest';
import { austinYard, ok, useTestServer } from '../../../test/useTestServer.ts';
import { readOutbox } from './readOutbox.ts';

const t = useTestServer({ replans: false });
const summary = "Today's summary of your yards";

let owner, mower;
beforeAll(async () => void ([owner, mower] = [await t.anAgent(), await t.aMower()]));

async function aCustomerWith(yardCount: number, overrides = {}) {
  const customer = await t.aCustomer(overrides);
  const yards = [customer.yard];
  while (yards.length < yardCount)
    yards.push(await ok(customer.post('/yards', { ...austinYard, line1: `${yards.length} Birch Road` })));
  const mail = async () =>
    (await readOutbox(t.deps.db, customer.email)).filter(({ channel }) => channel === 'email').reverse();
  async function bookAll() {
    const orders = [];
    for (const { id } of yards) orders.push(await customer.book({ yardId: id }));
    await t.settle();
    return orders;
  }
  return { ...customer, bookAll, mail, subjects: async () => (await mail()).map(({ subject }) => subject) };
}

test('a customer with many yards gets one email a day, and at once what needs her answer', async () => {
  const [many, few] = [await aCustomerWith(6), await aCustomerWith(2)];
  const [done, partly, locked, cancelled] = await many.bookAll();
  await few.bookAll();
  await t.finish(owner, done.id);
  await t.finish(owner, partly.id, { undone: [{ serviceCode: 'edge', reason: 'Wet' }] });
  await ok(owner.post(`/orders/${locked.id}/assign`, { mowerId: mower.id }));
  await ok(mower.post(`/orders/${locked.id}/no-access`, { cause: 'locked_gate' }));
  await ok(many.post(`/orders/${cancelled.id}/cancel`, {}));
  await t.settle();
  const atOnce = ["Rescheduled: we couldn't get into your yard", `Order ${cancelled.number} is cancelled`];
  expect((await many.subjects()).sort()).toEqual(atOnce.toSorted());
  expect(await few.subjects()).toEqual(Array(2).fill('Scheduled: done by Thu, May 6'));

  await t.advanceHours(10);
  await t.advanceHours(4);
  expect((await many.subjects()).slice(2)).toEqual([summary]);
  const { text } = (await many.mail()).at(-1);
  expect(text).toContain(`418 Alder Lane, order ${done.number}\nYour yard is done\nYou paid $43.30.`);
  expect(text).toMatch(/couldn't do: .*\nYou paid \$32.48/);
  expect(text).toContain('5 Birch Road');
  expect(text).not.toContain(`order ${cancelled.number}`);
  // Its date changed after it was booked, and she has been told the new one.
  expect(text).not.toMatch(new RegExp(`order ${locked.number}\\nScheduled: done by Thu, May 6`));
});

test('a visit set for tomorrow after the summary has gone is still told tonight', async () => {
  const many = await aCustomerWith(5);
  const [first, second] = [await many.book(), await many.book({ serviceByDate: t.day(4) })];
  async function moveBoth(plannedDate: string) {
    for (const { id } of [first, second])
      await ok(owner.post(`/orders/${id}/assign`, { mowerId: mower.id, plannedDate }));
    await t.settle();
  }
  await moveBoth('2027-05-07');
  // To 9 pm on Wednesday.
  await t.advanceHours(45);
  const before = (await many.mail()).length;
  await moveBoth('2027-05-06');
  await t.advanceHours(0.5);
  await t.advanceHours(0.5);
  const later = (await many.mail()).slice(before).filter(({ subject }) => subject === summary);
  expect(later).toHaveLength(1);
  for (const { number } of [first, second])
    expect(later[0].text).toContain(`order ${number}\nWe're coming on Thursday, May 6`);
});

test('a summary to an unconfirmed address names no street, and none is left after a deletion', async () => {
  const [unconfirmed, leaver] = [await aCustomerWith(5, { confirmed: false }), await aCustomerWith(5)];
  await unconfirmed.book();
  const { id } = await leaver.book();
  await ok(leaver.post(`/orders/${id}/cancel`, {}));
  await t.settle();
  await ok(leaver.delete('/me'));
  await t.advanceHours(24);
  const [{ subject, text }] = await unconfirmed.mail();
  expect(subject).toBe(summary);
  expect(text).not.toContain('Alder');
  expect(await leaver.mail()).toEqual([]);
});

test('a visit that is put off in the morning is not kept for the evening', async () => {
  await t.controls.clock.advanceHours((24 + 15 - t.deps.clock.now().getUTCHours()) % 24);
  const many = await aCustomerWith(5);
  const { id } = await many.book();
  await ok(owner.post(`/orders/${id}/assign`, { mowerId: mower.id }));
  await ok(mower.post(`/orders/${id}/weather-delay`, {}));
  await t.settle();
  await t.advanceHours(0.3);
  expect(await many.mail()).toMatchObject([
    { subject: summary, text: expect.stringContaining('Rescheduled') },
  ]);
});
