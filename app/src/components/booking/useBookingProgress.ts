import { useEffect, useState } from 'react';
import { useIsInView } from '../../providers/navigation/useIsInView';
import { useNav } from '../../providers/navigation/useNav';
import { useUser } from '../../providers/session/useUser';
import { newBookingId, recentBookings, type BookingProgress } from '../../services/recentBookings';

/** The booking as it stood when this step opened, and undefined until that is known. */
export function useBookingProgress(id: string | undefined) {
  const userId = useUser().id;
  const nav = useNav();
  const isInView = useIsInView();
  const [progress, setProgress] = useState<BookingProgress | undefined>(() =>
    id ? recentBookings(userId).peek(id) : {},
  );

  useEffect(() => {
    if (id && !progress) void recentBookings(userId).read(id).then(setProgress);
  }, [id, progress, userId]);

  // A link straight to a step starts a booking of its own.
  useEffect(() => {
    if (!id && isInView) nav.setParams({ booking: newBookingId() });
  }, [id, isInView, nav]);

  return progress;
}
