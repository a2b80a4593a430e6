import { all, call, put, take, takeEvery } from 'redux-saga/effects';
import { MEMBERSHIP_TABLES } from '../vault.js';
import { ENTRY_TABLES } from '../outbox/entries.js';
import { pruneHistory } from '../outbox/history.js';
import { trimCache } from '../photos/cache.js';
import { compressNextShot } from '../captures/compress.js';
import { recoverFiles } from '../captures/recovery.js';
import { reviveFailed } from '../retry.js';
import {
  photosDelivered,
  pullEnded,
  pullStarted,
  queuesUrged,
  serverReturned,
  syncRequested,
} from '../state.js';
import { commitTo, keepDraining, reportUnexpected, signal } from './effects.js';
import { previewSaga } from './previewSaga.js';
import { pullSaga } from './pullSaga.js';
import { pushSaga } from './pushSaga.js';
import { referenceSaga } from './referenceSaga.js';
import { uploadSaga } from './uploadSaga.js';

function* reviveSaga({ vault }) {
  const requests = yield signal([syncRequested.type, serverReturned.type]);
  while (true) {
    try {
      yield call(reviveFailed, vault);
    } catch (error) {
      reportUnexpected(vault.platform, error);
    }
    yield put(queuesUrged());
    yield take(requests);
  }
}

/** Everything that runs while an account is signed in. */
export function* sessionSaga(session) {
  const { vault, api } = session;
  const after = (wakeOn, job) =>
    call(keepDraining, vault.platform, wakeOn, function* step() {
      yield call(job);
      return false;
    });

  let tidied = false;
  const tidyOnce = async () => {
    if (tidied) return;
    await recoverFiles(vault);
    await pruneHistory(vault);
    tidied = true;
  };

  const tendCache = () => {
    // A download or an upload may have finished after access to its photo ended.
    session.mayHaveLostAccess = true;
    return trimCache(vault);
  };

  yield all([
    after([commitTo(ENTRY_TABLES)], session.publishCounts),
    after([commitTo(MEMBERSHIP_TABLES)], session.publishMemberships),
    call(pullSaga, session),
    call(pushSaga, session),
    call(uploadSaga, session),
    call(keepDraining, vault.platform, [commitTo(['captures'])], () => compressNextShot(vault)),
    call(referenceSaga, session),
    call(previewSaga, session),
    after([commitTo(['cache']), photosDelivered.type], tendCache),
    after([], tidyOnce),
    call(reviveSaga, session),
    takeEvery(syncRequested.type, api.hurry),
  ]);
}

/** Resolves, to whether it caught up, when a pull that began after this request has ended. */
export function* requestSync() {
  yield put(syncRequested());
  yield take(pullStarted.type);
  return (yield take(pullEnded.type)).payload;
}
