import type { MowerRoute } from '@lawn/domain/types/dispatch';
import type { Job } from '@lawn/domain/types/order';
import { useDoneMarks } from '../../../providers/work/useWorkDrafts';
import type { DoneMark } from '../../../services/work/workDrafts';

export type RouteSoFar = MowerRoute & { marked: { job: Job; done: DoneMark }[]; doneCount: number };

/** Takes the stops that were marked done with no signal out of those left, so that the route moves on. */
export function useRouteSoFar() {
  const markOf = useDoneMarks();
  return (route: MowerRoute): RouteSoFar => {
    const marked = route.stops
      .flatMap((job) => {
        const done = markOf(job.id);
        return done ? { job, done } : [];
      })
      .sort((a, b) => a.done.atMs - b.done.atMs);
    const stops = route.stops.filter(({ id }) => !markOf(id));
    return { ...route, stops, marked, doneCount: route.finished.length + marked.length };
  };
}
