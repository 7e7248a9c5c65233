import { z } from 'zod';
import { CommandError } from '../../types/commandError.ts';
import type { Problem } from './planner/problem.ts';

const mostProblemsShown = 10;
/** Far longer than a day, so that a table can mark a leg as impossible. */
const longestLegSeconds = 10_000_000;

const id = z.string('must be text').min(1, 'must not be empty');
const day = z.iso.date('must be a date, written YYYY-MM-DD');
const days = z.array(day, 'must be a list of dates');
const between = (min: number, max: number) => {
  const error = `must be a number from ${min} to ${max}`;
  return z.number(error).min(min, error).max(max, error);
};
const listOf = <T extends z.ZodRawShape>(shape: T, most: number) =>
  z
    .array(z.object(shape, 'must be an object'), 'must be a list')
    .max(most, `can have ${most} entries at most`);
const place = { id, lat: between(-90, 90), lng: between(-180, 180) };

const fileSchema = z
  .object(
    {
      days: days.max(62, 'can have 62 entries at most'),
      mowers: listOf({ ...place, minutesPerDay: between(0, 1440), daysOff: days.optional() }, 500),
      jobs: listOf(
        {
          ...place,
          minutes: z.number('must be a number').min(0, 'must not be negative'),
          earliest: day,
          serviceBy: day,
          avoidDays: days.optional(),
          wetDays: days.optional(),
          urgent: z.boolean('must be true or false').optional(),
          usualMowerId: id.optional(),
          onlyMowerId: id.optional(),
        },
        20_000,
      ),
      driveSeconds: z.array(z.custom<number[]>(), 'must be a list').optional(),
    },
    'must be an object with days, mowers and jobs',
  )
  .superRefine((file, context) => {
    for (const list of ['mowers', 'jobs'] as const) {
      const seen = new Set<string>();
      file[list].forEach((entry, index) => {
        const message = `"${entry.id}" is used twice`;
        if (seen.has(entry.id)) context.addIssue({ code: 'custom', path: [list, index, 'id'], message });
        seen.add(entry.id);
      });
    }
    const fault = file.driveSeconds && faultInTable(file.driveSeconds, file.mowers.length + file.jobs.length);
    if (fault)
      context.addIssue({ code: 'custom', path: ['driveSeconds', ...fault.at], message: fault.message });
  });

/** The first fault alone, since a table may have millions of cells. */
function faultInTable(table: unknown[], size: number) {
  const needs = (count: number, what: string) =>
    `must have ${size} ${what}, one for each Mower and then each job, but has ${count}`;
  if (table.length !== size) return { at: [], message: needs(table.length, 'rows') };
  for (const [from, row] of table.entries()) {
    if (!Array.isArray(row)) return { at: [from], message: 'must be a list' };
    if (row.length !== size) return { at: [from], message: needs(row.length, 'entries') };
    const to = row.findIndex((cell) => !(typeof cell === 'number' && cell >= 0 && cell <= longestLegSeconds));
    if (to >= 0)
      return { at: [from, to], message: `must be a number of seconds from 0 to ${longestLegSeconds}` };
  }
  return null;
}

/** Reads the text of a problem file, or says what is wrong with it. */
export function parseProblem(text: string, fileName: string): Problem {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new CommandError(`${fileName} is not valid JSON: ${(error as Error).message}`);
  }
  const { data, error } = fileSchema.safeParse(json, { reportInput: true });
  if (data) return data;

  const lines = error.issues.slice(0, mostProblemsShown).map((issue) => {
    const isMissing = issue.code === 'invalid_type' && issue.input === undefined;
    return `  ${z.core.toDotPath(issue.path) || 'the file'} ${isMissing ? 'is missing' : issue.message}`;
  });
  const more = error.issues.length - lines.length;
  if (more > 0) lines.push(`  and ${more} more`);
  throw new CommandError([`${fileName} is not a routing problem:`, ...lines].join('\n'));
}
