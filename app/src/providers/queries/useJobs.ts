import type { MowerRoute } from '@lawn/domain/types/dispatch';
import type { Day, Page } from '@lawn/domain/types/fields';
import type { Job } from '@lawn/domain/types/order';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';

const pollMs = 10_000;

export const useJobs = () => usePagedQuery<Job>('/jobs', { pollMs });

/** Today's, unless a day is named. */
export const useMowerRoute = (day?: Day) => useApiQuery<MowerRoute>('/route', { query: { day }, pollMs });

/** A job as the lists last showed it, so that one never opened can still be read offline. */
export function useListedJob(id: string): Job | undefined {
  const client = useQueryClient();
  const listed = client
    .getQueriesData<InfiniteData<Page<Job>>>({ queryKey: ['/jobs'] })
    .flatMap(([, jobs]) => jobs?.pages.flatMap((page) => page.items) ?? []);
  const stops = client
    .getQueriesData<MowerRoute>({ queryKey: ['/route'] })
    .flatMap(([, route]) => route?.stops ?? []);
  return [...stops, ...listed].find((job) => job.id === id);
}
