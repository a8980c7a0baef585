import { useEffect, useState } from 'react';
import { logFailure } from '@/lib/error-log';
import { photoFiles } from '@/lib/photos/photo-files';
import type { PhotoSize } from '@/lib/photos/types';
import type { Photo } from '@/services/photos/drafts';
import { findPhotoFile } from '@/services/photos/find-photo';
import { usePhotoSource } from '@/services/photos/missing-photos';

/** An address for an image view: undefined while it is looked for, null where the file is not to be had. */
export function usePhotoUri({ id, pageCount }: Photo, size: PhotoSize): string | null | undefined {
  const round = usePhotoSource((source) => source.round);
  const [found, setFound] = useState<{ id: string; uri: string | null; round: number }>();
  const current = found?.id === id ? found : undefined;
  // Only a missing photo is asked for again.
  const attempt = current?.uri ? current.round : round;

  useEffect(() => {
    let wanted = true;
    const opening = findPhotoFile({ id, pageCount }, size)
      .then((file) => file && photoFiles.open(file))
      .catch(logFailure('open a photo'));
    void opening.then((opened) => wanted && setFound({ id, uri: opened?.uri ?? null, round: attempt }));
    return () => {
      wanted = false;
      void opening.then((opened) => opened?.close());
    };
  }, [id, pageCount, size, attempt]);

  return current?.uri;
}
