import type { Board, MoveOptions, RainOut, RainOutSummary, Replan } from '@lawn/domain/types/dispatch';
import type { Day } from '@lawn/domain/types/fields';
import { useApiQuery } from '../api/useApiQuery';
import { useWrite } from '../api/useWrite';

export const useBoard = (day: Day | undefined) =>
  useApiQuery<Board>('/board', { query: { day }, pollMs: 5000, keepPrevious: true });

export const useMoveOptions = (orderId: string) =>
  useApiQuery<MoveOptions>(`/orders/${orderId}/move-options`, { staleMs: 0, persist: false });

/** Asked often while somebody is watching one run. */
export const useReplan = (isWatched: boolean) =>
  useApiQuery<Replan>('/replan', { pollMs: isWatched ? 500 : 5000 });

export const useStartReplan = () => useWrite<void, Replan>(() => ({ path: '/replan' }), { store: '/replan' });

export const useRainOutPreview = (day: Day) =>
  useApiQuery<RainOutSummary>(`/rain-outs/${day}`, { staleMs: 0, persist: false });

export const useRainOut = (day: Day) =>
  useWrite<RainOut, RainOutSummary>((body) => ({ path: `/rain-outs/${day}`, body }));

export const useReopenDay = (day: Day) => useWrite(() => ({ method: 'DELETE', path: `/rain-outs/${day}` }));
