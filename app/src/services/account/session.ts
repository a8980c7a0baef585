import type { SignIn } from '@meters/core';
import { logFailure } from '@/lib/error-log';
import { chosenServer, scopeOf, storeOwner } from '@/stores/account';
import type { RowStore } from '@/stores/rows/row-store';
import { currentScope, LOCAL_SCOPE, openScope, switchScope } from '@/stores/scope';
import { ApiError, failedWith } from '../api/api';
import { httpApi } from '../api/http-api';
import { supportMessages } from '../support/outbox';
import { connect, connectedApi, currentHoldings, disconnect } from '../sync/connection';
import { pullRows } from '../sync/pull';
import { photosToUpload } from '../sync/uploads';
import { hasContent } from './join';
import { eraseScope, joiningScope, moveLocalData, reachScope } from './local-data';
import { forgetTokens, readTokens, storeTokens } from './tokens';

/** Whether the device's own data should join an account that has data already. No answer ends the sign-in. */
export type AskToJoin = (local: RowStore, account: RowStore) => Promise<boolean | undefined>;

/** Tells the server if it can be reached. Otherwise the sign-in expires there by itself. */
export const endOnServer = (server: string, refreshToken: string): void =>
  void httpApi(server).logout(refreshToken).catch(logFailure('sign out on the server'));

async function endCurrentSignIn(): Promise<void> {
  const { scope, store } = currentScope();
  const account = storeOwner.read(store);
  const tokens = await readTokens(scope);
  disconnect();
  if (account && tokens) endOnServer(account.server, tokens.refreshToken);
  await forgetTokens();
}

/** Opens the account's own rows and starts syncing them. Says whether it did. */
export async function enterAccount(server: string, signIn: SignIn, askToJoin: AskToJoin): Promise<boolean> {
  const account = { server, ...signIn.user };
  const before = currentScope();
  const opened = await reachScope(scopeOf(account));
  const claim = joiningScope.get();
  let joins = before.scope === LOCAL_SCOPE && (claim ?? opened.scope) === opened.scope;

  if (opened !== before) await pullRows(opened.store, httpApi(server).account(signIn));
  if (joins && !claim && hasContent(opened.store)) {
    const answer = hasContent(before.store) ? await askToJoin(before.store, opened.store) : false;
    if (answer === undefined) {
      endOnServer(server, signIn.refreshToken);
      if (!storeOwner.read(opened.store)) await eraseScope(opened);
      return false;
    }
    joins = answer;
  }

  await opened.store.transact((transaction) => storeOwner.write(transaction, account));
  await endCurrentSignIn();
  await storeTokens(opened.scope, signIn);
  chosenServer.remember(server);
  try {
    await (joins ? moveLocalData(before, opened) : switchScope(opened));
  } finally {
    await connect();
  }
  return true;
}

/** How many rows, photos and messages exist only on this device. */
export async function countUnsynced(): Promise<number> {
  const holdings = currentHoldings();
  const { store } = holdings;
  const ids = [...store.queued(), ...(await photosToUpload(holdings))].map(({ id }) => id);
  return new Set(ids).size + (supportMessages.read(store) ?? []).filter(({ status }) => status !== 'sent').length;
}

/** Unless erased, the account's data stays on the device, out of sight, until the same account signs in. */
export async function leaveAccount(data: 'keep' | 'erase'): Promise<void> {
  const left = currentScope();
  const local = await openScope(LOCAL_SCOPE);
  await endCurrentSignIn();
  await switchScope(local);
  if (data === 'erase') await eraseScope(left);
}

export async function deleteAccount(): Promise<void> {
  const api = connectedApi();
  if (!api) throw new ApiError('unauthorized');
  await api.deleteAccount().catch((error: unknown) => {
    // An earlier try worked, and its reply was lost.
    if (!failedWith(error, 'account-gone')) throw error;
  });
  await leaveAccount('erase');
}
