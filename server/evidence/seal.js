import { buildEvidence, canReview, formatOf, isOpenWork } from '#core';
import { findMember } from '../auth/membership.js';
import { insertMany, readRows } from '../db/rows.js';
import { checkPhotos } from '../photos/damage.js';
import { signText } from './key.js';
import { readEvidenceRows } from './rows.js';

/**
 * Marks the damaged photos of the turnover that `op` would seal, so that the op's own rules refuse
 * it. It reads every file, so call it before the op's transaction.
 */
export const checkBeforeSeal = async (app, user, op) => {
  const [turnover] = await readRows(app.db, 'turnovers', 'id', [op.payload.id]);
  if (!turnover || !isOpenWork(turnover)) return;
  if (!canReview(await findMember(app.db, user.id, turnover.workspaceId), turnover)) return;
  await checkPhotos(app, (await readEvidenceRows(app.db, turnover)).photos);
};

/** Signs a turnover's evidence, in the transaction that approved it. */
export const sealTurnover = async ({ trx, signingKey, turnoverId }) => {
  const [turnover] = await readRows(trx, 'turnovers', 'id', [turnoverId]);
  const { record } = buildEvidence(await readEvidenceRows(trx, turnover));
  const manifest = formatOf(turnover).writeManifest(record);
  const signature = signText(manifest, signingKey);
  const { workspaceId, sealedAt } = turnover;
  // First, because once the seal exists a trigger searches its manifest for each photo added.
  const named = record.photos.map(({ id }) => ({ turnoverId, photoId: id, workspaceId }));
  await insertMany(trx, 'sealedPhotos', named);
  await trx
    .insertInto('seals')
    .values({ turnoverId, workspaceId, manifest, signature, sealedAt })
    .execute();
};
