import { isWet } from '@lawn/domain/services/serviceWindow';
import type { Day } from '@lawn/domain/types/fields';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useFormats } from '../../providers/language/useFormats';
import { useRainChances } from '../../providers/queries/useYards';
import { Calendar } from '../ui/Calendar';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { OutOfSeason } from './OutOfSeason';
import { useVisitDays, type VisitTerms } from './useVisitDays';

type Props = VisitTerms & { value: Day | undefined; onChange: (day: Day) => void };

/** The calendar, and beneath it what the chosen date promises. */
export function ServiceDatePicker({ value, onChange, ...terms }: Props) {
  const t = useBookingText();
  const formats = useFormats();
  const rainChances = useRainChances(terms.yardId);
  const { window, spanFor, outOfSeason } = useVisitDays(terms);
  const span = value ? spanFor(value) : undefined;
  const wetDays = (span?.days ?? [])
    .filter((day) => isWet(rainChances?.[day]))
    .map((day) => formats.day(day, 'weekday'));
  const note = wetDays.length > 0 ? t('spanRain', { days: formats.list(wetDays) }) : t('spanNote');
  if (outOfSeason.length > 0) return <OutOfSeason services={outOfSeason} />;
  return (
    <>
      <Calendar
        label={t('dateLabel')}
        first={window.first}
        last={window.last}
        tinted={span?.days}
        {...{ value, onChange, rainChances }}
      />
      <Card gap={2}>
        <Text live variant={value ? 'strong' : 'body'} tone={value ? 'text' : 'muted'}>
          {span?.promise ?? t('dateHelp')}
        </Text>
        {span ? (
          <Text variant="caption" tone={span.warning ? 'warning' : 'muted'}>
            {span.warning ?? note}
          </Text>
        ) : null}
      </Card>
    </>
  );
}
