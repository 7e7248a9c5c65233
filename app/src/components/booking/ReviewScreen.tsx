import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useRef } from 'react';
import type { ScrollViewInstance } from 'react-native';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useCardsText } from '../../providers/language/translations/useCardsText';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { useFormats } from '../../providers/language/useFormats';
import { useMenuNames } from '../../providers/queries/useMenuNames';
import { useNav } from '../../providers/navigation/useNav';
import { useParams } from '../../providers/navigation/useParams';
import { codeOf } from '../../services/apiFailures';
import type { BookingParams } from '../../types/routes';
import { cardName } from '../cards/cardName';
import { CardPicker } from '../cards/CardPicker';
import { useCardChoice } from '../cards/useCardChoice';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListItem } from '../ui/ListItem';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useYardSummary } from '../yards/useYardSummary';
import { streetOf } from '../yards/yardFacts';
import { rhythmIn, servicesIn } from './bookingParams';
import { NearbyVisitNotice } from './NearbyVisitNotice';
import { PriceLines } from './PriceLines';
import { SaleProblem } from './SaleProblem';
import { TotalBar } from './TotalBar';
import { useAgreedTotal } from './useAgreedTotal';
import { usePlaceBooking } from './usePlaceBooking';
import { useReviewDate } from './useReviewDate';
import { hasOtherCard, useSaleVerdict } from './useSaleVerdict';
import { useVisitDays } from './useVisitDays';
import { WithBooking, type Booking } from './WithBooking';

function Review({ yard, services, priced, progress, params }: Booking & { params: BookingParams }) {
  const t = useBookingText();
  const common = useCommonText();
  const cardText = useCardsText();
  const formats = useFormats();
  const nav = useNav();
  const summaryOf = useYardSummary();
  const namesOf = useMenuNames();
  const rhythm = rhythmIn(params);
  const { window, soonest, spanFor } = useVisitDays({
    ...yard,
    yardId: yard.id,
    isPlanVisit: rhythm > 0,
    workMinutes: priced.workMinutes,
    services,
  });
  const offered = useReviewDate(params, window, soonest);
  const dropped = servicesIn(params).filter((code) => !services.includes(code));

  const cardChoice = useCardChoice(yard.timeZone);
  const { card } = cardChoice;
  const { totalCents, correctFrom } = useAgreedTotal(priced.totalCents);
  const { place, isSending, wasSent, order, failure } = usePlaceBooking(params, progress, correctFrom);
  const verdict = useSaleVerdict(order);
  const isChecking = order?.status === 'pending_payment';
  // An order that is being checked has its date already, whatever the clock has done since.
  const { date, lostDate } = isChecking ? { date: order.serviceByDate, lostDate: undefined } : offered;
  const confirm = () => {
    if (!card) return;
    // Fixes the choice on this card, so that a decline does not switch to another without asking.
    cardChoice.choose(card.id);
    void place({
      yardId: yard.id,
      services,
      serviceByDate: date,
      paymentMethodId: card.id,
      expectedTotalCents: totalCents,
    });
  };

  // The cards are last on the page, and a decline asks for another.
  const page = useRef<ScrollViewInstance>(null);
  const isDeclined = codeOf(failure) === 'card_declined';
  useEffect(() => {
    if (isDeclined) page.current?.scrollToEnd();
  }, [isDeclined]);

  const day = formats.day(date);
  const span = spanFor(date);
  const needsCard = !card && cardChoice.query.data !== undefined;
  const terms = [rhythm > 0 && t('perVisit'), card && t('onCard', { card: cardName(card) })];
  return (
    <Screen
      title={t('reviewTitle')}
      scrollRef={page}
      footer={
        <>
          {lostDate && order?.serviceByDate !== date && (
            <Banner tone="warning" message={t('dateLost', { lost: formats.day(lostDate), day })} />
          )}
          <SaleProblem
            failure={failure}
            isChecking={isChecking}
            verdict={isSending ? undefined : verdict}
            hasOtherCard={hasOtherCard(order, card)}
          />
          <TotalBar
            totalCents={totalCents}
            note={needsCard ? cardText('needed') : terms.filter(Boolean).join(', ')}
          >
            <Button
              writes
              label={isChecking ? common('retry') : t('confirm')}
              disabled={!card}
              busy={isSending}
              onPress={confirm}
            />
          </TotalBar>
        </>
      }
    >
      {dropped.length > 0 && <Banner tone="warning" message={t('dropped', { services: namesOf(dropped) })} />}
      {/* Once confirmed, the visit that it found could be this very one. */}
      {!wasSent && <NearbyVisitNotice yardId={yard.id} date={date} />}
      <ListGroup>
        <ListItem icon={House} title={streetOf(yard)} subtitle={summaryOf(yard)} />
        <ListItem
          icon={CalendarDays}
          title={rhythm ? t('firstBy', { rhythm: t(`every.${rhythm}`), day }) : t('doneBy', { day })}
          subtitle={span.promise}
          // Another date would be another order, beside the one that is still being checked.
          onPress={isChecking ? undefined : () => nav.backTo('BookDate', { ...params, date })}
        >
          {span.warning && (
            <Text variant="caption" tone="warning">
              {span.warning}
            </Text>
          )}
        </ListItem>
      </ListGroup>
      {/* With no card, adding one is the next step, so it comes where a small phone shows it. */}
      {needsCard && <CardPicker choice={cardChoice} />}
      <PriceLines order={priced} />
      <Banner tone="primary" icon={ShieldCheck} message={t(rhythm ? 'holdForPlan' : 'hold')} />
      {/* A plan that is still being checked can only be tried again as it was. */}
      {!needsCard && !(isChecking && rhythm > 0) && <CardPicker choice={cardChoice} />}
    </Screen>
  );
}

export function ReviewScreen() {
  const t = useBookingText();
  const params = useParams<'BookReview'>();
  return (
    <WithBooking title={t('reviewTitle')} params={params}>
      {(booking) => <Review {...booking} params={params} />}
    </WithBooking>
  );
}
