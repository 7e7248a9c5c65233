import type { Order } from '@lawn/domain/types/order';
import { useOrderMoneyText } from '../../providers/language/translations/useOrderMoneyText';
import { useFormats } from '../../providers/language/useFormats';

/** What paying does for a job whose evening hold was declined. */
export function useDeclineAdvice({ payBy, plannedDate, timeZone }: Order) {
  const t = useOrderMoneyText();
  const formats = useFormats();
  return payBy && plannedDate
    ? t('payToKeepDay', { when: formats.instant(payBy, timeZone) })
    : t('payForNewDay');
}
