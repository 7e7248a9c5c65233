import { useEffect, useState } from 'react';
import { useIsInView } from '../../providers/navigation/useIsInView';
import { useNav } from '../../providers/navigation/useNav';
import { useUser } from '../../providers/session/useUser';
import { openBookings, type OpenBooking } from '../../services/openBookings';

/** The booking as it stood when this step opened: null if it was closed, and undefined until that is known. */
export function useOpenBooking(id: string | undefined) {
  const userId = useUser().id;
  const nav = useNav();
  const isInView = useIsInView();
  const [booking, setBooking] = useState<OpenBooking | null | undefined>(() =>
    id ? openBookings(userId).peek(id) : {},
  );

  useEffect(() => {
    if (id && booking === undefined) void openBookings(userId).read(id).then(setBooking);
  }, [id, booking, userId]);

  // A link straight to a step starts a booking of its own.
  useEffect(() => {
    if (!id && isInView) nav.setParams({ booking: openBookings(userId).start() });
  }, [id, isInView, nav, userId]);

  return booking;
}
