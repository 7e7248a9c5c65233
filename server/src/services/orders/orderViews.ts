import { firstNamePattern } from '@lawn/domain/services/formats';
import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import { impliedRefundCents } from '@lawn/domain/services/workDone';
import type { Dispute } from '@lawn/domain/types/dispute';
import type { Job, Order, OrderDetail, StatusEvent } from '@lawn/domain/types/order';
import type { Payment, Refund } from '@lawn/domain/types/payment';
import type { WorkReport } from '@lawn/domain/types/workReport';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { paymentMethods } from '../../types/tables/cards.ts';
import { disputes } from '../../types/tables/disputes.ts';
import { orderFlags, orders, statusEvents } from '../../types/tables/orders.ts';
import { payments, refunds } from '../../types/tables/payments.ts';
import { photos } from '../../types/tables/photos.ts';
import { workReports } from '../../types/tables/workReports.ts';
import { yards } from '../../types/tables/yards.ts';
import { found } from '../http/failures.ts';
import { prepared } from '../sql/prepared.ts';
import { columnsOf, isoInstant, jsonListOf, jsonOf, type JsonFields } from '../sql/sqlJson.ts';
import { plannedMinutes } from '../yards/plannedMinutes.ts';
import { isUnfinishedJob } from './openOrders.ts';

const byId = (value: SQLWrapper, table: SQLWrapper & { id: SQLWrapper }, id: SQLWrapper) =>
  sql`(select ${value} from ${table} where ${table.id} = ${id})`;

const ofOrder = <T>(
  item: SQL<T>,
  table: SQLWrapper & { orderId: SQLWrapper },
  orderBy: SQLWrapper,
  also = sql`true`,
) => jsonListOf(item, { from: table, where: sql`${table.orderId} = ${orders.id} and ${also}`, orderBy });

const unlessNull = (column: SQLWrapper, value: SQL) => sql`case when ${column} is not null then ${value} end`;

/** A subquery, since a join may read every customer. */
export const customerName = sql<string>`(select name from users where users.id = orders.customer_id)`;

const orderFields: JsonFields<Order> = {
  ...columnsOf(orders, 'id', 'number', 'yardId', 'customerId', 'planId', 'address', 'sizeTier', 'timeZone'),
  ...columnsOf(orders, 'services', 'lines', 'subtotalCents', 'taxCents', 'totalCents'),
  ...columnsOf(orders, 'serviceByDate', 'plannedDate', 'status', 'mowerId', 'weatherNote', 'rescheduleCount'),
  ...columnsOf(orders, 'paymentDueCents', 'billedTotalCents'),
  ...columnsOf(orders, 'quoteId', 'redoOfId'),
  proposedTotalCents: sql`case when ${isUnfinishedJob} and ${orders.priceChanges} -> -1 ->> 'status' in ('asked', 'holding')
    then (${orders.priceChanges} -> -1 ->> 'toCents')::int end`,
  payBy: isoInstant(orders.payBy),
  hasNoDay: sql`(${isUnfinishedJob} and ${orders.plannedDate} is null and ${orders.announcedAt} is not null)`,
  completedAt: isoInstant(orders.completedAt),
  createdAt: isoInstant(orders.createdAt),
};

const yardJson = jsonOf<Job['yard']>({
  ...columnsOf(
    yards,
    'id',
    'line1',
    'line2',
    'city',
    'region',
    'postalCode',
    'lat',
    'lng',
    'isSizeGuessed',
    'gateNotes',
    'hasDog',
  ),
  sizeTier: orders.sizeTier,
});

const firstName = sql`substring(${users.name} from ${firstNamePattern.source}::text)`;

const jobFields: JsonFields<Job> = {
  ...orderFields,
  yard: byId(yardJson, yards, orders.yardId),
  customer: byId(jsonOf<Job['customer']>({ firstName, phone: users.phone }), users, orders.customerId),
  workMinutes: plannedMinutes,
  onMyWayAt: isoInstant(orders.onMyWayAt),
};

const eventJson = jsonOf<StatusEvent>({
  ...columnsOf(statusEvents, 'id', 'orderId', 'action', 'from', 'to', 'byUserId', 'reason', 'serviceByDate'),
  at: isoInstant(statusEvents.at),
});

const cardJson = jsonOf(columnsOf(paymentMethods, 'brand', 'last4'));

const paymentJson = jsonOf<Payment>({
  ...columnsOf(payments, 'id', 'orderId', 'methodId', 'kind', 'amountCents', 'refundedCents'),
  ...columnsOf(payments, 'processorTxnId', 'status', 'problem'),
  card: byId(cardJson, paymentMethods, payments.methodId),
  holdExpiresAt: isoInstant(payments.holdExpiresAt),
  at: isoInstant(payments.at),
});

