import type { PageQuery } from '@lawn/domain/types/fields';
import { and, eq, gt, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { yards } from '../../types/tables/yards.ts';
import { readCursor, toPage } from '../http/paging.ts';

const hasNoPin = and(isNull(yards.lat), isNull(yards.deletedAt));
const wasNotFound = and(hasNoPin, isNull(yards.geocodeDueAt));
// Written without parameters, so that its partial index is seen to apply.
const isInOtherState = sql`${yards.zipCheck} = 'differs' and ${yards.deletedAt} is null`;

async function listYards(db: Queryable, query: PageQuery, which: SQL | undefined) {
  const after = readCursor(query, z.uuid());
  const { id, line1, line2, city, region, postalCode } = yards;
  const rows = await db
    .select({ id, line1, line2, city, region, postalCode, customer: { id: users.id, name: users.name } })
    .from(yards)
    .innerJoin(users, eq(users.id, yards.ownerId))
    .where(and(which, after ? gt(yards.id, after) : undefined))
    .orderBy(yards.id)
    .limit(query.limit + 1);
  return toPage(rows, query, (yard) => yard.id);
}

/** Imported yards whose address the geocoder does not know. */
export const listUnplacedYards = (db: Queryable, query: PageQuery) => listYards(db, query, wasNotFound);

/** Yards that were saved, unchecked, with a state that is not their ZIP's. They may be paying the wrong tax. */
export const listYardsInOtherState = (db: Queryable, query: PageQuery) =>
  listYards(db, query, isInOtherState);

export const countUnplacedYards = async (db: Queryable) => ({
  pinsToPlace: await db.$count(yards, wasNotFound),
  statesToCheck: await db.$count(yards, isInOtherState),
  pinsBeingFound: await db.$count(yards, and(hasNoPin, isNotNull(yards.geocodeDueAt))),
});
