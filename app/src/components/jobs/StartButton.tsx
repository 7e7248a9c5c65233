import type { Job } from '@lawn/domain/types/order';
import { useToday } from '../../providers/clock/useToday';
import { useConfirm } from '../../providers/feedback/useConfirm';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { useFormats } from '../../providers/language/useFormats';
import { useOrderAction } from '../../providers/queries/useOrders';
import { Button, type ButtonProps } from '../ui/Button';

type Props = Pick<ButtonProps, 'variant'> & { job: Job; onStarted?: () => void };

export function StartButton({ job, onStarted, variant }: Props) {
  const t = useJobsText();
  const formats = useFormats();
  const confirm = useConfirm();
  const today = useToday(job.timeZone);
  const start = useOrderAction(job.id, 'start');

  const isMeant = async () =>
    job.plannedDate === null ||
    job.plannedDate === today ||
    confirm({
      title: t('startOffDay'),
      message: t('startOffDayWhy', {
        day: formats.day(job.plannedDate, 'long'),
        name: job.customer.firstName,
      }),
      confirmLabel: t('startAnyway'),
      cancelLabel: t('notNow'),
    });

  async function startIfMeant() {
    if (await isMeant()) start.mutate({}, { onSuccess: onStarted });
  }

  return (
    <Button
      writes
      size="big"
      variant={variant}
      label={t('start')}
      disabled={Boolean(job.payBy)}
      busy={start.isPending}
      onPress={() => void startIfMeant()}
    />
  );
}
