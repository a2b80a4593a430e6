import { LIMITS, Refusal } from '@rental-checklist/core';
import { newId, saveForm } from '../../store/actions';

const saveIf = (needed, payload) => (needed ? [['issue.save', payload]] : []);

/**
 * A new issue, ahead of its photos. The server takes it from whoever once worked at its place, so
 * if that has left the device (`placeGone`), the local rows have no say.
 */
export const reportIssue = async ({ values, about, unsavedIds, placeGone }) => {
  if (unsavedIds.length > LIMITS.issuePhotos) throw new Refusal('too_many_photos');
  const id = newId();
  const { turnoverId, turnoverItemId } = about;
  const { assigneeId, ...report } = values;
  await saveForm({
    before: [['issue.save', { id, ...report, turnoverId, turnoverItemId }]],
    photoIds: unsavedIds,
    place: { issueId: id },
    // By itself, so that an assignee who has left meanwhile does not cost the report.
    after: saveIf(assigneeId, { id, assigneeId }),
    ...(placeGone && { regardless: true, about: { ...about, issue: values.title } }),
  });
};

/** The fields go last, since a change of assignee may end this member's right to edit the issue. */
export const updateIssue = ({ id, changes, unsavedIds, removedIds }) =>
  saveForm({
    before: saveIf(removedIds.length > 0, { id, removePhotoIds: removedIds }),
    photoIds: unsavedIds,
    place: { issueId: id },
    after: saveIf(Object.keys(changes).length > 0, { id, ...changes }),
  });
