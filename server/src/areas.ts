import { httpArea } from './services/http/area.ts';
import type { Area } from './types/area.ts';

/** Everything that the server offers, but for the demo's own calls. */
export const areas: Area[] = [httpArea];
