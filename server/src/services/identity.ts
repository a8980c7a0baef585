import { WIRE_LIMITS, type AccountUser, type LinkKind } from '@meters/core';
import { betterAuth } from 'better-auth';
import { isAPIError } from 'better-auth/api';
import { bearer, magicLink } from 'better-auth/plugins';
import { sql } from 'kysely';
import { isSqlite } from '../config/database';
import type { Database, Tables } from '../config/tables';
import type { ApiError } from './api-error';
import { LINK_HOURS } from './link-mail';

const HOUR = 3600;

export type SendLink = (kind: LinkKind, user: AccountUser, token: string) => Promise<void>;

/** Turns a refusal by better-auth into ours. A fault, such as a database that is down, stays a fault. */
export const refuseWith =
  (refusal: ApiError) =>
  (error: unknown): never => {
    throw isAPIError(error) && error.statusCode < 500 ? refusal : error;
  };

export const findUser = (db: Database, by: 'id' | 'email', value: string): Promise<Tables['user'] | undefined> =>
  db.selectFrom('user').select(['id', 'email', 'emailVerified']).where(by, '=', value).executeTakeFirst();

/** Ends a user's unused links. better-auth stores them with no foreign key, so they are found by their content. */
export async function revokeLinks(
  db: Database,
  { id, email }: AccountUser,
  kinds: readonly Exclude<LinkKind, 'verify'>[] = ['sign-in', 'reset'],
): Promise<void> {
  const contents = kinds.map((kind) => (kind === 'reset' ? id : JSON.stringify({ type: 'magic-link', email })));
  await db.deleteFrom('verification').where('value', 'in', contents).execute();
}

/** better-auth, which keeps passwords, sign-ins and links. Its own HTTP routes are never mounted. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- its type is inferred from these options
export const createIdentity = (db: Database, sendLink: SendLink, secret: string, publicUrl: string) =>
  betterAuth({
    database: { db, type: isSqlite(db) ? 'sqlite' : 'postgres', transaction: true },
    secret,
    baseURL: publicUrl,
    telemetry: { enabled: false },
    // Its messages quote e-mail addresses.
    logger: { disabled: true },
    // A year from the last use: some meters are read only once a season.
    session: { expiresIn: 365 * 24 * HOUR },
    user: { additionalFields: { firstAccount: { type: 'number', required: false } } },
    verification: { storeIdentifier: 'hashed' },
    emailAndPassword: {
      enabled: true,
      minPasswordLength: WIRE_LIMITS.minPasswordLength,
      maxPasswordLength: WIRE_LIMITS.maxPasswordLength,
      revokeSessionsOnPasswordReset: true,
      resetPasswordTokenExpiresIn: LINK_HOURS.reset * HOUR,
      sendResetPassword: ({ user, token }) => sendLink('reset', user, token),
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
      sendVerificationEmail: ({ user, token }) => sendLink('verify', user, token),
    },
    plugins: [
      bearer(),
      magicLink({
        // A slip in the address must not start a second, empty account.
        disableSignUp: true,
        expiresIn: LINK_HOURS['sign-in'] * HOUR,
        sendMagicLink: ({ token, metadata }) => sendLink('sign-in', metadata as AccountUser, token),
      }),
    ],
  });

export type Identity = ReturnType<typeof createIdentity>;
