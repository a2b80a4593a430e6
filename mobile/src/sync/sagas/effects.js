import { buffers, CANCEL } from 'redux-saga';
import { actionChannel, call, flush, race, take } from 'redux-saga/effects';
import { isExpected } from '../../utils/syncError.js';
import { backoffMs, restAfter } from '../retry.js';
import { committed, queuesUrged, syncChanged } from '../state.js';

/** redux-saga's `delay`, on the platform's clock. */
export const pause = ({ clock }, ms) =>
  call(() => {
    let timer;
    const elapsed = new Promise((resolve) => {
      timer = clock.setTimeout(() => resolve(true), ms);
    });
    return Object.assign(elapsed, { [CANCEL]: () => clock.clearTimeout(timer) });
  });

/** Remembers that a matching action came while the saga was busy. */
export const signal = (pattern) => actionChannel(pattern, buffers.sliding(1));

export const commitTo = (tables) => (action) =>
  committed.match(action) && action.payload.some((table) => tables.includes(table));

export const cameOnline = (action) => syncChanged.match(action) && action.payload.online;

export const reportUnexpected = ({ crashReports }, error) => {
  if (!isExpected(error)) crashReports.reportError(error);
};

/**
 * Runs `step(failures)` for as long as it finds work, and again after each `wakeOn` action.
 * A step that throws is tried again after a backoff, which new work does not cut short.
 */
export function* keepDraining(platform, wakeOn, step) {
  const wakes = yield signal([queuesUrged.type, ...wakeOn]);
  const urges = yield signal(queuesUrged.type);
  let failures = 0;
  while (true) {
    yield flush(wakes);
    yield flush(urges);
    try {
      const foundWork = yield call(step, failures);
      failures = 0;
      if (!foundWork) yield take(wakes);
    } catch (error) {
      reportUnexpected(platform, error);
      failures += 1;
      const rest = pause(platform, restAfter(error, backoffMs(failures)));
      const [urged] = yield race([take(urges), rest]);
      if (urged) failures = 0;
    }
  }
}
