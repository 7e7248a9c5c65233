import { addDays, dayAt, laterDay, weekdayOf } from '@lawn/domain/services/days';
import { forecastCell } from '@lawn/domain/services/forecastCell';
import { isWet } from '@lawn/domain/services/serviceWindow';
import type { Point } from '@lawn/domain/types/address';
import type { Day } from '@lawn/domain/types/fields';
import { gte } from 'drizzle-orm';
import type { Queryable } from '../../../types/database.ts';
import { rainedOutDays } from '../../../types/tables/dispatch.ts';
import { readRainChances } from '../forecast/readRainChances.ts';
import type { PlanJob, PlanMower, Route } from '../planner/problem.ts';
import { worksOn, type CrewMember } from './readCrew.ts';
import type { JobRow } from './readJobs.ts';

/** The date and the weather at one moment, and how jobs and Mowers look to the planner in their light. */
export class Outlook {
  readonly rainedOut: Day[];
  private readonly now: Date;
  private readonly wetDaysByCell: Map<string, Day[]>;
  private readonly daysByZone = new Map<string, { today: Day; tomorrow: Day }>();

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
    const closed = await db
      .select()
      .from(rainedOutDays)
      .where(gte(rainedOutDays.day, addDays(dayAt(now, 'UTC'), -1)));
    return new Outlook(
      now,
      wetDaysByCell,
      closed.map(({ day }) => day),
    );
  }

  daysAt({ timeZone }: { timeZone: string }) {
    let days = this.daysByZone.get(timeZone);
    if (!days) {
      const today = dayAt(this.now, timeZone);
      this.daysByZone.set(timeZone, (days = { today, tomorrow: addDays(today, 1) }));
    }
    return days;
  }

  wetDaysAt(place: Point) {
    return this.wetDaysByCell.get(forecastCell(place)) ?? [];
  }

  /** Whether planning must leave the job with its Mower and its day. */
  isSettled(job: JobRow) {
    if (job.mowerId === null || job.plannedDate === null) return false;
    const isTodays = job.plannedDate <= this.daysAt(job).today;
    return job.status === 'in_progress' || isTodays || job.announcedAt !== null || job.dayPinned;
  }

  /** From tomorrow, unless today is all that is left. */
  spanOf(job: JobRow) {
    const { today, tomorrow } = this.daysAt(job);
    if (job.serviceByDate <= today) return { earliest: today, serviceBy: today };
    return { earliest: laterDay(job.earliestDate, tomorrow), serviceBy: job.serviceByDate };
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
      urgent: job.status === 'rescheduled',
      onlyMowerId: (job.mowerPinned && job.mowerId) || undefined,
      pinned: this.isSettled(job),
    };
  }

  toPlanMower(mower: CrewMember, days: Day[]): PlanMower {
    const daysOff = days.filter((day) => !worksOn(mower, day) || this.rainedOut.includes(day));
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
