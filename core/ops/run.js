import * as z from 'zod';
import { ensure } from '../errors.js';
import { fields } from '../fields.js';
import { deriveId } from '../ids.js';
import { canReview } from '../roles.js';
import { awaitedPhotos, itemsBlockingFinish, itemsToRedo } from '../turnovers.js';
import { ensureOpenWork, ensureRound, ensureTransition, needTurnoverToRun } from './guards.js';

/** The traits of an op that moves a turnover to its next state. */
export const transition = {
  subject: 'turnovers',
  payload: z.object({ id: fields.id, round: fields.round }),
  follows: ({ id }, earlier) => earlier.turnoverId === id,
};

/** Tells the reviewers, once per round, when a submitted turnover has all its photos. */
export const announceIfComplete = async (scope, turnoverId) => {
  const turnover = await scope.need('turnovers', turnoverId);
  const { state, round, notifiedRound, cancelledAt, propertyNameSnapshot } = turnover;
  if (state !== 'submitted' || notifiedRound === round || cancelledAt) return;
  const photos = await scope.where('photos', 'turnoverId', turnoverId);
  if (awaitedPhotos(turnover, photos).length > 0) return;

  scope.update('turnovers', turnover, { notifiedRound: round });
  const team = await scope.where('members', 'workspaceId', scope.workspaceId);
  for (const { id } of team.filter((member) => canReview(member, turnover))) {
    const notificationId = deriveId(turnoverId, 'submitted', round, id);
    await scope.notify(id, 'turnover_submitted', turnoverId, propertyNameSnapshot, notificationId);
  }
};

const needItemToRun = async (scope, id, round) => {
  const item = await scope.need('turnoverItems', id);
  const turnover = await needTurnoverToRun(scope, item.turnoverId);
  ensureOpenWork(turnover);
  ensureRound(turnover, round);
  ensure(turnover.state === 'in_progress', 'invalid_transition');
  const setResult = (result) =>
    scope.mergeTogether('turnoverItems', item, `result${turnover.round}`, {
      ...result,
      reviewerId: null,
    });
  return { item, setResult };
};

const CLEARED_RESULT = { status: 'pending', photoId: null, naReason: null };

export const runOps = {
  'turnover.open': {
    ...transition,
    quiet: true,
    duringGrace: true,
    async run(scope, { id, round }) {
      const turnover = await needTurnoverToRun(scope, id);
      ensureTransition(turnover, 'in_progress', round);
      const reopening = turnover.state === 'needs_fixes';
      if (reopening) {
        const items = await scope.where('turnoverItems', 'turnoverId', id);
        for (const item of itemsToRedo(turnover, items)) {
          scope.update('turnoverItems', item, CLEARED_RESULT);
        }
      }
      scope.update('turnovers', turnover, {
        state: 'in_progress',
        round: reopening ? round + 1 : round,
        startedAt: turnover.startedAt ?? scope.at,
      });
      await scope.logEvent(id, 'opened');
    },
  },

  'turnoverItem.complete': {
    subject: 'turnoverItems',
    duringGrace: true,
    payload: z.object({
      id: fields.id,
      photoId: fields.id.nullish(),
      round: fields.round.optional(),
    }),
    reads: ({ photoId }) => [['photos', photoId]],
    async run(scope, { id, photoId = null, round }) {
      const { item, setResult } = await needItemToRun(scope, id, round);
      ensure(photoId || !item.photoRequired, 'photo_required');
      if (photoId) {
        const photo = await scope.find('photos', photoId);
        ensure(photo?.turnoverItemId === id, 'photo_unknown');
      }
      setResult({ ...CLEARED_RESULT, status: 'done', photoId });
      // A photo has its own event.
      if (!photoId) await scope.logEvent(item.turnoverId, 'done', { turnoverItemId: id });
    },
  },

  'turnoverItem.skip': {
    subject: 'turnoverItems',
    duringGrace: true,
    payload: z.object({ id: fields.id, naReason: fields.naReason, round: fields.round.optional() }),
    async run(scope, { id, naReason, round }) {
      const { item, setResult } = await needItemToRun(scope, id, round);
      setResult({ ...CLEARED_RESULT, status: 'na', naReason });
      await scope.logEvent(item.turnoverId, 'na', { turnoverItemId: id, note: naReason });
    },
  },

  'turnover.submit': {
    ...transition,
    duringGrace: true,
    async run(scope, { id, round }) {
      const turnover = await needTurnoverToRun(scope, id);
      ensureTransition(turnover, 'submitted', round);
      const items = await scope.where('turnoverItems', 'turnoverId', id);
      ensure(itemsBlockingFinish(items).length === 0, 'items_pending');
      scope.update('turnovers', turnover, { state: 'submitted', submittedAt: scope.at });
      await scope.logEvent(id, 'submitted');
      await announceIfComplete(scope, id);
    },
  },
};
