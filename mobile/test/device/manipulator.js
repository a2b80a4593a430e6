// expo-image-manipulator over sharp. It counts the decoded pictures that a phone would be holding.
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import sharp from 'sharp';
import { disk } from './disk';

export const pictures = { held: 0, contexts: 0, mostContexts: 0 };

export const SaveFormat = { JPEG: 'jpeg' };

const imageRef = ({ data, info: { width, height, channels } }) => {
  pictures.held += 1;
  return {
    width,
    height,
    release: () => (pictures.held -= 1),
    async saveAsync({ format, compress }) {
      const path = join(disk.cache, `${randomUUID()}.${format}`);
      await sharp(data, { raw: { width, height, channels } })
        .toFormat(format, { quality: Math.round(compress * 100) })
        // iOS's encoder writes an EXIF block of its own.
        .withExif({ IFD0: { Software: 'The encoder' } })
        .toFile(path);
      return { uri: disk.uriOf(path), width, height };
    },
  };
};

export const ImageManipulator = {
  manipulate(uri) {
    pictures.contexts += 1;
    pictures.mostContexts = Math.max(pictures.mostContexts, pictures.contexts);
    let size = {};
    const context = {
      resize(wanted) {
        size = wanted;
        return context;
      },
      async renderAsync() {
        const upright = sharp(disk.pathOf(uri)).autoOrient();
        const sized = upright.resize({ ...size, fit: 'fill' });
        return imageRef(await sized.raw().toBuffer({ resolveWithObject: true }));
      },
      release: () => (pictures.contexts -= 1),
    };
    return context;
  },
};
