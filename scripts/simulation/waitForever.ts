import { headStartMs } from '../../server/src/services/orders/settling/settleMoney.ts';

/** Requests and sweeps stop waiting for slow work after some real time, which on a busy machine could change the run. */
export function waitForever() {
  const realSetTimeout = setTimeout;
  const patientSetTimeout = (callback: (...args: unknown[]) => void, ms = 0, ...args: unknown[]) =>
    realSetTimeout(callback, ms >= headStartMs ? 86_400_000 : ms, ...args);
  Object.assign(globalThis, { setTimeout: patientSetTimeout });
}
