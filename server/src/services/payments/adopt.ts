import { wasCaptured } from '@lawn/domain/services/paymentRules';
import { randomUUID } from 'node:crypto';
import type { Tx } from '../../types/database.ts';
import type { Transaction } from '../../types/processor.ts';
import type { PaymentRow, RefundRow } from '../../types/tables/payments.ts';
import { addRefund, addSale, attemptIdOf, changePayment, changeRefund, isTip, type Money } from './money.ts';
import type { SaleCard } from './sale.ts';
import type { Bill, Step } from './steps.ts';
import { answerAmong, followSale, isTaken, watchFrom } from './transactions.ts';

// Updates one order's payments and refunds from the processor's transactions, after a restore has lost or reverted
// some. Where nothing was lost, it changes only what the next step would have changed anyway.

export type Adoption = {
  tx: Tx;
  now: Date;
  money: Money;
  bill: Bill;
  /** The bill before any write-off, or null while the work is not done. */
  billedCents: number | null;
  /** What the rows, as they were, owed the processor. */
  steps: Step[];
  cards: SaleCard[];
};

/** `lostAction` is something that a person did and the rows did not know of. */
type Finding = 'lostAction' | 'capture' | 'failedRefund';

const wasCharged = (sale: Transaction) => isTaken(sale) || sale.wasChargeVoided;
const isLiveRow = (payment: PaymentRow) => payment.status === 'authorized' || wasCaptured(payment);
const hasLive = ({ payments }: Money, kind: PaymentRow['kind']) =>
  payments.some((payment) => payment.kind === kind && isLiveRow(payment));

/** A charge that was voided is recorded as captured, and its void then as a refund. */
const rowFor = (sale: Transaction, now: Date) =>
  followSale(sale.wasChargeVoided ? { ...sale, status: 'settled' } : sale, now);

const cardOf = ({ cards }: Adoption, sale: Transaction) =>
  cards.find(({ processorToken }) => processorToken === sale.cardToken)?.id;

/** For each attempt, the transaction that answers it. */
function answersByAttempt(transactions: Transaction[], type: Transaction['type']) {
  const attempts = Map.groupBy(
    transactions.filter((transaction) => transaction.type === type),
    attemptIdOf,
  );
  return new Map([...attempts].map(([id, copies]) => [id, copies.find(wasCharged) ?? answerAmong(copies)]));
}

async function* followKnownSales(adoption: Adoption, transactions: Transaction[]): AsyncGenerator<Finding> {
  const { tx, now, money, steps } = adoption;
  const answers = answersByAttempt(transactions, 'sale');
  for (const payment of money.payments) {
    const isPending = payment.status === 'pending';
    if (!isPending && payment.status !== 'authorized') continue;
    const sale = isPending
      ? answers.get(payment.id)
      : transactions.find(({ id }) => id === payment.processorTxnId);
    const row = sale && rowFor(sale, now);
    if (!row || row.status === payment.status) continue;

    const owed = steps.find((step) => step.payment === payment)?.kind;
    const sent = isPending && { methodId: cardOf(adoption, sale) ?? payment.methodId, ...watchFrom(now) };
    // The hold for a higher total is captured only once it has become the job's own.
    const kind = payment.kind === 'price_change' && row.status === 'captured' ? 'service' : payment.kind;
    await changePayment(tx, payment, { ...row, ...sent, kind, unansweredSince: null });
    if (row.status === 'captured') yield owed === 'capture' ? 'capture' : 'lostAction';
    // Nothing of ours called for this void, so the job was probably cancelled.
    if (sale.status === 'voided' && adoption.bill.wants === 'hold' && owed !== 'void') yield 'lostAction';
  }
}

/**
 * A lost charge is the job's even where its amount is not the bill, since the job may have been completed again with
 * other work or another total. A tip from 1.0.0 has no mark, so the amount is tried first.
 */
function findJobsSale({ money, bill, billedCents }: Adoption, lost: Transaction[]) {
  if (hasLive(money, 'service')) return undefined;
  const sales = lost.filter((sale) => !isTip(sale));
  const charges = sales.filter(wasCharged);
  const billed = charges.find(({ amountCents }) => amountCents === (billedCents ?? bill.amountCents));
  const hold = bill.wants === 'nothing' ? undefined : sales.findLast(({ status }) => status === 'authorized');
  return billed ?? charges[0] ?? hold;
}

/** A hold that is of no use is left for reconciling to void. */
async function* addLostSales(adoption: Adoption, transactions: Transaction[]): AsyncGenerator<Finding> {
  const { tx, now, money, bill } = adoption;
  const isKnown = (id: string) => money.payments.some((payment) => payment.id === id);
  const lost = [...answersByAttempt(transactions, 'sale')].flatMap(([id, sale]) =>
    id && sale && !isKnown(id) && (wasCharged(sale) || sale.status === 'authorized') ? sale : [],
  );
  const jobsSale = findJobsSale(adoption, lost);
  for (const sale of lost) {
    if (wasCharged(sale) || bill.wants === 'nothing') yield 'lostAction';
    if (sale !== jobsSale && !wasCharged(sale)) continue;
    const kind = sale === jobsSale ? 'service' : 'tip';
    await dropPendingSale(adoption, kind);
    const { orderId } = bill;
    const methodId = cardOf(adoption, sale) ?? bill.methodId;
    const found = { id: attemptIdOf(sale), orderId, kind, methodId, amountCents: sale.amountCents } as const;
    await addSale(tx, money, { ...found, source: null, ...rowFor(sale, now) }, now);
  }
}

