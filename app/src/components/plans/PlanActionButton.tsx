import type { Plan } from '@lawn/domain/types/plan';
import { useConfirm } from '../../providers/feedback/useConfirm';
import { useToast } from '../../providers/feedback/useToast';
import { usePlansText } from '../../providers/language/translations/usePlansText';
import { useFormats } from '../../providers/language/useFormats';
import { usePlanAction } from '../../providers/queries/usePlans';
import { Button } from '../ui/Button';

/** Each of these cancels a visit, so it asks first. */
export function PlanActionButton({ plan, action }: { plan: Plan; action: 'skip' | 'pause' | 'end' }) {
  const t = usePlansText();
  const formats = useFormats();
  const confirm = useConfirm();
  const toast = useToast();
  const write = usePlanAction(plan.id, action);
  const next = plan.visits.find((visit) => visit.status !== 'in_progress');

  const askAndAct = async () => {
    const isSure = await confirm({
      title: t(`question.${action}`, { day: next && formats.day(next.serviceByDate) }),
      message: t(`effect.${action}`),
      confirmLabel: t(`action.${action}`),
      cancelLabel: t('keep'),
      danger: action === 'end',
    });
    if (isSure) write.mutate({}, { onSuccess: () => toast(t(`done.${action}`)) });
  };

  if (action === 'skip' && !next) return null;
  return (
    <Button
      writes
      variant={action === 'end' ? 'danger' : 'secondary'}
      label={t(`action.${action}`)}
      busy={write.isPending}
      onPress={() => void askAndAct()}
    />
  );
}
