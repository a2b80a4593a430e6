import * as z from 'zod';
import { fields, parseInput, usualPurposeOf } from '@rental-checklist/core';
import { SyncError } from '../../utils/syncError.js';
import { readMeta } from '../database/meta.js';
import { getRow } from '../database/rows.js';
import { readAbout } from '../outbox/about.js';
import { enqueue, opsIn } from '../outbox/enqueue.js';
import { withRoom } from '../photos/cache.js';
import { rawNameOf } from './rawNames.js';
import { addCapture, getCapture, moveCaptures } from './table.js';

const ID_KEYS = ['roomId', 'itemId', 'propertyId', 'turnoverId', 'turnoverItemId', 'issueId'];
const shotSchema = z.object({
  id: fields.id,
  workspaceId: fields.id,
  capturedAt: fields.time,
  purpose: fields.purpose,
  source: z.enum(['camera', 'gallery']).default('camera'),
  place: z.partialRecord(z.enum([...ID_KEYS, 'round']), fields.id.or(fields.round)),
});

// Stands in for what compression will tell. The ops of a raw photo are never sent.
const NOT_YET_MEASURED = { sha256: '0'.repeat(64), width: 1, height: 1 };

/** The op that puts a photo of each purpose in its place. */
const LINKS = {
  result: (photoId, { turnoverItemId: id, round }) => [
    'turnoverItem.complete',
    { id, photoId, round },
  ],
  reference: (referencePhotoId, { itemId: id }) => ['item.save', { id, referencePhotoId }],
  issue: (photoId, { issueId: id }) => ['issue.save', { id, photoIds: [photoId] }],
};

const opsOf = (
  { id, workspaceId, capturedAt, clockErrorMs, purpose, source },
  place,
  linked = true,
) => {
  const stated = purpose !== usualPurposeOf(place) && { purpose };
  const photo = {
    id,
    capturedAt,
    fromGallery: source === 'gallery',
    clockErrorMs,
    ...place,
    ...stated,
    ...NOT_YET_MEASURED,
  };
  const pairs = [['photo.add', photo], linked && LINKS[purpose]?.(id, place)].filter(Boolean);
  return opsIn(workspaceId, pairs).map((op) => ({ ...op, photoId: id }));
};

// The ops take their place in the Outbox at once, so that what the user does next comes after them.
export const recordShot = (vault, shot, linked) =>
  vault.db.write(async (sql) => {
    const capture = { ...shot, clockErrorMs: (await readMeta(sql)).clockErrorMs };
    if (shot.state === 'unsaved') {
      const about = await readAbout((table, id) => getRow(sql, table, id), shot.place, shot.about);
      return addCapture(sql, { ...capture, about });
    }
    await addCapture(sql, capture);
    const ops = opsOf(capture, shot.place, linked).map((op) => ({ ...op, at: shot.capturedAt }));
    await enqueue(vault, sql, ops, { regardless: true });
  });

/**
 * The shutter's path: one file move and one transaction. `place` names the photo's parent or, for a
 * shot `inForm`, holds the ids that open that form again.
 */
export const takePhoto = (vault, { uri, inForm, about = {}, ...given }) =>
  vault.inUserOrder(async () => {
    const shot = { ...parseInput(shotSchema, given), state: inForm ? 'unsaved' : 'raw' };
    const fileName = rawNameOf(shot);
    await withRoom(vault, () => vault.files.adopt(fileName, uri));
    await withRoom(vault, () => recordShot(vault, { ...shot, fileName, about }));
  });

/**
 * A form's Save: gives its photos their `place`, in one transaction with the ops `before` and
 * `after` them. If an op is refused, they stay unsaved. Other options are `enqueue`'s.
 */
export const saveForm = (
  vault,
  workspaceId,
  { photoIds = [], place, before = [], after = [], ...options },
) => {
  const save = async (sql) => {
    const ops = opsIn(workspaceId, before);
    for (const id of photoIds) {
      const capture = await getCapture(sql, id);
      if (capture?.state !== 'unsaved') throw new SyncError('file_gone');
      ops.push(...opsOf(capture, place));
    }
    await enqueue(vault, sql, [...ops, ...opsIn(workspaceId, after)], options);
    await moveCaptures(sql, photoIds, 'raw', { place });
  };
  return vault.inUserOrder(() => withRoom(vault, () => vault.db.write(save)));
};
