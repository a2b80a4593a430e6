import { buildEvidence } from '@rental-checklist/core';

// The photo that stands comes first, then the reference, then what it replaced, newest first.
const shownOrder = (photos) => {
  const shots = photos.filter((photo) => photo.kind === 'item');
  return [
    ...shots.filter((photo) => !photo.replaced),
    ...photos.filter((photo) => photo.kind === 'reference'),
    ...shots.filter((photo) => photo.replaced).reverse(),
  ];
};

const roomSections = ({ items, photos }) => {
  const rooms = new Map();
  for (const item of items) {
    const { id, roomId, roomName, title } = item;
    if (!rooms.has(roomId)) rooms.set(roomId, { key: roomId, name: roomName, data: [] });
    const own = photos.filter((photo) => photo.turnoverItemId === id);
    rooms.get(roomId).data.push({ id, title, item, photos: shownOrder(own) });
  }
  return [...rooms.values()];
};

/** Photos outside the checklist, as one entry for each issue or item that they belong to. */
const entriesByOwner = (photos, owners, t) => {
  const entries = new Map();
  for (const photo of photos) {
    const id = photo.issueId ?? photo.turnoverItemId;
    // A purged property's issues are gone, though their sealed photos stay.
    const title = owners.find((owner) => owner.id === id)?.title ?? t('trail.kind.issue');
    if (!entries.has(id)) entries.set(id, { id, title, photos: [] });
    entries.get(id).photos.push(photo);
  }
  return [...entries.values()];
};

/** Core's `record` of a turnover's rows, and all its photos as `RoomList` sections. */
export const arrangeEvidence = (rows, t) => {
  const { record, later } = buildEvidence(rows);
  const owners = [...later.issues, ...record.items];
  const issuePhotos = record.photos.filter((photo) => photo.kind === 'issue');
  const sections = [
    ...roomSections(record),
    {
      key: 'issues',
      name: t('common.screen.Issues'),
      data: entriesByOwner(issuePhotos, owners, t),
    },
    {
      key: 'later',
      name: t('trail.later.title'),
      detail: t('trail.later.body'),
      data: entriesByOwner(later.photos, owners, t).map((entry) => ({ ...entry, unsealed: true })),
    },
  ];
  return { record, sections: sections.filter(({ data }) => data.length > 0) };
};
