import { useQuotesText } from '../../providers/language/translations/useQuotesText';
import { useNav } from '../../providers/navigation/useNav';
import { useQuotes } from '../../providers/queries/useQuotes';
import { useUser } from '../../providers/session/useUser';
import { ListItem } from '../ui/ListItem';
import { isOpenQuote } from './QuoteDetails';
import { QuoteRow } from './QuoteRow';

/** A customer's quotes that wait on somebody, and the way to her others. With none it draws nothing. */
export function OpenQuotes() {
  const t = useQuotesText();
  const nav = useNav();
  const quotes = useQuotes().items ?? [];
  const isAgent = useUser().role === 'agent';
  const open = quotes.filter(isOpenQuote);
  return (
    <>
      {open.map((quote) => (
        <QuoteRow
          key={quote.id}
          quote={quote}
          onPress={() => nav.to(isAgent ? 'Quotes' : 'Quote', { id: quote.id })}
        />
      ))}
      {!isAgent && quotes.length > open.length && (
        <ListItem title={t('all')} onPress={() => nav.to('Quotes')} />
      )}
    </>
  );
}
