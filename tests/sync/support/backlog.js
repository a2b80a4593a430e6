import { SECOND_MS } from '#core';
import { drawPhoto, times } from '../../support/index.js';
import { weaken } from './weakLink.js';
import { wireMs } from './wire.js';
import { cleanerAtWork, goOffline, goOnline } from './world.js';

export const USUAL_BYTES = 185_000;

export const usualPhotos = (count) => times(count, () => USUAL_BYTES);

/** A small JPEG, padded to `length`. */
export const photoOf = async (length) => Buffer.concat([await drawPhoto(length, 16)], length);

/** A cleaner who took photos of these `sizes` offline, and now gets the link of `weaken`. */
export const backlogOn = async (t, shape, sizes) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  const { id, items } = world.turnover;
  goOffline(phone);
  await phone.actions.perform('turnover.open', { id, round: 1 });
  const photos = [];
  for (const size of sizes) {
    const bytes = await photoOf(size);
    photos.push({ id: await phone.shoot(items[0].id, bytes), bytes });
  }
  await world.pass(SECOND_MS);
  const link = weaken(phone, shape);
  const connectedAt = world.clock.now();
  goOnline(phone);

  const arrivals = () => link.uploads().filter(({ outcome }) => outcome === 'answered');

  /** Lets all photos arrive. Resolves to when the first and all had, against their wire time. */
  const drain = async () => {
    await world.finish(phone.until(phone.isDrained));
    await world.assertArrived(photos);
    const ends = arrivals().map(({ endedAt }) => endedAt - connectedAt);
    const total = sizes.reduce((sum, size) => sum + size);
    return {
      first: Math.min(...ends) / wireMs(sizes[0], link.kbps),
      all: Math.max(...ends) / wireMs(total, link.kbps),
    };
  };
  return { world, phone, cleaner, link, photos, arrivals, drain };
};
