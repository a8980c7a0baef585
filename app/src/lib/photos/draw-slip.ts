import { drawPdfPage } from './pdf-page';
import { SLIP, slipSize } from './slip-layout';
import type { Bytes } from './types';

/** A phone has no canvas, so the lines go onto a PDF page, which it can draw. */
export async function drawSlip(lines: readonly string[]): Promise<Bytes> {
  const { colorString, PDFDocument, StandardFonts } = await import('@cantoo/pdf-lib');
  const { width, height } = slipSize(lines.length);
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([width, height]);
  page.drawRectangle({ width, height, color: colorString(SLIP.paper).rgb });
  page.drawText(lines.join('\n'), {
    x: SLIP.margin,
    y: height - SLIP.margin - SLIP.fontSize,
    font: pdf.embedStandardFont(StandardFonts.CourierBold),
    size: SLIP.fontSize,
    lineHeight: SLIP.lineHeight,
  });
  return (await drawPdfPage((await pdf.save()) as Bytes, 1, { longEdge: Math.max(width, height), quality: 1 })).bytes;
}
