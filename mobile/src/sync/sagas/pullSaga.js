import { all, call, flush, put, race, select, take } from 'redux-saga/effects';
import { SECOND_MS } from '@rental-checklist/core';
import { isCut, NoAnswer, wasUnderWay } from '../link/noAnswer.js';
import { createPageSize } from '../link/pageSize.js';
import { evictInvisible } from '../photos/cache.js';
import { hasChanges, measureClockError, readPullStart, storePage } from '../pull.js';
import { backoffMs, restAfter } from '../retry.js';
import {
  connectionChanged,
  pullEnded,
  pullStarted,
  pullWanted,
  serverReturned,
  syncChanged,
  syncRequested,
} from '../state.js';
import { pause, reportUnexpected, signal } from './effects.js';

// Under the idle timeout of common proxies.
const WAIT_SECONDS = 25;
// Each upload wakes the waiting pull, which on a quick link would cost a pull for every photo.
const PULL_GAP_WHILE_SENDING_MS = 300;
const MAX_BACKOFF_MS = 20 * SECOND_MS;

const UNREACHED = ['offline', 'server_unreachable'];

/**
 * The pull is also what notices that the server is back, so it never sleeps long. A signal that has
 * just gone may return for only a few seconds, and asking for it costs the server nothing.
 */
const backoffAfter = (error, failures) =>
  error instanceof NoAnswer && error.code !== 'offline'
    ? Math.min((SECOND_MS / 2) * 1.03 ** failures, MAX_BACKOFF_MS)
    : backoffMs(failures, MAX_BACKOFF_MS);

function* fetchPage({ vault, api }, pages, since, wait = 0) {
  const { clock } = vault.platform;
  const askedAt = clock.now();
  const page = yield call(api.pull, { since, wait, limit: pages.size.rows() });
  const answeredAt = clock.now();
  const tookMs = answeredAt - askedAt;
  pages.areArriving = true;
  if (page.more && !wait) pages.size.noteFullPage(tookMs);
  return { page, tookMs, clockErrorMs: measureClockError(askedAt, answeredAt, page.serverTime) };
}

// The flag drops first, since a file may join the cache during the sweep.
const sweepCache = (session) => {
  session.mayHaveLostAccess = false;
  return evictInvisible(session.vault).catch((error) => {
    session.mayHaveLostAccess = true;
    throw error;
  });
};

function* storePages(session, pages, first, ackedIds) {
  const { vault } = session;
  function* store(page) {
    // The next page travels while this one is stored, so its request gets time to leave.
    if (page.more) yield pause(vault.platform, 0);
    session.mayHaveLostAccess ||=
      page.restored || page.resetWorkspaces.length > 0 || page.removed.photos?.length > 0;
    yield call(storePage, vault, page, { ackedIds, clockErrorMs: first.clockErrorMs });
  }

  let { page } = first;
  while (page.more) {
    [{ page }] = yield all([call(fetchPage, session, pages, page.cursor), call(store, page)]);
  }
  yield call(store, page);
  // A settled op's rows leave with it if the user can no longer see them.
  session.mayHaveLostAccess ||= ackedIds.length > 0;
  if (session.mayHaveLostAccess) yield call(sweepCache, session);
}

/** Pulls until caught up. Resolves to false if a nudge ended the wait first. */
function* pullOnce(session, pages, nudges, mayWait) {
  const { vault } = session;
  const { cursor, ackedIds } = yield call(readPullStart, vault);
  const wait = mayWait && ackedIds.length === 0 ? WAIT_SECONDS : 0;
  const [first] = yield race([
    call(fetchPage, session, pages, cursor, wait),
    ...(wait ? [take(nudges)] : []),
  ]);
  if (!first) return false;
  yield put(syncChanged({ online: true }));
  yield call(storePages, session, pages, first, ackedIds);
  yield call(session.publishMemberships);
  yield put(syncChanged({ pullFailing: false }));
  yield put(pullEnded(true));

  // A server that is shutting down answers a waiting pull at once.
  const spinning = wait && !hasChanges(first.page) && first.page.cursor === cursor;
  const isSending = wait && (yield select(({ sync }) => sync.pendingPhotos > 0));
  const gapMs = spinning ? SECOND_MS : isSending && PULL_GAP_WHILE_SENDING_MS;
  if (!gapMs || first.tookMs >= gapMs) return true;
  const [nudged] = yield race([take(nudges), pause(vault.platform, gapMs)]);
  return !nudged;
}

export function* pullSaga(session) {
  const { platform } = session.vault;
  const nudges = yield signal([syncRequested.type, pullWanted.type]);
  const pages = { size: createPageSize(), areArriving: false };
  let failures = 0;
  let mayWait = false;
  while (true) {
    if ((yield flush(nudges)).length > 0) mayWait = false;
    yield put(pullStarted());
    try {
      // A request on the old network would hang until the watchdog ends it.
      const [caughtUp] = yield race([
        call(pullOnce, session, pages, nudges, mayWait),
        take(connectionChanged.type),
      ]);
      mayWait = Boolean(caughtUp);
      if (caughtUp && failures > 0) yield put(serverReturned());
      if (caughtUp) failures = 0;
    } catch (error) {
      reportUnexpected(platform, error);
      yield put(pullEnded(false));
      if (!mayWait && wasUnderWay(error)) pages.size.noteLostPage(error.tookMs);
      // A proxy may end a waiting pull, and a weak signal any. Only the one that follows tells.
      const excused = mayWait || (isCut(error) && pages.areArriving);
      [mayWait, pages.areArriving] = [false, false];
      failures = excused ? Math.min(failures, 1) : failures + 1;
      if (excused) continue;
      const unreached = UNREACHED.includes(error.code);
      yield put(syncChanged(unreached ? { online: false } : { pullFailing: true }));
      yield race([take(nudges), pause(platform, restAfter(error, backoffAfter(error, failures)))]);
    }
  }
}
