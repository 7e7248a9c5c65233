import type { Point } from '@lawn/domain/types/address';
import { Image, Platform } from 'react-native';

type Props = {
  url: string;
  centre: Point;
  pointsPerLngDegree: number;
  width: number;
  height: number;
  onLoad: () => void;
  onError: () => void;
};

// OpenStreetMap refuses an app that does not name itself. A browser sends its site instead.
const headers = Platform.OS === 'web' ? undefined : { 'User-Agent': 'OnDemandLawnCare' };

/** The tiles that cover a view, in rows and columns of the web's Mercator map. */
export function PlainTiles({ url, centre, pointsPerLngDegree, width, height, onLoad, onError }: Props) {
  const worldPoints = pointsPerLngDegree * 360;
  const zoom = Math.max(0, Math.min(Math.round(Math.log2(worldPoints / 256)), 19));
  const side = worldPoints / 2 ** zoom;
  const left = (centre.lng / 360 + 0.5) * worldPoints - width / 2;
  const top =
    (0.5 - Math.asinh(Math.tan((centre.lat * Math.PI) / 180)) / (2 * Math.PI)) * worldPoints - height / 2;
  const covering = (from: number, length: number) =>
    Array.from({ length: Math.ceil(length / side) + 1 }, (_, step) => Math.floor(from / side) + step).filter(
      (index) => index >= 0 && index < 2 ** zoom && index * side < from + length,
    );

  return covering(top, height).flatMap((row) =>
    covering(left, width).map((column) => {
      const parts: Record<string, string | number> = { s: 'a', z: zoom, x: column, y: row };
      const uri = url.replace(/\{(\w)\}/g, (_, name: string) => String(parts[name] ?? ''));
      return (
        <Image
          key={uri}
          aria-hidden
          source={{ uri, headers }}
          onLoad={onLoad}
          onError={onError}
          style={{
            position: 'absolute',
            left: column * side - left,
            top: row * side - top,
            width: side,
            height: side,
          }}
        />
      );
    }),
  );
}
