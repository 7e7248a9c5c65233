import type { ScreenEntry } from '../../types/screens';
import { useTicketCount } from '../../providers/queries/useTickets';
import { ReceiptScreen } from '../orders/receipt/ReceiptScreen';
import { LiveChatScreen } from '../support/LiveChatScreen';
import { NewTicketScreen } from '../support/NewTicketScreen';
import { SupportScreen } from '../support/SupportScreen';
import { TicketScreen } from '../support/TicketScreen';
import { accountScreens } from './accountScreens';

export const homeownerScreens: ScreenEntry[] = [
  // Tabs show in the order that tabIcons lists them.
  { name: 'Receipt', path: 'orders/:id/receipt', tab: 'Orders', component: ReceiptScreen },
  { name: 'Support', path: 'support', tab: 'Support', component: SupportScreen, useCount: useTicketCount },
  { name: 'NewTicket', path: 'support/new', tab: 'Support', component: NewTicketScreen },
  { name: 'LiveChat', path: 'support/chat', tab: 'Support', component: LiveChatScreen },
  { name: 'Ticket', path: 'support/:ticketId', tab: 'Support', component: TicketScreen },
  ...accountScreens,
];
