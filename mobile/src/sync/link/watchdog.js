import { SECOND_MS } from '@rental-checklist/core';
import { NoAnswer } from './noAnswer.js';

/** How long a request may be silent: by itself, and once the user has asked to send. */
export const QUIET_MS = 15 * SECOND_MS;
const HURRIED_MS = 2 * SECOND_MS;

const PROBE_BYTES = 8 * 1024;
// Keeps probes under a twentieth of a link that they share with a photo.
const PROBE_RESTS = 10;

/**
 * Ends requests that hang, and spares those that are only slow.
 *
 * Silence cannot tell the two apart for a large request: progress events count the bytes that the
 * socket's buffer took, so a photo may report all of them at once and then need minutes. A small
 * probe is therefore timed beside it, and the request has stalled only if it would have arrived by
 * now at the probe's speed. While no probe gets through, starting again would gain nothing.
 */
export const createWatchdog = (clock, sendProbe) => {
  const watches = new Set();
  let probing = null;
  let lastOneStalled = false;

  const probe = async () => {
    const startedAt = clock.now();
    const error = await sendProbe(PROBE_BYTES).then(
      () => null,
      (reason) => reason,
    );
    probing = null;
    return { error, tookMs: clock.now() - startedAt };
  };

  const checkIn = (watch, ms, ifHurriedMs = ms) => {
    if (watch.timer) clock.clearTimeout(watch.timer);
    watch.timer = clock.setTimeout(() => void check(watch), ms);
    watch.soonestAt = clock.now() + Math.min(ms, ifHurriedMs);
  };

  const checkSoon = (watch) => checkIn(watch, Math.max(0, watch.soonestAt - clock.now()));

  const hearFrom = (watch) => {
    if (!watches.has(watch)) return;
    Object.assign(watch, { heardAt: clock.now(), hurried: false });
    checkIn(watch, watch.patienceMs, HURRIED_MS);
  };

  // Connections mostly die together.
  const giveUp = (watch) => {
    watch.stalled = true;
    watch.abort();
    for (const other of watches) {
      if (!other.isLarge || other.stalled) continue;
      if (watch.isLarge && clock.now() - other.heardAt > HURRIED_MS) giveUp(other);
      else checkSoon(other);
    }
  };

  const check = async (watch) => {
    // A user who has seen one upload stall does not wait for the verdict on the next.
    if (!watch.isLarge || (watch.hurried && watch.followsStall)) return giveUp(watch);
    const { timer, lastProbeMs = SECOND_MS } = watch;
    const { error, tookMs } = await (probing ??= probe());
    if (!watches.has(watch) || watch.timer !== timer) return;
    if (error) return checkIn(watch, error.stalled ? 0 : QUIET_MS, 0);
    const leftMs = watch.heardAt + (tookMs * watch.bytes) / PROBE_BYTES - clock.now();
    if (leftMs <= 0) return giveUp(watch);
    // One slow probe may only have waited for the link to come back.
    checkIn(watch, Math.min(leftMs, PROBE_RESTS * Math.min(tookMs, lastProbeMs)), QUIET_MS);
    watch.lastProbeMs = tookMs;
  };

  return {
    /** Runs `send(onProgress)`, whose body has `bytes`, and calls `abort` if it stalls. */
    async guard({ bytes = 0, patienceMs = QUIET_MS, abort }, send) {
      const startedAt = clock.now();
      const isLarge = bytes > PROBE_BYTES;
      const watch = { bytes, patienceMs, abort, isLarge, followsStall: lastOneStalled };
      watches.add(watch);
      hearFrom(watch);
      try {
        return await send(() => hearFrom(watch));
      } catch (error) {
        const facts = { tookMs: Math.max(0, clock.now() - startedAt), stalled: watch.stalled };
        throw error instanceof NoAnswer ? Object.assign(error, facts) : error;
      } finally {
        watches.delete(watch);
        clock.clearTimeout(watch.timer);
        if (isLarge) lastOneStalled = watch.stalled && !watch.hurried;
      }
    },

    /** Judges every open request now. */
    hurry() {
      for (const watch of watches) checkSoon(Object.assign(watch, { hurried: true }));
    },
  };
};
