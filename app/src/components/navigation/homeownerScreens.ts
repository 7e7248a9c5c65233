import type { ScreenEntry } from '../../types/screens';
import { BookScreen } from '../booking/BookScreen';
import { OrderDetailScreen } from '../orders/OrderDetailScreen';
import { OrdersScreen } from '../orders/OrdersScreen';
import { TipScreen } from '../orders/TipScreen';
import { QuoteScreen } from '../quotes/QuoteScreen';
import { QuotesScreen } from '../quotes/QuotesScreen';
import { StartPlansScreen } from '../plans/StartPlansScreen';
import { ownScreens } from './customerScreens';
import { useTicketCount } from '../../providers/queries/useTickets';
import { ReceiptScreen } from '../orders/receipt/ReceiptScreen';
import { LiveChatScreen } from '../support/LiveChatScreen';
import { NewTicketScreen } from '../support/NewTicketScreen';
import { SupportScreen } from '../support/SupportScreen';
import { TicketScreen } from '../support/TicketScreen';
import { accountScreens } from './accountScreens';

export const homeownerScreens: ScreenEntry[] = [
  { name: 'Book', path: 'book', tab: 'Book', component: BookScreen },
  { name: 'Orders', path: 'orders', tab: 'Orders', component: OrdersScreen },
  { name: 'OrderDetail', path: 'orders/:id', tab: 'Orders', component: OrderDetailScreen },
  { name: 'Tip', path: 'orders/:id/tip', tab: 'Orders', component: TipScreen },
  ...ownScreens,
  { name: 'StartPlans', path: 'start', tab: 'Orders', component: StartPlansScreen },
  { name: 'Quotes', path: 'quotes', tab: 'Orders', component: QuotesScreen },
  { name: 'Quote', path: 'quotes/:id', tab: 'Orders', component: QuoteScreen },
  { name: 'Receipt', path: 'orders/:id/receipt', tab: 'Orders', component: ReceiptScreen },
  { name: 'Support', path: 'support', tab: 'Support', component: SupportScreen, useCount: useTicketCount },
  { name: 'NewTicket', path: 'support/new', tab: 'Support', component: NewTicketScreen },
  { name: 'LiveChat', path: 'support/chat', tab: 'Support', component: LiveChatScreen },
  { name: 'Ticket', path: 'support/:ticketId', tab: 'Support', component: TicketScreen },
  ...accountScreens,
];
