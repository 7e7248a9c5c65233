import type { Point } from '@lawn/domain/types/address';
import { useEffect, useMemo, useRef } from 'react';
import MapView, { Marker, Polyline, type LatLng } from 'react-native-maps';
import { useColors } from '../../../providers/theme/useColors';
import { MarkArt } from './MarkArt';
import type { CanvasProps } from './mapScene';
import { useFraming } from './useFraming';

const margin = 1.35;
const middle = { x: 0.5, y: 0.5 };

const coordinateOf = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

/** Apple's map on iOS and Google's on Android. */
export function NativeCanvas(props: CanvasProps) {
  const { scene, pin, label, height, onPinChange, onStopPress } = props;
  const { view, placePin } = useFraming(props);
  const { primary } = useColors();
  const map = useRef<MapView>(null);
  const region = useMemo(
    () => ({
      ...coordinateOf(view),
      latitudeDelta: view.latSpan * margin,
      longitudeDelta: view.lngSpan * margin,
    }),
    [view],
  );
  useEffect(() => map.current?.animateToRegion(region), [region]);

  const placeAt = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    placePin(coordinate.latitude, coordinate.longitude);

  return (
    <MapView
      ref={map}
      aria-label={label}
      style={{ height }}
      initialRegion={region}
      // People know their own lawn best from above.
      mapType={onPinChange ? 'hybrid' : 'standard'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Drag events have failed on Android, so a tap places the pin too.
      onPress={onPinChange && placeAt}
    >
      {scene.lines.map(({ key, color, points }) => (
        <Polyline key={key} coordinates={points.map(coordinateOf)} strokeColor={color} strokeWidth={3} />
      ))}
      {scene.marks.map((mark) => (
        <Marker
          key={mark.key}
          coordinate={coordinateOf(mark)}
          anchor={middle}
          title={mark.label}
          zIndex={mark.stop?.isSelected ? 1 : 0}
          onPress={() => mark.stop && onStopPress?.(mark.stop.id)}
        >
          <MarkArt mark={mark} />
        </Marker>
      ))}
      {pin && (
        <Marker
          coordinate={coordinateOf(pin)}
          pinColor={primary}
          draggable={Boolean(onPinChange)}
          onDragEnd={placeAt}
        />
      )}
    </MapView>
  );
}
