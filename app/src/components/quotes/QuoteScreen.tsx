import type { Quote } from '@lawn/domain/types/quote';
import { useQuotesText } from '../../providers/language/translations/useQuotesText';
import { useNav } from '../../providers/navigation/useNav';
import { useParams } from '../../providers/navigation/useParams';
import { useQuote } from '../../providers/queries/useQuotes';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { CloseQuoteButton } from './CloseQuoteButton';
import { QuoteChip } from './QuoteChip';
import { isOpenQuote, QuoteDetails } from './QuoteDetails';

function Answers({ quote }: { quote: Quote }) {
  const t = useQuotesText();
  const nav = useNav();
  const { id, yardId, status } = quote;
  if (!isOpenQuote(quote))
    return (
      <Button variant="secondary" label={t('askAgain')} onPress={() => nav.to('NewQuote', { yardId })} />
    );
  return (
    <ButtonRow>
      <CloseQuoteButton quoteId={id} how="decline" label={t(status === 'offered' ? 'decline' : 'takeBack')} />
      {status === 'offered' && (
        <Button label={t('chooseDate')} onPress={() => nav.to('AcceptQuote', { id })} />
      )}
    </ButtonRow>
  );
}

export function QuoteScreen() {
  const t = useQuotesText();
  const query = useQuote(useParams<'Quote'>().id);
  const known = query.data;
  return (
    <Screen
      title={known ? t('number', { number: known.number }) : t('quote')}
      subtitle={known?.street}
      accessory={known && <QuoteChip status={known.status} />}
      footer={known && known.status !== 'accepted' && <Answers quote={known} />}
    >
      <QueryView query={query}>
        {(quote) => (
          <>
            {(quote.status === 'requested' || quote.status === 'lapsed') && (
              <Banner message={t(`next.${quote.status}`)} />
            )}
            <QuoteDetails quote={quote} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
