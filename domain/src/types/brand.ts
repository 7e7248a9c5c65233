import { z } from 'zod';

/** A logo is shrunk to fit this box. */
export const logoBox = { width: 480, height: 240 };

/** What anyone may know of the company. */
export const brandSchema = z.object({
  name: z.string(),
  phone: z.string().nullable(),
  /** Its `path` is under `/api`, and changes with the picture. */
  logo: z.object({ path: z.string(), width: z.int(), height: z.int() }).nullable(),
});
export type Brand = z.infer<typeof brandSchema>;
