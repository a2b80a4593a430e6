import { getRow } from '../database/rows.js';
import { EVICTABLE, forgetFiles, HELD_FILES } from '../photos/heldFiles.js';
import { parseRawName } from './rawNames.js';
import { recordShot } from './shutter.js';
import { getCapture } from './table.js';

const takeUp = (vault, shot) =>
  vault.inUserOrder(async () => {
    const { turnoverItemId } = shot.place;
    const item = await vault.db.read((sql) => getRow(sql, 'turnoverItems', turnoverItemId ?? null));
    // A recovered shot must not undo what the cleaner has done since.
    await recordShot(vault, shot, !turnoverItemId || item?.status === 'pending');
  });

/**
 * Mends what a kill left between a file and its row: takes up shots that have no row, clears away
 * other stray files, and forgets cached files that are gone.
 */
export const recoverFiles = async (vault) => {
  const { db, files } = vault;
  const namesIn = (list) => db.read((sql) => sql.column(`SELECT fileName FROM ${list}`));
  const found = new Set(await files.listEarlier());
  const held = new Set(await namesIn(HELD_FILES));
  const litter = [];
  for (const name of [...found].filter((each) => !held.has(each))) {
    const shot = parseRawName(name);
    if (shot && !(await db.read((sql) => getCapture(sql, shot.id)))) await takeUp(vault, shot);
    else litter.push(name);
  }
  await files.removeEarlier(litter);
  const gone = files.earlierOf(await namesIn(EVICTABLE)).filter((name) => !found.has(name));
  if (gone.length > 0) await db.write((sql) => forgetFiles(vault, sql, gone));
};
