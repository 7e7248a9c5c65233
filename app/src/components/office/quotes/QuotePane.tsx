import type { Quote } from '@lawn/domain/types/quote';
import { useDomainText } from '../../../providers/language/translations/useDomainText';
import { useQuotesText } from '../../../providers/language/translations/useQuotesText';
import { useNav } from '../../../providers/navigation/useNav';
import { useOrder } from '../../../providers/queries/useOrders';
import { useQuote } from '../../../providers/queries/useQuotes';
import { CloseQuoteButton } from '../../quotes/CloseQuoteButton';
import { QuoteChip } from '../../quotes/QuoteChip';
import { isOpenQuote, QuoteDetails } from '../../quotes/QuoteDetails';
import { Button } from '../../ui/Button';
import { dotted } from '../../ui/dotted';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { CustomerSummary } from '../customers/CustomerSummary';
import { DialogButton } from '../DialogButton';
import { OfferDialog } from './OfferDialog';

function QuoteTools({ quote }: { quote: Quote }) {
  const t = useQuotesText();
  const nav = useNav();
  const { id, status, customerId } = quote;
  const isCancelled = useOrder(quote.orderId).data?.status === 'cancelled';
  if (status === 'accepted' && !isCancelled) return null;
  return (
    <Row wrap stacks gap="sm">
      {status === 'offered' && (
        <Button
          writes
          size="small"
          label={t('acceptFor')}
          onPress={() => nav.to('AcceptQuote', { id, customerId })}
        />
      )}
      <DialogButton
        writes
        variant={status === 'requested' ? 'primary' : 'secondary'}
        label={t(quote.priceCents === null ? 'price' : 'reprice')}
      >
        {(close) => <OfferDialog yardId={quote.yardId} quote={quote} onClose={close} />}
      </DialogButton>
      {status === 'offered' && (
        <CloseQuoteButton quoteId={id} how="decline" size="small" label={t('declineFor')} />
      )}
      {isOpenQuote(quote) && (
        <CloseQuoteButton quoteId={id} how="withdraw" size="small" label={t('withdraw')} />
      )}
    </Row>
  );
}

export function QuotePane({ id }: { id: string }) {
  const t = useQuotesText();
  const names = useDomainText();
  const query = useQuote(id);
  const known = query.data;
  return (
    <Screen
      title={known ? t('number', { number: known.number }) : t('quote')}
      subtitle={known && dotted(known.street, names(`size.${known.sizeTier}`))}
      accessory={known && <QuoteChip status={known.status} />}
    >
      <QueryView query={query}>
        {(quote) => (
          <>
            <CustomerSummary customerId={quote.customerId} />
            <QuoteTools quote={quote} />
            <QuoteDetails quote={quote} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
