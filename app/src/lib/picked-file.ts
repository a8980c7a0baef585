import { File } from 'expo-file-system';
import type { DocumentPickerAsset } from 'expo-document-picker';

/** Not `File.text()`, which on iOS throws at the first byte that is not UTF-8. */
export const readPickedText = async ({ uri }: DocumentPickerAsset): Promise<string> =>
  new TextDecoder().decode(await new File(uri).bytes());

/** Removes the copy that the picker made in the cache. */
export const releasePicked = ({ uri }: DocumentPickerAsset): void => new File(uri).delete();
