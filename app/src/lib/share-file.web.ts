import { safeFileName, type SharedFile } from './shared-file';

const DOWNLOAD_START_MS = 60_000;

/** Downloads the file. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}
