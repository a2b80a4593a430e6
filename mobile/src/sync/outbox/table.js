import { OPS } from '@rental-checklist/core';

/**
 * An op's `state` in the Outbox:
 * - `waiting`, or `failed` once its retries are used up
 * - `acked`: applied by the server, but no pull has brought its effect yet
 * - `settled`: kept for 30 days, in case the server is restored from a backup
 * - `refused`: in the "Not sent" list; if also `parked`, it is retried when a pull brings changes
 */
export const UNSENT = `state IN ('waiting', 'failed')`;

/** Whether the user should hear of this op's refusal. */
export const isNews = ({ op, lastError }) => !OPS[op].quiet && !OPS[op].moot?.includes(lastError);

export const selectOps = async (sql, condition, ...params) =>
  (await sql.all(`SELECT * FROM outbox WHERE ${condition}`, ...params)).map((row) => ({
    ...row,
    payload: JSON.parse(row.payload),
    about: JSON.parse(row.about),
  }));

const COLUMNS = 'id op workspaceId at payload about turnoverId photoId state resent ackedAt'.split(
  ' ',
);

export const insertOps = (sql, ops) =>
  sql.run(
    `INSERT INTO outbox (${COLUMNS}) SELECT ${COLUMNS.map((name) => `value->>'${name}'`)}
     FROM json_each(?) ORDER BY key`,
    ops.map((op) => ({ state: 'waiting', resent: 0, about: {}, ...op })),
  );

export const toWire = ({ id, op, workspaceId, at, payload, resent }) => ({
  id,
  op,
  workspaceId,
  at,
  payload,
  ...(resent && { resent: true }),
});
