// Stands in for expo-image-manipulator with real pixels. As on Android, transparency turns black in a JPEG.
import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

const sharp = (...input) => jest.requireActual('sharp')(...input);
const pixelsOf = (image) => image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
const imageOf = ({ data, info }) => sharp(data, { raw: { width: info.width, height: info.height, channels: 4 } });

/** Phones read BMP, and sharp does not. */
function readBitmap(bytes: Buffer) {
  const [start, width, height] = [10, 18, 22].map((at) => bytes.readUInt32LE(at));
  const rowLength = (bytes.length - start) / height;
  const rows = Array.from({ length: height }, (_, row) =>
    bytes.subarray(start + row * rowLength).subarray(0, width * 3),
  );
  return sharp(Buffer.concat(rows).reverse(), { raw: { width, height, channels: 3 } }).flop();
}

async function load(uri: string) {
  const bytes = Buffer.from(await new File(uri).bytes());
  return pixelsOf(
    bytes.toString('latin1', 0, 2) === 'BM' ? readBitmap(bytes) : sharp(bytes, { failOn: 'none' }).rotate(),
  );
}

/** The native objects that were made and not released. */
export const unreleased = new Set();

function shared(object) {
  unreleased.add(object);
  return Object.assign(object, { release: () => unreleased.delete(object) });
}

const imageRef = (pixels) =>
  shared({
    pixels,
    width: pixels.info.width,
    height: pixels.info.height,
    async saveAsync({ format, compress = 1 }) {
      const image = imageOf(pixels);
      const encoded =
        format === 'png' ? image.png() : image.flatten({ background: 'black' }).jpeg({ quality: compress * 100 });
      const file = new File(Paths.cache, `${randomUUID()}.${format}`);
      // iOS writes an EXIF block of its own.
      file.write(new Uint8Array(await encoded.withExif({ IFD0: { Software: 'encoder' } }).toBuffer()));
      return { uri: file.uri };
    },
  });

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const ImageManipulator = {
  manipulate(source) {
    let task = typeof source === 'string' ? load(source) : Promise.resolve(source.pixels);
    return shared({
      resize: ({ width, height }) => {
        task = task.then((pixels) => pixelsOf(imageOf(pixels).resize(width, height, { fit: 'fill' })));
      },
      renderAsync: () => task.then(imageRef),
    });
  },
};
