import pMap from 'p-map';
import { describeEvidence } from '#core';
import { readRows } from '../db/rows.js';
import { measurePhoto } from '../photos/measure.js';
import { turns } from '../turns.js';
import { checkEvidence } from './check.js';

const MEASURED_AT_ONCE = 2;

/**
 * What every export is made from: `evidence`, core's description of the turnover as it was checked
 * just now, with Verify's `verdict`, the seal, and the `files` that a ZIP lists.
 */
export const openDossier = async (app, turnover) => {
  const checked = await checkEvidence(app, turnover);
  const { verdict, rows, record, laterPhotos, manifest, seal, signer } = checked;
  const members = await readRows(app.db, 'members', 'workspaceId', [turnover.workspaceId]);
  const storagePaths = new Map(rows.photos.map(({ id, storagePath }) => [id, storagePath]));
  const pathOf = ({ id }) => app.photoStore.pathOf(storagePaths.get(id));

  const entries = [...record.photos, ...laterPhotos].filter(({ file }) => file);
  const examine = async ({ file, sha256, fileWidth }, index) => {
    const result = verdict.photos[index];
    // The first release took a photo's size on trust.
    const measured =
      result.intact && !fileWidth && (await measurePhoto(pathOf(result), turnover.workspaceId));
    return { ...result, file, sha256, measured };
  };
  const files = await pMap(entries, examine, { concurrency: MEASURED_AT_ONCE });

  const evidence = await turns.steps([turnover.workspaceId], () =>
    describeEvidence(rows, { ...verdict, photos: files }, checked),
  );
  return {
    evidence,
    home: evidence.turnover,
    madeAt: verdict.checkedAt,
    verdict,
    files,
    pathOf,
    members: new Map(members.map((member) => [member.id, member])),
    manifest,
    signature: seal && Buffer.from(seal.signature, 'base64'),
    earlierKeyPem: signer?.publicPem !== app.signingKey.publicPem && signer?.publicPem,
  };
};
