import { sign } from 'node:crypto';
import { buildEvidence, formatOf } from '#core';
import { insertMany, readRows } from '../db/rows.js';
import { readEvidenceRows } from './rows.js';

/** Signs a turnover's evidence, in the transaction that approved it. */
export const sealTurnover = async ({ trx, signingKey, turnoverId }) => {
  const [turnover] = await readRows(trx, 'turnovers', 'id', [turnoverId]);
  const { record } = buildEvidence(await readEvidenceRows(trx, turnover));
  const manifest = formatOf(turnover).writeManifest(record);
  const signature = sign(null, Buffer.from(manifest), signingKey.privateKey).toString('base64');
  const { workspaceId, sealedAt } = turnover;
  // First, because once the seal exists a trigger searches its manifest for each photo added.
  const named = record.photos.map(({ id }) => ({ turnoverId, photoId: id, workspaceId }));
  await insertMany(trx, 'sealedPhotos', named);
  await trx
    .insertInto('seals')
    .values({ turnoverId, workspaceId, manifest, signature, sealedAt })
    .execute();
};
