import { menuFor, quote, withinAgreed } from '@lawn/domain/services/pricing';
import { isInWindow, serviceWindow } from '@lawn/domain/services/serviceWindow';
import type { OrderDetail } from '@lawn/domain/types/order';
import { useState } from 'react';
import { useNow } from '../../providers/clock/useNow';
import { useToast } from '../../providers/feedback/useToast';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useCardsText } from '../../providers/language/translations/useCardsText';
import { useOrderMoneyText } from '../../providers/language/translations/useOrderMoneyText';
import { useOrdersText } from '../../providers/language/translations/useOrdersText';
import { useFormats } from '../../providers/language/useFormats';
import { useNav } from '../../providers/navigation/useNav';
import { useLeadDays } from '../../providers/queries/useCompanyRules';
import { useOrderAction } from '../../providers/queries/useOrders';
import { useCatalog } from '../../providers/queries/useCatalog';
import { useYard } from '../../providers/queries/useYards';
import { useUser } from '../../providers/session/useUser';
import { lastSaleOf } from '../booking/lastSaleOf';
import { NearbyVisitNotice } from '../booking/NearbyVisitNotice';
import { PriceLines } from '../booking/PriceLines';
import { SaleProblem } from '../booking/SaleProblem';
import { TotalBar } from '../booking/TotalBar';
import { useAgreedTotal } from '../booking/useAgreedTotal';
import { hasOtherCard, useSaleVerdict } from '../booking/useSaleVerdict';
import { cardName } from '../cards/cardName';
import { CardPicker } from '../cards/CardPicker';
import { useCardChoice } from '../cards/useCardChoice';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Note } from '../ui/Note';
import { Screen } from '../ui/Screen';
import { isBookable } from '../yards/yardFacts';
import { ChangeDateDialog } from './ChangeDateDialog';
import { canPay, hasLostDay } from './orderMoney';
import { WithOrder } from './WithOrder';

/** After a decline nothing was promised, so the order is priced as a new booking would be. A plan's or a quote's stands. */
function usePriceToday(order: OrderDetail) {
  const yard = useYard(order.yardId);
  const catalog = useCatalog().data;
  if (order.status !== 'payment_failed' || order.quoteId || !yard || !catalog || !isBookable(yard))
    return order;
  const today = quote(menuFor(yard, catalog), order.services, yard.rateBasisPoints);
  return order.planId ? withinAgreed(today, order, yard.rateBasisPoints) : today;
}

function Pay({ order }: { order: OrderDetail }) {
  const t = useOrderMoneyText();
  const orderText = useOrdersText();
  const bookingText = useBookingText();
  const cardText = useCardsText();
  const formats = useFormats();
  const nav = useNav();
  const toast = useToast();
  const now = useNow();
  const { role } = useUser();
  const isDue = order.status === 'completed';
  const priced = usePriceToday(order);
  const { totalCents, correctFrom } = useAgreedTotal(isDue ? order.paymentDueCents : priced.totalCents);
  const cardChoice = useCardChoice(order.timeZone);
  const { card } = cardChoice;
  const pay = useOrderAction(order.id, 'pay');
  const verdict = useSaleVerdict(order);
  const [isChangingDate, setIsChangingDate] = useState(false);
  const leadDays = useLeadDays({ isPlanVisit: order.planId !== null });
  const needsNewDate =
    order.status === 'payment_failed' &&
    !isInWindow(order.serviceByDate, serviceWindow(now, order.timeZone, leadDays));

  const onSuccess = () => {
    toast(isDue ? t('paid') : bookingText('booked'));
    nav.back();
  };
  const send = () => {
    if (!card) return;
    // Fixes the choice on this card, so that a decline does not switch to another without asking.
    cardChoice.choose(card.id);
    pay.mutate(
      { paymentMethodId: card.id, expectedTotalCents: totalCents },
      { onSuccess, onError: correctFrom },
    );
  };

  if (!canPay(order, role) && !pay.isPending && !pay.isSuccess)
    return (
      <Screen title={t('payTitle')}>
        <EmptyState
          art="done"
          title={t('nothingDue')}
          action={{ label: t('seeOrder'), onPress: () => nav.open('OrderDetail', { id: order.id }) }}
        />
      </Screen>
    );
  const lastSale = lastSaleOf(order);
  const failedAgain =
    (isDue || order.payBy) && pay.isError && lastSale?.status === 'failed' ? t('notMade') : undefined;
  return (
    <Screen
      title={t('payTitle')}
      subtitle={`${orderText('number', { number: order.number })} · ${orderText(hasLostDay(order) ? 'askedBy' : 'serviceBy', { day: formats.day(order.serviceByDate) })}`}
      footer={
        <>
          {!pay.isPending && (
            <SaleProblem
              failure={pay.error}
              isChecking={lastSale?.status === 'pending'}
              verdict={verdict ?? failedAgain}
              hasOtherCard={hasOtherCard(order, card)}
            />
          )}
          <TotalBar
            totalCents={totalCents}
            note={
              card
                ? bookingText('onCard', { card: cardName(card) })
                : cardChoice.query.data && cardText('needed')
            }
          >
            <Button
              writes
              label={isDue ? t('pay') : bookingText('confirm')}
              disabled={!card || needsNewDate}
              busy={pay.isPending}
              onPress={send}
            />
          </TotalBar>
        </>
      }
    >
      {needsNewDate && (
        <Banner
          tone="warning"
          message={t('datePassed')}
          action={{ label: orderText('changeDate'), onPress: () => setIsChangingDate(true) }}
        />
      )}
      {/* The customer may have given up on this order and booked afresh. */}
      {order.status === 'payment_failed' && !order.planId && (
        <NearbyVisitNotice yardId={order.yardId} date={order.serviceByDate} />
      )}
      <CardPicker choice={cardChoice} />
      <PriceLines order={priced} />
      {!isDue && <Note>{bookingText('hold')}</Note>}
      {isChangingDate && <ChangeDateDialog order={order} onClose={() => setIsChangingDate(false)} />}
    </Screen>
  );
}

export function PayOrderScreen() {
  const t = useOrderMoneyText();
  return <WithOrder title={t('payTitle')}>{(order) => <Pay order={order} />}</WithOrder>;
}
