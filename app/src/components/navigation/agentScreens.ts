import type { ScreenEntry } from '../../types/screens';
import { ReportsScreen } from '../office/reports/ReportsScreen';

export const agentScreens: ScreenEntry[] = [
  // Tabs show in the order that tabIcons lists them.
  { name: 'Reports', path: 'office/reports', tab: 'Reports', component: ReportsScreen },
];
