import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useLiveTicket } from '../../providers/chat/useLiveTicket';
import { useSupportText } from '../../providers/language/translations/useSupportText';
import { useNav } from '../../providers/navigation/useNav';
import { useParams } from '../../providers/navigation/useParams';
import { useReply } from '../../providers/queries/useTickets';
import { ListItem } from '../ui/ListItem';
import { Composer } from './Composer';
import { Conversation } from './Conversation';

export function TicketScreen() {
  const t = useSupportText();
  const nav = useNav();
  const { ticketId } = useParams<'Ticket'>();
  const live = useLiveTicket(ticketId);
  const reply = useReply(ticketId);
  const orderId = live.data?.orderId;
  return (
    <Conversation
      live={live}
      footer={<Composer key={ticketId} draftKey={ticketId} onSend={reply.mutateAsync} />}
    >
      {orderId ? (
        <ListItem
          icon={ClipboardList}
          title={t('seeOrder', { number: live.data?.orderNumber })}
          onPress={() => nav.to('OrderDetail', { id: orderId })}
        />
      ) : null}
    </Conversation>
  );
}
