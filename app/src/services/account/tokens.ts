import { z } from 'zod';
import { logFailure } from '@/lib/error-log';
import { parseJson } from '@/lib/json';
import { readSecret, writeSecret } from '@/lib/secret';
import type { Tokens } from '../api/api';

const NAME = 'sign-in';
const schema = z.object({ scope: z.string(), accessToken: z.string(), refreshToken: z.string() });

/** Tokens serve only the scope that they were issued for, so one account's rows are never sent with another's. */
export async function readTokens(scope: string): Promise<Tokens | undefined> {
  const stored = parseJson(schema, await readSecret(NAME).catch(logFailure('read tokens')));
  return stored?.scope === scope ? stored : undefined;
}

export const storeTokens = (scope: string, { accessToken, refreshToken }: Tokens): Promise<void> =>
  writeSecret(NAME, JSON.stringify({ scope, accessToken, refreshToken }));

/** Tokens that cannot be removed do no harm: their scope is closed, or the server has ended them. */
export const forgetTokens = (): Promise<void> => writeSecret(NAME, null).catch(logFailure('forget tokens'));
