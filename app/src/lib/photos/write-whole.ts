import { File, Paths } from 'expo-file-system';
import { StorageError } from '../storage-error';
import { isCutShort } from './image-bytes';
import type { Bytes } from './types';

/** More than any one file that the app writes, a backup aside. */
const NEARLY_FULL_BYTES = 100e6;

/** A phone's file errors carry no code for a full disk, so the free space is asked for. */
export const writeFailure = (cause?: unknown): StorageError =>
  new StorageError(Paths.availableDiskSpace < NEARLY_FULL_BYTES ? 'full' : 'refused', cause);

/** On a full disk Android may write a part of the bytes and report nothing. */
export function writeWhole(file: File, bytes: Bytes): void {
  try {
    file.write(bytes);
    if (file.size !== bytes.length) throw new Error(`Wrote ${file.size} of ${bytes.length} bytes`);
  } catch (cause) {
    if (file.exists) file.delete();
    throw writeFailure(cause);
  }
}

/** Reads and removes an image that a native module wrote. Android ignores a write that failed halfway. */
export async function readWrittenImage(uri: string): Promise<Bytes> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  if (bytes.length === 0 || isCutShort(bytes)) throw writeFailure();
  return bytes;
}
