import { accountEmailSchema, loginRequestSchema, newPasswordSchema, WIRE_LIMITS } from '@meters/core';
import { t } from 'i18next';
import { z } from 'zod';
import { parseServerAddress } from '@/lib/server-address';

export const MODES = ['password', 'register', 'link', 'reset'] as const;
export type Mode = (typeof MODES)[number];

export const passwordHint = (): string => t('account.passwordHint', { count: WIRE_LIMITS.minPasswordLength });

export const newPasswordField = z
  .string()
  .min(WIRE_LIMITS.minPasswordLength, { error: passwordHint })
  .pipe(newPasswordSchema);

const emailField = z
  .string()
  .refine((text) => accountEmailSchema.safeParse(text).success, { error: () => t('account.invalidEmail') })
  .pipe(accountEmailSchema);

const serverField = z
  .string()
  .transform(parseServerAddress)
  .pipe(z.string({ error: () => t('account.invalidServer') }));

export type SignInForm = Record<'email' | 'password' | 'server', string>;

const PASSWORD_FIELDS = {
  password: loginRequestSchema.shape.password,
  register: newPasswordField,
  link: z.string(),
  reset: z.string(),
};

export const signInFormSchema = (mode: Mode): z.ZodType<SignInForm, SignInForm> =>
  z.object({ email: emailField, password: PASSWORD_FIELDS[mode], server: serverField });
