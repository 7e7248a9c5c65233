import type { Order } from '@lawn/domain/types/order';
import { useDomainText } from '../../providers/language/translations/useDomainText';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { useServiceNames } from '../../providers/language/useServiceNames';

/** Words a job in one line: "Mowing, edging · Small". */
export function useWorkSummary() {
  const t = useJobsText();
  const domain = useDomainText();
  const namesOf = useServiceNames();
  return (job: Pick<Order, 'services' | 'lines' | 'sizeTier'>) =>
    `${namesOf(job, 'short') || t('nothingDone')} · ${domain(`size.${job.sizeTier}`)}`;
}
