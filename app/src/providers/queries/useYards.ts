import { useEffect } from 'react';
import { useApiQuery } from '../api/useApiQuery';
import { useWrite } from '../api/useWrite';

const refresh = ['GET /yards'] as const;

/** All of them: an account's yards fit on one page. */
export const useYards = () => useApiQuery('GET /yards');

export const useYard = (id: string) => useYards().data?.items.find((yard) => yard.id === id);

export const useHasOpenOrder = (yardId: string | undefined) =>
  useApiQuery('GET /yards/:id/use', { params: yardId ? { id: yardId } : null, staleMs: 0 }).data
    ?.hasOpenOrder ?? false;

export const useAddYard = () => useWrite('POST /yards', { refresh });

export const useChangeYard = (id: string) => useWrite('PATCH /yards/:id', { params: { id }, refresh });

export const useDeleteYard = (id: string) => useWrite('DELETE /yards/:id', { params: { id }, quiet: true });

/** Which coming days have a Mower with room. Undefined until that is known. */
export const useAvailability = (yardId: string, workMinutes: number, services: string[]) =>
  useApiQuery('GET /yards/:id/availability', {
    params: { id: yardId },
    query: { minutes: workMinutes, services: services.join() },
    pollMs: 60_000,
    persist: false,
  }).data?.days;

const firstForecastMs = 2500;

/** A forecast is advice: with none, or with a failure, this is undefined or empty and nothing waits. */
export function useRainChances(yardId: string) {
  const { data, refetch } = useApiQuery('GET /yards/:id/forecast', {
    params: { id: yardId },
    pollMs: false,
    staleMs: 600_000,
  });
  const isEmpty = data !== undefined && Object.keys(data.rainChances).length === 0;
  // The first to ask about an area sets the server fetching its forecast.
  useEffect(() => {
    if (!isEmpty) return;
    const timer = setTimeout(() => void refetch(), firstForecastMs);
    return () => clearTimeout(timer);
  }, [isEmpty, refetch]);
  return data?.rainChances;
}
