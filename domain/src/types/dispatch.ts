import { z } from 'zod';
import { pointSchema } from './address.ts';
import { daySchema, idSchema, instantSchema, optionalText } from './fields.ts';
import { flagSchema, jobSchema, orderSchema, orderStatusSchema } from './order.ts';
import { orderLineSchema, serviceCodeSchema } from './price.ts';

/** Without a day, the company's today is meant. */
export const dayQuerySchema = z.object({ day: daySchema.optional() });

/** Percent chance of rain by day, for about a week ahead. A day with no forecast is absent. */
export const forecastSchema = z.object({ rainChances: z.record(z.string(), z.int()) });

/** A drive along the streets, as an encoded polyline of precision 5. Null where none has been fetched. */
const lineSchema = z.string().nullable();

/** One day of a Mower's work, as that Mower sees it. */
export const mowerRouteSchema = z.object({
  day: daySchema,
  today: daySchema,
  /** The first later day with a stop. */
  nextDay: daySchema.nullable(),
  base: pointSchema.nullable(),
  /** What is left to do, in driving order. Today's also holds any job under way or left from an earlier day. */
  stops: z.array(jobSchema),
  /** Completed that day, oldest first, and so without an address. `services` has only those that were done. */
  finished: z.array(orderSchema),
  /** For the whole day, from the base and back. */
  driveMinutes: z.int(),
  workMinutes: z.int(),
  /** From the base, or from the next stop once one is finished, and back to the base. */
  line: lineSchema,
  rainChance: z.int().nullable(),
});
export type MowerRoute = z.infer<typeof mowerRouteSchema>;

/** With a day, the job stays on it. Without one, planning picks the day for that Mower. */
export const assignOrderSchema = z.object({ mowerId: idSchema, plannedDate: daySchema.optional() });
export type AssignOrder = z.infer<typeof assignOrderSchema>;

const dayOutlookSchema = z.object({ day: daySchema, rainChance: z.int().nullable(), rainedOut: z.boolean() });

/** Where an agent may move a job: every active Mower on every day left to it. */
export const moveOptionsSchema = z.object({
  mowerId: idSchema.nullable(),
  plannedDate: daySchema.nullable(),
  workMinutes: z.int(),
  days: z.array(dayOutlookSchema.extend({ avoided: z.boolean() })),
  mowers: z.array(
    z.object({
      id: idSchema,
      name: z.string(),
      /** Those of `days` that cannot be picked for this Mower. */
      timeOffDays: z.array(daySchema),
      /** Minutes to spare on each of `days` without this job. Null on a day off. */
      freeMinutes: z.array(z.int().nullable()),
    }),
  ),
});
export type MoveOptions = z.infer<typeof moveOptionsSchema>;

const boardStopSchema = z.object({
  orderId: idSchema,
  number: z.int(),
  status: orderStatusSchema,
  customerName: z.string(),
  /** Both are null once the customer's account is deleted. */
  line1: z.string().nullable(),
  point: pointSchema.nullable(),
  services: z.array(serviceCodeSchema),
  lines: z.array(orderLineSchema),
  workMinutes: z.int(),
  serviceByDate: daySchema,
  plannedDate: daySchema.nullable(),
  /** An agent chose its Mower. */
  pinned: z.boolean(),
  /** An agent chose its place in the day's order. */
  orderPinned: z.boolean(),
  flags: z.array(flagSchema),
});
export type BoardStop = z.infer<typeof boardStopSchema>;

const boardRouteSchema = z.object({
  mowerId: idSchema,
  name: z.string(),
  base: pointSchema.nullable(),
  /** Zero on a day off. */
  availableMinutes: z.int(),
  driveMinutes: z.int(),
  workMinutes: z.int(),
  stops: z.array(boardStopSchema),
  line: lineSchema,
});
export type BoardRoute = z.infer<typeof boardRouteSchema>;

export const boardSchema = z.object({
  day: daySchema,
  today: daySchema,
  /** The seven days around `day`, each with the highest rain chance over its yards. */
  week: z.array(dayOutlookSchema.extend({ jobCount: z.int() })),
  /** The office called the day off, so nothing is planned on it. */
  rainedOut: z.boolean(),
  routes: z.array(boardRouteSchema),
  /** The most urgent 100 jobs with no Mower, whatever their day. */
  unassigned: z.array(boardStopSchema),
});
export type Board = z.infer<typeof boardSchema>;

export const replanSchema = z.object({
  status: z.enum(['idle', 'waiting', 'running']),
  progressPercent: z.int(),
  last: z
    .object({
      finishedAt: instantSchema,
      jobCount: z.int(),
      movedCount: z.int(),
      driveMinutesBefore: z.int(),
      driveMinutesAfter: z.int(),
    })
    .nullable(),
});
export type Replan = z.infer<typeof replanSchema>;

export const rainOutSchema = z.object({ note: optionalText(300) });
export type RainOut = z.infer<typeof rainOutSchema>;

/** What raining out a day would do, or has done. */
export const rainOutSummarySchema = z.object({
  day: daySchema,
  customerCount: z.int(),
  jobs: z.array(
    z.object({
      orderId: idSchema,
      number: z.int(),
      customerName: z.string(),
      serviceByDate: daySchema,
      newServiceByDate: daySchema,
    }),
  ),
});
export type RainOutSummary = z.infer<typeof rainOutSummarySchema>;
