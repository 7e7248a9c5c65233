import { formatServices, nameIn } from '@lawn/domain/services/serviceNames';
import type { ServiceCode } from '@lawn/domain/types/price';
import { useLanguage } from '../language/useLanguage';
import { useCatalog } from './useCatalog';

/** Words services by today's names, for what is not yet an order. It gives nothing until the menu has loaded. */
export function useMenuNames() {
  const { language } = useLanguage();
  const services = useCatalog().data?.services;
  return (codes: ServiceCode[]) =>
    services
      ? formatServices(
          codes.map((code) => nameIn(services, code)),
          language,
        )
      : '';
}
