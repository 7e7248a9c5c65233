import {
  paymentKindSchema,
  paymentProblemSchema,
  paymentStatusSchema,
  refundStatusSchema,
} from '@lawn/domain/types/payment';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { SaleSource } from '../processor.ts';
import { userRef } from './auth.ts';
import { paymentMethods } from './cards.ts';
import { cents, day, instant, oneOf } from './columns.ts';
import { orderRef } from './orders.ts';

/** What sales and refunds share: each is one request that must take effect once, however often it is sent. */
const attemptColumns = () => ({
  id: uuid().primaryKey().defaultRandom(),
  orderId: orderRef().notNull(),
  /** Its place among the order's payments, or among its refunds. */
  position: integer().notNull(),
  amountCents: cents().notNull(),
  processorTxnId: text(),
  /** Set before each send, and cleared by a definite answer. */
  unansweredSince: instant(),
  /** Until when the processor is searched for a late copy of a request that went unanswered. */
  watchUntil: instant(),
  at: instant().notNull(),
});

export const payments = pgTable(
  'payments',
  {
    ...attemptColumns(),
    kind: text(oneOf(paymentKindSchema)).notNull(),
    methodId: uuid()
      .notNull()
      .references(() => paymentMethods.id),
    source: text().$type<SaleSource>(),
    status: text(oneOf(paymentStatusSchema)).notNull(),
    problem: text(oneOf(paymentProblemSchema)),
    /** The bank forbade trying this card again, unless the customer asks. */
    isHardDecline: boolean().notNull().default(false),
    refundedCents: cents().notNull().default(0),
    capturedAt: instant(),
    /** When the processor says that the hold will lapse. */
    holdExpiresAt: instant(),
    /** For a hold placed on the evening before a job, the day that was planned. */
    heldForDay: day(),
  },
  (t) => [
    unique().on(t.orderId, t.position),
    uniqueIndex('one_unresolved_sale')
      .on(t.orderId)
      .where(sql`${t.status} = 'pending'`),
    index()
      .on(t.capturedAt)
      .where(sql`${t.capturedAt} is not null`),
    index('tips_by_time')
      .on(t.capturedAt)
      .where(sql`${t.kind} = 'tip'`),
    index()
      .on(t.processorTxnId)
      .where(sql`${t.processorTxnId} is not null`),
    check('refunded_within_amount', sql`${t.refundedCents} between 0 and ${t.amountCents}`),
  ],
);
export type PaymentRow = typeof payments.$inferSelect;

export const refunds = pgTable(
  'refunds',
  {
    ...attemptColumns(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    /** Null for a refund that was found at the processor after a restore. */
    agentId: userRef(),
    reason: text(),
    status: text(oneOf(refundStatusSchema)).notNull(),
    /** True where the whole charge was voided before it settled, so that the processor has no credit. */
    byVoid: boolean().notNull().default(false),
    succeededAt: instant(),
  },
  (t) => [
    unique().on(t.orderId, t.position),
    uniqueIndex('one_unresolved_refund')
      .on(t.orderId)
      .where(sql`${t.unansweredSince} is not null`),
    index().on(t.succeededAt),
    check('refund_above_zero', sql`${t.amountCents} > 0`),
  ],
);
export type RefundRow = typeof refunds.$inferSelect;
