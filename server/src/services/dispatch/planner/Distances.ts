import type { Instance } from './Instance.ts';

/** Above this many nodes a table no longer fits the processor's cache, and working a distance out is faster. */
const largestTable = 1500;
const neighbourCount = 100;

/** An instance's distances, and each job's nearest jobs. */
export class Distances {
  private readonly nodeCount: number;
  private readonly jobCount: number;
  private readonly measure: Instance['distance'];
  private readonly neighbours: (Int32Array | undefined)[];
  private table: Float64Array | null = null;

  constructor({ jobCount, shiftCount, distance }: Instance) {
    this.nodeCount = jobCount + shiftCount;
    this.jobCount = jobCount;
    this.measure = distance;
    this.neighbours = Array.from({ length: jobCount });
  }

  between(from: number, to: number) {
    return this.table === null ? this.measure(from, to) : this.table[from * this.nodeCount + to]!;
  }

  roundTrip(from: number, to: number) {
    return this.between(from, to) + this.between(to, from);
  }

  /** Worth its cost before a search, but not for placing one job. */
  tabulate() {
    const { nodeCount } = this;
    if (nodeCount > largestTable) return;
    const table = new Float64Array(nodeCount * nodeCount);
    for (let from = 0; from < nodeCount; from++) {
      for (let to = 0; to < nodeCount; to++) table[from * nodeCount + to] = this.measure(from, to);
    }
    this.table = table;
  }

  /** The job itself, then the nearest others. */
  nearest(job: number) {
    return (this.neighbours[job] ??= this.findNearest(job));
  }

  private findNearest(job: number) {
    const count = Math.min(neighbourCount, this.jobCount);
    const jobs = new Int32Array(count);
    const distances = new Float64Array(count).fill(Infinity);
    for (let other = 0; other < this.jobCount; other++) {
      const distance = other === job ? -1 : this.roundTrip(job, other);
      let rank = count - 1;
      if (distance >= distances[rank]!) continue;
      for (; rank > 0 && distances[rank - 1]! > distance; rank--) {
        jobs[rank] = jobs[rank - 1]!;
        distances[rank] = distances[rank - 1]!;
      }
      jobs[rank] = other;
      distances[rank] = distance;
    }
    return jobs;
  }
}
