import type { OrderDetail } from '../types/order.ts';
import { billFor } from './pricing.ts';

type Work = Pick<OrderDetail, 'services' | 'undone' | 'undoneLater'>;

const codesLeft = ({ undone, undoneLater }: Omit<Work, 'services'>) => [
  ...undone.map(({ serviceCode }) => serviceCode),
  ...undoneLater,
];

/** The booked services, less those unticked at Complete or after it. */
export const servicesDone = (order: Work) =>
  order.services.filter((code) => !codesLeft(order).includes(code));

type Billed = Parameters<typeof billFor>[0] &
  Omit<Work, 'services'> &
  Pick<OrderDetail, 'billedTotalCents' | 'writtenOffCents'> & {
    payments: Pick<OrderDetail['payments'][number], 'id' | 'kind'>[];
    refunds: Pick<OrderDetail['refunds'][number], 'paymentId' | 'status' | 'amountCents'>[];
  };

/** What the customer was billed for services that were unticked too late, and has not had back. */
export function impliedRefundCents(order: Billed) {
  if (order.undoneLater.length === 0) return 0;
  const isForWork = (paymentId: string) =>
    order.payments.some(({ id, kind }) => id === paymentId && kind === 'service');
  const returnedCents = order.refunds
    .filter(({ paymentId, status }) => status !== 'failed' && isForWork(paymentId))
    .reduce((sum, { amountCents }) => sum + amountCents, order.writtenOffCents);
  const fairCents = billFor(order, codesLeft(order)).totalCents;
  return Math.max(0, (order.billedTotalCents ?? 0) - fairCents - returnedCents);
}

const minuteMs = 60_000;
/** Long enough for a Friday's work to be sent on Monday. */
const oldestMarkMs = 72 * 60 * minuteMs;
const clockErrorMs = 5 * minuteMs;

/** The completion time to record for a stop marked done offline: the phone's, or `now` if the phone's is implausible. */
export function countedDoneAt(markedAt: Date, notBefore: Date, now: Date) {
  const [markedMs, earliestMs, nowMs] = [markedAt.getTime(), notBefore.getTime(), now.getTime()];
  if (markedMs < earliestMs - clockErrorMs || markedMs < nowMs - oldestMarkMs) return now;
  return new Date(Math.min(Math.max(markedMs, earliestMs), nowMs));
}
