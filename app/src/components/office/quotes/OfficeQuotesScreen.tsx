import { quoteStatusSchema } from '@lawn/domain/types/quote';
import { useQuotesText } from '../../../providers/language/translations/useQuotesText';
import { useNav } from '../../../providers/navigation/useNav';
import { useParams } from '../../../providers/navigation/useParams';
import { useQuotes } from '../../../providers/queries/useQuotes';
import { QuoteRow } from '../../quotes/QuoteRow';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { Select } from '../../ui/Select';
import { SplitView } from '../../ui/SplitView';
import { useChoose } from '../useChoose';
import { QuotePane } from './QuotePane';

export function OfficeQuotesScreen() {
  const t = useQuotesText();
  const nav = useNav();
  const choose = useChoose();
  const params = useParams<'Quotes'>();
  const status = quoteStatusSchema.safeParse(params.show).data ?? 'requested';
  const quotes = useQuotes({ status });
  const filters = quoteStatusSchema.options.map((value) => ({ value, label: t(`status.${value}`) }));
  const list = (
    <ListScreen
      title={t('title')}
      header={
        <Select
          hideLabel
          label={t('show')}
          options={filters}
          value={status}
          onChange={(show) => nav.setParams({ show })}
        />
      }
      query={quotes}
      renderItem={(quote, isChosen) => (
        <QuoteRow
          quote={quote}
          title={quote.customerName}
          selected={isChosen}
          onPress={() => choose(quote.id)}
        />
      )}
      empty={<EmptyState art="done" title={t('none')} />}
    />
  );
  return (
    <SplitView
      list={list}
      detail={params.id ? <QuotePane key={params.id} id={params.id} /> : null}
      placeholder={quotes.items?.length ? <EmptyState art="orders" title={t('pick')} /> : null}
      onClose={() => choose()}
    />
  );
}
