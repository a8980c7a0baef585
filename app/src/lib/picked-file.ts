import { File } from 'expo-file-system';
import type { DocumentPickerAsset } from 'expo-document-picker';

export const readPickedBytes = ({ uri }: DocumentPickerAsset): Promise<Uint8Array> => new File(uri).bytes();

/** Removes the copy that the picker made in the cache. */
export const releasePicked = ({ uri }: DocumentPickerAsset): void => new File(uri).delete();
