import type { Timestamp } from '@meters/core';
import type { RowStore } from '@/stores/rows/row-store';
import { ApiError, failedWith, type AccountApi, type FailureCode } from '../api/api';
import { sendSupportMessages } from '../support/outbox';
import { createLane } from './lane';
import { syncRows } from './sync-rows';
import { uploadPhotos, type Holdings, type UploadProgress } from './uploads';

/** Anything that is not the server's doing is the device's storage refusing a write. */
export type SyncProblem = FailureCode | 'device-storage';

export const problemOf = (error: unknown): SyncProblem => (error instanceof ApiError ? error.code : 'device-storage');

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last sync of the rows failed. */
  problem: SyncProblem | null;
  syncedAt: Timestamp | null;
  /** The photos on their way, until a pull says that the server holds them. */
  uploads: Record<string, 'uploading' | 'uploaded' | undefined>;
}

export const IDLE: SyncStatus = { isSyncing: false, problem: null, syncedAt: null, uploads: {} };

export interface SyncEngine {
  /** Resolves once the rows have synced or failed to. Photos and support messages follow by themselves. */
  sync(): Promise<void>;
  /** Nothing is written or reported afterwards. */
  stop(): void;
}

/** Edits that follow each other closely share a sync. */
const EDIT_DELAY_MS = 300;

/** Keeps one account's store in step with its server: after each edit, when asked, and after a failure. */
export function startEngine(given: Holdings, api: AccountApi, onStatus: (status: SyncStatus) => void): SyncEngine {
  let status = IDLE;
  let stopped = false;
  let editTimer: ReturnType<typeof setTimeout> | undefined;

  // A reply may come after sign-out, when the store has been erased or opened afresh.
  const store: RowStore = {
    ...given.store,
    transact: (work) =>
      given.store.transact((transaction) => {
        if (stopped) throw new Error('Sync has stopped.');
        work(transaction);
      }),
  };
  const holdings = { ...given, store };

  function report(changed: Partial<SyncStatus>): void {
    status = { ...status, ...changed };
    if (!stopped) onStatus(status);
  }

  function handleFailure(error: unknown): void {
    if (!failedWith(error, 'unauthorized', 'account-gone')) return;
    report({ isSyncing: false, problem: error.code });
    stop();
  }

  const rows = createLane(async () => {
    const arrived = Object.keys(status.uploads).filter((id) => status.uploads[id] === 'uploaded');
    report({ isSyncing: true });
    try {
      await syncRows(store, api);
    } catch (error) {
      report({ isSyncing: false, problem: problemOf(error) });
      throw error;
    }
    const uploads = Object.entries(status.uploads).filter(([id, stage]) => stage && !arrived.includes(id));
    report({
      isSyncing: false,
      problem: null,
      syncedAt: new Date().toISOString(),
      uploads: Object.fromEntries(uploads),
    });
    void photos.run();
    void support.run();
  }, handleFailure);

  const photos = createLane(async () => {
    let uploaded = false;
    const onProgress: UploadProgress = (id, stage) => {
      if (stopped) throw new Error('Sync has stopped.');
      uploaded ||= stage === 'uploaded';
      report({ uploads: { ...status.uploads, [id]: stage } });
    };
    try {
      await uploadPhotos(holdings, api, onProgress);
    } finally {
      if (uploaded) await rows.run();
    }
  }, handleFailure);

  const support = createLane(() => sendSupportMessages(holdings, api), handleFailure);

  const stopWatching = store.state.subscribe(({ editCount }, before) => {
    if (editCount === before.editCount) return;
    clearTimeout(editTimer);
    editTimer = setTimeout(rows.run, EDIT_DELAY_MS);
  });

  function stop(): void {
    stopped = true;
    stopWatching();
    clearTimeout(editTimer);
    for (const lane of [rows, photos, support]) lane.stop();
  }

  return { sync: rows.run, stop };
}
