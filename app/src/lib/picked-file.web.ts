import type { DocumentPickerAsset } from 'expo-document-picker';

export const readPickedBytes = async ({ file }: DocumentPickerAsset): Promise<Uint8Array> =>
  new Uint8Array(await (file as File).arrayBuffer());

export const releasePicked = ({ uri }: DocumentPickerAsset): void => URL.revokeObjectURL(uri);
