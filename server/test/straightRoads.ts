import type { RoadNetwork } from '../src/types/roads.ts';

const metresPerDegree = 111_195;
const metresPerSecond = 8;

/** A network in which every place is on a road, and every road is straight. */
export const straightRoads: RoadNetwork = {
  nearestRoad: (point) => ({ point, metres: 0 }),
  drive(from, to) {
    const east = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
    const metres = Math.hypot(to.lat - from.lat, east) * metresPerDegree;
    return { seconds: metres / metresPerSecond, metres, line: [from, to] };
  },
};
