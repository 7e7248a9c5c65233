import type { Booked } from '@lawn/domain/services/serviceNames';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { useFormats } from '../../providers/language/useFormats';
import { useLineName } from '../../providers/language/useServiceNames';
import type { WorkDraft } from '../../services/work/workDrafts';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

type Props = {
  job: Booked;
  reasons: WorkDraft['reasons'];
  gateClosed: boolean | null;
  note: string | null;
  billedCents?: number;
};

export function WorkDone({ job, reasons, gateClosed, note, billedCents }: Props) {
  const t = useJobsText();
  const nameOf = useLineName();
  const formats = useFormats();
  const isBilled = billedCents !== undefined;
  return (
    <Card>
      {job.services.map((code) => {
        const isLeft = reasons[code] !== undefined;
        return (
          <Stack key={code} gap={0}>
            <ValueRow
              strong
              label={nameOf(job, code)}
              value={t(isLeft ? 'serviceLeft' : 'serviceDone')}
              tone={isLeft ? 'warning' : 'primary'}
            />
            {reasons[code] ? <Text tone="muted">{reasons[code]}</Text> : null}
          </Stack>
        );
      })}
      {gateClosed && <ValueRow strong label={t('gateClosed')} value={t('serviceDone')} tone="primary" />}
      {isBilled || note ? <Divider /> : null}
      {isBilled && <ValueRow label={t('customerBilled')} value={formats.money(billedCents)} />}
      {note ? (
        <Stack gap={0}>
          <Text tone="muted">{t('yourNote')}</Text>
          <Text>{note}</Text>
        </Stack>
      ) : null}
    </Card>
  );
}
