import { entryRowEdits, insert, type Attachment, type Edit } from '@meters/core';
import { create } from 'zustand';
import { logError } from '@/lib/error-log';
import { newId } from '@/lib/ids';
import { storePhoto, type FileFacts } from '@/lib/photos/pipeline';
import { PhotoError, type PhotoFault, type SourceImage } from '@/lib/photos/types';
import { StorageError, type StorageProblem } from '@/lib/storage-error';
import { currentScope } from '@/stores/scope';

/** What it takes to show a photo or a PDF, whether or not it has a row yet. */
export type Photo = FileFacts & Pick<Attachment, 'id' | 'isDial' | 'rotation' | 'createdAt'>;

export type PhotoHolder = Pick<Attachment, 'ownerType' | 'ownerId'> & Partial<Pick<Attachment, 'paymentId'>>;

/**
 * A change to a form's photos that waits for its Save: a new photo, whose files are in lasting storage once it is
 * `stored`, or one that was `removed`, which may have a row.
 */
export interface DraftPhoto extends Photo {
  draftKey: string;
  state: 'working' | 'stored' | 'removed';
}

export interface PhotoFailure {
  name: string | null;
  fault: PhotoFault | StorageProblem | 'unexpected';
}

function faultOf(error: unknown): PhotoFailure['fault'] {
  if (error instanceof PhotoError) return error.fault;
  return error instanceof StorageError ? error.problem : 'unexpected';
}

export const useDraftPhotos = create<{ photos: readonly DraftPhoto[] }>(() => ({ photos: [] }));

/** The keys of the forms that are open. A viewer's address can name one that is closed. */
export const openDrafts = new Set<string>();

const change = (next: (photos: readonly DraftPhoto[]) => readonly DraftPhoto[]): void =>
  useDraftPhotos.setState(({ photos }) => ({ photos: next(photos) }));

export const holdDraftPhotos = (added: readonly DraftPhoto[]): void => change((photos) => [...photos, ...added]);

export const changeDraftPhoto = (id: string, fields: Partial<DraftPhoto>): void =>
  change((photos) => photos.map((photo) => (photo.id === id ? { ...photo, ...fields } : photo)));

/** Their files stay until the next sweep, which asks whether a row has taken them. */
export const dropDraftPhotos = (isDropped: (photo: DraftPhoto) => boolean): void =>
  change((photos) => photos.filter((photo) => !isDropped(photo)));

export const storedDraftPhotos = (draftKey: string): DraftPhoto[] =>
  useDraftPhotos.getState().photos.filter((photo) => photo.draftKey === draftKey && photo.state === 'stored');

export function attachmentOf(photo: Photo, holder: PhotoHolder): Edit {
  const { id, width, height, rotation, createdAt, pageCount, fileName } = photo;
  return insert('attachment', id, {
    ...(photo.isDial ? { ownerType: holder.ownerType, ownerId: holder.ownerId, isDial: true } : holder),
    width,
    height,
    rotation,
    createdAt,
    ...(pageCount && { pageCount, fileName }),
  });
}

/** Takes a photo out of a form, whether it is new or has a row. Returns how to put it back. */
export function removeFromDraft(draftKey: string, photo: Photo): () => void {
  const before = useDraftPhotos.getState().photos.find(({ id }) => id === photo.id);
  if (before) changeDraftPhoto(photo.id, { state: 'removed' });
  else holdDraftPhotos([{ ...photo, draftKey, state: 'removed' }]);
  return () => (before ? changeDraftPhoto(photo.id, before) : dropDraftPhotos(({ id }) => id === photo.id));
}

/** With a `holder`, each photo gets its row as soon as its files are stored. One that fails costs the others nothing. */
export async function addDraftPhotos(
  draftKey: string,
  sources: readonly SourceImage[],
  holder?: PhotoHolder,
  isDial = false,
): Promise<PhotoFailure[]> {
  const { scope, store } = currentScope();
  const now = Date.now();
  const failures = sources.map(async (source, index): Promise<PhotoFailure[]> => {
    const id = newId();
    const createdAt = new Date(now + index).toISOString();
    const photo: Photo = { id, isDial, width: 1, height: 1, pageCount: null, fileName: null, rotation: 0, createdAt };
    const drop = (): void => dropDraftPhotos((draft) => draft.id === id);
    holdDraftPhotos([{ ...photo, draftKey, state: 'working' }]);
    try {
      const facts = await storePhoto(scope, id, source);
      if (holder) {
        const owner = entryRowEdits({ rows: store.records, view: store.state.getState() }, holder.ownerId);
        await store.edit([...owner, attachmentOf({ ...photo, ...facts }, holder)]).then(drop);
      } else changeDraftPhoto(id, { ...facts, state: 'stored' });
      return [];
    } catch (error) {
      logError('store a photo', error);
      drop();
      return [{ name: source.name, fault: faultOf(error) }];
    }
  });
  return (await Promise.all(failures)).flat();
}
