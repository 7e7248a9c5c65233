import type { Point } from '@lawn/domain/types/address';

type MapStop = Point & { id: string; number?: number; label?: string; done?: boolean };

export type MapRoute = {
  id: string;
  label?: string;
  color?: string;
  base?: Point | null;
  stops: MapStop[];
  /** The whole drive, along the streets. Without it, straight lines join the stops. */
  line?: Point[] | null;
};

export type MapProps = {
  /** What the map shows, for screen readers. */
  label: string;
  pin?: Point | null;
  /** Lets a tap or a drag place the pin. */
  onPinChange?: (point: Point) => void;
  routes?: MapRoute[];
  selectedStopId?: string | null;
  onStopPress?: (stopId: string) => void;
  /** Where to look while there is nothing to show. */
  near?: Point | null;
  height?: number;
};

export type Mark = Point & {
  key: string;
  color: string;
  label?: string;
  /** Null for a base. */
  stop: (MapStop & { isSelected: boolean }) | null;
};

export type Scene = { marks: Mark[]; lines: { key: string; color: string; points: Point[] }[] };

/** What each kind of map is given to draw. */
export type CanvasProps = Pick<MapProps, 'label' | 'pin' | 'onPinChange' | 'onStopPress' | 'near'> & {
  scene: Scene;
  height: number;
};

export function sceneOf(routes: MapRoute[], palette: string[], selectedStopId?: string | null): Scene {
  const scene: Scene = { marks: [], lines: [] };
  routes.forEach(({ id, label, base, stops, line, color: ownColor }, index) => {
    const color = ownColor ?? palette[index % palette.length] ?? '';
    if (base) scene.marks.push({ ...base, key: `base ${id}`, color, label, stop: null });
    for (const stop of stops) {
      const isSelected = stop.id === selectedStopId;
      scene.marks.push({ ...stop, key: stop.id, color, stop: { ...stop, isSelected } });
    }
    const points = line ?? (base ? [base, ...stops, base] : stops);
    if (stops.length > 0 && points.length > 1) scene.lines.push({ key: id, color, points });
  });
  return scene;
}

/** A bare ground needs little room, except where a pin is to be placed on it. */
export const heightWithoutStreets = ({ height, scene, onPinChange }: CanvasProps) =>
  onPinChange ? height : Math.min(height, scene.marks.length > 0 ? 220 : 116);

export const markSize = ({ stop }: Mark) => (stop ? (stop.isSelected ? 36 : 26) : 18);

/** Six decimals are about four inches. A map that has been panned around the world gives longitudes past 180. */
export const tidyPoint = (lat: number, lng: number): Point => ({
  lat: Number(lat.toFixed(6)),
  lng: Number((((((lng + 180) % 360) + 360) % 360) - 180).toFixed(6)),
});

export const pinShape = {
  width: 36,
  height: 46,
  path: 'M18 44.5C8 32 2 25.5 2 17.5a16 16 0 1 1 32 0c0 8-6 14.5-16 27z',
  hole: { cx: 18, cy: 17.5, r: 6 },
};
