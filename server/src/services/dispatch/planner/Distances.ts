import type { Instance } from './Instance.ts';

/** A table grows with the square of the nodes, so above this many each distance is worked out when it is needed. */
const largestTable = 1500;
const neighbourCount = 100;

/** An instance's distances, and each job's nearest jobs. */
export class Distances {
  private readonly instance: Instance;
  private readonly nodeCount: number;
  private readonly neighbours: (Int32Array | undefined)[];
  /** Rows are where a leg starts. */
  private table: Float64Array | null = null;
  /** Rows are where a leg ends, so that all the legs into one job also lie together in memory. */
  private reverseTable: Float64Array | null = null;

  constructor(instance: Instance) {
    this.instance = instance;
    this.nodeCount = instance.jobCount + instance.shiftCount;
    this.neighbours = Array.from({ length: instance.jobCount });
  }

  /** Precomputes the table of distances, which pays off for a search but not for placing one job. */
  tabulate() {
    const { nodeCount, instance } = this;
    if (nodeCount > largestTable) return;
    const table = (this.table = new Float64Array(nodeCount * nodeCount));
    const reverseTable = (this.reverseTable = new Float64Array(nodeCount * nodeCount));
    for (let from = 0; from < nodeCount; from++) {
      for (let to = 0; to < nodeCount; to++) {
        table[from * nodeCount + to] = reverseTable[to * nodeCount + from] = instance.distance(from, to);
      }
    }
  }

  between(from: number, to: number) {
    return this.table === null ? this.instance.distance(from, to) : this.table[from * this.nodeCount + to]!;
  }

  roundTrip(from: number, to: number) {
    return this.between(from, to) + this.between(to, from);
  }

  /** From one node to another by way of a job. */
  through(from: number, job: number, to: number) {
    const { table, reverseTable } = this;
    if (table !== null && reverseTable !== null) {
      return reverseTable[job * this.nodeCount + from]! + table[job * this.nodeCount + to]!;
    }
    return this.between(from, job) + this.between(job, to);
  }

  /** The job itself, then the nearest others. */
  nearest(job: number) {
    return (this.neighbours[job] ??= this.findNearest(job));
  }

  /** Measuring every job exactly is slow, so this shortlists by the rough distance and sorts by the true one. */
  private findNearest(job: number) {
    const { jobCount, roughDistance } = this.instance;
    const count = Math.min(neighbourCount, jobCount);
    const jobs = new Int32Array(count);
    const distances = new Float64Array(count).fill(Infinity);
    for (let other = 0; other < jobCount; other++) {
      const distance = other === job ? -1 : roughDistance(job, other);
      let rank = count - 1;
      if (distance >= distances[rank]!) continue;
      for (; rank > 0 && distances[rank - 1]! > distance; rank--) {
        jobs[rank] = jobs[rank - 1]!;
        distances[rank] = distances[rank - 1]!;
      }
      jobs[rank] = other;
      distances[rank] = distance;
    }
    const trips = Array.from(jobs, (other) => ({
      other,
      trip: other === job ? -1 : this.roundTrip(job, other),
    }));
    return Int32Array.from(
      trips.sort((a, b) => a.trip - b.trip),
      ({ other }) => other,
    );
  }
}
