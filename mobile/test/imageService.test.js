import { readdirSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import sharp from 'sharp';
import { assertStored, readablePictures, stampOf, unreadableFiles } from '../../tests/photos/cases';
import imageService from '../src/services/imageService';
import { disk } from './device/disk';
import { pictures } from './device/manipulator';

const CAPTURED_AT = '2026-07-01T22:30:05.042Z';

const onDisk = ({ name, buffer }) => {
  const path = join(disk.documents, basename(name));
  writeFileSync(path, buffer);
  return disk.uriOf(path);
};

afterEach(() => {
  jest.restoreAllMocks();
  expect(pictures).toMatchObject({ held: 0, contexts: 0 });
  expect(readdirSync(disk.cache)).toEqual([]);
});

test('every picture is stored upright, at most 1600 px, with only its capture time', async () => {
  for (const picture of await readablePictures()) {
    const { bytes, width, height } = await imageService.prepare(onDisk(picture), CAPTURED_AT);
    await assertStored(Buffer.from(bytes), picture);
    expect([width, height]).toEqual(picture.size);
    expect(new Date(await stampOf(bytes)).toISOString()).toBe(CAPTURED_AT);
  }
});

test.each([
  [0, '2026-07-01T22:30:05.042+00:00'],
  [-345, '2026-07-02T04:15:05.042+05:45'],
  [150, '2026-07-01T20:00:05.042-02:30'],
])('EXIF holds the local time and its offset, %i minutes behind UTC', async (behind, stamp) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(behind);
  const small = (await readablePictures()).at(-1);
  const { bytes } = await imageService.prepare(onDisk(small), CAPTURED_AT);
  expect(await stampOf(bytes)).toBe(stamp);
});

test.each([
  ['png', 2002, [1600, 1600]],
  ['webp', 302, [302, 302]],
])(
  'what is transparent in a %s comes out white, and the rest as it was',
  async (format, edge, size) => {
    const corners = {
      red: [200, 0, 0, 255],
      clear: [0, 0, 0, 0],
      tinted: [0, 0, 255, 128],
      black: [0, 0, 0, 255],
    };
    const buffer = await sharp(Buffer.from(Object.values(corners).flat()), {
      raw: { width: 2, height: 2, channels: 4 },
    })
      .resize(edge, edge, { kernel: 'nearest' })
      .toFormat(format)
      .toBuffer();
    const { bytes, width, height } = await imageService.prepare(
      onDisk({ name: 'logo', buffer }),
      CAPTURED_AT,
    );
    expect([width, height]).toEqual(size);
    const seen = await sharp(bytes).resize(2, 2, { kernel: 'nearest' }).raw().toBuffer();
    const wanted = [200, 0, 0, 255, 255, 255, 127, 127, 255, 0, 0, 0];
    expect([...seen]).toEqual(wanted.map((value) => expect.closeTo(value, -1)));
  },
);

test.each(unreadableFiles())('$name is refused as $code', async (file) => {
  await expect(imageService.prepare(onDisk(file), CAPTURED_AT)).rejects.toMatchObject({
    code: file.code,
  });
});

test('fifty large photos at once are decoded one at a time, and a bad one stops none', async () => {
  const [large] = await readablePictures();
  pictures.mostFiles = 0;
  const uris = Array(50).fill(onDisk(large));
  uris.splice(10, 0, onDisk(unreadableFiles()[1]));
  const outcomes = await Promise.allSettled(
    uris.map((uri) => imageService.prepare(uri, CAPTURED_AT)),
  );
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(50);
  expect(pictures.mostFiles).toBe(1);
});
