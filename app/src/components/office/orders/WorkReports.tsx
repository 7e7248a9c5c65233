import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import { billFor } from '@lawn/domain/services/pricing';
import type { OrderDetail } from '@lawn/domain/types/order';
import type { WorkReport } from '@lawn/domain/types/workReport';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { useToast } from '../../../providers/feedback/useToast';
import { useOrderToolsText } from '../../../providers/language/translations/useOrderToolsText';
import { useWorkReportsText } from '../../../providers/language/translations/useWorkReportsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useLineName } from '../../../providers/language/useServiceNames';
import { useOrderAction } from '../../../providers/queries/useOrders';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { dotted } from '../../ui/dotted';
import { Note } from '../../ui/Note';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

type Props = { order: OrderDetail; report: WorkReport };

function CountAsDoneButton({ order, report }: Props) {
  const t = useWorkReportsText();
  const tools = useOrderToolsText();
  const confirm = useConfirm();
  const toast = useToast();
  const formats = useFormats();
  const accept = useOrderAction(order.id, 'accept-work', { onSuccess: () => toast(tools('completed')) });

  async function acceptIfMeant() {
    const undone = report.undone.map(({ serviceCode }) => serviceCode);
    const amount = formats.money(billFor(order, undone).totalCents);
    const message = t('countWhy', { amount, name: report.mowerName });
    if (await confirm({ title: t('countTitle'), message, confirmLabel: t('count') }))
      accept.mutate({ reportId: report.id });
  }

  return (
    <Stack align="start">
      <Button
        writes
        size="small"
        label={t('count')}
        busy={accept.isPending}
        onPress={() => void acceptIfMeant()}
      />
    </Stack>
  );
}

function ReportCard({ order, report }: Props) {
  const t = useWorkReportsText();
  const nameOf = useLineName();
  const formats = useFormats();
  const { mowerName: name, doneAt, note } = report;
  const when = (instant: string) => formats.instant(instant, order.timeZone);
  const isUndecided = report.outcome === 'with_office';
  return (
    <Card>
      <Stack gap={2}>
        <Text variant="strong">
          {doneAt ? t('markedDone', { name, when: when(doneAt) }) : t('sentNotes', { name })}
        </Text>
        <Note>
          {dotted(t('received', { when: when(report.receivedAt) }), report.gateClosed && t('gateClosed'))}
        </Note>
      </Stack>
      {report.undone.map(({ serviceCode, reason }) => (
        <Text key={serviceCode} tone="warning">
          {dotted(t('notDone', { service: nameOf(order, serviceCode) }), reason)}
        </Text>
      ))}
      {note && !order.completionNote?.includes(note) ? <Text>{note}</Text> : null}
      {isUndecided &&
        (jobStatuses.includes(order.status) ? (
          <CountAsDoneButton order={order} report={report} />
        ) : (
          <Note>{t('cannotCount')}</Note>
        ))}
    </Card>
  );
}

/** What Mowers' phones sent after the fact. */
export const WorkReports = ({ order }: { order: OrderDetail }) =>
  order.workReports.map((report) => <ReportCard key={report.id} order={order} report={report} />);
