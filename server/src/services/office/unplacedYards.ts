import type { PageQuery } from '@lawn/domain/types/fields';
import { and, eq, gt, isNotNull, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { yards } from '../../types/tables/yards.ts';
import { readCursor, toPage } from '../http/paging.ts';

const hasNoPin = and(isNull(yards.lat), isNull(yards.deletedAt));
const wasNotFound = and(hasNoPin, isNull(yards.geocodeDueAt));

/** Imported yards whose address the geocoder does not know. */
export async function listUnplacedYards(db: Queryable, query: PageQuery) {
  const after = readCursor(query, z.uuid());
  const { id, line1, line2, city, region, postalCode } = yards;
  const rows = await db
    .select({ id, line1, line2, city, region, postalCode, customer: { id: users.id, name: users.name } })
    .from(yards)
    .innerJoin(users, eq(users.id, yards.ownerId))
    .where(and(wasNotFound, after ? gt(yards.id, after) : undefined))
    .orderBy(yards.id)
    .limit(query.limit + 1);
  return toPage(rows, query, (yard) => yard.id);
}

export const countUnplacedYards = async (db: Queryable) => ({
  pinsToPlace: await db.$count(yards, wasNotFound),
  pinsBeingFound: await db.$count(yards, and(hasNoPin, isNotNull(yards.geocodeDueAt))),
});
