import { open } from 'node:fs/promises';
import sharp from 'sharp';
import { LIMITS } from '#core';
import { turns } from '../turns.js';

const END_MARKER = Buffer.from([0xff, 0xd9]);

const hasEndMarker = async (path) => {
  const file = await open(path);
  try {
    const end = Buffer.alloc(END_MARKER.length);
    await file.read(end, { position: Math.max(0, (await file.stat()).size - end.length) });
    return end.equals(END_MARKER);
  } finally {
    await file.close();
  }
};

const decodesDownTo = (path, row) =>
  sharp(path, { failOn: 'error', ignoreIcc: true, limitInputPixels: LIMITS.photoPixels ** 2 })
    .extract({ left: 0, top: row, width: 1, height: 1 })
    .raw()
    .toBuffer()
    .then(Boolean, () => false);

/**
 * A JPEG's `{fileWidth, fileHeight, undecodable}`, upright, or null for any other file.
 *
 * A decoder gives up either on the tables, before the first row, or where the file is cut short. So
 * the first row is enough for a file that has its end, at a sixth of the cost of a shrunk decode.
 */
export const measurePhoto = async (path, workspaceId) => {
  const header = sharp(path, { limitInputPixels: false, failOn: 'none' }).metadata();
  const [{ format, height, isProgressive, autoOrient }, isWhole] = await Promise.all([
    header.catch(() => ({})),
    hasEndMarker(path),
  ]);
  if (format !== 'jpeg') return null;
  const decodes = await (isWhole && !isProgressive
    ? decodesDownTo(path, 0)
    : turns.largeImages([workspaceId], () => decodesDownTo(path, height - 1)));
  return { fileWidth: autoOrient.width, fileHeight: autoOrient.height, undecodable: !decodes };
};
