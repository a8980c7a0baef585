import { webcrypto } from 'node:crypto';
import { WIRE_LIMITS, type Credentials, type LinkSignIn, type SignIn } from '@meters/core';
import { sign, verify } from 'hono/jwt';
import type { Database } from '../config/tables';
import { accountGone, ApiError } from './api-error';
import { findUser, refuseWith, type Identity } from './identity';
import type { LinkService } from './link.service';
import type { Registration } from './registration';

/** What an access token says: its account, its sign-in, and the second at which it expires. */
export type Claims = { sub: string; sid: string; exp: number };

const WRONG_CREDENTIALS = new ApiError('wrong-credentials', 'The e-mail address or the password is wrong.');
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
    private readonly registration: Registration,
    private readonly links: LinkService,
    secret: string,
  ) {
    const algorithm = { name: 'HMAC', hash: 'SHA-256' };
    this.key = webcrypto.subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['sign', 'verify']);
  }

  async register(credentials: Credentials): Promise<SignIn> {
    const { userId, token } = await this.registration.createAccount(credentials);
    return this.issueTokens(userId, token);
  }

  async login(credentials: Credentials): Promise<SignIn> {
    const checkedHash = await this.passwordHashOf(credentials.email);
    const { token, user } = await this.identity.api
      .signInEmail({ body: credentials })
      .catch(refuseWith(WRONG_CREDENTIALS));
    // Checking a password takes a while. If it was dropped meanwhile, this sign-in began too late to be ended with it.
    if ((await this.passwordHashOf(user.email)) !== checkedHash) {
      await this.db.deleteFrom('session').where('token', '=', token).execute();
      throw WRONG_CREDENTIALS;
    }
    return this.issueTokens(user.id, token);
  }

  /** Rejects unless this is the account's password. It leaves no sign-in behind. */
  async checkPassword(credentials: Credentials): Promise<void> {
    await this.logout((await this.login(credentials)).refreshToken);
  }

  refresh(refreshToken: string): Promise<SignIn> {
    const { userId, token } = splitRefreshToken(refreshToken);
    return this.issueTokens(userId, token);
  }

  async logout(refreshToken: string): Promise<void> {
    await this.db.deleteFrom('session').where('token', '=', splitRefreshToken(refreshToken).token).execute();
  }

  async loginByLink(linkToken: string): Promise<LinkSignIn> {
    const { userId, token } = await this.links.spendSignInLink(linkToken);
    const signIn = await this.issueTokens(userId, token);
    return { ...signIn, passwordDropped: !(await this.passwordHashOf(signIn.user.email)) };
  }

  async authenticate(accessToken: string): Promise<Claims> {
    // Whatever is wrong with a token, the answer is the same.
    const claims = (await verify(accessToken, await this.key, 'HS256').catch(() => ({}))) as Claims;
    await this.refuseEndedSignIn(claims);
    return claims;
  }

  /** The sign-in behind a token is looked up each time, so that ending one takes effect at once. */
  async refuseEndedSignIn({ sub, sid, exp = 0 }: Partial<Claims>): Promise<void> {
    if (!sub || !sid || exp * 1000 <= Date.now()) throw unauthorized();
    const session = await this.db.selectFrom('session').select('userId').where('id', '=', sid).executeTakeFirst();
    if (session?.userId !== sub) throw await this.whyEnded(sub);
  }

  private async issueTokens(userId: string, token: string): Promise<SignIn> {
    const found = await this.identity.api.getSession({ headers: new Headers({ authorization: `Bearer ${token}` }) });
    if (!found) throw token ? await this.whyEnded(userId) : unauthorized();
    const { id, email } = found.user;
    const exp = Math.floor(Date.now() / 1000) + WIRE_LIMITS.accessTokenSeconds;
    const accessToken = await sign({ sub: id, sid: found.session.id, exp } satisfies Claims, await this.key, 'HS256');
    return { accessToken, refreshToken: `${id}.${token}`, user: { id, email } };
  }

  private async whyEnded(userId: string): Promise<ApiError> {
    return (await findUser(this.db, 'id', userId)) ? unauthorized() : accountGone();
  }

  private async passwordHashOf(email: string): Promise<string | null | undefined> {
    const found = await this.db
      .selectFrom('account')
      .innerJoin('user', 'user.id', 'account.userId')
      .select('password')
      .where('email', '=', email)
      .executeTakeFirst();
    return found?.password;
  }
}
