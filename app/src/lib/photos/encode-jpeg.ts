import UPNG from '@pdf-lib/upng';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef, type SaveOptions } from 'expo-image-manipulator';
import { fitLongEdge } from './fit';
import { bitmapOverWhite, isCutShort, isJpeg } from './image-bytes';
import { PhotoError, type Bytes, type Dimensions, type Jpeg, type JpegTarget } from './types';
import { writeWhole } from './write-whole';

const TRANSPARENCY_PROBE_EDGE = 96;

/** Native images, which are large, are held here until the work is over. */
type Held = { release: () => void }[];

async function render(source: string | ImageRef, sizes: Dimensions[], held: Held): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  held.push(context);
  for (const size of sizes) context.resize(size);
  const image = await context.renderAsync();
  held.push(image);
  return image;
}

async function decode(bytes: Bytes, held: Held): Promise<ImageRef> {
  const file = new File(Paths.cache, 'photo-being-encoded');
  writeWhole(file, bytes);
  try {
    return await render(file.uri, [], held);
  } finally {
    file.delete();
  }
}

/** By halves, because one long step on Android skips pixels, and small print with them. */
function shrink(image: ImageRef, longEdge: number, held: Held): Promise<ImageRef> {
  const sizes: Dimensions[] = [];
  for (let edge = longEdge; edge < Math.max(image.width, image.height); edge *= 2) {
    sizes.unshift(fitLongEdge(image, edge));
  }
  return render(image, sizes, held);
}

async function save(image: ImageRef, options: SaveOptions): Promise<Bytes> {
  const { uri } = await image.saveAsync(options).catch((cause: unknown) => {
    throw new PhotoError('no-space', cause);
  });
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  // Android ignores a write that failed halfway.
  if (bytes.length === 0 || isCutShort(bytes)) throw new PhotoError('no-space');
  return bytes;
}

async function pixelsOf(image: ImageRef): Promise<Uint8Array> {
  const png = await save(image, { format: SaveFormat.PNG });
  return new Uint8Array(UPNG.toRGBA8(UPNG.decode(png.slice().buffer))[0] as ArrayBuffer);
}

/** A JPEG has no transparency, and Android would make it black. */
async function overWhite(image: ImageRef, held: Held): Promise<ImageRef> {
  const probe = await pixelsOf(await shrink(image, TRANSPARENCY_PROBE_EDGE, held));
  const isOpaque = probe.every((value, index) => index % 4 < 3 || value === 255);
  return isOpaque ? image : decode(bitmapOverWhite(await pixelsOf(image), image), held);
}

/** Upright, on white and no larger than the target. One call at a time. */
export async function encodeJpeg(source: Bytes, { longEdge, quality }: JpegTarget): Promise<Jpeg> {
  const held: Held = [];
  try {
    const fitted = await shrink(await decode(source, held), longEdge, held);
    const image = isJpeg(source) ? fitted : await overWhite(fitted, held);
    const bytes = await save(image, { format: SaveFormat.JPEG, compress: quality });
    return { bytes, width: image.width, height: image.height };
  } finally {
    for (const resource of held) resource.release();
  }
}
