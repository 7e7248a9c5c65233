/** One past visit to a yard, with the times of its Start and Complete. */
export type TimedVisit = {
  startedAt: Date;
  completedAt: Date;
  /** The price list's minutes for its services, never learned ones. */
  listedMinutes: number;
  /** False if the office, and not the Mower at the yard, started or completed it. */
  isTimedByMower: boolean;
  /** Some of its services were left undone. */
  isPartial: boolean;
};

/** Grass and yards change, so older visits are forgotten. */
export const mostVisitsLearnedFrom = 8;

/** Under this share of its listed minutes, Start was tapped late. Over that one, Complete was. */
const shortestShare = 0.3;
const longestShare = 3;
/** A visit counts as no further than this factor from the yard's median. */
const furthestFromMedian = 1.25;
/** A day that is filled by average times overruns half of the time. So a yard gets this many standard deviations more. */
const marginDeviations = 0.5;

/**
 * How long to allow for a yard, as a multiple of the price list's minutes, so that one figure serves any choice of
 * services. Null until a visit has been timed believably.
 */
export function learnTimeFactor(visits: TimedVisit[]): { factor: number; visitCount: number } | null {
  const shares = visits
    .filter((visit) => visit.isTimedByMower && !visit.isPartial)
    .sort((a, b) => b.completedAt.getTime() - a.completedAt.getTime())
    .map((visit) => (visit.completedAt.getTime() - visit.startedAt.getTime()) / 60_000 / visit.listedMinutes)
    .filter((share) => share >= shortestShare && share <= longestShare)
    .slice(0, mostVisitsLearnedFrom);
  if (shares.length === 0) return null;

  // One or two visits cannot outvote a late tap, so the price list has a vote too.
  const median = medianOf(shares.length < 3 ? [...shares, 1] : shares);
  const trimmed = shares.map((share) =>
    Math.min(median * furthestFromMedian, Math.max(median / furthestFromMedian, share)),
  );
  const mean = sumOf(trimmed) / trimmed.length;
  const variance = sumOf(trimmed.map((share) => (share - mean) ** 2)) / Math.max(1, trimmed.length - 1);
  return { factor: mean + marginDeviations * Math.sqrt(variance), visitCount: shares.length };
}

const sumOf = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

/** The whole minutes to plan for a job at a yard with this factor. */
export const learnedMinutes = (listedMinutes: number, factor: number | null | undefined) =>
  Math.round(listedMinutes * (factor ?? 1));

/** Of an even number, the middle value that is nearer to the price list. */
function medianOf(shares: number[]) {
  const sorted = [...shares].sort((a, b) => a - b);
  const low = sorted[(sorted.length - 1) >> 1] ?? 1;
  const high = sorted[sorted.length >> 1] ?? 1;
  return Math.min(high, Math.max(low, 1));
}
