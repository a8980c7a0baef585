import { z } from 'zod';
import { create } from 'zustand';
import { openDisk } from '@/lib/disk';
import type { Disk } from '@/lib/disk.types';
import { keepErrorLog } from './error-log';
import { definePreference, loadPreferences } from './preferences';
import { openRowStore, type RowStore } from './rows/row-store';

/** Whose rows and photos are open: an account's key, or this before sign-in. */
export const LOCAL_SCOPE = 'local';

export interface OpenScope {
  scope: string;
  store: RowStore;
}

const lastScope = definePreference('scope', z.string(), LOCAL_SCOPE);

export const useOpenScope = create<OpenScope | null>(() => null);

export const openScopeDisk = (scope: string): Promise<Disk> => openDisk(`rows-${scope}`);

export const openScope = async (scope: string): Promise<OpenScope> => ({
  scope,
  store: await openRowStore(await openScopeDisk(scope)),
});

/** Makes these the rows that the app shows, now and at the next launch. */
export async function switchScope(opened: OpenScope): Promise<void> {
  await lastScope.set(opened.scope);
  useOpenScope.setState(opened, true);
}

export async function openStoredData(): Promise<void> {
  await loadPreferences();
  keepErrorLog();
  useOpenScope.setState(await openScope(lastScope.get()), true);
}

export function currentScope(): OpenScope {
  const opened = useOpenScope.getState();
  if (!opened) throw new Error('The stored data is not open yet.');
  return opened;
}

export const currentStore = (): RowStore => currentScope().store;
