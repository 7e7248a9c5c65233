import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import type { Address } from '@lawn/domain/types/address';
import {
  delayCauseSchema,
  flagSchema,
  orderStatusSchema,
  statusEventSchema,
  type UndoneService,
} from '@lawn/domain/types/order';
import { sizeTierSchema, type OrderLine, type Totals } from '@lawn/domain/types/price';
import type { OrderPriceChange } from '@lawn/domain/types/priceChange';
import { inArray, sql, type Column } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { paymentMethods } from './cards.ts';
import { databaseLife } from './databaseLife.ts';
import { cents, day, instant, oneOf } from './columns.ts';
import { basisPoints } from './pricing.ts';
import { yards } from './yards.ts';

/** The statuses are inlined, because PostgreSQL matches a partial index only against constants. */
export const isJobStatus = (status: Column) => sql`${inArray(status, jobStatuses)}`.inlineParams();

/** What an order's price and length are made of. */
export type Terms = Totals & { lines: OrderLine[]; workMinutes: number };

export type StoredPriceChange = OrderPriceChange & {
  /** What the order becomes once this is agreed. */
  terms: Terms;
  /** An agent reported it or took the answer, which confirms a size. */
  isFromOffice: boolean;
  /** The payment that holds the new total. */
  holdId?: string;
  /** What the order was until this was agreed. */
  replaced?: Terms & Pick<OrderPriceChange, 'sizeTier'>;
};

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Rises with each order, so it also sorts them by age. */
    number: integer().generatedByDefaultAsIdentity({ startWith: 1001 }).unique(),
    /** Rises with each change, so that slow work can tell whether it is stale. */
    version: integer().notNull().default(0),
    status: text(oneOf(orderStatusSchema)).notNull(),
    customerId: userRef().notNull(),
    yardId: uuid()
      .notNull()
      .references(() => yards.id),
    planId: uuid(),
    /** The date that the plan's rhythm gave this visit, whatever delays did to it since. */
    planDate: day(),
    /** The accepted quote whose own line this order has. */
    quoteId: uuid(),
    /** The order that this one does again, free of charge. */
    redoOfId: uuid(),
    /** What a redo's services cost the first time. */
    redoLines: jsonb().$type<OrderLine[]>(),
    /** Whether the Mower gets a share of that. */
    isRedoPaid: boolean().notNull().default(false),
    createdAt: instant().notNull(),

    // As booked.
    address: jsonb().$type<Address>(),
    region: text().notNull(),
    /** Set when the address is erased, since tax is filed by ZIP. */
    keptPostalCode: text(),
    timeZone: text().notNull(),
    sizeTier: text(oneOf(sizeTierSchema)).notNull(),
    services: text().array().notNull(),
    lines: jsonb().$type<OrderLine[]>().notNull(),
    rateBasisPoints: basisPoints().notNull(),
    subtotalCents: cents().notNull(),
    taxCents: cents().notNull(),
    totalCents: cents().notNull(),
    workMinutes: integer().notNull(),
    /** Oldest first. Only the last can be open. */
    priceChanges: jsonb().$type<StoredPriceChange[]>().notNull().default([]),

    // When, and by whom.
    earliestDate: day().notNull(),
    serviceByDate: day().notNull(),
    /** The end of the service-by date at the yard. Null once the job is over or has been flagged as late. */
    overdueAt: instant(),
    mowerId: userRef(),
    plannedDate: day(),
    stopIndex: integer(),
    /** Set by an agent's own assignment, which replanning leaves alone. */
    mowerPinned: boolean().notNull().default(false),
    dayPinned: boolean().notNull().default(false),
    /** An agent put its route's stops in order. It holds only while the job keeps its Mower and day. */
    orderPinned: boolean().notNull().default(false),
    announcedAt: instant(),
    onMyWayAt: instant(),
    /** How far away the Mower then was, if that was known. */
    onMyWayMinutes: integer(),
    rescheduleCount: integer().notNull().default(0),
    delayCause: text(oneOf(delayCauseSchema)),
    weatherNote: text(),

    // The finished job.
    /** When the work was done. */
    completedAt: instant(),
    /** When we learned of it, which says what a pay period could have known. Null where that was at once. */
    completionLearnedAt: instant(),
    completionNote: text(),
    gateClosed: boolean(),
    undone: jsonb().$type<UndoneService[]>().notNull().default([]),
    /** Billed, and then unticked by the Mower. */
    undoneLater: text().array().notNull().default([]),
    billedSubtotalCents: cents(),
    billedTaxCents: cents(),
    billedTotalCents: cents(),
    /** Fixed at completion, so that a later change of share leaves past weeks alone. */
    mowerPayCents: cents(),
    ratingStars: integer(),
    ratingComment: text(),

    // Money.
    paymentMethodId: uuid()
      .notNull()
      .references(() => paymentMethods.id),
    paymentDueCents: cents().notNull().default(0),
    writtenOffCents: cents().notNull().default(0),
    writeOffReason: text(),
    writtenOffAt: instant(),
    /** When the processor is next to be called about this order. */
    moneyDueAt: instant(),
    /** Held while a call runs, so that an order has one at a time. */
    moneyLeasedUntil: instant(),
    /** Since when something has been owed to, or unanswered by, the processor. */
    moneyUnresolvedSince: instant(),
    /** When the job's hold is next looked at: to void it, to place one, or because `payBy` has come. */
    holdDueAt: instant(),
    /** Set while a job's evening hold stands declined. Paying by then keeps its day, and it gets no other until paid. */
    payBy: instant(),
    /**
     * The `databaseLife` in which the order was made or last compared with the processor. If that has changed, a
     * restore may have lost some of its payments.
     */
    moneyKnownIn: text().default(databaseLife),
  },
  (t) => [
    index().on(t.customerId, t.number),
    // Includes the status, so that a search by status reads only the matching orders of a yard.
    index().on(t.yardId, t.number, t.status),

    index()
      .on(t.planId, t.number)
      .where(sql`${t.planId} is not null`),
    index()
      .on(t.redoOfId)
      .where(sql`${t.redoOfId} is not null`),
    index('redos_by_time')
      .on(t.createdAt)
      .where(sql`${t.redoOfId} is not null`),
    index('orders_unpaid')
      .on(t.customerId)
      .where(sql`${t.status} = 'pending_payment' or ${t.paymentDueCents} > 0`),
    index('orders_declined')
      .on(t.yardId)
      .where(sql`${t.status} = 'payment_failed' or ${t.payBy} is not null`),
    index('orders_owing')
      .on(t.number)
      .where(sql`${t.status} = 'payment_failed' or ${t.paymentDueCents} > 0`),
    index()
      .on(t.writtenOffAt)
      .where(sql`${t.writtenOffAt} is not null`),
    index()
      .on(t.completionLearnedAt)
      .where(sql`${t.completionLearnedAt} is not null`),
    index('orders_cancelled')
      .on(t.number)
      .where(sql`${t.status} = 'cancelled'`),
    index('orders_upcoming').on(t.number).where(isJobStatus(t.status)),
    index('orders_unfinished_jobs').on(t.mowerId, t.serviceByDate).where(isJobStatus(t.status)),
    index()
      .on(t.plannedDate, t.mowerId)
      .where(sql`${t.plannedDate} is not null`),
    index()
      .on(t.mowerId, t.completedAt)
      .where(sql`${t.completedAt} is not null`),
    index()
      .on(t.completedAt)
      .where(sql`${t.completedAt} is not null`),
    index()
      .on(t.overdueAt)
      .where(sql`${t.overdueAt} is not null`),
    index()
      .on(t.moneyDueAt)
      .where(sql`${t.moneyDueAt} is not null`),
    index()
      .on(t.holdDueAt)
      .where(sql`${t.holdDueAt} is not null`),
  ],
);
export type OrderRow = typeof orders.$inferSelect;

