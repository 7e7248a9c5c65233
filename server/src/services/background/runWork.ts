import type { Area, Sweep } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import type { Job } from '../../types/jobs.ts';

type Handler = (deps: Deps, payload: Job['payload']) => Promise<void>;

export const jobRunner = (deps: Deps, areas: Area[]) => async (job: Job) => {
  for (const area of areas) await (area.jobs?.[job.name] as Handler | undefined)?.(deps, job.payload);
};

const runningByServer = new WeakMap<Deps, Set<Promise<number>>>();

export const sweepsOf = (areas: Area[]) => areas.flatMap((area) => area.sweeps ?? []);

/** One pass of a sweep, which returns how much was done. A fault is logged, and counts as nothing done. */
export function runSweep(deps: Deps, sweep: Sweep) {
  const running = runningByServer.get(deps) ?? new Set();
  const pass: Promise<number> = sweep(deps)
    .catch((err: unknown) => {
      deps.log.error({ err, sweep: sweep.name }, 'Sweep failed');
      return 0;
    })
    .finally(() => running.delete(pass));
  runningByServer.set(deps, running.add(pass));
  return pass;
}

/** One pass of every sweep, in a fixed order, for a caller that waits for them all and wants a repeatable result. */
export async function runSweeps(deps: Deps, areas: Area[]) {
  let done = 0;
  for (const sweep of sweepsOf(areas)) done += await runSweep(deps, sweep);
  return done;
}

/** Waits for the passes that this server is in the middle of, and says whether any did something. */
export const finishRunningSweeps = async (deps: Deps) =>
  (await Promise.all([...(runningByServer.get(deps) ?? [])])).some((done) => done > 0);

const mostPasses = 500;

/** Sweeps and runs jobs until nothing more is due. */
export async function runDueWork(deps: Deps, areas: Area[]) {
  for (let pass = 0; pass < mostPasses; pass++) {
    const done = (await deps.jobs.drain(jobRunner(deps, areas))) + (await runSweeps(deps, areas));
    if (done === 0) return;
  }
  throw new Error(`Work was still due after ${mostPasses} passes: some sweep does not move its deadline`);
}
