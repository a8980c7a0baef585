import { z } from 'zod';
import { WIRE_LIMITS } from './limits';

/** Keyboards add capitals and trailing spaces, and neither makes another address. */
export const accountEmailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const newPasswordSchema = z.string().min(WIRE_LIMITS.minPasswordLength).max(WIRE_LIMITS.maxPasswordLength);
const tokenSchema = z.string().regex(/^[\w.-]{1,2000}$/);

export const emailRequestSchema = z.object({ email: accountEmailSchema });
export const registerRequestSchema = emailRequestSchema.extend({ password: newPasswordSchema });
export const loginRequestSchema = emailRequestSchema.extend({
  password: z.string().min(1).max(WIRE_LIMITS.maxPasswordLength),
});
export type Credentials = z.output<typeof loginRequestSchema>;

export const refreshRequestSchema = z.object({ refreshToken: tokenSchema });
export const linkRequestSchema = z.object({ token: tokenSchema });
export const resetConfirmRequestSchema = linkRequestSchema.extend({ password: newPasswordSchema });

export const accountUserSchema = z.object({ id: z.string(), email: z.string() });
export type AccountUser = z.output<typeof accountUserSchema>;

export const signInSchema = z.object({ accessToken: z.string(), refreshToken: z.string(), user: accountUserSchema });
export type SignIn = z.output<typeof signInSchema>;

export const linkSignInSchema = signInSchema.extend({
  /** The address had never been confirmed, so its password may have been a stranger's and is gone. */
  passwordDropped: z.boolean(),
});
export type LinkSignIn = z.output<typeof linkSignInSchema>;

export const healthSchema = z.object({
  status: z.literal('ok'),
  /** Release 1.0 gives none. The app must be able to read this from any release, so new fields need a default. */
  format: z.int().default(1),
  supportEmail: z.string().nullable(),
});
export type Health = z.output<typeof healthSchema>;
