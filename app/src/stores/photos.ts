import { indexPhotos, type Attachment, type PhotosByHolder } from '@meters/core';
import { shownRows, useRows } from './shown-rows';

const indexes = new WeakMap<readonly Attachment[], PhotosByHolder>();

function indexOf(attachments: readonly Attachment[]): PhotosByHolder {
  let index = indexes.get(attachments);
  if (!index) indexes.set(attachments, (index = indexPhotos(attachments)));
  return index;
}

export const currentPhotos = (): PhotosByHolder => indexOf(shownRows.getState().attachments);

/** Finds the photos of a note, a reading or a payment by its id. */
export const usePhotos = (): PhotosByHolder => useRows(({ attachments }) => indexOf(attachments));
