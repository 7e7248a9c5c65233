import { addDays } from '@lawn/domain/services/days';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkPlan } from '../../../../test/checkPlan.ts';
import { stepBudget } from './budgets.ts';
import { Driving } from './driving.ts';
import { planRoutes } from './planRoutes.ts';
import { seededRandom } from './seededRandom.ts';

const days = ['2027-05-03', '2027-05-04', '2027-05-05'];
const [monday, tuesday, wednesday] = days;
const mower = (id, changes = {}) => ({ id, lat: 35, lng: -90, minutesPerDay: 480, ...changes });
const job = (id, changes = {}) => ({
  id,
  lat: 35.05,
  lng: -90,
  minutes: 60,
  earliest: monday,
  serviceBy: wednesday,
  ...changes,
});
const plan = (problem, steps = 1000, seed = 1) =>
  planRoutes({ days, ...problem }, { seed, budget: stepBudget(steps) });
const placeOf = ({ routes }, id) =>
  routes.filter(({ jobIds }) => jobIds.includes(id)).map(({ mowerId, day }) => `${mowerId} ${day}`)[0];

function scatteredJobs(count, seed) {
  const random = seededRandom(seed);
  return Array.from({ length: count }, (_, n) =>
    job(`j${n}`, { lat: 34.9 + random() / 5, lng: -90.1 + random() / 5, minutes: 30 }),
  );
}

/** Times that follow no map: a way round may be quicker than the direct one. */
function unevenTable(size, seed) {
  const random = seededRandom(seed);
  return Array.from({ length: size }, () => Array.from({ length: size }, () => Math.round(1800 * random())));
}

test('any problem gets a valid plan, however crowded or odd', () => {
  const place = {
    lat: fc.constantFrom(35, 35.01, 35.1, 35.3, -35),
    lng: fc.constantFrom(-90, -90.02, -90.2),
  };
  const day = fc.integer({ min: -1, max: 3 }).map((offset) => addDays(monday, offset));
  const someDays = fc.subarray(days, { maxLength: 2 });
  const mowers = fc.array(
    fc.record({ ...place, minutesPerDay: fc.constantFrom(0, 90, 240, 480), daysOff: someDays }),
    { maxLength: 4 },
  );
  const jobs = fc.array(
    fc.record({
      ...place,
      minutes: fc.constantFrom(0, 30, 45, 90, 500),
      earliest: fc.oneof(fc.constant(monday), day),
      serviceBy: fc.oneof(fc.constant(wednesday), day),
      avoidDays: someDays,
      wetDays: someDays,
      urgent: fc.boolean(),
      onlyMowerId: fc.constantFrom(undefined, undefined, 'm0', 'nobody'),
    }),
    { maxLength: 40, size: 'max' },
  );
  const named = (prefix, list) => list.map((each, index) => ({ ...each, id: prefix + index }));
  fc.assert(
    fc.property(mowers, jobs, (someMowers, someJobs) => {
      const problem = { days, mowers: named('m', someMowers), jobs: named('j', someJobs) };
      const driveSeconds = unevenTable(someMowers.length + someJobs.length, someJobs.length);
      for (const each of [problem, { ...problem, driveSeconds }, { ...problem, roadTimes: [] }]) {
        checkPlan(each, plan(each, 300));
      }
    }),
    { seed: 5, numRuns: 200 },
  );
});

test('a small round is the shortest there is, though no leg takes as long as its way back', () => {
  const orders = (stops) =>
    stops.length <= 1
      ? [stops]
      : stops.flatMap((stop, at) => orders(stops.toSpliced(at, 1)).map((rest) => [stop, ...rest]));
  for (const seed of [1, 2, 3]) {
    const jobs = scatteredJobs(7, seed);
    const driveSeconds = unevenTable(8, seed);
    const minutesOf = (rows) =>
      [...rows, 0].reduce((sum, to, at) => sum + driveSeconds[rows[at - 1] ?? 0][to], 0) / 60;
    const shortest = Math.min(...orders([1, 2, 3, 4, 5, 6, 7]).map(minutesOf));
    expect(plan({ days: [monday], mowers: [mower('m')], jobs, driveSeconds }).driveMinutes).toBeCloseTo(
      shortest,
      6,
    );
  }
});

