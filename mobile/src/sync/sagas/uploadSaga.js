import { all, call, put, race, select, take, takeEvery } from 'redux-saga/effects';
import { createAction } from '@reduxjs/toolkit';
import { SECOND_MS } from '@rental-checklist/core';
import {
  isOnServer,
  markFileGone,
  markUploaded,
  noteUploadFault,
  readUploads,
} from '../photos/upload.js';
import { backoffMs } from '../retry.js';
import { connectionChanged, queuesUrged, syncChanged, uploadsEnded } from '../state.js';
import { commitTo, keepDraining, pause, reportUnexpected } from './effects.js';

// On a fast link the round trips are what takes time. On a slow one, many uploads would hold up the
// ops and time each other out.
export const UPLOADS_AT_ONCE = { slow: 4, fast: 48 };
// Receipts share a transaction. One that a kill loses only has its photo sent again.
const GATHER_RECEIPTS_MS = 250;

/** As many as should end within a second, judging by how long the last one took. */
const uploadsAtOnceAfter = (tookMs) => {
  const { slow, fast } = UPLOADS_AT_ONCE;
  return Math.min(Math.max(slow, Math.floor((slow * SECOND_MS) / tookMs)), fast);
};

const started = createAction('sync/uploadStarted');
const delivered = createAction('sync/uploadDelivered');
const slotFreed = createAction('sync/uploadSlotFreed');
const cameOnline = (action) => syncChanged.match(action) && action.payload.online;

/** One try. Resolves to whether the photo should rest before the next. */
function* tryUpload({ account, api, announceRefusals }, upload) {
  const { photoId: id, capturedAt, resent, fileName } = upload;
  const file = yield call(account.files.formPart, fileName);
  if ((resent || !file) && (yield call(isOnServer, account, upload))) {
    yield put(delivered(upload));
    return false;
  }
  if (!file) {
    yield call(markFileGone, account, upload);
    if (!resent) yield call(announceRefusals, [{ ...upload, lastError: 'file_gone' }]);
    return false;
  }
  try {
    const { now } = account.platform.clock;
    const startedAt = now();
    const [receipt] = yield race([
      call(api.upload, { id, capturedAt, resent, file }),
      take(connectionChanged.type),
    ]);
    if (receipt) yield put(delivered({ ...upload, tookMs: now() - startedAt }));
    return false;
  } catch (error) {
    if (['offline', 'unauthorized', 'device_full'].includes(error.code)) return true;
    const after = yield call(noteUploadFault, account, upload, error);
    if (after?.state === 'failed') {
      const { lastError: code, attempts } = after;
      account.platform.crashReports.reportFailedOp({ op: 'photo.upload', code, attempts });
    }
    if (['refused', 'file_gone'].includes(after?.state)) yield call(announceRefusals, [after]);
    return after?.state === 'waiting';
  }
}

/** Sends several photos at once. Each has its own backoff, so one that fails holds up no other. */
export function* uploadSaga(session) {
  const { platform } = session.account;
  const sending = new Set();
  const resting = new Set();
  const receipts = new Map();
  const failures = new Map();
  let atOnce = UPLOADS_AT_ONCE.slow;

  function* work(upload) {
    const { photoId } = upload;
    let shouldRest = true;
    try {
      shouldRest = yield call(tryUpload, session, upload);
    } catch (error) {
      reportUnexpected(platform, error);
    }
    sending.delete(photoId);
    atOnce = uploadsAtOnceAfter(receipts.get(photoId)?.tookMs ?? Infinity);
    if (shouldRest) {
      failures.set(photoId, (failures.get(photoId) ?? 0) + 1);
      resting.add(photoId);
      yield put(slotFreed());
      const rest = pause(platform, backoffMs(failures.get(photoId)));
      const [urged] = yield race([take(queuesUrged.type), rest]);
      if (urged) failures.delete(photoId);
      resting.delete(photoId);
    } else {
      failures.delete(photoId);
    }
    yield put(slotFreed());
  }

  function* fillSlots() {
    const free = atOnce - sending.size;
    if (free > 0 && (yield select((state) => state.sync.online))) {
      const busyIds = [...sending, ...resting, ...receipts.keys()];
      for (const upload of yield call(readUploads, session.account, busyIds, free)) {
        sending.add(upload.photoId);
        session.isUploading = true;
        yield put(started(upload));
      }
    }
    if (session.isUploading && sending.size === 0) {
      session.isUploading = false;
      atOnce = UPLOADS_AT_ONCE.slow;
      yield put(uploadsEnded());
    }
    return false;
  }

  function* storeReceipts() {
    if (receipts.size === 0) return false;
    if (session.isUploading) {
      yield race([take(uploadsEnded.type), pause(platform, GATHER_RECEIPTS_MS)]);
    }
    const uploads = [...receipts.values()];
    yield call(markUploaded, session.account, uploads);
    for (const { photoId } of uploads) receipts.delete(photoId);
    // After a restore they were not believed, and go again.
    yield put(slotFreed());
    return true;
  }

  yield takeEvery(started.type, ({ payload }) => work(payload));
  yield takeEvery(delivered.type, ({ payload }) => receipts.set(payload.photoId, payload));
  const wakeOn = [commitTo(['uploads', 'meta']), slotFreed.type, cameOnline];
  yield all([
    call(keepDraining, platform, wakeOn, fillSlots),
    call(keepDraining, platform, [delivered.type], storeReceipts),
  ]);
}
