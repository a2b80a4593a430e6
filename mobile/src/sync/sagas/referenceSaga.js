import { all, call, put, select } from 'redux-saga/effects';
import { PHOTOS_AT_ONCE } from '../link/lanes.js';
import { isAboutOnePhoto } from '../photos/library.js';
import { selectOnline, syncChanged } from '../state.js';
import { cameOnline, commitTo, keepDraining } from './effects.js';

const noteFailing = (referencesFailing) => put(syncChanged({ referencesFailing }));

function* downloadMissing({ vault, library }) {
  if (!(yield select(selectOnline))) return false;
  const missing = yield call(library.takeMissingReferences);
  let fault = null;

  // Only a few wait in the lane at a time, so that a photo on screen does not wait for them all.
  function* downloadInTurn() {
    while (missing.length > 0 && (yield select(selectOnline))) {
      try {
        yield call(library.prefetchReference, missing.shift());
        yield noteFailing(false);
      } catch (error) {
        fault = error;
        yield noteFailing(!isAboutOnePhoto(error));
      }
    }
  }

  if (missing.length === 0) yield noteFailing(false);
  yield all(Array.from({ length: PHOTOS_AT_ONCE }, () => call(downloadInTurn)));
  if (fault || missing.length > 0) vault.uncheckedTurnovers.addAll();
  if (fault) throw fault;
  return false;
}

/** Downloads the reference photos of assigned turnovers, so that they can be run offline. */
export function* referenceSaga(session) {
  const wakeOn = [commitTo(['meta', 'cache']), cameOnline];
  yield call(keepDraining, session.vault.platform, wakeOn, () => downloadMissing(session));
}
