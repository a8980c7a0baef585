import type { Context, MiddlewareHandler } from 'hono';
import type { AuthService, Claims } from '../services/auth.service';

export interface AppEnv {
  /** These are set on routes behind `requireAccount`. */
  Variables: { userId: string; claims: Claims };
}

/** Empty where the call has none. */
export const accessTokenOf = (c: Context): string => c.req.header('Authorization')?.replace(/^Bearer /i, '') ?? '';

export const requireAccount =
  (auth: AuthService): MiddlewareHandler<AppEnv> =>
  async (c, next) => {
    const claims = await auth.authenticate(accessTokenOf(c));
    c.set('claims', claims);
    c.set('userId', claims.sub);
    await next();
  };
