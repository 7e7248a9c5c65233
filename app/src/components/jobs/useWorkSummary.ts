import type { Order } from '@lawn/domain/types/order';
import { serviceCodeSchema } from '@lawn/domain/types/price';
import { useDomainText } from '../../providers/language/translations/useDomainText';
import { useJobsText } from '../../providers/language/translations/useJobsText';

/** Words a job in one line: "Mowing, edging · Small". */
export function useWorkSummary() {
  const t = useJobsText();
  const domain = useDomainText();
  return ({ services, sizeTier }: Pick<Order, 'services' | 'sizeTier'>) => {
    const names = services
      .map((code) => domain(`service.${code}`))
      .map((name, index) => (index ? name.toLowerCase() : name));
    const work = services.length === serviceCodeSchema.options.length ? t('allServices') : names.join(', ');
    return `${work || t('nothingDone')} · ${domain(`size.${sizeTier}`)}`;
  };
}
