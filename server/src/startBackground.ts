import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { jobRunner, runSweep, sweepsOf } from './services/background/runWork.ts';
import type { Sweep } from './types/area.ts';
import type { Wiring } from './types/wiring.ts';

const IDLE_PAUSE_MS = 2000;
const BUSY_PAUSE_MS = 50;

/** Runs jobs and sweeps. The returned function stops the sweeps, and closing the wiring stops the jobs. */
export async function startBackground({ deps, areas, beforeWork }: Wiring): Promise<() => Promise<void>> {
  const runJob = jobRunner(deps, areas);
  await deps.jobs.start(async (job) => {
    await beforeWork?.();
    await runJob(job);
  });

  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(Infinity, signal);
  async function keepSweeping(sweep: Sweep) {
    while (!signal.aborted) {
      await beforeWork?.().catch((err: unknown) => deps.log.warn({ err }, 'Could not read the clock'));
      const done = await runSweep(deps, sweep);
      await sleep(done > 0 ? BUSY_PAUSE_MS : IDLE_PAUSE_MS, undefined, { signal }).catch(() => {});
    }
  }
  // A loop for each, so that a slow vendor holds up only the sweep that waits for it.
  const loops = sweepsOf(areas).map(keepSweeping);

  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
