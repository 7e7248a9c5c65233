import { learnedMinutes } from '@lawn/domain/services/learnedMinutes';
import { menuFor, quote } from '@lawn/domain/services/pricing';
import type { ServiceCode } from '@lawn/domain/types/price';
import type { YardProfitPage, YardProfitQuery } from '@lawn/domain/types/roads';
import { and, count, eq, gt, inArray, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { users } from '../../types/tables/auth.ts';
import { yardTimes } from '../../types/tables/roads.ts';
import { yards } from '../../types/tables/yards.ts';
import { readCatalog } from '../catalog/readCatalog.ts';
import { readCursor, writeCursor } from '../http/paging.ts';
import { rounded, timeFactor } from '../yards/plannedMinutes.ts';
import { sumOf } from './sums.ts';

const yearMs = 365 * 86_400_000;

const driveMinutes = sql<number>`round(${yardTimes.addedDriveMinutes})::int`;
const minutes = sql`greatest(1, ${rounded(sql`${yardTimes.listedMinutes} * ${timeFactor}`)} + ${driveMinutes})`;
const centsPerHour = sql<number>`round(${yardTimes.takingsCents} * 60::float8 / ${minutes})::int`;

const isOfYard = and(
  eq(yards.id, yardTimes.yardId),
  eq(yards.sizeTier, yardTimes.sizeTier),
  isNull(yards.deletedAt),
);

const upToDollar = (cents: number) => Math.ceil(cents / 100) * 100;

const readDetails = (db: Queryable, yardIds: string[]) =>
  db
    .select({
      yard: yards,
      customer: { id: users.id, name: users.name },
      services: sql<ServiceCode[]>`${yardTimes.services}`,
      takingsCents: sql<number>`${yardTimes.takingsCents}`,
      listedMinutes: sql<number>`${yardTimes.listedMinutes}`,
      factor: timeFactor,
      driveMinutes,
      centsPerHour,
      hasPlan: sql<boolean>`exists (select from plans where plans.yard_id = ${yards.id} and plans.status <> 'ended')`,
    })
    .from(yardTimes)
    .innerJoin(yards, isOfYard)
    .innerJoin(users, eq(users.id, yards.ownerId))
    .where(inArray(yardTimes.yardId, yardIds))
    .orderBy(centsPerHour, yardTimes.yardId);

/** What each yard of the past year brings in for an hour of its work and the driving that it adds, worst first. */
export async function listYardProfits({ db, clock }: Deps, query: YardProfitQuery): Promise<YardProfitPage> {
  const offset = readCursor(query, z.int().min(0)) ?? 0;
  const isRecent = gt(yardTimes.visitedAt, new Date(clock.now().getTime() - yearMs));
  const [all] = await db
    .select({ yardCount: count(), cents: sumOf(yardTimes.takingsCents), minutes: sumOf(minutes) })
    .from(yardTimes)
    .innerJoin(yards, isOfYard)
    .where(isRecent);
  const averageCentsPerHour = all?.minutes ? Math.round((all.cents * 60) / all.minutes) : 0;
  const targetCentsPerHour = query.targetCentsPerHour ?? Math.round(averageCentsPerHour / 100) * 100;
  const page = await db
    .select({ id: yardTimes.yardId })
    .from(yardTimes)
    .innerJoin(yards, isOfYard)
    .where(isRecent)
    .orderBy(centsPerHour, yardTimes.yardId)
    .offset(offset)
    .limit(query.limit);
  const rows = await readDetails(
    db,
    page.map(({ id }) => id),
  );
  const catalog = await readCatalog(db);

  const items = rows.map(({ yard, ...row }) => {
    const workMinutes = learnedMinutes(row.listedMinutes, row.factor);
    const today = quote(menuFor(yard, catalog), row.services, 0);
    const neededCents = ((workMinutes + row.driveMinutes) * targetCentsPerHour) / 60;
    return {
      ...row,
      id: yard.id,
      line1: yard.line1,
      workMinutes,
      priceCents: today.services.length === row.services.length ? today.subtotalCents : null,
      targetPriceCents: row.centsPerHour < targetCentsPerHour ? upToDollar(neededCents) : null,
    };
  });
  const yardCount = all?.yardCount ?? 0;
  const end = offset + query.limit;
  const nextCursor = end < yardCount ? writeCursor(end) : null;
  return { items, nextCursor, yardCount, averageCentsPerHour, targetCentsPerHour };
}
