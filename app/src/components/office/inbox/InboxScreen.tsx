import { ticketStatusSchema, type Ticket, type TicketStatus } from '@lawn/domain/types/ticket';
import { useCallback, useState } from 'react';
import { useNow } from '../../../providers/clock/useNow';
import { useInboxText } from '../../../providers/language/translations/useInboxText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useParams } from '../../../providers/navigation/useParams';
import { useTickets } from '../../../providers/queries/useTickets';
import { TicketCard } from '../../support/TicketCard';
import { TicketStatusChip } from '../../support/TicketStatusChip';
import { useTopicOf } from '../../support/useTopicOf';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { Segmented } from '../../ui/Segmented';
import { SplitView } from '../../ui/SplitView';
import { useSplit } from '../../ui/useSplit';
import { InboxTicket } from './InboxTicket';

const listWidth = 320;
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

type RowProps = { ticket: Ticket; selected: boolean; onPress: () => void };

function InboxRow({ ticket, ...props }: RowProps) {
  const topicOf = useTopicOf();
  return (
    <TicketCard
      ticket={ticket}
      title={ticket.customerName}
      summary={ticket.kind === 'chat' ? ticket.preview : ticket.subject}
      note={topicOf(ticket)}
      chip={<WaitChip ticket={ticket} />}
      {...props}
    />
  );
}

export function InboxScreen() {
  const t = useInboxText();
  const nav = useNav();
  const { ticketId } = useParams<'Inbox'>();
  const [status, setStatus] = useState<TicketStatus>('open');
  const tickets = useTickets({ status });
  const { detailWidth } = useSplit(listWidth);
  const filters = ticketStatusSchema.options.map((value) => ({ value, label: t(`filter.${value}`) }));
  const leave = () => nav.setParams({ ticketId: undefined });
  const renderTicket = useCallback(
    (ticket: Ticket, isChosen: boolean) => (
      <InboxRow ticket={ticket} selected={isChosen} onPress={() => nav.setParams({ ticketId: ticket.id })} />
    ),
    [nav],
  );

  return (
    <SplitView
      listWidth={listWidth}
      list={
        <ListScreen
          title={t('title')}
          query={tickets}
          header={
            <Segmented hideLabel label={t('show')} options={filters} value={status} onChange={setStatus} />
          }
          chosenKey={ticketId}
          renderItem={renderTicket}
          empty={
            <EmptyState
              art="done"
              title={t(`empty.${status}`)}
              message={status === 'open' ? t('emptyMessage') : undefined}
            />
          }
        />
      }
      detail={
        ticketId ? (
          <InboxTicket key={ticketId} ticketId={ticketId} width={detailWidth} onClosed={leave} />
        ) : null
      }
      placeholder={
        tickets.items?.length ? (
          <EmptyState art="chat" title={t('pickTitle')} message={t('pickMessage')} />
        ) : null
      }
      onClose={leave}
    />
  );
}
