import type { MowerRoute } from '@lawn/domain/types/dispatch';
import type { Day, Page } from '@lawn/domain/types/fields';
import type { Job } from '@lawn/domain/types/order';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';

const inViewPollMs = 10_000;

export const useJobs = (pollMs = inViewPollMs) => usePagedQuery('GET /jobs', { pollMs });

/** Today's, unless a day is named. */
export const useMowerRoute = (day?: Day, pollMs = inViewPollMs) =>
  useApiQuery('GET /route', { query: { day }, pollMs });

/**
 * A job from the newest cached list that was fetched after `sinceMs`. Offline, a list may hold the only copy of
 * the job, or a newer gate code than the job's own copy.
 */
export function useListedJob(id: string, sinceMs: number): Job | undefined {
  const cache = useQueryClient().getQueryCache();
  const jobsIn = (list: MowerRoute | InfiniteData<Page<Job>>) =>
    'stops' in list ? list.stops : list.pages.flatMap((page) => page.items);
  return ['/route', '/jobs']
    .flatMap((path) => cache.findAll({ queryKey: [path] }).map(({ state }) => state))
    .filter(({ dataUpdatedAt }) => dataUpdatedAt > sinceMs)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)
    .flatMap(({ data }) => jobsIn(data as Parameters<typeof jobsIn>[0]))
    .find((job) => job.id === id);
}