export const orderRef = () => uuid().references(() => orders.id);

export const statusEvents = pgTable(
  'status_events',
  {
    orderId: orderRef().notNull(),
    /** The order's version that this event made. */
    version: integer().notNull(),
    id: uuid().notNull().defaultRandom(),
    action: text(oneOf(statusEventSchema.shape.action)).notNull(),
    from: text('from_status', oneOf(orderStatusSchema)),
    to: text('to_status', oneOf(orderStatusSchema)).notNull(),
    byUserId: uuid(),
    reason: text(),
    /** The new date, where this event changed it. */
    serviceByDate: day(),
    at: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.orderId, t.version] })],
);

export const orderFlags = pgTable(
  'order_flags',
  {
    orderId: orderRef().notNull(),
    flag: text(oneOf(flagSchema)).notNull(),
    sequence: bigserial({ mode: 'number' }),
    raisedAt: instant().notNull(),
    /** Set when an agent clears a flag whose cause may still hold, so that it is not raised again. */
    dismissedAt: instant(),
    /** What it has been raised for, where a flag can have several causes. A new one undoes a dismissal. */
    causes: text().array().notNull().default([]),
  },
  (t) => [
    primaryKey({ columns: [t.orderId, t.flag] }),
    index()
      .on(t.sequence)
      .where(sql`${t.dismissedAt} is null`),
    index()
      .on(t.flag, t.sequence)
      .where(sql`${t.dismissedAt} is null`),
  ],
);
