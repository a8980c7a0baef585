import type { Credentials } from '@meters/core';
import type { Settings } from '../config/settings';
import type { Database } from '../config/tables';
import { ApiError } from './api-error';
import { findUser, type Identity } from './identity';

/** Creates the accounts that the REGISTRATION setting allows. */
export class Registration {
  constructor(
    private readonly db: Database,
    private readonly identity: Identity,
    private readonly allowed: Settings['REGISTRATION'],
  ) {}

  /** Resolves with the new account's id and the token of its first sign-in. */
  async createAccount({ email, password }: Credentials): Promise<{ userId: string; token: string }> {
    await this.refuseUnlessAllowed(email);
    // The column is unique, so of two registrations that both found no account, the database takes one.
    const firstAccount = this.allowed === 'first' ? 1 : undefined;
    const { token, user } = await this.identity.api
      .signUpEmail({ body: { email, password, name: '', firstAccount } })
      .catch(async (error: unknown) => {
        await this.refuseUnlessAllowed(email);
        if (!(await findUser(this.db, 'email', email))) throw error;
        throw new ApiError('email-taken', 'This address already has an account. Sign in, or reset the password.');
      });
    return { userId: user.id, token: token ?? '' };
  }

  private async refuseUnlessAllowed(email: string): Promise<void> {
    if (await this.allows(email)) return;
    throw new ApiError('registration-closed', 'The REGISTRATION setting of this server does not allow this account.');
  }

  private async allows(email: string): Promise<boolean> {
    if (this.allowed === 'first') return !(await this.db.selectFrom('user').select('id').limit(1).executeTakeFirst());
    return this.allowed === 'open' || this.allowed.includes(email);
  }
}
