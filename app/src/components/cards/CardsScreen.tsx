import Plus from 'lucide-react-native/icons/plus';
import { useCardsText } from '../../providers/language/translations/useCardsText';
import { useNav } from '../../providers/navigation/useNav';
import { usePaymentMethods } from '../../providers/queries/usePaymentMethods';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { SavedCard } from './SavedCard';

export function CardsScreen() {
  const t = useCardsText();
  const nav = useNav();
  const query = usePaymentMethods();
  const add = { label: t('add'), icon: Plus, writes: true, onPress: () => nav.to('AddCard') };
  return (
    <Screen
      title={t('title')}
      onRefresh={query.refetch}
      footer={query.data?.items.length ? <Button {...add} /> : undefined}
    >
      <QueryView query={query}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((card) => <SavedCard key={card.id} card={card} isOnly={items.length === 1} />)
          ) : (
            <EmptyState art="card" title={t('emptyTitle')} message={t('emptyMessage')} action={add} />
          )
        }
      </QueryView>
    </Screen>
  );
}
