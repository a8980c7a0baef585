import type { LinkOwner, LinkOwnerRequest } from '@meters/core';
import { verify } from 'hono/jwt';
import type { Database } from '../config/tables';
import { ApiError } from './api-error';
import { findUser, refuseWith, revokeLinks, type Identity } from './identity';

const BAD_LINK = new ApiError('bad-link', 'This link has expired or was already used. Ask for a new one.');

/** The links that are mailed to an account's address: to sign in, to confirm the address and to set a password. */
export class LinkService {
  constructor(
    private readonly db: Database,
    private readonly identity: Identity,
    private readonly secret: string,
  ) {}

  async mailSignInLink(email: string): Promise<void> {
    const user = await findUser(this.db, 'email', email);
    if (user) await this.identity.api.signInMagicLink({ body: { email, metadata: user }, headers: new Headers() });
  }

  async mailResetLink(email: string): Promise<void> {
    await this.identity.api.requestPasswordReset({ body: { email } });
  }

  /** Spends nothing, so that the app can say what a link would do while the user can still decline. */
  async ownerOf({ kind, token }: LinkOwnerRequest): Promise<LinkOwner> {
    const user = await (kind === 'verify'
      ? findUser(this.db, 'id', await this.userIdToConfirm(token))
      : findUser(this.db, 'email', await this.emailToSignIn(token)));
    if (!user) throw BAD_LINK;
    return { user: { id: user.id, email: user.email }, confirmed: Boolean(user.emailVerified) };
  }

  /** Resolves with the account's id and the token of its new sign-in. */
  async spendSignInLink(linkToken: string): Promise<{ userId: string; token: string }> {
    const { token, user } = await this.identity.api
      .magicLinkVerify({ query: { token: linkToken }, headers: new Headers() })
      .catch(refuseWith(BAD_LINK));
    await revokeLinks(this.db, user, ['sign-in']);
    return { userId: user.id, token };
  }

  /**
   * Anyone can register an address. Unless the one who confirms it has shown that the account is theirs too, its
   * password and sign-ins may be a stranger's, and they end.
   */
  async confirmAddress(token: string, { user, confirmed }: LinkOwner, holdsAccount: boolean): Promise<void> {
    if (!confirmed && !holdsAccount) {
      // The password goes first and commits by itself. `AuthService.login` relies on that order.
      await this.db.deleteFrom('account').where('userId', '=', user.id).execute();
      await this.db.deleteFrom('session').where('userId', '=', user.id).execute();
    }
    await this.identity.api.verifyEmail({ query: { token } }).catch(refuseWith(BAD_LINK));
  }

  async resetPassword(token: string, newPassword: string): Promise<void> {
    await this.identity.api.resetPassword({ body: { token, newPassword } }).catch(refuseWith(BAD_LINK));
  }

  private async userIdToConfirm(token: string): Promise<string> {
    // Whatever is wrong with a token, the link is a bad one.
    const claims = await verify(token, this.secret, 'HS256').catch(() => undefined);
    if (typeof claims?.userId !== 'string') throw BAD_LINK;
    return claims.userId;
  }

  private async emailToSignIn(token: string): Promise<string> {
    const { internalAdapter } = await this.identity.$context;
    const link = await internalAdapter.findVerificationValue(`magic-link:${token}`);
    if (!link || link.expiresAt.getTime() <= Date.now()) throw BAD_LINK;
    return (JSON.parse(link.value) as { email: string }).email;
  }
}
