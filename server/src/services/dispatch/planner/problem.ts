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
  /** To be done as soon as possible. */
  urgent?: boolean;
  /** Preferred where that costs little. */
  usualMowerId?: string;
  /** No other Mower may have it. */
  onlyMowerId?: string;
  /** Stays with the Mower and day that `routes` gives it, even if that day is overfull or a day off. */
  pinned?: boolean;
};

export type Route = { mowerId: string; day: Day; jobIds: string[] };

export type Problem = {
  days: Day[];
  mowers: PlanMower[];
  jobs: PlanJob[];
  /** The plan as it stands. */
  routes?: Route[];
};

export type Plan = { routes: Route[]; unplanned: string[]; driveMinutes: number };
