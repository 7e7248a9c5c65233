import { workerData } from 'node:worker_threads';
import { replanBudget } from './budgets.ts';
import { compareDriving } from './compareDriving.ts';
import type { WorkerInput } from './planInWorker.ts';
import { planRoutes } from './planRoutes.ts';

const { problem, seed, percentDone, answerPort } = workerData as WorkerInput;
const spent = replanBudget(problem.jobs.length);

const plan = planRoutes(problem, {
  seed,
  budget(stepCount) {
    const share = spent(stepCount);
    Atomics.store(percentDone, 0, Math.min(99, share * 100));
    return share;
  },
});
answerPort.postMessage(compareDriving(problem, plan));
