import { LIMITS } from '@rental-checklist/core';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import pLimit from 'p-limit';
import { fitWithin } from './fitWithin';
import { stampJpeg, undecodable } from './photoFormat';

// A decoded 12-megapixel photo takes 48 MB, which the garbage collector does not see.
const oneAtATime = pLimit(1);

const compress = async (uri) => {
  const context = ImageManipulator.manipulate(uri);
  let original, resized;
  try {
    // The manipulator turns the pixels upright as it loads them.
    original = await context.renderAsync().catch(async (error) => {
      const file = new File(uri);
      throw undecodable(file.exists ? await file.bytes() : new Uint8Array(), error);
    });
    resized = await context.resize(fitWithin(original, LIMITS.photoLongEdge)).renderAsync();
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: LIMITS.photoQuality });
  } finally {
    [resized, original, context].forEach((native) => native?.release());
  }
};

const imageService = {
  /** The bytes that are hashed and kept: `{bytes, width, height}`. */
  prepare: (uri, capturedAt) =>
    oneAtATime(async () => {
      const { uri: compressedUri, width, height } = await compress(uri);
      const compressed = new File(compressedUri);
      const bytes = stampJpeg(await compressed.bytes(), capturedAt);
      compressed.delete();
      return { bytes, width, height };
    }),
};

export default imageService;
