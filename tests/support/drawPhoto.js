import { createHash } from 'node:crypto';
import sharp from 'sharp';

const GRAIN = 0.14;

export const sha256Of = (bytes) => createHash('sha256').update(bytes).digest('hex');

const noise = (seed, length) =>
  createHash('shake128', { outputLength: length }).update(String(seed)).digest();

/**
 * A JPEG that depends only on its seed. `size` is the long edge of a 4:3 picture, or
 * `{width, height}`. At 1600 its grain makes it about as heavy as a real photo.
 */
export const drawPhoto = async (seed, size = 160) => {
  const { width, height } = size.width ? size : { width: size, height: Math.ceil(size * 0.75) };
  const pixels = await sharp(noise(seed, 8 * 6 * 3), { raw: { width: 8, height: 6, channels: 3 } })
    .resize(width, height, { fit: 'fill' })
    .raw()
    .toBuffer();
  const grain = noise(`${seed} grain`, width * height);
  for (let index = 0; index < pixels.length; index += 1) {
    pixels[index] = pixels[index] * (1 - GRAIN) + grain[(index / 3) | 0] * GRAIN;
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 70 })
    .toBuffer();
};
