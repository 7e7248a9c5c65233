import type { OrderStatus } from '@lawn/domain/types/order';
import type { LedgerItem } from '../../server/src/types/standIn.ts';
import type { Account } from './readBooks.ts';
import { totalOfLines } from './totalWithTax.ts';

// What must be true of each order once things have settled. No rule here is imported from the product.

type Invariant = (account: Account) => Iterable<string>;

const sum = (items: { amountCents: number }[]) =>
  items.reduce((total, { amountCents }) => total + amountCents, 0);
const isTaken = ({ status }: LedgerItem) => status === 'submitted_for_settlement' || status === 'settled';
const wasCharged = ({ status }: { status: string }) => status === 'captured' || status === 'refunded';
const isFor =
  ({ id }: { id: string }) =>
  (item: LedgerItem) =>
    item.reference.endsWith(id);

function billCents({ order }: Account) {
  if (order.status !== 'completed') return 0;
  if (order.undone.length === 0) return order.totalCents;
  // Not even the minimum is owed for a visit at which nothing was done.
  if (order.undone.length === order.services.length) return 0;
  const done = order.lines.filter(
    (line) => !order.undone.some(({ serviceCode }) => serviceCode === line.serviceCode),
  );
  return totalOfLines(done, order.rateBasisPoints);
}

/** Tax that was worked out of a plan's agreed total may be a cent from the tax on its subtotal. */
const priceAddsUp: Invariant = function* ({ order }) {
  const { lines, subtotalCents, taxCents, totalCents } = order;
  const linesCents = lines.reduce((total, { priceCents }) => total + priceCents, 0);
  if (linesCents !== subtotalCents || subtotalCents + taxCents !== totalCents)
    yield 'has lines that do not add up to its total';
  const offCents = Math.abs(totalOfLines(lines, order.rateBasisPoints) - totalCents);
  if (offCents > (order.planId ? 1 : 0)) yield `has tax that is ${offCents} cents from its rate`;
};

const takenEqualsOwed: Invariant = function* (account) {
  const { order, payments, refunds, ledger } = account;
  const sales = ledger.filter((item) => item.type === 'sale' && isTaken(item));
  const credits = ledger.filter((item) => item.type === 'credit' && isTaken(item));
  const tips = payments.filter((payment) => payment.kind === 'tip' && wasCharged(payment));
  const tipSales = sales.filter((sale) => tips.some((tip) => isFor(tip)(sale)));
  if (tips.length > 1 || tipSales.length > 1) yield 'was tipped twice';
  if (sales.length - tipSales.length > 1) yield 'was charged twice';

  const refundedCents = sum(refunds.filter(({ status }) => status === 'succeeded'));
  const owedCents =
    billCents(account) - order.writtenOffCents - order.paymentDueCents + sum(tips) - refundedCents;
  const takenCents = sum(sales) - sum(credits);
  if (takenCents !== owedCents) yield `has ${takenCents} cents taken where ${owedCents} are owed`;
  if (takenCents < 0) yield 'was refunded more than it was charged';
};

const unpaidIsShown: Invariant = function* (account) {
  const { order, flags, ledger } = account;
  const unpaidCents = order.paymentDueCents + order.writtenOffCents;
  if (order.paymentDueCents > 0 !== flags.includes('payment_due'))
    yield 'has a payment_due flag that is untrue or missing';
  if (unpaidCents === 0) return;
  if (unpaidCents !== billCents(account))
    yield `shows ${unpaidCents} cents unpaid of a bill of ${billCents(account)}`;
  if (!ledger.some(({ status }) => status === 'processor_declined' || status === 'gateway_rejected'))
    yield 'is unpaid though no card was declined';
};

const refundsAddUp: Invariant = function* ({ payments, refunds, ledger }) {
  for (const payment of payments) {
    const given = sum(
      refunds.filter(({ paymentId, status }) => paymentId === payment.id && status === 'succeeded'),
    );
    if (given !== payment.refundedCents)
      yield `shows ${payment.refundedCents} cents refunded where its refunds make ${given}`;
    if (given > payment.amountCents) yield 'has refunds above their charge';
  }
  for (const refund of refunds) {
    const credits = ledger
      .filter(isFor(refund))
      .filter(({ status }) => status !== 'processor_declined' && status !== 'failed');
    if (credits.length > 1) yield 'had one refund paid twice';
  }
  for (const refund of refunds.filter(({ status }) => status === 'failed')) {
    if (!ledger.filter(isFor(refund)).some(({ status }) => status === 'processor_declined')) {
      yield 'has a failed refund that the bank never declined';
    }
  }
};

const nothingIsStuck: Invariant = function* ({ order, payments, refunds, flags }) {
  if (order.status === 'pending_payment') yield 'is stuck in pending_payment';
  if ([...payments, ...refunds].some(({ status }) => status === 'pending'))
    yield 'has a payment or refund stuck pending';
  if (order.moneyDueAt || order.moneyUnresolvedSince || order.moneyLeasedUntil)
    yield 'still owes the processor a call';
  for (const flag of flags)
    if (flag === 'money_unresolved' || flag === 'processor_mismatch') yield `is flagged ${flag}`;
};

const nextStatuses: Record<OrderStatus, OrderStatus[]> = {
  pending_payment: ['scheduled', 'payment_failed', 'cancelled'],
  payment_failed: ['pending_payment', 'payment_failed', 'cancelled'],
  scheduled: ['scheduled', 'rescheduled', 'in_progress', 'cancelled'],
  rescheduled: ['rescheduled', 'in_progress', 'cancelled'],
  in_progress: ['completed', 'rescheduled', 'cancelled'],
  completed: [],
  cancelled: [],
};

const everyStatusHasItsEvent: Invariant = function* ({ order, events }) {
  // A plan's later visit waits for no hold, and nor does a redo.
  const firstStatuses: OrderStatus[] =
    (order.planId ?? order.redoOfId) ? ['pending_payment', 'scheduled'] : ['pending_payment'];
  let status: OrderStatus | null = null;
  for (const { from, to } of events) {
    const allowed: OrderStatus[] = status ? nextStatuses[status] : firstStatuses;
    if (from !== status || !allowed.includes(to))
      yield `has an event from ${from} to ${to} while it was ${status}`;
    status = to;
  }
  if (status !== order.status) yield `is ${order.status}, but its events end at ${status}`;
};

export const orderInvariants = [
  priceAddsUp,
  takenEqualsOwed,
  unpaidIsShown,
  refundsAddUp,
  nothingIsStuck,
  everyStatusHasItsEvent,
];
