import { LIMITS } from '@rental-checklist/core';
import pLimit from 'p-limit';
import { encodeJpeg } from './jpegEncoder.web';
import { stampJpeg, storedSize, undecodable } from './photoFormat';

const oneAtATime = pLimit(1);

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

// In a browser expo-image-manipulator resizes and encodes on the main thread, behind the shutter.
const imageService = {
  prepare: (uri, capturedAt) =>
    oneAtATime(async () => {
      const file = await (await fetch(uri)).blob();
      // The browser turns the pixels upright as it decodes them.
      const picture = await createImageBitmap(file).catch(async (error) => {
        throw undecodable(await bytesOf(file.slice(0, 12)), error);
      });
      const size = storedSize(picture);
      const jpeg = await encodeJpeg(picture, size, LIMITS.photoQuality);
      return { bytes: stampJpeg(await bytesOf(jpeg), capturedAt), ...size };
    }),
};

export default imageService;
