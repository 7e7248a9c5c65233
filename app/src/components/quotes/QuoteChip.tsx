import type { QuoteStatus } from '@lawn/domain/types/quote';
import { useQuotesText } from '../../providers/language/translations/useQuotesText';
import { Chip } from '../ui/Chip';

const tones = {
  requested: 'info',
  offered: 'warning',
  accepted: 'primary',
  declined: 'muted',
  lapsed: 'muted',
  withdrawn: 'muted',
} as const;

export function QuoteChip({ status }: { status: QuoteStatus }) {
  const t = useQuotesText();
  return <Chip tone={tones[status]} label={t(`status.${status}`)} />;
}
