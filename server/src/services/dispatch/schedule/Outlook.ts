import { addDays, dayAt, instantOf, laterDay, weekdayOf } from '@lawn/domain/services/days';
import { forecastCell } from '@lawn/domain/services/forecastCell';
import { isWet } from '@lawn/domain/services/serviceWindow';
import { canCome, isAway, isFirm, isPlannedLate, obstacleOn } from '@lawn/domain/services/workdays';
import type { Point } from '@lawn/domain/types/address';
import type { Day } from '@lawn/domain/types/fields';
import type { Closures } from '@lawn/domain/types/workdays';
import type { Queryable } from '../../../types/database.ts';
import { isAble } from '../../workdays/ableMowers.ts';
import type { CrewMember } from '../../workdays/readCrew.ts';
import { readRainChances } from '../../workdays/readRainChances.ts';
import { readRainOuts } from '../../workdays/readWorkdays.ts';
import type { PlanJob, PlanMower, Route } from '../planner/problem.ts';
import type { JobRow } from './readJobs.ts';

/** From this hour at the yard, no more work is put on today. */
const closingHour = 17;

/** A snapshot of the date and the forecast, from which jobs and Mowers are turned into the planner's input. */
export class Outlook {
  private readonly rainedOut: Day[];
  private readonly now: Date;
  private readonly wetDaysByCell: Map<string, Day[]>;
  private readonly daysByZone = new Map<string, { today: Day; tomorrow: Day; firstOpenDay: Day }>();

  private constructor(now: Date, wetDaysByCell: Map<string, Day[]>, rainedOut: Day[]) {
    this.now = now;
    this.wetDaysByCell = wetDaysByCell;
    this.rainedOut = rainedOut;
  }

  static async read(db: Queryable, now: Date, places: Point[]) {
    const wetDaysByCell = new Map<string, Day[]>();
    for (const [cell, chances] of await readRainChances(db, places)) {
      wetDaysByCell.set(
        cell,
        Object.keys(chances).filter((day) => isWet(chances[day])),
      );
    }
    return new Outlook(now, wetDaysByCell, await readRainOuts(db, addDays(dayAt(now, 'UTC'), -1)));
  }

  daysAt({ timeZone }: { timeZone: string }) {
    let days = this.daysByZone.get(timeZone);
    if (!days) {
      const today = dayAt(this.now, timeZone);
      const tomorrow = addDays(today, 1);
      const firstOpenDay = this.now < instantOf(today, timeZone, closingHour) ? today : tomorrow;
      this.daysByZone.set(timeZone, (days = { today, tomorrow, firstOpenDay }));
    }
    return days;
  }

  wetDaysAt(place: Point) {
    return this.wetDaysByCell.get(forecastCell(place)) ?? [];
  }

  closuresAt({ avoidWeekdays }: JobRow): Closures {
    return { rainedOut: this.rainedOut, avoidWeekdays };
  }

  /** Whether an unstarted job waits for a Mower who won't come. `mower` is missing if they are no longer active. */
  isStranded(job: JobRow, mower: CrewMember | undefined) {
    if (job.status === 'in_progress' || job.mowerId === null || job.plannedDate === null) return false;
    if (!mower || !isAble(mower.id, job)) return true;
    const { today } = this.daysAt(job);
    // A missed job stays first on its Mower's next route, unless that Mower is on time off today.
    if (job.plannedDate < today) return isAway(mower, today);
    const obstacle = obstacleOn(mower, job.plannedDate, this.closuresAt(job));
    return job.dayPinned ? isFirm(obstacle) : obstacle !== null;
  }

  /** The day that the customer was told, while it can still be kept and keeps their service-by date. */
  toldDayOf(job: JobRow) {
    const day = job.announcedAt && job.plannedDate;
    return day && day >= this.daysAt(job).firstOpenDay && day <= this.spanOf(job).serviceBy ? day : null;
  }

  /** Whether planning must leave the job with its Mower and its day. */
  isSettled(job: JobRow) {
    if (job.mowerId === null || job.plannedDate === null) return false;
    const isTodays = job.plannedDate <= this.daysAt(job).today;
    const isPromised = job.announcedAt !== null || isPlannedLate(job);
    const isPinned = job.dayPinned || job.orderPinned;
    return job.status === 'in_progress' || isTodays || isPromised || isPinned || job.payBy !== null;
  }

  /** The days on which a job may be planned: from tomorrow, or today if no later day is allowed. It may be empty. */
  spanOf(job: JobRow) {
    const { today, tomorrow, firstOpenDay } = this.daysAt(job);
    return {
      earliest: laterDay(job.earliestDate, job.serviceByDate <= today ? firstOpenDay : tomorrow),
      serviceBy: laterDay(job.serviceByDate, today),
    };
  }

  toPlanJob(job: JobRow, days: Day[]): PlanJob {
    const { id, lat, lng, avoidWeekdays } = job;
    return {
      id,
      lat,
      lng,
      minutes: job.workMinutes,
      ...this.spanOf(job),
      avoidDays: avoidWeekdays.length > 0 ? days.filter((day) => avoidWeekdays.includes(weekdayOf(day))) : [],
      wetDays: this.wetDaysAt(job),
      preferredDay: weekdayOf(job.serviceByDate) === job.preferredWeekday ? job.serviceByDate : undefined,
      urgent: job.status === 'rescheduled',
      onlyMowerId: (job.mowerPinned && job.mowerId) || undefined,
      ableMowerIds: job.ableMowerIds,
      pinned: this.isSettled(job),
    };
  }

  toPlanMower(mower: CrewMember, days: Day[]): PlanMower {
    const daysOff = days.filter((day) => !canCome(mower, day, { rainedOut: this.rainedOut }));
    return { id: mower.id, ...mower.base, minutesPerDay: mower.minutesPerDay, daysOff };
  }
}

/** The routes that these jobs, in driving order, make up. */
export function routesOf(jobs: JobRow[]): Route[] {
  const routes = new Map<string, Route>();
  for (const { id, mowerId, plannedDate: day } of jobs) {
    if (mowerId === null || day === null) continue;
    const route = routes.get(day + mowerId) ?? { mowerId, day, jobIds: [] };
    routes.set(day + mowerId, route);
    route.jobIds.push(id);
  }
  return [...routes.values()];
}
