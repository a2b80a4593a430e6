import { byPosition, flagIssueIdFor, groupBy, lastFlagNote } from '@rental-checklist/core';

const isVerdict = (type) => type === 'ok' || type === 'flagged';

const eventsByItem = (events) =>
  groupBy([...events].sort(byPosition).reverse(), (event) => event.turnoverItemId);

const redoOf = (item, turnover, outcome) => {
  if (item.redoRound > turnover.round) return 'asked';
  if (item.redoRound !== turnover.round) return null;
  return outcome === 'undone' ? 'asked' : 'redone';
};

/** The viewer's own verdict of this round, if another reviewer has since given the opposite. */
const overruledVerdict = (item, turnover, history, viewerId) => {
  if (!isVerdict(item.status) || item.reviewerId === viewerId) return null;
  const own = history.find((event) => isVerdict(event.type) && event.actorId === viewerId);
  return own?.round === turnover.round && own.type !== item.status ? own : null;
};

const isRemarkable = (photo) => Boolean(photo?.absence || photo?.notes.length);

/** Anything other than a plain photo that arrived, or a tick, in the first attempt. */
const standsOut = (entry) =>
  entry.verdict === 'flagged' ||
  ['na', 'undone'].includes(entry.outcome) ||
  Boolean(entry.redo || entry.overruled || entry.note || entry.reference?.absence) ||
  entry.others.length + entry.reports.length > 0 ||
  [entry.result, entry.found].some(isRemarkable);

/**
 * What Review shows: the rooms as list `sections`, the issues that were `reported` other than by a
 * flag, and the `shownPhotos` of both, which are those of `evidence`. `workerId` is who finished
 * the work, or else who has it.
 */
export const describeReview = ({ turnover, turnoverItems, events, issues }, evidence, viewerId) => {
  const itemById = new Map(turnoverItems.map((item) => [item.id, item]));
  const histories = eventsByItem(events);
  const finished = ['submitted', 'approved'].includes(turnover.state);
  const finish = finished && histories.get(null)?.find(({ type }) => type === 'submitted');
  const reported = issues
    .filter(({ id, turnoverItemId }) => id !== flagIssueIdFor(turnoverItemId))
    .map((issue) => ({
      ...issue,
      photos: evidence.photos.filter((photo) => photo.issueId === issue.id && !photo.removed),
    }));

  const entryOf = ({ further, spare, ...described }) => {
    const { id, outcome, result } = described;
    const item = itemById.get(id);
    const history = histories.get(id) ?? [];
    const sentBack = item.redoRound === turnover.round ? history : [];
    const before = sentBack.filter((event) => event.round < turnover.round && !event.setAside);
    const earlier = spare.findLast((photo) => before.some(({ photoId }) => photoId === photo.id));
    const thisRound = history.filter((event) => event.round === turnover.round);
    // An author's own retakes are left to Evidence.
    const isOthersWork = (photo) =>
      photo !== earlier && (photo.setAside || photo.takenBy !== result?.takenBy);
    const entry = {
      ...described,
      // A reopened item keeps its last reviewer, but not their verdict.
      verdict: isVerdict(item.status) ? item.status : null,
      // It outlasts an OK, which may have been a slip.
      flagNote: lastFlagNote(thisRound, id) ?? '',
      askedNote: lastFlagNote(before, id),
      redo: redoOf(item, turnover, outcome),
      overruled: overruledVerdict(item, turnover, history, viewerId),
      earlier: earlier?.absence ? undefined : earlier,
      others: [...further, ...spare.filter(isOthersWork)],
      issue: issues.find((issue) => issue.id === flagIssueIdFor(id)),
      reports: reported.filter((issue) => issue.turnoverItemId === id),
    };
    return { ...entry, standsOut: standsOut(entry) };
  };

  const sections = evidence.rooms.map(({ id, name, items }) => ({
    key: id,
    name,
    data: items.map(entryOf),
  }));
  const shownPhotos = [
    ...reported.flatMap((issue) => issue.photos),
    ...sections
      .flatMap((room) => room.data)
      .flatMap(({ reference, result, found, others }) => [reference, result, found, ...others]),
  ].filter(Boolean);
  return { sections, reported, shownPhotos, workerId: finish?.actorId ?? turnover.cleanerId };
};
