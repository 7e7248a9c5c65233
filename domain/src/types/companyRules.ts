import { z } from 'zod';

export const companyRulesSchema = z.object({
  /** What overgrown grass adds to a job's price and minutes. At 0 it adds nothing, and cannot be reported. */
  overgrownPercent: z.int().min(0).max(300),
  /** How many days a quote is good for. */
  quoteDays: z.int().min(2).max(90),
  /** Agents may book for today or tomorrow. */
  agentsBookSoon: z.boolean(),
});
export type CompanyRules = z.infer<typeof companyRulesSchema>;