const refundJson = jsonOf<Refund>({
  ...columnsOf(refunds, 'id', 'orderId', 'paymentId', 'amountCents', 'reason', 'status'),
  at: isoInstant(refunds.at),
});

const disputeJson = jsonOf<Dispute>(
  columnsOf(disputes, 'id', 'paymentId', 'status', 'amountCents', 'replyByDate'),
);

const workReportJson = jsonOf<WorkReport>({
  ...columnsOf(workReports, 'id', 'mowerId', 'outcome', 'note', 'gateClosed', 'undone'),
  mowerName: byId(users.name, users, workReports.mowerId),
  doneAt: isoInstant(workReports.doneAt),
  receivedAt: isoInstant(workReports.receivedAt),
});

const billedJson = jsonOf({
  subtotalCents: orders.billedSubtotalCents,
  taxCents: orders.billedTaxCents,
  totalCents: orders.billedTotalCents,
});

const detailJson = jsonOf<Omit<OrderDetail, 'impliedRefundCents'>>({
  ...jobFields,
  ...columnsOf(orders, 'rateBasisPoints', 'earliestDate', 'delayCause', 'completionNote', 'gateClosed'),
  ...columnsOf(orders, 'undone', 'undoneLater', 'writtenOffCents', 'writeOffReason'),
  mowerFirstName: byId(firstName, users, orders.mowerId),
  billed: unlessNull(orders.billedTotalCents, billedJson),
  rating: unlessNull(
    orders.ratingStars,
    jsonOf({ stars: orders.ratingStars, comment: orders.ratingComment }),
  ),
  events: ofOrder(eventJson, statusEvents, statusEvents.version),
  priceChanges: orders.priceChanges,
  redoId: sql`(select redo.id from orders redo
    where redo.redo_of_id = orders.id and redo.status <> 'cancelled' order by redo.number desc limit 1)`,
  card: sql`case when ${orders.redoOfId} is null then ${byId(cardJson, paymentMethods, orders.paymentMethodId)} end`,
  payments: ofOrder(paymentJson, payments, payments.position),
  refunds: ofOrder(refundJson, refunds, refunds.position),
  disputes: ofOrder(disputeJson, disputes, disputes.reportedAt),
  photos: ofOrder(jsonOf(columnsOf(photos, 'id', 'kind')), photos, photos.createdAt),
  workReports: ofOrder(workReportJson, workReports, workReports.receivedAt),
  noFitCauses: sql`coalesce((select ${orderFlags.causes} from ${orderFlags}
    where ${orderFlags.orderId} = ${orders.id} and ${orderFlags.flag} = 'no_fit'), '{}')`,
  flags: ofOrder(
    sql`${orderFlags.flag}`,
    orderFlags,
    orderFlags.sequence,
    sql`${orderFlags.dismissedAt} is null`,
  ),
});

/** An order's fields as named columns, to select from `orders`. */
export const orderColumns = Object.fromEntries(
  Object.entries(orderFields).map(([name, value]) => [name, sql`${value}`.as(name)]),
);

/** It shows the address and gate notes, so it is only for an unfinished job's own Mower. */
export const jobJson = jsonOf<Job>(jobFields);

const selectDetail = prepared('select_order_detail', (db) =>
  db
    .select({ detail: sql<OrderDetail>`${detailJson}` })
    .from(orders)
    .where(eq(orders.id, sql.placeholder('id'))),
);

function asMowerSees(detail: OrderDetail, mowerId: string): OrderDetail {
  const isTheirJob = detail.mowerId === mowerId && jobStatuses.includes(detail.status);
  return {
    ...detail,
    ...(!isTheirJob && { address: null, yard: undefined, customer: undefined }),
    card: null,
    payments: detail.payments.map((payment) => ({ ...payment, card: null })),
    refunds: detail.refunds.map((refund) => ({ ...refund, reason: null })),
    disputes: [],
  };
}

/** An order with what the caller's role may see. Whether it is theirs is for the use case to check. */
export async function readOrder(db: Queryable, caller: Caller, id: string): Promise<OrderDetail> {
  const { detail } = found((await selectDetail(db, { id }))[0]);
  // The yard may have moved or gone since a finished order, whose own `address` is the one that holds.
  if (!jobStatuses.includes(detail.status)) detail.yard = undefined;
  if (caller.role === 'agent') return { ...detail, impliedRefundCents: impliedRefundCents(detail) };
  detail.workReports = detail.workReports.filter(({ mowerId }) => mowerId === caller.userId);
  detail.flags = undefined;
  detail.noFitCauses = undefined;
  detail.writeOffReason = undefined;
  return caller.role === 'mower' ? asMowerSees(detail, caller.userId) : detail;
}
