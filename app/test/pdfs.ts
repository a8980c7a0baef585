import { degrees, PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';

/** The colour at the top left of each page in turn, as `cornersOf` gives it. */
export const PAGE_COLOURS = ['100', '010', '001'];

/** A bill on A4. `protection` holds pdf-lib's passwords: only a `userPassword` is needed to open the file. */
export async function bill(pageCount = 1, protection = undefined, turn = 0) {
  const pdf = await PDFDocument.create();
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  for (let index = 0; index < pageCount; index++) {
    const page = pdf.addPage([595, 842]);
    page.setRotation(degrees(turn));
    const color = rgb(...[...PAGE_COLOURS[index % 3]].map((on) => on * 0.6 + 0.2));
    page.drawRectangle({ x: 0, y: 560, width: 220, height: 282, color });
    page.drawText(`Water bill, page ${index + 1}`, { x: 250, y: 760, size: 28, font });
    for (let line = 0; line < 20; line++) {
      page.drawText(`Line ${line + 1}: 12 m3 at 3.10 = 37.20`, { x: 60, y: 500 - line * 14, size: 8, font });
    }
  }
  if (protection) pdf.encrypt(protection);
  return Buffer.from(await pdf.save());
}
