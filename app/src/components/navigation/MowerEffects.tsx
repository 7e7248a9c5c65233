import { useJobs, useMowerRoute } from '../../providers/queries/useJobs';
import { useMowerWork } from '../../providers/work/useMowerWork';

const outOfViewPollMs = 60_000;

/** Both lists are kept fresh whichever is in view, since the signal may be gone when the other is opened. */
export function MowerEffects() {
  useMowerWork();
  useJobs(outOfViewPollMs);
  useMowerRoute(undefined, outOfViewPollMs);
  return null;
}
