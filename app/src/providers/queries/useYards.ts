import type { Forecast } from '@lawn/domain/types/dispatch';
import type { Page } from '@lawn/domain/types/fields';
import type { Yard, YardChange, YardInput, YardUse } from '@lawn/domain/types/yard';
import type { Availability } from '@lawn/domain/types/workdays';
import { useEffect } from 'react';
import { useApiQuery } from '../api/useApiQuery';
import { useWrite } from '../api/useWrite';

const refresh = ['/yards'];

/** All of them: an account's yards fit on one page. */
export const useYards = () => useApiQuery<Page<Yard>>('/yards');

export const useYard = (id: string) => useYards().data?.items.find((yard) => yard.id === id);

export const useHasOpenOrder = (yardId: string | undefined) =>
  useApiQuery<YardUse>(yardId ? `/yards/${yardId}/use` : null, { staleMs: 0 }).data?.hasOpenOrder ?? false;

export const useAddYard = () => useWrite<YardInput, Yard>((body) => ({ path: '/yards', body }), { refresh });

export const useChangeYard = (id: string) =>
  useWrite<YardChange, Yard>((body) => ({ method: 'PATCH', path: `/yards/${id}`, body }), { refresh });

export const useDeleteYard = (id: string) =>
  useWrite(() => ({ method: 'DELETE', path: `/yards/${id}` }), { quiet: true });

/** Which coming days have a Mower with room. Undefined until that is known. */
export const useAvailability = (yardId: string, workMinutes: number) =>
  useApiQuery<Availability>(`/yards/${yardId}/availability?minutes=${workMinutes}`, {
    pollMs: 60_000,
    persist: false,
  }).data?.days;

const firstForecastMs = 2500;

/** A forecast is advice: with none, or with a failure, this is undefined or empty and nothing waits. */
export function useRainChances(yardId: string) {
  const { data, refetch } = useApiQuery<Forecast>(`/yards/${yardId}/forecast`, {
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
