import type { Flag, OrderDetail } from '@lawn/domain/types/order';
import { useFlagsText } from '../../../providers/language/translations/useFlagsText';
import { useFormats } from '../../../providers/language/useFormats';

/** Why an order has a flag. For a job that fits no day, it names the causes and what became of the job. */
export function useFlagReason(order: OrderDetail | undefined) {
  const t = useFlagsText();
  const formats = useFormats();
  return (flag: Flag) => {
    if (flag !== 'no_fit' || !order) return t(`why.${flag}`);
    const { plannedDate, serviceByDate, noFitCauses = [] } = order;
    if (plannedDate && plannedDate <= serviceByDate) return t('why.no_fit');
    if (plannedDate && noFitCauses.includes('full')) return t('why.no_fit');
    const causes = formats.list(
      noFitCauses.flatMap((cause) => (cause === 'full' ? [] : t(`cause.${cause}`))),
    );
    const by = formats.day(serviceByDate);
    return [
      causes ? t('nobodyBecause', { by, causes }) : t('nobody', { by }),
      plannedDate ? t('plannedLate', { day: formats.day(plannedDate) }) : t('noDay'),
    ].join(' ');
  };
}
