import type { ServiceCode } from '@lawn/domain/types/price';
import { newBookingId } from '../../services/recentBookings';
import type { BookingParams } from '../../types/routes';

/** The parameters for the first step of a new booking. */
export const startBooking = ({
  yardId,
  services,
}: {
  yardId: string;
  services: ServiceCode[];
}): BookingParams => ({
  yardId,
  services: services.join('-'),
  booking: newBookingId(),
});
