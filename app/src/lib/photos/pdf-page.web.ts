import type * as PdfJs from 'pdfjs-dist';
import { version } from 'pdfjs-dist/package.json';
import { jpegOf, whiteCanvas } from './canvas.web';
import { failAs, PhotoError, type Bytes, type JpegTarget, type PdfPage } from './types';

/** pdf.js finds its worker and fonts by address, so the build copies it here instead of bundling it. */
const FOLDER = `/pdfjs/${version}/`;

/** Every other photo, and a form's Save, waits for the page that is being drawn. */
const MAX_DRAWING_MS = 30_000;

interface Reader {
  pdfjs: typeof PdfJs;
  worker: PdfJs.PDFWorker;
}

let reader: Reader | undefined;

async function loadReader(): Promise<Reader> {
  const [script, workerScript] = [`${FOLDER}pdf.min.mjs`, `${FOLDER}pdf.worker.min.mjs`];
  // A browser remembers a failed import until the page is reloaded, so the connection is tried first.
  await Promise.all([script, workerScript].map(async (address) => (await fetch(address)).blob()));
  const pdfjs = (await import(/* @metro-ignore */ script)) as typeof PdfJs;
  pdfjs.GlobalWorkerOptions.workerSrc = workerScript;
  const worker = new pdfjs.PDFWorker();
  await worker.promise;
  return { pdfjs, worker };
}

async function draw(
  { pdfjs, worker }: Reader,
  pdf: Bytes,
  pageNumber: number,
  { longEdge, quality }: JpegTarget,
): Promise<PdfPage> {
  const opening = pdfjs.getDocument({
    // The worker takes the bytes away from whoever passes them.
    data: pdf.slice(),
    worker,
    isEvalSupported: false,
    cMapUrl: `${FOLDER}cmaps/`,
    iccUrl: `${FOLDER}iccs/`,
    standardFontDataUrl: `${FOLDER}standard_fonts/`,
    wasmUrl: `${FOLDER}wasm/`,
  });
  try {
    const opened = await opening.promise;
    const page = await opened.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: longEdge / Math.max(width, height) });
    const { canvas } = whiteCanvas({ width: Math.round(viewport.width), height: Math.round(viewport.height) });
    // Drawing for the screen waits for animation frames, which stop while the tab is hidden.
    await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport, intent: 'print' }).promise;
    return { ...(await jpegOf(canvas, quality)), pageCount: opened.numPages };
  } catch (error) {
    throw new PhotoError((error as Error).name === 'PasswordException' ? 'locked' : 'broken', error);
  } finally {
    await opening.destroy();
  }
}

/** Draws one page, counted from 1. One call at a time. */
export async function drawPdfPage(pdf: Bytes, pageNumber: number, target: JpegTarget): Promise<PdfPage> {
  const started = (reader ??= await loadReader().catch(failAs('no-decoder')));
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new PhotoError('too-complex'));
      started.worker.destroy();
      reader = undefined;
    }, MAX_DRAWING_MS);
    draw(started, pdf, pageNumber, target)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
