import { dayAt, daysFrom, laterDay } from '@lawn/domain/services/days';
import { formatDay } from '@lawn/domain/services/formats';
import { jobStatuses, unstartedStatuses } from '@lawn/domain/services/orderTransitions';
import { isPlannedLate } from '@lawn/domain/services/workdays';
import { and, inArray, ne } from 'drizzle-orm';
import type { Notice, OrderNoticeKind } from '../../types/notices.ts';
import { orders, type OrderRow } from '../../types/tables/orders.ts';
import { readWorkdays } from '../workdays/readWorkdays.ts';
import { translatorFor, type Context, type Message } from './message.ts';

const promisingKinds = [
  'orderScheduled',
  'orderDateChanged',
  'weatherDelay',
  'noAccess',
  'redoBooked',
  'leftForOffice',
] as const;

const todayAt = ({ now }: Context, order: OrderRow) => dayAt(now, order.timeZone);

/** Whether the order's day is one that its customer is to rely on. It may have changed since the notice was queued. */
async function hasFirmDay(context: Context, order: OrderRow) {
  const { plannedDate } = order;
  if (!plannedDate || !order.announcedAt || order.payBy || plannedDate < todayAt(context, order))
    return false;
  // A job that has just lost its Mower keeps its day only if another can come.
  return (
    order.mowerId !== null ||
    (await readWorkdays(context.db, order.yardId, plannedDate, order.services)).isWorked(plannedDate)
  );
}

/** Whether a notice about the day of a visit has been overtaken. */
export async function isStaleDayNotice(context: Context, order: OrderRow, kind: Notice['kind']) {
  if (order.status === 'cancelled' && promisingKinds.some((each) => each === kind)) return true;
  const isWaiting = unstartedStatuses.includes(order.status);
  if (kind === 'dayAnnounced') return !isWaiting || !(await hasFirmDay(context, order));
  if (kind === 'dayMissed')
    return !isWaiting || !order.plannedDate || order.plannedDate >= todayAt(context, order);
  if (kind !== 'visitLate') return false;
  if (!isWaiting || !order.announcedAt || order.payBy) return true;
  return order.plannedDate !== null && !(isPlannedLate(order) && (await hasFirmDay(context, order)));
}

/** Whether somebody can come by the service-by date. The job may not have been given its day yet. */
async function canKeepDate(context: Context, order: OrderRow) {
  if (!jobStatuses.includes(order.status)) return true;
  if (order.payBy || isPlannedLate(order)) return false;
  if (order.mowerId !== null && order.plannedDate !== null) return true;
  const first = laterDay(order.earliestDate, todayAt(context, order));
  const { isWorked } = await readWorkdays(context.db, order.yardId, first, order.services);
  return daysFrom(first, order.serviceByDate).some(isWorked);
}

/** What can be said of the day of a job that won't be done by its date. */
export async function wordLateDay(context: Context, order: OrderRow) {
  const t = translatorFor(context.recipient);
  if (order.payBy) return t('undated.awaitsCard');
  // With Notifications off she would not hear if the day changed again, so none is named.
  if (!context.recipient.notify && context.recipient.email) return t('undated.seeOrder');
  if (!order.plannedDate || !(await hasFirmDay(context, order))) return t('undated.noDay');
  return t('undated.day', { day: formatDay(order.plannedDate, context.recipient.language, 'long') });
}

/** Other words for a notice that would promise a service-by date which can't be kept. */
export async function withoutFalsePromise(
  context: Context,
  order: OrderRow,
  noticeKind: OrderNoticeKind | 'refundIssued',
  facts: Record<'total' | 'cause', string> & { number: number },
): Promise<Partial<Message>> {
  const kind = promisingKinds.find((each) => each === noticeKind);
  if (!kind || (await canKeepDate(context, order))) return {};
  const t = translatorFor(context.recipient);
  const words = { ...facts, when: await wordLateDay(context, order) };
  return { subject: t(`${kind}.undatedSubject`, words), body: t(`${kind}.undated`, words) };
}

export async function wordRainOut(
  context: Context,
  { day, orderIds, note }: Extract<Notice, { kind: 'rainOut' }>,
): Promise<Message> {
  const { db, recipient } = context;
  const { language } = recipient;
  const t = translatorFor(recipient);
  const sentences = note ? [t('rainOut.note', { note })] : [];
  for (const order of await db
    .select()
    .from(orders)
    .where(and(inArray(orders.id, orderIds), ne(orders.status, 'cancelled')))
    .orderBy(orders.number)) {
    const { number } = order;
    sentences.push(
      (await canKeepDate(context, order))
        ? t('rainOut.order', { number, serviceBy: formatDay(order.serviceByDate, language) })
        : t('rainOut.undated', { number, when: await wordLateDay(context, order) }),
    );
  }
  return {
    subject: t('rainOut.subject', { day: formatDay(day, language) }),
    body: [...sentences, t('rainOut.body')].join(' '),
    action:
      orderIds.length === 1
        ? { label: t('open.order'), path: `/orders/${orderIds[0]}` }
        : { label: t('open.orders'), path: '/orders' },
  };
}
