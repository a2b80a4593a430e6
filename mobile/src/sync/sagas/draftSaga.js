import { call, select } from 'redux-saga/effects';
import { listLeftDrafts } from '../photos/drafts.js';
import { draftClosed, draftOpened } from '../state.js';
import { keepDraining } from './effects.js';

/** Which drafts are on show is known only in memory, so that a kill leaves none of them hidden. */
export function* draftSaga({ account }) {
  yield call(
    keepDraining,
    account.platform,
    [draftOpened.type, draftClosed.type],
    function* step() {
      yield call(listLeftDrafts, account, yield select((state) => state.openDrafts));
      return false;
    },
  );
}
