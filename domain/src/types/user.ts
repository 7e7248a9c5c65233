import { z } from 'zod';
import { postalCodeSchema } from './address.ts';
import { blankable, emailSchema, idSchema, instantSchema, phoneSchema, text, typedSchema } from './fields.ts';
import { languageSchema, problem } from './wording.ts';

export const roleSchema = z.enum(['homeowner', 'mower', 'agent']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: idSchema,
  authSubject: z.string(),
  role: roleSchema,
  /** Only an agent can be one of the company's owners. */
  isOwner: z.boolean(),
  name: z.string(),
  /** Null only for a customer who books by phone. */
  email: z.string().nullable(),
  emailConfirmed: z.boolean(),
  /** False after an invitation or a reset, until a password is chosen. */
  hasPassword: z.boolean(),
  phone: z.string().nullable(),
  language: languageSchema,
  /** The token of the device that this session runs on. */
  pushToken: z.string().nullable(),
  notify: z.boolean(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const nameSchema = text(100);
const passwordSchema = z.string().min(8).max(128);
const typedPasswordSchema = z.string().min(1).max(128);

const codeSchema = typedSchema
  .max(20)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(
    /^\d{6}$/,
    problem({ en: 'Enter the six digits from the email', es: 'Escribe los seis dígitos del correo' }),
  );

export const signUpSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: passwordSchema,
  phone: blankable(phoneSchema).optional(),
  language: languageSchema.optional(),
});

export const signInSchema = z.object({ email: emailSchema, password: typedPasswordSchema });

/** Without a code this asks for one; with a code it signs in. */
export const oneTimeCodeSchema = z.object({
  email: emailSchema,
  code: codeSchema.optional(),
  postalCode: blankable(postalCodeSchema).optional(),
});

/** Without a code this asks for one; with a code it confirms the signed-in person's email. */
export const confirmEmailSchema = z.object({ code: codeSchema.optional() });

/**
 * Replacing a password takes the current one or an emailed code. Neither is needed where there is no
 * password, or within 15 minutes of signing in by code.
 */
export const setPasswordSchema = z.object({
  password: passwordSchema,
  currentPassword: typedPasswordSchema.optional(),
  code: codeSchema.optional(),
});

export const changeEmailSchema = z.object({ email: emailSchema, currentPassword: typedPasswordSchema });

export const platformSchema = z.enum(['android', 'ios']);
export type Platform = z.infer<typeof platformSchema>;

export const updateMeSchema = z
  .object({
    name: nameSchema,
    phone: blankable(phoneSchema),
    language: languageSchema,
    notify: z.boolean(),
    pushToken: text(4096).nullable(),
    platform: platformSchema,
  })
  .partial();
export type UpdateMe = z.infer<typeof updateMeSchema>;
