// Runs every check, or those that are named: `npm test -- eslint unit`.
import { availableParallelism } from 'node:os';
import { checks, type Check, type Counts } from './checks/checks.ts';
import { runCheck, type Outcome } from './checks/runCheck.ts';

const names = process.argv.slice(2);
const unknown = names.find((name) => !checks.some((check) => check.name === name));
if (unknown) {
  console.error(
    `There is no check named ${unknown}. There are: ${checks.map(({ name }) => name).join(', ')}`,
  );
  process.exit(1);
}

const chosen = checks.filter(({ name }) => names.length === 0 || names.includes(name));
const outcomes: Outcome[] = [];

async function runAll(waiting: Check[], atOnce: number) {
  const takeTurns = async () => {
    for (let check; (check = waiting.shift());) outcomes.push(await runCheck(check));
  };
  await Promise.all(Array.from({ length: atOnce }, takeTurns));
}

await runAll(
  chosen.filter(({ count }) => !count),
  availableParallelism(),
);
await runAll(
  chosen.filter(({ count }) => count),
  1,
);

const total = (kind: keyof Counts) => outcomes.reduce((sum, outcome) => sum + outcome[kind], 0);
console.log(['', ...outcomes.map(({ line }) => line), ''].join('\n'));
console.log(
  `${total('passed')} passed, ${total('failed')} failed${total('skipped') ? `, ${total('skipped')} skipped` : ''}`,
);
process.exitCode = total('failed') > 0 ? 1 : 0;
