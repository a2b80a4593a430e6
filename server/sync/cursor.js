import { createHmac, timingSafeEqual } from 'node:crypto';
import { sql } from 'kysely';
import { invalidField } from '#core';
import { oneOf } from '../db/dialect.js';

/**
 * A cursor holds a position for each workspace: `{held, pass}`. `held` is the viewer and the counter
 * value `{memberId, view, releases, seq}` up to which the device is complete; `pass` is the same for the state
 * that it is part of the way to, plus the `step` and `after` at which the last page ended.
 *
 * It is signed for one user. It never decides what may be sent, only what is new and what is gone.
 */

const sign = (key, userId, body) =>
  createHmac('sha256', key).update(`${userId}.${body}`).digest('base64url').slice(0, 22);

export const encodeCursor = (key, userId, positions) => {
  const body = Buffer.from(JSON.stringify(positions)).toString('base64url');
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

/** `{key, positions, restored}`. A cursor from before a restore, or a forged one, starts over. */
export const openCursor = async (db, userId, cursor) => {
  const { rows } = await sql`select "value" from "meta" where "name" = 'cursorKey'`.execute(db);
  const key = rows[0].value;
  if (!cursor) return { key, positions: {}, restored: false };

  const [, body, signature] = /^([\w-]+)\.([\w-]{22})$/.exec(cursor) ?? [];
  if (!body) throw invalidField('since', 'Send the cursor of an earlier pull, or none.');
  if (timingSafeEqual(Buffer.from(signature), Buffer.from(sign(key, userId, body)))) {
    const positions = JSON.parse(Buffer.from(body, 'base64url'));
    const counters = await readCounters(db, Object.keys(positions));
    if (!isAheadOfDatabase(positions, counters)) return { key, positions, restored: false };
  }
  return { key, positions: {}, restored: true };
};
