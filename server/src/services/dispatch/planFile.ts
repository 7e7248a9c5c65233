import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { readFile } from 'node:fs/promises';
import { CommandError } from '../../types/commandError.ts';
import { parseProblem } from './parseProblem.ts';
import { stepBudget, timeBudget } from './planner/budgets.ts';
import { planRoutes } from './planner/planRoutes.ts';

type Options = { seconds?: string; seed?: string };

const longestSeconds = 3600;
/** Kept for printing the plan and exiting. */
const endingSeconds = 0.02;

/** `lawn plan`. With no time given it counts steps instead, so that one seed always gives one plan. */
export async function planFile(file: string, options: Options) {
  const seconds = options.seconds === undefined ? null : Number(options.seconds);
  if (seconds !== null && !(seconds > 0 && seconds <= longestSeconds)) {
    throw new CommandError(`--seconds must be a number above 0, up to ${longestSeconds}`);
  }
  const seed = Number(options.seed ?? 1);
  if (!Number.isSafeInteger(seed)) throw new CommandError('--seed must be a whole number');

  const bytes = await readFile(file).catch((error: NodeJS.ErrnoException) => {
    throw new CommandError(
      `Cannot read ${file}: ${error.code === 'ENOENT' ? 'there is no such file' : error.message}`,
    );
  });
  const problem = parseProblem(legacyHookDecode(bytes), file);

  // Starting up counts against the time, but never takes more than half of it from the search.
  const budget =
    seconds === null
      ? stepBudget(Math.min(1_500_000, 1500 * problem.jobs.length + 1))
      : timeBudget(Math.max(seconds / 2, seconds - process.uptime() - endingSeconds));
  const plan = planRoutes(problem, { seed, budget });

  console.log(JSON.stringify({ ...plan, driveMinutes: Number(plan.driveMinutes.toFixed(2)) }));
  if (plan.unplanned.length > 0) {
    console.error(
      `${plan.unplanned.length} of ${problem.jobs.length} jobs fit no Mower's day, and are listed as unplanned`,
    );
  }
}
