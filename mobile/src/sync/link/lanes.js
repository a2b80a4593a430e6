import pLimit from 'p-limit';
import { createEmitter } from '../../utils/emitter.js';
import { createPace } from './pace.js';

/** Android runs five requests per host. The pull and the push each keep one. */
export const PHOTOS_AT_ONCE = 3;

/** Where photos wait for their turn on the link: one lane up and one down. */
export const createLanes = (clock) => {
  const departures = createEmitter();
  const passages = new Set();

  const nextDeparture = (atMostMs) =>
    new Promise((resolve) => {
      const end = () => {
        unsubscribe();
        if (timer) clock.clearTimeout(timer);
        resolve();
      };
      const unsubscribe = departures.subscribe(end);
      const timer = atMostMs < Infinity && clock.setTimeout(end, atMostMs);
    });

  const createLane = () => {
    const inTurn = pLimit(1);
    const pace = createPace(() => clock.now());
    const msUntilRoom = () => (passages.size < PHOTOS_AT_ONCE ? pace.msUntilNext() : Infinity);

    const withRoom = async (work) => {
      for (let ms = msUntilRoom(); ms > 0; ms = msUntilRoom()) await nextDeparture(ms);
      return work?.();
    };

    const start = (bytes) => {
      const { expectedMs, end } = pace.start(bytes);
      const passage = {
        expectedMs,
        leave({ arrived } = {}) {
          if (!passages.delete(passage)) return;
          end(arrived);
          departures.emit();
        },
      };
      passages.add(passage);
      return passage;
    };

    const enterAhead = (bytes) => withRoom(() => start(bytes));

    return {
      untilRoom: () => withRoom(),
      /** Resolves, in turn, to `{expectedMs, leave}`. Only the first call of `leave` counts. */
      enter: (bytes) => inTurn(enterAhead, bytes),
      enterAhead,
    };
  };

  return { up: createLane(), down: createLane() };
};
