import { formatDay, formatMoney } from '@lawn/domain/services/formats';
import { eq } from 'drizzle-orm';
import type { PlanNoticeKind } from '../../types/notices.ts';
import { plans, type PlanRow } from '../../types/tables/plans.ts';
import { translatorFor, type Context } from './message.ts';

const hasRise = (plan: PlanRow) => plan.proposedTotalCents !== null;

/** A notice may be sent late, when the plan has moved on. */
export const isStillTrue: Record<PlanNoticeKind, (plan: PlanRow) => boolean> = {
  planPriceRise: hasRise,
  planPriceReminder: hasRise,
  planPriceAgreed: (plan) => plan.status !== 'ended',
  planCardDeclined: (plan) => plan.pauseReason === 'card_declined',
  planUnavailable: (plan) => plan.pauseReason === 'unavailable',
  planPaymentDue: (plan) => plan.status === 'active' && plan.waitingSince !== null,
  planPaused: (plan) => plan.pauseReason === 'requested',
  planEnded: (plan) => plan.status === 'ended',
  planRestarted: (plan) => plan.status === 'active',
};

export async function wordPlanNotice(
  { db, recipient }: Context,
  { kind, planId }: { kind: PlanNoticeKind; planId: string },
) {
  const [plan] = await db.select().from(plans).where(eq(plans.id, planId));
  if (!plan || !isStillTrue[kind](plan)) return null;
  const { language } = recipient;
  const t = translatorFor(recipient);
  const prices = {
    total: formatMoney(plan.totalCents, language),
    proposed: formatMoney(plan.proposedTotalCents ?? plan.totalCents, language),
  };
  return {
    subject: t(`${kind}.subject`),
    body:
      kind === 'planPaused' && plan.pausedUntil
        ? t('planPaused.until', { day: formatDay(plan.pausedUntil, language, 'long') })
        : t(`${kind}.body`, prices),
    action: { label: t('open.plan'), path: `/plans/${planId}` },
  };
}
