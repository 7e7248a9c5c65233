import { menuFor } from '@lawn/domain/services/pricing';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useParams } from '../../providers/navigation/useParams';
import { useOrders } from '../../providers/queries/useOrders';
import { usePaymentMethods } from '../../providers/queries/usePaymentMethods';
import { usePlans } from '../../providers/queries/usePlans';
import { useCatalog } from '../../providers/queries/useCatalog';
import { useYards } from '../../providers/queries/useYards';
import { QueryPlaceholder } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { useListChoice } from '../ui/useListChoice';
import { NoYards } from '../yards/NoYards';
import { isBookable } from '../yards/yardFacts';
import { BookAgainCard } from './BookAgainCard';
import { BookingObstacle } from './BookingObstacle';
import { DeclinedJobNotice } from './DeclinedJobNotice';
import { QuoteOffer } from './QuoteOffer';
import { ServicesStep } from './ServicesStep';
import { WaitingPlansNotice } from './WaitingPlansNotice';
import { YardChooser } from './YardChooser';

export function BookScreen() {
  const t = useBookingText();
  const { yardId } = useParams<'BookYard'>();
  const yardsQuery = useYards();
  const catalogQuery = useCatalog();
  const orders = useOrders().items ?? [];
  // Fetched ahead, so that the review opens whole.
  usePaymentMethods();
  usePlans();
  const yards = yardsQuery.data?.items ?? [];
  const { chosen, choose, expectNew } = useListChoice(yards);
  const yard =
    chosen ??
    yards.find(({ id }) => id === (yardId ?? orders[0]?.yardId)) ??
    yards.find(isBookable) ??
    yards[0];

  if (!yard || !catalogQuery.data)
    return (
      <Screen title={t('title')}>
        {yardsQuery.data && !yard ? (
          <NoYards />
        ) : (
          <QueryPlaceholder query={yard ? catalogQuery : yardsQuery} />
        )}
      </Screen>
    );

  const chooser = <YardChooser yards={yards} value={yard} onChange={choose} onAdding={expectNew} />;
  const menu = menuFor(yard, catalogQuery.data);
  const owing = orders.find((order) => order.paymentDueCents > 0);
  const hasOwnPrices = menu.setPrices.length > 0 || menu.items.some(({ isOwnPrice }) => isOwnPrice);
  const isOnlyByQuote = menu.needsQuote && !hasOwnPrices;
  if (owing || !isBookable(yard) || isOnlyByQuote || menu.items.length + menu.byQuote.length === 0)
    return (
      <Screen title={t('title')}>
        {chooser}
        {isOnlyByQuote && !owing && isBookable(yard) ? (
          <QuoteOffer yard={yard} />
        ) : (
          <BookingObstacle yard={yard} owing={owing} />
        )}
      </Screen>
    );

  const lastJob = orders.find((order) => order.yardId === yard.id && order.status === 'completed');
  const declined = orders.find((order) => order.payBy);
  return (
    <ServicesStep yard={yard} menu={menu}>
      <WaitingPlansNotice />
      {declined && <DeclinedJobNotice order={declined} />}
      {chooser}
      {lastJob && <BookAgainCard order={lastJob} menu={menu} rateBasisPoints={yard.rateBasisPoints} />}
    </ServicesStep>
  );
}
