import type { ScreenEntry } from '../../types/screens';
import { EarningsScreen } from '../jobs/earnings/EarningsScreen';
import { JobScreen } from '../jobs/JobScreen';
import { JobsScreen } from '../jobs/JobsScreen';
import { RouteScreen } from '../jobs/route/RouteScreen';
import { accountScreens } from './accountScreens';

export const mowerScreens: ScreenEntry[] = [
  { name: 'Jobs', path: 'jobs', tab: 'Jobs', component: JobsScreen },
  { name: 'Job', path: 'jobs/:id', tab: 'Jobs', component: JobScreen },
  { name: 'Route', path: 'route', tab: 'Route', component: RouteScreen },
  { name: 'Earnings', path: 'earnings', tab: 'Earnings', component: EarningsScreen },
  ...accountScreens,
];
