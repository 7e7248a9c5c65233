import type { Day } from '@lawn/domain/types/fields';
import { useApiQuery } from '../api/useApiQuery';
import { useWrite } from '../api/useWrite';

export const useBoard = (day: Day | undefined) =>
  useApiQuery('GET /board', { query: { day }, pollMs: 5000, keepPrevious: true });

export const useMoveOptions = (orderId: string) =>
  useApiQuery('GET /orders/:id/move-options', { params: { id: orderId }, staleMs: 0, persist: false });

/** Asked often while somebody is watching one run. */
export const useReplan = (isWatched: boolean) =>
  useApiQuery('GET /replan', { pollMs: isWatched ? 500 : 5000 });

export const useStartReplan = () => useWrite('POST /replan', { store: 'GET /replan' });

export const useRainOutPreview = (day: Day) =>
  useApiQuery('GET /rain-outs/:day', { params: { day }, staleMs: 0, persist: false });

export const useRainOut = (day: Day) => useWrite('POST /rain-outs/:day', { params: { day } });

export const useReopenDay = (day: Day) => useWrite('DELETE /rain-outs/:day', { params: { day } });
