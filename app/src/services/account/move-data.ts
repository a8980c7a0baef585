import { z } from 'zod';
import { photoFiles } from '@/lib/photos/photo-files';
import { asStorageError } from '@/lib/storage-error';
import { definePreference } from '@/stores/preferences';
import { currentScope, LOCAL_SCOPE, openScopeDisk, switchScope, type OpenScope } from '@/stores/scope';
import { screenshotScope } from '../support/outbox';
import { forgetCopy, getOrOpenScope } from './copies';
import { copyRows } from './join';

/** The scope that data is moving into. It is stored so that a move which was cut off ends in the same account. */
export const joiningScope = definePreference('joining', z.string().nullable(), null);
export const leavingScope = definePreference('leaving', z.string(), LOCAL_SCOPE);

/** For a scope that is not the open one. */
export async function eraseScope({ scope, store }: OpenScope): Promise<void> {
  // Lets a save in progress finish.
  await store.transact(() => undefined);
  await photoFiles.eraseScope(scope);
  await photoFiles.eraseScope(screenshotScope(scope));
  await (await openScopeDisk(scope)).erase();
  await forgetCopy(scope);
}

/** Copies all, opens the target, and only then erases the original. Cut off anywhere, it is run again. */
export async function moveData(from: OpenScope, to: OpenScope): Promise<void> {
  await leavingScope.set(from.scope);
  await joiningScope.set(to.scope);
  const editCount = (): number => from.store.state.getState().editCount;
  const copied = editCount();
  async function copy(): Promise<void> {
    await copyRows(from.store, to.store, from.scope !== LOCAL_SCOPE);
    await photoFiles.copyScope(from.scope, to.scope).catch((error: unknown) => Promise.reject(asStorageError(error)));
  }

  await copy();
  await (await openScopeDisk(to.scope)).write(Object.entries(from.store.state.getState().setAside));
  if (currentScope() === from) await switchScope(to);
  await from.store.transact(() => undefined);
  if (editCount() !== copied) await copy();
  await eraseScope(from);
  await joiningScope.set(null);
}

export async function finishInterruptedMove(): Promise<void> {
  const scope = joiningScope.get();
  if (scope) await moveData(await getOrOpenScope(leavingScope.get()), await getOrOpenScope(scope));
}
