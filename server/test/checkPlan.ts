import type { Plan, Problem } from '../src/services/dispatch/planner/problem.ts';

type Place = { lat?: number; lng?: number };

/** The haversine formula, so that nothing here shares the planner's arithmetic. */
function minutesBetween(a: Place, b: Place) {
  const radians = (degrees = NaN) => (degrees * Math.PI) / 180;
  const halfSine = (from?: number, to?: number) => Math.sin((radians(to) - radians(from)) / 2) ** 2;
  const h =
    halfSine(a.lat, b.lat) + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * halfSine(a.lng, b.lng);
  return ((2 * 6371 * Math.asin(Math.sqrt(h)) * 1.3) / 40) * 60;
}

/** Minutes from one of the problem's Mowers or jobs to another, by whatever times it gives. */
function drivingOf({ mowers, jobs, driveSeconds, roadTimes }: Problem) {
  const tableRows = new Map<Place, number>([...mowers, ...jobs].map((place, row) => [place, row]));
  const roadRows = new Map(roadTimes?.map(({ lat, lng }, row) => [`${lat},${lng}`, row]));
  return (a: Place, b: Place) => {
    if (driveSeconds) return (driveSeconds[tableRows.get(a) ?? -1]?.[tableRows.get(b) ?? -1] ?? NaN) / 60;
    const straight = minutesBetween(a, b);
    if (!roadTimes || straight === 0) return straight;
    const from = roadTimes[roadRows.get(`${a.lat},${a.lng}`) ?? -1];
    const seconds = from?.seconds[Array.from(from.to).indexOf(roadRows.get(`${b.lat},${b.lng}`) ?? -1)];
    return seconds === undefined ? straight + 1.5 : seconds / 60;
  };
}

/** Throws if the plan breaks any rule of its problem, and otherwise returns each route's driving. */
export function checkPlan(problem: Problem, plan: Plan): number[] {
  const must = (holds: unknown, fault: string) => {
    if (!holds) throw new Error(`Invalid plan: ${fault}`);
  };
  const jobs = new Map(problem.jobs.map((job) => [job.id, job]));
  const ids = [...plan.routes.flatMap((route) => route.jobIds), ...plan.unplanned];
  must(ids.length === jobs.size && new Set(ids).size === jobs.size, 'a job is missing or there twice');
  must(
    ids.every((id) => jobs.has(id)),
    'a job is unknown',
  );
  const shifts = new Set(plan.routes.map(({ mowerId, day }) => `${mowerId} ${day}`));
  must(shifts.size === plan.routes.length, 'a Mower has two routes on one day');

  const legMinutes = drivingOf(problem);
  const driving = plan.routes.map(({ mowerId, day, jobIds }) => {
    const mower = problem.mowers.find(({ id }) => id === mowerId);
    if (!mower) throw new Error(`Invalid plan: ${mowerId} is unknown`);
    must(problem.days.includes(day) && !mower.daysOff?.includes(day), `${mowerId} does not work on ${day}`);
    const stops = jobIds.flatMap((id) => jobs.get(id) ?? []);
    for (const job of stops) {
      must(
        job.earliest <= day && day <= job.serviceBy && !job.avoidDays?.includes(day),
        `${job.id} is on ${day}`,
      );
      must((job.onlyMowerId ?? mowerId) === mowerId, `${job.id} has the wrong Mower`);
    }
    const drive = [...stops, mower].reduce(
      (sum, place, index) => sum + legMinutes(stops[index - 1] ?? mower, place),
      0,
    );
    const work = stops.reduce((sum, job) => sum + job.minutes, 0);
    must(drive + work <= mower.minutesPerDay + 1e-6, `${mowerId} works too long on ${day}`);
    return drive;
  });
  must(
    Math.abs(driving.reduce((sum, drive) => sum + drive, 0) - plan.driveMinutes) < 0.01,
    'its driving is misstated',
  );
  return driving;
}
