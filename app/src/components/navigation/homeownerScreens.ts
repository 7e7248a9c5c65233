import type { ScreenEntry } from '../../types/screens';

export const homeownerScreens: ScreenEntry[] = [
  // Tabs show in the order that tabIcons lists them.
];
