import type { RowReader } from '../rows';
import type { Attachment, PaymentShare } from '../schemas';
import { compareText } from '../values';
import { withKeptFigures } from './keep-payments';
import type { Payment } from './listing';
import type { Standing } from './standing';

/** Photos by the id of their owner and of their payment. */
export type PhotosByHolder = (holderId: string) => readonly Attachment[];

export type ReceiptHolder = Pick<Attachment, 'ownerType' | 'ownerId' | 'paymentId'>;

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

const holderIdsOf = ({ id, paymentId }: PaymentShare): string[] => (paymentId ? [id, paymentId] : [id]);

const receiptsHeldBy = (photos: PhotosByHolder, holderIds: string[]): Attachment[] =>
  [...new Set(holderIds.flatMap((id) => photos(id)))].filter(({ isDial }) => !isDial).sort(byTimeAdded);

/** In the order they were added. */
export const receiptsOf = (photos: PhotosByHolder, payment: Payment): Attachment[] =>
  receiptsHeldBy(
    photos,
    (payment.whole ?? payment).parts.flatMap(({ row }) => holderIdsOf(row)),
  );

/** Quicker than `receiptsOf`, for going through every payment. */
export function hasReceipt(photos: PhotosByHolder, payment: Payment): boolean {
  const holdsOne = (id: string | null): boolean => id !== null && photos(id).some(({ isDial }) => !isDial);
  return (payment.whole ?? payment).parts.some(({ row }) => holdsOne(row.id) || holdsOne(row.paymentId));
}

/** A reading's own photos and the receipts of its payments. Photos of the dial are not among them. */
export const photosOfReading = (photos: PhotosByHolder, { entry, rows }: Standing): Attachment[] =>
  receiptsHeldBy(photos, [entry.reading.id, ...(entry.earlierIds ?? []), ...rows.flatMap(holderIdsOf)]);

export const dialPhotosOf = (photos: PhotosByHolder, readingId: string): Attachment[] =>
  photos(readingId).filter(({ isDial }) => isDial);

/** Whether any payment shows the photo. */
export function isReceipt(rows: RowReader, { isDial, ownerId, paymentId }: Attachment): boolean {
  const sharesWith = (id: string | null): (PaymentShare | undefined)[] =>
    id ? [rows.live('payment', id), ...rows.liveWhere('payment', 'paymentId', id)] : [];
  return !isDial && [ownerId, paymentId].flatMap(sharesWith).some((share) => share && withKeptFigures(share).paid);
}

/** A receipt that is held so stays while any share of its payment does. */
export const receiptHolder = ({ id, paymentId }: Pick<PaymentShare, 'id' | 'paymentId'>): ReceiptHolder => ({
  ownerType: 'payment',
  ownerId: id,
  paymentId,
});
