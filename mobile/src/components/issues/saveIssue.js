import { saveForm } from '../../store/actions';

/**
 * Saves an issue with the photo of `unsavedId`, if any, and without those of `removedIds`. A new
 * issue is saved ahead of its photo. An old one is saved after it, since a change of assignee may
 * end this member's right to edit it.
 */
export const saveIssue = ({ id, isNew, changes, unsavedId, removedIds }) => {
  const saveIf = (needed, payload) => (needed ? [['issue.save', { id, ...payload }]] : []);
  const fieldsOp = saveIf(Object.keys(changes).length > 0, changes);
  const removalOp = saveIf(removedIds.length > 0, { removePhotoIds: removedIds });
  const [before, after] = isNew ? [fieldsOp, []] : [removalOp, fieldsOp];
  return saveForm({
    before,
    photoIds: unsavedId ? [unsavedId] : [],
    place: { issueId: id },
    after,
  });
};
