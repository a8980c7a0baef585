import type { Attachment, Reading } from '../schemas';
import { compareText } from '../values';

/** Photos by the id of their owner and of their payment. */
export type PhotosByHolder = (holderId: string) => readonly Attachment[];

type Holder = Pick<Reading, 'id' | 'paymentId'>;

const byTimeAdded = (a: Attachment, b: Attachment): number =>
  compareText(a.createdAt ?? '', b.createdAt ?? '') || compareText(a.id, b.id);

export function indexPhotos(photos: Iterable<Attachment>): PhotosByHolder {
  const byHolder = new Map<string, Attachment[]>();
  const file = (holderId: string, photo: Attachment): void => {
    if (!byHolder.get(holderId)?.push(photo)) byHolder.set(holderId, [photo]);
  };
  for (const photo of photos) {
    file(photo.ownerId, photo);
    if (photo.paymentId) file(photo.paymentId, photo);
  }
  return (holderId) => byHolder.get(holderId) ?? [];
}

/** The readings' own photos and those of their payments, once each, in the order they were added. */
export function photosOfReadings(photos: PhotosByHolder, readings: readonly Holder[]): Attachment[] {
  const found = readings.flatMap(({ id, paymentId }) => [...photos(id), ...(paymentId ? photos(paymentId) : [])]);
  return [...new Set(found)].sort(byTimeAdded);
}

export const hasPhotos = (photos: PhotosByHolder, { id, paymentId }: Holder): boolean =>
  photos(id).length > 0 || (paymentId !== null && photos(paymentId).length > 0);
