import { wasCaptured } from '@lawn/domain/services/paymentRules';
import type { PaymentRow, RefundRow } from '../../types/tables/payments.ts';
import { hasUnansweredAttempt, type Money } from './money.ts';

/** What an order wants of the customer's card as things stand. */
export type Bill = {
  orderId: string;
  methodId: string;
  wants: 'hold' | 'charge' | 'nothing';
  amountCents: number;
};

/** One piece of work at the processor. */
export type Step =
  | { kind: 'sale'; payment: PaymentRow; isWanted: boolean }
  | { kind: 'capture'; payment: PaymentRow; amountCents: number }
  | { kind: 'void'; payment: PaymentRow }
  | { kind: 'refund'; payment: PaymentRow; refund: RefundRow }
  | { kind: 'watch'; payment: PaymentRow; refund?: RefundRow; until: Date };

export type StepResult = {
  /** `waiting` is for the processor's nightly settlement; `undecided` is worth another try soon. */
  progress: 'done' | 'waiting' | 'undecided' | 'unreachable';
  payment?: Partial<PaymentRow>;
  refund?: Partial<RefundRow>;
  /** The card network is down or our set-up is wrong, which the office must hear of if it lasts. */
  wasNotTried?: boolean;
  /** The processor holds something that only a person can put right. */
  isMismatch?: boolean;
};

export const stepKey = (step: Step) =>
  `${step.kind} ${(('refund' in step && step.refund) || step.payment).id}`;

function paymentStep(bill: Bill, payment: PaymentRow): Step | [] {
  const wants = payment.kind === 'tip' ? 'charge' : bill.wants;
  if (payment.status === 'pending') return { kind: 'sale', payment, isWanted: wants !== 'nothing' };
  if (payment.status !== 'authorized' || wants === 'hold') return [];
  if (wants === 'nothing') return { kind: 'void', payment };
  return {
    kind: 'capture',
    payment,
    amountCents: payment.kind === 'tip' ? payment.amountCents : bill.amountCents,
  };
}

/** While one attempt is unanswered, no other may be sent. */
function refundsToTry({ payments, refunds }: Money) {
  if (payments.some((payment) => payment.status === 'pending')) return [];
  const unanswered = refunds.filter((refund) => refund.unansweredSince);
  return unanswered.length > 0 ? unanswered : refunds.filter((refund) => refund.status === 'pending');
}

/**
 * All that is still to do at the processor, most urgent first. It is worked out from the rows each time,
 * so a crash between any two steps loses nothing.
 */
export function stepsOwed(bill: Bill, money: Money): Step[] {
  const refundSteps = (payment: PaymentRow) =>
    refundsToTry(money)
      .filter((refund) => refund.paymentId === payment.id)
      .map((refund): Step => ({ kind: 'refund', payment, refund }));
  const watchSteps = (payment: PaymentRow) =>
    [undefined, ...money.refunds.filter((refund) => refund.paymentId === payment.id)].flatMap(
      (refund): Step | [] => {
        const { watchUntil, status } = refund ?? payment;
        return watchUntil && status !== 'pending'
          ? { kind: 'watch', payment, refund, until: watchUntil }
          : [];
      },
    );
  return [
    ...money.payments.flatMap((payment) => paymentStep(bill, payment)),
    ...money.payments.flatMap(refundSteps),
    ...money.payments.flatMap(watchSteps),
  ];
}

const isUncovered = (bill: Bill, { payments }: Money) =>
  bill.wants === 'charge' &&
  !payments.some(
    (payment) => payment.kind === 'service' && (payment.status === 'authorized' || wasCaptured(payment)),
  );

const lateCharge = ({ payments }: Money) => payments.find((payment) => payment.source === 'unscheduled');

/** Work done on a hold that has lapsed is charged to the saved card, once, when no other attempt is in doubt. */
export const needsLateCharge = (bill: Bill, money: Money) =>
  isUncovered(bill, money) && !lateCharge(money) && !hasUnansweredAttempt(money);

/** What the customer must pay themselves, because that one charge failed. */
export function paymentDueCents(bill: Bill, money: Money) {
  const charge = lateCharge(money);
  return charge && charge.status !== 'pending' && isUncovered(bill, money) ? bill.amountCents : 0;
}
