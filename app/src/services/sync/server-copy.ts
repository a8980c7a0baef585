import type { AccountApi } from '../api/api';
import { unsentSupportCount } from '../support/outbox';
import { resetCursor } from './cursor';
import { syncRows } from './sync-rows';
import { photosToUpload, uploadPhotos, type ScopeData } from './uploads';

/** How many rows, photos and messages exist only on this device. `lostIds` are photos whose files the server lost. */
export async function countUnsynced(data: ScopeData, lostIds: readonly string[] = []): Promise<number> {
  const { scope, store, files } = data;
  const ids = new Set<string>();
  for (const { id } of await photosToUpload(data, lostIds)) {
    if (await files.formPart({ scope, id, size: 'full' })) ids.add(id);
  }
  for (const { id } of store.queued()) ids.add(id);
  return ids.size + unsentSupportCount(store);
}

/**
 * Takes nothing that the server once confirmed on trust: compares every row, has the server look for every file, and
 * sends what is missing. Gives how many items the server still lacks. No other sync may run meanwhile.
 */
export async function completeServerCopy(data: ScopeData, api: AccountApi): Promise<number> {
  await resetCursor(data.store);
  await syncRows(data.store, api);
  await uploadPhotos(data, api, () => undefined, await api.lostFiles());
  await syncRows(data.store, api);
  return countUnsynced(data, await api.lostFiles());
}
