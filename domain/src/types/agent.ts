import { z } from 'zod';
import { centsSchema, emailSchema, idSchema } from './fields.ts';
import { nameSchema } from './user.ts';
import { languageSchema } from './wording.ts';

export const agentSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string().nullable(),
  isOwner: z.boolean(),
  /** `invited` until they first sign in. */
  status: z.enum(['invited', 'active', 'deactivated']),
});
export type Agent = z.infer<typeof agentSchema>;

export const inviteAgentSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  isOwner: z.boolean().optional(),
  language: languageSchema.optional(),
});
export type InviteAgent = z.infer<typeof inviteAgentSchema>;

/** The most that one order's refunds may add up to when an agent who is no owner adds one. Null is no limit. */
export const refundLimitSchema = z.object({ limitCents: centsSchema.nullable() });
export type RefundLimit = z.infer<typeof refundLimitSchema>;
