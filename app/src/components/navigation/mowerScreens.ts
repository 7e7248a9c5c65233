import type { ScreenEntry } from '../../types/screens';

export const mowerScreens: ScreenEntry[] = [
  // Tabs show in the order that tabIcons lists them.
];
