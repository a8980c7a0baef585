import { accountUserSchema } from '@meters/core';
import { z } from 'zod';
import { PAGE_ORIGIN } from '@/lib/opened-from';
import { parseServerAddress } from '@/lib/server-address';
import { definePreference } from './preferences';
import { defineMeta } from './rows/meta';
import { useRows } from './shown-rows';

export const accountSchema = accountUserSchema.extend({ server: z.string(), serverId: z.string().optional() });
export type Account = z.output<typeof accountSchema>;

/** Whose rows a store holds. It is kept in that store, so that the two can never be mismatched. */
export const storeOwner = defineMeta('account', accountSchema);

export const useAccount = (): Account | undefined => useRows(({ meta }) => storeOwner.parse(meta));

/** Distinct for each server and user, and fit to name a file on any file system. */
export const scopeOf = ({ server, id }: Account): string =>
  `${server} ${id}`.replace(/[^a-z\d]/g, (character) => `-${character.charCodeAt(0).toString(36)}-`);

/** The server of the last sign-in, or at first the one that the app was built for or loaded from. */
export const chosenServer = definePreference(
  'server',
  z.string().nullable(),
  parseServerAddress(process.env.EXPO_PUBLIC_API_URL ?? '') ?? PAGE_ORIGIN,
);
