import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName, type SharedFile } from './shared-file';

/** Opens the system's share sheet, which also offers to save the file. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const folder = new Directory(Paths.cache, 'shared');
  folder.create({ idempotent: true });
  // The receiving app may read the file after the sheet has closed, so the system is left to purge it.
  const file = new File(folder, safeFileName(name));
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
