import type { Yard } from '@lawn/domain/types/yard';
import { useYardsText } from '../../providers/language/translations/useYardsText';

/** "Small lawn · Austin, TX" */
export function useYardSummary() {
  const t = useYardsText();
  return ({ sizeTier, city, region }: Yard) => t(`summary.${sizeTier}`, { place: `${city}, ${region}` });
}
