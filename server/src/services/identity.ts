import { WIRE_LIMITS, type AccountUser } from '@meters/core';
import { betterAuth } from 'better-auth';
import { bearer, magicLink } from 'better-auth/plugins';
import { sql } from 'kysely';
import { isSqlite } from '../config/database';
import type { Database } from '../config/tables';
import { LINK_HOURS, type MailService } from './mail.service';

const HOUR = 3600;

/** Ends a user's unused sign-in and reset links. They hold the address and the id, with no foreign key. */
export async function revokeLinks(db: Database, { id, email }: AccountUser): Promise<void> {
  const signInLink = JSON.stringify({ type: 'magic-link', email });
  await db.deleteFrom('verification').where('value', 'in', [id, signInLink]).execute();
}

/** better-auth, which keeps passwords, sign-ins and links. Its own HTTP routes are never mounted. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- its type is inferred from these options
export const createIdentity = (db: Database, mail: MailService, secret: string, publicUrl: string) =>
  betterAuth({
    database: { db, type: isSqlite(db) ? 'sqlite' : 'postgres', transaction: true },
    secret,
    baseURL: publicUrl,
    telemetry: { enabled: false },
    // Its messages quote e-mail addresses.
    logger: { disabled: true },
    // A year from the last use: some meters are read only once a season.
    session: { expiresIn: 365 * 24 * HOUR },
    verification: { storeIdentifier: 'hashed' },
    emailAndPassword: {
      enabled: true,
      minPasswordLength: WIRE_LIMITS.minPasswordLength,
      maxPasswordLength: WIRE_LIMITS.maxPasswordLength,
      revokeSessionsOnPasswordReset: true,
      resetPasswordTokenExpiresIn: LINK_HOURS.reset * HOUR,
      sendResetPassword: ({ user, token }) => mail.sendLink('reset', user, token),
      async onPasswordReset({ user }) {
        // The link proved the address. Left unconfirmed, the next one-time link would drop the new password.
        await db
          .updateTable('user')
          .set({ emailVerified: sql.lit(true) })
          .where('id', '=', user.id)
          .execute();
        await revokeLinks(db, user);
      },
    },
    emailVerification: {
      sendOnSignUp: true,
      expiresIn: LINK_HOURS.verify * HOUR,
      sendVerificationEmail: ({ user, token }) => mail.sendLink('verify', user, token),
    },
    plugins: [
      bearer(),
      magicLink({
        // A slip in the address must not start a second, empty account.
        disableSignUp: true,
        expiresIn: LINK_HOURS['sign-in'] * HOUR,
        sendMagicLink: ({ token, metadata }) => mail.sendLink('sign-in', metadata as AccountUser, token),
      }),
    ],
  }).api;

export type Identity = ReturnType<typeof createIdentity>;
