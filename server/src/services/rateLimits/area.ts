import type { Area } from '../../types/area.ts';
import { sweepAttemptCounts } from './attemptLimits.ts';

export const rateLimitsArea: Area = { sweeps: [sweepAttemptCounts] };
