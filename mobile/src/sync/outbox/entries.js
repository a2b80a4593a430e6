import { OPS } from '@rental-checklist/core';
import { IN_LIST } from '../database/connection.js';
import { UNSENT } from './table.js';

export const ENTRY_TABLES = ['outbox', 'uploads'];

const QUIET_OPS = Object.keys(OPS).filter((op) => OPS[op].quiet);
const UNSENT_PHOTO = `uploads.state IN ('local', 'waiting', 'failed', 'refused', 'file_gone')`;
const SHARED = 'seq, op, payload, outbox.photoId, workspaceId, turnoverId, at';
// Until the server has a photo's record, the photo stands or falls with its photo.add.
const ofPhoto = (name) => `iif(uploads.state = 'local', outbox.${name}, uploads.${name})`;

// A photo is one entry, together with the ops that record it and tick off its item.
const ENTRIES = `
  SELECT id, 'op' AS kind, ${SHARED}, state, attempts, lastError FROM outbox
  WHERE (${UNSENT} OR (state = 'refused' AND op NOT ${IN_LIST}))
    AND NOT EXISTS (SELECT 1 FROM uploads WHERE photoId = outbox.photoId AND ${UNSENT_PHOTO})
  UNION ALL
  SELECT uploads.photoId, 'photo', ${SHARED},
    replace(${ofPhoto('state')}, 'held', 'waiting'), ${ofPhoto('attempts')}, ${ofPhoto('lastError')}
  FROM uploads CROSS JOIN outbox ON outbox.photoId = uploads.photoId AND op = 'photo.add'
  WHERE ${UNSENT_PHOTO}`;

/** Failed work is still waiting: it goes by itself once the server can be reached again. */
const isWaiting = ({ state }) => state === 'waiting' || state === 'failed';

export const readEntries = async (sql) => {
  const rows = await sql.all(`${ENTRIES} ORDER BY seq`, QUIET_OPS);
  const entries = rows.map(({ seq, ...row }) => ({ ...row, payload: JSON.parse(row.payload) }));
  return {
    waiting: entries.filter(isWaiting),
    notSent: entries.filter((entry) => !isWaiting(entry)),
  };
};

export const countEntries = async (sql) => {
  const groups = await sql.all(
    `SELECT kind, state, count(*) AS n FROM (${ENTRIES}) GROUP BY kind, state`,
    QUIET_OPS,
  );
  const total = (matches) => groups.filter(matches).reduce((sum, { n }) => sum + n, 0);
  return {
    pendingOps: total((group) => isWaiting(group) && group.kind === 'op'),
    pendingPhotos: total((group) => isWaiting(group) && group.kind === 'photo'),
    notSentCount: total((group) => !isWaiting(group)),
  };
};
