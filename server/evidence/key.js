import { createPublicKey, sign } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { isSignedBy, keyFingerprint, pemOf } from './format.js';
import { createKeyFile, readKeyFile } from './keyFile.js';

// The private key is a file. The database lists the public half of every key that the server has
// had, the present one last, so that losing the file takes no seal with it.

export const KEY_FILE = 'evidence-key.pem';

const SEALS_AT_ONCE = 50;

export const publicHalfOf = (keyOrPem) => {
  const publicKey = createPublicKey(keyOrPem);
  return { publicKey, publicPem: pemOf(publicKey), fingerprint: keyFingerprint(publicKey) };
};

export const signText = (text, { privateKey }) =>
  sign(null, Buffer.from(text), privateKey).toString('base64');

const isSigned = (text, signature, { publicKey }) =>
  isSignedBy(publicKey, Buffer.from(text), Buffer.from(signature ?? '', 'base64'));

export const findKeyOfSeal = ({ manifest, signature }, keys) =>
  keys.find((key) => isSigned(manifest, signature, key));

/** What the present key signs for each earlier one, so that editing the database adds no key. */
export const endorsementText = (pem) => `An earlier key of this server:\n${pem}`;

export const readKeyRows = (db) =>
  db.selectFrom('publicKeys').selectAll().orderBy('position').execute();

export const someSeal = async (db, matches) => {
  const page = db.selectFrom('seals').selectAll().orderBy('turnoverId').limit(SEALS_AT_ONCE);
  for (let after = ''; ;) {
    const seals = await page.where('turnoverId', '>', after).execute();
    if (seals.length === 0) return false;
    if (seals.some(matches)) return true;
    after = seals.at(-1).turnoverId;
  }
};

const isEmpty = async (db, table) =>
  !(await db.selectFrom(table).selectAll().limit(1).executeTakeFirst());

const isPresentKey = async (db, key) => {
  // The data may not be migrated yet.
  const hasList = (await db.introspection.getTables()).some(({ name }) => name === 'publicKeys');
  const listed = hasList && (await readKeyRows(db)).at(-1);
  if (listed) return listed.pem === key.publicPem;
  return (await isEmpty(db, 'seals')) || someSeal(db, (seal) => findKeyOfSeal(seal, [key]));
};

/** `{key}` if the file holds the key of this database, or else the file's `{problem}`. */
export const examineKeyFile = async (db, file) => {
  const { privateKey, problem } = await readKeyFile(file);
  if (problem) return { problem };
  const key = { privateKey, ...publicHalfOf(privateKey) };
  return (await isPresentKey(db, key)) ? { key } : { problem: "is not this data's signing key" };
};

export const lostKeyError = (file, problem) =>
  new Error(
    `${file} ${problem}. Restore it from a backup: copy the backup's ${KEY_FILE} there. If it is gone for good, run "rental-checklist new-key".`,
  );

/**
 * The server's signing key, with all its `published` keys, newest first. Only a server with no data
 * makes a key by itself.
 */
export const loadSigningKey = async (db, dataDir) => {
  const file = join(dataDir, KEY_FILE);
  const isNew = (await isEmpty(db, 'publicKeys')) && (await isEmpty(db, 'workspaces'));
  if (isNew && !existsSync(file)) await createKeyFile(file);
  const { key, problem } = await examineKeyFile(db, file);
  if (problem) throw lostKeyError(file, problem);
  await db
    .insertInto('publicKeys')
    .values({ position: 0, pem: key.publicPem })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const earlier = (await readKeyRows(db))
    .filter(({ pem, endorsement }) => isSigned(endorsementText(pem), endorsement, key))
    .map(({ pem }) => publicHalfOf(pem));
  return { ...key, published: [publicHalfOf(key.publicPem), ...earlier.reverse()] };
};
