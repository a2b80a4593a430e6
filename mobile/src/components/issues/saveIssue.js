import { performWithPhotos } from '../../store/actions';

/**
 * Saves an issue with the photos `added` to it and without those of `removedIds`. A new issue is
 * saved ahead of its photos. An old one is saved after them, since a change of assignee may end
 * this member's right to edit it.
 */
export const saveIssue = ({ id, isNew, changes, added, removedIds }) => {
  const saveIf = (needed, payload) => (needed ? [['issue.save', { id, ...payload }]] : []);
  const fieldsOp = saveIf(Object.keys(changes).length > 0, changes);
  const linkOp = saveIf(added.length + removedIds.length > 0, {
    photoIds: added.map((photo) => photo.id),
    removePhotoIds: removedIds,
  });
  return performWithPhotos({
    before: isNew ? fieldsOp : [],
    photos: added.map((photo) => ({ ...photo, target: { issueId: id } })),
    after: isNew ? linkOp : [...linkOp, ...fieldsOp],
  });
};
