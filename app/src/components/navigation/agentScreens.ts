import type { ScreenEntry } from '../../types/screens';
import { ReportsScreen } from '../office/reports/ReportsScreen';
import { ReceiptScreen } from '../orders/receipt/ReceiptScreen';
import { accountScreens } from './accountScreens';
import { useTicketCount } from '../../providers/queries/useTickets';
import { InboxScreen } from '../office/inbox/InboxScreen';

export const agentScreens: ScreenEntry[] = [
  // Tabs show in the order that tabIcons lists them.
  { name: 'Reports', path: 'office/reports', tab: 'Reports', component: ReportsScreen },
  { name: 'Receipt', path: 'office/orders/:id/receipt', tab: 'Orders', component: ReceiptScreen },
  ...accountScreens,
  {
    name: 'Inbox',
    path: 'office/inbox/:ticketId?',
    tab: 'Inbox',
    component: InboxScreen,
    useCount: useTicketCount,
  },
];
