import { jpegOf, whiteCanvas } from './canvas.web';
import { SLIP, slipSize } from './slip-layout';
import type { Bytes } from './types';

export async function drawSlip(lines: readonly string[]): Promise<Bytes> {
  const { width, height } = slipSize(lines.length);
  const context = whiteCanvas({ width, height });
  context.fillStyle = SLIP.paper;
  context.fillRect(0, 0, width, height);
  Object.assign(context, {
    fillStyle: 'black',
    font: `bold ${SLIP.fontSize}px Courier, monospace`,
    textBaseline: 'top',
  });
  lines.forEach((line, row) => context.fillText(line, SLIP.margin, SLIP.margin + row * SLIP.lineHeight));
  return (await jpegOf(context.canvas, 1)).bytes;
}
