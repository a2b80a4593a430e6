/**
 * An op's `state` in the Outbox:
 * - `unsaved`: a photo.add whose form has not been saved; it has no place in the order yet
 * - `held`: a photo.add whose shot is not compressed yet; ops behind it keep their place
 * - `waiting`, or `failed` once its retries are used up
 * - `acked`: applied by the server, but no pull has brought its effect yet
 * - `settled`: kept for 30 days, in case the server is restored from a backup
 * - `refused`: in the "Not sent" list; if also `parked`, it is retried when a pull brings changes
 */
export const UNSENT = `state IN ('held', 'waiting', 'failed')`;

export const selectOps = async (sql, condition, ...params) =>
  (await sql.all(`SELECT * FROM outbox WHERE ${condition}`, ...params)).map((row) => ({
    ...row,
    payload: JSON.parse(row.payload),
    about: JSON.parse(row.about),
  }));

export const selectPhotoOp = async (sql, photoId) =>
  (await selectOps(sql, `photoId = ? AND op = 'photo.add'`, photoId))[0];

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
