// expo-image-manipulator over sharp. It counts the decoded pictures that a phone would be holding.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { disk } from './disk';

export const pictures = { held: 0, contexts: 0, files: 0, mostFiles: 0 };

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

// Phones read a 24-bit BMP, and sharp does not.
const readBmp = (file) => {
  const [start, width, height] = [10, 18, 22].map((at) => file.readInt32LE(at));
  const rowBytes = (file.length - start) / height;
  if (rowBytes % 4 !== 0 || file.readUInt16LE(28) !== 24) throw new Error('Loading bitmap failed');
  const rows = Array.from({ length: height }, (_, row) =>
    file.subarray(start + row * rowBytes).subarray(0, width * 3),
  );
  // Backwards, it is red, green and blue from the top down, but mirrored.
  return sharp(Buffer.concat(rows).reverse(), { raw: { width, height, channels: 3 } }).flop();
};

const load = (source) => {
  if (source.pixels) return source.pixels();
  const file = readFileSync(disk.pathOf(source));
  return file.toString('latin1', 0, 2) === 'BM' ? readBmp(file) : sharp(file).autoOrient();
};

const imageRef = ({ data, info: { width, height, channels } }) => {
  pictures.held += 1;
  const pixels = () => sharp(data, { raw: { width, height, channels } });
  return {
    pixels,
    width,
    height,
    release: () => (pictures.held -= 1),
    async saveAsync({ format, compress }) {
      const path = join(disk.cache, `${randomUUID()}.${format}`);
      await pixels()
        // Android's JPEG encoder drops the alpha of premultiplied pixels.
        .flatten(format === SaveFormat.JPEG && { background: 'black' })
        .toFormat(format, compress && { quality: Math.round(compress * 100) })
        // iOS's encoder writes an EXIF block of its own.
        .withExif({ IFD0: { Software: 'The encoder' } })
        .toFile(path);
      return { uri: disk.uriOf(path), width, height };
    },
  };
};

export const ImageManipulator = {
  manipulate(source) {
    const files = source.pixels ? 0 : 1;
    pictures.contexts += 1;
    pictures.files += files;
    pictures.mostFiles = Math.max(pictures.mostFiles, pictures.files);
    let size = {};
    const context = {
      resize(wanted) {
        size = wanted;
        return context;
      },
      async renderAsync() {
        const sized = load(source).resize({ ...size, fit: 'fill' });
        return imageRef(await sized.raw().toBuffer({ resolveWithObject: true }));
      },
      release() {
        pictures.contexts -= 1;
        pictures.files -= files;
      },
    };
    return context;
  },
};
