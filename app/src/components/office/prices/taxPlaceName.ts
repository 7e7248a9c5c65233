import { stateNames } from '@lawn/domain/types/address';
import type { TaxPlace } from '@lawn/domain/types/price';

export const taxPlaceName = ({ region, postalCode }: TaxPlace) =>
  [stateNames[region] ?? region, postalCode].filter(Boolean).join(' ');
