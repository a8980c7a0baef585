import type { ByteSource } from '@meters/core/src/backup';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { LargeFile } from './large-file.types';
import { writeFailure } from './photos/write-whole';

export function startLargeFile(name: string, mimeType: string): LargeFile {
  // The receiving app may read the file after the share sheet has closed, so it goes only when the next is made.
  const folder = new Directory(Paths.cache, 'large-file');
  if (folder.exists) folder.delete();
  const file = new File(folder, name);
  file.create({ intermediates: true });
  const handle = file.open(FileMode.WriteOnly);
  let size = 0;
  return {
    async write(parts) {
      try {
        for (const part of parts) {
          handle.writeBytes(part);
          size += part.length;
        }
        if (file.size !== size) throw new Error(`Wrote ${file.size} of ${size} bytes`);
      } catch (cause) {
        throw writeFailure(cause);
      }
    },
    async handOver() {
      handle.close();
      await shareAsync(file.uri, { mimeType });
      return false;
    },
    discard() {
      handle.close();
      folder.delete();
    },
  };
}

export function pickedInParts({ uri }: DocumentPickerAsset): ByteSource {
  const file = new File(uri);
  return {
    size: file.size,
    async read(start, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}
