import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useColorScheme, View } from 'react-native';
import { useIsInView } from '../../../providers/navigation/useIsInView';
import { useColors } from '../../../providers/theme/useColors';
import { gridLayer, pinLayer, sceneLayer, streetLayer } from './leafletLayers';
import type { CanvasProps } from './mapScene';
import type { MapView } from './mapView';
import { TileCredit } from './TileCredit';
import { useFraming } from './useFraming';
import { useStreets } from './useStreets';
import { ZoomButtons } from './ZoomButtons';

const options: L.MapOptions = {
  zoomControl: false,
  attributionControl: false,
  // The wheel belongs to the page that the map lies in.
  scrollWheelZoom: false,
  zoomSnap: 0.25,
  minZoom: 2,
  maxZoom: 19,
  // A zoom that ends after its screen has closed throws.
  zoomAnimation: false,
};

function show(map: L.Map, { lat, lng, latSpan, lngSpan }: MapView) {
  const bounds = L.latLngBounds(
    [lat - latSpan / 2, lng - lngSpan / 2],
    [lat + latSpan / 2, lng + lngSpan / 2],
  );
  // The wider margin is for the zoom buttons.
  map
    .invalidateSize()
    .fitBounds(bounds, { paddingTopLeft: [40, 24], paddingBottomRight: [84, 24], animate: false });
}

const added = (map: L.Map | null, layer: L.Layer) => {
  map?.addLayer(layer);
  return () => void layer.remove();
};

export function LeafletCanvas(props: CanvasProps) {
  const { scene, pin, label, onPinChange, onStopPress } = props;
  const { view, placePin } = useFraming(props);
  const colors = useColors();
  const { tiles, height, hasFailed, noteShown, noteFailed } = useStreets(props);
  const isInView = useIsInView();
  const [map, setMap] = useState<L.Map | null>(null);
  const [width, setWidth] = useState(0);
  const isPlacing = onPinChange !== undefined;
  const isDark = useColorScheme() === 'dark';
  const isLaidOut = width > 0;

  const attach = useCallback((element: HTMLDivElement) => {
    const made = L.map(element, options).setView([0, 0], 2);
    setMap(made);
    return () => void made.remove();
  }, []);

  const placeAt = useEffectEvent(({ lat, lng }: L.LatLng) => isPlacing && placePin(lat, lng));
  const pressStop = useEffectEvent((stopId: string) => onStopPress?.(stopId));

  useEffect(() => {
    map?.on('click', (event) => placeAt(event.latlng));
    // With a keyboard, the arrows move the map and Enter drops the pin in its middle.
    map?.on('keypress', (event) => event.originalEvent.key === 'Enter' && placeAt(map.getCenter()));
  }, [map]);
  useEffect(() => {
    if (map && isInView && width > 0) show(map, view);
  }, [map, view, width, height, isInView]);
  useEffect(() => added(map, gridLayer(colors)), [map, colors]);
  useEffect(() => {
    if (!tiles || !isLaidOut) return;
    // `load` follows the last tile, whether or not any came.
    const layer = streetLayer(tiles, isDark).on('tileload', noteShown).on('load', noteFailed);
    return added(map, layer);
  }, [map, tiles, isDark, isLaidOut, noteShown, noteFailed]);
  useEffect(
    () =>
      added(
        map,
        sceneLayer(scene, colors, (stopId) => pressStop(stopId)),
      ),
    [map, scene, colors],
  );

  const { lat, lng } = pin ?? {};
  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    const marker = pinLayer({ lat, lng }, colors, isPlacing).on('dragend', () => placeAt(marker.getLatLng()));
    return added(map, marker);
  }, [map, lat, lng, colors, isPlacing]);

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <div
        ref={attach}
        role="group"
        aria-label={label}
        style={{ height, zIndex: 0, background: colors.sunken, outlineOffset: -3 }}
      />
      <ZoomButtons onZoom={(steps) => map?.setView(pin ?? map.getCenter(), map.getZoom() + steps)} />
      {tiles && <TileCredit tiles={tiles} hasFailed={hasFailed} />}
    </View>
  );
}
