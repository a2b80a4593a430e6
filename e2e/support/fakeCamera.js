import { readdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { drawRoom } from '../../scripts/demo/drawRoom.js';
import { ROOMS } from '../../scripts/demo/roomScenes.js';

// Larger than the app's 1600 px, so that its compression has work to do.
const WIDTH = 1920;
const HEIGHT = 1440;

const RGB_TO_YUV = [
  [0.257, 0.504, 0.098, 16],
  [-0.148, -0.291, 0.439, 128],
  [0.439, -0.368, -0.071, 128],
];

const roomPictures = () => {
  if (!process.env.PHOTO_SAMPLES) return ROOMS.map((room) => drawRoom({ room, width: WIDTH }));
  const folder = join(process.env.PHOTO_SAMPLES, 'rooms');
  return readdirSync(folder).map((name) => sharp(join(folder, name)));
};

const toFrame = async (picture) => {
  const rgb = await picture.resize(WIDTH, HEIGHT).raw().toBuffer();
  const planes = RGB_TO_YUV.map(([red, green, blue, offset], index) => {
    const step = index === 0 ? 1 : 2;
    const plane = Buffer.alloc((WIDTH * HEIGHT) / step ** 2);
    let next = 0;
    for (let y = 0; y < HEIGHT; y += step) {
      for (let x = 0; x < WIDTH; x += step) {
        const at = (y * WIDTH + x) * 3;
        plane[next++] = offset + red * rgb[at] + green * rgb[at + 1] + blue * rgb[at + 2];
      }
    }
    return plane;
  });
  return ['FRAME\n', ...planes];
};

/** A looping video of rooms. Y4M, because Chromium would decode MJPEG 30 times a second. */
export const writeCameraFeed = async (folder) => {
  const file = join(folder, 'camera.y4m');
  const frames = await Promise.all(roomPictures().map(toFrame));
  await writeFile(file, [
    `YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\n`,
    ...frames.flat(),
  ]);
  return file;
};
