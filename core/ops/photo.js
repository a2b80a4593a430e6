import * as z from 'zod';
import { ensure } from '../errors.js';
import { fields } from '../fields.js';
import { LIMITS } from '../limits.js';
import { PHOTO_PARENTS, usualPurposeOf } from '../photos.js';
import { isHost } from '../roles.js';
import { isOnServer } from '../turnovers.js';
import { needItemToWorkOn } from './guards.js';
import { needIssueToEdit } from './issue.js';
import { announceIfComplete } from './run.js';
import { createScope } from './scope.js';

// A photo is taken in any state short of approval, even once cancelled: it cannot be shot again.
const placeOnTurnoverItem = async (scope, { turnoverItemId, round }) => {
  const { turnover, takenInRound, setAside } = await needItemToWorkOn(scope, turnoverItemId, round);
  const { id: turnoverId, propertyId } = turnover;
  return { propertyId, turnoverId, turnoverItemId, round: takenInRound, setAside };
};

const placeOnItem = async (scope, { itemId }) => {
  ensure(isHost(scope.actor), 'forbidden');
  const { propertyId } = await scope.need('items', itemId);
  return { propertyId, itemId };
};

const placeOnIssue = async (scope, { issueId }) => {
  const { propertyId, turnoverId } = await needIssueToEdit(scope, issueId);
  const turnover = await scope.find('turnovers', turnoverId);
  const afterSeal = turnover?.state === 'approved';
  return { propertyId, turnoverId, issueId, round: turnover?.round ?? null, afterSeal };
};

const PLACERS = { turnoverItemId: placeOnTurnoverItem, itemId: placeOnItem, issueId: placeOnIssue };
const parentsOf = (payload) => Object.keys(PLACERS).filter((parent) => payload[parent]);

const appearedInAnotherTurnover = async (scope, sha256, turnoverId) =>
  Boolean(scope.onServer && turnoverId) &&
  (await scope.where('photos', 'sha256', sha256)).some(
    (photo) => photo.turnoverId && photo.turnoverId !== turnoverId,
  );

const logPhotoEvent = async (scope, type, photo, setAside = false) => {
  const turnover = await scope.find('turnovers', photo.turnoverId);
  if (!turnover || turnover.state === 'approved') return;
  const { id: photoId, turnoverItemId, round } = photo;
  await scope.logEvent(turnover.id, type, { photoId, turnoverItemId, round, setAside });
};

export const photoOps = {
  'photo.add': {
    subject: 'photos',
    duringGrace: true,
    payload: z
      .object({
        id: fields.id,
        capturedAt: fields.time,
        sha256: fields.sha256,
        width: z.int().min(1),
        height: z.int().min(1),
        turnoverItemId: fields.id.nullish(),
        itemId: fields.id.nullish(),
        issueId: fields.id.nullish(),
        purpose: fields.purpose.optional(),
        // Then `capturedAt` is when it was picked.
        fromGallery: z.boolean().optional(),
        round: fields.round.nullish(),
        // Device clock minus server clock, at the last sync before the capture.
        clockErrorMs: z.int().nullish(),
      })
      .refine(
        (payload) => parentsOf(payload).length === 1,
        'Give exactly one of turnoverItemId, itemId and issueId.',
      )
      .refine((payload) => !payload.purpose || payload[PHOTO_PARENTS[payload.purpose]], {
        path: ['purpose'],
        message: 'This does not suit what the photo is of.',
      }),
    reads: ({ turnoverItemId }) => [['turnoverItems', turnoverItemId]],
    serverReads: ({ sha256 }) => [['photos', sha256, 'sha256']],
    async run(scope, payload) {
      const { id, capturedAt, sha256, width, height, clockErrorMs = null } = payload;
      ensure(Math.max(width, height) <= LIMITS.photoPixels, 'photo_too_many_pixels');
      const purpose = payload.purpose ?? usualPurposeOf(payload);
      const { setAside, ...place } = await PLACERS[PHOTO_PARENTS[purpose]](scope, payload);
      const photo = await scope.insert('photos', {
        id,
        purpose,
        capturedAt,
        fromGallery: payload.fromGallery ?? false,
        sha256,
        width,
        height,
        takenBy: scope.actor.id,
        recordedAt: scope.onServer ? scope.now : null,
        clockErrorAtCaptureMs: clockErrorMs,
        clockErrorAtSendMs: scope.onServer ? scope.clockErrorMs : null,
        reused: await appearedInAnotherTurnover(scope, sha256, place.turnoverId),
        resentAfterRestore: scope.resent,
        ...place,
      });
      await logPhotoEvent(scope, 'photo', photo, setAside);
    },
  },

  'photo.copyAsReference': {
    subject: 'photos',
    right: 'manage',
    payload: z.object({ id: fields.id, photoId: fields.id }),
    async run(scope, { id, photoId }) {
      const result = await scope.need('photos', photoId);
      const { itemId, turnoverId } = await scope.need('turnoverItems', result.turnoverItemId);
      ensure(
        (await scope.need('turnovers', turnoverId)).state === 'approved',
        'invalid_transition',
      );
      ensure(isOnServer(result), 'photo_not_arrived');
      await scope.insert('photos', {
        ...result,
        ...(await placeOnItem(scope, { itemId })),
        id,
        purpose: 'reference',
        copiedFromId: photoId,
        turnoverId: null,
        turnoverItemId: null,
        round: null,
        reused: false,
      });
    },
  },

  'photo.reportLost': {
    subject: 'photos',
    quiet: true,
    duringGrace: true,
    payload: z.object({ id: fields.id }),
    async run(scope, { id }) {
      const photo = await scope.need('photos', id);
      ensure(photo.takenBy === scope.actor.id, 'forbidden');
      const turnover = await scope.find('turnovers', photo.turnoverId);
      const sealed = turnover?.state === 'approved' && !photo.afterSeal;
      if (photo.uploadedAt || photo.lostAt || sealed) return;
      scope.update('photos', photo, { lostAt: scope.now });
      await logPhotoEvent(scope, 'photo_lost', photo);
      if (turnover) await announceIfComplete(scope, turnover.id);
    },
  },
};

/** The server calls this once a photo's bytes are safely stored. The first arrival stands. */
export const recordPhotoArrival = async (rows, photoId, { now, resent = false, ...file }) => {
  const photo = await rows.get('photos', photoId);
  ensure(photo, 'photo_unknown');
  if (photo.uploadedAt) return photo;
  const scope = createScope(rows, { workspaceId: photo.workspaceId, now, onServer: true });
  const arrived = scope.update('photos', photo, {
    uploadedAt: now,
    ...file,
    resentAfterRestore: photo.resentAfterRestore || resent,
  });
  if (photo.turnoverId) await announceIfComplete(scope, photo.turnoverId);
  return arrived;
};
