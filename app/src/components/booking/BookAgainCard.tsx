import { quote, type Menu } from '@lawn/domain/services/pricing';
import type { Order } from '@lawn/domain/types/order';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useFormats } from '../../providers/language/useFormats';
import { useServiceNames } from '../../providers/language/useServiceNames';
import { useNav } from '../../providers/navigation/useNav';
import { ListItem } from '../ui/ListItem';
import { startBooking } from './startBooking';

type Props = { order: Order; menu: Menu; rateBasisPoints: number };

/** Straight to the review, with a past order's services at today's price. */
export function BookAgainCard({ order, menu, rateBasisPoints }: Props) {
  const t = useBookingText();
  const nav = useNav();
  const formats = useFormats();
  const namesOf = useServiceNames();
  const priced = quote(menu, order.services, rateBasisPoints);
  if (priced.services.length < order.services.length) return null;
  return (
    <ListItem
      icon={RotateCcw}
      title={t('again')}
      subtitle={`${namesOf(priced)} · ${formats.money(priced.totalCents)}`}
      onPress={() => nav.to('BookReview', startBooking(order))}
    />
  );
}
