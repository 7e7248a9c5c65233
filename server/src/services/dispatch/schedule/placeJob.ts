import { isPlannedLate } from '@lawn/domain/services/workdays';
import type { Flag } from '@lawn/domain/types/order';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { announceDays, removeDay, writeAssignments, type Pins } from '../../orders/assignments.ts';
import { clearFlags, raiseNoFit } from '../../orders/flags.ts';
import { reviewRoadsSoon } from '../roads/reviewRoads.ts';
import type { Outcome } from './choosePlace.ts';
import type { JobRow } from './readJobs.ts';

/** Gives a locked job its Mower and day, or takes them away, and tells the office and the customer what they must know. */
export async function placeJob(tx: Tx, deps: Deps, job: JobRow, outcome: Outcome, pins?: Pins) {
  const { id, version, serviceByDate } = job;
  const { place, noFitCauses } = outcome;
  if (place) await writeAssignments(tx, [{ id, version, ...place }], pins);
  else await removeDay(tx, id);
  await reviewRoadsSoon(tx, deps);

  const plannedDate = place?.plannedDate ?? null;
  const isNewDay = plannedDate !== job.plannedDate;
  const settled: Flag[] = [];
  if (place || noFitCauses) settled.push('no_mower');
  if (!noFitCauses) settled.push('no_fit');
  if (isNewDay) settled.push('at_risk');
  await clearFlags(tx, id, settled);
  if (noFitCauses) await raiseNoFit(tx, id, noFitCauses, deps.clock.now());

  // A customer hears at once that the day they expect has changed, or that their date can't be kept.
  const isLate = plannedDate === null || isPlannedLate({ plannedDate, serviceByDate });
  const isNews = job.announcedAt ? isNewDay : isLate;
  if (isNews && job.status !== 'in_progress') {
    await announceDays(tx, deps, [{ id, version: version + 1 }], isLate ? 'visitLate' : 'dayAnnounced');
  }
}
