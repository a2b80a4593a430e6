import { all, call, put, race, select, take, takeEvery } from 'redux-saga/effects';
import { createAction } from '@reduxjs/toolkit';
import { SECOND_MS } from '@rental-checklist/core';
import {
  isOnServer,
  markFileGone,
  markDelivered,
  noteUploadFault,
  readUploads,
} from '../captures/upload.js';
import { backoffMs, MAX_ATTEMPTS } from '../retry.js';
import {
  connectionChanged,
  photosDelivered,
  queuesUrged,
  syncChanged,
  uploadsEnded,
} from '../state.js';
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
function* tryUpload({ vault, api, announceRefusals }, upload) {
  const { id, capturedAt, sentBefore: resent, fileName } = upload;
  const file = yield call(vault.files.formPart, fileName);
  if ((resent || !file) && (yield call(isOnServer, vault, upload))) {
    yield put(delivered(upload));
    return false;
  }
  if (!file) {
    yield call(markFileGone, vault, upload);
    yield call(announceRefusals, [upload]);
    return false;
  }
  try {
    const { now } = vault.platform.clock;
    const startedAt = now();
    const [receipt] = yield race([
      call(api.upload, { id, capturedAt, resent, file }),
      take(connectionChanged.type),
    ]);
    if (receipt) yield put(delivered({ ...upload, tookMs: now() - startedAt }));
    return false;
  } catch (error) {
    if (['offline', 'unauthorized', 'device_full'].includes(error.code)) return true;
    const {
      state,
      attempts,
      lastError: code,
    } = (yield call(noteUploadFault, vault, upload, error)) ?? {};
    if (attempts === MAX_ATTEMPTS) {
      vault.platform.crashReports.reportFailedOp({ op: 'photo.upload', code, attempts });
    }
    if (state !== 'recorded') yield call(announceRefusals, [upload]);
    return state === 'recorded' && attempts < MAX_ATTEMPTS;
  }
}

/** Sends several photos at once. Each has its own backoff, so one that fails holds up no other. */
export function* uploadSaga(session) {
  const { platform } = session.vault;
  const sending = new Set();
  const resting = new Set();
  const receipts = new Map();
  const failures = new Map();
  let atOnce = UPLOADS_AT_ONCE.slow;

  function* work(upload) {
    const photoId = upload.id;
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
      for (const upload of yield call(readUploads, session.vault, busyIds, free)) {
        sending.add(upload.id);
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
    yield call(markDelivered, session.vault, uploads);
    for (const { id } of uploads) receipts.delete(id);
    yield put(photosDelivered());
    return true;
  }

  yield takeEvery(started.type, ({ payload }) => work(payload));
  yield takeEvery(delivered.type, ({ payload }) => receipts.set(payload.id, payload));
  const wakeOn = [commitTo(['captures', 'meta']), slotFreed.type, photosDelivered.type, cameOnline];
  yield all([
    call(keepDraining, platform, wakeOn, fillSlots),
    call(keepDraining, platform, [delivered.type], storeReceipts),
  ]);
}
