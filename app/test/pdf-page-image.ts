// Stands in for @dariyd/react-native-pdf-page-image. It counts and measures real pages, and draws them blank.
import { randomUUID } from 'node:crypto';
import { PDFDocument } from '@cantoo/pdf-lib';
import { File, Paths } from 'expo-file-system';

/** The addresses of the documents that were opened and not closed. */
export const unclosed = new Set();

async function load(uri) {
  const pdf = await PDFDocument.load(await new File(uri).base64(), { password: '' });
  unclosed.add(uri);
  return pdf;
}

export const PdfPageImage = {
  open: async (uri) => ({ uri, pageCount: (await load(uri)).getPageCount() }),
  async generate(uri, index, scale, { maxDimension }) {
    const wanted = (await load(uri)).getPage(index);
    if (wanted.getRotation().angle !== 0) throw new Error('iOS would draw a turned page outside the picture.');
    const page = wanted.getSize();
    const fitted = Math.min(scale, maxDimension / Math.max(page.width, page.height));
    const [width, height] = [page.width, page.height].map((points) => Math.round(points * fitted));
    const blank = jest.requireActual('sharp')({ create: { width, height, channels: 3, background: 'white' } });
    const file = new File(Paths.cache, `${randomUUID()}.jpg`);
    file.write(new Uint8Array(await blank.jpeg().toBuffer()));
    return { uri: file.uri, width, height };
  },
  close: async (uri) => void unclosed.delete(uri),
};
