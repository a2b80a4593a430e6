import { setImmediate as letPromisesRun } from 'node:timers/promises';
import { HOUR_MS } from '#core';

/**
 * Time that moves only from one timer to the next. Timers run one at a time, each to its end and
 * with all that it sets off, so a run depends on nothing but its inputs.
 */
export const createVirtualClock = (start = Date.parse('2026-06-01T10:00:00Z')) => {
  let now = start;
  // Latest first; among equals, the one set first runs first.
  const timers = [];

  const placeOf = (at) => {
    let [low, high] = [0, timers.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (timers[middle].at > at) low = middle + 1;
      else high = middle;
    }
    return low;
  };

  const runNext = async () => {
    const { at, callback } = timers.pop();
    now = at;
    if (!callback) return;
    await callback();
    await letPromisesRun();
  };

  const clock = {
    now: () => now,

    setTimeout(callback, ms) {
      const timer = { at: now + ms, callback };
      timers.splice(placeOf(timer.at), 0, timer);
      return timer;
    },
    clearTimeout: (timer) => void (timer.callback = null),
    sleep: (ms) => new Promise((resolve) => void clock.setTimeout(() => void resolve(), ms)),

    async advance(ms) {
      const end = now + ms;
      await letPromisesRun();
      while (timers.at(-1)?.at <= end) await runNext();
      now = end;
    },

    /** Lets time pass until `promise` settles, and gives its outcome. */
    async finish(promise) {
      let settled = false;
      const note = () => (settled = true);
      promise.then(note, note);
      const deadline = now + HOUR_MS;
      await letPromisesRun();
      while (!settled && timers.length > 0 && now < deadline) await runNext();
      if (!settled) throw new Error('This never finishes.');
      return promise;
    },
  };
  return clock;
};
