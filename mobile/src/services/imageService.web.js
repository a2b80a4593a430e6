import { LIMITS } from '@rental-checklist/core';
import pLimit from 'p-limit';
import { encodeJpeg } from './jpegEncoder.web';
import { stampJpeg, undecodable } from './photoFormat';

const oneAtATime = pLimit(1);

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

// In a browser expo-image-manipulator resizes and encodes on the main thread, behind the shutter.
const compress = async (uri) => {
  const file = await (await fetch(uri)).blob();
  return encodeJpeg(file, LIMITS.photoQuality).catch(async (error) => {
    throw undecodable(await bytesOf(file.slice(0, 12)), error);
  });
};

const imageService = {
  check: (uri) => oneAtATime(compress, uri),

  async sample(jpeg, edge) {
    // The browser decodes and shrinks it off the main thread.
    const size = { resizeWidth: edge, resizeHeight: edge };
    const bitmap = await createImageBitmap(new Blob([jpeg]), size);
    const context = new OffscreenCanvas(edge, edge).getContext('2d', { willReadFrequently: true });
    context.drawImage(bitmap, 0, 0);
    bitmap.close();
    return context.getImageData(0, 0, edge, edge).data;
  },

  prepare: (uri, capturedAt) =>
    oneAtATime(async () => {
      const { jpeg, ...size } = await compress(uri);
      return { bytes: stampJpeg(await bytesOf(jpeg), capturedAt), ...size };
    }),
};

export default imageService;
