import { LIMITS } from '@rental-checklist/core';
import { call, select } from 'redux-saga/effects';
import { readNotHeld, readPhotosToReview } from '../photos/previews.js';
import { selectOnline } from '../state.js';
import { cameOnline, commitTo, keepDraining } from './effects.js';

const readMissing = ({ db, user }) =>
  db.read(async (sql) => readNotHeld(sql, await readPhotosToReview(sql, user.id)));

function* downloadMissing({ vault, library }) {
  // One at a time leaves room for references, and for the photos on screen.
  for (const photoId of yield call(readMissing, vault)) {
    if (!(yield select(selectOnline))) break;
    if ((yield call(vault.platform.photoFiles.freeBytes)) < LIMITS.lowStorageBytes) break;
    yield call(library.prefetchPreview, photoId);
  }
  return false;
}

/** Downloads the previews of work that waits for this user's review, so that it can be seen offline. */
export function* previewSaga(session) {
  const wakeOn = [commitTo(['turnovers', 'photos']), cameOnline];
  yield call(keepDraining, session.vault.platform, wakeOn, () => downloadMissing(session));
}
