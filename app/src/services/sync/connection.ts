import { AppState } from 'react-native';
import { create } from 'zustand';
import { logFailure } from '@/lib/error-log';
import { photoFiles } from '@/lib/photos/photo-files';
import { storeOwner } from '@/stores/account';
import { currentScope, currentStore } from '@/stores/scope';
import { forgetTokens, readTokens, storeTokens } from '../account/tokens';
import type { AccountApi } from '../api/api';
import { httpApi } from '../api/http-api';
import { retryMissingPhotos, setPhotoFetcher } from '../photos/missing-photos';
import { IDLE, startEngine, type SyncEngine, type SyncStatus } from './engine';
import { retryRefused } from './refused';
import type { ScopeData } from './uploads';

export const useSyncStatus = create<SyncStatus>(() => IDLE);

const endedSignIns = create<number>(() => 0);

/** Calls back when the server ends the sign-in. Returns how to stop. */
export const onSignInEnded = (listener: () => void): (() => void) => endedSignIns.subscribe(listener);

let connection: { api: AccountApi; engine: SyncEngine } | undefined;
/** Rises with each disconnection, so that what was begun before it can tell. */
let generation = 0;

export const currentScopeData = (): ScopeData => ({ ...currentScope(), files: photoFiles });

export const connectedApi = (): AccountApi | undefined => connection?.api;

export const requestSync = async (): Promise<void> => connection?.engine.sync();

/** For when the app or its network comes or goes. A wait on the old connection may be dead, so it is begun anew. */
export function refreshConnection(): void {
  const isInView = AppState.currentState !== 'background';
  connection?.engine.setLive(isInView);
  void requestSync();
}

/** The sync that a user asks for, which also gives refused changes another try. */
export async function syncNow(): Promise<void> {
  // If the device's storage refuses this, the sync says so.
  await retryRefused(currentStore()).catch(logFailure('retry refused changes'));
  await requestSync();
}

function showStatus(status: SyncStatus): void {
  const before = useSyncStatus.getState();
  useSyncStatus.setState(status, true);
  if (status.syncedAt !== before.syncedAt) retryMissingPhotos();
  if (status.problem === 'unauthorized' && before.problem !== 'unauthorized') {
    void forgetTokens();
    endedSignIns.setState((count) => count + 1, true);
  }
}

export function disconnect(): void {
  generation++;
  if (connection) setPhotoFetcher(null);
  connection?.engine.stop();
  connection = undefined;
  useSyncStatus.setState(IDLE, true);
}

/** Starts syncing the open scope, if it belongs to an account. */
export async function connect(): Promise<void> {
  disconnect();
  const started = generation;
  const isCurrent = (): boolean => started === generation;
  const data = currentScopeData();
  const { scope, store } = data;
  const account = storeOwner.read(store);
  const tokens = account && (await readTokens(scope));
  if (!account || !isCurrent()) return;
  if (!tokens) return useSyncStatus.setState({ problem: 'unauthorized' });

  // A fresh access token that cannot be stored costs one more refresh at the next launch.
  const api = httpApi(account.server).account(tokens, (fresh) => {
    if (isCurrent()) storeTokens(scope, fresh).catch(logFailure('store tokens'));
  });
  connection = { api, engine: startEngine(data, api, showStatus) };
  setPhotoFetcher(async ({ scope: wanted, id, size }) => {
    if (wanted !== scope || !store.records.held('attachment', id)?.row?.storagePath) return null;
    const bytes = await api.downloadPhoto(id, size);
    return isCurrent() ? bytes : null;
  });
  refreshConnection();
}
