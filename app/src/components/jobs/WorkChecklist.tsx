import type { Booked } from '@lawn/domain/services/serviceNames';
import type { ServiceCode } from '@lawn/domain/types/price';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { useLineName } from '../../providers/language/useServiceNames';
import type { WorkDraft } from '../../services/work/workDrafts';
import { Checkbox } from '../ui/Checkbox';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

type Props = {
  job: Booked;
  reasons: WorkDraft['reasons'];
  errorOf: (service: ServiceCode) => string | undefined;
  onChange: (reasons: WorkDraft['reasons']) => void;
};

/** Every service starts ticked, so that a job done in full needs no taps here. */
export function WorkChecklist({ job, reasons, errorOf, onChange }: Props) {
  const t = useJobsText();
  const nameOf = useLineName();
  return (
    <Section title={t('whatWasDone')}>
      <Text tone="muted">{t('untickHint')}</Text>
      {job.services.map((code) => {
        const service = nameOf(job, code);
        const setReason = (reason: string | undefined) => onChange({ ...reasons, [code]: reason });
        return (
          <Stack key={code} gap="sm">
            <Checkbox
              card
              label={service}
              value={reasons[code] === undefined}
              onChange={(isDone) => setReason(isDone ? undefined : '')}
            />
            {reasons[code] !== undefined && (
              <TextField
                label={t('whyUndone', { service })}
                hint={t('whyUndoneHint')}
                error={errorOf(code)}
                value={reasons[code]}
                onChange={setReason}
                autoFocus={reasons[code] === ''}
              />
            )}
          </Stack>
        );
      })}
    </Section>
  );
}
