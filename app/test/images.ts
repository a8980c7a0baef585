import sharp from 'sharp';

/** Four quarters, each given as its channels, enlarged to a size. */
const quarters = (width, height, pixels) =>
  sharp(Buffer.from(pixels.flat()), { raw: { width: 2, height: 2, channels: pixels[0].length } }).resize(
    width,
    height,
    {
      fit: 'fill',
      kernel: 'nearest',
    },
  );

const RED = [255, 0, 0];
const GREEN = [0, 255, 0];
const BLUE = [0, 0, 255];
const BLACK = [0, 0, 0];
const CLEAR = [0, 0, 0, 0];

/** What `cornersOf` gives for a picture from here that stands upright. */
export const UPRIGHT = ['100', '010', '001', '000'];

export const jpeg = (width = 2400, height = 1800) =>
  quarters(width, height, [RED, GREEN, BLUE, BLACK]).jpeg().toBuffer();

/** How a camera lays out the pixels that each EXIF orientation then puts right: mirrored or not, then turned. */
const SENSOR = { 1: [0, 0], 2: [1, 0], 3: [0, 180], 4: [1, 180], 5: [1, 270], 6: [0, 270], 7: [1, 90], 8: [0, 90] };

export async function jpegWithOrientation(orientation) {
  const [mirrored, angle] = SENSOR[orientation];
  const facing = await sharp(await jpeg(1800, 1200))
    .flop(Boolean(mirrored))
    .toBuffer();
  return sharp(facing).rotate(angle).withMetadata({ orientation }).toBuffer();
}

export const jpegWithLocation = async () =>
  sharp(await jpeg(800, 600))
    .withExif({ IFD0: { Make: 'Phone' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 5/1 0/1' } })
    .toBuffer();

/** Red at the top left, and nothing elsewhere. */
export const transparentPng = () =>
  quarters(601, 400, [[...RED, 255], CLEAR, CLEAR, CLEAR])
    .png()
    .toBuffer();
export const ON_WHITE = ['100', '111', '111', '111'];

export async function truncatedJpeg() {
  const whole = await jpeg();
  return whole.subarray(0, whole.length >> 1);
}

export const notAnImage = () => Buffer.from('Paid in full, thank you.');

/** The colour of each quarter as it is shown, each channel as 0 or 1. */
export async function cornersOf(bytes) {
  const pixels = await sharp(Buffer.from(bytes)).rotate().resize(8, 8, { fit: 'fill' }).raw().toBuffer();
  return [9, 14, 49, 54].map((at) => [0, 1, 2].map((channel) => Number(pixels[at * 3 + channel] > 127)).join(''));
}

export async function measure(bytes) {
  const { format, width, height, exif, xmp, iptc, comments } = await sharp(Buffer.from(bytes)).metadata();
  return { format, width, height, hasMetadata: Boolean(exif ?? xmp ?? iptc ?? comments) };
}

/** Upright lines, one pixel thin, across a photo as wide as one of 48 megapixels. */
export function thinLines(count) {
  const row = Buffer.alloc(8000, 255);
  for (let line = 1; line <= count; line++) row[line * 79] = 0;
  return sharp(row, { raw: { width: 8000, height: 1, channels: 1 } })
    .resize(8000, 600, { fit: 'fill' })
    .jpeg({ quality: 95 })
    .toBuffer();
}

export async function countLines(bytes) {
  const row = await sharp(bytes).extract({ left: 0, top: 50, width: 1600, height: 1 }).greyscale().raw().toBuffer();
  return row.filter((shade, at) => shade < 240 && row[at - 1] >= 240).length;
}
