// Stands in for expo-image-manipulator and react-native-nitro-image, with real pixels. As on Android, transparency
// turns black in a JPEG.
import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

const sharp = (...input) => jest.requireActual('sharp')(...input);
const pixelsOf = (image) => image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
const imageOf = ({ data, info }) => sharp(data, { raw: { width: info.width, height: info.height, channels: 4 } });

const load = async (uri: string) =>
  pixelsOf(sharp(Buffer.from(await new File(uri).bytes()), { failOn: 'none' }).rotate());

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

function nitroImage(pixels) {
  const image = shared({
    pixels,
    dispose: () => image.release(),
    async renderIntoAsync({ pixels: { data, info } }, left, top) {
      return nitroImage(await pixelsOf(imageOf(pixels).composite([{ input: data, raw: info, left, top }])));
    },
    async toEncodedImageDataAsync(_, quality) {
      const jpeg = await imageOf(pixels).flatten({ background: 'black' }).jpeg({ quality }).toBuffer();
      return { buffer: new Uint8Array(jpeg).buffer };
    },
  });
  return image;
}

export const Images = {
  loadFromEncodedImageDataAsync: async ({ buffer }) => nitroImage(await pixelsOf(sharp(Buffer.from(buffer)))),
  async createBlankImageAsync(width, height, _, { r, g, b }) {
    const background = { r: r * 255, g: g * 255, b: b * 255 };
    return nitroImage(await pixelsOf(sharp({ create: { width, height, channels: 4, background } })));
  },
};
