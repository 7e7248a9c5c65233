import type { ScreenEntry } from '../../types/screens';
import { ReportsScreen } from '../office/reports/ReportsScreen';
import { ReceiptScreen } from '../orders/receipt/ReceiptScreen';
import { accountScreens } from './accountScreens';

export const agentScreens: ScreenEntry[] = [
  // Tabs show in the order that tabIcons lists them.
  { name: 'Reports', path: 'office/reports', tab: 'Reports', component: ReportsScreen },
  { name: 'Receipt', path: 'office/orders/:id/receipt', tab: 'Orders', component: ReceiptScreen },
  ...accountScreens,
];
