import { useEffect, useState, type ComponentType } from 'react';
import { useIsInView } from '../../../providers/navigation/useIsInView';
import { Box } from '../base/Box';
import type { CanvasProps } from './mapScene';
import { PlainCanvas } from './PlainCanvas';

/** Leaflet follows its screen's first frame. If it cannot be fetched, as offline, the plain map stands in. */
export function MapCanvas(props: CanvasProps) {
  const [Canvas, setCanvas] = useState<ComponentType<CanvasProps>>();
  const isInView = useIsInView();
  useEffect(() => {
    if (!isInView) return;
    import('./LeafletCanvas').then(
      ({ LeafletCanvas }) => setCanvas(() => LeafletCanvas),
      () => setCanvas(() => PlainCanvas),
    );
  }, [isInView]);
  return Canvas ? <Canvas {...props} /> : <Box style={{ height: props.height }} />;
}
