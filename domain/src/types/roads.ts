import { z } from 'zod';
import { daySchema, idSchema, listOf, pageOf, pageQuerySchema } from './fields.ts';
import { serviceCodeSchema } from './price.ts';
import { problem } from './wording.ts';

export const offRoadSchema = z.object({
  /** False where no routing engine is set up, and all driving is estimated. */
  usesRoads: z.boolean(),
  count: z.int(),
  /** The first 100. One with no yard is that Mower's base. */
  places: z.array(
    z.object({
      problem: z.enum(['off_map', 'cut_off']),
      userId: idSchema,
      name: z.string(),
      yardId: idSchema.nullable(),
      line1: z.string().nullable(),
    }),
  ),
});
export type OffRoad = z.infer<typeof offRoadSchema>;

/** How long a yard's usual visit takes. Planning uses the last of these that is known. */
export const yardMinutesSchema = z.object({
  id: idSchema,
  services: z.array(serviceCodeSchema),
  listedMinutes: z.int(),
  learnedMinutes: z.int().nullable(),
  officeMinutes: z.int().nullable(),
  timedVisitCount: z.int(),
});
export type YardMinutes = z.infer<typeof yardMinutesSchema>;

const minutesProblem = problem({
  en: 'Enter whole minutes from 5 to 600',
  es: 'Escribe minutos enteros, de 5 a 600',
});

/** Null goes back to the learned minutes. */
export const setYardMinutesSchema = z.object({
  minutes: z.int(minutesProblem).min(5, minutesProblem).max(600, minutesProblem).nullable(),
});
export type SetYardMinutes = z.infer<typeof setYardMinutesSchema>;

/** Both are null except on the day, until work starts. */
export const arrivalSchema = z.object({
  stopsAhead: z.int().nullable(),
  /** Once the Mower is on the way, in fives. Null again when that time has passed. */
  minutesAway: z.int().nullable(),
});
export type Arrival = z.infer<typeof arrivalSchema>;

/** Every unstarted stop that is planned for the day. */
export const stopOrderSchema = z.object({ orderIds: listOf(300, z.array(idSchema).min(1)) });
export type StopOrder = z.infer<typeof stopOrderSchema>;

/** Four weeks from today. */
export const expectedLoadSchema = z.object({
  days: z.array(
    z.object({
      day: daySchema,
      jobCount: z.int(),
      /** Plan visits that are due by this day and are not yet booked. */
      expectedCount: z.int(),
      /** Their work, with a usual drive for each. */
      bookedMinutes: z.int(),
      expectedMinutes: z.int(),
      /** The hours of the Mowers who work that day. */
      availableMinutes: z.int(),
    }),
  ),
});
export type ExpectedLoad = z.infer<typeof expectedLoadSchema>;

const rateProblem = problem({
  en: 'Enter a rate from $1 to $1,000 an hour',
  es: 'Escribe una tarifa de $1 a $1,000 por hora',
});
export const hourlyRateSchema = z.int(rateProblem).min(100, rateProblem).max(100_000, rateProblem);

/** The target is the company's average, to the dollar, unless one is given. */
export const yardProfitQuerySchema = pageQuerySchema.extend({
  targetCentsPerHour: z.coerce.number<number>().pipe(hourlyRateSchema).optional(),
});
export type YardProfitQuery = z.infer<typeof yardProfitQuerySchema>;

/** One yard's usual visit. Amounts are before tax and tips. */
const yardProfitSchema = z.object({
  id: idSchema,
  line1: z.string(),
  customer: z.object({ id: idSchema, name: z.string() }),
  hasPlan: z.boolean(),
  services: z.array(serviceCodeSchema),
  takingsCents: z.int(),
  workMinutes: z.int(),
  driveMinutes: z.int(),
  centsPerHour: z.int(),
  /** What a new booking of it costs. Null if it can no longer be booked. */
  priceCents: z.int().nullable(),
  /** In whole dollars. Null where the target is reached. */
  targetPriceCents: z.int().nullable(),
});
export type YardProfit = z.infer<typeof yardProfitSchema>;

export const yardProfitPageSchema = pageOf(yardProfitSchema).extend({
  yardCount: z.int(),
  averageCentsPerHour: z.int(),
  targetCentsPerHour: z.int(),
});
export type YardProfitPage = z.infer<typeof yardProfitPageSchema>;
