import type { Day } from '@lawn/domain/types/fields';
import type { Plan } from '@lawn/domain/types/plan';
import { useConfirm } from '../../providers/feedback/useConfirm';
import { useToast } from '../../providers/feedback/useToast';
import { usePlansText } from '../../providers/language/translations/usePlansText';
import { useFormats } from '../../providers/language/useFormats';
import { usePlanAction } from '../../providers/queries/usePlans';
import { Button } from '../ui/Button';

type Props = {
  plan: Plan;
  action: 'skip' | 'end';
  /** The date of the visit to skip, on that visit's own row. Otherwise it is the next one. */
  serviceByDate?: Day;
};

/** Each of these cancels a visit, so it asks first. */
export function PlanActionButton({ plan, action, serviceByDate }: Props) {
  const t = usePlansText();
  const formats = useFormats();
  const confirm = useConfirm();
  const toast = useToast();
  const write = usePlanAction(plan.id, action);
  const date = serviceByDate ?? plan.visits.find((visit) => visit.status !== 'in_progress')?.serviceByDate;
  const day = date && formats.day(date);

  const label = serviceByDate ? t('skipOne') : t(`action.${action}`);

  const askAndAct = async () => {
    const isSure = await confirm({
      title: t(`question.${action}`, { day }),
      message: t(`effect.${action}`),
      confirmLabel: label,
      cancelLabel: t('keep'),
      danger: action === 'end',
    });
    if (isSure)
      write.mutate(action === 'skip' ? { serviceByDate: date } : {}, {
        onSuccess: () => toast(t(`done.${action}`)),
      });
  };

  if (action === 'skip' && !date) return null;
  return (
    <Button
      writes
      variant={action === 'end' ? 'danger' : 'secondary'}
      {...(serviceByDate &&
        ({ variant: 'quiet', size: 'small', 'aria-label': t('skipDay', { day }) } as const))}
      label={label}
      busy={write.isPending}
      onPress={() => void askAndAct()}
    />
  );
}
