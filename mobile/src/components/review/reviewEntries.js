import { flagIssueIdFor, groupByRoom } from '@rental-checklist/core';

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));
const isVerdict = (event) => event.type === 'ok' || event.type === 'flagged';

const eventsByItem = (events) => {
  const grouped = new Map();
  for (const event of [...events].sort((a, b) => b.position - a.position)) {
    if (!grouped.has(event.turnoverItemId)) grouped.set(event.turnoverItemId, []);
    grouped.get(event.turnoverItemId).push(event);
  }
  return grouped;
};

// A verdict overwrites the status, so what the cleaner did is read from the rest.
const outcomeOf = (item, turnover, history) => {
  if (item.photoId) return 'photo';
  if (item.naReason) return 'na';
  const since = Math.min(item.redoRound ?? 1, turnover.round);
  const ticked = history.some(({ type, round }) => type === 'done' && round >= since);
  return ticked && item.status !== 'pending' ? 'done' : 'undone';
};

const redoOf = (item, turnover, outcome) => {
  if (item.redoRound > turnover.round) return 'asked';
  if (item.redoRound !== turnover.round) return null;
  return outcome === 'undone' ? 'asked' : 'redone';
};

/** The viewer's own verdict of this round, if another reviewer has since given the opposite. */
const overruledVerdict = (item, turnover, history, viewerId) => {
  if (!item.reviewerId || item.reviewerId === viewerId) return null;
  const own = history.find((event) => isVerdict(event) && event.actorId === viewerId);
  return own?.round === turnover.round && own.type !== item.status ? own : null;
};

/**
 * The turnover's rooms as list sections. An entry holds only rows and plain values, so that a card
 * is drawn again only when its own item changes.
 */
export const reviewSections = ({ turnover, turnoverItems, photos, events, issues }, viewerId) => {
  const photoById = byId(photos);
  const issueById = byId(issues);
  const histories = eventsByItem(events);

  const entryOf = (item) => {
    const history = histories.get(item.id) ?? [];
    const sentBack = item.redoRound === turnover.round ? history : [];
    const before = (type) => sentBack.find((e) => e.type === type && e.round < turnover.round);
    const earlier = photoById.get(before('photo')?.photoId);
    const outcome = outcomeOf(item, turnover, history);
    return {
      id: item.id,
      item,
      outcome,
      redo: redoOf(item, turnover, outcome),
      askedNote: before('flagged')?.note,
      overruled: overruledVerdict(item, turnover, history, viewerId),
      photo: photoById.get(item.photoId),
      earlier: earlier?.uploadedAt ? earlier : undefined,
      reference: photoById.get(item.referencePhotoIdSnapshot),
      issue: issueById.get(flagIssueIdFor(item.id)),
    };
  };
  return groupByRoom(turnoverItems).map(({ id, name, items }) => ({
    key: id,
    name,
    data: items.map(entryOf),
  }));
};

/** Anything other than a photo that arrived, or a tick, in the first attempt. */
export const standsOut = ({ item, outcome, redo, overruled, photo }) =>
  item.status === 'flagged' ||
  ['na', 'undone'].includes(outcome) ||
  Boolean(redo || overruled || (photo && !photo.uploadedAt));
