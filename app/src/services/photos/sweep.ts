import { erasableFileIds } from '@meters/core';
import { photoFiles } from '@/lib/photos/photo-files';
import { mayBeSetAside } from '@/stores/rows/load';
import { isSampleId } from '@/stores/sample';
import type { OpenScope } from '@/stores/scope';
import { isInUnsavedForm } from '../unsaved-forms';
import { awaitingRows } from './awaiting-rows';
import { useDraftPhotos } from './drafts';
import { SAMPLE_SCOPE } from './sample-receipts';

function isNeeded({ store }: OpenScope, id: string, isErasable: (id: string) => boolean): boolean {
  if (awaitingRows.has(id)) return true;
  const held = store.records.held('attachment', id);
  if (held) return !held.row?.deletedAt || !isErasable(id);
  return (
    useDraftPhotos.getState().photos.some((draft) => draft.id === id) ||
    isInUnsavedForm(id) ||
    // A record that could not be read may yet be repaired.
    mayBeSetAside(store.state.getState().setAside, 'attachment', id)
  );
}

async function sweep(scope: string, keeps: (id: string) => boolean): Promise<void> {
  for (const id of await photoFiles.list(scope)) {
    if (!keeps(id)) await photoFiles.remove(scope, id);
  }
}

/** Removes the files of abandoned forms and of deletions that can no longer be restored. */
export async function sweepPhotos(opened: OpenScope): Promise<void> {
  let erasable: Set<string> | undefined;
  const isErasable = (id: string): boolean => (erasable ??= erasableFileIds(opened.store.records, Date.now())).has(id);
  await sweep(opened.scope, (id) => isNeeded(opened, id, isErasable));
  await sweep(SAMPLE_SCOPE, isSampleId);
}
