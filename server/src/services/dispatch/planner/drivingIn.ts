import type { Point } from '@lawn/domain/types/address';
import { Driving, estimateAmong, type Measure } from './driving.ts';
import type { PlanJob, PlanMower, Problem } from './problem.ts';

/** Measures the driving among some of a problem's own jobs and Mowers. */
export type ProblemDriving = (places: (PlanJob | PlanMower)[]) => Measure;

const pointOf = ({ lat, lng }: PlanJob | PlanMower): Point | null =>
  lat === undefined || lng === undefined ? null : { lat, lng };

/** Driving from the problem's table, or else its road times, or else the straight line with nothing added. */
export function drivingIn({ mowers, jobs, driveSeconds, roadTimes }: Problem): ProblemDriving {
  if (driveSeconds) {
    const rowByPlace = new Map([...mowers, ...jobs].map((place, row) => [place, row]));
    return (places) => {
      const rows = places.map((place) => rowByPlace.get(place)!);
      return (from, to) => (from === to ? 0 : driveSeconds[rows[from]!]![rows[to]!]! / 60);
    };
  }
  if (!roadTimes) return (places) => estimateAmong(places.map(pointOf), 0);
  const driving = new Driving(roadTimes);
  return (places) => driving.among(places.map(pointOf));
}
