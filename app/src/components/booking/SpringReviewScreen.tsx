import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useToast } from '../../providers/feedback/useToast';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useCardsText } from '../../providers/language/translations/useCardsText';
import { useSeasonsText } from '../../providers/language/translations/useSeasonsText';
import { useNav } from '../../providers/navigation/useNav';
import { useParams } from '../../providers/navigation/useParams';
import { usePlans, useSignUpForSpring } from '../../providers/queries/usePlans';
import { useSeason } from '../../providers/queries/useSeason';
import { useUser } from '../../providers/session/useUser';
import { recentBookings } from '../../services/recentBookings';
import { isApiFailure, type ApiFailure } from '../../types/apiFailure';
import type { BookingParams } from '../../types/routes';
import { CardPicker } from '../cards/CardPicker';
import { useCardChoice } from '../cards/useCardChoice';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListItem } from '../ui/ListItem';
import { Screen } from '../ui/Screen';
import { useYardSummary } from '../yards/useYardSummary';
import { streetOf } from '../yards/yardFacts';
import { rhythmIn, weekdayIn } from './bookingParams';
import { PriceLines } from './PriceLines';
import { SaleProblem } from './SaleProblem';
import { TotalBar } from './TotalBar';
import { useAgreedTotal } from './useAgreedTotal';
import { useSeasonWords } from './useSeasonWords';
import { WithBooking, type Booking } from './WithBooking';

function SpringReview({ yard, services, priced, params }: Booking & { params: BookingParams }) {
  const t = useSeasonsText();
  const bookingText = useBookingText();
  const cardText = useCardsText();
  const words = useSeasonWords();
  const summaryOf = useYardSummary();
  const nav = useNav();
  const toast = useToast();
  const bookings = recentBookings(useUser().id);
  const season = useSeason().data?.season;
  const hasPlan = usePlans().items?.some(({ yardId, status }) => yardId === yard.id && status !== 'ended');
  const cardChoice = useCardChoice(yard.timeZone);
  const { card } = cardChoice;
  const { totalCents, correctFrom } = useAgreedTotal(priced.totalCents);
  const signUp = useSignUpForSpring();
  const [isSending, setIsSending] = useState(false);
  const [failure, setFailure] = useState<ApiFailure>();
  const [everyWeeks, preferredWeekday] = [rhythmIn(params) || 1, weekdayIn(params)] as const;

  const confirm = async (paymentMethodId: string) => {
    const { booking = '' } = params;
    setIsSending(true);
    setFailure(undefined);
    try {
      const { id } = await signUp.mutateAsync({
        idempotencyKey: `${booking}.spring`,
        yardId: yard.id,
        services,
        everyWeeks,
        preferredWeekday,
        paymentMethodId,
        expectedTotalCents: totalCents,
      });
      void bookings.note(booking, { isClosed: true });
      toast(t('signedUp'));
      nav.open('PlanDetail', { id });
    } catch (error) {
      setIsSending(false);
      if (!isApiFailure(error)) throw error;
      setFailure(error);
      correctFrom(error);
    }
  };

  const rhythm = bookingText(`every.${everyWeeks}`);
  const needsCard = !card && cardChoice.query.data !== undefined;
  return (
    <Screen
      title={bookingText('reviewTitle')}
      footer={
        <>
          <SaleProblem failure={failure} />
          <TotalBar totalCents={totalCents} note={needsCard ? cardText('needed') : bookingText('perVisit')}>
            <Button
              writes
              label={t('signUp')}
              disabled={!card}
              busy={isSending}
              onPress={() => card && void confirm(card.id)}
            />
          </TotalBar>
        </>
      }
    >
      {hasPlan && !isSending && <Banner tone="warning" message={t('hasPlan')} />}
      <ListGroup>
        <ListItem icon={House} title={streetOf(yard)} subtitle={summaryOf(yard)} />
        <ListItem
          icon={CalendarDays}
          title={season ? t('fromOpening', { rhythm, day: words.yearlyDay(season.opensOn) }) : rhythm}
          subtitle={
            preferredWeekday === null ? undefined : t('prefers', { weekday: words.weekday(preferredWeekday) })
          }
          onPress={() => nav.backTo('BookDate', params)}
        />
      </ListGroup>
      {needsCard && <CardPicker choice={cardChoice} />}
      <PriceLines order={priced} />
      <Banner tone="primary" icon={ShieldCheck} message={t('springHold')} />
      {!needsCard && <CardPicker choice={cardChoice} />}
    </Screen>
  );
}

export function SpringReviewScreen() {
  const t = useBookingText();
  const params = useParams<'BookSpring'>();
  return (
    <WithBooking title={t('reviewTitle')} params={params}>
      {(booking) => <SpringReview {...booking} params={params} />}
    </WithBooking>
  );
}
