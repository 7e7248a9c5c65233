import { and, eq, inArray, lte } from 'drizzle-orm';
import type { Deps } from '../../types/deps.ts';
import { yards, type YardRow } from '../../types/tables/yards.ts';
import { nextTryAt } from '../http/backoff.ts';
import { placeAt } from './placeAt.ts';

const lookUpsAtOnce = 8;
const mostRounds = 8;
const leaseMs = 60_000;

/** Moving the deadline is the claim, so that no lock is held while the geocoder thinks. */
function claimYards({ db, clock }: Deps) {
  const due = db
    .select({ id: yards.id })
    .from(yards)
    .where(lte(yards.geocodeDueAt, clock.now()))
    .orderBy(yards.geocodeDueAt)
    .limit(lookUpsAtOnce)
    .for('no key update', { skipLocked: true });
  const geocodeDueAt = new Date(clock.now().getTime() + leaseMs);
  return db.update(yards).set({ geocodeDueAt }).where(inArray(yards.id, due)).returning();
}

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

/** Finds pins for imported yards. It stops at a failure, so that an outage does not hold up other sweeps. */
export async function sweepUnplacedYards(deps: Deps) {
  let answered = 0;
  for (let round = 0; round < mostRounds; round++) {
    const outcomes = await Promise.all((await claimYards(deps)).map((yard) => lookUp(deps, yard)));
    const answeredNow = outcomes.filter(Boolean).length;
    answered += answeredNow;
    if (answeredNow < lookUpsAtOnce) break;
  }
  return answered;
}
