import { WIRE_LIMITS } from '@meters/core';
import sharp from 'sharp';
import { ApiError } from './api-error';

const THUMBNAIL_EDGE = 400;

// No other decoder, such as the one for SVG, ever sees an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });
sharp.cache(false);

/** Decodes an upload whole, and gives it and its thumbnail as upright JPEGs with no location tags. */
export async function readImage(file: File): Promise<{ full: Buffer; thumb: Buffer }> {
  if (file.size > WIRE_LIMITS.imageBytes) {
    throw new ApiError('too-large', `The image is larger than ${WIRE_LIMITS.imageBytes / 2 ** 20} MB.`);
  }
  const upload = Buffer.from(await file.arrayBuffer());
  try {
    const image = sharp(upload, { limitInputPixels: WIRE_LIMITS.imagePixels, autoOrient: true, failOn: 'error' });
    const { format, exif, xmp } = await image.metadata();
    image.flatten({ background: 'white' });
    const small = image.clone().resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'inside', withoutEnlargement: true });
    return {
      thumb: await small.jpeg({ quality: 75 }).toBuffer(),
      // Encoding a receipt a second time would only blur its print.
      full: format === 'jpeg' && !exif && !xmp ? upload : await image.jpeg({ quality: 90 }).toBuffer(),
    };
  } catch {
    // The decoder's own words would mean nothing to the sender.
    const megapixels = WIRE_LIMITS.imagePixels / 1e6;
    throw new ApiError(
      'bad-image',
      `The file is not a whole JPEG, PNG or WebP image of up to ${megapixels} megapixels.`,
    );
  }
}
