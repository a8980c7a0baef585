import { fitLongEdge } from './fit';
import type { Bytes, Jpeg, JpegTarget } from './types';

/** Upright, on white and no larger than the target. */
export async function encodeJpeg(source: Bytes, { longEdge, quality }: JpegTarget): Promise<Jpeg> {
  const image = await createImageBitmap(new Blob([source]));
  const { width, height } = fitLongEdge(image, longEdge);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  image.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height };
}
