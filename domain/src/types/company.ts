import { z } from 'zod';
import { blankable, phoneSchema, text, weekdaysSchema } from './fields.ts';
import { problem } from './wording.ts';

/** One zone for each way of keeping time in the fifty states. */
export const usTimeZones = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'America/Adak',
  'Pacific/Honolulu',
] as const;

export const companySchema = z.object({
  name: z.string(),
  phone: z.string().nullable(),
  timeZone: z.string(),
  workingWeekdays: z.array(z.int()),
});
export type Company = z.infer<typeof companySchema>;

export const companyInputSchema = z.object({
  name: text(100),
  phone: blankable(phoneSchema).optional(),
  timeZone: z.enum(
    usTimeZones,
    problem({ en: 'Choose a US time zone', es: 'Elige una zona horaria de EE. UU.' }),
  ),
  workingWeekdays: weekdaysSchema
    .refine(
      (days) => days.length > 0,
      problem({ en: 'Pick at least one working day', es: 'Elige al menos un día de trabajo' }),
    )
    .optional(),
});

export const companyChangeSchema = companyInputSchema.partial();
export type CompanyChange = z.infer<typeof companyChangeSchema>;
