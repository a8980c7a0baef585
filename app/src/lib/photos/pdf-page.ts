import { PdfPageImage } from '@dariyd/react-native-pdf-page-image';
import type { Attachment } from '@meters/core';
import { File, Paths } from 'expo-file-system';
import { logError } from '../error-log';
import { encodeJpeg } from './encode-jpeg';
import { withoutMetadata, withRotation } from './image-bytes';
import { failAs, PhotoError, type Bytes, type JpegTarget, type PdfPage } from './types';
import { readWrittenImage, writeWhole } from './write-whole';

/** The most that the module allows. It lowers the scale until the page fits `maxDimension`. */
const LARGEST_SCALE = 10;

/**
 * On iOS the module reports no error but draws a blank for a locked PDF, and for a page that is marked as turned, as
 * scanners do. So pdf-lib tries the lock, and takes the mark off.
 */
async function makeDrawable(
  pdf: Bytes,
  pageNumber: number,
): Promise<{ drawable: Bytes; rotation: Attachment['rotation'] }> {
  // Loaded only now, since it would slow the launch.
  const { degrees, PDFDocument, reduceRotation } = await import('@cantoo/pdf-lib');
  try {
    // Many PDFs are encrypted only to forbid editing, and open with an empty password.
    const opened = await PDFDocument.load(pdf, { password: '', updateMetadata: false });
    const page = opened.getPage(pageNumber - 1);
    const rotation = reduceRotation((page.getRotation().angle % 360) + 360);
    page.setRotation(degrees(0));
    return { drawable: rotation === 0 ? pdf : ((await opened.save()) as Bytes), rotation };
  } catch (error) {
    if (/password/i.test((error as Error).message)) throw new PhotoError('locked', error);
    // The system's reader forgives more than pdf-lib does, and has the last word.
    logError('inspect a PDF', error);
    return { drawable: pdf, rotation: 0 };
  }
}

/** Draws one page, counted from 1, with PDFKit or Android's PdfRenderer. One call at a time. */
export async function drawPdfPage(pdf: Bytes, pageNumber: number, target: JpegTarget): Promise<PdfPage> {
  const { drawable, rotation } = await makeDrawable(pdf, pageNumber);
  const file = new File(Paths.cache, 'being-drawn.pdf');
  writeWhole(file, drawable);
  try {
    const { pageCount } = await PdfPageImage.open(file.uri).catch(failAs('broken'));
    const options = { quality: target.quality * 100, maxDimension: target.longEdge };
    const { uri, width, height } = await PdfPageImage.generate(file.uri, pageNumber - 1, LARGEST_SCALE, options);
    const bytes = await readWrittenImage(uri);
    const upright =
      rotation === 0
        ? { bytes, width, height }
        : await encodeJpeg(withRotation(withoutMetadata(bytes), rotation), target);
    return { ...upright, pageCount };
  } finally {
    await PdfPageImage.close(file.uri);
    file.delete();
  }
}
