import type { MapTiles } from '@lawn/domain/types/address';
import { useApiQuery } from '../api/useApiQuery';

export const useMapTiles = () =>
  useApiQuery<MapTiles>('/map-tiles', { pollMs: false, staleMs: 3_600_000 }).data?.tiles ?? null;
