import { logFailure } from '@/lib/error-log';
import { photoFiles } from '@/lib/photos/photo-files';
import { drawFromOriginal } from '@/lib/photos/pipeline';
import type { Bytes, PhotoFile } from '@/lib/photos/types';
import { create } from 'zustand';

/** Gives the file's bytes from the server. Where they are not to be had, it gives none or rejects. */
export type PhotoFetcher = (file: PhotoFile) => Promise<Bytes | null>;

/** `round` rises whenever a photo that was not to be had is worth asking for again. */
export const usePhotoSource = create<{ fetcher: PhotoFetcher | null; round: number }>(() => ({
  fetcher: null,
  round: 0,
}));

export const retryMissingPhotos = (): void => usePhotoSource.setState(({ round }) => ({ round: round + 1 }));

export function setPhotoFetcher(fetcher: PhotoFetcher | null): void {
  usePhotoSource.setState({ fetcher });
  retryMissingPhotos();
}

const fetchFromServer = async (file: PhotoFile): Promise<Bytes | null | undefined> =>
  usePhotoSource.getState().fetcher?.(file).catch(logFailure('download a photo'));

/** The server has a photo's thumbnail. It never opens a PDF, so each device draws a PDF's pictures itself. */
async function bytesOf(file: PhotoFile, isPdf: boolean): Promise<Bytes | null | undefined> {
  const original: PhotoFile = { ...file, size: 'full' };
  if (file.size === 'full' || !(isPdf || (await photoFiles.has(original)))) return fetchFromServer(file);
  return (await ensurePhotoFile(original, isPdf)) ? drawFromOriginal(file) : null;
}

async function obtain(file: PhotoFile, isPdf: boolean): Promise<boolean> {
  const bytes = await bytesOf(file, isPdf);
  if (bytes) await photoFiles.write(file, bytes);
  return Boolean(bytes);
}

const beingObtained = new Map<string, Promise<boolean>>();

/** Whether the file is on the device, after fetching or drawing it if it was not. */
export async function ensurePhotoFile(file: PhotoFile, isPdf: boolean): Promise<boolean> {
  if (await photoFiles.has(file)) return true;
  const key = `${file.scope}/${file.id}/${file.size}`;
  let running = beingObtained.get(key);
  if (!running) {
    running = obtain(file, isPdf)
      .catch(logFailure('obtain a photo'))
      .then(Boolean)
      .finally(() => beingObtained.delete(key));
    beingObtained.set(key, running);
  }
  return running;
}
