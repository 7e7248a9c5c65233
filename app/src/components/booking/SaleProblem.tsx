import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useNav } from '../../providers/navigation/useNav';
import { codeOf } from '../../services/apiFailures';
import type { ApiFailure } from '../../types/apiFailure';
import { Banner } from '../ui/Banner';
import { besideError } from './besideError';

type Props = {
  failure: ApiFailure | null | undefined;
  /** The processor's answer is not yet known. */
  isChecking?: boolean;
  /** What the order says went wrong, where the call that failed could not yet tell. */
  verdict?: string;
  /** Once another card is chosen, the earlier decline is no longer shown. */
  hasOtherCard?: boolean;
};

/** Why a booking or a payment did not go through, and what to do next. */
export function SaleProblem({ failure, isChecking, verdict, hasOtherCard }: Props) {
  const t = useBookingText();
  const nav = useNav();
  const code = codeOf(failure);
  const { orderId } = besideError(failure);
  if (hasOtherCard && (!failure || code === 'card_declined')) return null;
  if (failure && code !== 'processor_unavailable')
    return (
      <Banner
        tone="danger"
        message={failure.message}
        action={
          code === 'payment_due' && orderId
            ? { label: t('payNow'), onPress: () => nav.to('PayOrder', { id: orderId }) }
            : undefined
        }
      />
    );
  if (isChecking) return <Banner tone="warning" title={t('checking')} message={t('checkingMessage')} />;
  return verdict ? <Banner tone="danger" message={verdict} /> : null;
}
