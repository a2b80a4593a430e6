import { verify } from 'node:crypto';
import { createReadStream } from 'node:fs';
import pMap from 'p-map';
import { buildEvidence, formatOf } from '#core';
import { sha256OfStream } from '../checksums.js';
import { readRows } from '../db/rows.js';
import { AFTER_SEAL_FOLDER } from './format.js';
import { readEvidenceRows } from './rows.js';

const FILES_AT_ONCE = 4;

const checkFile = async (path, expected) => {
  try {
    return (await sha256OfStream(createReadStream(path))) === expected ? 'intact' : 'changed';
  } catch (error) {
    // Any other error says nothing about the photo, and must not be reported as if it did.
    if (error.code === 'ENOENT') return 'missing';
    throw error;
  }
};

/** Gives each photo that has arrived its `path` and `status`, from the bytes as they are now. */
const checkPhotos = (photos, rows, photoStore) => {
  const storagePaths = new Map(rows.map((row) => [row.id, row.storagePath]));
  const check = async (photo) => {
    if (!photo.uploadedAt) return photo;
    const storagePath = storagePaths.get(photo.id);
    if (!storagePath) return { ...photo, status: 'missing' };
    const path = photoStore.pathOf(storagePath);
    return { ...photo, path, status: await checkFile(path, photo.sha256) };
  };
  return pMap(photos, check, { concurrency: FILES_AT_ONCE });
};

const isSigned = (seal, { publicKey }) =>
  Boolean(seal) &&
  verify(null, Buffer.from(seal.manifest), publicKey, Buffer.from(seal.signature, 'base64')) &&
  JSON.parse(seal.manifest).turnover.id === seal.turnoverId;

export const isDamaged = (photo) => ['changed', 'missing'].includes(photo.status);

/**
 * A turnover's evidence, checked just now: what Verify reports and what the PDF and ZIP are made
 * from. Where the seal's signature holds, `record` is the sealed one, whatever the rows say.
 */
export const openDossier = async ({ db, photoStore, signingKey, now }, requested) => {
  const seal = await db
    .selectFrom('seals')
    .selectAll()
    .where('turnoverId', '=', requested.id)
    .executeTakeFirst();
  // An approval may have committed since `requested` was read.
  const [turnover] = seal ? await readRows(db, 'turnovers', 'id', [requested.id]) : [requested];
  const rows = await readEvidenceRows(db, turnover);
  const members = await readRows(db, 'members', 'workspaceId', [turnover.workspaceId]);

  const { withFiles, writeManifest } = formatOf(turnover);
  const current = buildEvidence(rows);
  const currentManifest = writeManifest(current.record);
  const sealed = Boolean(seal) || current.record.sealed;
  const signatureValid = sealed ? isSigned(seal, signingKey) : null;
  const recordMatches = sealed ? seal?.manifest === currentManifest : null;
  const record = JSON.parse(signatureValid ? seal.manifest : currentManifest);

  const check = (photos) => checkPhotos(photos, rows.photos, photoStore);
  const photos = await check(record.photos);
  const laterPhotos = await check(withFiles(current.later.photos, record.items, AFTER_SEAL_FOLDER));
  const intact = !photos.some(isDamaged) && (!sealed || (signatureValid && recordMatches));
  const stateIfSealed = intact ? 'sealed' : 'broken';

  return {
    record: { ...record, photos },
    later: { ...current.later, photos: laterPhotos },
    members: new Map(members.map((member) => [member.id, member])),
    manifest: seal?.manifest ?? currentManifest,
    signature: seal && Buffer.from(seal.signature, 'base64'),
    sealState: sealed ? stateIfSealed : 'unsealed',
    signatureValid,
    recordMatches,
    intact,
    keyFingerprint: signingKey.fingerprint,
    checkedAt: new Date(now()).toISOString(),
  };
};
