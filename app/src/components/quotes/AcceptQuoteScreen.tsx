import type { Day } from '@lawn/domain/types/fields';
import type { Quote } from '@lawn/domain/types/quote';
import { useState } from 'react';
import { useToast } from '../../providers/feedback/useToast';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useCardsText } from '../../providers/language/translations/useCardsText';
import { useQuotesText } from '../../providers/language/translations/useQuotesText';
import { useNav } from '../../providers/navigation/useNav';
import { useParams } from '../../providers/navigation/useParams';
import { useOrder } from '../../providers/queries/useOrders';
import { useAcceptQuote, useQuote } from '../../providers/queries/useQuotes';
import { useYard } from '../../providers/queries/useYards';
import { SaleProblem } from '../booking/SaleProblem';
import { ServiceDatePicker } from '../booking/ServiceDatePicker';
import { TotalBar } from '../booking/TotalBar';
import { useAgreedTotal } from '../booking/useAgreedTotal';
import { cardName } from '../cards/cardName';
import { CardPicker } from '../cards/CardPicker';
import { useCardChoice } from '../cards/useCardChoice';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Note } from '../ui/Note';
import { QueryPlaceholder } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { QuotePrice } from './QuoteDetails';

function Accept({ quote, timeZone, quotedCents }: { quote: Quote; timeZone: string; quotedCents: number }) {
  const t = useQuotesText();
  const bookingText = useBookingText();
  const cardText = useCardsText();
  const nav = useNav();
  const toast = useToast();
  const [day, setDay] = useState<Day>();
  const yard = useYard(quote.yardId);
  const cardChoice = useCardChoice(timeZone);
  const { card } = cardChoice;
  const { totalCents, correctFrom } = useAgreedTotal(quotedCents);
  const accept = useAcceptQuote(quote.id);
  const order = useOrder(quote.orderId).data;
  const isBooked =
    order !== undefined && order.status !== 'pending_payment' && order.status !== 'payment_failed';

  function send() {
    if (!card || !day) return;
    // Fixes the choice on this card, so that a decline does not switch to another without asking.
    cardChoice.choose(card.id);
    const onSuccess = ({ id }: { id: string }) => {
      toast(bookingText('booked'));
      nav.open('OrderDetail', { id });
    };
    accept.mutate(
      { serviceByDate: day, paymentMethodId: card.id, expectedTotalCents: totalCents },
      { onSuccess, onError: correctFrom },
    );
  }

  if (isBooked && !accept.isPending && !accept.isSuccess) {
    const action = { label: t('seeOrder'), onPress: () => nav.open('OrderDetail', { id: order.id }) };
    return (
      <Screen title={t('acceptTitle')}>
        <EmptyState art="done" title={t('status.accepted')} action={action} />
      </Screen>
    );
  }
  const cardNote = card
    ? bookingText('onCard', { card: cardName(card) })
    : cardChoice.query.data && cardText('needed');
  return (
    <Screen
      title={t('acceptTitle')}
      subtitle={quote.street}
      footer={
        <>
          {!accept.isPending && (
            <SaleProblem failure={accept.error} isChecking={order?.status === 'pending_payment'} />
          )}
          <TotalBar totalCents={totalCents} note={day ? cardNote : bookingText('pickDate')}>
            <Button
              writes
              label={t('accept')}
              disabled={!card || !day}
              busy={accept.isPending}
              onPress={send}
            />
          </TotalBar>
        </>
      }
    >
      <ServiceDatePicker
        yardId={quote.yardId}
        timeZone={timeZone}
        avoidWeekdays={yard?.avoidWeekdays}
        isPlanVisit={false}
        workMinutes={quote.minutes ?? 1}
        value={day}
        onChange={setDay}
      />
      <CardPicker choice={cardChoice} />
      <QuotePrice quote={quote} />
      <Note>{bookingText('hold')}</Note>
    </Screen>
  );
}

export function AcceptQuoteScreen() {
  const t = useQuotesText();
  const query = useQuote(useParams<'AcceptQuote'>().id);
  const quote = query.data;
  const isOnOffer = quote?.status === 'offered' || quote?.status === 'accepted';
  if (isOnOffer && quote.timeZone && quote.totalCents !== null)
    return <Accept quote={quote} timeZone={quote.timeZone} quotedCents={quote.totalCents} />;
  return (
    <Screen title={t('acceptTitle')}>
      {quote ? (
        <EmptyState art="orders" title={t(`status.${quote.status}`)} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
