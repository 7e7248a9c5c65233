import { addDays } from '@lawn/domain/services/days';
import { formatDay, formatMoney } from '@lawn/domain/services/formats';
import { formatServices, nameIn } from '@lawn/domain/services/serviceNames';
import { serviceWindow } from '@lawn/domain/services/serviceWindow';
import { and, eq } from 'drizzle-orm';
import { plans } from '../../types/tables/plans.ts';
import { yards } from '../../types/tables/yards.ts';
import { readCatalog } from '../catalog/readCatalog.ts';
import { translatorFor, type Context, type Message } from './message.ts';

/** Each plan that waits for her yes, as in "weekly mowing, $45.00, next by May 7". The street is left out: the address may be a stranger's. */
async function describeWaitingPlans({ db, now, recipient, company }: Context) {
  const waiting = await db
    .select({ plan: plans, timeZone: yards.timeZone })
    .from(plans)
    .innerJoin(yards, eq(yards.id, plans.yardId))
    .where(and(eq(plans.customerId, recipient.id), eq(plans.pauseReason, 'imported')))
    .orderBy(plans.nextDate, plans.id);
  if (waiting.length === 0) return [];
  const { services } = await readCatalog(db);
  const { language } = recipient;
  const t = translatorFor(recipient);

  return waiting.map(({ plan, timeZone }) => {
    const { first } = serviceWindow(now, timeZone ?? company.timeZone);
    let day = plan.nextDate;
    while (day < first) day = addDays(day, 7 * plan.everyWeeks);
    const names = formatServices(
      plan.services.map((code) => nameIn(services, code)),
      language,
    );
    const rhythm = plan.everyWeeks === 1 ? 'weekly' : 'everyFewWeeks';
    return [
      t(`confirmPlan.${rhythm}`, {
        services: names.replace(/^\p{Lu}(?!\p{Lu})/u, (letter) => letter.toLowerCase()),
        weeks: plan.everyWeeks,
      }),
      plan.totalCents > 0 ? formatMoney(plan.totalCents, language) : [],
      t('confirmPlan.next', { day: formatDay(day, language, 'monthDay') }),
    ]
      .flat()
      .join(', ');
  });
}

/** A reminder is only of plans, so once none waits there is nothing to say. */
export async function wordInvitation(context: Context, isReminder = false): Promise<Message | null> {
  const { recipient, company } = context;
  const t = translatorFor(recipient);
  const query = `?email=${encodeURIComponent(recipient.email ?? '')}`;
  const [plan, ...others] = await describeWaitingPlans(context);
  if (!plan) {
    if (isReminder) return null;
    return {
      subject: t('invitation.subject', { company: company.name }),
      body: t(`invitation.${recipient.role}`),
      details: [t('invitation.how')],
      action: { label: t('open.signIn'), path: `/code${query}` },
    };
  }

  const isOne = others.length === 0;
  const subject = isOne
    ? t('confirmPlan.subject', { plan })
    : t('confirmPlan.subjectSeveral', { plans: others.length + 1 });
  return {
    subject: isReminder ? t('confirmPlan.reminder', { subject }) : subject,
    body: t('confirmPlan.body', { company: company.name }),
    details: [
      ...[plan, ...others].map((each) => t('confirmPlan.line', { plan: each })),
      t('confirmPlan.how'),
    ],
    action: { label: t(isOne ? 'confirmPlan.open' : 'confirmPlan.openSeveral'), path: `/start${query}` },
  };
}
