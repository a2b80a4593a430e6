import * as z from 'zod';
import { ensure } from '../errors.js';
import { CURRENT_SEAL_FORMAT } from '../evidence/index.js';
import { fields } from '../fields.js';
import { flagIssueIdFor } from '../ids.js';
import { can } from '../roles.js';
import {
  isOnServer,
  itemsNeedingFixes,
  lastFlagNote,
  photosBlockingApproval,
} from '../turnovers.js';
import { ensureOpenWork, ensureRound, ensureTransition, needTurnoverToReview } from './guards.js';
import { mergeIssue } from './issue.js';
import { turnoverNews } from './plan.js';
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
  // Once someone has written in the issue, its note is theirs.
  const flagNote =
    existing && lastFlagNote(await scope.where('events', 'turnoverId', turnover.id), item.id);
  const followsFlag = [flagNote, ''].includes(issue.note);
  mergeIssue(scope, issue, { status, ...(followsFlag && { note: note ?? '' }) });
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

const ensureFlagsWereSeen = async (scope, turnover, items, seenFlags) => {
  const flagged = items.filter(
    ({ status, reviewerId }) => status === 'flagged' && reviewerId !== scope.actor.id,
  );
  if (flagged.length === 0) return;
  // After a restore every event arrives anew, so there its time tells nothing.
  const events =
    scope.onServer && !scope.resent ? await scope.where('events', 'turnoverId', turnover.id) : [];
  const later = events.filter(({ type, serverAt }) => type === 'flagged' && serverAt > scope.at);
  const wasSeen = ({ id }) =>
    (seenFlags?.includes(id) ?? true) && !later.some((event) => event.turnoverItemId === id);
  ensure(flagged.every(wasSeen), 'flagged_since');
};

const REPORTED = [
  'id',
  'turnoverItemId',
  'title',
  'note',
  'priority',
  'status',
  'photoIds',
  'createdBy',
  'createdAt',
];
const asReported = (issue) => Object.fromEntries(REPORTED.map((field) => [field, issue[field]]));

const idsOf = (rows) => rows.map(({ id }) => id).sort();

const MAX_IDS = 5000;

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

      const keepsNote = verdict === 'flagged' && note === undefined;
      const reviewNote = keepsNote
        ? lastFlagNote(await scope.where('events', 'turnoverId', turnover.id), id)
        : note || null;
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
      ensure(
        scope.resent || can(await scope.find('members', turnover.cleanerId), 'clean'),
        'cleaner_gone',
      );
      for (const item of redo) {
        scope.update('turnoverItems', item, { redoRound: turnover.round + 1 });
      }
      const { id, cleanerId } = scope.update('turnovers', turnover, decision);
      await scope.logEvent(id, 'fixes_requested');
      await scope.notify(cleanerId, 'fixes_requested', turnoverNews(turnover));
    },
  },

  'turnover.approve': {
    ...transition,
    seals: true,
    payload: transition.payload.extend({
      // The items that the reviewer saw as flagged.
      seenFlags: z.array(fields.id).max(MAX_IDS).optional(),
      // Missing photos that the reviewer has agreed to do without.
      withoutPhotoIds: z.array(fields.id).max(MAX_IDS).optional(),
    }),
    hints: ['seenFlags', 'withoutPhotoIds'],
    async run(scope, payload) {
      const { turnover, items, photos, decision } = await beginDecision(scope, payload, 'approved');
      const all = [...photos, ...(await referencePhotosOf(scope, items))];
      const { needed, optional } = photosBlockingApproval(turnover, items, all);
      const waived = new Set(payload.withoutPhotoIds);
      const [missing] = [...needed, ...optional.filter(({ id }) => !waived.has(id))];
      ensure(!missing, missing?.damagedAt ? 'photo_damaged' : 'photos_waiting');
      await ensureFlagsWereSeen(scope, turnover, items, payload.seenFlags);
      for (const item of items.filter(
        (each) => each.redoRound && ['done', 'na'].includes(each.status),
      )) {
        await followVerdictWithIssue(scope, turnover, item, 'ok');
      }
      const absent = all.filter((photo) => !isOnServer(photo));
      const atSeal = {
        missingAtSeal: idsOf(absent),
        damagedAtSeal: idsOf(absent.filter((photo) => photo.uploadedAt)),
        issuesAtSeal: (await scope.where('issues', 'turnoverId', turnover.id)).map(asReported),
      };
      const seal = scope.onServer && { sealedAt: scope.now, sealFormat: CURRENT_SEAL_FORMAT };
      scope.update('turnovers', turnover, { ...decision, ...seal, ...atSeal });
      await scope.logEvent(turnover.id, 'approved');
    },
  },
};
