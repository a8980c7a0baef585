import { z } from 'zod';
import { photoFiles } from '@/lib/photos/photo-files';
import { definePreference } from '@/stores/preferences';
import { currentScope, LOCAL_SCOPE, openScope, openScopeDisk, switchScope, type OpenScope } from '@/stores/scope';
import { screenshotScope } from '../support/outbox';
import { copyRows } from './join';

/** The account that the data made before sign-in is moving into. It can then go to no other. */
export const joiningScope = definePreference('joining', z.string().nullable(), null);

/** A store is open only once, since each holds its rows in memory. */
export const reachScope = async (scope: string): Promise<OpenScope> =>
  currentScope().scope === scope ? currentScope() : openScope(scope);

/** For a scope that is not the open one. */
export async function eraseScope({ scope, store }: OpenScope): Promise<void> {
  // Lets a save in progress finish.
  await store.transact(() => undefined);
  await photoFiles.eraseScope(scope);
  await photoFiles.eraseScope(screenshotScope(scope));
  await (await openScopeDisk(scope)).erase();
}

/** Copies all, opens the account, and only then erases the original. Cut off anywhere, it is run again. */
export async function moveLocalData(local: OpenScope, account: OpenScope): Promise<void> {
  await joiningScope.set(account.scope);
  const editCount = (): number => local.store.state.getState().editCount;
  const copied = editCount();
  async function copy(): Promise<void> {
    await copyRows(local.store, account.store);
    await photoFiles.copyScope(local.scope, account.scope);
  }

  await copy();
  await (await openScopeDisk(account.scope)).write(Object.entries(local.store.state.getState().setAside));
  if (currentScope() === local) await switchScope(account);
  await local.store.transact(() => undefined);
  if (editCount() !== copied) await copy();
  await eraseScope(local);
  await joiningScope.set(null);
}

export async function finishInterruptedMove(): Promise<void> {
  const scope = joiningScope.get();
  if (scope) await moveLocalData(await reachScope(LOCAL_SCOPE), await reachScope(scope));
}
