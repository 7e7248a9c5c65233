import { menuFor, quote, type Quote } from '@lawn/domain/services/pricing';
import type { ServiceCode } from '@lawn/domain/types/price';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useIsInView } from '../../providers/navigation/useIsInView';
import { useNav } from '../../providers/navigation/useNav';
import { usePrices } from '../../providers/queries/usePrices';
import { useYards } from '../../providers/queries/useYards';
import type { BookingParams } from '../../types/routes';
import { EmptyState } from '../ui/EmptyState';
import { QueryPlaceholder } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { isBookable, type BookableYard } from '../yards/yardFacts';
import { servicesIn } from './bookingParams';
import { isPlaced } from './placedBookings';

export type Booking = { yard: BookableYard; services: ServiceCode[]; priced: Quote };

type Props = { title: string; params: BookingParams; children: (booking: Booking) => ReactNode };

/** The choices travel in the screen's URL, so they outlive a reload. This prices them afresh, at today's prices. */
export function WithBooking({ title, params, children }: Props) {
  const t = useBookingText();
  const nav = useNav();
  const yards = useYards();
  const prices = usePrices();
  const startAgain = () => (nav.has('Book') ? nav.to('Book') : nav.backTo('BookYard'));

  const [isSpent] = useState(() => isPlaced(params));
  const isInView = useIsInView();
  const leave = useEffectEvent(startAgain);
  useEffect(() => {
    if (isSpent && isInView) leave();
  }, [isSpent, isInView]);

  if (isSpent) return null;
  if (!yards.data || !prices.data)
    return (
      <Screen title={title}>
        <QueryPlaceholder query={yards.data ? prices : yards} />
      </Screen>
    );

  const yard = yards.data.items.find(({ id }) => id === params.yardId);
  if (yard && isBookable(yard)) {
    const priced = quote(menuFor(yard, prices.data.items), servicesIn(params), yard.rateBasisPoints);
    if (priced.lines.length > 0)
      return children({ yard, priced, services: priced.lines.map((line) => line.serviceCode) });
  }
  return (
    <Screen title={title}>
      <EmptyState
        art="yard"
        title={t(yard?.rateBasisPoints === null ? 'notServed' : 'staleTitle')}
        message={t('staleMessage')}
        action={{ label: t('startAgain'), onPress: startAgain }}
      />
    </Screen>
  );
}
