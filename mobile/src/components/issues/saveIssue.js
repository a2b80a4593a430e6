import { performAll, saveDraft } from '../../store/actions';

/**
 * Saves an issue with the photo of `draftId`, if any, and without those of `removedIds`. A new
 * issue is saved ahead of its photo. An old one is saved after it, since a change of assignee may
 * end this member's right to edit it.
 */
export const saveIssue = ({ id, isNew, changes, draftId, removedIds }) => {
  const saveIf = (needed, payload) => (needed ? [['issue.save', { id, ...payload }]] : []);
  const fieldsOp = saveIf(Object.keys(changes).length > 0, changes);
  const linkOp = saveIf(draftId || removedIds.length > 0, {
    photoIds: draftId ? [draftId] : [],
    removePhotoIds: removedIds,
  });
  const [before, after] = isNew ? [fieldsOp, linkOp] : [[], [...linkOp, ...fieldsOp]];
  return draftId
    ? saveDraft(draftId, { before, target: { issueId: id }, after })
    : performAll([...before, ...after]);
};
