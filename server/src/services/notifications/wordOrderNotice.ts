import { firstNameOf, formatDay, formatMoney } from '@lawn/domain/services/formats';
import { formatServices, namesOn } from '@lawn/domain/services/serviceNames';
import { and, desc, eq, sql } from 'drizzle-orm';
import { receiptBlock } from '../../components/receipt/receiptBlock.ts';
import { priceNoticeKinds, type Notice, type PriceNoticeKind } from '../../types/notices.ts';
import { users } from '../../types/tables/auth.ts';
import { orders, type OrderRow } from '../../types/tables/orders.ts';
import { payments } from '../../types/tables/payments.ts';
import { loadReceipt } from '../receipts/loadReceipt.ts';
import { prepared } from '../sql/prepared.ts';
import { translatorFor, type Context, type Message } from './message.ts';
import { wordHoldDeclined } from './wordHoldDeclined.ts';
import { wordPriceChange } from './wordPriceChange.ts';
import { isStaleDayNotice, withoutFalsePromise, wordLateDay } from './wordVisitDay.ts';

type OrderNotice = Extract<Notice, { orderId: string }>;

const actions: Partial<Record<OrderNotice['kind'], 'pay' | 'changeOrCancel'>> = {
  paymentFailed: 'pay',
  paymentDue: 'pay',
  visitLate: 'changeOrCancel',
  dayMissed: 'changeOrCancel',
};

const isAboutPrice = (kind: Notice['kind']): kind is PriceNoticeKind =>
  priceNoticeKinds.some((each) => each === kind);

const selectOrder = prepared('select_order_to_word', (db) =>
  db
    .select({ order: orders, mowerName: users.name })
    .from(orders)
    .leftJoin(users, eq(users.id, orders.mowerId))
    .where(eq(orders.id, sql.placeholder('orderId'))),
);

async function wordReceipt({ db, recipient, company }: Context, order: OrderRow): Promise<Message | null> {
  const { language, name, emailConfirmed } = recipient;
  const t = translatorFor(recipient);
  const reader = { language, customerName: name, companyName: company.name, showsAddress: emailConfirmed };
  const receipt = await loadReceipt(db, order, reader);
  return (
    receipt && {
      subject: t('receipt.subject', { number: order.number }),
      body: t('receipt.body', { paid: formatMoney(receipt.paidCents, language) }),
      details: [receiptBlock(receipt, language)],
      action: { label: t('open.receipt'), path: `/orders/${order.id}/receipt` },
    }
  );
}

/** A hold also fails when the processor never heard of it, and then the card is not to blame. */
async function wentUnanswered({ db }: Context, orderId: string) {
  const [latest] = await db
    .select({ problem: payments.problem })
    .from(payments)
    .where(and(eq(payments.orderId, orderId), eq(payments.status, 'failed')))
    .orderBy(desc(payments.position))
    .limit(1);
  return latest?.problem === 'unanswered';
}

/** Nothing that a Mower or the homeowner typed is quoted, since it may hold a gate code. */
export async function wordOrderNotice(context: Context, notice: OrderNotice): Promise<Message | null> {
  const [row] = await selectOrder(context.db, { orderId: notice.orderId });
  if (!row) return null;
  const { order, mowerName } = row;
  const { kind } = notice;
  if (isAboutPrice(kind)) return wordPriceChange(context, order, kind);
  if (kind === 'receipt') return wordReceipt(context, order);
  if (kind === 'holdDeclined') return wordHoldDeclined(context, order);
  // The order was paid, or taken off its day, before this could be said.
  if (kind === 'paymentDue' && order.paymentDueCents === 0) return null;
  if (await isStaleDayNotice(context, order, kind)) return null;

  const { language, emailConfirmed } = context.recipient;
  const t = translatorFor(context.recipient);
  const cause =
    order.delayCause === 'locked_gate' || order.delayCause === 'loose_dog' ? order.delayCause : 'other';
  const facts = {
    number: order.number,
    serviceBy: formatDay(order.serviceByDate, language),
    day: formatDay(order.plannedDate ?? order.serviceByDate, language, 'long'),
    total: formatMoney(order.totalCents, language),
    amount: formatMoney('amountCents' in notice ? notice.amountCents : order.paymentDueCents, language),
    mower: mowerName ? firstNameOf(mowerName) : t('mail.yourMower'),
    cause: kind === 'noAccess' ? t(`noAccess.${cause}`) : '',
    when: kind === 'visitLate' ? await wordLateDay(context, order) : '',
    undone: formatServices(
      namesOn(
        order,
        order.undone.map(({ serviceCode }) => serviceCode),
      ),
      language,
    ),
  };
  const summary = [
    t('mail.order', { number: order.number, services: formatServices(namesOn(order), language) }),
  ];
  if (emailConfirmed && order.address) summary.push(t('mail.yard', { street: order.address.line1 }));

  const message = {
    subject: t(`${kind}.subject`, facts),
    body: t(`${kind}.body`, facts),
    details: [summary.join('\n')],
    action: { label: t(`open.${actions[kind] ?? 'order'}`), path: `/orders/${order.id}` },
    ...(await withoutFalsePromise(context, order, kind, facts)),
  };
  if (kind === 'onMyWay' && order.onMyWayMinutes) {
    const howFar = t('onMyWay.minutes', { ...facts, minutes: order.onMyWayMinutes });
    return { ...message, body: `${howFar} ${message.body}` };
  }
  if (kind === 'paymentFailed' && (await wentUnanswered(context, order.id))) {
    return { ...message, subject: t('paymentFailed.unansweredSubject') };
  }
  if (kind === 'orderCancelled' && order.redoOfId) return { ...message, body: t('redoBooked.cancelled') };
  if (kind !== 'orderCompleted' || order.undone.length === 0) return message;
  return order.undone.length < order.services.length
    ? { ...message, body: t('orderCompleted.partlyDone', facts) }
    : {
        ...message,
        subject: t('orderCompleted.nothingDoneSubject'),
        body: t('orderCompleted.nothingDone', facts),
      };
}
