import { useMemo } from 'react';
import { apiRoot } from '../../services/apiRoot';
import { useApiQuery } from '../api/useApiQuery';

/** In development the app and the server are on different ports. */
const inFull = (url: string) => (url.startsWith('/') ? apiRoot.replace(/\/api$/, '') + url : url);

/** Null where the company has turned them off, and undefined until that is known. */
export function useMapTiles() {
  const tiles = useApiQuery('GET /map-tiles', { pollMs: false, staleMs: 3_600_000 }).data?.tiles;
  return useMemo(
    () => tiles && { ...tiles, url: inFull(tiles.url), darkUrl: tiles.darkUrl && inFull(tiles.darkUrl) },
    [tiles],
  );
}
