import type { JobName } from '../../types/jobs.ts';

export type Lane = {
  priority: number;
  pollingIntervalSeconds: number;
  batchSize: number;
  localConcurrency: number;
  /** The handler runs once for a whole batch, and its result applies to every job in it. */
  coalesces?: true;
};

const firebaseLane: Lane = { priority: 2, pollingIntervalSeconds: 0.5, batchSize: 10, localConcurrency: 1 };

/**
 * Each lane has workers of its own, so slow mail or a long replan holds up nothing else. Lanes are
 * priorities within one queue, which lets a single statement enqueue jobs for several of them.
 */
const ownLanes: Partial<Record<JobName, Lane>> = {
  sendCode: { priority: 5, pollingIntervalSeconds: 0.5, batchSize: 5, localConcurrency: 1 },
  slotOrder: { priority: 4, pollingIntervalSeconds: 0.5, batchSize: 25, localConcurrency: 1 },
  notify: { priority: 3, pollingIntervalSeconds: 1, batchSize: 10, localConcurrency: 3 },
  mirrorChat: firebaseLane,
  syncChatAccess: firebaseLane,
  replan: { priority: 0, pollingIntervalSeconds: 2, batchSize: 500, localConcurrency: 1, coalesces: true },
};
const sharedLane: Lane = { priority: 1, pollingIntervalSeconds: 1, batchSize: 25, localConcurrency: 1 };

export const laneOf = (name: JobName): Lane => ownLanes[name] ?? sharedLane;

/** Most urgent first. */
export const lanes = [...new Set(Object.values(ownLanes)), sharedLane].sort(
  (a, b) => b.priority - a.priority,
);
