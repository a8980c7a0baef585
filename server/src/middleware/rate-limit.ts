import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Settings } from '../config/settings';
import { ApiError } from '../services/api-error';

/** Tries in each window. A household shares one network address, so that limit is the looser one. */
export const RATE_LIMITS = {
  signIn: { minutes: 15, perAddress: 120, perAccount: 20 },
  mail: { minutes: 60, perAddress: 60, perAccount: 10 },
  support: { minutes: 60, perAddress: 60, perAccount: 20 },
} as const;

/** Counts a try from this caller, and for this e-mail address or account. Throws when either has had too many. */
export type RateLimit = (c: Context, account?: string) => Promise<void>;

/** Each trusted proxy appends one address. Whatever stands before those came from the caller. */
function callerAddress(c: Context, trustedProxies: number): string {
  const forwarded = trustedProxies > 0 && c.req.header('X-Forwarded-For')?.split(',').at(-trustedProxies)?.trim();
  return forwarded || (getConnInfo(c).remote.address ?? '');
}

export function createRateLimit(settings: Settings, kind: keyof typeof RATE_LIMITS): RateLimit {
  const { minutes, perAddress, perAccount } = RATE_LIMITS[kind];
  const addresses = new RateLimiterMemory({ points: perAddress, duration: minutes * 60 });
  const accounts = new RateLimiterMemory({ points: perAccount, duration: minutes * 60 });

  return async (c, account) => {
    if (!settings.RATE_LIMITS) return;
    const refuse = ({ msBeforeNext }: RateLimiterRes): never => {
      c.header('Retry-After', String(Math.ceil(msBeforeNext / 1000)));
      throw new ApiError('rate-limited', `Too many tries. Try again in ${Math.ceil(msBeforeNext / 60_000)} min.`);
    };
    await addresses.consume(callerAddress(c, settings.TRUSTED_PROXIES)).catch(refuse);
    if (account) await accounts.consume(account).catch(refuse);
  };
}
