import type { Edit, PaymentEdits, PhotoContext, Reading } from '@meters/core';
import type { PhotoHolder } from '@/services/photos/drafts';
import { currentPhotos } from '@/stores/photos';
import { currentStore } from '@/stores/scope';

export const photoContext = (): PhotoContext => ({
  photos: currentPhotos(),
  liveReading: (id) => currentStore().records.live('reading', id),
});

export const toEdits = ({ readings, photos = [] }: Pick<PaymentEdits, 'readings'> & Partial<PaymentEdits>): Edit[] => [
  ...readings.map(({ id, fields }): Edit => ({ table: 'reading', id, fields })),
  ...photos.map(({ id, fields }): Edit => ({ table: 'attachment', id, fields })),
];

/** A photo added to a reading that was paid with others belongs to them all. */
export const holderOf = ({ id, paid, paymentId }: Pick<Reading, 'id' | 'paid' | 'paymentId'>): PhotoHolder => ({
  ownerType: 'reading',
  ownerId: id,
  paymentId: paid ? paymentId : null,
});
