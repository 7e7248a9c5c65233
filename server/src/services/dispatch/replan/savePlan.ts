import { weekdayOf } from '@lawn/domain/services/days';
import { isPlannedLate } from '@lawn/domain/services/workdays';
import type { Replan } from '@lawn/domain/types/dispatch';
import { and } from 'drizzle-orm';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { slotAgain, writeAssignments, type Assignment } from '../../orders/assignments.ts';
import { clearFlags } from '../../orders/flags.ts';
import { isUnfinishedJob } from '../../orders/openOrders.ts';
import { isAble } from '../../workdays/ableMowers.ts';
import type { ComparedPlan } from '../planner/compareDriving.ts';
import type { Problem } from '../planner/problem.ts';
import { reviewRoadsSoon } from '../roads/reviewRoads.ts';
import { stopGap } from '../schedule/findPlace.ts';
import { hasFlag, readJobs } from '../schedule/readJobs.ts';
import { readReplannedJobs } from './readProblem.ts';

type Result = { problem: Problem; versions: Map<string, number>; plan: ComparedPlan };

/** Applies a plan to the jobs that have not changed since it was begun, and has the rest find room around it. */
export async function savePlan(
  tx: Tx,
  deps: Deps,
  { problem, versions, plan }: Result,
): Promise<Replan['last']> {
  const now = deps.clock.now();
  const { outlook, jobs } = await readReplannedJobs(tx, now);
  const jobById = new Map(jobs.map((job) => [job.id, job]));
  const assignments: Assignment[] = [];
  const placed = new Set<string>();
  const moved = new Set<string>();

  for (const { mowerId, day, jobIds } of plan.routes) {
    // Renumbering only some of the stops that an agent put in order could undo that order.
    if (jobIds.some((id) => jobById.get(id)?.orderPinned && jobById.get(id)?.version !== versions.get(id)))
      continue;
    for (const [position, id] of jobIds.entries()) {
      const job = jobById.get(id);
      if (!job || job.version !== versions.get(id)) continue;
      // Midnight may have passed meanwhile.
      const { today } = outlook.daysAt(job);
      if (day <= today || (job.plannedDate ?? '') <= today) continue;
      // The yard may have closed that weekday meanwhile.
      if (day !== job.plannedDate && job.avoidWeekdays.includes(weekdayOf(day))) continue;
      if (!isAble(mowerId, job)) continue;
      placed.add(id);
      if (job.mowerId !== mowerId || job.plannedDate !== day) moved.add(id);
      const stopIndex = position * stopGap;
      if (moved.has(id) || job.stopIndex !== stopIndex) {
        assignments.push({ id, version: job.version, mowerId, plannedDate: day, stopIndex });
      }
    }
  }

  const written = new Set(await writeAssignments(tx, assignments));
  await reviewRoadsSoon(tx, deps);
  for (const { id } of assignments) if (!written.has(id)) placed.delete(id);
  for (const job of jobs) {
    if (job.fitsNowhere && placed.has(job.id) && !isPlannedLate(job) && !job.orderPinned)
      await clearFlags(tx, job.id, ['no_fit']);
  }
  const leftOver = jobs.filter((job) => !placed.has(job.id) && !outlook.isSettled(job));
  // There may be room now for a job that fitted nowhere, even if its customer has been told a day.
  const unfitted = await readJobs(tx, and(isUnfinishedJob, hasFlag('no_fit')));
  const soonestFirst = [...leftOver, ...unfitted].sort((a, b) =>
    a.serviceByDate.localeCompare(b.serviceByDate),
  );
  await slotAgain(tx, deps, [...new Set(soonestFirst.map(({ id }) => id))]);

  return {
    finishedAt: now.toISOString(),
    jobCount: problem.jobs.length,
    movedCount: [...moved].filter((id) => placed.has(id)).length,
    driveMinutesBefore: plan.driveMinutesBefore,
    driveMinutesAfter: plan.driveMinutesAfter,
  };
}
