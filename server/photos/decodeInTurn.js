import { basename, dirname } from 'node:path';
import sharp from 'sharp';
import { LIMITS } from '#core';
import { turns } from '../turns.js';

/** Runs `decode(path)` for a stored photo, in the turn of the workspace whose folder holds it. */
export const decodeInTurn = (path, decode) => {
  const parties = [basename(dirname(path))];
  return turns.threads(parties, async () => {
    const { width, height } = await sharp(path, { failOn: 'none' })
      .metadata()
      .catch(() => ({}));
    const isLarge = width * height > LIMITS.photoLongEdge ** 2;
    return isLarge ? turns.largeImages(parties, () => decode(path)) : decode(path);
  });
};
