import { logFailure } from '../error-log';
import { encodeJpeg } from './encode-jpeg';
import { isCutShort, isJpeg, isPng, withoutMetadata } from './image-bytes';
import { photoFiles } from './photo-files';
import { PhotoError, type Bytes, type Dimensions, type Jpeg, type JpegTarget, type SourceImage } from './types';

export const MAX_SOURCE_MEGABYTES = 60;

const FULL: JpegTarget = { longEdge: 1600, quality: 0.8 };
const THUMB: JpegTarget = { longEdge: 480, quality: 0.7 };

async function readWhole(source: SourceImage): Promise<Bytes> {
  if (source.byteCount > MAX_SOURCE_MEGABYTES * 1e6) throw new PhotoError('too-large');
  const bytes = await source.take().catch((cause: unknown) => {
    throw new PhotoError('broken', cause);
  });
  if (isCutShort(bytes)) throw new PhotoError('broken');
  return bytes;
}

async function encode(bytes: Bytes, target: JpegTarget): Promise<Jpeg> {
  try {
    const jpeg = await encodeJpeg(bytes, target);
    return { ...jpeg, bytes: withoutMetadata(jpeg.bytes) };
  } catch (cause) {
    if (cause instanceof PhotoError) throw cause;
    throw new PhotoError(isJpeg(bytes) || isPng(bytes) ? 'broken' : 'not-an-image', cause);
  }
}

async function encodeAndWrite(scope: string, id: string, source: SourceImage): Promise<Dimensions> {
  const full = await encode(await readWhole(source), FULL);
  const thumb = await encode(full.bytes, THUMB);
  try {
    await photoFiles.write({ scope, id, size: 'full' }, full.bytes);
    await photoFiles.write({ scope, id, size: 'thumb' }, thumb.bytes);
  } catch (cause) {
    await photoFiles.remove(scope, id).catch(logFailure('remove a photo'));
    throw new PhotoError('no-space', cause);
  }
  return { width: full.width, height: full.height };
}

let queue: Promise<unknown> = Promise.resolve();

/**
 * The one way in for a photo. Once it resolves, both files are in lasting storage and a row may be written;
 * otherwise it rejects with a `PhotoError`. Photos take turns, since a decoded one can fill 200 MB.
 */
export function storePhoto(scope: string, id: string, source: SourceImage): Promise<Dimensions> {
  const stored = queue.then(() => encodeAndWrite(scope, id, source));
  queue = stored.catch(logFailure('store a photo'));
  return stored;
}
