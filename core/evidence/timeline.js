const ROUTINE_EVENTS = ['photo', 'done', 'ok'];
const isRoutine = (event) => ROUTINE_EVENTS.includes(event.type) && !event.note;

/**
 * Folds each run of one person's routine steps into its first event, which gains `total` and
 * `last`, the run's final event.
 */
const condense = (timeline) => {
  const entries = [];
  for (const event of timeline) {
    const run = entries.at(-1);
    const continues =
      run && ['type', 'actorId', 'round', 'setAside'].every((field) => run[field] === event[field]);
    if (continues && isRoutine(run) && isRoutine(event)) {
      Object.assign(run, { total: run.total + 1, last: event });
    } else {
      entries.push({ ...event, total: 1, last: event });
    }
  }
  return entries;
};

export const describeTimeline = ({ timeline, items, photos }) => {
  const titles = new Map(items.map(({ id, title }) => [id, title]));
  const picked = new Set(photos.filter((photo) => photo.fromGallery).map(({ id }) => id));
  const typeOf = ({ type, photoId, note }) => {
    if (type === 'photo' && picked.has(photoId)) return 'picked';
    return type === 'noted' && !note ? 'note_removed' : type;
  };
  return condense(
    timeline.map((event) => ({
      ...event,
      type: typeOf(event),
      itemTitle: titles.get(event.turnoverItemId),
    })),
  );
};
