// Awkward gallery files and what must become of them, for the browser's and the phone's tests.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import exifr from 'exifr';
import sharp from 'sharp';
import { drawRoom } from '../../scripts/demo/drawRoom.js';
import { ROOMS } from '../../scripts/demo/roomScenes.js';

const { PHOTO_SAMPLES } = process.env;

// For each EXIF orientation, the mirror and turn that the tag undoes.
const STORED_AS = [
  [false, 0],
  [true, 0],
  [false, 180],
  [true, 180],
  [true, 270],
  [false, 270],
  [true, 90],
  [false, 90],
];

const drawn = async (width, height) =>
  sharp(await drawRoom({ room: ROOMS[0], width: 600 }).resize(width, height).png().toBuffer());

const turned = async (orientation) => {
  const [mirror, angle] = STORED_AS[orientation - 1];
  const picture = (await drawn(1800, 1200)).flop(mirror).rotate(angle);
  return picture.withMetadata({ orientation }).jpeg();
};

const GPS = { GPSLatitudeRef: 'N', GPSLatitude: '60/1 8/1 48/1' };
const FOX = [1204, 800];

// Name among the samples, stored size, and how to draw an equivalent.
const PICTURES = [
  ...STORED_AS.map((_, index) => [
    `orientation/Landscape_${index + 1}.jpg`,
    [1600, 1067],
    () => turned(index + 1),
  ]),
  [
    'formats/HMD_Nokia_8.3_5G.jpg',
    [1600, 686],
    async () => (await drawn(4608, 1976)).withExif({ IFD0: { Make: 'HMD' }, IFD3: GPS }).jpeg(),
  ],
  ['formats/fox.jpg', FOX, async () => (await drawn(...FOX)).jpeg({ progressive: true })],
  ['formats/fox.png', FOX, async () => (await drawn(...FOX)).png()],
  [
    'formats/concert.jpg',
    [400, 267],
    async () => (await drawn(400, 267)).toColourspace('b-w').jpeg(),
  ],
];

const HEIC_NAME = 'formats/iphone_13_pro_max.HEIC';
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

const sample = (name) => PHOTO_SAMPLES && readFileSync(join(PHOTO_SAMPLES, name));

export const readablePictures = () =>
  Promise.all(
    PICTURES.map(async ([name, size, draw]) => ({
      name,
      size,
      buffer: sample(name) || (await (await draw()).toBuffer()),
    })),
  );

export const unreadableFiles = () => [
  { name: HEIC_NAME, code: 'photo_format_heic', buffer: sample(HEIC_NAME) || HEIC_HEADER },
  { name: 'words.jpg', code: 'photo_unreadable', buffer: Buffer.from('not a picture') },
  { name: 'empty.jpg', code: 'photo_unreadable', buffer: Buffer.alloc(0) },
];

const glance = (picture) => picture.resize(24, 16, { fit: 'fill' }).greyscale().raw().toBuffer();

/** Checks a stored JPEG against the picture it was made from. */
export const assertStored = async (jpeg, { name, size, buffer }) => {
  const { format, width, height, orientation, xmp, iptc } = await sharp(jpeg).metadata();
  const found = { name, format, width, height, orientation, xmp, iptc };
  const nothing = { orientation: undefined, xmp: undefined, iptc: undefined };
  assert.deepEqual(found, { name, format: 'jpeg', width: size[0], height: size[1], ...nothing });

  const upright = await sharp(buffer).autoOrient().flatten({ background: 'white' }).toBuffer();
  const [wanted, got] = await Promise.all([glance(sharp(upright)), glance(sharp(jpeg))]);
  const difference = wanted.reduce((sum, grey, at) => sum + Math.abs(grey - got[at]), 0);
  assert.ok(difference / wanted.length < 8, `${name} does not look like its upright original`);
};

/** The capture time in a JPEG's EXIF, which must hold nothing else. */
export const stampOf = async (jpeg) => {
  const { DateTimeOriginal, SubSecTimeOriginal, OffsetTimeOriginal, ...others } = await exifr.parse(
    Buffer.from(jpeg),
    { reviveValues: false },
  );
  assert.deepEqual(others, {});
  const local = DateTimeOriginal.replace(/^(\d+):(\d+):(\d+) /, '$1-$2-$3T');
  return `${local}.${SubSecTimeOriginal}${OffsetTimeOriginal}`;
};
