import { z } from 'zod';
import { pointSchema } from './address.ts';
import { blankable, daySchema, emailSchema, idSchema, phoneSchema, weekdaysSchema } from './fields.ts';
import { nameSchema } from './user.ts';
import { languageSchema, problem } from './wording.ts';

const hoursProblem = problem({ en: 'Enter 1 to 16 hours', es: 'Escribe de 1 a 16 horas' });
const shareProblem = problem({ en: 'Enter a share from 0 to 100%', es: 'Escribe un porcentaje de 0 a 100' });

const mowerProfileSchema = z
  .object({
    base: pointSchema.nullable(),
    weekdays: weekdaysSchema.refine(
      (days) => days.length > 0,
      problem({ en: 'Pick at least one day', es: 'Elige al menos un día' }),
    ),
    minutesPerDay: z.int(hoursProblem).min(60, hoursProblem).max(960, hoursProblem),
    payShareBasisPoints: z.int(shareProblem).min(0, shareProblem).max(10_000, shareProblem),
  })
  .partial();
export type MowerProfile = z.infer<typeof mowerProfileSchema>;

export const inviteMowerSchema = mowerProfileSchema.extend({
  name: nameSchema,
  email: emailSchema,
  phone: blankable(phoneSchema).optional(),
  language: languageSchema.optional(),
});
export type InviteMower = z.infer<typeof inviteMowerSchema>;

export const mowerChangeSchema = inviteMowerSchema.omit({ language: true }).partial();
export type MowerChange = z.infer<typeof mowerChangeSchema>;

export const timeOffInputSchema = z
  .object({ firstDay: daySchema, lastDay: daySchema })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
    path: ['lastDay'],
    error: problem({
      en: 'The last day cannot be before the first',
      es: 'El último día no puede ser anterior al primero',
    }),
  });
export type TimeOffInput = z.infer<typeof timeOffInputSchema>;

export const mowerSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  /** `invited` until they first sign in. They are given work either way. */
  status: z.enum(['invited', 'active', 'deactivated']),
  base: pointSchema.nullable(),
  weekdays: z.array(z.int()),
  minutesPerDay: z.int(),
  /** Only owners are sent it. */
  payShareBasisPoints: z.int().optional(),
  /** Current and coming, soonest first. */
  timeOff: z.array(z.object({ id: idSchema, firstDay: daySchema, lastDay: daySchema })),
  unfinishedJobCount: z.int(),
});
export type Mower = z.infer<typeof mowerSchema>;
