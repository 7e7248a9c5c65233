import type { Area } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import type { Job } from '../../types/jobs.ts';

type Handler = (deps: Deps, payload: Job['payload']) => Promise<void>;

export const jobRunner = (deps: Deps, areas: Area[]) => async (job: Job) => {
  for (const area of areas) await (area.jobs?.[job.name] as Handler | undefined)?.(deps, job.payload);
};

async function sweepEach(deps: Deps, areas: Area[]) {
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

const passesByServer = new WeakMap<Deps, Set<Promise<number>>>();

/** One pass of every sweep, which returns how much was done. One that fails does not hold up the others. */
export function runSweeps(deps: Deps, areas: Area[]) {
  const passes = passesByServer.get(deps) ?? new Set();
  const pass: Promise<number> = sweepEach(deps, areas).finally(() => passes.delete(pass));
  passesByServer.set(deps, passes.add(pass));
  return pass;
}

/** Waits for the passes that this server is in the middle of, and says whether any did something. */
export const finishRunningSweeps = async (deps: Deps) =>
  (await Promise.all([...(passesByServer.get(deps) ?? [])])).some((done) => done > 0);

const mostPasses = 500;

/** Sweeps and runs jobs until nothing more is due. */
export async function runDueWork(deps: Deps, areas: Area[]) {
  for (let pass = 0; pass < mostPasses; pass++) {
    const done = (await deps.jobs.drain(jobRunner(deps, areas))) + (await runSweeps(deps, areas));
    if (done === 0) return;
  }
  throw new Error(`Work was still due after ${mostPasses} passes: some sweep does not move its deadline`);
}
