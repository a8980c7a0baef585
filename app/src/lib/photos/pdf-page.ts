import { PDFDocument } from '@cantoo/pdf-lib';
import { PdfPageImage } from '@dariyd/react-native-pdf-page-image';
import { File, Paths } from 'expo-file-system';
import { isEncryptedPdf } from './image-bytes';
import { failAs, PhotoError, type Bytes, type JpegTarget, type PdfPage } from './types';
import { readWrittenImage, writeWhole } from './write-whole';

/** The most that the module allows. It lowers the scale until the page fits `maxDimension`. */
const LARGEST_SCALE = 10;

/** iOS opens a locked PDF and draws blank pages. Many that are encrypted need no password, only forbid editing. */
const needsPassword = async (pdf: Bytes): Promise<boolean> =>
  isEncryptedPdf(pdf) &&
  PDFDocument.load(pdf, { password: '', updateMetadata: false }).then(
    () => false,
    (error: Error) => /password/i.test(error.message),
  );

/** Draws one page, counted from 1, with PDFKit or Android's PdfRenderer. One call at a time. */
export async function drawPdfPage(pdf: Bytes, pageNumber: number, { longEdge, quality }: JpegTarget): Promise<PdfPage> {
  if (pageNumber === 1 && (await needsPassword(pdf))) throw new PhotoError('locked');
  const file = new File(Paths.cache, 'being-drawn.pdf');
  writeWhole(file, pdf);
  try {
    const { pageCount } = await PdfPageImage.open(file.uri).catch(failAs('broken'));
    const options = { quality: quality * 100, maxDimension: longEdge };
    const { uri, width, height } = await PdfPageImage.generate(file.uri, pageNumber - 1, LARGEST_SCALE, options);
    return { bytes: await readWrittenImage(uri), width, height, pageCount };
  } finally {
    await PdfPageImage.close(file.uri);
    file.delete();
  }
}
