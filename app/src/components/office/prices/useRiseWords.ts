import type { PriceRise } from '@lawn/domain/types/priceRise';
import { useOfficeFormats } from '../useOfficeFormats';

export function useRiseWords() {
  const formats = useOfficeFormats();
  return ({ basisPoints, startsOn }: PriceRise) => ({
    percent: formats.percent(basisPoints),
    day: formats.day(startsOn, 'withYear'),
  });
}
