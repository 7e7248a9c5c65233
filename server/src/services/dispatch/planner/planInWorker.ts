import { once } from 'node:events';
import { extname } from 'node:path';
import { MessageChannel, Worker, type MessagePort } from 'node:worker_threads';
import type { ComparedPlan } from './compareDriving.ts';
import type { Problem } from './problem.ts';

export type WorkerInput = {
  problem: Problem;
  seed: number;
  percentDone: Int32Array;
  answerPort: MessagePort;
};

/** TypeScript in a checkout, and JavaScript in the built package. */
const workerUrl = new URL(`./plannerWorker${extname(import.meta.url)}`, import.meta.url);

/** Plans on a thread of its own, so that requests are answered meanwhile. */
export function planInWorker(problem: Problem, seed: number) {
  const percentDone = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  // A channel of its own, because under `node --watch` a worker's default one also carries Node's messages.
  const { port1: answers, port2: answerPort } = new MessageChannel();
  const workerData: WorkerInput = { problem, seed, percentDone, answerPort };
  const worker = new Worker(workerUrl, { workerData, transferList: [answerPort] });
  return {
    plan: Promise.all([once(answers, 'message'), once(worker, 'exit')]).then(
      ([[plan]]) => plan as ComparedPlan,
    ),
    percentDone: () => Atomics.load(percentDone, 0),
  };
}
