import { expect, test } from 'vitest';
import { useDispatch } from '../../../../test/useDispatch.ts';
import { ok } from '../../../../test/useTestServer.ts';

const d = useDispatch();
const { t } = d;

test("a yard's forecast is fetched in the background, and outlasts a failure of the service", async () => {
  d.rainChances = { [t.day(2)]: 70 };
  const customer = await t.aCustomer();
  const path = `/yards/${customer.yard.id}/forecast`;
  expect(await ok(customer.get(path))).toEqual({ rainChances: {} });
  await t.settle();
  expect(await ok(customer.get(path))).toEqual({ rainChances: d.rainChances });

  t.deps.weather.rainChances = () => Promise.reject(new Error('Down'));
  await t.advanceHours(3);
  expect(await ok(customer.get(path))).toEqual({ rainChances: d.rainChances });
  expect((await (await t.aHomeowner()).get(path)).status).toBe(404);
  expect((await (await t.aMower()).get(path)).status).toBe(403);
});

test('a job leaves a day that turns wet, and is at risk only while no dry day is left', async () => {
  await t.aMower();
  const job = await d.aJob({ by: 2 });
  const otherDay = job.plannedDate === t.day(1) ? t.day(2) : t.day(1);
  d.rainChances = { [job.plannedDate]: 60, [otherDay]: 59 };
  await t.advanceHours(2.1);
  expect(await d.read(job)).toMatchObject({ plannedDate: otherDay, flags: [] });

  d.rainChances = { [t.day(1)]: 90, [t.day(2)]: 90 };
  await t.advanceHours(2.1);
  expect((await d.read(job)).flags).toEqual(['at_risk']);

  d.rainChances = { [t.day(1)]: 10, [t.day(2)]: 10 };
  await t.advanceHours(2.1);
  expect((await d.read(job)).flags).toEqual([]);
});
