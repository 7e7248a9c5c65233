import type { Plan } from '@lawn/domain/types/plan';
import { usePlansText } from '../../providers/language/translations/usePlansText';
import { useSeasonsText } from '../../providers/language/translations/useSeasonsText';
import { Chip } from '../ui/Chip';
import { isResting } from './isResting';

export function PlanChip({ plan }: { plan: Plan }) {
  const t = usePlansText();
  const seasonText = useSeasonsText();
  const { status, pauseReason, proposedTotalCents, owingOrderId } = plan;
  const needsAnswer =
    status === 'active'
      ? proposedTotalCents !== null || owingOrderId !== null
      : status === 'paused' && pauseReason !== 'requested';
  if (needsAnswer) return <Chip tone="warning" label={t('needsYou')} />;
  if (isResting(plan)) return <Chip tone="info" label={seasonText('resting')} />;
  return <Chip tone={status === 'active' ? 'primary' : 'muted'} label={t(`status.${status}`)} />;
}
