import { LIMITS } from '@rental-checklist/core';
import { File, FileMode, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import pLimit from 'p-limit';
import { fitWithin } from './fitWithin';
import { stampJpeg, undecodable } from './photoFormat';
import { bmpOnWhite, decodePng, hasTransparency } from './transparency';

// A decoded 12-megapixel photo takes 48 MB, which the garbage collector does not see.
const oneAtATime = pLimit(1);

const JPEG = { format: SaveFormat.JPEG, compress: LIMITS.photoQuality };
const PNG = { format: SaveFormat.PNG };
// Reading a whole picture in JavaScript takes seconds, so a small copy tells whether that is needed.
const SAMPLE_EDGE = 192;

const isJpeg = (uri) => {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return handle.readBytes(2).join() === '255,216';
  } finally {
    handle.close();
  }
};

/** Decodes `source`, upright, and holds the result of `change` for as long as `work` takes. */
const withPicture = async (source, change, work) => {
  const context = ImageManipulator.manipulate(source);
  let picture;
  try {
    picture = await change(context);
    return await work(picture);
  } finally {
    picture?.release();
    context.release();
  }
};

const withFile = (uri, work) => {
  const refuse = async (error) => {
    const file = new File(uri);
    throw undecodable(file.exists ? await file.bytes() : new Uint8Array(), error);
  };
  return withPicture(uri, (context) => context.renderAsync().catch(refuse), work);
};

const encode = (original, longEdge, options) =>
  withPicture(
    original,
    (context) => context.resize(fitWithin(original, longEdge)).renderAsync(),
    async (resized) => {
      const { uri, width, height } = await resized.saveAsync(options);
      const file = new File(uri);
      const bytes = await file.bytes();
      file.delete();
      return { bytes, width, height };
    },
  );

const toJpeg = (picture) => encode(picture, LIMITS.photoLongEdge, JPEG);

// The manipulator reads only files.
const withBytes = async (name, bytes, work) => {
  const file = new File(Paths.cache, name);
  try {
    file.write(bytes);
    return await withFile(file.uri, work);
  } finally {
    if (file.exists) file.delete();
  }
};

// JPEG has no transparency. Android would make it black, and the manipulator fills no background.
const toJpegOnWhite = async (picture) => {
  const { bytes } = await encode(picture, LIMITS.photoLongEdge, PNG);
  return withBytes('on-white.bmp', bmpOnWhite(bytes), toJpeg);
};

const compress = (uri) =>
  withFile(uri, async (picture) => {
    const opaque = isJpeg(uri) || !hasTransparency((await encode(picture, SAMPLE_EDGE, PNG)).bytes);
    return opaque ? toJpeg(picture) : toJpegOnWhite(picture);
  });

const imageService = {
  /** Rejects as `prepare` would, if the file cannot be decoded. */
  check: (uri) => oneAtATime(withFile, uri, () => {}),

  /** The RGBA pixels of a JPEG, shrunk to about `edge` a side. */
  sample: (jpeg, edge) =>
    oneAtATime(withBytes, 'sample.jpg', jpeg, async (picture) => {
      const { bytes } = await encode(picture, edge, PNG);
      return decodePng(bytes).rgba;
    }),

  /** The bytes that are hashed and kept: `{bytes, width, height}`. */
  prepare: (uri, capturedAt) =>
    oneAtATime(async () => {
      const { bytes, ...size } = await compress(uri);
      return { bytes: stampJpeg(bytes, capturedAt), ...size };
    }),
};

export default imageService;
