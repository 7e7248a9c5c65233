import { useEffect, useState, type ComponentType } from 'react';
import type { CanvasProps } from './mapScene';
import { PlainCanvas } from './PlainCanvas';
import { View } from 'react-native';

let loaded: ComponentType<CanvasProps> | undefined;

/** Leaflet is fetched when a map is first shown. If that fails, as it does offline, the plain map stands in. */
export function MapCanvas(props: CanvasProps) {
  const [Canvas, setCanvas] = useState(() => loaded);
  useEffect(() => {
    import('./LeafletCanvas').then(
      ({ LeafletCanvas }) => setCanvas(() => (loaded = LeafletCanvas)),
      () => setCanvas(() => PlainCanvas),
    );
  }, []);
  return Canvas ? <Canvas {...props} /> : <View style={{ height: props.height }} />;
}
