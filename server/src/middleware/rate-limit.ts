import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { networkOf } from '../config/addresses';
import type { Settings } from '../config/settings';
import { ApiError } from '../services/api-error';

/** Tries in each window. A household shares one network address, so that limit is the looser one. */
export const RATE_LIMITS = {
  signIn: { minutes: 15, perAddress: 120, perAccount: 20 },
  mail: { minutes: 60, perAddress: 60, perAccount: 10 },
  support: { minutes: 60, perAddress: 60, perAccount: 20 },
} as const;

/** The tries that each network address still has at an account whose password others have been guessing. */
export const SPARE_PASSWORD_TRIES = 3;

/** Counts a try from this caller, and for this e-mail address or account. Throws when either has had too many. */
export type RateLimit = (c: Context, account?: string) => Promise<void>;

/** Each trusted proxy appends one address. Whatever stands before those came from the caller. */
function callerAddress(c: Context, trustedProxies: number): string {
  const forwarded = trustedProxies > 0 && c.req.header('X-Forwarded-For')?.split(',').at(-trustedProxies)?.trim();
  return networkOf(forwarded || (getConnInfo(c).remote.address ?? ''));
}

const refusal =
  (c: Context) =>
  ({ msBeforeNext }: RateLimiterRes): never => {
    c.header('Retry-After', String(Math.ceil(msBeforeNext / 1000)));
    throw new ApiError('rate-limited', `Too many tries. Try again in ${Math.ceil(msBeforeNext / 60_000)} min.`);
  };

export function createRateLimit(settings: Settings, kind: keyof typeof RATE_LIMITS): RateLimit {
  const { minutes, perAddress, perAccount } = RATE_LIMITS[kind];
  const addresses = new RateLimiterMemory({ points: perAddress, duration: minutes * 60 });
  const accounts = new RateLimiterMemory({ points: perAccount, duration: minutes * 60 });

  return async (c, account) => {
    if (!settings.RATE_LIMITS) return;
    await addresses.consume(callerAddress(c, settings.TRUSTED_PROXIES)).catch(refusal(c));
    if (account) await accounts.consume(account).catch(refusal(c));
  };
}

/** Runs `check`, which rejects for a wrong password, unless this caller has tried too many for this account. */
export type PasswordLimit = <Result>(c: Context, email: string, check: () => Promise<Result>) => Promise<Result>;

/** Wrong passwords from elsewhere leave a caller fewer tries but never none, so a stranger cannot lock the owner out. */
export function createPasswordLimit(settings: Settings): PasswordLimit {
  const { minutes, perAccount } = RATE_LIMITS.signIn;
  const tries = new RateLimiterMemory({ points: perAccount, duration: minutes * 60 });

  return async (c, email, check) => {
    if (!settings.RATE_LIMITS) return check();
    const caller = `${email} ${callerAddress(c, settings.TRUSTED_PROXIES)}`;
    // A try counts before it is checked, or many at once would all pass.
    const [byCaller, byAnyone] = [await tries.penalty(caller), await tries.penalty(email)];
    if (byCaller.consumedPoints > (byAnyone.consumedPoints > perAccount ? SPARE_PASSWORD_TRIES : perAccount)) {
      refusal(c)(byCaller);
    }
    const result = await check();
    await Promise.all([tries.delete(caller), tries.reward(email)]);
    return result;
  };
}
