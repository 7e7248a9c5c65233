import type { Flag } from '@lawn/domain/types/order';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { announceDays, writeAssignments } from '../../orders/assignments.ts';
import { clearFlags, raiseFlag } from '../../orders/flags.ts';
import { findPlace, forcePlace, type Choice } from './findPlace.ts';
import type { Outlook } from './Outlook.ts';
import type { JobRow } from './readJobs.ts';

type Placing = {
  /** Tried in order. If none has room, the job is forced into the last. */
  choices: [...Choice[], Choice];
  pinMower?: boolean;
  /** An agent who overfills a day on purpose needs no flag. */
  mayOverfill?: boolean;
};

/** Gives a locked job a Mower and a day, whatever it takes. */
export async function placeJob(tx: Tx, deps: Deps, outlook: Outlook, job: JobRow, placing: Placing) {
  let gap = null;
  for (const choice of placing.choices) gap ??= await findPlace(tx, outlook, job, choice);
  const place = gap ?? (await forcePlace(tx, outlook, job, placing.choices.at(-1)!));
  const { id, version } = job;
  await writeAssignments(
    tx,
    [{ id, version, ...place }],
    placing.pinMower ? { mowerPinned: true } : undefined,
  );

  const fits = gap !== null || placing.mayOverfill;
  const isNewDay = place.plannedDate !== job.plannedDate;
  const settled: Flag[] = ['no_mower'];
  if (fits) settled.push('no_fit');
  if (isNewDay) settled.push('at_risk');
  await clearFlags(tx, id, settled);
  if (!fits) await raiseFlag(tx, id, 'no_fit', deps.clock.now());

  // A customer who expects one day hears of another at once.
  if (job.announcedAt && isNewDay && job.status !== 'in_progress') {
    await announceDays(tx, deps, [{ id, version: version + 1 }]);
  }
}
