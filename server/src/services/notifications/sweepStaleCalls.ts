import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import type { Deps } from '../../types/deps.ts';
import { planNoticeKinds } from '../../types/notices.ts';
import { phoneCalls } from '../../types/tables/notifications.ts';
import { orders } from '../../types/tables/orders.ts';
import { plans } from '../../types/tables/plans.ts';
import { quotes } from '../../types/tables/quotes.ts';
import { prepared } from '../sql/prepared.ts';
import { isStillTrue } from './wordPlanNotice.ts';
import { isTrueOfQuote } from './wordQuoteNotice.ts';

const selectCallsToCheck = prepared('select_calls_to_check', (db) =>
  db
    .select({
      id: phoneCalls.id,
      kind: phoneCalls.kind,
      plan: plans,
      quoteStatus: quotes.status,
      dueCents: orders.paymentDueCents,
    })
    .from(phoneCalls)
    .leftJoin(plans, eq(plans.id, phoneCalls.planId))
    .leftJoin(quotes, eq(quotes.id, phoneCalls.quoteId))
    .leftJoin(orders, and(eq(orders.id, phoneCalls.orderId), eq(phoneCalls.kind, 'paymentDue')))
    .where(
      or(isNotNull(phoneCalls.planId), isNotNull(phoneCalls.quoteId), eq(phoneCalls.kind, 'paymentDue')),
    ),
);

type Call = Awaited<ReturnType<typeof selectCallsToCheck>>[number];

function isStale({ kind, plan, quoteStatus, dueCents }: Call) {
  if (quoteStatus) return !isTrueOfQuote(kind, quoteStatus);
  if (!plan) return dueCents === 0;
  const planKind = planNoticeKinds.find((each) => each === kind);
  return planKind ? !isStillTrue[planKind](plan) : plan.status === 'ended';
}

/** Takes off To phone what was settled meanwhile: an answered rise or quote, a plan that goes on, a paid debt. */
export async function sweepStaleCalls({ db }: Deps) {
  const ids = (await selectCallsToCheck(db)).filter(isStale).map(({ id }) => id);
  if (ids.length > 0) await db.delete(phoneCalls).where(inArray(phoneCalls.id, ids));
  return ids.length;
}
