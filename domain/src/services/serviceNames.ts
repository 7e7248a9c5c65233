import type { ServiceCode } from '../types/price.ts';
import type { Language, Wording } from '../types/wording.ts';
import { formatList } from './formats.ts';

export const serviceNames: Record<ServiceCode, Wording> = {
  mow: { en: 'Mowing', es: 'Corte' },
  weed_eat: { en: 'Weed eating', es: 'Desbroce' },
  edge: { en: 'Edging', es: 'Orillado' },
  blow: { en: 'Blowing', es: 'Soplado' },
};

/** "Mowing, edging and blowing". The short style, for a narrow row, is "Mowing, edging, blowing". */
export function formatServices(
  services: readonly ServiceCode[],
  language: Language,
  style: 'long' | 'short' = 'long',
) {
  const names = services.map((code, index) => {
    const name = serviceNames[code][language];
    return index === 0 ? name : name.toLowerCase();
  });
  return style === 'short' ? names.join(', ') : formatList(names, language);
}
