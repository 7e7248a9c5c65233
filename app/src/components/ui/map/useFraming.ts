import type { Point } from '@lawn/domain/types/address';
import { useState } from 'react';
import { tidyPoint, type CanvasProps } from './mapScene';
import { viewOf } from './mapView';

const same = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/**
 * The view to show, which keeps its identity until there is something new to look at. A refresh of the same stops,
 * or a pin placed on the map itself, must not undo the user's own panning and zooming.
 */
export function useFraming({ scene, pin, near, onPinChange }: CanvasProps) {
  const wanted = viewOf(pin ? [...scene.marks, pin] : scene.marks, near);
  const [view, setView] = useState(wanted);
  const [placedHere, setPlacedHere] = useState<Point[]>([]);
  const isOwnPin = placedHere.some((point) => point.lat === pin?.lat && point.lng === pin.lng);
  if (!isOwnPin && !same(view, wanted)) setView(wanted);

  const placePin = (lat: number, lng: number) => {
    const point = tidyPoint(lat, lng);
    // The pin before it is kept too, since the new one may take a render to come back.
    setPlacedHere([pin ?? point, point]);
    onPinChange?.(point);
  };
  return { view, placePin };
}
