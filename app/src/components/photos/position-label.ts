import { t } from 'i18next';
import type { Photo } from '@/services/photos/drafts';

/** "Photo 2 of 3", or "PDF 2 of 3". */
export const positionLabel = (photo: Photo, among: readonly Photo[]): string =>
  t(photo.pageCount ? 'photos.numberedPdf' : 'photos.numbered', {
    number: among.indexOf(photo) + 1,
    count: among.length,
  });
