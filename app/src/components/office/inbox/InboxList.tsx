import { ticketStatusSchema, type Ticket, type TicketStatus } from '@lawn/domain/types/ticket';
import { memo } from 'react';
import { useNow } from '../../../providers/clock/useNow';
import { useInboxText } from '../../../providers/language/translations/useInboxText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useTickets } from '../../../providers/queries/useTickets';
import { TicketCard } from '../../support/TicketCard';
import { TicketStatusChip } from '../../support/TicketStatusChip';
import { useTopicOf } from '../../support/useTopicOf';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { Segmented } from '../../ui/Segmented';
import { QuotesLink } from '../quotes/QuotesLink';

const dayMinutes = 24 * 60;
const longWaitMinutes = 4 * 60;

function WaitChip({ ticket: { waitingSince, status } }: { ticket: Ticket }) {
  const t = useInboxText();
  const formats = useFormats();
  const now = useNow();
  if (!waitingSince) return <TicketStatusChip status={status} />;
  const minutes = Math.floor((now.getTime() - Date.parse(waitingSince)) / 60_000);
  const time =
    minutes >= dayMinutes
      ? t('days', { count: Math.floor(minutes / dayMinutes) })
      : formats.minutes(minutes < 60 ? minutes : minutes - (minutes % 60));
  return (
    <Chip
      label={minutes < 1 ? t('justNow') : t('waiting', { time })}
      tone={minutes >= longWaitMinutes ? 'warning' : 'info'}
    />
  );
}

function InboxRow({ ticket, selected }: { ticket: Ticket; selected: boolean }) {
  const nav = useNav();
  const topicOf = useTopicOf();
  return (
    <TicketCard
      ticket={ticket}
      title={ticket.customerName}
      summary={ticket.kind === 'chat' ? ticket.preview : ticket.subject}
      note={topicOf(ticket)}
      chip={<WaitChip ticket={ticket} />}
      selected={selected}
      onPress={() => nav.setParams({ ticketId: ticket.id })}
    />
  );
}

const renderTicket = (ticket: Ticket, isChosen: boolean) => <InboxRow ticket={ticket} selected={isChosen} />;

type Props = { status: TicketStatus; onStatus: (status: TicketStatus) => void };

// Memoised, so that opening a ticket does not draw the list again.
export const InboxList = memo(function InboxList({ status, onStatus }: Props) {
  const t = useInboxText();
  const tickets = useTickets({ status });
  const filters = ticketStatusSchema.options.map((value) => ({ value, label: t(`filter.${value}`) }));
  return (
    <ListScreen
      title={t('title')}
      query={tickets}
      header={
        <>
          <QuotesLink />
          <Segmented hideLabel label={t('show')} options={filters} value={status} onChange={onStatus} />
        </>
      }
      renderItem={renderTicket}
      empty={
        <EmptyState
          art="done"
          title={t(`empty.${status}`)}
          message={status === 'open' ? t('emptyMessage') : undefined}
        />
      }
    />
  );
});
