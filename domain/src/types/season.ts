import { z } from 'zod';
import { addDays, daysBetween } from '../services/days.ts';
import { problem } from './wording.ts';

/** A year with no February 29, which is not a day of every year. */
const commonYear = 2001;
const shortestDays = 30;

/** A day of every year, `MM-DD`. */
const yearlyDaySchema = z.string().refine(
  (monthDay) => z.iso.date().safeParse(`${commonYear}-${monthDay}`).success,
  problem({
    en: 'Enter a day that every year has, as MM-DD',
    es: 'Escribe un día que exista todos los años, como MM-DD',
  }),
);

function leavesRoomForBoth({ opensOn, closesOn }: { opensOn: string; closesOn: string }) {
  const closes = `${closesOn < opensOn ? commonYear + 1 : commonYear}-${closesOn}`;
  const openDays = daysBetween(`${commonYear}-${opensOn}`, addDays(closes, 1));
  return openDays >= shortestDays && 365 - openDays >= shortestDays;
}

/** The part of each year in which plans have visits. It may run over New Year. */
export const seasonSchema = z
  .object({
    opensOn: yearlyDaySchema,
    closesOn: yearlyDaySchema,
    /** Over how many weeks the first visits are spread. */
    wakeWeeks: z.int().min(1).max(4).default(2),
  })
  .refine(leavesRoomForBoth, {
    when: ({ issues }) => issues.length === 0,
    path: ['closesOn'],
    error: problem({
      en: `The season and the rest must each last at least ${shortestDays} days`,
      es: `La temporada y el descanso deben durar al menos ${shortestDays} días cada uno`,
    }),
  });
export type Season = z.infer<typeof seasonSchema>;

export const savedSeasonSchema = z.object({
  season: z.object({ opensOn: z.string(), closesOn: z.string(), wakeWeeks: z.int() }).nullable(),
});

export const seasonPlansSchema = z.object({
  /** Active plans that rest, or will when the season closes. */
  willRestCount: z.int(),
  /** Those of them that have their first date of spring. */
  restingCount: z.int(),
  optedOutCount: z.int(),
});
