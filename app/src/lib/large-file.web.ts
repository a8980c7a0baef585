import type { ByteSource } from '@meters/core/src/backup';
import type { DocumentPickerAsset } from 'expo-document-picker';
import type { LargeFile } from './large-file.types';
import { download } from './share-file.web';
import { asStorageError } from './storage-error';

/** The browser keeps blobs outside the page's memory, and on the disk once they are many. */
export function startLargeFile(name: string, mimeType: string): LargeFile {
  const blobs: Blob[] = [];
  return {
    async write(parts) {
      const blob = new Blob(parts);
      // Reading waits until the browser has taken the bytes, and fails if it had no room for them.
      await blob
        .slice(-1)
        .arrayBuffer()
        .catch((error: unknown) => {
          throw asStorageError(error);
        });
      blobs.push(blob);
    },
    async handOver() {
      download(name, new Blob(blobs.splice(0), { type: mimeType }));
      return true;
    },
    discard: () => void blobs.splice(0),
  };
}

export function pickedInParts(asset: DocumentPickerAsset): ByteSource {
  const file = asset.file as File;
  return {
    size: file.size,
    read: async (start, length) => new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
  };
}
