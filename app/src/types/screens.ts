import type { ComponentType, ReactNode } from 'react';
import type { RouteName } from './routes';

export type TabName =
  | 'Welcome'
  | 'Book'
  | 'Orders'
  | 'Support'
  | 'Account'
  | 'Jobs'
  | 'Route'
  | 'Earnings'
  | 'Inbox'
  | 'Attention'
  | 'Board'
  | 'Customers'
  | 'Team'
  | 'WaitingPlans'
  | 'ToPhone'
  | 'Audit'
  | 'Prices'
  | 'Reports';

export type ScreenEntry = {
  name: RouteName;
  /** With `:customerId` in it, an agent acts for that customer throughout the screen. */
  path: string;
  /** The tab that it lies over when opened by its URL. A screen named after its tab is that tab. */
  tab: TabName;
  component: ComponentType;
  /** Decides whether the screen is shown, where not everyone in the role may see it. */
  guard?: ComponentType<{ children: ReactNode }>;
  /** Drawn above its title, such as whom the agent is acting for. */
  notice?: ComponentType;
  /** On a tab: a hook for the count beside its name. */
  useCount?: () => number | undefined;
};

export const isTab = (screen: ScreenEntry) => screen.name === screen.tab;
