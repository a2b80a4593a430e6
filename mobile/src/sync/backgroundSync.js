import { call, race, select, take } from 'redux-saga/effects';
import { MINUTE_MS } from '@rental-checklist/core';
import { pause } from './sagas/effects.js';

// Android stops a task after ten minutes, without notice. iOS sets its limit anew each time.
const TASK_MS = 9 * MINUTE_MS;

/** Work that has not moved for this long keeps the phone awake no more. */
export const SENDING_PATIENCE_MS = 3 * MINUTE_MS;

const selectSendable = ({ sync }) => (sync.connected ? sync.pendingOps + sync.pendingPhotos : 0);

function* changeFrom(count) {
  while ((yield select(selectSendable)) === count) yield take();
}

function* stayWhileSending(platform, catchUp) {
  const impatience = pause(platform, SENDING_PATIENCE_MS);
  // The work may get through even if this pull does not.
  yield race([impatience, call(catchUp)]);
  while (true) {
    const count = yield select(selectSendable);
    if (count === 0) return;
    const [stuck] = yield race([impatience, call(changeFrom, count)]);
    if (stuck) return;
  }
}

/** The system's background task: hears what is new, and sends until `expired` resolves. */
export function* backgroundSync(platform, catchUp, expired = new Promise(() => {})) {
  yield race([call(stayWhileSending, platform, catchUp), pause(platform, TASK_MS), expired]);
}
