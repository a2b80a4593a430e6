import { backoffMs, restAfter } from '../retry.js';
import { isCut, wasUnderWay } from './noAnswer.js';
import { QUIET_MS } from './watchdog.js';

// After so many tries that had the link in vain, a photo lets the others go first.
const TRIES_PER_TURN = 3;
// A probe can flatter a link that loses packets, so each stall in a row earns more patience.
const PATIENCE_GROWTH = 1.05;
const PATIENCE_MARGIN = 1.25;

const NONE = { failures: 0, wastedTries: 0, deliveriesBefore: 0 };

/** What the failed uploads of this launch mean for the next ones. */
export const createSetbacks = () => {
  const byPhoto = new Map();
  const of = (id) => byPhoto.get(id) ?? NONE;
  let deliveries = 0;
  let stalls = 0;

  return {
    noteDelivery(id) {
      byPhoto.delete(id);
      deliveries += 1;
      stalls = 0;
    },

    /** A cut is not the photo's fault if others have arrived since it last failed. */
    isExcused: (id, error) => isCut(error) && deliveries > of(id).deliveriesBefore,

    /** Gives how long the photo rests before its next try. */
    noteFailure(id, error, excused) {
      const failures = of(id).failures + Number(!excused);
      const wastedTries = of(id).wastedTries + Number(wasUnderWay(error));
      byPhoto.set(id, { failures, wastedTries, deliveriesBefore: deliveries });
      if (error.stalled) stalls += 1;
      return excused ? 0 : restAfter(error, backoffMs(failures));
    },

    restartBackoffs: () => byPhoto.forEach((setback) => (setback.failures = 0)),

    /** By photo id, for those that have had a turn already. */
    turnsTaken: () =>
      Object.fromEntries(
        [...byPhoto].map(([id, { wastedTries }]) => [id, Math.floor(wastedTries / TRIES_PER_TURN)]),
      ),

    /** A try may stay silent for as long as the backoff after it would last anyway. */
    patienceMs: (id, expectedMs) =>
      Math.max(
        QUIET_MS * PATIENCE_GROWTH ** stalls,
        expectedMs * PATIENCE_MARGIN,
        backoffMs(of(id).failures + 1),
      ),
  };
};
