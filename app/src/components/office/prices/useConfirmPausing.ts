import type { OfferCut } from '@lawn/domain/types/waitingPlan';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { useWaitingPlansText } from '../../../providers/language/translations/useWaitingPlansText';
import { useCountPausedPlans } from '../../../providers/queries/useWaitingPlans';

/** Whether to go ahead with an edit. It asks only where the edit would pause plans. */
export function useConfirmPausing() {
  const t = useWaitingPlansText();
  const confirm = useConfirm();
  const countPaused = useCountPausedPlans();
  return async (cut: OfferCut) => {
    const { planCount: count } = await countPaused.mutateAsync(cut);
    if (count === 0) return true;
    return confirm({
      title: t('pauses', { count }),
      message: t('pausesEffect'),
      confirmLabel: t('saveAnyway'),
      danger: true,
    });
  };
}
