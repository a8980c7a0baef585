import { z } from 'zod';
import { accountSchema, chosenServer, scopeOf, storeOwner, type Account } from '@/stores/account';
import { definePreference } from '@/stores/preferences';
import { currentScope, openScope, type OpenScope } from '@/stores/scope';

/** The accounts whose data is on this device, by scope. A scope keeps its name when its server gets a new address. */
const accountCopies = definePreference('accountCopies', z.record(z.string(), accountSchema), {});

export const rememberCopy = (scope: string, owner: Account): Promise<void> =>
  accountCopies.set({ ...accountCopies.get(), [scope]: owner });

export function forgetCopy(scope: string): Promise<void> {
  const { [scope]: _, ...others } = accountCopies.get();
  return accountCopies.set(others);
}

/** The current scope is reused, since a second copy of its rows in memory would miss later edits. */
export const getOrOpenScope = async (scope: string): Promise<OpenScope> =>
  currentScope().scope === scope ? currentScope() : openScope(scope);

function scopeWhere(matches: (owner: Account) => boolean): string | undefined {
  const { scope, store } = currentScope();
  const owners = Object.entries({ ...accountCopies.get(), [scope]: storeOwner.read(store) });
  return owners.find(([, owner]) => owner && matches(owner))?.[0];
}

/** The device's copy of an account, under whichever address it was made, or else an empty scope for it. */
export async function openCopy(account: Account): Promise<OpenScope> {
  const known = scopeWhere(
    ({ id, server, serverId = account.serverId }) =>
      id === account.id && (server === account.server || serverId === account.serverId),
  );
  if (known) return getOrOpenScope(known);
  const here = await getOrOpenScope(scopeOf(account));
  const server = chosenServer.get() ?? account.server;
  if (server === account.server || storeOwner.read(here.store)) return here;
  // Release 1.0 kept no list of copies, so one that it signed out of is known only by the last address.
  const earlier = await getOrOpenScope(scopeOf({ ...account, server }));
  return storeOwner.read(earlier.store) ? earlier : here;
}

/** An e-mail address has one account on a server, so the copy of another one with that address has lost its account. */
export const scopeOfReplacedAccount = (account: Account): string | undefined =>
  scopeWhere(({ id, server, email }) => id !== account.id && server === account.server && email === account.email);
