import { isRestorable } from '@meters/core';
import { photoFiles } from '@/lib/photos/photo-files';
import { orphanedPhotos } from '@/stores/rows/upgrade';
import { isSampleId } from '@/stores/sample';
import { LOCAL_SCOPE, type OpenScope } from '@/stores/scope';
import { awaitingRows } from './awaiting-rows';
import { useDraftPhotos } from './drafts';
import { SAMPLE_SCOPE } from './sample-receipts';

function isNeeded({ scope, store }: OpenScope, id: string): boolean {
  if (awaitingRows.has(id)) return true;
  const held = store.records.held('attachment', id);
  const deletedAt = held?.row?.deletedAt;
  // The next sync may bring a payment that shows it, and this may be the only copy.
  if (scope !== LOCAL_SCOPE && orphanedPhotos.read(store)?.[id]) return true;
  if (held) return !deletedAt || isRestorable(deletedAt, Date.now());
  return (
    useDraftPhotos.getState().photos.some((draft) => draft.id === id) ||
    // A record that could not be read may yet be repaired.
    Object.keys(store.state.getState().setAside).some((key) => key.includes(id))
  );
}

async function sweep(scope: string, keeps: (id: string) => boolean): Promise<void> {
  for (const id of await photoFiles.list(scope)) {
    if (!keeps(id)) await photoFiles.remove(scope, id);
  }
}

/** Removes the files of abandoned forms and of deletions that can no longer be restored. */
export async function sweepPhotos(opened: OpenScope): Promise<void> {
  await sweep(opened.scope, (id) => isNeeded(opened, id));
  await sweep(SAMPLE_SCOPE, isSampleId);
}
