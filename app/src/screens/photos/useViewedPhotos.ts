import { update, type Attachment } from '@meters/core';
import { t } from 'i18next';
import { useMemo } from 'react';
import { save } from '@/components/feedback/save';
import { toast } from '@/components/feedback/toast';
import { logError } from '@/lib/error-log';
import { shareFile } from '@/lib/share-file';
import {
  changeDraftPhoto,
  openDrafts,
  removeFromDraft,
  useDraftPhotos,
  type DraftPhoto,
} from '@/services/photos/drafts';
import { exportPhoto, sharedNameOf } from '@/services/photos/find-photo';
import { useRows } from '@/stores/shown-rows';

/** A photo with a row, or one that waits in a form for its Save. */
export type ViewedPhoto = Attachment | DraftPhoto;

export const hasRow = (photo: ViewedPhoto): photo is Attachment => 'ownerId' in photo;

/** Those of the photos that still exist. An undone deletion puts one back in its place. */
export function useViewedPhotos(ids: readonly string[]): ViewedPhoto[] {
  const attachments = useRows((rows) => rows.attachments);
  const drafts = useDraftPhotos(({ photos }) => photos);
  return useMemo(() => {
    const known: ViewedPhoto[] = [...attachments, ...drafts.filter(({ state }) => state === 'stored')];
    const isRemoved = (id: string): boolean => drafts.some((draft) => draft.id === id && draft.state === 'removed');
    return ids.filter((id) => !isRemoved(id)).flatMap((id) => known.find((photo) => photo.id === id) ?? []);
  }, [ids, attachments, drafts]);
}

const CLOCKWISE = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

export function rotatePhoto(photo: ViewedPhoto): void {
  const rotation = CLOCKWISE[photo.rotation];
  if (hasRow(photo)) void save([update('attachment', photo, { rotation })]);
  else changeDraftPhoto(photo.id, { rotation });
}

/** In a form, named by `draftKey`, a photo goes only when that form is saved. */
export function deletePhoto(photo: ViewedPhoto, draftKey: string | undefined): void {
  const done = t(photo.pageCount ? 'photos.deletedPdf' : 'photos.deleted');
  const form = hasRow(photo) ? draftKey : photo.draftKey;
  if (form && openDrafts.has(form)) {
    toast(done, { action: { label: t('common.undo'), onPress: removeFromDraft(form, photo) } });
  } else {
    void save([{ table: 'attachment', id: photo.id, deleted: true }], { done, undoable: true });
  }
}

export async function sharePhoto(photo: ViewedPhoto, name: string): Promise<void> {
  try {
    const content = await exportPhoto(photo);
    if (content) await shareFile({ ...sharedNameOf(photo, name), content });
    else toast(t('photos.missing.title'), { isError: true });
  } catch (error) {
    logError('share a photo', error);
    toast(t('photos.shareFailed'), { isError: true });
  }
}
