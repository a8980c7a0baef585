import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef, type SaveOptions } from 'expo-image-manipulator';
import { Images } from 'react-native-nitro-image';
import { shrinkingSteps } from './fit';
import { isJpeg } from './image-bytes';
import type { Bytes, Dimensions, Jpeg, JpegTarget } from './types';
import { readWrittenImage, writeFailure, writeWhole } from './write-whole';

const WHITE = { r: 1, g: 1, b: 1 };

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

async function save(image: ImageRef, options: SaveOptions): Promise<Bytes> {
  const { uri } = await image.saveAsync(options).catch((cause: unknown) => {
    throw writeFailure(cause);
  });
  return readWrittenImage(uri);
}

/** A JPEG has no transparency. Android would make it black, and the manipulator cannot draw a background. */
async function jpegOnWhite(image: ImageRef, quality: number, held: Held): Promise<Bytes> {
  const { width, height } = image;
  const { buffer } = (await save(image, { format: SaveFormat.PNG })).slice();
  const picture = await Images.loadFromEncodedImageDataAsync({ buffer, width, height, imageFormat: 'png' });
  // Without an alpha channel Android would keep only 16 bits of colour.
  const paper = await Images.createBlankImageAsync(width, height, true, WHITE);
  const drawn = await paper.renderIntoAsync(picture, 0, 0, width, height);
  held.push(...[picture, paper, drawn].map((made) => ({ release: () => made.dispose() })));
  return new Uint8Array((await drawn.toEncodedImageDataAsync('jpg', quality * 100)).buffer);
}

/** Upright, on white and no larger than the target. One call at a time. */
export async function encodeJpeg(source: Bytes, { longEdge, quality }: JpegTarget): Promise<Jpeg> {
  const held: Held = [];
  try {
    const decoded = await decode(source, held);
    const image = await render(decoded, shrinkingSteps(decoded, longEdge), held);
    const bytes = isJpeg(source)
      ? await save(image, { format: SaveFormat.JPEG, compress: quality })
      : await jpegOnWhite(image, quality, held);
    return { bytes, width: image.width, height: image.height };
  } finally {
    for (const resource of held) resource.release();
  }
}
