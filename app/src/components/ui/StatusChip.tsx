import type { OrderStatus } from '@lawn/domain/types/order';
import { useDomainText } from '../../providers/language/translations/useDomainText';
import type { Tone } from '../../providers/theme/tokens';
import { Chip } from './Chip';

const tones: Record<OrderStatus, Tone> = {
  pending_payment: 'warning',
  scheduled: 'info',
  in_progress: 'primary',
  rescheduled: 'warning',
  completed: 'primary',
  cancelled: 'muted',
  payment_failed: 'danger',
};

export function StatusChip({ status }: { status: OrderStatus }) {
  const t = useDomainText();
  return <Chip label={t(`status.${status}`)} tone={tones[status]} />;
}
