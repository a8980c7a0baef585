import type { File } from 'expo-file-system';
import { PhotoError, type Bytes } from './types';

/** On a full disk Android may write a part of the bytes and report nothing. */
export function writeWhole(file: File, bytes: Bytes): void {
  try {
    file.write(bytes);
    if (file.size !== bytes.length) throw new Error(`Wrote ${file.size} of ${bytes.length} bytes`);
  } catch (cause) {
    if (file.exists) file.delete();
    throw new PhotoError('no-space', cause);
  }
}
