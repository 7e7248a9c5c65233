import type { ServiceCode } from '@lawn/domain/types/price';
import { useUser } from '../../providers/session/useUser';
import { recentBookings } from '../../services/recentBookings';
import type { BookingParams } from '../../types/routes';

/** Gives the parameters for the first step of a new booking. */
export function useStartBooking() {
  const user = useUser();
  return ({ yardId, services }: { yardId: string; services: ServiceCode[] }): BookingParams => ({
    yardId,
    services: services.join('-'),
    booking: recentBookings(user.id).start(),
  });
}
