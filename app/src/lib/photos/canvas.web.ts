import type { Dimensions, Jpeg } from './types';

/** A JPEG has no transparency, so everything is drawn on white. */
export function whiteCanvas({ width, height }: Dimensions): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  return context;
}

export async function jpegOf(canvas: OffscreenCanvas, quality: number): Promise<Jpeg> {
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width: canvas.width, height: canvas.height };
}
