import { SECOND_MS } from '@rental-checklist/core';

// Covers a round trip and a slow phone's own work, during which the link would otherwise stand idle.
const OVERLAP_MS = SECOND_MS;
const OVERDUE_MS = SECOND_MS;
const BREAK_MS = SECOND_MS;
// React Native's timers are no finer than a frame.
const SHORTEST_WAIT_MS = 20;

/**
 * The photos under way in one direction, and when another may join them. Photos that share a weak
 * link all lose their bytes at its next cut, so the first goes alone, and each later one starts just
 * before those ahead of it should end. A failure or a break forgets the link's speed.
 */
export const createPace = (now) => {
  // A photo's `hadMs` is its share of the link's time so far.
  const underWay = new Set();
  let msPerByte = null;
  let sharedUntil;

  const shareOutTime = () => {
    const passedMs = now() - sharedUntil;
    for (const photo of underWay) photo.hadMs += passedMs / underWay.size;
    sharedUntil = now();
    return passedMs;
  };

  return {
    /** Infinity if a photo has to end first. */
    msUntilNext() {
      if (underWay.size === 0) return 0;
      if (msPerByte === null) return Infinity;
      shareOutTime();
      const photos = [...underWay];
      const left = photos.map(({ bytes, hadMs }) => bytes * msPerByte - hadMs);
      if (left.some((ms) => ms < -OVERDUE_MS)) return Infinity;
      // Photos that start together end together, and leave the link idle.
      const overlapMs = Math.min(OVERLAP_MS, (photos.at(-1).bytes * msPerByte) / 2);
      const waitMs = left.reduce((sum, ms) => sum + Math.max(ms, 0), -overlapMs);
      return waitMs < SHORTEST_WAIT_MS ? 0 : Math.ceil(waitMs);
    },

    /** Gives the time that the photo should need alone, and the function that notes its end. */
    start(bytes) {
      if (shareOutTime() > BREAK_MS && underWay.size === 0) msPerByte = null;
      const photo = { bytes, hadMs: 0 };
      underWay.add(photo);
      const end = (arrived) => {
        shareOutTime();
        underWay.delete(photo);
        msPerByte = arrived ? photo.hadMs / bytes : null;
      };
      return { expectedMs: bytes * msPerByte, end };
    },
  };
};
