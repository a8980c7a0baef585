import type { Timestamp } from '@meters/core';
import type { RowStore } from '@/stores/rows/row-store';
import { failedWith, type AccountApi } from '../api/api';
import { sendSupportMessages } from '../support/outbox';
import { createChangeListener } from './change-listener';
import type { HeldBack } from './future-edits';
import { problemOf, type SyncProblem } from './problem';
import type { PulledPage } from './pull';
import { createRetryingTask } from './retrying-task';
import { noteFailure, noteSuccess } from './stuck';
import { syncRows } from './sync-rows';
import { uploadPhotos, type ScopeData, type UploadProgress } from './uploads';

export interface SyncStatus extends HeldBack {
  isSyncing: boolean;
  /** Why the last sync of the rows failed. */
  problem: SyncProblem | null;
  /** Why the last upload of photos failed, other than by a refusal of one photo. */
  uploadProblem: SyncProblem | null;
  /** Set once sync has failed for a day. */
  stuckSince: Timestamp | null;
  syncedAt: Timestamp | null;
  /** The photos on their way, until a pull says that the server holds them. */
  uploads: Record<string, 'uploading' | 'uploaded' | undefined>;
}

export const IDLE: SyncStatus = {
  isSyncing: false,
  problem: null,
  uploadProblem: null,
  stuckSince: null,
  syncedAt: null,
  uploads: {},
  skewMs: null,
  futureRows: [],
};

export interface SyncEngine {
  /** Resolves once the rows have synced or failed to. Photos and support messages follow by themselves. */
  sync(): Promise<void>;
  /** Ends any wait for other devices' changes, and says whether each sync from now on begins another. */
  setLive(isLive: boolean): void;
  /** Nothing is written or reported afterwards. */
  stop(): void;
}

/** Keeps one account's store in step with its server: after each edit here or elsewhere, when asked, and after a failure. */
export function startEngine(given: ScopeData, api: AccountApi, onStatus: (status: SyncStatus) => void): SyncEngine {
  let status = IDLE;
  let stopped = false;
  let isLive = false;
  /** What started the next sync: a request, which pulls afresh, or a waiting pull, whose page it then stores. */
  let nextSync: PulledPage | 'asked' | undefined;

  // A reply may come after sign-out, when the store has been erased or opened afresh.
  const store: RowStore = {
    ...given.store,
    transact: (work, options) =>
      given.store.transact((transaction) => {
        if (stopped) throw new Error('Sync has stopped.');
        work(transaction);
      }, options),
  };
  const data = { ...given, store };

  function report(changed: Partial<SyncStatus>): void {
    status = { ...status, ...changed };
    if (!stopped) onStatus(status);
  }

  function stopIfSignedOut(error: unknown): void {
    if (!failedWith(error, 'unauthorized')) return;
    report({ isSyncing: false, problem: error.code });
    stop();
  }

  function sync(): Promise<void> {
    nextSync = 'asked';
    return rows.run();
  }

  const changes = createChangeListener(store, api, (awaited) => {
    nextSync ??= awaited;
    void rows.run();
  });

  const rows = createRetryingTask(async () => {
    const awaited = nextSync === 'asked' ? undefined : nextSync;
    nextSync = undefined;
    const arrived = awaited ? [] : Object.keys(status.uploads).filter((id) => status.uploads[id] === 'uploaded');
    if (!awaited) report({ isSyncing: true });
    const heldBack = await syncRows(store, api, awaited).catch((error: unknown) => {
      if (!stopped) report({ isSyncing: false, problem: problemOf(error), stuckSince: noteFailure(store) });
      throw error;
    });
    const uploads = Object.entries(status.uploads).filter(([id, stage]) => stage && !arrived.includes(id));
    report({
      ...heldBack,
      isSyncing: false,
      problem: null,
      syncedAt: new Date().toISOString(),
      uploads: Object.fromEntries(uploads),
    });
    if (isLive) changes.listen();
    // A wait in which nothing happened is no reason to send a refused photo again.
    if (awaited?.page.rows.length === 0) return;
    void photos.run();
    void support.run();
  }, stopIfSignedOut);

  const photos = createRetryingTask(async () => {
    let uploaded = false;
    const onProgress: UploadProgress = (id, stage) => {
      if (stopped) throw new Error('Sync has stopped.');
      uploaded ||= stage === 'uploaded';
      report({ uploads: { ...status.uploads, [id]: stage } });
    };
    try {
      await uploadPhotos(data, api, onProgress);
      if (!stopped && !status.problem) noteSuccess(store);
      if (status.uploadProblem) report({ uploadProblem: null });
    } catch (error) {
      if (!stopped) report({ uploadProblem: problemOf(error), stuckSince: noteFailure(store) });
      throw error;
    } finally {
      if (uploaded) await sync();
    }
  }, stopIfSignedOut);

  const support = createRetryingTask(() => sendSupportMessages(data, api), stopIfSignedOut);

  // The first edit is pushed at once. Those made while it is on its way share the next sync.
  const stopWatching = store.state.subscribe(({ editCount }, before) => {
    if (editCount !== before.editCount) void sync();
  });

  function setLive(wanted: boolean): void {
    isLive = wanted && !stopped;
    changes.cancel();
  }

  function stop(): void {
    stopped = true;
    stopWatching();
    setLive(false);
    for (const task of [rows, photos, support]) task.stop();
  }

  return { sync, setLive, stop };
}
