import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useNav } from '../../../providers/navigation/useNav';
import { useTickets } from '../../../providers/queries/useTickets';
import { TicketStatusChip } from '../../support/TicketStatusChip';
import { ListItem } from '../../ui/ListItem';
import { Section } from '../../ui/Section';
import { ShortList } from '../ShortList';

export function CustomerTickets() {
  const t = useCustomersText();
  const nav = useNav();
  const tickets = useTickets();
  if (!tickets.items?.length) return null;
  return (
    <Section title={t('tickets')}>
      <ShortList items={tickets.items} query={tickets} firstCount={3}>
        {({ id, subject, status }) => (
          <ListItem
            key={id}
            title={subject}
            trailing={<TicketStatusChip status={status} />}
            onPress={() => nav.to('Inbox', { ticketId: id })}
          />
        )}
      </ShortList>
    </Section>
  );
}
