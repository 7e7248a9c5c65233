import type { Area } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import type { Job } from '../../types/jobs.ts';

type Handler = (deps: Deps, payload: Job['payload']) => Promise<void>;

export const jobRunner = (deps: Deps, areas: Area[]) => async (job: Job) => {
  for (const area of areas) await (area.jobs?.[job.name] as Handler | undefined)?.(deps, job.payload);
};

/** One pass of every sweep, which returns how much was done. One that fails does not hold up the others. */
export async function runSweeps(deps: Deps, areas: Area[]) {
  let done = 0;
  for (const sweep of areas.flatMap((area) => area.sweeps ?? [])) {
    try {
      done += await sweep(deps);
    } catch (err) {
      deps.log.error({ err, sweep: sweep.name }, 'Sweep failed');
    }
  }
  return done;
}

const mostPasses = 500;

/** Sweeps and runs jobs until nothing more is due. */
export async function runDueWork(deps: Deps, areas: Area[]) {
  for (let pass = 0; pass < mostPasses; pass++) {
    const done = (await deps.jobs.drain(jobRunner(deps, areas))) + (await runSweeps(deps, areas));
    if (done === 0) return;
  }
  throw new Error(`Work was still due after ${mostPasses} passes: some sweep does not move its deadline`);
}
