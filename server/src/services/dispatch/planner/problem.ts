import type { Point } from '@lawn/domain/types/address';
import type { Day } from '@lawn/domain/types/fields';

export type PlanMower = {
  id: string;
  /** The base. Left out where it is not known. */
  lat?: number;
  lng?: number;
  minutesPerDay: number;
  daysOff?: Day[];
};

export type PlanJob = {
  id: string;
  lat: number;
  lng: number;
  minutes: number;
  earliest: Day;
  serviceBy: Day;
  /** Never used. */
  avoidDays?: Day[];
  /** Used only where no dry day has room. */
  wetDays?: Day[];
  /** Chosen over the job's other days, unless it is wet or full. */
  preferredDay?: Day;
  /** To be done as soon as possible. */
  urgent?: boolean;
  /** Preferred where that costs little. */
  usualMowerId?: string;
  /** No other Mower may have it. */
  onlyMowerId?: string;
  /** Only these Mowers can do its services. A pinned job stays where it is regardless. */
  ableMowerIds?: string[] | null;
  /** Stays with the Mower and day that `routes` gives it, even if that day is overfull or a day off. */
  pinned?: boolean;
  /** Pinned, and stays in the order that `routes` gives it among other such jobs. The rest may go between them. */
  keepsOrder?: boolean;
};

export type Route = { mowerId: string; day: Day; jobIds: string[] };

/**
 * The legs whose time on the roads is known: usually those to near neighbours and bases. From each place, the
 * drive to the place at position `to[n]` in this list takes `seconds[n]`. Yards and bases find theirs by exact coordinates.
 */
export type RoadTimes = (Point & { to: ArrayLike<number>; seconds: ArrayLike<number> })[];

export type Problem = {
  days: Day[];
  mowers: PlanMower[];
  jobs: PlanJob[];
  /** The plan as it stands. */
  routes?: Route[];
  /** Every leg's time. Rows (from) and columns (to) are the Mowers and then the jobs. */
  driveSeconds?: number[][];
  /** Some legs' times. With these, even an empty list, the other legs get the server's estimate. */
  roadTimes?: RoadTimes;
};

export type Plan = { routes: Route[]; unplanned: string[]; driveMinutes: number };
