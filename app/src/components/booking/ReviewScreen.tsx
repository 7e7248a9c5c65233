import { isInWindow } from '@lawn/domain/services/serviceWindow';
import { daySchema } from '@lawn/domain/types/fields';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useCardsText } from '../../providers/language/translations/useCardsText';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { useFormats } from '../../providers/language/useFormats';
import { useNav } from '../../providers/navigation/useNav';
import { useParams } from '../../providers/navigation/useParams';
import type { BookingParams } from '../../types/routes';
import { CardPicker } from '../cards/CardPicker';
import { useCardChoice } from '../cards/useCardChoice';
import { PriceLines } from '../orders/PriceLines';
import { useSaleVerdict } from '../orders/useSaleVerdict';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListItem } from '../ui/ListItem';
import { Screen } from '../ui/Screen';
import { useYardSummary } from '../yards/useYardSummary';
import { streetOf } from '../yards/yardFacts';
import { rhythmIn, servicesIn } from './bookingParams';
import { SaleProblem } from './SaleProblem';
import { TotalBar } from './TotalBar';
import { useAgreedTotal } from './useAgreedTotal';
import { usePlaceBooking } from './usePlaceBooking';
import { useServiceNames } from './useServiceNames';
import { useVisitDays } from './useVisitDays';
import { WithBooking, type Booking } from './WithBooking';

function Review({ yard, services, priced, params }: Booking & { params: BookingParams }) {
  const t = useBookingText();
  const common = useCommonText();
  const cardText = useCardsText();
  const formats = useFormats();
  const nav = useNav();
  const summaryOf = useYardSummary();
  const namesOf = useServiceNames();
  const rhythm = rhythmIn(params);
  const { window, soonest, spanStartFor } = useVisitDays({ ...yard, isPlanVisit: rhythm > 0 });
  // Book again comes with no date, and a date chosen yesterday may have left the window.
  const given = daySchema.safeParse(params.date).data;
  const date = given && isInWindow(given, window) ? given : soonest;
  const dropped = servicesIn(params).filter((code) => !services.includes(code));

  const cardChoice = useCardChoice(yard.timeZone);
  const { card } = cardChoice;
  const { totalCents, correctFrom } = useAgreedTotal(priced.totalCents);
  const { place, isSending, order, failure } = usePlaceBooking(rhythm, correctFrom);
  const verdict = useSaleVerdict(order);
  const isChecking = order?.status === 'pending_payment';
  const confirm = () =>
    card &&
    void place({
      yardId: yard.id,
      services,
      serviceByDate: date,
      paymentMethodId: card.id,
      expectedTotalCents: totalCents,
    });

  const day = formats.day(date);
  return (
    <Screen
      title={t('reviewTitle')}
      footer={
        <>
          <SaleProblem failure={failure} isChecking={isChecking} verdict={isSending ? undefined : verdict} />
          <TotalBar
            totalCents={totalCents}
            note={!card && cardChoice.query.data ? cardText('needed') : rhythm ? t('perVisit') : undefined}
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
      <ListGroup>
        <ListItem icon={House} title={streetOf(yard)} subtitle={summaryOf(yard)} />
        <ListItem
          icon={CalendarDays}
          title={rhythm ? t('firstBy', { rhythm: t(`every.${rhythm}`), day }) : t('doneBy', { day })}
          subtitle={t('span', { first: formats.day(spanStartFor(date)), last: day })}
          // Another date would be another order, beside the one that is still being checked.
          onPress={isChecking ? undefined : () => nav.backTo('BookDate', { ...params, date })}
        />
      </ListGroup>
      <PriceLines order={priced} />
      <Banner tone="primary" icon={ShieldCheck} message={t(rhythm ? 'holdForPlan' : 'hold')} />
      <CardPicker choice={cardChoice} />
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
