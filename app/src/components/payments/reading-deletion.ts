import { deletionOf, handOverPayment, paidOnEntry, type Edit, type Entry, type Ledger } from '@meters/core';
import { t } from 'i18next';
import { formatDay } from '@/lib/format';
import { currentStore } from '@/stores/scope';
import { photoContext, toEdits } from './payment-edits';

/** The edits that delete a reading, and what becomes of its payment and photos (or ''). */
export function planReadingDeletion(ledger: Ledger, entry: Entry): { edits: Edit[]; warning: string } {
  const handover = handOverPayment(ledger, entry, photoContext());
  const deletions = deletionOf(currentStore().records, 'reading', entry.reading.id).filter(
    ({ id }) => !handover.photos.some((photo) => photo.id === id),
  );
  const lostPhotos = deletions.filter(({ table }) => table === 'attachment').length;
  const passedPhotos = handover.photos.length;
  const day = handover.heir && formatDay(handover.heir.takenOn);
  const warnings = [
    paidOnEntry(entry) > 0n && (day ? t('payments.deletion.passes', { day }) : t('payments.deletion.goes')),
    day && passedPhotos > 0 && t('payments.deletion.photosPass', { count: passedPhotos, day }),
    lostPhotos > 0 && t('payments.deletion.photosGo', { count: lostPhotos }),
  ];
  // The heir is written first, so that a save cut short loses nothing.
  return { edits: [...toEdits(handover), ...deletions], warning: warnings.filter(Boolean).join(' ') };
}
