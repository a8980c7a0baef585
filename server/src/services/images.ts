import { WIRE_LIMITS } from '@meters/core';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from './api-error';

const THUMBNAIL_EDGE = 400;
/** Readers allow this many other bytes before a PDF's first line. */
const PDF_LEAD = 1024;

// No other decoder, such as the one for SVG or PDF, ever sees an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });
sharp.cache(false);

const MARKERS = { startOfScan: 0xda, endOfImage: 0xd9, firstExtension: 0xe0 };

/** Of the segments that programs may add to a JPEG, only these say how to read its colours. */
const COLOUR_SEGMENT = /^(\xe0\0\x10JFIF|\xee\0\x0eAdobe|\xe2..ICC_PROFILE)/s;

/** Among pixels, 0xff followed by 0 or by a restart mark does not end them. */
function endOfPixels(jpeg: Buffer, start: number): number {
  let at = jpeg.indexOf(0xff, start);
  while (at >= 0 && (jpeg[at + 1] === 0 || (jpeg.readUInt8(at + 1) & 0xf8) === 0xd0)) at = jpeg.indexOf(0xff, at + 2);
  return at;
}

/** Whether a JPEG holds its picture alone: no tags, no comments, and nothing after its end. */
function isOnlyAPicture(jpeg: Buffer): boolean {
  for (let at = 2; at >= 0 && jpeg[at] === 0xff;) {
    const marker = jpeg.readUInt8(at + 1);
    if (marker === MARKERS.endOfImage) return at + 2 === jpeg.length;
    if (marker >= MARKERS.firstExtension && !COLOUR_SEGMENT.test(jpeg.toString('latin1', at + 1, at + 16))) break;
    at += 2 + jpeg.readUInt16BE(at + 2);
    if (marker === MARKERS.startOfScan) at = endOfPixels(jpeg, at);
  }
  return false;
}

async function bytesOf(file: File): Promise<Buffer> {
  if (file.size > WIRE_LIMITS.imageBytes) {
    throw new ApiError('too-large', `The file is larger than ${WIRE_LIMITS.imageBytes / 2 ** 20} MB.`);
  }
  return Buffer.from(await file.arrayBuffer());
}

const decode = (image: Buffer): Sharp =>
  sharp(image, { limitInputPixels: WIRE_LIMITS.imagePixels, autoOrient: true, failOn: 'error' });

/** Decodes an upload whole, and gives its picture and its thumbnail as upright JPEGs that hold nothing else. */
export async function readImage(file: File): Promise<{ full: Buffer; thumb: Buffer }> {
  const upload = await bytesOf(file);
  try {
    const image = decode(upload).flatten({ background: 'white' });
    // Encoding a receipt a second time would only blur its print.
    const isKept = (await image.metadata()).format === 'jpeg' && isOnlyAPicture(upload);
    // Optimised coding would hold every pixel in memory at once.
    const full = isKept ? upload : await image.jpeg({ quality: 90, optimiseCoding: false }).toBuffer();
    const small = decode(full).resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'inside', withoutEnlargement: true });
    return { full, thumb: await small.jpeg({ quality: 75 }).toBuffer() };
  } catch {
    // The decoder's own words would mean nothing to the sender.
    const megapixels = WIRE_LIMITS.imagePixels / 1e6;
    throw new ApiError(
      'bad-image',
      `The file is not a whole JPEG, PNG or WebP image of up to ${megapixels} megapixels.`,
    );
  }
}

/** A PDF is never opened here. Only its first line is looked at. */
export async function readPdf(file: File): Promise<Buffer> {
  const upload = await bytesOf(file);
  if (!upload.subarray(0, PDF_LEAD).includes('%PDF-')) throw new ApiError('bad-image', 'The file is not a PDF.');
  return upload;
}
