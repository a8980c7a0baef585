import { dialPhotosOf, photosOfReading, standingOf, type Entry, type Ledger } from '@meters/core';
import type { ReactElement } from 'react';
import { usePhotos } from '@/stores/photos';
import { PhotoStrip } from '../photos/PhotoStrip';

/** A reading's dial photos, and then its receipts. */
export function ReceiptThumbnails({ ledger, entry }: { ledger: Ledger; entry: Entry }): ReactElement | null {
  const photos = usePhotos();
  const shown = [...dialPhotosOf(photos, entry.reading.id), ...photosOfReading(photos, standingOf(ledger, entry))];
  return <PhotoStrip photos={shown} most={4} className="px-4 pb-3" />;
}
