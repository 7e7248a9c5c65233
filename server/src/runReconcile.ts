import { reconcile } from './services/reconciliation/reconcile.ts';
import { CommandError } from './types/commandError.ts';
import { withDeps } from './withDeps.ts';

const mostDays = 3660;

export async function runReconcile(options: { days: string }): Promise<void> {
  const days = Number(options.days);
  if (!Number.isInteger(days) || days < 1 || days > mostDays) {
    throw new CommandError(`--days must be a whole number from 1 to ${mostDays}`);
  }
  const report = await withDeps((deps) =>
    reconcile(deps, new Date(deps.clock.now().getTime() - days * 86_400_000)),
  );
  if (!report)
    throw new CommandError('The processor did not answer, so the comparison is not complete. Try again.');

  const { compared, inProgress, differences } = report;
  for (const { orderNumber, transactionId, ours, theirs } of differences) {
    const order = orderNumber === null ? 'No order of ours' : `Order ${orderNumber}`;
    console.log(`${order}, transaction ${transactionId}: we have ${ours}, the processor has ${theirs}`);
  }
  const aside = inProgress > 0 ? ` Still being settled, and left for later: ${inProgress}.` : '';
  console.log(
    `Transactions in the last ${days} days: ${compared}. Differences: ${differences.length}.${aside}`,
  );
  if (differences.length > 0) process.exitCode = 1;
}