test('a seed always gives the same plan', () => {
  const problem = { mowers: [mower('a'), mower('b', { lat: 35.1 })], jobs: scatteredJobs(50, 1) };
  expect(plan(problem)).toEqual(plan(problem));
  expect(plan(problem, 1000, 2)).not.toEqual(plan(problem));
});

test('a company with hundreds of shifts gets a valid plan that searching has improved', () => {
  const mowers = scatteredJobs(40, 2).map(({ id, lat, lng }) => mower(id, { lat, lng }));
  const problem = { days, mowers, jobs: scatteredJobs(600, 3) };
  const searched = plan(problem, 15_000);
  checkPlan(problem, searched);
  expect(searched.unplanned).toEqual([]);
  expect(searched.driveMinutes).toBeLessThan(0.9 * planRoutes(problem, { seed: 1 }).driveMinutes);
});

test('every job is planned where only an exact packing holds them all', () => {
  const jobs = [100, 100, 100, 160, 160, 160, 220, 220, 220].map((minutes, n) =>
    job(`j${n}`, { lat: 35, minutes }),
  );
  expect(planRoutes({ days, mowers: [mower('m')], jobs }, { seed: 1 }).unplanned).not.toEqual([]);
  expect(plan({ mowers: [mower('m')], jobs }).unplanned).toEqual([]);
});

test('impossible jobs are listed, and the rest are planned', () => {
  const jobs = [
    job('fine'),
    job('long', { minutes: 481 }),
    job('far', { lat: 45 }),
    job('past', { serviceBy: '2027-05-01' }),
  ];
  expect(plan({ mowers: [mower('m')], jobs }).unplanned).toEqual(['long', 'far', 'past']);
  expect(plan({ mowers: [], jobs })).toEqual({
    routes: [],
    unplanned: ['fine', 'long', 'far', 'past'],
    driveMinutes: 0,
  });
});

test('rain and urgency outweigh a shared trip, but a wet day beats no day', () => {
  const anchor = job('anchor', { earliest: wednesday });
  const placed = (changes) => placeOf(plan({ mowers: [mower('m')], jobs: [anchor, job('j', changes)] }), 'j');
  expect(placed({})).toBe(`m ${wednesday}`);
  expect(placed({ wetDays: [monday, wednesday] })).toBe(`m ${tuesday}`);
  expect(placed({ wetDays: days })).toBe(`m ${wednesday}`);
  expect(placed({ urgent: true })).toBe(`m ${monday}`);
  expect(placed({ urgent: true, wetDays: [monday] })).toBe(`m ${tuesday}`);
});

test('the usual Mower is worth a short detour and not a long one', () => {
  const withUsualAt = (lat) =>
    placeOf(
      plan({ mowers: [mower('near'), mower('usual', { lat })], jobs: [job('j', { usualMowerId: 'usual' })] }),
      'j',
    );
  expect(withUsualAt(34.995)).toMatch(/^usual/);
  expect(withUsualAt(34.9)).toMatch(/^near/);
});

test('a job goes to the nearest Mower who can do it, and to nobody if none can', () => {
  const mowers = [mower('near'), mower('further', { lat: 34.9 }), mower('furthest', { lat: 34.8 })];
  const jobs = [job('j', { ableMowerIds: ['furthest', 'further'] }), job('k', { ableMowerIds: [] })];
  const result = plan({ mowers, jobs, routes: [{ mowerId: 'furthest', day: monday, jobIds: ['j'] }] });
  expect(placeOf(result, 'j')).toMatch(/^further /);
  expect(result.unplanned).toEqual(['k']);
});

