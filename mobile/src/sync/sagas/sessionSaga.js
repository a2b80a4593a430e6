import { all, call, put, select, take } from 'redux-saga/effects';
import { MEMBERSHIP_TABLES } from '../account.js';
import { ENTRY_TABLES } from '../outbox/entries.js';
import { pruneHistory } from '../outbox/history.js';
import { trimCache } from '../photos/cache.js';
import { compressNextShot } from '../photos/capture.js';
import { listLeftDrafts } from '../photos/drafts.js';
import { recoverFiles } from '../photos/recovery.js';
import { reviveFailed } from '../retry.js';
import {
  draftClosed,
  draftOpened,
  pullEnded,
  pullStarted,
  queuesUrged,
  syncRequested,
} from '../state.js';
import { commitTo, keepDraining, reportUnexpected, signal } from './effects.js';
import { pullSaga } from './pullSaga.js';
import { pushSaga } from './pushSaga.js';
import { uploadSaga } from './uploadSaga.js';

function* reviveSaga({ account }) {
  const requests = yield signal(syncRequested.type);
  while (true) {
    try {
      yield call(reviveFailed, account);
    } catch (error) {
      reportUnexpected(account.platform, error);
    }
    yield put(queuesUrged());
    yield take(requests);
  }
}

/** Everything that runs while an account is signed in. */
export function* sessionSaga(session) {
  const { account, library } = session;
  const after = (wakeOn, job) =>
    call(keepDraining, account.platform, wakeOn, function* step() {
      yield call(job);
      return false;
    });

  let tidied = false;
  const tidyOnce = async () => {
    if (tidied) return;
    await recoverFiles(account);
    await pruneHistory(account);
    tidied = true;
  };

  const tendCache = () => {
    // A download or an upload may have finished after access to its photo ended.
    session.mayHaveLostAccess = true;
    return trimCache(account);
  };

  function* prefetch() {
    if (yield select((state) => state.sync.online)) yield call(library.prefetchReferences);
  }

  // Which drafts are on show is known only in memory, so that a kill leaves none of them hidden.
  function* listDrafts() {
    yield call(listLeftDrafts, account, yield select((state) => state.openDrafts));
  }

  yield all([
    after([commitTo(ENTRY_TABLES)], session.publishCounts),
    after([commitTo(MEMBERSHIP_TABLES)], session.publishMemberships),
    call(pullSaga, session),
    call(pushSaga, session),
    call(uploadSaga, session),
    call(keepDraining, account.platform, [commitTo(['outbox'])], () => compressNextShot(account)),
    after([commitTo(['meta', 'cache'])], prefetch),
    after([commitTo(['cache'])], tendCache),
    after([draftOpened.type, draftClosed.type], listDrafts),
    after([], tidyOnce),
    call(reviveSaga, session),
  ]);
}

/** Resolves, to whether it caught up, when a pull that began after this request has ended. */
export function* requestSync() {
  yield put(syncRequested());
  yield take(pullStarted.type);
  return (yield take(pullEnded.type)).payload;
}
