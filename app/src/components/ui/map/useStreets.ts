import { useCallback, useState } from 'react';
import { useMapTiles } from '../../../providers/queries/useMapTiles';
import { heightWithoutStreets, type CanvasProps } from './mapScene';

/** The tiles to draw, and the map's height. Once one has come that holds, so a patchy signal moves nothing. */
export function useStreets(props: CanvasProps) {
  const tiles = useMapTiles();
  const [outcome, setOutcome] = useState<'shown' | 'failed'>();
  const hasFailed = outcome === 'failed';
  return {
    tiles,
    hasFailed,
    height: tiles === null || hasFailed ? heightWithoutStreets(props) : props.height,
    noteShown: useCallback(() => setOutcome('shown'), []),
    noteFailed: useCallback(() => setOutcome((soFar) => soFar ?? 'failed'), []),
  };
}
