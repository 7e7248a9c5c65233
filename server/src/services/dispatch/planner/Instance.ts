/**
 * A routing problem in numbers. A shift is one Mower's day. Jobs are the nodes from 0, and each shift's base
 * is the node `jobCount + shift`.
 */
export type Instance = {
  jobCount: number;
  shiftCount: number;
  dayCount: number;
  /** May differ from the way back. */
  distance: (from: number, to: number) => number;
  /** Between two jobs. It is quick to work out, and good enough to tell near from far. */
  roughDistance: (from: number, to: number) => number;
  /** How much of a shift's limit each job takes. */
  jobSize: Float64Array;
  /** 1 where driving counts against a shift's limit, as minutes do. 0 where only the jobs do, as cargo does. */
  drivingWeight: 0 | 1;
  shiftLimit: Float64Array;
  /** Ascending. */
  shiftDay: Int32Array;
  shiftMower: Int32Array;
  /** At `job * dayCount + day`: what doing the job on that day costs beyond its driving. Infinity forbids it. */
  dayCost: Float32Array;
  /** The Mower whom a job should have, or -1. */
  jobMower: Int32Array;
  /** What any other Mower costs. Infinity forbids it. */
  otherMowerCost: Float32Array;
  /** The only Mowers who can do a job, or null if any can. */
  jobAbleMowers: (Set<number> | null)[];
  /** 1 for a job that must stay in the shift where it starts. */
  jobPinned: Uint8Array;
  /** 1 for a pinned job that is never taken out of its route, so that such jobs stay in order. */
  jobKeepsOrder: Uint8Array;
};
