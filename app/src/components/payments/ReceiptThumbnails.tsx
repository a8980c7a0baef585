import { photosOfReadings, type Entry, type Ledger } from '@meters/core';
import type { ReactElement } from 'react';
import { usePhotos } from '@/stores/photos';
import { PhotoStrip } from '../photos/PhotoStrip';

export function ReceiptThumbnails({ entry }: { ledger: Ledger; entry: Entry }): ReactElement | null {
  return <PhotoStrip photos={photosOfReadings(usePhotos(), [entry.reading])} most={4} className="px-4 pb-3" />;
}
