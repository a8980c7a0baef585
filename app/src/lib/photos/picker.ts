import { File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import type { CameraResult, SourceImage } from './types';

/** Full quality makes the picker hand over the file as it is, so that it is compressed only once. */
const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1, exif: false };

const sourcesOf = (assets: ImagePickerAsset[] | null): SourceImage[] =>
  (assets ?? []).map(({ uri, fileName, fileSize }) => ({
    name: fileName ?? null,
    byteCount: fileSize ?? 0,
    async take() {
      const file = new File(uri);
      const bytes = await file.bytes();
      // The picker's copy still holds the location. Any other address is the user's original.
      if (uri.startsWith(Paths.cache.uri)) file.delete();
      return bytes;
    },
  }));

export async function takePhoto(): Promise<CameraResult> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  return launchCameraAsync(OPTIONS).then(
    ({ assets }) => sourcesOf(assets),
    () => 'unavailable',
  );
}

/** The system's picker needs no permission. `limit` is at least 1; older Androids ignore it. */
export async function choosePhotos(limit: number): Promise<SourceImage[]> {
  const several = { allowsMultipleSelection: limit > 1, selectionLimit: limit, orderedSelection: true };
  return sourcesOf((await launchImageLibraryAsync({ ...OPTIONS, ...several })).assets);
}

/** What was picked while Android had closed the app to free memory. */
export async function interruptedPick(): Promise<SourceImage[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? sourcesOf(result.assets) : [];
}
