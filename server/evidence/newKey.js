import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { migrate } from '../db/migrate.js';
import {
  endorsementText,
  examineKeyFile,
  findKeyOfSeal,
  KEY_FILE,
  loadSigningKey,
  publicHalfOf,
  readKeyRows,
  signText,
  someSeal,
} from './key.js';
import { createKeyFile, readKeyFile } from './keyFile.js';

const listKeys = (db, earlierPems, key) => {
  const rows = [
    ...earlierPems.map((pem) => ({ pem, endorsement: signText(endorsementText(pem), key) })),
    { pem: publicHalfOf(key.privateKey).publicPem, endorsement: null },
  ].map((row, position) => ({ ...row, position }));
  return db.transaction().execute(async (trx) => {
    await trx.deleteFrom('publicKeys').execute();
    await trx.insertInto('publicKeys').values(rows).execute();
  });
};

/**
 * Starts another signing key in place of a lost one. `unlistedPems` are public keys that made seals
 * before the database listed its keys. A file that is in the way is renamed to `setAside`.
 */
export const startNewKey = async (db, dataDir, unlistedPems = []) => {
  const file = join(dataDir, KEY_FILE);
  if ((await examineKeyFile(db, file)).key) {
    throw new Error(`${file} is in order, so no new key is needed. Nothing was changed.`);
  }
  for (const key of unlistedPems.map(publicHalfOf)) {
    if (!(await someSeal(db, (seal) => findKeyOfSeal(seal, [key])))) {
      throw new Error(`The key ${key.fingerprint} made no seal here. Nothing was changed.`);
    }
  }

  await migrate(db);
  const setAside = existsSync(file) ? `${file}.replaced-${randomUUID()}` : null;
  if (setAside) await rename(file, setAside);
  await createKeyFile(file);
  const listedPems = (await readKeyRows(db)).map(({ pem }) => pem);
  await listKeys(db, [...new Set([...unlistedPems, ...listedPems])], await readKeyFile(file));

  const { published } = await loadSigningKey(db, dataDir);
  const lacksKey = await someSeal(db, (seal) => !findKeyOfSeal(seal, published));
  return { file, published, setAside, lacksKey };
};
