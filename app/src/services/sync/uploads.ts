import type { Attachment } from '@meters/core';
import type { PhotoFiles } from '@/lib/photos/types';
import type { RowStore } from '@/stores/rows/row-store';
import { failedWith, isRefusal, type AccountApi, type FailureCode } from '../api/api';

/** One scope's rows and photo files. */
export interface ScopeData {
  scope: string;
  store: RowStore;
  files: Pick<PhotoFiles, 'list' | 'formPart' | 'remove'>;
}

/** Why the server last refused this photo's file. */
export const uploadRefusal = ({ records }: RowStore, id: string): FailureCode | undefined =>
  records.held('attachment', id)?.record.local?.uploadRefusal as FailureCode | undefined;

async function setUploadRefusal(store: RowStore, id: string, code: FailureCode | undefined): Promise<void> {
  if (uploadRefusal(store, id) === code) return;
  await store.transact(({ records, put }) =>
    put('attachment', id, { ...records.held('attachment', id)?.record, local: { uploadRefusal: code } }),
  );
}

/** The photos that this device holds and the server lacks, whether it never had them or lost them in a restore. */
export async function photosToUpload(
  { scope, store, files }: ScopeData,
  lostIds: readonly string[] = [],
): Promise<Attachment[]> {
  const lacking = store.state
    .getState()
    .attachments.filter(({ id, storagePath }) => storagePath === null || lostIds.includes(id));
  if (lacking.length === 0) return [];
  const held = new Set(await files.list(scope));
  return lacking.filter(({ id }) => held.has(id));
}

export type UploadProgress = (id: string, stage: 'uploading' | 'uploaded' | undefined) => void;

/** Uploads them one at a time. The server then writes `storagePath` into their rows, and the next pull brings it. */
export async function uploadPhotos(
  data: ScopeData,
  api: AccountApi,
  report: UploadProgress,
  lostIds: readonly string[] = [],
): Promise<void> {
  const { scope, store, files } = data;
  let noRoom: FailureCode | undefined;
  for (const { id, ownerType, ownerId } of await photosToUpload(data, lostIds)) {
    if (!store.records.live('attachment', id) || !store.records.held('attachment', id)?.record.synced) continue;
    const file = await files.formPart({ scope, id, size: 'full' });
    if (!file) continue;
    if (noRoom) {
      await setUploadRefusal(store, id, noRoom);
      continue;
    }
    report(id, 'uploading');
    try {
      await api.uploadPhoto({ id, ownerType, ownerId }, file);
      report(id, 'uploaded');
      await setUploadRefusal(store, id, undefined);
    } catch (error) {
      report(id, undefined);
      // Its owner has not reached the server yet.
      if (failedWith(error, 'not-found')) continue;
      if (!isRefusal(error)) throw error;
      if (error.code === 'storage-full' || error.code === 'disk-full') noRoom = error.code;
      await setUploadRefusal(store, id, error.code);
    }
  }
}
