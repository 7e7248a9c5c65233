import { formatMonths } from '@lawn/domain/services/serviceMonths';
import { nameOf } from '@lawn/domain/services/serviceNames';
import type { Service } from '@lawn/domain/types/service';
import { useMenuText } from '../../providers/language/translations/useMenuText';
import { useLanguage } from '../../providers/language/useLanguage';
import { Banner } from '../ui/Banner';

/** Stands in for the calendar when these services' months leave no date to pick. */
export function OutOfSeason({ services }: { services: Service[] }) {
  const t = useMenuText();
  const { language } = useLanguage();
  const seasons = services.map((service) =>
    t('monthsOf', {
      service: nameOf(service)[language],
      months: formatMonths(service.months, language) ?? '',
    }),
  );
  return <Banner tone="warning" title={t('notInWindow')} message={[...seasons, t('bookLater')].join(' ')} />;
}
