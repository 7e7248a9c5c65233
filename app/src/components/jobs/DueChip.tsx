import { daysBetween } from '@lawn/domain/services/days';
import type { Job } from '@lawn/domain/types/order';
import { useToday } from '../../providers/clock/useToday';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { useFormats } from '../../providers/language/useFormats';
import { Chip } from '../ui/Chip';

export function DueChip({ job }: { job: Job }) {
  const t = useJobsText();
  const formats = useFormats();
  const daysLeft = daysBetween(useToday(job.timeZone), job.serviceByDate);
  if (job.payBy) return <Chip tone="danger" label={t('dontGo')} />;
  if (daysLeft < 0) return <Chip tone="danger" label={t('late')} />;
  if (daysLeft === 0) return <Chip tone="warning" label={t('dueToday')} />;
  const day = formats.day(job.serviceByDate, daysLeft < 7 ? 'weekdayShort' : 'monthDay');
  return <Chip tone="info" label={t('dueBy', { day })} />;
}
