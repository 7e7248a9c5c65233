import { useState } from 'react';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useSeasonsText } from '../../providers/language/translations/useSeasonsText';
import { useNav } from '../../providers/navigation/useNav';
import type { BookingParams } from '../../types/routes';
import { Button } from '../ui/Button';
import { Segmented } from '../ui/Segmented';
import { rhythmIn, rhythms, weekdayIn } from './bookingParams';
import { PreferredWeekday } from './PreferredWeekday';

const usualRhythms = rhythms.slice(0, 3);

/** Once, weekly or every two weeks. The rest is offered only to someone who has chosen a plan, and asks. */
export function RhythmChoice({ params, avoidWeekdays }: { params: BookingParams; avoidWeekdays: number[] }) {
  const t = useBookingText();
  const seasonText = useSeasonsText();
  const nav = useNav();
  const [rhythm, weekday] = [rhythmIn(params), weekdayIn(params)];
  const [showsAll, setShowsAll] = useState(!usualRhythms.includes(rhythm) || weekday !== null);
  return (
    <>
      <Segmented
        hideLabel
        label={t('howOften')}
        options={(showsAll ? rhythms : usualRhythms).map((value) => ({ value, label: t(`every.${value}`) }))}
        value={rhythm}
        onChange={(weeks) => nav.setParams({ every: String(weeks) })}
      />
      {rhythm > 0 && !showsAll && (
        <Button
          variant="quiet"
          size="small"
          label={seasonText('moreChoices')}
          onPress={() => setShowsAll(true)}
        />
      )}
      {rhythm > 0 && showsAll && (
        <PreferredWeekday
          avoidWeekdays={avoidWeekdays}
          value={weekday}
          onChange={(day) => nav.setParams({ weekday: day?.toString() })}
        />
      )}
    </>
  );
}
