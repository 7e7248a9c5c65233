import { serviceCodeSchema, type ServiceCode } from '@lawn/domain/types/price';
import type { BookingParams } from '../../types/routes';

/** Zero weeks is a single visit. */
export type Rhythm = 0 | 1 | 2;

export const toBookingParams = ({
  yardId,
  services,
}: {
  yardId: string;
  services: ServiceCode[];
}): BookingParams => ({
  yardId,
  services: services.join('-'),
});

export const servicesIn = (params: Partial<BookingParams>) =>
  serviceCodeSchema.options.filter((code) => params.services?.split('-').includes(code));

export const rhythmIn = ({ every }: Partial<BookingParams>): Rhythm =>
  every === '1' ? 1 : every === '2' ? 2 : 0;
