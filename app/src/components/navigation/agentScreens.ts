import { useAttentionCount } from '../../providers/queries/useOffice';
import { usePhoneCallCount } from '../../providers/queries/usePhoneCalls';
import { useQuoteCounts } from '../../providers/queries/useQuotes';
import { useTicketCount } from '../../providers/queries/useTickets';
import { useWaitingPlanCount } from '../../providers/queries/useWaitingPlans';
import type { ScreenEntry } from '../../types/screens';
import { AttentionScreen } from '../office/attention/AttentionScreen';
import { AuditScreen } from '../office/audit/AuditScreen';
import { BoardScreen } from '../office/board/BoardScreen';
import { BooksScreen } from '../office/books/BooksScreen';
import { PayScreen } from '../office/books/PayScreen';
import { ActingForNotice } from '../office/customers/ActingForNotice';
import { CustomersScreen } from '../office/customers/CustomersScreen';
import { PinsScreen } from '../office/customers/PinsScreen';
import { StatesScreen } from '../office/customers/StatesScreen';
import { ImportScreen } from '../office/import/ImportScreen';
import { MoveInScreen } from '../office/import/MoveInScreen';
import { InboxScreen } from '../office/inbox/InboxScreen';
import { OfficeOrderScreen } from '../office/orders/OfficeOrderScreen';
import { OfficeOrdersScreen } from '../office/orders/OfficeOrdersScreen';
import { OwnersOnly } from '../office/OwnersOnly';
import { ToPhoneScreen } from '../office/phone/ToPhoneScreen';
import { WaitingPlansScreen } from '../office/plans/WaitingPlansScreen';
import { EditPricesScreen } from '../office/prices/EditPricesScreen';
import { PricesScreen } from '../office/prices/PricesScreen';
import { RaisePricesScreen } from '../office/prices/RaisePricesScreen';
import { OfficeQuotesScreen } from '../office/quotes/OfficeQuotesScreen';
import { ReportsScreen } from '../office/reports/ReportsScreen';
import { YardProfitScreen } from '../office/reports/YardProfitScreen';
import { SetupNotice } from '../office/setup/SetupNotice';
import { SetupScreen } from '../office/setup/SetupScreen';
import { StaffScreen } from '../office/team/StaffScreen';
import { TeamScreen } from '../office/team/TeamScreen';
import { ReceiptScreen } from '../orders/receipt/ReceiptScreen';
import { accountScreens } from './accountScreens';
import { customerScreens } from './customerScreens';

/** Open tickets, and requests for a price. */
const useInboxCount = () => (useTicketCount() ?? 0) + (useQuoteCounts()?.requested ?? 0);

export const agentScreens: ScreenEntry[] = [
  { name: 'Reports', path: 'office/reports', tab: 'Reports', component: ReportsScreen },
  { name: 'Books', path: 'office/books', tab: 'Reports', component: BooksScreen, guard: OwnersOnly },
  { name: 'Pay', path: 'office/pay', tab: 'Reports', component: PayScreen, guard: OwnersOnly },
  { name: 'YardProfit', path: 'office/reports/yards', tab: 'Reports', component: YardProfitScreen },
  { name: 'Receipt', path: 'office/orders/:id/receipt', tab: 'Orders', component: ReceiptScreen },
  ...accountScreens,
  { name: 'Board', path: 'office/board', tab: 'Board', component: BoardScreen },
  { name: 'Team', path: 'office/team/:id?', tab: 'Team', component: TeamScreen },
  { name: 'Staff', path: 'office/staff', tab: 'Team', component: StaffScreen },
  {
    name: 'Attention',
    path: 'office/attention/:id?',
    tab: 'Attention',
    component: AttentionScreen,
    useCount: useAttentionCount,
  },
  { name: 'Orders', path: 'office/orders/:id?', tab: 'Orders', component: OfficeOrdersScreen },
  { name: 'OrderDetail', path: 'orders/:id', tab: 'Orders', component: OfficeOrderScreen },
  { name: 'Customers', path: 'office/customers/:id?', tab: 'Customers', component: CustomersScreen },
  { name: 'Import', path: 'office/import', tab: 'Customers', component: ImportScreen, guard: OwnersOnly },
  { name: 'MoveIn', path: 'office/moving-in', tab: 'Customers', component: MoveInScreen },
  { name: 'Pins', path: 'office/pins', tab: 'Customers', component: PinsScreen },
  { name: 'States', path: 'office/states', tab: 'Customers', component: StatesScreen },
  ...customerScreens.map((screen) => ({ ...screen, notice: ActingForNotice })),
  {
    name: 'WaitingPlans',
    path: 'office/plans',
    tab: 'WaitingPlans',
    component: WaitingPlansScreen,
    useCount: useWaitingPlanCount,
  },
  {
    name: 'ToPhone',
    path: 'office/to-phone',
    tab: 'ToPhone',
    component: ToPhoneScreen,
    useCount: usePhoneCallCount,
  },
  { name: 'Prices', path: 'office/prices', tab: 'Prices', component: PricesScreen },
  {
    name: 'EditPrices',
    path: 'office/prices/edit',
    tab: 'Prices',
    component: EditPricesScreen,
    guard: OwnersOnly,
  },
  {
    name: 'RaisePrices',
    path: 'office/prices/raise',
    tab: 'Prices',
    component: RaisePricesScreen,
    guard: OwnersOnly,
  },
  { name: 'Setup', path: 'office/setup', tab: 'Prices', component: SetupScreen, guard: OwnersOnly },
  { name: 'Quotes', path: 'office/quotes/:id?', tab: 'Inbox', component: OfficeQuotesScreen },
  { name: 'Audit', path: 'office/audit', tab: 'Audit', component: AuditScreen },
  {
    name: 'Inbox',
    path: 'office/inbox/:ticketId?',
    tab: 'Inbox',
    component: InboxScreen,
    useCount: useInboxCount,
    notice: SetupNotice,
  },
];
