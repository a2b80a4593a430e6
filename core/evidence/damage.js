import { findLastApproved } from './lastApproved.js';

/** The turnovers whose results show how things stood before `issue`, newest first. */
export const turnoversBefore = (issue, turnovers) =>
  turnovers
    .filter(({ state }) => state === 'approved')
    // Its own turnover's results may show the damage, unless they were approved before it was seen.
    .filter(
      ({ id, reviewedAt, submittedAt }) =>
        (id === issue.turnoverId ? reviewedAt : submittedAt) <= issue.createdAt,
    )
    .sort((a, b) => (a.submittedAt < b.submittedAt ? 1 : -1));

/** The photo row that is an issue's "before" unless the host chooses another, or null. */
export const findUsualBefore = async (getMany, issue, turnovers) => {
  const [item] = await getMany('turnoverItems', [issue.turnoverItemId].filter(Boolean));
  if (!item) return null;
  const earlier = turnoversBefore(issue, turnovers);
  return findLastApproved(getMany, {
    turnovers: earlier,
    itemId: item.itemId,
    before: issue.createdAt,
  });
};

export const canBeBefore = (photo, issue) =>
  photo.propertyId === issue.propertyId &&
  photo.issueId !== issue.id &&
  Boolean(photo.uploadedAt) &&
  photo.capturedAt <= issue.createdAt;

const sealStateOf = (source, isHeld) =>
  isHeld && ['sealed', 'broken'].includes(source?.seal?.state) ? source.seal.state : 'unsealed';

const itemsOf = (source) => source?.rooms?.flatMap((room) => room.items) ?? [];

const overallState = (states) => {
  if (states.includes('broken')) return 'broken';
  return new Set(states).size === 1 ? states[0] : 'partly';
};

/**
 * What the damage report shows of the `issue` row. `sources` are the descriptions that hold its
 * photos and the one of `beforeId`: `describeEvidence` of each turnover, and `describeLoosePhotos`.
 * Each photo gains its `source` and `sealState`, and the issue's text is the sealed one, if any is.
 */
export const describeDamage = (issue, beforeId, sources) => {
  // A photo that came after its seal is listed twice, and the later entry has its file.
  const photos = new Map(
    sources.flatMap((source) =>
      source.photos.map((photo) => [
        photo.id,
        { ...photo, source, sealState: sealStateOf(source, !photo.afterSeal) },
      ]),
    ),
  );
  const own = sources.find(({ turnover }) => turnover && turnover.id === issue.turnoverId);
  const item = itemsOf(own).find(({ id }) => id === issue.turnoverItemId);
  const asSealed = own?.issuesSealed && own.issues.find(({ id }) => id === issue.id);
  const { title, note, createdAt, createdBy } = asSealed || issue;

  const before = photos.get(beforeId);
  // What was found on arrival is older than that same turnover's result, and than any later one's.
  const isFoundOlder = before?.source === own || item?.found?.capturedAt < before?.capturedAt;
  const found = isFoundOlder ? undefined : photos.get(item?.found?.id);
  const damage = issue.photoIds
    .filter((id) => photos.has(id))
    .map((id) => ({ ...photos.get(id), role: 'issue' }));
  const after = [damage[0], found, ...damage.slice(1)]
    .filter(Boolean)
    .sort((a, b) => Boolean(a.absence) - Boolean(b.absence));
  const textState = sealStateOf(own, asSealed);
  const states = [before, ...after].filter(Boolean).map((photo) => photo.sealState);
  return {
    issue: { title, note, createdAt, createdBy, sealState: textState },
    turnover: own?.turnover,
    item,
    before,
    // The item whose result the "before" is, if it is one.
    beforeItem: itemsOf(before?.source).find(({ result }) => result?.id === beforeId),
    after,
    removedPhotos: [...photos.values()].filter(
      ({ id, issueId }) => issueId === issue.id && !issue.photoIds.includes(id),
    ).length,
    sealState: overallState([...states, textState]),
  };
};
