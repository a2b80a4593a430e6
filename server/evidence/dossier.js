import { buildEvidence, formatOf } from '#core';
import { readRows } from '../db/rows.js';
import { checkPhotos } from '../photos/damage.js';
import { AFTER_SEAL_FOLDER } from './format.js';
import { findKeyOfSeal } from './key.js';
import { readEvidenceRows } from './rows.js';

/** Reads the rows' files, and gives the function that adds `path` and `status` to a record's photo. */
const checkStored = async (app, rows) => {
  const statuses = await checkPhotos(app, rows);
  const storagePaths = new Map(rows.map((row) => [row.id, row.storagePath]));
  return (photo) => {
    if (!photo.uploadedAt) return photo;
    const storagePath = storagePaths.get(photo.id);
    if (!storagePath) return { ...photo, status: 'missing' };
    return { ...photo, path: app.photoStore.pathOf(storagePath), status: statuses.get(photo.id) };
  };
};

const findSigner = (seal, keys) => {
  const key = seal && findKeyOfSeal(seal, keys);
  return key && JSON.parse(seal.manifest).turnover.id === seal.turnoverId ? key : null;
};

export const isDamaged = (photo) => ['changed', 'missing'].includes(photo.status);

/**
 * A turnover's evidence, checked just now: what Verify reports and what the PDF and ZIP are made
 * from. Where the seal's signature holds, `record` is the sealed one, whatever the rows say.
 */
export const openDossier = async (app, requested) => {
  const { db, signingKey, now } = app;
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
  const signer = findSigner(seal, signingKey.published);
  const { fingerprint, publicPem } = signer ?? signingKey;
  const signatureValid = sealed ? Boolean(signer) : null;
  const recordMatches = sealed ? seal?.manifest === currentManifest : null;
  const record = JSON.parse(signatureValid ? seal.manifest : currentManifest);

  const withStatus = await checkStored(app, rows.photos);
  const photos = record.photos.map(withStatus);
  const laterPhotos = withFiles(current.later.photos, record.items, AFTER_SEAL_FOLDER);
  const intact = !photos.some(isDamaged) && (!sealed || (signatureValid && recordMatches));
  const stateIfSealed = intact ? 'sealed' : 'broken';

  return {
    record: { ...record, photos },
    later: { ...current.later, photos: laterPhotos.map(withStatus) },
    members: new Map(members.map((member) => [member.id, member])),
    manifest: seal?.manifest ?? currentManifest,
    signature: seal && Buffer.from(seal.signature, 'base64'),
    sealState: sealed ? stateIfSealed : 'unsealed',
    signatureValid,
    recordMatches,
    intact,
    keyFingerprint: fingerprint,
    earlierKeyPem: publicPem === signingKey.publicPem ? null : publicPem,
    checkedAt: new Date(now()).toISOString(),
  };
};
