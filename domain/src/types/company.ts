import { z } from 'zod';

export const companySchema = z.object({
  name: z.string(),
  phone: z.string().nullable(),
  timeZone: z.string(),
  workingWeekdays: z.array(z.int()),
});
export type Company = z.infer<typeof companySchema>;
