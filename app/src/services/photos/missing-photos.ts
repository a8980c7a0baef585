import { logFailure } from '@/lib/error-log';
import { photoFiles } from '@/lib/photos/photo-files';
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

const downloads = new Map<string, Promise<boolean>>();

async function download(file: PhotoFile): Promise<boolean> {
  const bytes = await usePhotoSource.getState().fetcher?.(file);
  if (bytes) await photoFiles.write(file, bytes);
  return Boolean(bytes);
}

/** Whether the file is on the device, after fetching it if it was not. */
export async function ensurePhotoFile(file: PhotoFile): Promise<boolean> {
  if (await photoFiles.has(file)) return true;
  const key = `${file.scope}/${file.id}/${file.size}`;
  let running = downloads.get(key);
  if (!running) {
    running = download(file)
      .catch(logFailure('download a photo'))
      .then(Boolean)
      .finally(() => downloads.delete(key));
    downloads.set(key, running);
  }
  return running;
}
