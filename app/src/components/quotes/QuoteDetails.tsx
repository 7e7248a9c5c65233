import type { Quote } from '@lawn/domain/types/quote';
import { useOrderMoneyText } from '../../providers/language/translations/useOrderMoneyText';
import { useQuotesText } from '../../providers/language/translations/useQuotesText';
import { useFormats } from '../../providers/language/useFormats';
import { useNav } from '../../providers/navigation/useNav';
import { AttachedPhotos } from '../photos/AttachedPhotos';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { dotted } from '../ui/dotted';
import { ListItem } from '../ui/ListItem';
import { Note } from '../ui/Note';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

export const isOpenQuote = ({ status }: Quote) => status === 'requested' || status === 'offered';

export function QuotePrice({ quote }: { quote: Quote }) {
  const t = useQuotesText();
  const moneyText = useOrderMoneyText();
  const formats = useFormats();
  const { description, minutes, priceCents, taxCents, totalCents, goodThrough } = quote;
  if (priceCents === null || totalCents === null) return null;
  return (
    <Card>
      <Text variant="strong">{description}</Text>
      <Note>
        {dotted(
          t('takes', { time: formats.minutes(minutes ?? 0) }),
          quote.status === 'offered' && goodThrough && t('goodThrough', { day: formats.day(goodThrough) }),
        )}
      </Note>
      <Divider />
      <ValueRow label={t('amount')} value={formats.money(priceCents)} />
      <ValueRow label={moneyText('tax')} value={formats.money(taxCents ?? 0)} />
      <ValueRow strong label={moneyText('total')} value={formats.money(totalCents)} />
    </Card>
  );
}

/** A quote as both sides see it: the price, what was asked for, and the photos. */
export function QuoteDetails({ quote }: { quote: Quote }) {
  const t = useQuotesText();
  const nav = useNav();
  const { id, orderId } = quote;
  return (
    <>
      <QuotePrice quote={quote} />
      {orderId && <ListItem title={t('seeOrder')} onPress={() => nav.to('OrderDetail', { id: orderId })} />}
      {quote.request && (
        <Section title={t(`source.${quote.source}`)}>
          <Text selectable>{quote.request}</Text>
        </Section>
      )}
      <AttachedPhotos
        holder={{ of: 'quotes', id }}
        photoIds={quote.photoIds}
        takesMore={isOpenQuote(quote)}
      />
    </>
  );
}
