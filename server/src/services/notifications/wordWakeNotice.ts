import { formatDay, formatMoney } from '@lawn/domain/services/formats';
import { isCardExpired } from '@lawn/domain/services/paymentRules';
import { and, eq, isNull } from 'drizzle-orm';
import type { Notice, WakeNoticeKind } from '../../types/notices.ts';
import { paymentMethods } from '../../types/tables/cards.ts';
import { plans } from '../../types/tables/plans.ts';
import { translatorFor, type Context } from './message.ts';

/** A resting plan's first date and price, with whatever its customer should see to before then. */
export async function wordWakeNotice(
  { db, recipient }: Context,
  { kind, planId, firstDate }: Extract<Notice, { kind: WakeNoticeKind }>,
) {
  const [row] = await db
    .select({ plan: plans, card: paymentMethods })
    .from(plans)
    .leftJoin(
      paymentMethods,
      and(eq(paymentMethods.id, plans.paymentMethodId), isNull(paymentMethods.removedAt)),
    )
    .where(eq(plans.id, planId));
  if (row?.plan.status !== 'active') return null;
  const { plan, card } = row;

  const { language } = recipient;
  const t = translatorFor(recipient);
  const facts = {
    day: formatDay(firstDate, language, 'long'),
    total: formatMoney(plan.totalCents, language),
    proposed: formatMoney(plan.proposedTotalCents ?? plan.totalCents, language),
  };
  const sentences = [
    t(`${kind}.body`, facts),
    plan.proposedTotalCents !== null && t('planWaking.rise', facts),
    (!card || isCardExpired(card, firstDate)) && t('planWaking.card'),
    t('planWaking.change'),
  ];
  return {
    subject: t(`${kind}.subject`),
    body: sentences.filter(Boolean).join(' '),
    action: { label: t('open.plan'), path: `/plans/${planId}` },
  };
}
