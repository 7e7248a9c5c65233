import { z } from 'zod';
import type { Day } from './fields.ts';

/** When a Mower works. 0 is Sunday. */
export type Schedule = { weekdays: number[]; timeOff: { firstDay: Day; lastDay: Day }[] };

/** What closes a day to every Mower: the office's rain-outs, and the weekdays that a yard avoids. */
export type Closures = { rainedOut?: Day[]; avoidWeekdays?: number[] };

const obstacleSchema = z.enum(['rained_out', 'time_off', 'day_off', 'avoided']);
export type Obstacle = z.infer<typeof obstacleSchema>;

/** Why a job fits no day of its span. */
export const noFitCauseSchema = z.enum(['full', ...obstacleSchema.options]);
export type NoFitCause = z.infer<typeof noFitCauseSchema>;

export const availabilityQuerySchema = z.object({
  /** How long the job takes. */
  minutes: z.coerce.number().int().min(0).max(1440).default(0),
  /** Its services' codes, with commas between. Only the Mowers who can do them all count. */
  services: z
    .string()
    .regex(/^[a-z0-9_,]{0,4100}$/)
    .optional(),
});

/** Each day from tomorrow to the last service-by date on offer. Nobody can come on one that is `off`. */
export const availabilitySchema = z.object({ days: z.record(z.string(), z.enum(['open', 'full', 'off'])) });
export type Availability = z.infer<typeof availabilitySchema>;
