import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { LIMITS } from '#core';
import { sha256 } from '../../checksums.js';
import { decodeInTurn } from '../../photos/decodeInTurn.js';

// Just under 200 dpi. The reference is only there to compare with, so it gets fewer of the bytes.
const pixelsPerPoint = (photo) => (photo.kind === 'reference' ? 2.1 : 2.75);
const QUALITY = { usual: 72, tight: 50 };
const MIN_EDGE = 16;

const pixelSize = ({ photo, width, height }) =>
  [width, height].map((points) => Math.ceil(points * pixelsPerPoint(photo)));

export const pixelsOf = (mark) => pixelSize(mark).reduce((width, height) => width * height);

const resized = (bytes, [width, height], quality) =>
  sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: LIMITS.photoPixels ** 2 })
    .resize(width, height, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });

// Starts from the reduced copy, which is far quicker to decode than the original.
const squeeze = async ({ data, info }, maxBytes) => {
  let jpeg = data;
  let edge = Math.max(info.width, info.height);
  // The lower quality alone saves about a quarter.
  let expected = jpeg.length * 0.75;
  while (jpeg.length > maxBytes && edge > MIN_EDGE) {
    edge = Math.max(MIN_EDGE, Math.floor(edge * Math.min(1, Math.sqrt(maxBytes / expected))));
    jpeg = (await resized(data, [edge, edge], QUALITY.tight)).data;
    expected = jpeg.length * 1.1;
  }
  return jpeg;
};

/** A photo mark's JPEG in at most `maxBytes`, or null if its file cannot be decoded. */
export const reducePhoto = (mark, maxBytes) =>
  decodeInTurn(mark.path, async (path) => {
    const { id, sha256: expected } = mark.photo;
    const bytes = await readFile(path);
    // The summary has already called this photo intact; better no report than a false one.
    if (sha256(bytes) !== expected) throw new Error(`Photo ${id} changed while it was being read.`);
    const reduced = await resized(bytes, pixelSize(mark), QUALITY.usual).catch(() => null);
    return reduced && squeeze(reduced, maxBytes);
  });
