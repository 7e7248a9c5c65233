import type { Plan } from '@lawn/domain/types/plan';
import { usePlansText } from '../../providers/language/translations/usePlansText';
import { Chip } from '../ui/Chip';

export function PlanChip({
  plan: { status, pauseReason, proposedTotalCents, owingOrderId },
}: {
  plan: Plan;
}) {
  const t = usePlansText();
  const needsAnswer =
    status === 'active'
      ? proposedTotalCents !== null || owingOrderId !== null
      : status === 'paused' && pauseReason !== 'requested';
  if (needsAnswer) return <Chip tone="warning" label={t('needsYou')} />;
  return <Chip tone={status === 'active' ? 'primary' : 'muted'} label={t(`status.${status}`)} />;
}
