import type { Context, MiddlewareHandler } from 'hono';
import type { AuthService } from '../services/auth.service';

export interface AppEnv {
  /** `userId` is set on routes behind `requireAccount`. */
  Variables: { userId: string };
}

/** Empty where the call has none. */
export const accessTokenOf = (c: Context): string => c.req.header('Authorization')?.replace(/^Bearer /i, '') ?? '';

export const requireAccount =
  (auth: AuthService): MiddlewareHandler<AppEnv> =>
  async (c, next) => {
    c.set('userId', await auth.authenticate(accessTokenOf(c)));
    await next();
  };
