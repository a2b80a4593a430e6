import { IN_LIST } from '../database/connection.js';
import { recordShot } from './capture.js';
import { recordDraft } from './drafts.js';
import { isDraftName, isRawName, photoIdOfRaw } from './fileNames.js';

const readRecords = async (sql) => ({
  cached: await sql.column('SELECT fileName FROM cache'),
  unsent: await sql.column(`SELECT fileName FROM uploads WHERE state != 'uploaded'`),
  photoIds: new Set(await sql.column('SELECT photoId FROM uploads')),
});

const forgetCached = async (account, names) => {
  if (names.length === 0) return;
  await account.db.write((sql) => {
    account.uncheckedTurnovers.addAll();
    return sql.run(`DELETE FROM cache WHERE fileName ${IN_LIST}`, names);
  });
};

/**
 * Mends what a kill left between a file and its row: takes up shots that have no row, clears away
 * other stray files, and forgets cached files that are gone.
 */
export const recoverFiles = async (account) => {
  const { db, files } = account;
  const names = new Set(await files.listEarlier());
  const { cached, unsent, photoIds } = await db.read(readRecords);
  const kept = new Set([...cached, ...unsent]);
  const strays = [...names].filter((name) => !kept.has(name));
  const isUnrecordedShot = (name) => isRawName(name) && !photoIds.has(photoIdOfRaw(name));
  for (const name of strays.filter(isUnrecordedShot)) {
    const record = isDraftName(name) ? recordDraft : recordShot;
    await account.inUserOrder(() => record(account, name, { recovered: true }));
  }
  await files.removeEarlier(strays.filter((name) => !isUnrecordedShot(name)));
  await forgetCached(account, files.earlierOf(cached.filter((name) => !names.has(name))));
};