/** A sale that is still to be sent would pay for the same thing a second time. */
async function dropPendingSale({ tx, now, money }: Adoption, kind: PaymentRow['kind']) {
  const pending = money.payments.find((payment) => payment.kind === kind && payment.status === 'pending');
  if (!pending) return;
  const watch = pending.unansweredSince && watchFrom(now);
  await changePayment(tx, pending, {
    status: 'failed',
    problem: 'unanswered',
    unansweredSince: null,
    ...watch,
  });
}

async function settleRefund({ tx, now, money }: Adoption, refund: RefundRow, how: Partial<RefundRow>) {
  await changeRefund(tx, refund, { ...how, status: 'succeeded', succeededAt: now });
  const payment = money.payments.find(({ id }) => id === refund.paymentId)!;
  const refundedCents = payment.refundedCents + refund.amountCents;
  const status = refundedCents === payment.amountCents ? 'refunded' : 'captured';
  await changePayment(tx, payment, { refundedCents, status });
}

/** One that is recorded as sent is left to its own step, which searches for it and tells the customer. */
async function* followKnownRefunds(adoption: Adoption, transactions: Transaction[]): AsyncGenerator<Finding> {
  const answers = answersByAttempt(transactions, 'credit');
  for (const refund of adoption.money.refunds) {
    const credit = answers.get(refund.id);
    if (!credit || refund.status !== 'pending' || refund.unansweredSince) continue;
    if (isTaken(credit)) {
      await settleRefund(adoption, refund, { processorTxnId: credit.id });
    } else {
      await changeRefund(adoption.tx, refund, { status: 'failed', processorTxnId: credit.id });
      yield 'failedRefund';
    }
  }
}

type LostRefund = Pick<RefundRow, 'id' | 'amountCents' | 'byVoid' | 'processorTxnId'>;

function lostRefundsOf(payment: PaymentRow, { refunds }: Money, transactions: Transaction[]): LostRefund[] {
  const { id, amountCents, processorTxnId: saleId } = payment;
  if (transactions.some((sale) => sale.id === saleId && sale.status === 'voided')) {
    const isExplained = refunds.some(
      (refund) => refund.paymentId === id && refund.amountCents === amountCents && refund.status !== 'failed',
    );
    return isExplained ? [] : [{ id: randomUUID(), amountCents, byVoid: true, processorTxnId: null }];
  }
  const isKnown = (credit: Transaction) =>
    refunds.some((refund) => refund.id === attemptIdOf(credit) || refund.processorTxnId === credit.id);
  return transactions
    .filter((credit) => credit.saleId === saleId && isTaken(credit) && !isKnown(credit))
    .map((credit, index, lost) => {
      const attemptId = attemptIdOf(credit);
      // A credit made in the processor's own panel takes its sale's reference.
      const isOwn = attemptId !== id && lost.findIndex((each) => attemptIdOf(each) === attemptId) === index;
      const { amountCents } = credit;
      return {
        id: (isOwn && attemptId) || randomUUID(),
        amountCents,
        byVoid: false,
        processorTxnId: credit.id,
      };
    });
}

async function* addLostRefunds(adoption: Adoption, transactions: Transaction[]): AsyncGenerator<Finding> {
  const { tx, now, money } = adoption;
  const answers = answersByAttempt(transactions, 'credit');
  for (const payment of money.payments.filter(wasCaptured)) {
    const lost = lostRefundsOf(payment, money, transactions);
    if (lost.length === 0) continue;
    yield 'lostAction';
    // An agent who could not see the lost refund may have made it again, so none goes out until one has looked.
    for (const refund of money.refunds.filter(({ paymentId }) => paymentId === payment.id)) {
      const credit = answers.get(refund.id);
      if (refund.status !== 'pending' || (credit && isTaken(credit))) continue;
      const watch = refund.unansweredSince && watchFrom(now);
      await changeRefund(tx, refund, { status: 'failed', unansweredSince: null, ...watch });
    }
    for (const { id, amountCents, ...how } of lost) {
      const { orderId } = payment;
      await addRefund(
        tx,
        money,
        { id, orderId, paymentId: payment.id, amountCents, agentId: null, reason: null },
        now,
      );
      await settleRefund(adoption, money.refunds.at(-1)!, how);
    }
  }
}

/** Takes the processor's transactions for an order as the truth, and says what it found. */
export async function adopt(adoption: Adoption, transactions: Transaction[]) {
  const findings = new Set<Finding>();
  for (const part of [followKnownSales, addLostSales, followKnownRefunds, addLostRefunds]) {
    for await (const finding of part(adoption, transactions)) findings.add(finding);
  }
  return findings;
}
