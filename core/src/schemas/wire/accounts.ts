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
export const confirmRequestSchema = linkRequestSchema.extend({
  password: loginRequestSchema.shape.password.optional(),
});
export const resetConfirmRequestSchema = linkRequestSchema.extend({ password: newPasswordSchema });

export const accountUserSchema = z.object({ id: z.string(), email: z.string() });
export type AccountUser = z.output<typeof accountUserSchema>;

export const linkOwnerRequestSchema = linkRequestSchema.extend({ kind: z.enum(['sign-in', 'verify']) });
export type LinkOwnerRequest = z.output<typeof linkOwnerRequestSchema>;

/** The account that a link is for, and whether its address has been confirmed. */
export const linkOwnerSchema = z.object({ user: accountUserSchema, confirmed: z.boolean() });
export type LinkOwner = z.output<typeof linkOwnerSchema>;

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
  /** Stays with the server's database, at whatever address it is reached. */
  serverId: z.string().optional(),
  supportEmail: z.string().nullable(),
  /** What the server sends as mail. The rest it writes to a folder, for whoever runs it. */
  mails: z.object({ links: z.boolean(), support: z.boolean() }).optional(),
});
export type Health = z.output<typeof healthSchema>;
