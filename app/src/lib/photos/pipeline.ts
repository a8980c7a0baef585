import { MAX_FILE_NAME_LENGTH, MAX_PDF_PAGES, WIRE_LIMITS, type Attachment } from '@meters/core';
import pLimit from 'p-limit';
import { logFailure } from '../error-log';
import { asStorageError, StorageError } from '../storage-error';
import { encodeJpeg } from './encode-jpeg';
import { isCutShort, isHeic, isJpeg, isPdf, isPng, withoutMetadata } from './image-bytes';
import { drawPdfPage } from './pdf-page';
import { photoFiles } from './photo-files';
import {
  failAs,
  pageNumberOf,
  PhotoError,
  type Bytes,
  type Jpeg,
  type JpegTarget,
  type PhotoFile,
  type SourceImage,
} from './types';

export const MAX_SOURCE_MEGABYTES = 60;
export const MAX_PDF_MEGABYTES = WIRE_LIMITS.imageBytes / 2 ** 20;

const FULL: JpegTarget = { longEdge: 1600, quality: 0.8 };
const THUMB: JpegTarget = { longEdge: 480, quality: 0.7 };
/** 170 dots an inch on A4, at which a bill's smallest print can be read. */
const PAGE: JpegTarget = { longEdge: 2000, quality: 0.85 };

/** What an attachment's row says about its file. */
export type FileFacts = Pick<Attachment, 'width' | 'height' | 'pageCount' | 'fileName'>;

const PDF_ENDING = /\.pdf$/i;

const isPhoto = (bytes: Bytes): boolean => isJpeg(bytes) || isPng(bytes) || isHeic(bytes);

async function readWhole(source: SourceImage): Promise<Bytes> {
  const isNamedPdf = PDF_ENDING.test(source.name ?? '');
  if (source.byteCount > MAX_SOURCE_MEGABYTES * 1e6) throw new PhotoError(isNamedPdf ? 'pdf-too-large' : 'too-large');
  const bytes = await source.take().catch(failAs('unreadable'));
  // A download that failed is often a sign-in page under the bill's name.
  if (isNamedPdf && !isPdf(bytes) && !isPhoto(bytes)) throw new PhotoError('not-a-pdf');
  return bytes;
}

async function encode(bytes: Bytes, target: JpegTarget): Promise<Jpeg> {
  if (isCutShort(bytes)) throw new PhotoError('broken');
  try {
    const jpeg = await encodeJpeg(bytes, target);
    return { ...jpeg, bytes: withoutMetadata(jpeg.bytes) };
  } catch (cause) {
    if (cause instanceof PhotoError || cause instanceof StorageError) throw cause;
    throw new PhotoError(isPhoto(bytes) ? 'broken' : 'not-an-image', cause);
  }
}

/** The file to keep, and the picture to make its thumbnail from. */
type Prepared = FileFacts & { original: Bytes; picture: Bytes };

async function preparePhoto(source: Bytes): Promise<Prepared> {
  const { bytes, width, height } = await encode(source, FULL);
  return { original: bytes, picture: bytes, width, height, pageCount: null, fileName: null };
}

async function preparePdf(pdf: Bytes, name: string | null): Promise<Prepared> {
  if (pdf.length > WIRE_LIMITS.imageBytes) throw new PhotoError('pdf-too-large');
  if (isCutShort(pdf)) throw new PhotoError('broken');
  const { bytes, ...facts } = await drawPdfPage(pdf, 1, PAGE);
  if (facts.pageCount > MAX_PDF_PAGES) throw new PhotoError('too-many-pages');
  // Cut by whole characters, of which one can take two of the limit's places.
  const fileName = [...(name ?? '').replace(PDF_ENDING, '')].slice(0, MAX_FILE_NAME_LENGTH / 2).join('') || null;
  return { ...facts, fileName, original: pdf, picture: bytes };
}

async function prepareAndWrite(scope: string, id: string, source: SourceImage): Promise<FileFacts> {
  const bytes = await readWhole(source);
  const { original, picture, ...facts } =
    isPdf(bytes) && !source.mustBePhoto ? await preparePdf(bytes, source.name) : await preparePhoto(bytes);
  const thumb = await encode(picture, THUMB);
  try {
    await photoFiles.write({ scope, id, size: 'full' }, original);
    await photoFiles.write({ scope, id, size: 'thumb' }, thumb.bytes);
    if (facts.pageCount) await photoFiles.write({ scope, id, size: 'page-1' }, picture);
  } catch (cause) {
    await photoFiles.remove(scope, id).catch(logFailure('remove a photo'));
    throw asStorageError(cause);
  }
  return facts;
}

/** Photos take turns, since a decoded one can fill 200 MB. */
const inTurn = pLimit(1);

/**
 * The one way in for a photo or a PDF. Once it resolves, the files are in lasting storage and a row may be written;
 * otherwise it rejects, with a `PhotoError` or a `StorageError` where the cause is known.
 */
export const storePhoto = (scope: string, id: string, source: SourceImage): Promise<FileFacts> =>
  inTurn(() => prepareAndWrite(scope, id, source));

/** Draws a thumbnail or a PDF's page from the original on this device. None if that is not here. */
export const drawFromOriginal = (wanted: PhotoFile): Promise<Bytes | null> =>
  inTurn(async () => {
    const original = await photoFiles.read({ ...wanted, size: 'full' });
    if (!original) return null;
    if (!isPdf(original)) return (await encode(original, THUMB)).bytes;
    const page = pageNumberOf(wanted.size);
    return (await drawPdfPage(original, page ?? 1, page ? PAGE : THUMB)).bytes;
  });
