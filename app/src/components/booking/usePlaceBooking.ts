import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import type { ConfirmOrder } from '@lawn/domain/types/orderRequests';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useToast } from '../../providers/feedback/useToast';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useIsInView } from '../../providers/navigation/useIsInView';
import { useNav } from '../../providers/navigation/useNav';
import { useConfirmOrder, useOrder, useOrderAction } from '../../providers/queries/useOrders';
import { useCreatePlan } from '../../providers/queries/usePlans';
import { useUser } from '../../providers/session/useUser';
import { mayHaveWorked } from '../../services/apiFailures';
import { openBookings } from '../../services/openBookings';
import { isApiFailure, type ApiFailure } from '../../types/apiFailure';
import type { BookingParams } from '../../types/routes';
import { besideError } from './besideError';
import { rhythmIn } from './bookingParams';

/**
 * Confirms a booking and follows it to its end. After a decline the next try pays the same order, and while the
 * processor's answer is unknown the order is watched until it has one.
 */
export function usePlaceBooking(
  params: BookingParams,
  declinedOrderId: string | undefined,
  onFailure: (failure: ApiFailure) => void,
) {
  const t = useBookingText();
  const rhythm = rhythmIn(params);
  const { booking: id = '' } = params;
  const bookings = openBookings(useUser().id);
  const nav = useNav();
  const toast = useToast();
  const isInView = useIsInView();
  const [failure, setFailure] = useState<ApiFailure>();
  const [refused, setRefused] = useState<ReturnType<typeof besideError>['order']>();
  const [isSending, setIsSending] = useState(false);
  const isTaken = useRef(false);
  const order = useOrder(refused?.id ?? declinedOrderId).data ?? refused;
  const confirm = useConfirmOrder();
  const createPlan = useCreatePlan();
  const pay = useOrderAction(order?.id ?? '', 'pay');

  const finish = (orderId: string | null | undefined) => {
    isTaken.current = true;
    bookings.close(id);
    toast(t('booked'));
    if (orderId) nav.open('OrderDetail', { id: orderId });
    else nav.open('Plans');
  };

  const send = async (booking: ConfirmOrder) => {
    const { paymentMethodId, expectedTotalCents, serviceByDate, services } = booking;
    if (rhythm !== 0)
      return (await createPlan.mutateAsync({ ...booking, everyWeeks: rhythm })).visits[0]?.orderId;
    const isSameOrder =
      order?.status === 'payment_failed' &&
      !order.planId &&
      order.serviceByDate === serviceByDate &&
      order.services.join() === services.join();
    return (
      await (isSameOrder
        ? pay.mutateAsync({ paymentMethodId, expectedTotalCents })
        : confirm.mutateAsync(booking))
    ).id;
  };

  const place = async (booking: ConfirmOrder) => {
    if (isTaken.current) return;
    isTaken.current = true;
    setIsSending(true);
    // Closed first, since a reload may come before the answer.
    bookings.close(id);
    try {
      finish(await send(booking));
    } catch (error) {
      isTaken.current = false;
      setIsSending(false);
      if (!isApiFailure(error)) throw error;
      const made = besideError(error).order ?? refused;
      if (!mayHaveWorked(error)) bookings.open(id, { declinedOrderId: made?.id ?? declinedOrderId });
      setFailure(error);
      setRefused(made);
      onFailure(error);
    }
  };

  const finishUnasked = useEffectEvent(() => !isTaken.current && finish(order?.id));
  const isBooked = order && (jobStatuses.includes(order.status) || order.status === 'completed');
  useEffect(() => {
    if (isBooked && isInView && !isSending) finishUnasked();
  }, [isBooked, isInView, isSending]);

  return { place, isSending, order, failure: isSending ? undefined : failure };
}
