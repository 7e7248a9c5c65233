import { inArray } from 'drizzle-orm';
import type { SummaryItem } from '../../types/summary.ts';
import { orders, type OrderRow } from '../../types/tables/orders.ts';
import { translatorFor, type Context, type Message } from './message.ts';
import { wordOrderNotice } from './wordOrderNotice.ts';

/** Of one order's news, what still matters: how it ended and what was charged, or else the latest word on its day. */
function stillNews(order: OrderRow, items: SummaryItem[]) {
  if (order.status === 'cancelled') return [];
  const kinds: SummaryItem['kind'][][] = order.completedAt
    ? [['orderCompleted'], ['receipt']]
    : [['orderScheduled'], ['orderDateChanged', 'weatherDelay'], ['dayAnnounced']];
  return kinds.flatMap((group) => items.findLast(({ kind }) => group.includes(kind)) ?? []);
}

/** A line for each piece of news, under its yard. Each is worded as its own notice would be now. */
async function wordOrder(context: Context, order: OrderRow, items: SummaryItem[]) {
  const lines = [];
  for (const item of stillNews(order, items)) {
    const message = await wordOrderNotice(context, item);
    const isAboutMoney =
      item.kind === 'receipt' || (item.kind === 'orderCompleted' && order.undone.length > 0);
    if (message) lines.push(isAboutMoney ? message.body : message.subject);
  }
  if (lines.length === 0) return [];
  const t = translatorFor(context.recipient);
  const street = context.recipient.emailConfirmed && order.address?.line1;
  const { number } = order;
  return [
    [
      street ? t('dailySummary.yard', { street, number }) : t('dailySummary.order', { number }),
      ...lines,
    ].join('\n'),
  ];
}

export async function wordDailySummary(context: Context, items: SummaryItem[]): Promise<Message | null> {
  const byOrder = Map.groupBy(items, ({ orderId }) => orderId);
  const rows = await context.db
    .select()
    .from(orders)
    .where(inArray(orders.id, [...byOrder.keys()]))
    .orderBy(orders.completedAt, orders.plannedDate, orders.number);
  const details = [];
  for (const order of rows) details.push(...(await wordOrder(context, order, byOrder.get(order.id) ?? [])));
  if (details.length === 0) return null;
  const t = translatorFor(context.recipient);
  return {
    subject: t('dailySummary.subject'),
    body: t('dailySummary.body'),
    details,
    action: { label: t('open.orders'), path: '/orders' },
  };
}
