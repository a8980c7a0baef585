import type { SignIn } from '@meters/core';
import { logFailure } from '@/lib/error-log';
import { chosenServer, storeOwner, type Account } from '@/stores/account';
import { currentScope, LOCAL_SCOPE, openScope, switchScope } from '@/stores/scope';
import { ApiError, failedWith, type AccountApi } from '../api/api';
import { httpApi } from '../api/http-api';
import { connect, connectedApi, currentScopeData, disconnect } from '../sync/connection';
import { completeServerCopy } from '../sync/server-copy';
import { pullOnly } from '../sync/sync-rows';
import { openCopy, rememberCopy } from './copies';
import { hasContent } from './join';
import { eraseScope, moveData } from './move-data';
import { forgetTokens, readTokens, storeTokens } from './tokens';
import { chooseWhatJoins, keepApart, type AskToJoin } from './what-joins';

export interface SignInQuestions {
  askToJoin: AskToJoin;
  /** Whether the device's copy of this account should sync with the new address. */
  askToReaddress(owner: Account): Promise<boolean | undefined>;
}

/** Tells the server if it can be reached. Otherwise the sign-in expires there by itself. */
const endOnServer = (server: string, refreshToken: string): void =>
  void httpApi(server).logout(refreshToken).catch(logFailure('sign out on the server'));

async function endCurrentSignIn(): Promise<void> {
  const { scope, store } = currentScope();
  const account = storeOwner.read(store);
  const tokens = await readTokens(scope);
  if (account) await rememberCopy(scope, account);
  disconnect();
  if (account && tokens) endOnServer(account.server, tokens.refreshToken);
  await forgetTokens();
}

function signedInApi(): AccountApi {
  const api = connectedApi();
  if (!api) throw new ApiError('unauthorized');
  return api;
}

/** Opens the account's own rows and starts syncing them. Says whether it did. */
export async function enterAccount(server: string, signIn: SignIn, questions: SignInQuestions): Promise<boolean> {
  const api = httpApi(server);
  const account: Account = { server, serverId: (await api.health()).serverId, ...signIn.user };
  const opened = await openCopy(account);
  const owner = storeOwner.read(opened.store);

  async function backOut(): Promise<false> {
    endOnServer(server, signIn.refreshToken);
    if (!owner) await eraseScope(opened);
    return false;
  }

  // Any server can claim another's id, so only the user can say that it is the same one.
  if (owner && owner.server !== server && !(await questions.askToReaddress(owner))) return backOut();
  if (opened !== currentScope()) await pullOnly(opened.store, api.account(signIn));
  const joining = await chooseWhatJoins(account, opened, questions.askToJoin);
  if (!joining) return backOut();

  // Before the new address is stored, so that the old tokens can never be sent there.
  await endCurrentSignIn();
  try {
    await opened.store.transact((transaction) => storeOwner.write(transaction, account));
    await storeTokens(opened.scope, signIn);
    chosenServer.remember(server);
    for (const source of joining) await moveData(source, opened);
    await switchScope(opened);
  } finally {
    await connect();
  }
  return true;
}

/** Unless erased, the account's data stays on the device, out of sight, until the same account signs in. */
export async function leaveAccount(data: 'keep' | 'erase'): Promise<void> {
  const left = currentScope();
  const local = await openScope(LOCAL_SCOPE);
  if (hasContent(local.store)) await keepApart(local.store);
  await endCurrentSignIn();
  await switchScope(local);
  if (data === 'erase') await eraseScope(left);
}

/** Signs out and erases the device's copy, but only if the server holds all of it. Gives how many items it lacks. */
export async function eraseCheckedCopy(): Promise<number> {
  const api = signedInApi();
  const checked = currentScope();
  disconnect();
  try {
    const missing = await completeServerCopy(currentScopeData(), api);
    // The check takes a while, and the user may have signed out meanwhile.
    if (currentScope() !== checked) throw new ApiError('unauthorized');
    if (missing === 0) await leaveAccount('erase');
    return missing;
  } finally {
    await connect();
  }
}

/** For an account that is gone: its data becomes the device's own. */
export async function goOnWithoutAccount(): Promise<void> {
  const local = await openScope(LOCAL_SCOPE);
  await keepApart(local.store);
  disconnect();
  await moveData(currentScope(), local).finally(connect);
  await forgetTokens();
}

export async function deleteAccount(): Promise<void> {
  await signedInApi()
    .deleteAccount()
    .catch((error: unknown) => {
      // An earlier try worked, and its reply was lost.
      if (!failedWith(error, 'account-gone')) throw error;
    });
  await leaveAccount('erase');
}
