import type { ServiceCode } from '@lawn/domain/types/price';
import type { BookingParams } from '../../types/routes';

// A browser's history still holds the steps of a booking after it is placed, and no page can take them out.
const placed = new Set<string>();

const keyOf = ({ yardId, services }: BookingParams) => `${yardId}/${services}`;

/** The parameters for the first step of a new booking. */
export function startBooking({
  yardId,
  services,
}: {
  yardId: string;
  services: ServiceCode[];
}): BookingParams {
  const params = { yardId, services: services.join('-') };
  placed.delete(keyOf(params));
  return params;
}

export const notePlaced = (params: BookingParams) => void placed.add(keyOf(params));

export const isPlaced = (params: BookingParams) => placed.has(keyOf(params));
