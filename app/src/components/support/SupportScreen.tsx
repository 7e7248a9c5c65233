import { formatPhone } from '@lawn/domain/services/formats';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useQuotesText } from '../../providers/language/translations/useQuotesText';
import { useSupportText } from '../../providers/language/translations/useSupportText';
import { useFormats } from '../../providers/language/useFormats';
import { useNav } from '../../providers/navigation/useNav';
import { useCompany } from '../../providers/queries/useCompany';
import { useTickets } from '../../providers/queries/useTickets';
import { Button } from '../ui/Button';
import { capitalized } from '../ui/capitalized';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListItem } from '../ui/ListItem';
import { ListScreen } from '../ui/ListScreen';
import { Section } from '../ui/Section';
import { TicketCard } from './TicketCard';
import { TicketStatusChip } from './TicketStatusChip';
import { useCall } from './useCall';

function ContactOptions() {
  const t = useSupportText();
  const nav = useNav();
  const quoteText = useQuotesText();
  const call = useCall();
  const phone = useCompany().data?.phone;
  return (
    <ListGroup>
      <ListItem
        icon={MessageCircle}
        title={t('liveChat')}
        subtitle={t('liveChatHint')}
        onPress={() => nav.to('LiveChat')}
      />
      <ListItem
        icon={FileText}
        title={quoteText('ask')}
        subtitle={quoteText('askHint')}
        onPress={() => nav.to('NewQuote')}
      />
      {phone ? (
        <ListItem icon={Phone} title={t('call')} subtitle={formatPhone(phone)} onPress={() => call(phone)} />
      ) : null}
    </ListGroup>
  );
}

export function SupportScreen() {
  const t = useSupportText();
  const nav = useNav();
  const formats = useFormats();
  const tickets = useTickets();
  return (
    <ListScreen
      title={t('title')}
      query={tickets}
      header={
        <>
          <ContactOptions />
          {tickets.items?.length ? <Section title={t('yourTickets')} /> : null}
        </>
      }
      renderItem={(ticket) => (
        <TicketCard
          ticket={ticket}
          title={ticket.subject}
          summary={ticket.preview}
          note={capitalized(formats.instant(ticket.lastMessageAt))}
          chip={<TicketStatusChip status={ticket.status} />}
          onPress={() => nav.to('Ticket', { ticketId: ticket.id })}
        />
      )}
      empty={<EmptyState art="chat" title={t('emptyTitle')} message={t('emptyMessage')} />}
      footer={<Button label={t('newTicket')} onPress={() => nav.to('NewTicket')} />}
    />
  );
}
