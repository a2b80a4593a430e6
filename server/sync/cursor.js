import { createHmac, timingSafeEqual } from 'node:crypto';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { sql } from 'kysely';
import { invalidField } from '#core';
import { oneOf } from '../db/dialect.js';
import { readCursorKey } from '../db/restoreMark.js';

/**
 * A cursor holds a position for each workspace: `{held, pass}`. `held` is the viewer and the counter
 * value `{memberId, view, releases, seq}` up to which the device is complete; `pass` is the same for the state
 * that it is part of the way to, plus the `step` and `after` at which the last page ended.
 *
 * It is signed for one user. It never decides what may be sent, only what is new and what is gone.
 */

const sign = (key, userId, body) =>
  createHmac('sha256', key).update(`${userId}.${body}`).digest('base64url').slice(0, 22);

// A cursor travels in each pull's address, which proxies limit to about 8 KB.
const SHORT_LENGTH = 500;
const DEFLATED = 'z';

const pack = (json) =>
  json.length <= SHORT_LENGTH
    ? Buffer.from(json).toString('base64url')
    : DEFLATED + deflateRawSync(json).toString('base64url');

const unpack = (body) =>
  body.startsWith(DEFLATED)
    ? inflateRawSync(Buffer.from(body.slice(1), 'base64url'))
    : Buffer.from(body, 'base64url');

export const encodeCursor = (key, userId, positions) => {
  const body = pack(JSON.stringify(positions));
  return `${body}.${sign(key, userId, body)}`;
};

const isAheadOfDatabase = (positions, counters) =>
  Object.entries(positions).some(
    ([workspaceId, { held, pass }]) => (pass ?? held).seq > (counters.get(workspaceId)?.seq ?? 0),
  );

export const readCounters = async (db, workspaceIds) => {
  const query = sql`select * from "counters" where ${oneOf(db, 'workspaceId', workspaceIds)}`;
  const { rows } = await query.execute(db);
  return new Map(rows.map((counter) => [counter.workspaceId, counter]));
};

/**
 * `{key, positions, restored}`. A cursor from before a restore, or a forged one, starts over.
 * One that is `ahead` shows a restore of which the server does not know yet.
 */
export const openCursor = async (db, userId, cursor) => {
  const key = await readCursorKey(db);
  if (!cursor) return { key, positions: {}, restored: false };

  const [, body, signature] = /^([\w-]+)\.([\w-]{22})$/.exec(cursor) ?? [];
  if (!body) throw invalidField('since', 'Send the cursor of an earlier pull, or none.');
  const startOver = { key, positions: {}, restored: true };
  if (!timingSafeEqual(Buffer.from(signature), Buffer.from(sign(key, userId, body))))
    return startOver;

  const positions = JSON.parse(unpack(body));
  const ahead = isAheadOfDatabase(positions, await readCounters(db, Object.keys(positions)));
  return ahead ? { ...startOver, ahead } : { key, positions, restored: false };
};
