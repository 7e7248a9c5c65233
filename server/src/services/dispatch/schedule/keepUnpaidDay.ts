import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { removeDay, writeAssignments } from '../../orders/assignments.ts';
import { noticeJob } from '../../orders/changeOrder.ts';
import type { CrewMember } from '../../workdays/readCrew.ts';
import { findPlace } from './findPlace.ts';
import type { Outlook } from './Outlook.ts';
import type { JobRow } from './readJobs.ts';

/**
 * A customer whose card was declined has been told that paying keeps her day. If her Mower can no longer come, another
 * takes that day, or she hears that it has gone. An unpaid job gets no other day.
 */
export async function keepUnpaidDay(tx: Tx, deps: Deps, outlook: Outlook, job: JobRow, crew: CrewMember[]) {
  const { id, version, mowerId, plannedDate: day } = job;
  const own = crew.find((mower) => mower.id === mowerId);
  if (!day || (mowerId !== null && !outlook.isStranded(job, own))) return;

  const isOpen = crew.length > 0 && day >= outlook.daysAt(job).firstOpenDay;
  const place = isOpen && (await findPlace(tx, outlook, job, { crew, earliest: day, serviceBy: day }));
  if (place) return void (await writeAssignments(tx, [{ id, version, ...place }]));
  await removeDay(tx, id);
  await deps.jobs.enqueue(tx, noticeJob(job, 'holdDeclined'));
}
