import type { Bytes, Dimensions } from './types';

const JPEG_START = [0xff, 0xd8];
const JPEG_END = [0xff, 0xd9];
const PNG_START = [0x89, 0x50, 0x4e, 0x47];
const PNG_END = [0x49, 0x45, 0x4e, 0x44];
const START_OF_SCAN = 0xda;

/** EXIF and XMP, IPTC, and comments. */
const METADATA_MARKERS = [0xe1, 0xed, 0xfe];

const holdsAt = (bytes: Bytes, at: number, pattern: number[]): boolean =>
  pattern.every((byte, index) => bytes[at + index] === byte);

export const isJpeg = (bytes: Bytes): boolean => holdsAt(bytes, 0, JPEG_START);
export const isPng = (bytes: Bytes): boolean => holdsAt(bytes, 0, PNG_START);

/** Searches from the end, since a motion photo keeps a video after its image. */
function holdsAfter(bytes: Bytes, from: number, pattern: number[]): boolean {
  const first = pattern[0] as number;
  for (let at = bytes.lastIndexOf(first); at > from; at = bytes.lastIndexOf(first, at - 1)) {
    if (holdsAt(bytes, at, pattern)) return true;
  }
  return false;
}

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

/** Decoders fill the lost part of such a file with grey and report nothing. */
export function isCutShort(bytes: Bytes): boolean {
  if (isJpeg(bytes)) return !holdsAfter(bytes, jpegHeader(bytes).scanStart, JPEG_END);
  return isPng(bytes) && !holdsAfter(bytes, 0, PNG_END);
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

const BMP_HEADER_LENGTH = 54;

/** RGBA pixels over white, as a BMP: the one format that every decoder reads and that needs no compressing. */
export function bitmapOverWhite(rgba: Uint8Array, { width, height }: Dimensions): Bytes {
  const rowLength = Math.ceil((width * 3) / 4) * 4;
  const bitmap = new Uint8Array(BMP_HEADER_LENGTH + rowLength * height);
  const header = new DataView(bitmap.buffer);
  header.setUint16(0, 0x424d);
  const onePlaneOf24Bits = (24 << 16) | 1;
  [bitmap.length, 0, BMP_HEADER_LENGTH, 40, width, height, onePlaneOf24Bits].forEach((value, index) =>
    header.setUint32(2 + index * 4, value, true),
  );

  for (let row = 0, from = 0; row < height; row++) {
    // Rows run upwards, and colours backwards.
    let to = BMP_HEADER_LENGTH + (height - 1 - row) * rowLength;
    for (let column = 0; column < width; column++, from += 4) {
      const alpha = (rgba[from + 3] as number) / 255;
      for (let colour = 2; colour >= 0; colour--) bitmap[to++] = 255 - (255 - (rgba[from + colour] as number)) * alpha;
    }
  }
  return bitmap;
}
