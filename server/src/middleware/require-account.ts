import type { MiddlewareHandler } from 'hono';
import type { AuthService } from '../services/auth.service';

export interface AppEnv {
  /** `userId` is set on routes behind `requireAccount`. */
  Variables: { userId: string };
}

export const requireAccount =
  (auth: AuthService): MiddlewareHandler<AppEnv> =>
  async (c, next) => {
    c.set('userId', await auth.authenticate(c.req.header('Authorization')?.replace(/^Bearer /i, '') ?? ''));
    await next();
  };
