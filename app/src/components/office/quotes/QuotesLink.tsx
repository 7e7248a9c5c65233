import FileText from 'lucide-react-native/icons/file-text';
import { useQuotesText } from '../../../providers/language/translations/useQuotesText';
import { useNav } from '../../../providers/navigation/useNav';
import { useQuoteCounts } from '../../../providers/queries/useQuotes';
import { ListItem } from '../../ui/ListItem';

/** Above the inbox, since a request for a price is a customer waiting too. */
export function QuotesLink() {
  const t = useQuotesText();
  const nav = useNav();
  const { requested = 0, offered = 0 } = useQuoteCounts() ?? {};
  return (
    <ListItem
      icon={FileText}
      title={requested > 0 ? t('toPrice', { count: requested }) : t('title')}
      subtitle={offered > 0 ? t('awaited', { count: offered }) : null}
      onPress={() => nav.to('Quotes', { show: requested === 0 && offered > 0 ? 'offered' : 'requested' })}
    />
  );
}
