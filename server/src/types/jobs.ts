import type { Tx } from './database.ts';
import type { Notice } from './notices.ts';

/** Payloads hold ids only. A job may run more than once, so its handler rereads the database. */
export type JobPayloads = {
  notify: { userId: string; notice: Notice };
  /** An order needs a Mower and a day: it was scheduled, delayed or given another date. */
  slotOrder: { orderId: string };
  replan: Record<string, never>;
  /** The company no longer works on these. */
  dropWeekdays: { weekdays: number[] };
  /** The Mowers who can do it have changed. */
  followSkills: { serviceCode: string };
  reviewPlan: { planId: string };
  /** Its first visit was confirmed again as a single order. */
  endPlan: { planId: string };
  /** A price, a tax rate or the served area changed, for one yard or for all. */
  pricesChanged: { yardId?: string };
  seasonChanged: Record<string, never>;
  mirrorChat: { ticketId: string };
  /** Someone's sessions ended, or their account was deleted. */
  syncChatAccess: { userId: string };
  sendCode: { requestId: string };
};

export type JobName = keyof JobPayloads;
export type Job = { [Name in JobName]: { name: Name; payload: JobPayloads[Name] } }[JobName];

export type JobQueue = {
  /** The jobs exist only if the transaction commits. */
  enqueue(tx: Tx, ...jobs: Job[]): Promise<void>;
  /** Runs jobs in the background as they arrive, until stopped. */
  start(run: (job: Job) => Promise<void>): Promise<void>;
  /** Runs every waiting job now, and resolves with their number once none is waiting or running. */
  drain(run: (job: Job) => Promise<void>): Promise<number>;
  stop(): Promise<void>;
};
