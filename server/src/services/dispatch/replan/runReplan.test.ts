import { expect, test } from 'vitest';
import { useDispatch } from '../../../../test/useDispatch.ts';
import { ok } from '../../../../test/useTestServer.ts';
import { dispatchState } from '../../../types/tables/dispatch.ts';
import { stepBudget } from '../planner/budgets.ts';
import { compareDriving } from '../planner/compareDriving.ts';
import { planRoutes } from '../planner/planRoutes.ts';
import { readProblem } from './readProblem.ts';
import { runReplan } from './runReplan.ts';
import { savePlan } from './savePlan.ts';

const d = useDispatch();
const { t } = d;
const north = { lat: 30.45, lng: -97.75 };

/** Jobs in the north that went to a southern Mower, and a northern Mower who came later. */
async function wastefulPlan() {
  const southern = await t.aMower();
  const jobs = [await d.aJob({ yard: north, by: 4 }), await d.aJob({ yard: north, by: 4 })];
  return { southern, jobs, northern: await t.aMower({ base: north }) };
}

test('a replan moves jobs to where they cost less, and says what it saved', async () => {
  const { jobs, northern } = await wastefulPlan();
  expect(await ok(d.agent.post('/replan', {}))).toMatchObject({ status: 'waiting' });
  // 22.2 km each way, at 1.3 times that by road and 40 km/h, and 1.5 minutes more.
  expect(await d.replan()).toMatchObject({
    jobCount: 2,
    movedCount: 2,
    driveMinutesBefore: 90,
    driveMinutesAfter: 0,
  });
  for (const job of jobs) expect((await d.read(job)).mowerId).toBe(northern.id);
});

test('the evening replans by itself, before anyone is told their day', async () => {
  const { jobs, northern } = await wastefulPlan();
  await d.advanceTo(t.day(), 19);
  for (const job of jobs) expect((await d.read(job)).mowerId).toBe(northern.id);
});

test('a plan never overwrites a change made while it was worked out', async () => {
  const { jobs, southern, northern } = await wastefulPlan();
  const { problem, versions } = await readProblem(t.deps.db, t.deps.clock.now());
  const plan = compareDriving(problem, planRoutes(problem, { seed: 1, budget: stepBudget(500) }));
  await d.assign(jobs[0], southern, t.day(1));
  await t.deps.db.transaction((tx) => savePlan(tx, t.deps, { problem, versions, plan }));
  expect(await d.read(jobs[0])).toMatchObject({ mowerId: southern.id, plannedDate: t.day(1) });
  expect((await d.read(jobs[1])).mowerId).toBe(northern.id);
});

test('of several processes only one replans, and a change of team makes its plan stale', async () => {
  const { jobs, southern, northern } = await wastefulPlan();
  const before = (await ok(d.agent.post('/replan', {}))).last;
  const runs = [runReplan(t.deps), runReplan(t.deps)];
  await Promise.race(runs);
  expect(await ok(d.agent.post('/replan', {}))).toMatchObject({ status: 'running' });
  await ok(d.agent.post(`/mowers/${northern.id}/deactivate`, {}));
  await Promise.all(runs);
  expect(await ok(d.agent.get('/replan'))).toMatchObject({ status: 'waiting', last: before });
  expect((await d.read(jobs[0])).mowerId).toBe(southern.id);
});

test('a replan whose process died is run again', async () => {
  const { jobs, northern } = await wastefulPlan();
  await t.deps.db.update(dispatchState).set({ replanId: northern.id, replanLeasedUntil: t.deps.clock.now() });
  await t.advanceHours(0.1);
  expect((await d.read(jobs[0])).mowerId).toBe(northern.id);
  expect((await ok(d.agent.get('/replan'))).status).toBe('idle');
});

test('a yard keeps its usual Mower when that costs little', async () => {
  const usual = await t.aMower({ base: { lat: 30.25, lng: -97.765 } });
  const first = await d.aJob();
  await t.finish(usual, first.id);
  await t.aMower({ base: { lat: 30.246, lng: -97.765 } });
  const again = await first.customer.book();
  await d.replan();
  expect((await d.read(again)).mowerId).toBe(usual.id);
  await t.finish(usual, again.id);
});
