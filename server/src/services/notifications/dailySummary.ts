import { addDays, dayAt, instantOf } from '@lawn/domain/services/days';
import { and, count, eq, inArray, isNull, lte, sql } from 'drizzle-orm';
import type { Deps } from '../../types/deps.ts';
import type { Notice } from '../../types/notices.ts';
import { summaryKinds, type SummaryItem } from '../../types/summary.ts';
import { orders } from '../../types/tables/orders.ts';
import { summaryItems } from '../../types/tables/summaries.ts';
import { yards } from '../../types/tables/yards.ts';
import { prepared } from '../sql/prepared.ts';

const fewestYards = 5;
/** At the yard: after the day's work, and after tomorrow's visits are announced. */
const summaryHour = 20;
/** Long enough for the other notices of one replan to join the first. */
const gatheringMs = 15 * 60_000;
/** Enough for the 6 pm announcements to wait for the summary. */
const dayNewsWaitsMs = 2 * 3_600_000;
const customersAtOnce = 50;

const countYards = prepared('count_yards_of_owner', (db) =>
  db
    .select({ yards: count() })
    .from(yards)
    .where(and(eq(yards.ownerId, sql.placeholder('userId')), isNull(yards.deletedAt))),
);

const isRoutine = (notice: Notice): notice is SummaryItem =>
  summaryKinds.some((kind) => kind === notice.kind);

/** Keeps routine news from a customer with many yards for her daily summary, and says whether it did. */
export async function holdForSummary({ db, clock }: Deps, userId: string, notice: Notice) {
  if (!isRoutine(notice)) return false;
  if ((await countYards(db, { userId }))[0]!.yards < fewestYards) return false;
  const [order] = await db
    .select({ timeZone: orders.timeZone })
    .from(orders)
    .where(eq(orders.id, notice.orderId));
  if (!order) return false;

  const now = clock.now();
  const today = dayAt(now, order.timeZone);
  const day = now < instantOf(today, order.timeZone, summaryHour) ? today : addDays(today, 1);
  const summaryAt = instantOf(day, order.timeZone, summaryHour);
  // She must not be left expecting a visit that has moved, or miss one that is set, even at the cost of a second summary.
  const isAboutDay = notice.kind === 'dayAnnounced' || notice.kind === 'weatherDelay';
  const cannotWait = isAboutDay && summaryAt.getTime() - now.getTime() > dayNewsWaitsMs;
  const dueAt = cannotWait ? new Date(now.getTime() + gatheringMs) : summaryAt;
  await db.insert(summaryItems).values({ userId, notice, dueAt });
  return true;
}

/** Once any of a customer's news is due, all of it goes in one notice. */
export function sweepSummaries({ db, clock, jobs }: Deps) {
  return db.transaction(async (tx) => {
    const due = tx
      .selectDistinct({ userId: summaryItems.userId })
      .from(summaryItems)
      .where(lte(summaryItems.dueAt, clock.now()))
      .limit(customersAtOnce);
    const taken = await tx.delete(summaryItems).where(inArray(summaryItems.userId, due)).returning();
    const byCustomer = Map.groupBy(
      taken.toSorted((a, b) => a.id - b.id),
      ({ userId }) => userId,
    );
    for (const [userId, rows] of byCustomer) {
      const notice = { kind: 'dailySummary' as const, items: rows.map((row) => row.notice) };
      await jobs.enqueue(tx, { name: 'notify', payload: { userId, notice } });
    }
    return byCustomer.size;
  });
}
