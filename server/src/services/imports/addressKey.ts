import { streetKey } from '@lawn/domain/services/addresses';
import type { ImportRow } from '@lawn/domain/types/customerImport';

/** The same for "418 Alder Lane" and "418 ALDER LN." in one ZIP. */
export const addressKey = ({ line1, line2, postalCode }: ImportRow['address']) =>
  streetKey(`${line1} ${line2 ?? ''} ${postalCode}`);
