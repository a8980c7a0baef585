import { photosOfReading, standingOf, type Entry, type Ledger } from '@meters/core';
import type { ReactElement } from 'react';
import { usePhotos } from '@/stores/photos';
import { PhotoStrip } from '../photos/PhotoStrip';

export function ReceiptThumbnails({ ledger, entry }: { ledger: Ledger; entry: Entry }): ReactElement | null {
  return <PhotoStrip photos={photosOfReading(usePhotos(), standingOf(ledger, entry))} most={4} className="px-4 pb-3" />;
}
