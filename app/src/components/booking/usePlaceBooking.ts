import type { ConfirmOrder } from '@lawn/domain/types/orderRequests';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useToast } from '../../providers/feedback/useToast';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useIsInView } from '../../providers/navigation/useIsInView';
import { useNav } from '../../providers/navigation/useNav';
import { useConfirmOrder, useOrder, useOrderAction } from '../../providers/queries/useOrders';
import { useCreatePlan } from '../../providers/queries/usePlans';
import { isApiFailure, type ApiFailure } from '../../types/apiFailure';
import type { BookingParams } from '../../types/routes';
import { besideError } from './besideError';
import { rhythmIn } from './bookingParams';
import { notePlaced } from './placedBookings';

/**
 * Confirms a booking and follows it to its end. After a decline the next try pays the same order, and while the
 * processor's answer is unknown the order is watched until it has one.
 */
export function usePlaceBooking(params: BookingParams, onFailure: (failure: ApiFailure) => void) {
  const t = useBookingText();
  const rhythm = rhythmIn(params);
  const nav = useNav();
  const toast = useToast();
  const isInView = useIsInView();
  const [failure, setFailure] = useState<ApiFailure>();
  const [refused, setRefused] = useState<ReturnType<typeof besideError>['order']>();
  const [isSending, setIsSending] = useState(false);
  const isTaken = useRef(false);
  const order = useOrder(refused?.id).data ?? refused;
  const confirm = useConfirmOrder();
  const createPlan = useCreatePlan();
  const pay = useOrderAction(order?.id ?? '', 'pay');

  const finish = (orderId: string | null | undefined) => {
    isTaken.current = true;
    notePlaced(params);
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
    try {
      finish(await send(booking));
    } catch (error) {
      isTaken.current = false;
      setIsSending(false);
      if (!isApiFailure(error)) throw error;
      setFailure(error);
      setRefused(besideError(error).order ?? refused);
      onFailure(error);
    }
  };

  const finishUnasked = useEffectEvent(() => !isTaken.current && finish(order?.id));
  const isScheduled = order?.status === 'scheduled';
  useEffect(() => {
    if (isScheduled && isInView && !isSending) finishUnasked();
  }, [isScheduled, isInView, isSending]);

  return { place, isSending, order, failure: isSending ? undefined : failure };
}