test('pinned jobs stay where they are, even on an overfull day or a day off', () => {
  const routes = [
    { mowerId: 'far', day: monday, jobIds: ['a'] },
    { mowerId: 'far', day: tuesday, jobIds: ['b', 'free', 'c'] },
    { mowerId: 'far', day: wednesday, jobIds: ['d'] },
  ];
  const result = plan({
    mowers: [mower('near'), mower('far', { lat: 35.4, daysOff: [wednesday] })],
    jobs: [
      ...['a', 'b', 'c', 'd'].map((id) => job(id, { pinned: true, minutes: 250 })),
      job('free', { earliest: tuesday }),
    ],
    routes,
  });
  expect(['a', 'b', 'c', 'd'].map((id) => placeOf(result, id))).toEqual(
    [monday, tuesday, tuesday, wednesday].map((day) => `far ${day}`),
  );
  expect(placeOf(result, 'free')).toMatch(/^near/);
});

test('a known leg takes its time on the roads, that way only, and any other the estimate', () => {
  const [base, near, far] = [35, 35.01, 35.02].map((lat) => ({ lat, lng: -90 }));
  const roadTimes = [
    { ...base, to: [1], seconds: [1200] },
    { ...near, to: [], seconds: [] },
  ];
  // 0.01 degrees north is 1.112 km, or 2.168 minutes. A second job at one yard takes no driving.
  expect(new Driving(roadTimes).legMinutes(base, [near, near, far])).toEqual(
    [20, 0, 2.168 + 1.5, 4.337 + 1.5].map((minutes) => expect.closeTo(minutes, 2)),
  );

  const problem = { days, mowers: [mower('m')], jobs: [job('near', near), job('far', far)], roadTimes };
  expect(plan(problem).routes[0].jobIds).toEqual(['far', 'near']);
  checkPlan(problem, plan(problem));
});

test('stops keep the order that an agent gave them, and other jobs join them', () => {
  const jobs = scatteredJobs(30, 4).map((each, n) => ({ ...each, keepsOrder: n < 6 }));
  const ordered = ['j3', 'j0', 'j5', 'j1', 'j4', 'j2'];
  const problem = {
    days,
    mowers: [mower('a'), mower('b', { lat: 35.1 })],
    jobs,
    routes: [{ mowerId: 'a', day: tuesday, jobIds: ordered }],
  };
  const result = plan(problem, 5000);
  checkPlan(problem, result);
  const { jobIds } = result.routes.find(({ mowerId, day }) => mowerId === 'a' && day === tuesday);
  expect(jobIds.filter((id) => ordered.includes(id))).toEqual(ordered);
  expect(jobIds.length).toBeGreaterThan(ordered.length);
});

test('a search long enough to cross plans breaks no rule, with pinned jobs and too little room', () => {
  for (const seed of [1, 2, 3, 4, 5, 6]) {
    const jobs = scatteredJobs(24, seed).map((each, n) => ({
      ...each,
      minutes: seed % 2 === 0 ? 45 : 20,
      earliest: days[n % 2],
      keepsOrder: n === 0 || n === 2,
      pinned: n === 1,
    }));
    const problem = {
      days,
      mowers: [mower('a', { minutesPerDay: 200 }), mower('b', { minutesPerDay: 200 })],
      jobs,
      routes: [
        { mowerId: 'a', day: monday, jobIds: ['j2', 'j0'] },
        { mowerId: 'b', day: tuesday, jobIds: ['j1'] },
      ],
      driveSeconds: unevenTable(26, seed),
    };
    const result = plan(problem, 15_000, seed);
    checkPlan(problem, result);
    expect(result.unplanned.length > 0).toBe(seed % 2 === 0);
    expect(['j0', 'j1', 'j2'].map((id) => placeOf(result, id))).toEqual([
      `a ${monday}`,
      `b ${tuesday}`,
      `a ${monday}`,
    ]);
    expect(result.routes[0].jobIds.filter((id) => id === 'j0' || id === 'j2')).toEqual(['j2', 'j0']);
  }
});
