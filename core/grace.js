import { DAY_MS, LIMITS } from './limits.js';

/** The time until which a deleted property or workspace can be restored. */
export const endOfGrace = ({ deletedAt, keptUntil }) =>
  Math.max(Date.parse(deletedAt) + LIMITS.graceDays * DAY_MS, Date.parse(keptUntil ?? deletedAt));
