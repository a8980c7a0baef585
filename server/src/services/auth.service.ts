import { webcrypto } from 'node:crypto';
import { WIRE_LIMITS, type Credentials, type LinkSignIn, type SignIn } from '@meters/core';
import { isAPIError } from 'better-auth/api';
import { sign, verify } from 'hono/jwt';
import type { Database } from '../config/tables';
import { accountGone, ApiError } from './api-error';
import type { Identity } from './identity';

type Claims = { sub: string; sid: string; exp: number };

/** Turns a refusal by better-auth into ours. A fault, such as a database that is down, stays a fault. */
const refuseWith =
  (refusal: ApiError) =>
  (error: unknown): never => {
    throw isAPIError(error) && error.statusCode < 500 ? refusal : error;
  };

const refuseLink = refuseWith(
  new ApiError('bad-link', 'This link has expired or was already used. Ask for a new one.'),
);
const unauthorized = (): ApiError => new ApiError('unauthorized', 'Sign in again.');

/** A refresh token names its account, so that a device can learn that the account is gone. */
function splitRefreshToken(refreshToken: string): { userId: string; token: string } {
  const [userId = '', token = ''] = refreshToken.split('.');
  return { userId, token };
}

export class AuthService {
  /** Imported once: given text, hono/jwt imports it on every call. */
  private readonly key: Promise<webcrypto.CryptoKey>;

  constructor(
    private readonly db: Database,
    private readonly identity: Identity,
    secret: string,
  ) {
    const algorithm = { name: 'HMAC', hash: 'SHA-256' };
    this.key = webcrypto.subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['sign', 'verify']);
  }

  async register(credentials: Credentials): Promise<SignIn> {
    const { token, user } = await this.identity
      .signUpEmail({ body: { ...credentials, name: '' } })
      .catch(async (error: unknown) => {
        if (!(await this.findUser('email', credentials.email))) throw error;
        throw new ApiError('email-taken', 'This address already has an account. Sign in, or reset the password.');
      });
    return this.issueTokens(user.id, token ?? '');
  }

  async login(credentials: Credentials): Promise<SignIn> {
    const { token, user } = await this.identity
      .signInEmail({ body: credentials })
      .catch(refuseWith(new ApiError('wrong-credentials', 'The e-mail address or the password is wrong.')));
    return this.issueTokens(user.id, token);
  }

  refresh(refreshToken: string): Promise<SignIn> {
    const { userId, token } = splitRefreshToken(refreshToken);
    return this.issueTokens(userId, token);
  }

  async logout(refreshToken: string): Promise<void> {
    await this.db.deleteFrom('session').where('token', '=', splitRefreshToken(refreshToken).token).execute();
  }

  async mailSignInLink(email: string): Promise<void> {
    const user = await this.findUser('email', email);
    if (user) await this.identity.signInMagicLink({ body: { email, metadata: user }, headers: new Headers() });
  }

  async loginByLink(linkToken: string): Promise<LinkSignIn> {
    const { token, user } = await this.identity
      .magicLinkVerify({ query: { token: linkToken }, headers: new Headers() })
      .catch(refuseLink);
    const password = await this.db
      .selectFrom('account')
      .select('userId')
      .where('userId', '=', user.id)
      .executeTakeFirst();
    return { ...(await this.issueTokens(user.id, token)), passwordDropped: !password };
  }

  async confirmAddress(token: string): Promise<void> {
    await this.identity.verifyEmail({ query: { token } }).catch(refuseLink);
  }

  async mailResetLink(email: string): Promise<void> {
    await this.identity.requestPasswordReset({ body: { email } });
  }

  async resetPassword(token: string, newPassword: string): Promise<void> {
    await this.identity.resetPassword({ body: { token, newPassword } }).catch(refuseLink);
  }

  /** The account behind an access token. Its sign-in is looked up each time, so that ending one takes effect at once. */
  async authenticate(accessToken: string): Promise<string> {
    // Whatever is wrong with a token, the answer is the same.
    const { sub, sid } = (await verify(accessToken, await this.key, 'HS256').catch(() => ({}))) as Partial<Claims>;
    if (!sub || !sid) throw unauthorized();
    const session = await this.db.selectFrom('session').select('userId').where('id', '=', sid).executeTakeFirst();
    if (!session) throw await this.whyEnded(sub);
    return session.userId;
  }

  private async issueTokens(userId: string, token: string): Promise<SignIn> {
    const found = await this.identity.getSession({ headers: new Headers({ authorization: `Bearer ${token}` }) });
    if (!found) throw token ? await this.whyEnded(userId) : unauthorized();
    const { id, email } = found.user;
    const exp = Math.floor(Date.now() / 1000) + WIRE_LIMITS.accessTokenSeconds;
    const accessToken = await sign({ sub: id, sid: found.session.id, exp } satisfies Claims, await this.key, 'HS256');
    return { accessToken, refreshToken: `${id}.${token}`, user: { id, email } };
  }

  private async whyEnded(userId: string): Promise<ApiError> {
    return (await this.findUser('id', userId)) ? unauthorized() : accountGone();
  }

  private findUser(by: 'id' | 'email', value: string): Promise<SignIn['user'] | undefined> {
    return this.db.selectFrom('user').select(['id', 'email']).where(by, '=', value).executeTakeFirst();
  }
}
