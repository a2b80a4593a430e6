import { all, call, flush, put, race, select, take, takeEvery } from 'redux-saga/effects';
import { createAction } from '@reduxjs/toolkit';
import {
  isOnServer,
  markFileGone,
  markDelivered,
  noteUploadFault,
  readNextUpload,
} from '../captures/upload.js';
import { createSetbacks } from '../link/setbacks.js';
import { MAX_ATTEMPTS, usesARetry } from '../retry.js';
import {
  connectionChanged,
  photosDelivered,
  pullWanted,
  queuesUrged,
  selectOnline,
  syncChanged,
} from '../state.js';
import { cameOnline, commitTo, keepDraining, pause, reportUnexpected, signal } from './effects.js';

const started = createAction('sync/uploadStarted');
const delivered = createAction('sync/uploadDelivered');
const dueAgain = createAction('sync/uploadDueAgain');

/** Counts a failed try, and resolves to whether the photo has another. */
function* countFailure({ vault, announceRefusals }, upload, error) {
  const { state, attempts, lastError } = (yield call(noteUploadFault, vault, upload, error)) ?? {};
  if (attempts === MAX_ATTEMPTS) {
    vault.platform.crashReports.reportFailedOp({ op: 'photo.upload', code: lastError, attempts });
  }
  if (state !== 'recorded') yield call(announceRefusals, [upload]);
  return state === 'recorded' && attempts < MAX_ATTEMPTS;
}

/** One try. Resolves to how long the photo should rest before the next. */
function* tryUpload(session, setbacks, { upload, passage }) {
  const { vault, api } = session;
  const { id, capturedAt, sentBefore: resent, fileName, bytes } = upload;
  const file = yield call(vault.files.formPart, fileName);
  if ((resent || !file) && (yield call(isOnServer, vault, upload))) {
    yield put(delivered(upload));
    return 0;
  }
  if (!file) {
    yield call(markFileGone, vault, upload);
    yield call(session.announceRefusals, [upload]);
    return 0;
  }
  try {
    const patienceMs = setbacks.patienceMs(id, passage.expectedMs);
    const [receipt] = yield race([
      call(api.upload, { id, capturedAt, resent, file, bytes, patienceMs }),
      take(connectionChanged.type),
    ]);
    if (!receipt) return 0;
    setbacks.noteDelivery(id);
    passage.leave({ arrived: true });
    // A pull may have timed out behind these very bytes.
    yield put(syncChanged({ online: true }));
    yield put(delivered(upload));
    return 0;
  } catch (error) {
    const excused = setbacks.isExcused(id, error);
    const counts = !excused && usesARetry(error);
    if (counts && !(yield call(countFailure, session, upload, error))) return 0;
    return setbacks.noteFailure(id, error, excused);
  }
}

/**
 * Sends photos as the lane lets them start. Each has its own backoff, so one that fails holds up no
 * other. No timer lies between one photo and the next, since Android runs none in a pocket.
 */
export function* uploadSaga(session) {
  const { vault, api } = session;
  const { platform } = vault;
  const setbacks = createSetbacks();
  const busy = new Set();
  // Held until they are stored, so that a full disk has no photo sent twice.
  const receipts = new Map();
  // A push may have recorded an issue's photo.
  const reorderings = yield signal([pullWanted.type, dueAgain.type]);

  function* work({ payload }) {
    const { id } = payload.upload;
    let restMs;
    try {
      restMs = yield call(tryUpload, session, setbacks, payload);
    } catch (error) {
      reportUnexpected(platform, error);
      restMs = setbacks.noteFailure(id, error);
    }
    payload.passage.leave();
    if (restMs > 0) yield race([take(queuesUrged.type), pause(platform, restMs)]);
    busy.delete(id);
    if (!receipts.has(id)) yield put(dueAgain());
  }

  function* startNext() {
    // Chosen ahead, so that the link does not wait for a busy database.
    yield flush(reorderings);
    const busyIds = [...busy, ...receipts.keys()];
    const upload = yield call(readNextUpload, vault, busyIds, setbacks.turnsTaken());
    if (!upload) return false;
    const [reordered] = yield race([take(reorderings), call(api.lanes.up.untilRoom)]);
    if (reordered) return true;
    if (!(yield select(selectOnline))) return false;
    busy.add(upload.id);
    yield put(started({ upload, passage: yield call(api.lanes.up.enter, upload.bytes) }));
    return true;
  }

  function* storeReceipts() {
    if (receipts.size === 0) return false;
    const uploads = [...receipts.values()];
    yield call(markDelivered, vault, uploads);
    for (const { id } of uploads) receipts.delete(id);
    yield put(photosDelivered());
    return true;
  }

  yield takeEvery(started.type, work);
  yield takeEvery(delivered.type, ({ payload }) => receipts.set(payload.id, payload));
  yield takeEvery(queuesUrged.type, setbacks.restartBackoffs);
  const wakeOn = [commitTo(['captures', 'meta']), dueAgain.type, photosDelivered.type, cameOnline];
  yield all([
    call(keepDraining, platform, wakeOn, startNext),
    call(keepDraining, platform, [delivered.type], storeReceipts),
  ]);
}
