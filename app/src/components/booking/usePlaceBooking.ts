import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import { isSameSet } from '@lawn/domain/services/pricing';
import type { OrderDetail } from '@lawn/domain/types/order';
import type { ConfirmOrder } from '@lawn/domain/types/orderRequests';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useToast } from '../../providers/feedback/useToast';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useIsInView } from '../../providers/navigation/useIsInView';
import { useNav } from '../../providers/navigation/useNav';
import { useBook } from '../../providers/queries/useBook';
import { useOrder, useOrderAction } from '../../providers/queries/useOrders';
import { usePlanAction } from '../../providers/queries/usePlans';
import { useRequestOutcome } from '../../providers/queries/useRequestOutcome';
import { useUser } from '../../providers/session/useUser';
import { codeOf } from '../../services/apiFailures';
import { recentBookings, type BookingProgress } from '../../services/recentBookings';
import { isApiFailure, type ApiFailure } from '../../types/apiFailure';
import type { BookingParams } from '../../types/routes';
import { besideError } from './besideError';
import { rhythmIn, weekdayIn } from './bookingParams';

const isPayableAs = ({ serviceByDate, services }: ConfirmOrder, order: OrderDetail) =>
  (order.status === 'payment_failed' || order.status === 'pending_payment') &&
  !order.planId &&
  order.serviceByDate === serviceByDate &&
  isSameSet(order.services, services);

/**
 * Confirms a booking and follows it to its end. After a decline the next try pays the same order, and while the
 * processor's answer is unknown the order is watched until it has one.
 *
 * The booking's id is its Idempotency-Key, so that no other tab, reload or change of card can make a second order.
 * Only an order that is known to have failed earns a new key. Where a reply was missed, the key finds the order.
 */
export function usePlaceBooking(
  params: BookingParams,
  progressAtOpening: BookingProgress,
  onFailure: (failure: ApiFailure) => void,
) {
  const t = useBookingText();
  const rhythm = rhythmIn(params);
  const { booking: id = '' } = params;
  const bookings = recentBookings(useUser().id);
  const nav = useNav();
  const toast = useToast();
  const isInView = useIsInView();
  const [progress, setProgress] = useState(progressAtOpening);
  const [failure, setFailure] = useState<ApiFailure>();
  const [refused, setRefused] = useState<OrderDetail>();
  const [isSending, setIsSending] = useState(false);
  const isTaken = useRef(false);
  const arrivedId = useRequestOutcome(progress.orderId || isSending ? undefined : (progress.key ?? id));
  if (arrivedId) {
    setProgress({ ...progress, orderId: arrivedId });
    setFailure(undefined);
  }
  const order = useOrder(progress.orderId).data ?? refused;
  const book = useBook();
  const pay = useOrderAction(order?.id ?? '', 'pay');
  const cancel = useOrderAction(order?.id ?? '', 'cancel');
  const endPlan = usePlanAction(order?.planId ?? '', 'end');

  const advance = (next: BookingProgress, made?: OrderDetail) => {
    setProgress(next);
    setRefused(made);
    void bookings.note(id, next);
  };

  const close = () => {
    isTaken.current = true;
    void bookings.note(id, { isClosed: true });
  };

  const finish = (orderId: string | null | undefined) => {
    close();
    toast(t('booked'));
    if (orderId) nav.open('OrderDetail', { id: orderId });
    else nav.open('Plans');
  };

  const send = async (booking: ConfirmOrder, idempotencyKey: string) => {
    const made = await book({
      ...booking,
      idempotencyKey,
      ...(rhythm !== 0 && { everyWeeks: rhythm, preferredWeekday: weekdayIn(params) ?? undefined }),
    });
    return 'visits' in made ? made.visits[0]?.orderId : made.id;
  };

  const payAgain = async ({ paymentMethodId, expectedTotalCents }: ConfirmOrder) =>
    (await pay.mutateAsync({ paymentMethodId, expectedTotalCents })).id;

  /** Cancels the declined order or plan, which would otherwise go on waiting for a card. A new plan replaces an old one by itself. */
  const dropDeclined = async ({ planId }: OrderDetail) => {
    if (!planId) await cancel.mutateAsync({});
    else if (rhythm === 0) await endPlan.mutateAsync({});
  };

  const place = async (booking: ConfirmOrder) => {
    if (isTaken.current) return;
    isTaken.current = true;
    setIsSending(true);
    const isSameOrder = rhythm === 0 && order && isPayableAs(booking, order);
    const startsAfresh =
      !isSameOrder && (order?.status === 'payment_failed' || order?.status === 'cancelled');
    const key = startsAfresh ? `${id}.${order.id}` : (progress.key ?? id);
    try {
      if (startsAfresh && order.status === 'payment_failed') await dropDeclined(order);
      if (startsAfresh || !progress.orderId) advance({ key });
      finish(await (isSameOrder ? payAgain(booking) : send(booking, key)));
    } catch (error) {
      // An earlier try, with other choices, reached the server after all.
      if (codeOf(error) === 'idempotency_key_reused') {
        close();
        toast(t('placedEarlier'), 'danger');
        return nav.to('Orders');
      }
      isTaken.current = false;
      setIsSending(false);
      if (!isApiFailure(error)) throw error;
      const made = besideError(error).order;
      if (made) advance({ key, orderId: made.id }, made);
      setFailure(error);
      onFailure(error);
    }
  };

  const finishUnasked = useEffectEvent(() => !isTaken.current && finish(order?.id));
  const isBooked = order && (jobStatuses.includes(order.status) || order.status === 'completed');
  useEffect(() => {
    if (isBooked && isInView && !isSending) finishUnasked();
  }, [isBooked, isInView, isSending]);

  return {
    place,
    isSending,
    wasSent: isSending || Boolean(progress.key ?? progress.orderId),
    order,
    failure: isSending ? undefined : failure,
  };
}
