import { plainText } from '@lawn/domain/services/plainText';
import { sizeTierOf } from '@lawn/domain/services/lawnSizes';
import { starterServices } from '@lawn/domain/services/starterServices';
import type { EveryWeeks } from '@lawn/domain/types/plan';
import { type ServiceCode, type SizeTier } from '@lawn/domain/types/price';
import type { Reading } from '../../types/customerImport.ts';
import { lookUpBySpelling } from './lookUpBySpelling.ts';
import { withoutExponent } from './readTypedCells.ts';

const tierOf = lookUpBySpelling<SizeTier>([
  ['small', 'small, s, sm, sml, pequeno, chico'],
  ['medium', 'medium, m, md, med, mediano'],
  ['large', 'large, l, lg, lrg, big, xl, x large, extra large, grande'],
]);

const squareFeetIn = lookUpBySpelling([
  [1, 'sq ft, sqft, sf, ft, ft2, ft², square feet, square foot, sq feet'],
  [1000, 'k, k sq ft, k sf'],
  [43_560, 'acre, acres, ac'],
]);

const fractions: Record<string, string> = { '¼': '1/4', '½': '1/2', '¾': '3/4' };
const area = /^(?:(\d)\/([1-9]\d?)|([1-9]\d{0,2}(?:[, ]\d{3})+(?:\.\d+)?|\d*\.?\d+)) ?(\D.*)?$/;

/** A smaller figure is more likely acres, or thousands of square feet, than a lawn. */
const fewestSquareFeet = 100;

const notASize = {
  fix: {
    en: 'Write small, medium or large, or an area like 4,500 sq ft or 0.25 acre',
    es: 'Escribe pequeño, mediano o grande, o un área como 4,500 sq ft o 0.25 acre',
  },
};

/** `unit` is what the column's heading says that a bare number counts. */
export function readSize(cell: string, unit: 'sq ft' | 'acres' = 'sq ft'): Reading<SizeTier> {
  const named = tierOf(cell.replace(/\(.*\)|\b(lawn|yard|lot)\b/gi, ''));
  if (named) return { value: named };

  const [, above, below, figure, typedUnit = unit] =
    area.exec(withoutExponent(cell).replace(/^[¼½¾]/, (sign) => fractions[sign] ?? sign)) ?? [];
  const count = figure ? Number(figure.replace(/[, ]/g, '')) : Number(above) / Number(below);
  const squareFeet = count * (squareFeetIn(typedUnit) ?? NaN);
  if (!(squareFeet >= fewestSquareFeet)) return notASize;
  return { value: sizeTierOf(squareFeet) };
}

const serviceWords: [ServiceCode[], RegExp][] = [
  [Object.keys(starterServices), /\b(all( four| 4)?( services)?|everything|full( service)?|todos?)\b/g],
  [['weed_eat'], /\b(weed ?(eat|wh?ack)(ing|er)?|((string|line) )?trim(ming|mer)?|desbro(ce|zar))\b/g],
  [['mow'], /\b(((lawn|grass) )?(mow(ing)?|cut(ting)?)|cort(e|ar))\b/g],
  [['edge'], /\b(edg(e|es|er|ing)|bordes?|orill(as|ado))\b/g],
  [['blow'], /\b((leaf )?blow(ing|er)?( off)?|sopla(do|r))\b/g],
];

export function readServices(cell: string): Reading<ServiceCode[]> {
  let rest = plainText(cell);
  const chosen = new Set<ServiceCode>();
  for (const [services, words] of serviceWords) {
    rest = rest.replace(words, () => {
      for (const service of services) chosen.add(service);
      return '';
    });
  }
  const unknown = plainText(rest.replace(/\b(and|n|plus|with|only|y)\b/g, ''));
  if (chosen.size > 0 && !unknown)
    return { value: Object.keys(starterServices).filter((code) => chosen.has(code)) };
  return {
    fix: {
      en: `We have no service called "${unknown || cell}". Write any of mow, weed eat, edge and blow`,
      es: `No hay un servicio llamado "${unknown || cell}". Escribe corte, desbroce, orillado o soplado`,
    },
  };
}

const rhythmOf = lookUpBySpelling<EveryWeeks | null>([
  [
    1,
    'weekly, week, w, wk, wkly, every week, each week, once a week, 1x week, 1x per week, 1 week, every 1 week, 7, 7 days, every 7 days, semanal, cada semana',
  ],
  [
    2,
    'biweekly, biwkly, bw, eow, fortnightly, every other week, 2 weeks, 2 wks, two weeks, every 2 weeks, every 2 wks, every two weeks, 14, 14 days, every 14 days, cada 2 semanas, cada dos semanas',
  ],
  [null, 'once, one time, one off, single, on call, on demand, as needed, will call, no, una vez'],
]);

export function readFrequency(cell: string): Reading<EveryWeeks | null> {
  if (cell === '1') return { value: 1, note: { en: 'Read as every week', es: 'Se leyó como cada semana' } };
  if (cell === '2')
    return { value: 2, note: { en: 'Read as every two weeks', es: 'Se leyó como cada dos semanas' } };
  // "2/week" and "1/4" would lose their meaning with their punctuation.
  const everyWeeks = /\d ?[/.]/.test(cell) ? undefined : rhythmOf(cell);
  if (everyWeeks !== undefined) return { value: everyWeeks };
  return {
    fix: {
      en: 'A plan repeats every week or every two. Write weekly or every 2 weeks, or leave it empty for no plan',
      es: 'Un plan se repite cada semana o cada dos. Escribe semanal o cada 2 semanas, o déjalo vacío si no hay plan',
    },
  };
}
