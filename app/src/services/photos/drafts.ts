import { insert, type Attachment, type Edit } from '@meters/core';
import { create } from 'zustand';
import { newId } from '@/lib/ids';
import { storePhoto } from '@/lib/photos/pipeline';
import { PhotoError, type PhotoFault, type SourceImage } from '@/lib/photos/types';
import { currentScope } from '@/stores/scope';

/** What it takes to show a photo, whether or not it has a row yet. */
export type Photo = Pick<Attachment, 'id' | 'width' | 'height' | 'rotation' | 'createdAt'>;

export type PhotoHolder = Pick<Attachment, 'ownerType' | 'ownerId'> & Partial<Pick<Attachment, 'paymentId'>>;

/** A photo with no row yet. Its files are in lasting storage once it is `stored`. */
export interface DraftPhoto extends Photo {
  draftKey: string;
  state: 'working' | 'stored' | 'removed';
}

export interface PhotoFailure {
  name: string | null;
  fault: PhotoFault;
}

export const useDraftPhotos = create<{ photos: readonly DraftPhoto[] }>(() => ({ photos: [] }));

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

export const attachmentOf = ({ id, width, height, rotation, createdAt }: Photo, holder: PhotoHolder): Edit =>
  insert('attachment', id, { ...holder, width, height, rotation, createdAt });

/** With a `holder`, each photo gets its row as soon as its files are stored. One that fails costs the others nothing. */
export async function addDraftPhotos(
  draftKey: string,
  sources: readonly SourceImage[],
  holder?: PhotoHolder,
): Promise<PhotoFailure[]> {
  const { scope, store } = currentScope();
  const now = Date.now();
  const failures = sources.map(async (source, index): Promise<PhotoFailure[]> => {
    const id = newId();
    const photo: Photo = { id, width: 1, height: 1, rotation: 0, createdAt: new Date(now + index).toISOString() };
    const drop = (): void => dropDraftPhotos((draft) => draft.id === id);
    holdDraftPhotos([{ ...photo, draftKey, state: 'working' }]);
    try {
      const size = await storePhoto(scope, id, source);
      if (holder) await store.edit([attachmentOf({ ...photo, ...size }, holder)]).then(drop);
      else changeDraftPhoto(id, { ...size, state: 'stored' });
      return [];
    } catch (error) {
      drop();
      return [{ name: source.name, fault: error instanceof PhotoError ? error.fault : 'no-space' }];
    }
  });
  return (await Promise.all(failures)).flat();
}
