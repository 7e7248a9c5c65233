import type { Point } from '@lawn/domain/types/address';
import { z } from 'zod';
import type { Roads } from '../../types/roads.ts';

/** OSRM answers from the nearest road however far away that is, so a place beyond this counts as off the map. */
const furthestFromRoadMetres = 500;

const waypointsSchema = z.array(z.object({ distance: z.number() }));
const secondsSchema = z.number().min(0).transform(Math.round);

const tableSchema = z.object({
  sources: waypointsSchema,
  destinations: waypointsSchema,
  durations: z.array(z.array(secondsSchema.nullable())),
});

const routeSchema = z.object({
  waypoints: waypointsSchema,
  routes: z.array(z.object({ duration: secondsSchema, geometry: z.string() })),
});

const refusalSchema = z.object({ code: z.string() });

const isOnMap = ({ distance }: { distance: number }) => distance <= furthestFromRoadMetres;

/** Times and lines from an OSRM server with the car profile. */
export function osrmRoads({ url, timeoutMs = 10_000 }: { url: string; timeoutMs?: number }): Roads {
  /** Null where OSRM finds no way through. No error names a coordinate, since errors are logged. */
  async function get(service: 'table' | 'route', points: Point[], options: string): Promise<unknown> {
    const coordinates = points.map(({ lat, lng }) => `${lng.toFixed(6)},${lat.toFixed(6)}`).join(';');
    const reply = await fetch(
      `${url.replace(/\/$/, '')}/${service}/v1/driving/${coordinates}?${options}&generate_hints=false`,
      { signal: AbortSignal.timeout(timeoutMs) },
    );
    if (reply.ok) return reply.json();
    const code = refusalSchema.safeParse(await reply.json().catch(() => null)).data?.code;
    if (code === 'NoRoute') return null;
    throw new Error(`OSRM answered ${reply.status} ${code ?? reply.statusText}`);
  }

  return {
    async timesAround(place, others) {
      // A table needs two places, even where only the first is of interest.
      const points = [place, ...(others.length > 0 ? others : [place])];
      const out = tableSchema.parse(await get('table', points, 'sources=0'));
      if (!out.sources.every(isOnMap)) return null;
      const home = tableSchema.parse(await get('table', points, 'destinations=0'));
      return others.map((_, index) => {
        const waypoint = out.destinations[index + 1];
        const there = out.durations[0]?.[index + 1];
        const back = home.durations[index + 1]?.[0];
        if (!waypoint || there === undefined || back === undefined)
          throw new Error("OSRM's table is too short");
        return isOnMap(waypoint) ? { there, back } : null;
      });
    },

    async drive(from, to) {
      const reply = routeSchema
        .nullable()
        .parse(await get('route', [from, to], 'overview=simplified&geometries=polyline'));
      const route = reply?.routes[0];
      return route && reply.waypoints.every(isOnMap)
        ? { seconds: route.duration, line: route.geometry }
        : null;
    },
  };
}
