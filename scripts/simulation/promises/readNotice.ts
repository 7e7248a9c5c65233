import { addDays } from '@lawn/domain/services/days';
import type { Day } from '@lawn/domain/types/fields';
import type { Belief } from './types.ts';

export type Notice = { subject: string; text: string };

const date = /[A-Z][a-z]+, ([A-Z][a-z]{2})[a-z]* (\d+)/.source;
const months = 'JanFebMarAprMayJunJulAugSepOctNovDec';

/** The date that follows these words. A notice names no year, so it is the one that is near. */
function dayAfter(words: string, text: string, today: Day) {
  const [, month, dayOfMonth] = new RegExp(`(?:${words}) ${date}`).exec(text) ?? [];
  if (!month || !dayOfMonth) return undefined;
  const ending = `${String(months.indexOf(month) / 3 + 1).padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
  const year = Number(today.slice(0, 4));
  return [year - 1, year, year + 1]
    .map((each) => `${each}-${ending}`)
    .find((day) => day > addDays(today, -180));
}

function promiseIn(text: string, today: Day): Belief | undefined {
  const on = dayAfter("We're coming on|we can come is", text, today);
  if (on) return { kind: 'on', day: on };
  const by = dayAfter('done by|back by|and by', text, today);
  if (by) return { kind: 'by', day: by };
  return text.includes('We have no day for it yet') ? { kind: 'noDay' } : undefined;
}

const withoutPromise: [RegExp, Belief][] = [
  [/^We missed you/, { kind: 'missed' }],
  [
    /^(Scheduled|Rescheduled|We can't come by|Card declined:|Order \d+ (is booked|has a new date))/,
    { kind: 'undated' },
  ],
  [/is cancelled$|^Your yard is done/, { kind: 'over' }],
];

/** What a reader of the English would now expect of a visit. Undefined if it says nothing about when. */
export function beliefFrom({ subject, text }: Notice, orderNumber: number, today: Day) {
  // A rain-out has a sentence or two for each of her orders.
  const about = subject.endsWith('is rained out')
    ? (text.split('Order ').find((part) => part.startsWith(`${orderNumber} `)) ?? '')
    : `${subject}. ${text}`;
  return promiseIn(about, today) ?? withoutPromise.find(([pattern]) => pattern.test(subject))?.[1];
}

export const wakeDateIn = ({ subject, text }: Notice, today: Day) =>
  subject.includes('first visit of the season') ? dayAfter('is due by', text, today) : undefined;

export const namesADay = ({ subject }: Notice) => new RegExp(date).test(subject);

export const orderNumbersIn = ({ subject, text }: Notice) =>
  new Set([...`${subject} ${text}`.matchAll(/order (\d+)/gi)].map(([, number]) => Number(number)));

export const saysPlanStopped = ({ subject, text }: Notice) =>
  /Your plan is (paused|waiting)/.test(subject + text);

/** The new total that a notice asks her to agree to. */
export function askedCentsIn({ subject, text }: Notice) {
  const dollars = /new price/.test(subject)
    ? [...text.matchAll(/\$([\d.]*\d)/g)].map(([, amount]) => Number(amount))
    : [];
  return dollars.length > 0 ? Math.round(100 * Math.max(...dollars)) : undefined;
}
