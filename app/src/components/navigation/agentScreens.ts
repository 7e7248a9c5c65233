import type { ScreenEntry } from '../../types/screens';

export const agentScreens: ScreenEntry[] = [
  // Tabs show in the order that tabIcons lists them.
];
