import { t } from 'i18next';
import type { Photo } from '@/services/photos/drafts';

/** "Photo 2 of 3", or "PDF 2 of 3". Photos of the dial are counted apart. */
export function positionLabel(photo: Photo, among: readonly Photo[]): string {
  const alike = among.filter(({ isDial }) => isDial === photo.isDial);
  const position = { number: alike.indexOf(photo) + 1, count: alike.length };
  if (photo.isDial) return t('photos.dial.numbered', position);
  return t(photo.pageCount ? 'photos.numberedPdf' : 'photos.numbered', position);
}
