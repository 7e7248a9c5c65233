import type { Quote } from '@lawn/domain/types/quote';
import { useQuotesText } from '../../providers/language/translations/useQuotesText';
import { useFormats } from '../../providers/language/useFormats';
import { Card } from '../ui/Card';
import { Note } from '../ui/Note';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { QuoteChip } from './QuoteChip';

type Props = { quote: Quote; title?: string; selected?: boolean; onPress: () => void };

const longestSummary = 120;

export function QuoteRow({ quote, title, selected, onPress }: Props) {
  const t = useQuotesText();
  const formats = useFormats();
  const about = [...(quote.description ?? quote.request ?? t('suggested'))];
  return (
    <Card gap="xs" selected={selected} onPress={onPress}>
      <Row wrap gap="xs" justify="between">
        <Text variant="strong">{title ?? t('number', { number: quote.number })}</Text>
        <QuoteChip status={quote.status} />
      </Row>
      <Text>{about.slice(0, longestSummary).join('') + (about.length > longestSummary ? '…' : '')}</Text>
      <Row stacks justify="between" align="start">
        <Note>{quote.street}</Note>
        {quote.totalCents !== null && (
          <Text variant="label" style={{ flexShrink: 0 }}>
            {formats.money(quote.totalCents)}
          </Text>
        )}
      </Row>
    </Card>
  );
}
