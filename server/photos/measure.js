import sharp from 'sharp';
import { LIMITS } from '#core';
import { turns } from '../turns.js';
import { withFile } from '../withFile.js';

const END_MARKER = Buffer.from([0xff, 0xd9]);
const SCAN_MARKER = 0xffda;
const START_BYTES = 4096;
const HEADERS_KEPT = 1000;

// All of a device's photos of one size share a header.
const soundHeaders = new Set();

/** The segments before the first pixel, if they fit `start`. Each is a marker and a length. */
const headerIn = (start) => {
  for (let at = 2; at + 4 <= start.length;) {
    const marker = start.readUInt16BE(at);
    at += 2 + start.readUInt16BE(at + 2);
    if (marker === SCAN_MARKER) return start.toString('latin1', 0, at);
  }
  return null;
};

const readEnds = async (file) => {
  const [start, end] = [Buffer.alloc(START_BYTES), Buffer.alloc(END_MARKER.length)];
  const [{ size }] = await Promise.all([file.stat(), file.read(start, { position: 0 })]);
  await file.read(end, { position: Math.max(0, size - end.length) });
  return { header: headerIn(start), isWhole: end.equals(END_MARKER) };
};

const decodesDownTo = (path, row) =>
  sharp(path, { failOn: 'error', ignoreIcc: true, limitInputPixels: LIMITS.photoPixels ** 2 })
    .extract({ left: 0, top: row, width: 1, height: 1 })
    .raw()
    .toBuffer()
    .then(Boolean, () => false);

const isSound = async (header, path) => {
  if (soundHeaders.has(header)) return true;
  const decodes = await decodesDownTo(path, 0);
  if (soundHeaders.size >= HEADERS_KEPT) soundHeaders.clear();
  if (decodes && header) soundHeaders.add(header);
  return decodes;
};

/**
 * A JPEG's `{fileWidth, fileHeight, undecodable}`, upright, or null for any other file.
 *
 * Even a shrunk decode would add over half to an upload's cost. A decoder gives up only on the header's
 * tables or where the file is cut short, so for a file that has its end, the header decides.
 */
export const measurePhoto = async (path, workspaceId) => {
  const metadata = sharp(path, { limitInputPixels: false, failOn: 'none' }).metadata();
  const [{ format, height, isProgressive, autoOrient }, { header, isWhole }] = await Promise.all([
    metadata.catch(() => ({})),
    withFile(path, readEnds),
  ]);
  if (format !== 'jpeg') return null;
  const decodes = await (isWhole && !isProgressive
    ? isSound(header, path)
    : turns.largeImages([workspaceId], () => decodesDownTo(path, height - 1)));
  return { fileWidth: autoOrient.width, fileHeight: autoOrient.height, undecodable: !decodes };
};
