import type { MapTiles, Point } from '@lawn/domain/types/address';
import * as L from 'leaflet';
import type { Colors } from '../../../providers/theme/tokens';
import { fontFamily } from '../../../providers/theme/typography';
import { markSize, pinShape, type Mark, type Scene } from './mapScene';

/** Nothing that a user typed goes into this markup. */
const svgIcon = (size: L.PointTuple, viewBox: string, shapes: string, iconAnchor?: L.PointTuple) =>
  L.divIcon({
    className: '',
    iconSize: size,
    iconAnchor,
    html: `<svg aria-hidden="true" width="${size[0]}" height="${size[1]}" viewBox="${viewBox}" style="display:block">${shapes}</svg>`,
  });

function markIcon(mark: Mark, { surface, onPrimary }: Colors) {
  const { stop, color } = mark;
  const [fill, edge, ink] = stop?.done ? [surface, color, color] : [color, surface, onPrimary];
  const shapes = stop
    ? `<circle cx="13" cy="13" r="12" stroke-width="2" fill="${fill}" stroke="${edge}"/>
       <text x="13" y="17.5" font-size="12.5" font-weight="700" font-family='${fontFamily}' text-anchor="middle" fill="${ink}">${stop.number ?? ''}</text>`
    : `<rect x="2" y="2" width="22" height="22" rx="6" stroke-width="4" fill="${surface}" stroke="${color}"/>`;
  return svgIcon([markSize(mark), markSize(mark)], '0 0 26 26', shapes);
}

export function sceneLayer(scene: Scene, colors: Colors, onStopPress: (stopId: string) => void) {
  const drawn = (points: Point[], color: string, weight: number) =>
    L.polyline(points, { color, weight, interactive: false });
  // An edge sets a route off from the streets under it.
  const edges = scene.lines.map(({ points }) => drawn(points, colors.surface, 6.5));
  const lines = scene.lines.map(({ points, color }) => drawn(points, color, 3.5));
  const marks = scene.marks.map((mark) =>
    L.marker(mark, {
      icon: markIcon(mark, colors),
      title: mark.label,
      keyboard: false,
      zIndexOffset: mark.stop?.isSelected ? 1000 : 0,
    }).on('click', () => mark.stop && onStopPress(mark.stop.id)),
  );
  return L.layerGroup([...edges, ...lines, ...marks]);
}

export function pinLayer(pin: Point, { primary, surface }: Colors, draggable: boolean) {
  const { width, height, path, hole } = pinShape;
  const shapes = `<path d="${path}" fill="${primary}" stroke="${surface}" stroke-width="2"/>
    <circle cx="${hole.cx}" cy="${hole.cy}" r="${hole.r}" fill="${surface}"/>`;
  const icon = svgIcon([width, height], `0 0 ${width} ${height}`, shapes, [width / 2, height]);
  icon.options.className = 'map-pin';
  return L.marker(pin, { icon, draggable, autoPan: true, keyboard: false, interactive: draggable });
}

/** Tiles with no dark twin are inverted in dark mode, and their hues turned back. */
export function streetLayer({ url, darkUrl }: MapTiles, isDark: boolean) {
  const layer = L.tileLayer((isDark && darkUrl) || url, { maxZoom: 19 });
  return layer.on('add', () => {
    if (isDark && !darkUrl)
      layer.getContainer()!.style.filter = 'invert(1) hue-rotate(180deg) saturate(0.5) contrast(0.85)';
  });
}

/** Squares that move with the map, so that panning and zooming can be seen where there are no tiles. */
export function gridLayer({ divider }: Colors) {
  const Grid = L.GridLayer.extend({
    createTile() {
      const tile = document.createElement('div');
      tile.style.background = `linear-gradient(${divider} 1px, transparent 1px), linear-gradient(90deg, ${divider} 1px, transparent 1px)`;
      tile.style.backgroundSize = '32px 32px';
      tile.style.mixBlendMode = 'normal';
      return tile;
    },
  });
  return (new Grid() as L.GridLayer).setZIndex(0);
}
