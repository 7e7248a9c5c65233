import type { Address } from '@lawn/domain/types/address';

export const addressLine = ({
  line1,
  line2,
  city,
  region,
  postalCode,
}: Omit<Address, 'line2'> & { line2?: string | null }) =>
  [line1, line2, city, `${region} ${postalCode}`].filter(Boolean).join(', ');
