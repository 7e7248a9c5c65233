import type { Yard } from '@lawn/domain/types/yard';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { yards, type YardRow } from '../../types/tables/yards.ts';
import { yardRate } from '../catalog/yardRate.ts';
import { found } from '../http/failures.ts';
import { prepared } from '../sql/prepared.ts';

const selectYards = (db: Queryable) =>
  db.select({ ...getTableColumns(yards), rateBasisPoints: yardRate }).from(yards);

function toYard(row: YardRow & Pick<Yard, 'rateBasisPoints'>): Yard {
  const { geocodeDueAt: _due, createdAt: _created, deletedAt, ...yard } = row;
  return { ...yard, deletedAt: deletedAt?.toISOString() ?? null };
}

export async function readYard(db: Queryable, id: string) {
  const [row] = await selectYards(db).where(eq(yards.id, id));
  return toYard(found(row));
}

const selectOwned = prepared('list_yards', (db) =>
  selectYards(db)
    .where(and(eq(yards.ownerId, sql.placeholder('ownerId')), isNull(yards.deletedAt)))
    .orderBy(yards.createdAt, yards.id),
);

/** Oldest first. */
export const listYards = async (db: Queryable, ownerId: string) =>
  (await selectOwned(db, { ownerId })).map(toYard);
