import { flagIssueIdFor, photosBlockingApproval } from '@rental-checklist/core';
import { labelOf } from './reviewViews';

const NAMES_LISTED = 8;

const listed = (heading, names, t) => {
  const totals = new Map();
  for (const name of names) totals.set(name, (totals.get(name) ?? 0) + 1);
  const lines = [...totals].map(([name, total]) => (total > 1 ? `${name} (${total})` : name));
  const rest = [...totals.values()].slice(NAMES_LISTED).reduce((sum, total) => sum + total, 0);
  const shown = [...lines.slice(0, NAMES_LISTED), rest > 0 && t('review.andMore', { total: rest })];
  return [heading, ...shown.filter(Boolean).map((line) => `• ${line}`)].join('\n');
};

/**
 * The `question` before an approval, and the op's fields that say what it has `covered`.
 * `unseen` are the photos that the server has and this device cannot show.
 */
export const approvalQuestion = (review, unseen, trail) => {
  const { turnover, turnoverItems, photos, issues, evidence } = review;
  const { t } = trail;
  const counted = (key, count) => count > 0 && t(key, { count });
  const named = (key, names) => names.length > 0 && listed(counted(key, names.length), names, t);
  const labels = (some) => some.map((photo) => labelOf(photo, trail));
  const absent = (...reasons) => evidence.photos.filter(({ absence }) => reasons.includes(absence));

  const flagged = turnoverItems.filter((item) => item.status === 'flagged');
  const { optional } = photosBlockingApproval(turnover, turnoverItems, photos);
  // The approval resolves the issues of the items that were redone.
  const redoneIssueIds = turnoverItems
    .filter(({ redoRound, status }) => redoRound && ['done', 'na'].includes(status))
    .map(({ id }) => flagIssueIdFor(id));
  const stayOpen = issues.filter(
    ({ id, status }) => status !== 'resolved' && !redoneIssueIds.includes(id),
  );

  const paragraphs = [
    t('review.approveFinal'),
    named(
      'review.approveFlagged',
      flagged.map((item) => item.titleSnapshot),
    ),
    counted('review.approveOpenIssues', stayOpen.length),
    named('review.approveWaiting', labels(absent('waiting'))),
    named('review.approveDamaged', labels(absent('damaged'))),
    named('review.approveMissing', labels(absent('neverArrived'))),
    named('review.approveUnseen', labels(unseen)),
  ];
  return {
    question: {
      title: t('review.approveTitle'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: counted('review.approveWithout', optional.length) || t('review.approveConfirm'),
    },
    covered: {
      seenFlags: flagged.map(({ id }) => id),
      ...(optional.length > 0 && { withoutPhotoIds: optional.map(({ id }) => id) }),
    },
  };
};
