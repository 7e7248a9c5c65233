import { addDays, dayAt, instantOf } from '@lawn/domain/services/days';
import { and, eq, gte, inArray, isNotNull, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../../types/database.ts';
import { payLines, payStatements, type PayLine } from '../../../types/tables/books.ts';
import { orders, statusEvents } from '../../../types/tables/orders.ts';
import { workReports } from '../../../types/tables/workReports.ts';
import { chargesIn, disputesIn, refundsIn, type Movements } from '../movements.ts';
import { during, type Span } from '../reportSpan.ts';
import { minutesWorked } from './minutesWorked.ts';

// What is owed for a job or a tip is what it is worth now, less what paid statements gave for it. So nothing is paid
// twice however periods are chosen, and a later change shows as a difference.

type MowerLine = PayLine & { mowerId: string };

/** The processor's word of a tip or a dispute can come days after it happened. */
const lateMoneyDays = 7;

/** Null where no statement of that Mower's has a line for it. */
const paidFor = (sourceId: SQLWrapper, mowerId: SQLWrapper) => sql<number | null>`(
  select sum(line.amount_cents)::integer from ${payLines} as line
  join ${payStatements} as statement on statement.id = line.statement_id
  where line.source_id = ${sourceId}::text and statement.mower_id = ${mowerId})`;

const ownStart = sql`(
  select case when bool_and(event.by_user_id = orders.mower_id) filter (where event.action = 'complete')
    then max(event.at) filter (where event.action = 'start' and event.by_user_id = orders.mower_id) end
  from ${statusEvents} as event where event.order_id = orders.id)`.mapWith(
  statusEvents.at,
) as SQL<Date | null>;

/** Jobs done before the period whose completion, or a change to whose pay, was learned since it began. */
function learnedLate(db: Queryable, since: Date) {
  const ids = union(
    db.select({ id: orders.id }).from(orders).where(gte(orders.completionLearnedAt, since)),
    db
      .select({ id: workReports.orderId })
      .from(workReports)
      .where(and(sql`${workReports.payChangeCents} <> 0`, gte(workReports.receivedAt, since))),
  );
  return and(sql`${orders.id} = any(array(${ids}))`, lt(orders.completedAt, since));
}

async function jobLines(db: Queryable, which: SQL | undefined, timeZone: string, mowerId?: string) {
  const jobs = await db
    .select({
      sourceId: orders.id,
      orderNumber: orders.number,
      mowerId: sql<string>`${orders.mowerId}`,
      startedAt: ownStart,
      completedAt: sql`${orders.completedAt}`.mapWith(statusEvents.at),
      bookedMinutes: orders.workMinutes,
      payCents: sql<number>`coalesce(${orders.mowerPayCents}, 0)`,
      paidCents: paidFor(sql`orders.id`, sql`orders.mower_id`),
    })
    .from(orders)
    .where(and(which, mowerId ? eq(orders.mowerId, mowerId) : isNotNull(orders.mowerId)))
    .orderBy(orders.completedAt, orders.number);
  return [...Map.groupBy(jobs, (job) => job.mowerId).values()].flatMap((theirs) => {
    const minutes = minutesWorked(theirs);
    return theirs.flatMap(
      ({ sourceId, orderNumber, mowerId, completedAt, payCents, paidCents }, index): MowerLine[] => {
        if (paidCents === payCents) return [];
        const line = { sourceId, orderNumber, mowerId, day: dayAt(completedAt, timeZone) };
        return paidCents === null
          ? [{ ...line, kind: 'job', minutes: minutes[index] ?? 0, amountCents: payCents }]
          : [{ ...line, kind: 'pay_change', minutes: 0, amountCents: payCents - paidCents }];
      },
    );
  });
}

async function tipLines(db: Queryable, moved: Movements, sign: 1 | -1, timeZone: string, mowerId?: string) {
  const tips = await db
    .select({
      sourceId: moved.sourceId,
      orderNumber: moved.orderNumber,
      mowerId: sql<string>`${moved.mowerId}`,
      at: moved.at,
      tipCents: moved.tipCents,
      paidCents: paidFor(sql`movement.source_id`, sql`movement.mower_id`),
    })
    .from(moved)
    .where(and(moved.isOfTip, mowerId ? eq(moved.mowerId, mowerId) : isNotNull(moved.mowerId)));
  return tips.flatMap(({ at, tipCents, paidCents, ...line }): MowerLine[] => {
    const amountCents = sign * tipCents - (paidCents ?? 0);
    const kind = amountCents > 0 ? 'tip' : 'tip_returned';
    return amountCents === 0 ? [] : [{ ...line, kind, day: dayAt(at, timeZone), minutes: 0, amountCents }];
  });
}

/** Earlier lines whose day was already paid for. The rest belong to their own, unpaid, period. */
async function missedByPaidPeriods(db: Queryable, lines: MowerLine[]) {
  const firstDay = lines.map(({ day }) => day).sort()[0];
  if (!firstDay) return [];
  const mowerIds = [...new Set(lines.map(({ mowerId }) => mowerId))];
  const paid = await db
    .select()
    .from(payStatements)
    .where(and(gte(payStatements.lastDay, firstDay), inArray(payStatements.mowerId, mowerIds)));
  return lines.filter(({ mowerId, day }) =>
    paid.some((period) => period.mowerId === mowerId && period.firstDay <= day && day <= period.lastDay),
  );
}

/** What Mowers, or one of them, are still owed for a period, with what is carried over into it. */
export async function unpaidLines(db: Queryable, span: Span, mowerId?: string) {
  const { from, timeZone } = span;
  const lately = during({ ...span, from: addDays(from, -lateMoneyDays) });
  const lines = [
    ...(await jobLines(db, learnedLate(db, instantOf(from, timeZone)), timeZone, mowerId)),
    ...(await jobLines(db, during(span)(orders.completedAt), timeZone, mowerId)),
    ...(await tipLines(db, chargesIn(db, lately), 1, timeZone, mowerId)),
    ...(await tipLines(db, refundsIn(db, lately), -1, timeZone, mowerId)),
    ...(await tipLines(db, disputesIn(db, lately), -1, timeZone, mowerId)),
  ];
  const earlier = lines.filter(({ day }) => day < from);
  return [...(await missedByPaidPeriods(db, earlier)), ...lines.filter(({ day }) => day >= from)];
}
