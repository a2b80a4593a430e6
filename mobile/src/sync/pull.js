import { SECOND_MS, TABLE_NAMES } from '@rental-checklist/core';
import { IN_LIST } from './database/connection.js';
import { readMeta, writeMeta } from './database/meta.js';
import { deleteRows, putRows } from './database/rows.js';
import { watchDepartures } from './departures.js';
import { opsKnownTo } from './outbox/olderServer.js';
import { resendHistory, retryParked } from './outbox/history.js';

/** The cursor, and the acknowledged ops whose effects a pull that starts now is sure to bring. */
export const readPullStart = ({ db }) =>
  db.read(async (sql) => ({
    cursor: (await readMeta(sql)).cursor,
    ackedIds: await sql.column(`SELECT id FROM outbox WHERE state = 'acked'`),
  }));

/**
 * The server read its clock at some point between the request and the reply. The smallest error
 * that fits is taken, so that a slow reply never makes an honest clock look wrong.
 */
export const measureClockError = (askedAt, answeredAt, serverTime) => {
  const server = Date.parse(serverTime);
  return Math.min(Math.max(0, askedAt - server), answeredAt - server);
};

const anyIn = (lists) => TABLE_NAMES.some((table) => lists[table]?.length > 0);

export const hasChanges = (page) =>
  page.restored ||
  page.resetWorkspaces.length > 0 ||
  [page.records, page.unread, page.removed].some(anyIn);

const storeRows = async (sql, { restored, resetWorkspaces, removed, records, unread }) => {
  for (const table of TABLE_NAMES) {
    if (restored) await deleteRows(sql, table);
    if (resetWorkspaces.length > 0) await deleteRows(sql, table, { workspaceId: resetWorkspaces });
    if (removed[table]?.length > 0) await deleteRows(sql, table, { id: removed[table] });
    const rows = unread[table] ?? records[table];
    if (rows?.length > 0) await putRows(sql, table, rows);
  }
};

const firstArrivals = async (sql, notifications = []) => {
  const ids = notifications.filter(({ readAt }) => !readAt).map(({ id }) => id);
  if (ids.length === 0) return [];
  const known = new Set(await sql.column(`SELECT id FROM announced WHERE id ${IN_LIST}`, ids));
  await sql.run('INSERT OR IGNORE INTO announced SELECT value FROM json_each(?)', ids);
  return notifications.filter(({ id, readAt }) => !readAt && !known.has(id));
};

const nextMeta = (meta, page, clockErrorMs) => {
  const drifted = Math.abs(clockErrorMs - (meta.clockErrorMs ?? Infinity)) > 5 * SECOND_MS;
  return {
    cursor: page.cursor,
    historyLoaded: !page.more || (meta.historyLoaded && !page.restored),
    restores: meta.restores + Number(page.restored),
    serverOps: opsKnownTo(page),
    ...(drifted && { clockErrorMs }),
  };
};

/** Stores one page together with its cursor, and then announces what it brought. */
export const storePage = async (vault, page, { ackedIds, clockErrorMs }) => {
  const { overlay, platform } = vault;
  const arrivals = await vault.rewrite(async (sql) => {
    const meta = await readMeta(sql);
    const noteDepartures = await watchDepartures(sql, vault.user, page, meta);
    if (page.restored) await resendHistory(sql);
    const settled =
      !page.more &&
      ackedIds.length > 0 &&
      (await sql.run(
        `UPDATE outbox SET state = 'settled' WHERE state = 'acked' AND id ${IN_LIST}`,
        ackedIds,
      ));
    const unparked = !page.more && hasChanges(page) && (await retryParked(sql, platform.newId));

    const dropsRows = page.restored || page.resetWorkspaces.length > 0;
    if (settled || unparked || dropsRows || overlay.isTouchedBy(page)) {
      await overlay.rebase(sql, () => storeRows(sql, page));
    } else {
      await storeRows(sql, page);
    }
    await noteDepartures();
    vault.uncheckedTurnovers.addPulled(page);
    await writeMeta(sql, nextMeta(meta, page, clockErrorMs));
    const notifications = await firstArrivals(sql, page.records.notifications);
    return meta.historyLoaded ? notifications : [];
  });
  arrivals.forEach(vault.onNotification);
  if (page.unread.photos) vault.photoChanges.emit(null);
  else if (page.records.photos) vault.photoChanges.emit(page.records.photos.map(({ id }) => id));
};
