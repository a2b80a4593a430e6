import { buildEvidence, formatOf } from '#core';
import { readRows } from '../db/rows.js';
import { checkPhotos } from '../photos/damage.js';
import { storeChanges } from '../sync/storeChanges.js';
import { transact } from '../sync/transact.js';
import { turns } from '../turns.js';
import { AFTER_SEAL_FOLDER } from './format.js';
import { findKeyOfSeal } from './key.js';
import { readEvidenceRows } from './rows.js';

const findSigner = (seal, keys) => {
  const key = seal && findKeyOfSeal(seal, keys);
  return key && JSON.parse(seal.manifest).turnover.id === seal.turnoverId ? key : null;
};

// In the row, so that every device goes on showing it.
const markSeal = (app, { id, workspaceId }, sealBrokenAt) =>
  transact(app, [workspaceId], async (trx, wake) => {
    const [before] = await readRows(trx, 'turnovers', 'id', [id]);
    const after = { ...before, sealBrokenAt };
    await storeChanges(trx, [{ table: 'turnovers', before, after }], wake);
  });

/**
 * Checks a turnover's evidence against its seal. `verdict` is Verify's reply. Where the signature
 * holds, `record` is the sealed one, whatever the rows say.
 */
export const checkEvidence = async (app, requested) => {
  const { db, signingKey } = app;
  const seal = await db
    .selectFrom('seals')
    .selectAll()
    .where('turnoverId', '=', requested.id)
    .executeTakeFirst();
  // An approval may have committed since `requested` was read.
  const [turnover] = seal ? await readRows(db, 'turnovers', 'id', [requested.id]) : [requested];
  // Each of these takes a tenth of a second for a turnover with thousands of photos.
  const step = (work) => turns.steps([turnover.workspaceId], work);
  const rows = await step(() => readEvidenceRows(db, turnover));
  const statuses = await checkPhotos(app, rows.photos);
  const statusOf = ({ id }) => statuses.get(id) ?? 'missing';
  const checkedAt = new Date(app.now()).toISOString();
  rows.photos = rows.photos.map((photo) => ({
    ...photo,
    damagedAt: photo.uploadedAt && statusOf(photo) !== 'intact' ? checkedAt : null,
  }));

  const { withFiles, writeManifest } = formatOf(turnover);
  const current = await step(() => buildEvidence(rows));
  const currentManifest = await step(() => writeManifest(current.record));
  const sealed = Boolean(seal) || current.record.sealed;
  const signer = await step(() => findSigner(seal, signingKey.published));
  const recordMatches = sealed ? seal?.manifest === currentManifest : null;
  const isBroken = sealed && !(signer && recordMatches);
  rows.turnover = { ...turnover, sealBrokenAt: isBroken ? checkedAt : null };
  if (isBroken !== Boolean(turnover.sealBrokenAt)) {
    await markSeal(app, turnover, rows.turnover.sealBrokenAt);
  }

  const record = await step(() => JSON.parse(signer ? seal.manifest : currentManifest));
  const laterPhotos = withFiles(current.laterPhotos, record.items, AFTER_SEAL_FOLDER);
  const results = (photos, afterSeal) =>
    photos
      .filter(({ file }) => file)
      .map(({ id }) => ({ id, status: statusOf({ id }) }))
      .map(({ id, status }) => ({ id, intact: status === 'intact', status, afterSeal }));
  const photos = [...results(record.photos, false), ...results(laterPhotos, true)];

  const verdict = {
    intact: !isBroken && photos.every(({ intact, afterSeal }) => intact || afterSeal),
    sealed,
    sealedAt: record.turnover.sealedAt,
    signatureValid: sealed ? Boolean(signer) : null,
    recordMatches,
    keyFingerprint: (signer ?? signingKey).fingerprint,
    checkedAt,
    photos,
  };
  const manifest = seal?.manifest ?? currentManifest;
  return { verdict, rows, record, laterPhotos, manifest, seal, signer };
};
