import { useApiQuery } from '../api/useApiQuery';

export const useMapTiles = () =>
  useApiQuery('GET /map-tiles', { pollMs: false, staleMs: 3_600_000 }).data?.tiles ?? null;
