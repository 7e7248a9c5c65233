import { useQuotesText } from '../../providers/language/translations/useQuotesText';
import { useNav } from '../../providers/navigation/useNav';
import { useQuotes } from '../../providers/queries/useQuotes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListScreen } from '../ui/ListScreen';
import { QuoteRow } from './QuoteRow';

export function QuotesScreen() {
  const t = useQuotesText();
  const nav = useNav();
  return (
    <ListScreen
      title={t('title')}
      query={useQuotes()}
      renderItem={(quote) => <QuoteRow quote={quote} onPress={() => nav.to('Quote', { id: quote.id })} />}
      empty={<EmptyState art="orders" title={t('none')} />}
      footer={<Button label={t('ask')} onPress={() => nav.to('NewQuote')} />}
    />
  );
}
