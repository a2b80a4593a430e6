import * as z from 'zod';
import { ensure } from '../errors.js';
import { CURRENT_SEAL_FORMAT } from '../evidence/index.js';
import { fields } from '../fields.js';
import { flagIssueIdFor } from '../ids.js';
import { awaitedPhotos, itemsNeedingFixes } from '../turnovers.js';
import { ensureOpenWork, ensureRound, ensureTransition, needTurnoverToReview } from './guards.js';
import { mergeIssue } from './issue.js';
import { transition } from './run.js';

const followVerdictWithIssue = async (scope, turnover, item, verdict, note) => {
  const id = flagIssueIdFor(item.id);
  const existing = await scope.find('issues', id);
  if (verdict === 'ok') {
    if (existing) mergeIssue(scope, existing, { status: 'resolved' });
    return;
  }
  const issue =
    existing ??
    (await scope.insert('issues', {
      id,
      propertyId: turnover.propertyId,
      propertyNameSnapshot: turnover.propertyNameSnapshot,
      turnoverId: turnover.id,
      turnoverItemId: item.id,
      title: item.titleSnapshot,
      createdBy: scope.actor.id,
      createdAt: scope.at,
    }));
  const status = issue.status === 'resolved' ? 'open' : undefined;
  mergeIssue(scope, issue, { note: note ?? '', status });
};

const beginDecision = async (scope, { id, round }, state) => {
  const turnover = await needTurnoverToReview(scope, id);
  ensureTransition(turnover, state, round);
  return {
    turnover,
    items: await scope.where('turnoverItems', 'turnoverId', id),
    photos: await scope.where('photos', 'turnoverId', id),
    decision: { state, reviewedAt: scope.at, reviewerId: scope.actor.id },
  };
};

const referencePhotosOf = async (scope, items) => {
  const ids = items.map((item) => item.referencePhotoIdSnapshot).filter(Boolean);
  await scope.preload('photos', 'id', ids);
  return (await Promise.all(ids.map((id) => scope.find('photos', id)))).filter(Boolean);
};

export const reviewOps = {
  'turnoverItem.review': {
    subject: 'turnoverItems',
    payload: z.object({
      id: fields.id,
      verdict: z.enum(['ok', 'flagged']),
      note: fields.note.nullish(),
      round: fields.round.optional(),
    }),
    async run(scope, { id, verdict, note, round }) {
      const item = await scope.need('turnoverItems', id);
      const turnover = await needTurnoverToReview(scope, item.turnoverId);
      ensureOpenWork(turnover);
      ensureRound(turnover, round);
      ensure(turnover.state === 'submitted', 'invalid_transition');

      const reviewNote = note || null;
      const changes = { status: verdict, reviewNote, reviewerId: scope.actor.id };
      const won = scope.mergeTogether('turnoverItems', item, `verdict${turnover.round}`, changes);
      ensure(won, 'superseded');
      await followVerdictWithIssue(scope, turnover, item, verdict, reviewNote);
      await scope.logEvent(turnover.id, verdict, { turnoverItemId: id, note: reviewNote });
    },
  },

  'turnover.requestFixes': {
    ...transition,
    async run(scope, payload) {
      const { turnover, items, photos, decision } = await beginDecision(
        scope,
        payload,
        'needs_fixes',
      );
      const redo = itemsNeedingFixes(items, photos);
      ensure(redo.length > 0, 'nothing_to_fix');
      for (const item of redo) {
        scope.update('turnoverItems', item, { redoRound: turnover.round + 1 });
      }
      const { id, cleanerId, propertyNameSnapshot } = scope.update('turnovers', turnover, decision);
      await scope.logEvent(id, 'fixes_requested');
      await scope.notify(cleanerId, 'fixes_requested', id, propertyNameSnapshot);
    },
  },

  'turnover.approve': {
    ...transition,
    seals: true,
    async run(scope, payload) {
      const { turnover, items, photos, decision } = await beginDecision(scope, payload, 'approved');
      ensure(awaitedPhotos(turnover, photos).length === 0, 'photos_waiting');
      const missingAtSeal = [...photos, ...(await referencePhotosOf(scope, items))]
        .filter((photo) => !photo.uploadedAt)
        .map((photo) => photo.id)
        .sort();
      const seal = scope.onServer && { sealedAt: scope.now, sealFormat: CURRENT_SEAL_FORMAT };
      scope.update('turnovers', turnover, { ...decision, ...seal, missingAtSeal });
      await scope.logEvent(turnover.id, 'approved');
    },
  },
};
