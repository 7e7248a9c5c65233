import type { Order } from '@lawn/domain/types/order';
import { serviceCodeSchema } from '@lawn/domain/types/price';
import { useDomainText } from '../../providers/language/translations/useDomainText';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { useServiceNames } from '../../providers/language/useServiceNames';

/** Words a job in one line: "Mowing, edging · Small". */
export function useWorkSummary() {
  const t = useJobsText();
  const domain = useDomainText();
  const namesOf = useServiceNames();
  return ({ services, sizeTier }: Pick<Order, 'services' | 'sizeTier'>) => {
    const work =
      services.length === serviceCodeSchema.options.length ? t('allServices') : namesOf(services, 'short');
    return `${work || t('nothingDone')} · ${domain(`size.${sizeTier}`)}`;
  };
}
