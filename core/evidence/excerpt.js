const count = (things, test) => things.filter(test).length;

const isFlag = ({ type }) => type === 'flagged';

/** What was raised against an item, less what its own review note or a flag already says. */
const withHistory = (item, { timeline, issues }) => {
  const flags = timeline.filter((event) => isFlag(event) && event.turnoverItemId === item.id);
  const repeatsFlag = ({ title, note }) =>
    title === item.title && flags.some((flag) => (flag.note ?? '') === note);
  return {
    ...item,
    earlierFlags: item.status === 'flagged' ? flags.slice(0, -1) : flags,
    issues: issues.filter((issue) => issue.turnoverItemId === item.id && !repeatsFlag(issue)),
  };
};

/**
 * The short report's part of `describeEvidence`: the items of `roomIds`, or of all rooms, with every
 * flag and note on them, the issues that belong to no item, and what is `leftOut`.
 */
export const describeExcerpt = (evidence, roomIds) => {
  const isShown = ({ id }) => !roomIds || roomIds.includes(id);
  const itemsOf = (rooms) =>
    rooms.flatMap((room) => room.items).map((item) => withHistory(item, evidence));
  const rooms = evidence.rooms.filter(isShown);
  const otherRooms = evidence.rooms.filter((room) => !isShown(room));
  const items = itemsOf(rooms);
  const results = new Set(items.map((item) => item.result));
  const wasQueried = ({ status, earlierFlags, issues }) =>
    status === 'flagged' || earlierFlags.length + issues.length > 0;
  const otherPhotos = evidence.photos.filter(
    (photo) => photo.kind !== 'reference' && !results.has(photo),
  );
  return {
    rooms,
    items,
    issues: evidence.issues.filter((issue) => !issue.turnoverItemId),
    leftOut: {
      rooms: otherRooms,
      queriedItems: count(itemsOf(otherRooms), wasQueried),
      photos: new Set(otherPhotos.map(({ id }) => id)).size,
    },
  };
};
