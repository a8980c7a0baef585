import type { DocumentPickerAsset } from 'expo-document-picker';

export const readPickedText = ({ file }: DocumentPickerAsset): Promise<string> => (file as File).text();

export const releasePicked = ({ uri }: DocumentPickerAsset): void => URL.revokeObjectURL(uri);
