import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useNav } from '../../providers/navigation/useNav';
import { useParams } from '../../providers/navigation/useParams';
import type { BookingParams } from '../../types/routes';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { dateIn, rhythmIn, type Rhythm } from './bookingParams';
import { ServiceDatePicker } from './ServiceDatePicker';
import { TotalBar } from './TotalBar';
import { useVisitDays } from './useVisitDays';
import { WithBooking, type Booking } from './WithBooking';

const rhythms: Rhythm[] = [0, 1, 2];

function DateStep({ yard, priced, params }: Booking & { params: BookingParams }) {
  const t = useBookingText();
  const nav = useNav();
  const rhythm = rhythmIn(params);
  const terms = {
    yardId: yard.id,
    timeZone: yard.timeZone,
    avoidWeekdays: yard.avoidWeekdays,
    isPlanVisit: rhythm > 0,
    workMinutes: priced.workMinutes,
    services: priced.services,
  };
  const { window, outOfSeason } = useVisitDays(terms);
  const date = outOfSeason.length > 0 ? undefined : dateIn(params, window);
  return (
    <Screen
      title={t('dateTitle')}
      footer={
        <TotalBar
          totalCents={priced.totalCents}
          note={!date ? t('pickDate') : rhythm ? t('perVisit') : undefined}
        >
          <Button label={t('review')} disabled={!date} onPress={() => nav.to('BookReview', params)} />
        </TotalBar>
      }
    >
      <Segmented
        hideLabel
        label={t('howOften')}
        options={rhythms.map((value) => ({ value, label: t(`every.${value}`) }))}
        value={rhythm}
        onChange={(weeks) => nav.setParams({ every: String(weeks) })}
      />
      <ServiceDatePicker {...terms} value={date} onChange={(day) => nav.setParams({ date: day })} />
      {rhythm > 0 && <Note>{t('planPromise')}</Note>}
    </Screen>
  );
}

export function DateScreen() {
  const t = useBookingText();
  const params = useParams<'BookDate'>();
  return (
    <WithBooking title={t('dateTitle')} params={params}>
      {(booking) => <DateStep {...booking} params={params} />}
    </WithBooking>
  );
}
