import { z } from 'zod';
import { languageSchema } from './wording.ts';

/** How the card page is to look, so that it matches the app around it. */
export const cardFormQuerySchema = z.object({
  language: languageSchema.optional(),
  /** Left out, it follows the system. */
  theme: z.enum(['light', 'dark']).optional(),
  scale: z.coerce.number().min(0.5).max(5).optional(),
});
export type CardFormQuery = z.infer<typeof cardFormQuerySchema>;

/** What the card page posts, as JSON, to the app that shows it. After a nonce it waits for `{"type":"retry"}`. */
export const cardFormMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('height'), height: z.number() }),
  z.object({ type: z.literal('nonce'), nonce: z.string() }),
]);
