import { formatServices, nameOn, namesOn, type Booked } from '@lawn/domain/services/serviceNames';
import type { ServiceCode } from '@lawn/domain/types/price';
import { useLanguage } from './useLanguage';

/** Words an order's services as they were booked, in the user's language: "Mowing, edging and blowing". */
export function useServiceNames() {
  const { language } = useLanguage();
  return (order: Booked, style?: 'short') => formatServices(namesOn(order), language, style);
}

/** Words one of an order's lines as it was booked. */
export function useLineName() {
  const { language } = useLanguage();
  return (order: Pick<Booked, 'lines'>, code: ServiceCode) => nameOn(order, code)[language];
}
