import type { Deps } from '../../types/deps.ts';
import type { Transaction } from '../../types/processor.ts';
import type { PaymentMethodRow } from '../../types/tables/cards.ts';
import type { PaymentRow } from '../../types/tables/payments.ts';
import { referenceOf } from './money.ts';
import type { StepResult } from './steps.ts';
import { answerAmong, followSale, watchFrom } from './transactions.ts';

export type SaleCard = Pick<PaymentMethodRow, 'id' | 'processorToken'>;

export type SaleTry = {
  payment: PaymentRow;
  /** An earlier send may have reached the processor. */
  wasSent: boolean;
  /** The card to send the sale on, or null to only look for the earlier send. */
  sendOn: SaleCard | null;
  /** Whether finding nothing is final. */
  mayGiveUp: boolean;
  /** The card's bank has forbidden another try, so the sale fails without being sent. */
  isForbidden?: boolean;
  /** The customer's cards, since an earlier send may have been on another. */
  cards: SaleCard[];
};

const patienceMs = 30 * 60_000;

/** When an attended sale that the processor has no record of is taken to have failed. */
export const giveUpAt = (payment: PaymentRow) =>
  new Date((payment.unansweredSince ?? payment.at).getTime() + patienceMs);

function answered({ wasSent }: SaleTry, payment: Partial<PaymentRow> | undefined, now: Date): StepResult {
  if (!payment) return { progress: 'undecided' };
  return { progress: 'done', payment: { ...payment, unansweredSince: null, ...(wasSent && watchFrom(now)) } };
}

function follow(attempt: SaleTry, sale: Transaction, now: Date) {
  const followed = followSale(sale, now);
  const card = attempt.cards.find(({ processorToken }) => processorToken === sale.cardToken);
  return answered(attempt, followed && { ...followed, ...(card && { methodId: card.id }) }, now);
}

/** Places a hold. An earlier send is always searched for first, so that the card is not held twice. */
export async function trySale({ processor, clock }: Deps, attempt: SaleTry): Promise<StepResult> {
  const { payment, sendOn } = attempt;
  const reference = referenceOf(payment);
  if (attempt.wasSent) {
    const earlier = await processor.search(reference);
    if (earlier.outcome === 'unknown') return { progress: 'unreachable' };
    const sale = answerAmong(earlier.transactions);
    if (sale) return follow(attempt, sale, clock.now());
  }
  if (attempt.isForbidden) return answered(attempt, { status: 'failed', problem: 'declined' }, clock.now());
  if (!sendOn) {
    return answered(
      attempt,
      attempt.mayGiveUp ? { status: 'failed', problem: 'unanswered' } : undefined,
      clock.now(),
    );
  }

  const result = await processor.authorize({
    reference,
    cardToken: sendOn.processorToken,
    amountCents: payment.amountCents,
    source: payment.source ?? undefined,
  });
  switch (result.outcome) {
    case 'approved':
    case 'declined':
      return follow(attempt, result.transaction, clock.now());
    case 'refused':
      return answered(attempt, { status: 'failed', problem: 'declined' }, clock.now());
    case 'notTried':
      // This attempt certainly had no effect, so it may be retried without the customer asking.
      return {
        progress: 'undecided',
        wasNotTried: true,
        ...(!attempt.wasSent && { payment: { unansweredSince: null } }),
      };
    case 'duplicate':
      return { progress: 'undecided' };
    case 'unknown':
      return { progress: 'unreachable' };
  }
}
