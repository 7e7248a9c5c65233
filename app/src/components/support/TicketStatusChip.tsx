import type { TicketStatus } from '@lawn/domain/types/ticket';
import { useSupportText } from '../../providers/language/translations/useSupportText';
import { Chip } from '../ui/Chip';

const tones = { open: 'info', answered: 'primary', closed: 'muted' } as const;

export function TicketStatusChip({ status }: { status: TicketStatus }) {
  const t = useSupportText();
  return <Chip label={t(`status.${status}`)} tone={tones[status]} />;
}
