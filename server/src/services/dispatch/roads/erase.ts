import { eq, or, sql } from 'drizzle-orm';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { roadPlaces } from '../../../types/tables/roads.ts';

/** It needs the pins, so it runs before they are erased. A place that someone else shares is fetched again for them. */
export async function erase(tx: Tx, _deps: Deps, userId: string) {
  const isAtTheirPin = sql`(${roadPlaces.lat}, ${roadPlaces.lng}) in (
    select lat, lng from yards where owner_id = ${userId}
    union all
    select base_lat, base_lng from mowers where user_id = ${userId})`;
  await tx.delete(roadPlaces).where(or(eq(roadPlaces.ownerId, userId), isAtTheirPin));
}
