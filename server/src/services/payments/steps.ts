import { wasCaptured } from '@lawn/domain/services/paymentRules';
import type { PaymentRow, RefundRow } from '../../types/tables/payments.ts';
import { isHoldTime, isRunningOut, voidAt, type JobDay } from './holdTimes.ts';
import { hasUnansweredAttempt, type Money } from './money.ts';

/** What an order wants of the customer's card as things stand. */
export type Bill = {
  orderId: string;
  methodId: string;
  wants: 'hold' | 'charge' | 'nothing';
  amountCents: number;
  /** The payment that is to hold a higher total, to which the customer has said yes. */
  newHoldId?: string;
  /** Null unless the job has a day and has not been started. */
  jobDay: JobDay | null;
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

/** A hold whose void has been sent is never captured, since that void may yet arrive and undo the charge. */
const isUnusable = (bill: Bill, hold: PaymentRow) =>
  hold.unansweredSince !== null || (hold.kind === 'service' && hold.amountCents < bill.amountCents);

/** A hold that stands and is still of this kind came too late to change the total, and is of no use. */
function priceChangeStep(bill: Bill, money: Money, payment: PaymentRow): Step | [] {
  if (payment.status === 'authorized') return { kind: 'void', payment };
  const isWanted = payment.id === bill.newHoldId && !salesOf(money).some(wasCaptured);
  return payment.status === 'pending' ? { kind: 'sale', payment, isWanted } : [];
}

/** Capturing only after the older hold is gone lets a restore tell that charge from a tip. */
const hasOlderHold = (money: Money, { kind, position }: PaymentRow) =>
  kind === 'service' &&
  salesOf(money).some((sale) => sale.status === 'authorized' && sale.position < position);

function paymentStep(bill: Bill, money: Money, payment: PaymentRow, now: Date): Step | [] {
  if (payment.kind === 'price_change') return priceChangeStep(bill, money, payment);
  const wants = payment.kind === 'tip' ? 'charge' : bill.wants;
  if (payment.status === 'pending') return { kind: 'sale', payment, isWanted: wants !== 'nothing' };
  if (payment.status !== 'authorized') return [];
  if (wants === 'nothing' || isUnusable(bill, payment)) return { kind: 'void', payment };
  if (wants === 'hold') return isRunningOut(payment, bill.jobDay, now) ? { kind: 'void', payment } : [];
  if (hasOlderHold(money, payment)) return [];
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
export function stepsOwed(bill: Bill, money: Money, now: Date): Step[] {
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
    ...money.payments.flatMap((payment) => paymentStep(bill, money, payment, now)),
    ...money.payments.flatMap(refundSteps),
    ...money.payments.flatMap(watchSteps),
  ];
}

const salesOf = ({ payments }: Money) => payments.filter((payment) => payment.kind === 'service');

export const isCovered = (money: Money) =>
  salesOf(money).some((sale) => sale.status === 'authorized' || wasCaptured(sale));

/**
 * Whether the latest answered sale failed, and either it was on the order's present card or a newer sale is still
 * pending.
 */
export function standsDeclined(bill: Bill, money: Money) {
  const sales = salesOf(money);
  const answered = sales.findLast((sale) => sale.status !== 'pending');
  return answered?.status === 'failed' && (answered !== sales.at(-1) || answered.methodId === bill.methodId);
}

const isSpareHold = ({ kind, status }: PaymentRow) => kind === 'price_change' && status === 'authorized';

/** Nothing is held or in doubt, and a card that has said no is not tried again unasked. */
const mayStartSale = (bill: Bill, money: Money) =>
  !isCovered(money) &&
  !hasUnansweredAttempt(money) &&
  !money.payments.some(isSpareHold) &&
  !standsDeclined(bill, money);

export const needsEveningHold = (bill: Bill, money: Money, now: Date) =>
  bill.wants === 'hold' && isHoldTime(bill.jobDay, now) && mayStartSale(bill, money);

/** One that lapsed before it could be captured does not count, since the card never said no. */
const lateCharge = (money: Money) =>
  salesOf(money).find(
    (sale) => sale.source === 'unscheduled' && sale.heldForDay === null && sale.problem !== 'hold_lapsed',
  );

/** Work done without a live hold is charged to the saved card, once. */
export const needsLateCharge = (bill: Bill, money: Money) =>
  bill.wants === 'charge' && !lateCharge(money) && mayStartSale(bill, money);

/** What the customer must pay themselves, because that one charge failed or their card had been declined before it. */
export function paymentDueCents(bill: Bill, money: Money) {
  if (bill.wants !== 'charge' || isCovered(money)) return 0;
  const charge = lateCharge(money);
  return (charge && charge.status !== 'pending') || standsDeclined(bill, money) ? bill.amountCents : 0;
}

/** The next moment at which the clock alone changes what a job's hold needs. */
export function nextHoldLook(bill: Bill, money: Money, payBy: Date | null, now: Date) {
  if (bill.wants !== 'hold') return null;
  const hold = salesOf(money).find((sale) => sale.status === 'authorized');
  const ahead = [hold && voidAt(hold), bill.jobDay?.holdAt, payBy].flatMap((at) =>
    at && at > now ? at.getTime() : [],
  );
  return ahead.length > 0 ? new Date(Math.min(...ahead)) : null;
}
