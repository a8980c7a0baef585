import { indexPhotos, onceEach, type Attachment, type PhotosByHolder } from '@meters/core';
import { shownRows, useRows } from './shown-rows';

const indexOf = onceEach((attachments: readonly Attachment[]) => indexPhotos(attachments));

export const currentPhotos = (): PhotosByHolder => indexOf(shownRows.getState().attachments);

/** Finds the photos of a note, a reading or a payment by its id. */
export const usePhotos = (): PhotosByHolder => useRows(({ attachments }) => indexOf(attachments));
