import type { Area } from './area.ts';
import type { Deps } from './deps.ts';

/** The product joined to its providers, as the demo or as production. */
export type Wiring = {
  deps: Deps;
  areas: Area[];
  /** HTML to add to the `<head>` of the web app's page. */
  pageHead?: string;
  /** Runs before each request, job and round of sweeps. */
  beforeWork?: () => Promise<void>;
  /** Stops the providers. The database stays open for whoever opened it. */
  close(): Promise<void>;
};
