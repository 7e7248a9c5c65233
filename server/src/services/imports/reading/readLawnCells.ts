import { plainText } from '@lawn/domain/services/plainText';
import { sizeTierOf } from '@lawn/domain/services/lawnSizes';
import { starterServices } from '@lawn/domain/services/starterServices';
import type { EveryWeeks } from '@lawn/domain/types/plan';
import type { ServiceCode, SizeTier } from '@lawn/domain/types/price';
import type { NamedService, Reading } from '../../../types/customerImport.ts';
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

/** What the column's heading says that a bare number counts. */
type Unit = 'sq ft' | 'acres';

/** NaN where the cell is no area. */
export function squareFeetOf(cell: string, unit: Unit) {
  const [, above, below, figure, typedUnit = unit] =
    area.exec(withoutExponent(cell).replace(/^[¼½¾]/, (sign) => fractions[sign] ?? sign)) ?? [];
  const count = figure ? Number(figure.replace(/[, ]/g, '')) : Number(above) / Number(below);
  return count * (squareFeetIn(typedUnit) ?? NaN);
}

export function readSize(cell: string, unit: Unit = 'sq ft'): Reading<SizeTier> {
  const named = tierOf(cell.replace(/\(.*\)|\b(lawn|yard|lot)\b/gi, ''));
  if (named) return { value: named };
  const squareFeet = squareFeetOf(cell, unit);
  if (!(squareFeet >= fewestSquareFeet)) return notASize;
  return { value: sizeTierOf(squareFeet) };
}

const serviceWords: [ServiceCode[], RegExp][] = [
  [
    ['mow', 'weed_eat', 'edge', 'blow'],
    /\b(all( four| 4)?( services)?|everything|full( service)?|todos?)\b/g,
  ],
  [['weed_eat'], /\b(weed ?(eat|wh?ack)(ing|er)?|((string|line) )?trim(ming|mer)?|desbro(ce|zar))\b/g],
  [['mow'], /\b(((lawn|grass) )?(mow(ing)?|cut(ting)?)|cort(e|ar))\b/g],
  [['edge'], /\b(edg(e|es|er|ing)|bordes?|orill(as|ado))\b/g],
  [['blow'], /\b((leaf )?blow(ing|er)?( off)?|sopla(do|r))\b/g],
];

const usualWordsGive = (code: string, name: string) =>
  serviceWords.some(
    ([[first, ...more], words]) => first === code && more.length === 0 && !name.replace(words, '').trim(),
  );

const spellingsByMenu = new WeakMap<NamedService[], { code: string; words: string }[]>();

/** Longest first, so that "Hedge trimming" is found before "Trimming". */
function spellingsOf(menu: NamedService[]) {
  const spellings =
    spellingsByMenu.get(menu) ??
    menu
      .flatMap(({ code, name, nameEs }) =>
        [name, nameEs ?? name].map((each) => ({ code, words: ` ${plainText(each)} ` })),
      )
      .filter(({ words }) => words.trim())
      .sort((a, b) => b.words.length - a.words.length);
  spellingsByMenu.set(menu, spellings);
  return spellings;
}

/** As an export writes them, so that "mow + edge" is not taken for a service called "Mow & edge". */
function exactlyNamed(cell: string, menu: NamedService[]) {
  const pieces = cell.split(' + ');
  const named = menu.filter(({ code, name }) => pieces.includes(code in starterServices ? code : name));
  return named.length === pieces.length ? named.map(({ code }) => code) : undefined;
}

/** The office's own names come before the trade's usual words. */
export function readServices(cell: string, menu: NamedService[]): Reading<ServiceCode[]> {
  const exact = exactlyNamed(cell, menu);
  if (exact) return { value: exact };
  let rest = ` ${plainText(cell)} `;
  const chosen = new Set<string>();
  for (const { code, words } of spellingsOf(menu)) {
    // "Mowing" is left to the usual words, which also take the "Lawn" before it.
    if (!rest.includes(words) || usualWordsGive(code, words)) continue;
    chosen.add(code);
    rest = rest.replaceAll(words, ' ');
  }
  for (const [services, words] of serviceWords) {
    rest = rest.replace(words, () => {
      for (const service of services) chosen.add(service);
      return '';
    });
  }
  const unknown = plainText(rest.replace(/\b(and|n|plus|with|only|y)\b/g, ''));
  if (chosen.size > 0 && !unknown)
    return { value: menu.map(({ code }) => code).filter((code) => chosen.has(code)) };
  return {
    fix: {
      en: `We have no service called "${unknown || cell}". Write one that you sell, or add it in Prices and area`,
      es: `No hay un servicio llamado "${unknown || cell}". Escribe uno que ofrezcas, o agrégalo en Precios y zona`,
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
  [
    3,
    '3 weeks, 3 wks, three weeks, every 3 weeks, every 3 wks, every three weeks, every third week, 21, 21 days, every 21 days, cada 3 semanas, cada tres semanas',
  ],
  [
    4,
    '4 weeks, 4 wks, four weeks, every 4 weeks, every 4 wks, every four weeks, every fourth week, 28, 28 days, every 28 days, cada 4 semanas, cada cuatro semanas',
  ],
  [null, 'once, one time, one off, single, on call, on demand, as needed, will call, no, una vez'],
]);

export function readFrequency(cell: string): Reading<EveryWeeks | null> {
  const weeks = /^(monthly|once a month|mensual)$/i.test(cell)
    ? 4
    : /^[1-4]$/.test(cell) && (Number(cell) as EveryWeeks);
  if (weeks === 1) return { value: 1, note: { en: 'Read as every week', es: 'Se leyó como cada semana' } };
  if (weeks) {
    return {
      value: weeks,
      note: { en: `Read as every ${weeks} weeks`, es: `Se leyó como cada ${weeks} semanas` },
    };
  }
  // "2/week" and "1/4" would lose their meaning with their punctuation.
  const everyWeeks = /\d ?[/.]/.test(cell) ? undefined : rhythmOf(cell);
  if (everyWeeks !== undefined) return { value: everyWeeks };
  return {
    fix: {
      en: 'A plan repeats every one to four weeks. Write weekly or every 2 weeks, say',
      es: 'Un plan se repite cada una a cuatro semanas. Escribe, por ejemplo, semanal o cada 2 semanas',
    },
  };
}

export const weekdayNames = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

export function readWeekdays(cell: string): Reading<number[]> {
  const words = plainText(cell).split(' ');
  const weekdays = new Set(words.map((word) => weekdayNames.indexOf(word.slice(0, 3))));
  if (!weekdays.has(-1) && weekdays.size < 7) return { value: [...weekdays].sort() };
  return {
    fix: { en: 'Write up to six days, like mon + fri', es: 'Escribe hasta seis días, como mon + fri' },
  };
}

export function readWeekday(cell: string): Reading<number> {
  const weekdays = readWeekdays(cell);
  if (!weekdays.fix && weekdays.value.length === 1) return { value: weekdays.value[0]! };
  return { fix: { en: 'Write one day, like tue', es: 'Escribe un solo día, como tue' } };
}
