import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { CameraResult, SourceImage } from './types';

/** Full quality makes the picker hand over the file as it is, so that it is compressed only once. */
const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1, exif: false };

const sourcesOf = (assets: Pick<ImagePickerAsset, 'uri' | 'fileName' | 'fileSize'>[] | null): SourceImage[] =>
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

export async function choosePdfs(limit: number): Promise<SourceImage[]> {
  const { assets } = await getDocumentAsync({ type: 'application/pdf', multiple: limit > 1 });
  return sourcesOf(assets && assets.map(({ uri, name, size }) => ({ uri, fileName: name, fileSize: size })));
}

/** Android's picker makes an empty file here as it starts the camera, which fills it if a photo is taken. */
function lastCameraPhoto(): SourceImage[] {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  const files = folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
  const [newest] = files.sort((a, b) => (b.lastModified ?? 0) - (a.lastModified ?? 0));
  return newest?.size ? sourcesOf([{ uri: newest.uri, fileSize: newest.size }]) : [];
}

/** What was picked while Android had closed the app. The picker forgets it if the whole process was ended. */
export async function interruptedPick(wasCamera: boolean): Promise<SourceImage[]> {
  const result = await getPendingResultAsync();
  if (result && 'assets' in result) return sourcesOf(result.assets);
  return wasCamera && Platform.OS === 'android' ? lastCameraPhoto() : [];
}
