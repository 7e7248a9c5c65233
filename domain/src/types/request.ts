import { z } from 'zod';
import { idSchema } from './fields.ts';

export const requestQuerySchema = z.object({ key: z.string().min(1).max(255) });

/** For a booking, the id is its order's. Null where no request with that key has taken effect. */
export const requestOutcomeSchema = z.object({ recordId: idSchema.nullable() });
