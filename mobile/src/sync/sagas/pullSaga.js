import { call, flush, put, race, take } from 'redux-saga/effects';
import { SECOND_MS } from '@rental-checklist/core';
import { evictInvisible } from '../photos/cache.js';
import { hasChanges, measureClockError, readPullStart, storePage } from '../pull.js';
import { backoffMs } from '../retry.js';
import {
  connectionChanged,
  pullEnded,
  pullStarted,
  pullWanted,
  syncChanged,
  syncRequested,
  uploadsEnded,
} from '../state.js';
import { pause, reportUnexpected, signal } from './effects.js';

// Under the idle timeout of common proxies.
const WAIT_SECONDS = 25;
// The pull is also the probe that notices the server is back, so it never sleeps long.
const MAX_BACKOFF_MS = 30 * SECOND_MS;

const UNREACHED = ['offline', 'server_unreachable'];

function* fetchPage({ vault, api }, cursor, wait) {
  const { clock } = vault.platform;
  const askedAt = clock.now();
  const page = yield call(api.pull, cursor, wait);
  const answeredAt = clock.now();
  const clockErrorMs = measureClockError(askedAt, answeredAt, page.serverTime);
  return { page, clockErrorMs, tookMs: answeredAt - askedAt };
}

// The flag drops first, since a file may join the cache during the sweep.
const sweepCache = (session) => {
  session.mayHaveLostAccess = false;
  return evictInvisible(session.vault).catch((error) => {
    session.mayHaveLostAccess = true;
    throw error;
  });
};

function* storePages(session, first, ackedIds) {
  const { vault, api } = session;
  const { clockErrorMs } = first;
  let { page } = first;
  while (true) {
    // The next page travels while this one is stored, so its request gets time to leave.
    const next = page.more ? api.pull(page.cursor) : null;
    next?.catch(() => {});
    if (next) yield pause(vault.platform, 0);
    session.mayHaveLostAccess ||=
      page.restored || page.resetWorkspaces.length > 0 || page.removed.photos?.length > 0;
    yield call(storePage, vault, page, { ackedIds, clockErrorMs });
    if (!next) break;
    page = yield next;
  }
  // A settled op's rows leave with it if the user can no longer see them.
  session.mayHaveLostAccess ||= ackedIds.length > 0;
  if (session.mayHaveLostAccess) yield call(sweepCache, session);
}

/** Pulls until caught up. Resolves to false if a nudge ended the wait first. */
function* pullOnce(session, nudges, mayWait) {
  const { vault } = session;
  const { cursor, ackedIds } = yield call(readPullStart, vault);
  const wait = mayWait && ackedIds.length === 0 ? WAIT_SECONDS : 0;
  const [first] = yield race([
    call(fetchPage, session, cursor, wait),
    ...(wait ? [take(nudges)] : []),
  ]);
  if (!first) return false;
  yield put(syncChanged({ online: true }));
  yield call(storePages, session, first, ackedIds);
  yield call(session.publishMemberships);
  yield put(pullEnded(true));

  // A server that is shutting down answers a waiting pull at once.
  const spinning = wait && !hasChanges(first.page) && first.page.cursor === cursor;
  // Each of this device's own uploads would answer the next one, too.
  if (!session.isUploading && !(spinning && first.tookMs < SECOND_MS)) return true;
  const rest = pause(vault.platform, SECOND_MS);
  const [nudged] = yield race([take(nudges), take(uploadsEnded.type), rest]);
  return !nudged;
}

export function* pullSaga(session) {
  const { platform } = session.vault;
  const nudges = yield signal([syncRequested.type, pullWanted.type]);
  let failures = 0;
  let mayWait = false;
  while (true) {
    if ((yield flush(nudges)).length > 0) mayWait = false;
    yield put(pullStarted());
    try {
      // A request on the old network may hang until its timeout.
      const [caughtUp] = yield race([
        call(pullOnce, session, nudges, mayWait),
        take(connectionChanged.type),
      ]);
      mayWait = Boolean(caughtUp);
      if (caughtUp && failures > 0) yield put(syncRequested());
      if (caughtUp) failures = 0;
    } catch (error) {
      reportUnexpected(platform, error);
      yield put(pullEnded(false));
      // A proxy may cut a waiting pull short; only the plain one that follows tells.
      if (mayWait) {
        mayWait = false;
        continue;
      }
      if (UNREACHED.includes(error.code)) yield put(syncChanged({ online: false }));
      failures += 1;
      yield race([take(nudges), pause(platform, backoffMs(failures, MAX_BACKOFF_MS))]);
    }
  }
}
