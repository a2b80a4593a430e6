import { selectCaptures, UNDELIVERED } from '../captures/table.js';
import { readMeta } from '../database/meta.js';
import { MAX_ATTEMPTS } from '../retry.js';
import { NEEDS_NEWER_SERVER, tooNewFor } from './olderServer.js';
import { isNews, selectOps, UNSENT } from './table.js';

export const ENTRY_TABLES = ['outbox', 'captures', 'meta'];

/** Failed work is still waiting: it goes by itself once the server can take it. */
const isWaiting = ({ state }) => state === 'waiting' || state === 'failed';

/** A photo is one entry, together with its ops. `op` is the first of them. */
const photoEntry = (capture, op) => {
  const { id, workspaceId, capturedAt: at, purpose, place } = capture;
  const { state, attempts, lastError } = capture.state === 'ready' ? op : capture;
  const underWay = attempts < MAX_ATTEMPTS ? 'waiting' : 'failed';
  return {
    about: capture.about,
    turnoverId: capture.about.turnoverId,
    ...op,
    ...{ id, kind: 'photo', photoId: id, workspaceId, at, purpose, place, attempts, lastError },
    state: ['raw', 'recorded'].includes(state) ? underWay : state,
  };
};

/** All that the server does not have, but for the photos in `inForms`, which a form is showing. */
export const readEntries = async (sql, inForms) => {
  const captures = await selectCaptures(sql, UNDELIVERED);
  const ops = await selectOps(
    sql,
    `${UNSENT} OR state = 'refused' OR photoId IN (SELECT id FROM captures WHERE ${UNDELIVERED})
     ORDER BY +seq`,
  );
  for (const op of tooNewFor((await readMeta(sql)).serverOps, ops.filter(isWaiting))) {
    Object.assign(op, { state: 'failed', lastError: NEEDS_NEWER_SERVER[0] });
  }
  const firstOps = new Map(captures.map(({ id }) => [id, null]));
  const entries = [];
  for (const op of ops) {
    if (firstOps.has(op.photoId)) firstOps.set(op.photoId, firstOps.get(op.photoId) ?? op);
    else if (isWaiting(op) || isNews(op)) entries.push({ ...op, kind: 'op' });
  }
  const listed = captures.filter(({ id, state }) => state !== 'unsaved' || !inForms.has(id));
  entries.push(...listed.map((capture) => photoEntry(capture, firstOps.get(capture.id))));
  entries.sort((a, b) => (a.seq ?? 0) - (b.seq ?? 0));
  return { waiting: entries.filter(isWaiting), notSent: entries.filter((e) => !isWaiting(e)) };
};

export const countEntries = ({ waiting, notSent }) => ({
  pendingOps: waiting.filter(({ kind }) => kind === 'op').length,
  pendingPhotos: waiting.filter(({ kind }) => kind === 'photo').length,
  notSentCount: notSent.length,
  sendFailing: waiting.some(({ lastError }) => lastError),
  needsNewerServer: waiting.some(({ lastError }) => NEEDS_NEWER_SERVER.includes(lastError)),
});
