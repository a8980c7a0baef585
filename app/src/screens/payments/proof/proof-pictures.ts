import { dialPhotosOf, receiptsOf, type Payment, type PhotosByHolder, type Share } from '@meters/core';
import { t } from 'i18next';
import { meterNamesOf, periodOf } from '@/components/payments/payment-text';
import { formatDay } from '@/lib/format';
import { pagesOf, type Page } from '@/services/photos/pages';

export interface ProofPicture extends Page {
  caption: string;
  /** Absent until the file is read, and where it is not to be had. */
  dataUri?: string | null;
}

export function dialPicturesOf(
  photos: PhotosByHolder,
  { ledger, entry }: Pick<Share, 'ledger' | 'entry'>,
): ProofPicture[] {
  if (!entry) return [];
  const caption = t('payments.proof.dial', { meter: ledger.meter.name, day: formatDay(entry.reading.takenOn) });
  return dialPhotosOf(photos, entry.reading.id)
    .flatMap(pagesOf)
    .map((page) => ({ ...page, caption }));
}

/** Every page of a payment's receipts, and then the dials of its readings. */
export function picturesOf(photos: PhotosByHolder, payment: Payment): ProofPicture[] {
  const { parts } = payment;
  const receipts = receiptsOf(photos, payment).flatMap((photo, index, { length: count }) => {
    const caption = t('payments.proof.receipt', {
      number: index + 1,
      count,
      meters: meterNamesOf(parts),
      period: periodOf(parts),
    });
    return pagesOf(photo).map((page, _, { length }) => ({
      ...page,
      caption: length > 1 ? t('payments.proof.page', { caption, number: page.number, count: length }) : caption,
    }));
  });
  return [...receipts, ...parts.flatMap((part) => dialPicturesOf(photos, part))];
}
