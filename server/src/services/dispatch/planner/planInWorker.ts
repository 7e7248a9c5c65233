import { once } from 'node:events';
import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { Plan, Problem } from './problem.ts';

export type WorkerInput = { problem: Problem; seed: number; percentDone: Int32Array };

/** TypeScript in a checkout, and JavaScript in the built package. */
const workerUrl = new URL(`./plannerWorker${extname(import.meta.url)}`, import.meta.url);

/** Plans on a thread of its own, so that requests are answered meanwhile. */
export function planInWorker(problem: Problem, seed: number) {
  const percentDone = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  const worker = new Worker(workerUrl, { workerData: { problem, seed, percentDone } satisfies WorkerInput });
  return {
    plan: once(worker, 'message').then(([plan]) => plan as Plan),
    percentDone: () => Atomics.load(percentDone, 0),
  };
}
