import { daysFrom } from '@lawn/domain/services/days';
import { isWet } from '@lawn/domain/services/serviceWindow';
import type { Day } from '@lawn/domain/types/fields';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useFormats } from '../../providers/language/useFormats';
import { useRainChances } from '../../providers/queries/useYards';
import { Calendar } from '../ui/Calendar';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { useVisitDays, type VisitTerms } from './useVisitDays';

type Props = VisitTerms & { yardId: string; value: Day | undefined; onChange: (day: Day) => void };

/** The calendar, and beneath it what the chosen date promises. */
export function ServiceDatePicker({ yardId, value, onChange, ...terms }: Props) {
  const t = useBookingText();
  const formats = useFormats();
  const rainChances = useRainChances(yardId);
  const { window, canCome, spanStartFor } = useVisitDays(terms);
  const spanStart = value && spanStartFor(value);
  const span = value && spanStart ? daysFrom(spanStart, value) : [];
  const wetDays = span.filter((day) => isWet(rainChances?.[day])).map((day) => formats.day(day, 'weekday'));
  const isClosed = !span.some(canCome);
  const note = wetDays.length > 0 ? t('spanRain', { days: formats.list(wetDays) }) : t('spanNote');
  return (
    <>
      <Calendar
        label={t('dateLabel')}
        first={window.first}
        last={window.last}
        {...{ value, onChange, spanStart, rainChances }}
      />
      <Card gap={2}>
        <Text live variant={value ? 'strong' : 'body'} tone={value ? 'text' : 'muted'}>
          {value && spanStart
            ? t('span', { first: formats.day(spanStart), last: formats.day(value) })
            : t('dateHelp')}
        </Text>
        {value ? (
          <Text variant="caption" tone={isClosed ? 'warning' : 'muted'}>
            {isClosed ? t('spanClosed') : note}
          </Text>
        ) : null}
      </Card>
    </>
  );
}
