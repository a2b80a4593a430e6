import { sign } from 'node:crypto';
import { buildEvidence } from '#core';
import { readRows } from '../db/rows.js';
import { writeManifest } from './manifest.js';
import { readEvidenceRows } from './rows.js';

// Keeps one INSERT within both databases' limit on parameters.
const ROWS_PER_INSERT = 5000;

/** Signs a turnover's evidence, in the transaction that approved it. */
export const sealTurnover = async ({ trx, signingKey, turnoverId }) => {
  const [turnover] = await readRows(trx, 'turnovers', 'id', [turnoverId]);
  const { record } = buildEvidence(await readEvidenceRows(trx, turnover));
  const manifest = writeManifest(record);
  const signature = sign(null, Buffer.from(manifest), signingKey.privateKey).toString('base64');
  const { workspaceId, sealedAt } = turnover;
  await trx
    .insertInto('seals')
    .values({ turnoverId, workspaceId, manifest, signature, sealedAt })
    .execute();

  const named = record.photos.map(({ id }) => ({ turnoverId, photoId: id, workspaceId }));
  while (named.length > 0) {
    await trx.insertInto('sealedPhotos').values(named.splice(0, ROWS_PER_INSERT)).execute();
  }
};
