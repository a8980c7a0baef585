import { z } from 'zod';
import { storeOwner, type Account } from '@/stores/account';
import { defineMeta } from '@/stores/rows/meta';
import type { RowStore } from '@/stores/rows/row-store';
import { currentScope, LOCAL_SCOPE, type OpenScope } from '@/stores/scope';
import { useSyncStatus } from '../sync/connection';
import { getOrOpenScope, scopeOfReplacedAccount } from './copies';
import { hasContent } from './join';
import { joiningScope, leavingScope } from './move-data';

export interface JoinQuestion {
  reason: 'both-have-data' | 'kept-apart' | 'account-gone' | 'server-away';
  from: RowStore;
  /** Not where that would leave the data out of reach for good. */
  canStayApart: boolean;
}

/** Whether data on the device should move into the account. No answer ends the sign-in. */
export type AskToJoin = (question: JoinQuestion) => Promise<boolean | undefined>;

const keptApart = defineMeta('keptApart', z.boolean());

/** From now on, what this store holds joins an account only if the user says so. */
export const keepApart = (store: RowStore): Promise<void> =>
  store.transact((transaction) => keptApart.write(transaction, true));

type Candidate = { source: OpenScope; reason?: JoinQuestion['reason']; canStayApart?: boolean };

function openDataFor(account: Account, to: OpenScope): Candidate | undefined {
  const source = currentScope();
  if (source.scope === LOCAL_SCOPE) {
    if (hasContent(to.store)) return { source, reason: 'both-have-data' };
    return { source, reason: keptApart.read(source.store) ? 'kept-apart' : undefined };
  }
  const { problem } = useSyncStatus.getState();
  if (source === to || !problem) return undefined;
  if (problem === 'account-gone') return { source, reason: 'account-gone', canStayApart: false };
  return storeOwner.read(source.store)?.server === account.server ? undefined : { source, reason: 'server-away' };
}

/** The scopes that move into the account at this sign-in. None where the user backed out. */
export async function chooseWhatJoins(
  account: Account,
  to: OpenScope,
  ask: AskToJoin,
): Promise<OpenScope[] | undefined> {
  const unfinished = joiningScope.get();
  if (unfinished) return unfinished === to.scope ? [await getOrOpenScope(leavingScope.get())] : [];

  const candidates = [openDataFor(account, to) ?? []].flat();
  const replaced = scopeOfReplacedAccount(account);
  if (replaced && replaced !== candidates[0]?.source.scope) {
    candidates.unshift({ source: await getOrOpenScope(replaced), reason: 'account-gone' });
  }
  const joining: OpenScope[] = [];
  for (const { source, reason, canStayApart = true } of candidates) {
    const joins = !reason || (hasContent(source.store) && (await ask({ reason, from: source.store, canStayApart })));
    if (joins === undefined) return undefined;
    if (joins) joining.push(source);
  }
  return joining;
}
