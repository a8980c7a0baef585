import { jpegOf, whiteCanvas } from './canvas.web';
import { shrinkingSteps } from './fit';
import { isHeic } from './image-bytes';
import { failAs, type Bytes, type Dimensions, type Jpeg, type JpegTarget } from './types';

async function decode(bytes: Bytes): Promise<ImageBitmap> {
  const blob = new Blob([bytes]);
  try {
    return await createImageBitmap(blob);
  } catch (error) {
    // Only Safari reads HEIC by itself.
    if (!isHeic(bytes)) throw error;
    const { heicTo } = await import('heic-to/csp').catch(failAs('no-decoder'));
    return heicTo({ blob, type: 'bitmap' });
  }
}

function drawn(picture: CanvasImageSource, size: Dimensions): OffscreenCanvas {
  const context = whiteCanvas(size);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, size.width, size.height);
  return context.canvas;
}

/** Upright, on white and no larger than the target. */
export async function encodeJpeg(source: Bytes, { longEdge, quality }: JpegTarget): Promise<Jpeg> {
  const image = await decode(source);
  const canvas = shrinkingSteps(image, longEdge).reduce<CanvasImageSource>(drawn, image) as OffscreenCanvas;
  image.close();
  return jpegOf(canvas, quality);
}
