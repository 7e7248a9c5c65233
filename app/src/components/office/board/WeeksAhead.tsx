import type { ExpectedLoad } from '@lawn/domain/types/roads';
import { useRoadsText } from '../../../providers/language/translations/useRoadsText';
import { useFormats } from '../../../providers/language/useFormats';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { dotted } from '../../ui/dotted';
import { Grid } from '../../ui/Grid';
import { Note } from '../../ui/Note';
import { ProgressBar } from '../../ui/ProgressBar';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

type Days = ExpectedLoad['days'];
type Props = { days: Days };

const inHours = (minutes: number) => Math.round(minutes / 60);

function Week({ days }: Props) {
  const t = useRoadsText();
  const formats = useFormats();
  const total = (field: Exclude<keyof Days[number], 'day'>) => days.reduce((sum, day) => sum + day[field], 0);
  const [first, last] = [days[0]?.day, days.at(-1)?.day];
  if (!first || !last) return null;
  const week = formats.range(first, last);
  const minutes = total('bookedMinutes') + total('expectedMinutes');
  const available = total('availableMinutes');
  return (
    <Card gap="xs" style={{ flexGrow: 1 }}>
      <Text variant="strong">{week}</Text>
      <Note>
        {dotted(t('booked', { count: total('jobCount') }), t('expected', { count: total('expectedCount') }))}
      </Note>
      <Note>{t('hours', { hours: inHours(minutes), available: inHours(available) })}</Note>
      <ProgressBar label={t('loadOf', { week })} value={minutes / Math.max(1, available)} />
      {minutes > available && <Chip tone="warning" label={t('overfull')} />}
    </Card>
  );
}

/** Booked jobs and plan visits that are still to be booked, against the team's hours. */
export function WeeksAhead({ days }: Props) {
  const t = useRoadsText();
  return (
    <Section title={t('weeksAhead')}>
      <Grid minWidth={220}>
        {[0, 7, 14, 21].map((start) => (
          <Week key={start} days={days.slice(start, start + 7)} />
        ))}
      </Grid>
    </Section>
  );
}
