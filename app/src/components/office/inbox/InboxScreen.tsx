import type { TicketStatus } from '@lawn/domain/types/ticket';
import { useState } from 'react';
import { useInboxText } from '../../../providers/language/translations/useInboxText';
import { useNav } from '../../../providers/navigation/useNav';
import { useParams } from '../../../providers/navigation/useParams';
import { useTickets } from '../../../providers/queries/useTickets';
import { EmptyState } from '../../ui/EmptyState';
import { SplitView } from '../../ui/SplitView';
import { useSplit } from '../../ui/useSplit';
import { InboxList } from './InboxList';
import { InboxTicket } from './InboxTicket';

const listWidth = 320;

function PickATicket({ status }: { status: TicketStatus }) {
  const t = useInboxText();
  const hasTickets = Boolean(useTickets({ status }).items?.length);
  return hasTickets && <EmptyState art="chat" title={t('pickTitle')} message={t('pickMessage')} />;
}

export function InboxScreen() {
  const nav = useNav();
  const { ticketId } = useParams<'Inbox'>();
  const [status, setStatus] = useState<TicketStatus>('open');
  const { detailWidth } = useSplit(listWidth);
  const leave = () => nav.setParams({ ticketId: undefined });
  return (
    <SplitView
      listWidth={listWidth}
      list={<InboxList status={status} onStatus={setStatus} />}
      detail={
        ticketId ? (
          <InboxTicket key={ticketId} ticketId={ticketId} width={detailWidth} onClosed={leave} />
        ) : null
      }
      placeholder={<PickATicket status={status} />}
      onClose={leave}
    />
  );
}
