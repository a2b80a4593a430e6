const count = (things, test) => things.filter(test).length;
const whereSet = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value));
const inOrder = (things, field) =>
  things
    .map((thing) => thing[field])
    .filter(Boolean)
    .sort();

const WORK = ['photo', 'done', 'na', 'submitted'];

// A turnover's row keeps the Finish and the review of the round before until its own are made.
const isFinished = ({ state }) => !['scheduled', 'in_progress'].includes(state);
const isReviewed = ({ state }) => ['needs_fixes', 'approved'].includes(state);

const peopleOf = (turnover) => {
  const { cleanedBy, assigneeId, reviewerId, state } = turnover;
  const hasWorkToDo = !['submitted', 'approved'].includes(state) || cleanedBy.length === 0;
  return whereSet({
    cleaner: cleanedBy.length > 0 && cleanedBy,
    assignee: hasWorkToDo && !cleanedBy.includes(assigneeId) && [assigneeId],
    reviewer: isReviewed(turnover) && [reviewerId],
  });
};

const timesOf = (turnover, timeline, arrived) => {
  const captures = inOrder(arrived, 'capturedAt');
  return whereSet({
    due: turnover.dueAt,
    started: turnover.startedAt,
    firstPhoto: captures[0],
    lastPhoto: captures.at(-1),
    finished: isFinished(turnover) && turnover.submittedAt,
    fixesRequested: turnover.state === 'needs_fixes' && turnover.reviewedAt,
    approved: turnover.state === 'approved' && turnover.reviewedAt,
    cancelled: turnover.cancelledAt,
    // The times above are the devices' word. These two are the server's own.
    firstReceived: timeline.find(({ type, setAside }) => WORK.includes(type) && !setAside)
      ?.serverAt,
    lastUploaded: inOrder(arrived, 'uploadedAt').at(-1),
  });
};

/** The top of the screen and the report's first page. Each part is in the order to show it. */
export const summarise = ({ turnover, selfReviewed, timeline, items, issues, ...all }) => {
  const taken = all.photos.filter((photo) => photo.kind !== 'reference');
  const isPicture = (photo) => photo?.uploadedAt && !photo.undecodable && !photo.damagedAtSeal;
  const absent = (why, photos) => count(photos, (photo) => photo.absence === why);
  const stored = [...all.photos, ...all.laterPhotos];
  const countedApart = ['captured_offline', 'undecodable'];
  return {
    people: peopleOf(turnover),
    times: timesOf(
      turnover,
      timeline,
      taken.filter((photo) => isPicture(photo) && !photo.setAside),
    ),
    figures: {
      items: items.length,
      withPhoto: count(items, (item) => isPicture(item.result)),
      notApplicable: count(items, (item) => item.outcome === 'na'),
      flagged: count(items, (item) => item.status === 'flagged'),
      photos: count(taken, isPicture),
    },
    damage: whereSet({
      changed: absent('changed', stored),
      missing: absent('missing', stored),
      damaged: absent('damaged', stored),
    }),
    remarks: whereSet({
      selfReviewed,
      rounds: turnover.round > 1 && turnover.round,
      undone: count(items, (item) => item.outcome === 'undone'),
      found: count(items, (item) => item.found),
      replaced: count(taken, (photo) => photo.replaced),
      unused: count(taken, (photo) => photo.unused),
      neverArrived: absent('neverArrived', taken),
      damagedAtSeal: absent('damagedAtSeal', all.photos),
      undecodable: count(all.photos, (photo) => photo.undecodable),
      capturedOffline: count(taken, (photo) => photo.capturedOffline),
      noted: count(taken, ({ notes }) => notes.some((code) => !countedApart.includes(code))),
      issues: issues.length,
      later: all.laterPhotos.length,
    }),
  };
};
