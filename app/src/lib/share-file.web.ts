import { safeFileName, type SharedFile } from './shared-file';

const DOWNLOAD_START_MS = 60_000;

export function download(name: string, content: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export const shareFile = async ({ name, mimeType, content }: SharedFile): Promise<void> =>
  download(name, new Blob([content], { type: mimeType }));
