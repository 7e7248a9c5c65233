import { addDays, dayAt, instantOf, laterDay } from '@lawn/domain/services/days';
import { weekStartOf } from '@lawn/domain/services/reportFigures';
import { servicesDone } from '@lawn/domain/services/workDone';
import type { EarningsDetail, EarningsEntry, EarningsWeek } from '@lawn/domain/types/earnings';
import { daySchema, type Day, type Page, type PageQuery } from '@lawn/domain/types/fields';
import { and, between, eq, gt, gte, isNotNull, lt, sql, type Column } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import { payments, refunds } from '../../types/tables/payments.ts';
import { reportWork } from '../../types/tables/reports.ts';
import { readCompany } from '../company/readCompany.ts';
import { uuidFrom } from '../http/idempotency.ts';
import { readCursor, writeCursor } from '../http/paging.ts';
import { disputesIn, isTaken, isTip } from './movements.ts';
import { withFreshSums } from './refreshSums.ts';
import { sumOf } from './sums.ts';

const total = <Row>(rows: Row[], pick: (row: Row) => number) => rows.reduce((sum, row) => sum + pick(row), 0);

/** Every week from this one back to the Mower's first job, newest first, quiet weeks included. */
export async function listEarnings(
  deps: Deps,
  caller: Caller,
  query: PageQuery,
): Promise<Page<EarningsWeek>> {
  const { timeZone } = await readCompany(deps.db);
  const now = deps.clock.now();
  const [firstJob] = await deps.db
    .select({ at: orders.completedAt })
    .from(orders)
    .where(and(eq(orders.mowerId, caller.userId), isNotNull(orders.completedAt)))
    .orderBy(orders.completedAt)
    .limit(1);
  const firstWeek = weekStartOf(dayAt(firstJob?.at ?? now, timeZone));
  const newest = weekStartOf(readCursor(query, daySchema) ?? dayAt(now, timeZone));
  const from = laterDay(firstWeek, addDays(newest, -7 * (query.limit - 1)));
  const to = addDays(newest, 6);

  const weeks = await withFreshSums(deps.db, { from, to, timeZone }, (tx) =>
    tx
      .select({
        weekStart: sql<Day>`(${reportWork.day} - (${reportWork.day} - ${from}::date) % 7)::text`,
        jobs: sumOf(reportWork.jobs),
        payCents: sumOf(reportWork.payCents),
        tipCents: sumOf(reportWork.netTipCents),
      })
      .from(reportWork)
      .where(and(eq(reportWork.mowerId, caller.userId), between(reportWork.day, from, to)))
      .groupBy(sql`1`),
  );
  const byStart = new Map(weeks.map((week) => [week.weekStart, week]));
  const items: EarningsWeek[] = [];
  for (let weekStart = newest; weekStart >= from; weekStart = addDays(weekStart, -7))
    items.push(byStart.get(weekStart) ?? { weekStart, jobs: 0, payCents: 0, tipCents: 0 });
  return { items, nextCursor: from > firstWeek ? writeCursor(addDays(from, -7)) : null };
}

const jobColumns = {
  orderId: orders.id,
  orderNumber: orders.number,
  work: {
    services: orders.services,
    lines: orders.lines,
    undone: orders.undone,
    undoneLater: orders.undoneLater,
  },
  sizeTier: orders.sizeTier,
  ratingStars: orders.ratingStars,
};

/** The jobs, tips and returned tips of the week that holds that day, newest first. */
export async function readEarnings(deps: Deps, caller: Caller, day: Day): Promise<EarningsDetail> {
  const { db } = deps;
  const { timeZone } = await readCompany(deps.db);
  const weekStart = weekStartOf(day);
  const theirsThatWeek = (at: Column) =>
    and(
      eq(orders.mowerId, caller.userId),
      gte(at, instantOf(weekStart, timeZone)),
      lt(at, instantOf(addDays(weekStart, 7), timeZone)),
    );

  const jobs = await db
    .select({ ...jobColumns, id: orders.id, at: orders.completedAt, cents: orders.mowerPayCents })
    .from(orders)
    .where(theirsThatWeek(orders.completedAt));
  const tips = await db
    .select({ ...jobColumns, id: payments.id, at: payments.capturedAt, cents: payments.amountCents })
    .from(payments)
    .innerJoin(orders, eq(orders.id, payments.orderId))
    .where(and(isTip, isTaken, theirsThatWeek(payments.capturedAt)));
  const tipRefunds = await db
    .select({ ...jobColumns, id: refunds.id, at: refunds.succeededAt, cents: refunds.amountCents })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .innerJoin(orders, eq(orders.id, refunds.orderId))
    .where(and(isTip, eq(refunds.status, 'succeeded'), theirsThatWeek(refunds.succeededAt)));
  const disputed = disputesIn(db, theirsThatWeek);
  const lostTips = await db
    .select({ ...jobColumns, id: disputed.sourceId, at: disputed.at, cents: disputed.tipCents })
    .from(disputed)
    .innerJoin(orders, eq(orders.number, disputed.orderNumber))
    .where(gt(disputed.tipCents, 0));
  const returnedTips = [...tipRefunds, ...lostTips.map((tip) => ({ ...tip, id: uuidFrom(tip.id) }))];

  const asEntries = (rows: typeof jobs, kind: EarningsEntry['kind'], sign = 1) =>
    rows.flatMap(({ at, cents, work, ...row }) =>
      at
        ? {
            ...row,
            services: servicesDone(work),
            lines: work.lines,
            kind,
            at,
            day: dayAt(at, timeZone),
            amountCents: sign * (cents ?? 0),
          }
        : [],
    );
  const jobEntries = asEntries(jobs, 'job');
  const tipEntries = [...asEntries(returnedTips, 'tip_refund', -1), ...asEntries(tips, 'tip')];
  return {
    weekStart,
    jobs: jobs.length,
    payCents: total(jobEntries, (entry) => entry.amountCents),
    tipCents: total(tipEntries, (entry) => entry.amountCents),
    entries: [...tipEntries, ...jobEntries].sort((a, b) => b.at.getTime() - a.at.getTime()),
  };
}
