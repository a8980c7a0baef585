import type { PhotoSize } from '@/lib/photos/types';
import type { Photo } from './drafts';

/** One picture to show or print: a photo, or a page of a PDF. */
export interface Page<Shown extends Photo = Photo> {
  key: string;
  photo: Shown;
  /** Counted from 1. */
  number: number;
  /** The file that holds the picture. */
  size: PhotoSize;
}

export const pagesOf = <Shown extends Photo>(photo: Shown): Page<Shown>[] =>
  Array.from({ length: photo.pageCount ?? 1 }, (_, index) => {
    const number = index + 1;
    return { key: `${photo.id}-${number}`, photo, number, size: photo.pageCount ? `page-${number}` : 'full' };
  });
