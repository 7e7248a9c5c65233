import { z } from 'zod';
import { idSchema, instantSchema } from './fields.ts';

/** A notice for a customer with no email, which an agent passes on by phone. */
export const phoneCallSchema = z.object({
  id: idSchema,
  customer: z.object({ id: idSchema, name: z.string(), phone: z.string().nullable() }),
  orderId: idSchema.nullable(),
  /** What to tell them, in the customer's language. */
  subject: z.string(),
  text: z.string(),
  createdAt: instantSchema,
});
export type PhoneCall = z.infer<typeof phoneCallSchema>;
