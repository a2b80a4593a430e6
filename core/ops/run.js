import * as z from 'zod';
import { ensure } from '../errors.js';
import { fields } from '../fields.js';
import { deriveId } from '../ids.js';
import { canReview } from '../roles.js';
import { awaitedPhotos, itemsBlockingFinish, itemsToRedo } from '../turnovers.js';
import { ensureTransition, needTurnoverToRun } from './guards.js';
import { turnoverNews } from './plan.js';
import { NO_RESULT, takeBackWork } from './results.js';
import { copyChecklistAgain } from './snapshot.js';

/** The traits of an op that moves a turnover to its next state. */
export const transition = {
  subject: 'turnovers',
  payload: z.object({ id: fields.id, round: fields.round }),
  follows: ({ id }, earlier) => earlier.turnoverId === id,
};

/** Tells the reviewers, once per round, when a submitted turnover has all its photos. */
export const announceIfComplete = async (scope, turnoverId) => {
  const turnover = await scope.need('turnovers', turnoverId);
  const { state, round, notifiedRound, cancelledAt } = turnover;
  if (state !== 'submitted' || notifiedRound === round || cancelledAt) return;
  const photos = await scope.where('photos', 'turnoverId', turnoverId, { uploadedAt: null });
  if (awaitedPhotos(turnover, photos).length > 0) return;

  scope.update('turnovers', turnover, { notifiedRound: round });
  const team = await scope.activeMembers();
  for (const { id } of team.filter((member) => canReview(member, turnover))) {
    const notificationId = deriveId(turnoverId, 'submitted', round, id);
    await scope.notify(id, 'turnover_submitted', turnoverNews(turnover), notificationId);
  }
};

export const runOps = {
  'turnover.open': {
    ...transition,
    quiet: true,
    duringGrace: true,
    async run(scope, { id, round }) {
      const turnover = await needTurnoverToRun(scope, id);
      ensureTransition(turnover, 'in_progress', round);
      if (turnover.checklistChanged) await copyChecklistAgain(scope, turnover);
      const reopening = turnover.state === 'needs_fixes';
      if (reopening) {
        const items = await scope.where('turnoverItems', 'turnoverId', id);
        for (const item of itemsToRedo(turnover, items)) {
          scope.update('turnoverItems', item, NO_RESULT);
        }
      }
      const opened = scope.update('turnovers', turnover, {
        state: 'in_progress',
        round: reopening ? round + 1 : round,
        startedAt: turnover.startedAt ?? scope.at,
        checklistChanged: false,
      });
      await scope.logEvent(id, 'opened');
      await takeBackWork(scope, opened);
    },
  },

  'turnover.submit': {
    ...transition,
    moot: ['not_assigned', 'turnover_cancelled', 'property_deleted', 'turnover_sealed'],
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
