import { idSchema } from '@lawn/domain/types/fields';
import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Queryable, Tx } from '../../types/database.ts';
import type { Transaction } from '../../types/processor.ts';
import { payments, refunds, type PaymentRow, type RefundRow } from '../../types/tables/payments.ts';
import { prepared } from '../sql/prepared.ts';
import { preparedWrite } from '../sql/preparedWrite.ts';

/** One order's payments and refunds, oldest first. They change only while that order is locked. */
export type Money = { payments: PaymentRow[]; refunds: RefundRow[] };

const selectRefunds = prepared('select_refunds_of_order', (db) =>
  db
    .select()
    .from(refunds)
    .where(eq(refunds.orderId, sql.placeholder('orderId')))
    .orderBy(refunds.position),
);

const selectPayments = prepared('select_payments', (db) =>
  db
    .select()
    .from(payments)
    .where(eq(payments.orderId, sql.placeholder('orderId')))
    .orderBy(payments.position),
);
const insertPayment = preparedWrite('insert_payment', payments, (db, values) =>
  db.insert(payments).values(values),
);
const updatePayment = preparedWrite('update_payment', payments, (db, set) =>
  db
    .update(payments)
    .set(set)
    .where(eq(payments.id, sql.placeholder('id'))),
);

export async function readMoney(db: Queryable, orderId: string): Promise<Money> {
  const found = await selectPayments(db, { orderId });
  if (!found.some((payment) => payment.capturedAt)) return { payments: found, refunds: [] };
  return {
    payments: found,
    refunds: await selectRefunds(db, { orderId }),
  };
}

/** A tip's id starts with this, so that the processor's record tells it from a job's charge if a restore loses its row. */
const tipMark = '00000000';

export type NewSale = Pick<PaymentRow, 'orderId' | 'kind' | 'methodId' | 'amountCents' | 'source'> &
  Partial<Pick<PaymentRow, 'id' | 'unansweredSince' | 'heldForDay' | 'status'>>;

/** Adds a pending sale. This and the functions below update `money` as well as the rows. */
export async function addSale(tx: Tx, money: Money, sale: NewSale, now: Date) {
  const payment: PaymentRow = {
    id: sale.kind === 'tip' ? tipMark + randomUUID().slice(tipMark.length) : randomUUID(),
    position: money.payments.length,
    status: 'pending',
    problem: null,
    isHardDecline: false,
    processorTxnId: null,
    refundedCents: 0,
    unansweredSince: null,
    watchUntil: null,
    capturedAt: null,
    holdExpiresAt: null,
    heldForDay: null,
    at: now,
    ...sale,
  };
  await insertPayment(tx, payment);
  money.payments.push(payment);
  return payment;
}

export type NewRefund = Pick<
  RefundRow,
  'id' | 'orderId' | 'paymentId' | 'agentId' | 'amountCents' | 'reason'
>;

export async function addRefund(tx: Tx, money: Money, refund: NewRefund, now: Date) {
  const values = { ...refund, position: money.refunds.length, status: 'pending' as const, at: now };
  money.refunds.push(...(await tx.insert(refunds).values(values).returning()));
}

export async function changePayment(tx: Tx, payment: PaymentRow, change: Partial<PaymentRow>) {
  await updatePayment(tx, change, { id: payment.id });
  Object.assign(payment, change);
}

export async function changeRefund(tx: Tx, refund: RefundRow, change: Partial<RefundRow>) {
  await tx.update(refunds).set(change).where(eq(refunds.id, refund.id));
  Object.assign(refund, change);
}

/** What the processor knows a sale or a refund by. It stays the same on a resend, so that a lost reply can be found. */
export const referenceOf = (attempt: { id: string; orderId: string }) => `${attempt.orderId}:${attempt.id}`;

export const orderIdOf = ({ reference }: Transaction) => idSchema.safeParse(reference.split(':')[0]).data;
export const attemptIdOf = ({ reference }: Transaction) => idSchema.safeParse(reference.split(':')[1]).data;

export const isTip = (sale: Transaction) => attemptIdOf(sale)?.startsWith(tipMark) ?? false;

export const hasUnansweredAttempt = (money: Money) =>
  money.payments.some((payment) => payment.status === 'pending') ||
  money.refunds.some((refund) => refund.unansweredSince);
