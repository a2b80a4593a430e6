// A reference or issue photo between the shutter and its form's Save. Its photo.add waits in the
// Outbox as `unsaved`. Its upload is `draft` while a form shows it; otherwise it is in "Not sent".
import * as z from 'zod';
import { fields, parseInput } from '@rental-checklist/core';
import { IN_LIST } from '../database/connection.js';
import { readMeta } from '../database/meta.js';
import { SyncError } from '../../utils/syncError.js';
import { draftsIn, enqueue } from '../outbox/enqueue.js';
import { discardEntry } from '../outbox/remedies.js';
import { insertOps, selectOps } from '../outbox/table.js';
import { withRoom } from './cache.js';
import { draftFileName, parseDraftName } from './fileNames.js';
import { addUpload, heldPhotoOp } from './rawShot.js';

const PLACE_KEYS = ['roomId', 'itemId', 'propertyId', 'turnoverId', 'turnoverItemId', 'issueId'];
const placeSchema = z.partialRecord(z.enum(PLACE_KEYS), fields.id);

const selectUnsaved = async (sql, photoId) =>
  (await selectOps(sql, `photoId = ? AND state = 'unsaved'`, photoId))[0];

export const isUnsaved = async ({ db }, photoId) =>
  Boolean(await db.read((sql) => selectUnsaved(sql, photoId)));

export const recordDraft = (account, fileName, { recovered = false } = {}) =>
  account.db.write(async (sql) => {
    const { photoId, workspaceId, capturedAt, place } = parseDraftName(fileName);
    const { clockErrorMs } = await readMeta(sql);
    await insertOps(sql, [
      {
        id: account.platform.newId(),
        op: 'photo.add',
        payload: { id: photoId, capturedAt, clockErrorMs, place },
        state: 'unsaved',
        at: capturedAt,
        workspaceId,
        photoId,
      },
    ]);
    await addUpload(sql, photoId, fileName, recovered ? 'local' : 'draft');
  });

/** The shutter's path in a form: one file move and one transaction. */
export const keepDraft = (account, { photoId, workspaceId, uri, capturedAt, place }) =>
  account.inUserOrder(async () => {
    const fileName = draftFileName({
      photoId,
      workspaceId: parseInput(fields.id, workspaceId),
      capturedAt: parseInput(fields.time, capturedAt),
      place: parseInput(placeSchema, place),
    });
    await withRoom(account, () => account.files.adopt(fileName, uri));
    await withRoom(account, () => recordDraft(account, fileName));
  });

/**
 * Makes a draft a photo of `target`, in one transaction with the ops `before` and `after` it.
 * Compression follows, as for any shot. If an op is refused, it stays a draft.
 */
export const saveDraft = (account, photoId, { target, before = [], after = [] }) => {
  const save = async (sql) => {
    const unsaved = await selectUnsaved(sql, photoId);
    if (!unsaved) throw new SyncError('file_gone');
    const { workspaceId } = unsaved;
    const { place, ...photo } = unsaved.payload;
    await sql.run('DELETE FROM outbox WHERE id = ?', unsaved.id);
    await enqueue(account, sql, [
      ...draftsIn(workspaceId, before),
      { ...heldPhotoOp({ ...photo, ...target }), workspaceId },
      ...draftsIn(workspaceId, after),
    ]);
    await sql.run(`UPDATE uploads SET state = 'local' WHERE photoId = ?`, photoId);
  };
  return account.inUserOrder(() => withRoom(account, () => account.db.write(save)));
};

/** Leaves alone a photo that another form has saved meanwhile. */
export const discardDraft = (account, photoId) =>
  account.inUserOrder(async () => {
    if (await isUnsaved(account, photoId)) await discardEntry(account, photoId);
  });

/** Puts every draft in "Not sent", except those of `openIds`. */
export const listLeftDrafts = ({ db }, openIds) =>
  db.write((sql) => {
    const state = `iif(photoId ${IN_LIST}, 'draft', 'local')`;
    return sql.run(
      `UPDATE uploads SET state = ${state}
       WHERE photoId IN (SELECT photoId FROM outbox WHERE state = 'unsaved') AND state != ${state}`,
      openIds,
      openIds,
    );
  });
