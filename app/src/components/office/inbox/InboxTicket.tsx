import type { Ticket } from '@lawn/domain/types/ticket';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import { useLiveTicket } from '../../../providers/chat/useLiveTicket';
import { useToast } from '../../../providers/feedback/useToast';
import { useInboxText } from '../../../providers/language/translations/useInboxText';
import { useOrderToolsText } from '../../../providers/language/translations/useOrderToolsText';
import { useIsUnderDialog } from '../../../providers/navigation/RouteHolder';
import { useOrder } from '../../../providers/queries/useOrders';
import { useCloseTicket, useReply } from '../../../providers/queries/useTickets';
import { makeStyles } from '../../../providers/theme/makeStyles';
import { space } from '../../../providers/theme/tokens';
import { Composer } from '../../support/Composer';
import { Conversation } from '../../support/Conversation';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { ListItem } from '../../ui/ListItem';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Scroll } from '../../ui/Scroll';
import { Section } from '../../ui/Section';
import { StatusChip } from '../../ui/StatusChip';
import { CustomerSummary } from '../customers/CustomerSummary';
import { OrderWorkbench } from '../orders/OrderWorkbench';

const minWidthForBoth = 680;

function TicketOrder({ orderId }: { orderId: string }) {
  const t = useOrderToolsText();
  return (
    <QueryView query={useOrder(orderId)}>
      {(order) => (
        <Section title={t('order', { number: order.number })} action={<StatusChip status={order.status} />}>
          <OrderWorkbench isNarrow order={order} />
        </Section>
      )}
    </QueryView>
  );
}

function CustomerAndOrder({ ticket }: { ticket: Ticket }) {
  return (
    <>
      <CustomerSummary isNarrow customerId={ticket.userId} />
      {ticket.orderId && <TicketOrder orderId={ticket.orderId} />}
    </>
  );
}

type Props = { ticketId: string; width: number; onClosed: () => void };

/** The thread, with the customer and their order beside it, or a tap away where there is no room. */
export function InboxTicket({ ticketId, width, onClosed }: Props) {
  const t = useInboxText();
  const styles = useStyles();
  const toast = useToast();
  const live = useLiveTicket(ticketId);
  const reply = useReply(ticketId);
  const close = useCloseTicket(ticketId);
  const [showsCustomer, setShowsCustomer] = useState(false);
  const fits = width >= minWidthForBoth;
  const [hasRoom, setHasRoom] = useState(fits);
  // A turned tablet must not move the order while one of its dialogs is being filled in.
  if (!useIsUnderDialog() && hasRoom !== fits) setHasRoom(fits);
  const ticket = live.data;
  const aboutTitle = t(ticket?.orderId ? 'customerAndOrder' : 'customer');

  const onSuccess = () => {
    toast(t('closed'));
    onClosed();
  };
  const footer = (
    <>
      <Composer draftKey={ticketId} onSend={reply.mutateAsync} />
      {ticket?.status !== 'closed' && (
        <Button
          writes
          variant="quiet"
          size="small"
          icon={Check}
          label={t('close')}
          busy={close.isPending}
          onPress={() => close.mutate({ messageCount: ticket?.messages.length ?? 0 }, { onSuccess })}
        />
      )}
    </>
  );

  return (
    <View style={styles.frame}>
      <View style={styles.thread}>
        {ticket && showsCustomer && !hasRoom ? (
          <Screen title={aboutTitle} onBack={() => setShowsCustomer(false)}>
            <CustomerAndOrder ticket={ticket} />
          </Screen>
        ) : (
          <Conversation live={live} footer={footer}>
            {ticket && !hasRoom && (
              <ListItem
                leading={<Avatar name={ticket.customerName} />}
                title={ticket.customerName}
                subtitle={aboutTitle}
                onPress={() => setShowsCustomer(true)}
              />
            )}
          </Conversation>
        )}
      </View>
      {ticket && hasRoom && (
        <View style={styles.side}>
          <Scroll contentContainerStyle={styles.sideContent}>
            <CustomerAndOrder ticket={ticket} />
          </Scroll>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, flexDirection: 'row' },
  thread: { flex: 6 },
  side: { flex: 5, maxWidth: 460, borderLeftWidth: 1, borderLeftColor: colors.divider },
  sideContent: { gap: space.md, padding: space.lg, paddingTop: space.xl },
}));
