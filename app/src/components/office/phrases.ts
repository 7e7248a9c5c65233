import type { Address } from '@lawn/domain/types/address';

/** Joins the parts that there are, with a dot between. */
export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

export const addressLine = ({
  line1,
  line2,
  city,
  region,
  postalCode,
}: Omit<Address, 'line2'> & { line2?: string | null }) =>
  [line1, line2, city, `${region} ${postalCode}`].filter(Boolean).join(', ');
