import { formatServices } from '@lawn/domain/services/serviceNames';
import type { ServiceCode } from '@lawn/domain/types/price';
import { useLanguage } from './useLanguage';

/** Words a list of services in the user's language: "Mowing, edging and blowing". */
export function useServiceNames() {
  const { language } = useLanguage();
  return (services: ServiceCode[], style?: 'short') => formatServices(services, language, style);
}
