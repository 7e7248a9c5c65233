import { z } from 'zod';
import { idSchema, pageQuerySchema } from '../fields.ts';
import type { Role } from '../user.ts';

/**
 * Who may call a route. `customer` is a homeowner, or an agent who names one in `X-Customer-Id`. `owner` is an agent
 * who is one of the company's owners.
 */
export type Access = 'public' | 'signedIn' | 'customer' | 'owner' | readonly Role[];

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type Route = {
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body's content types, where it is not JSON. */
  consumes?: readonly string[];
  /** The body is a file's bytes. */
  takesFile?: true;
  /** By status, of which the lowest is the usual one. Empty where the reply is a file or a page. */
  replies: Record<number, z.ZodType>;
};

export type Routes = Record<`${Method} /${string}`, Route>;

export const idParams = z.object({ id: idSchema });

export const noContent = { 204: z.undefined() };

/** A list that callers want whole takes the largest page unless told otherwise. */
export const shortListQuery = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(100),
});
