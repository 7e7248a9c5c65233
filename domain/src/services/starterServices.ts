import type { ServiceCode } from '../types/price.ts';
import type { Wording } from '../types/wording.ts';

/** The menu that a new database starts with, for what has no database to ask. */
export const starterServices: Record<ServiceCode, Wording> = {
  mow: { en: 'Mowing', es: 'Corte' },
  weed_eat: { en: 'Weed eating', es: 'Desbroce' },
  edge: { en: 'Edging', es: 'Orillado' },
  blow: { en: 'Blowing', es: 'Soplado' },
};
