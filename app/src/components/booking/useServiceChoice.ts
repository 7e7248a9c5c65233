import type { ServiceCode } from '@lawn/domain/types/price';
import { useEffect } from 'react';
import { useIsInView } from '../../providers/navigation/useIsInView';
import { useStoreThroughReload } from '../../providers/navigation/useStoreThroughReload';
import { useUser } from '../../providers/session/useUser';
import { recentBookings } from '../../services/recentBookings';

/** What is ticked on Book, and the booking that Continue last began from it. */
export function useServiceChoice() {
  const userId = useUser().id;
  const isInView = useIsInView();
  const choice = useStoreThroughReload<{ services: ServiceCode[]; bookingId?: string }>('ticked', {
    services: [],
  });

  // Once these choices have become an order, the next booking starts clean.
  useEffect(() => {
    const { bookingId } = choice.getState();
    if (!bookingId || !isInView) return;
    const bookings = recentBookings(userId);
    void Promise.resolve(bookings.peek(bookingId) ?? bookings.read(bookingId)).then(
      ({ isClosed, orderId }) => {
        if (isClosed || orderId) choice.setState({ services: [], bookingId: undefined });
      },
    );
  }, [choice, isInView, userId]);

  return choice;
}

export type ServiceChoice = ReturnType<typeof useServiceChoice>;
