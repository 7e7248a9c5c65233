import type { MapTiles } from '@lawn/domain/types/address';

/** What services need to know of the installation. Vendors' keys stay with the wiring. */
export type Settings = {
  /** Where people reach the web app, with no trailing slash. */
  publicUrl: string;
  /** Where else the web app runs, such as Expo's development server. */
  otherOrigins?: string[];
  /** Sign-ups allowed from one network address in an hour, or null for no limit. */
  signUpsPerHour: number | null;
  /** The demo's own machine, from which one person or a benchmark plays a whole town. No limit counts it as a network. */
  unlimitedNetwork?: string;
  /** Where the web app's map gets its pictures. With none, it shows a plain grid. */
  mapTiles: MapTiles | null;
};
