import type { Day } from '../types/fields.ts';
import type { Service } from '../types/service.ts';
import type { Language } from '../types/wording.ts';
import { formatDay } from './formats.ts';

export const isOfferedOn = ({ months }: Pick<Service, 'months'>, day: Day) =>
  months.includes(Number(day.slice(5, 7)));

const dayIn = (month: number) => `2023-${String(month).padStart(2, '0')}-01`;

export const formatMonth = (
  month: number,
  language: Language,
  style: 'month' | 'monthShort' = 'monthShort',
) => formatDay(dayIn(month), language, style);

/** "Mar – May, Nov – Feb". Null for the whole year. */
export function formatMonths(months: number[], language: Language) {
  const after = (month: number) => (month % 12) + 1;
  const firsts = months.filter((month) => !months.some((other) => after(other) === month));
  const runs = firsts.map((first) => {
    let last = first;
    while (months.includes(after(last))) last = after(last);
    return [...new Set([first, last])].map((month) => formatMonth(month, language)).join(' – ');
  });
  return runs.length > 0 ? runs.join(', ') : null;
}
