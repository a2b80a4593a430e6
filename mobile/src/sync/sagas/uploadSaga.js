import { call, put, race, select, take, takeEvery } from 'redux-saga/effects';
import { createAction } from '@reduxjs/toolkit';
import {
  isOnServer,
  markFileGone,
  markUploaded,
  noteUploadFault,
  readUploads,
} from '../photos/upload.js';
import { backoffMs } from '../retry.js';
import { connectionChanged, queuesUrged, syncChanged } from '../state.js';
import { commitTo, keepDraining, pause, reportUnexpected } from './effects.js';

const UPLOADS_AT_ONCE = 4;

const started = createAction('sync/uploadStarted');
const slotFreed = createAction('sync/uploadSlotFreed');
const cameOnline = (action) => syncChanged.match(action) && action.payload.online;

/** One try. Resolves to whether the photo should rest before the next. */
function* tryUpload({ account, api, announceRefusals }, upload) {
  const { photoId: id, capturedAt, resent, fileName } = upload;
  const file = yield call(account.files.formPart, fileName);
  if ((resent || !file) && (yield call(isOnServer, account, upload))) {
    yield call(markUploaded, account, upload);
    return false;
  }
  if (!file) {
    yield call(markFileGone, account, upload);
    if (!resent) yield call(announceRefusals, [{ ...upload, lastError: 'file_gone' }]);
    return false;
  }
  try {
    const [receipt] = yield race([
      call(api.upload, { id, capturedAt, resent, file }),
      take(connectionChanged.type),
    ]);
    if (receipt) yield call(markUploaded, account, upload);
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

/** Sends a few photos at once. Each has its own backoff, so one that fails holds up no other. */
export function* uploadSaga(session) {
  const { platform } = session.account;
  const sending = new Set();
  const resting = new Set();
  const failures = new Map();

  function* work(upload) {
    const { photoId } = upload;
    let shouldRest = true;
    try {
      shouldRest = yield call(tryUpload, session, upload);
    } catch (error) {
      reportUnexpected(platform, error);
    }
    sending.delete(photoId);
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
    const free = UPLOADS_AT_ONCE - sending.size;
    if (free === 0 || !(yield select((state) => state.sync.online))) return false;
    for (const upload of yield call(readUploads, session.account, [...sending, ...resting], free)) {
      sending.add(upload.photoId);
      yield put(started(upload));
    }
    return false;
  }

  yield takeEvery(started.type, ({ payload }) => work(payload));
  const wakeOn = [commitTo(['uploads', 'meta']), slotFreed.type, cameOnline];
  yield call(keepDraining, platform, wakeOn, fillSlots);
}
