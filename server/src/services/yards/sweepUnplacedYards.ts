import { and, eq } from 'drizzle-orm';
import type { Deps } from '../../types/deps.ts';
import { yards, type YardRow } from '../../types/tables/yards.ts';
import { nextTryAt } from '../background/backoff.ts';
import { claimDue } from '../background/dueRows.ts';
import { placeAt } from './placeAt.ts';

const lookUpsAtOnce = 8;
const mostRounds = 8;
const leaseMs = 60_000;

/** Says whether the geocoder answered. An address that it does not know stays unplaced, for the office to pin. */
async function lookUp(deps: Deps, yard: YardRow) {
  // Whoever edits or pins the yard meanwhile changes its deadline, and wins.
  const untouched = and(eq(yards.id, yard.id), eq(yards.geocodeDueAt, yard.geocodeDueAt ?? new Date(0)));
  try {
    const pin = await deps.geocoder.locate(yard);
    const place = pin && (await placeAt(deps, pin));
    await deps.db
      .update(yards)
      .set(place ?? { geocodeDueAt: null })
      .where(untouched);
    return true;
  } catch (err) {
    deps.log.warn({ err, yardId: yard.id }, 'Geocoder failed');
    const geocodeDueAt = nextTryAt(deps.clock.now(), yard.createdAt);
    await deps.db.update(yards).set({ geocodeDueAt }).where(untouched);
    return false;
  }
}

const unplaced = { table: yards, key: yards.id, deadline: 'geocodeDueAt', batchSize: lookUpsAtOnce } as const;

/** Finds pins for imported yards. It stops at a failure, since the rest would meet the same outage. */
export async function sweepUnplacedYards(deps: Deps) {
  let answered = 0;
  for (let round = 0; round < mostRounds; round++) {
    const claimed = await claimDue(deps, unplaced, leaseMs);
    const answeredNow = (await Promise.all(claimed.map((yard) => lookUp(deps, yard)))).filter(Boolean).length;
    answered += answeredNow;
    if (answeredNow < lookUpsAtOnce) break;
  }
  return answered;
}
