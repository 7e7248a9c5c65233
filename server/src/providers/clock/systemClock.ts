import type { Clock } from '../../types/deps.ts';

export const systemClock: Clock = { now: () => new Date() };
