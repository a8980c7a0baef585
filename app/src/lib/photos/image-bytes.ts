import type { Bytes } from './types';

const ascii = (text: string): number[] => Array.from(text, (letter) => letter.charCodeAt(0));

const JPEG_START = [0xff, 0xd8];
const JPEG_END = [0xff, 0xd9];
const PNG_START = [0x89, 0x50, 0x4e, 0x47];
const PNG_END = [0x49, 0x45, 0x4e, 0x44];
const START_OF_SCAN = 0xda;
const HEIC_BRANDS = ['heic', 'heix', 'hevc', 'hevx', 'mif1', 'msf1'].map((brand) => ascii(`ftyp${brand}`));
/** Readers allow this many other bytes before a PDF's first line. */
const PDF_LEAD = 1024;

/** EXIF and XMP, IPTC, and comments. */
const METADATA_MARKERS = [0xe1, 0xed, 0xfe];

const holdsAt = (bytes: Bytes, at: number, pattern: number[]): boolean =>
  pattern.every((byte, index) => bytes[at + index] === byte);

export const isJpeg = (bytes: Bytes): boolean => holdsAt(bytes, 0, JPEG_START);
export const isPng = (bytes: Bytes): boolean => holdsAt(bytes, 0, PNG_START);
export const isHeic = (bytes: Bytes): boolean => HEIC_BRANDS.some((brand) => holdsAt(bytes, 4, brand));

/** Where the pattern last starts, or -1. */
function lastPlaceOf(bytes: Bytes, pattern: number[]): number {
  const first = pattern[0] as number;
  let at = bytes.lastIndexOf(first);
  while (at >= 0 && !holdsAt(bytes, at, pattern)) at = at === 0 ? -1 : bytes.lastIndexOf(first, at - 1);
  return at;
}

export const isPdf = (bytes: Bytes): boolean =>
  !isJpeg(bytes) && !isPng(bytes) && lastPlaceOf(bytes.subarray(0, PDF_LEAD), ascii('%PDF-')) >= 0;

/** The segments that come before a JPEG's pixels, and where those begin. */
function jpegHeader(bytes: Bytes): { segments: Bytes[]; scanStart: number } {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const segments: Bytes[] = [];
  let at = JPEG_START.length;
  while (at + 4 <= bytes.length && bytes[at] === 0xff && bytes[at + 1] !== START_OF_SCAN) {
    const isPadding = bytes[at + 1] === 0xff;
    const end = isPadding ? at + 1 : at + 2 + view.getUint16(at + 2);
    segments.push(bytes.subarray(at, end));
    at = end;
  }
  return { segments, scanStart: at };
}

/**
 * Decoders leave the lost part of such a file blank and report nothing. Its end mark need not be its last bytes: a
 * motion photo keeps a video after its image.
 */
export function isCutShort(bytes: Bytes): boolean {
  if (isJpeg(bytes)) return lastPlaceOf(bytes, JPEG_END) <= jpegHeader(bytes).scanStart;
  if (isPdf(bytes)) return lastPlaceOf(bytes, ascii('%%EOF')) <= lastPlaceOf(bytes, ascii('endobj'));
  return isPng(bytes) && lastPlaceOf(bytes, PNG_END) < 0;
}

function join(parts: ArrayLike<number>[]): Bytes {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}

export function withoutMetadata(jpeg: Bytes): Bytes {
  const { segments, scanStart } = jpegHeader(jpeg);
  const kept = segments.filter((segment) => !METADATA_MARKERS.includes(segment[1] ?? 0));
  return join([JPEG_START, ...kept, jpeg.subarray(scanStart)]);
}

const EXIF_ORIENTATIONS = { 90: 6, 180: 3, 270: 8 };

/** Turns a stored photo for other apps by an EXIF tag, which leaves its pixels as they are. */
export function withRotation(jpeg: Bytes, rotation: 0 | 90 | 180 | 270): Bytes {
  if (rotation === 0) return jpeg;
  const segmentStart = [0xff, 0xe1, 0, 34, 0x45, 0x78, 0x69, 0x66, 0, 0];
  const tiffHeader = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
  const oneTag = [0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, EXIF_ORIENTATIONS[rotation], 0, 0, 0, 0, 0, 0];
  return join([JPEG_START, segmentStart, tiffHeader, oneTag, jpeg.subarray(JPEG_START.length)]);
}
