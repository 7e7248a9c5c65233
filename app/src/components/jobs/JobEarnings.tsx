import { dayAt } from '@lawn/domain/services/days';
import type { Day } from '@lawn/domain/types/fields';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { useFormats } from '../../providers/language/useFormats';
import { useCompany } from '../../providers/queries/useCompany';
import { useEarnings, useEarningsDetail } from '../../providers/queries/useEarnings';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

function PayInWeek({ orderId, weekStart }: { orderId: string; weekStart: Day }) {
  const t = useJobsText();
  const formats = useFormats();
  const entries = useEarningsDetail(weekStart).data?.entries;
  const pay = entries?.find((entry) => entry.orderId === orderId && entry.kind === 'job');
  if (!pay) return null;
  return (
    <Card selected gap={0} role="group" aria-label={t('yourPay')}>
      <Text tone="primary">{t('yourPay')}</Text>
      <Text variant="figure">{formats.money(pay.amountCents)}</Text>
    </Card>
  );
}

/** What a finished job paid, as Earnings has it. Its weeks turn by the company's clock, not the yard's. */
export function JobEarnings({ orderId, completedAt }: { orderId: string; completedAt: string }) {
  const timeZone = useCompany().data?.timeZone;
  const day = timeZone && dayAt(new Date(completedAt), timeZone);
  const week = useEarnings().items?.find(({ weekStart }) => day && weekStart <= day);
  return week ? <PayInWeek orderId={orderId} weekStart={week.weekStart} /> : null;
}
