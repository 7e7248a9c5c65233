import { useEffect, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { useIsInView } from '../../../providers/navigation/useIsInView';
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
  return Canvas ? <Canvas {...props} /> : <View style={{ height: props.height }} />;
}
