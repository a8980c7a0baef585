import { photoFiles } from '@/lib/photos/photo-files';
import { withRotation } from '@/lib/photos/image-bytes';
import type { Bytes, PhotoFile, PhotoSize } from '@/lib/photos/types';
import type { SharedFile } from '@/lib/shared-file';
import { isSampleId } from '@/stores/sample';
import { currentScope } from '@/stores/scope';
import type { Photo } from './drafts';
import { ensurePhotoFile } from './missing-photos';
import { drawSampleReceipt, SAMPLE_SCOPE } from './sample-receipts';

/** A photo's file on the device, fetched or drawn first if need be. None where it is not to be had. */
export async function findPhotoFile(
  { id, pageCount }: Pick<Photo, 'id' | 'pageCount'>,
  size: PhotoSize,
): Promise<PhotoFile | null> {
  const file = { scope: isSampleId(id) ? SAMPLE_SCOPE : currentScope().scope, id, size };
  if (isSampleId(id)) await drawSampleReceipt(id);
  return (await ensurePhotoFile(file, pageCount !== null)) ? file : null;
}

/** The photo as other apps should get it. A PDF stays exactly as it came. */
export async function exportPhoto(photo: Photo): Promise<Bytes | null> {
  const file = await findPhotoFile(photo, 'full');
  const bytes = file && (await photoFiles.read(file));
  return bytes && !photo.pageCount ? withRotation(bytes, photo.rotation) : bytes;
}

/** What a photo or a PDF is called outside the app. A PDF keeps the name that it came with. */
export const sharedNameOf = ({ pageCount, fileName }: Photo, name: string): Omit<SharedFile, 'content'> =>
  pageCount
    ? { name: `${fileName ?? name}.pdf`, mimeType: 'application/pdf' }
    : { name: `${name}.jpg`, mimeType: 'image/jpeg' };
