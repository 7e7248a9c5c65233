import { isInSeason } from '@lawn/domain/services/season';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState } from 'react';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useSeasonsText } from '../../providers/language/translations/useSeasonsText';
import { useNav } from '../../providers/navigation/useNav';
import { useParams } from '../../providers/navigation/useParams';
import { useSeason } from '../../providers/queries/useSeason';
import type { BookingParams } from '../../types/routes';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { dateIn, rhythmIn } from './bookingParams';
import { RhythmChoice } from './RhythmChoice';
import { ServiceDatePicker } from './ServiceDatePicker';
import { TotalBar } from './TotalBar';
import { useSeasonWords } from './useSeasonWords';
import { useVisitDays } from './useVisitDays';
import { WithBooking, type Booking } from './WithBooking';

function DateStep({ yard, priced, params }: Booking & { params: BookingParams }) {
  const t = useBookingText();
  const seasonText = useSeasonsText();
  const words = useSeasonWords();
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
  const season = useSeason().data?.season;
  const opening =
    rhythm > 0 && season && !isInSeason(season, window.first) && words.yearlyDay(season.opensOn);
  const [startsSooner, setStartsSooner] = useState(date !== undefined);
  const waitsForSpring = opening && !startsSooner;
  const isReady = waitsForSpring || date;
  return (
    <Screen
      title={t('dateTitle')}
      footer={
        <TotalBar
          totalCents={priced.totalCents}
          note={!isReady ? t('pickDate') : rhythm ? t('perVisit') : undefined}
        >
          <Button
            label={t('review')}
            disabled={!isReady}
            onPress={() => nav.to(waitsForSpring ? 'BookSpring' : 'BookReview', params)}
          />
        </TotalBar>
      }
    >
      <RhythmChoice params={params} avoidWeekdays={yard.avoidWeekdays} />
      {opening && (
        <Segmented
          label={seasonText('whenToStart')}
          options={[
            { value: false, label: seasonText('startInSeason', { day: opening }) },
            { value: true, label: seasonText('startNow') },
          ]}
          value={startsSooner}
          onChange={setStartsSooner}
        />
      )}
      {waitsForSpring ? (
        <Banner
          icon={Sprout}
          title={seasonText('springTitle', { day: opening })}
          message={seasonText('springMessage')}
        />
      ) : (
        <ServiceDatePicker {...terms} value={date} onChange={(day) => nav.setParams({ date: day })} />
      )}
      {rhythm > 0 && <Note>{t('planPromise')}</Note>}
      {rhythm > 0 && season && <Note>{words.restsBetween(season)}</Note>}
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
