import { menuFor, quote, type Quote } from '@lawn/domain/services/pricing';
import type { ServiceCode } from '@lawn/domain/types/price';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useToast } from '../../providers/feedback/useToast';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useIsInView } from '../../providers/navigation/useIsInView';
import { useNav } from '../../providers/navigation/useNav';
import { useCatalog } from '../../providers/queries/useCatalog';
import { useYards } from '../../providers/queries/useYards';
import type { BookingProgress } from '../../services/recentBookings';
import type { BookingParams } from '../../types/routes';
import { EmptyState } from '../ui/EmptyState';
import { QueryPlaceholder } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { isBookable, type BookableYard } from '../yards/yardFacts';
import { servicesIn } from './bookingParams';
import { useBookingProgress } from './useBookingProgress';

export type Booking = {
  yard: BookableYard;
  services: ServiceCode[];
  priced: Quote;
  progress: BookingProgress;
};

type Props = { title: string; params: BookingParams; children: (booking: Booking) => ReactNode };

/** The choices travel in the screen's URL, so they outlive a reload. This prices them afresh, at today's prices. */
export function WithBooking({ title, params, children }: Props) {
  const t = useBookingText();
  const nav = useNav();
  const toast = useToast();
  const yards = useYards();
  const catalog = useCatalog();
  const startAgain = () => (nav.has('Book') ? nav.to('Book') : nav.backTo('BookYard'));

  const progress = useBookingProgress(params.booking);
  const isClosed = progress?.isClosed;
  const isInView = useIsInView();
  const leave = useEffectEvent(() => {
    toast(t('closed'));
    startAgain();
  });
  useEffect(() => {
    if (isClosed && isInView) leave();
  }, [isClosed, isInView]);

  if (!progress || isClosed) return null;
  if (!yards.data || !catalog.data)
    return (
      <Screen title={title}>
        <QueryPlaceholder query={yards.data ? catalog : yards} />
      </Screen>
    );

  const yard = yards.data.items.find(({ id }) => id === params.yardId);
  if (yard && isBookable(yard)) {
    const priced = quote(menuFor(yard, catalog.data), servicesIn(params), yard.rateBasisPoints);
    if (priced.lines.length > 0) return children({ progress, yard, priced, services: priced.services });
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
