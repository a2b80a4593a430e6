export const listNotifications = async (db, { memberId, limit }) => ({
  rows: await db.find('notifications', { where: { memberId }, orderBy: 'createdAt desc', limit }),
  unread: await db.find('notifications', { where: { memberId, readAt: null } }),
});

/** Unread notifications by member id; a member with none is left out. */
export const countUnread = (db, { memberIds }) =>
  db.countBy('notifications', 'memberId', { memberId: memberIds, readAt: null });

export const notificationTarget = async (db, { targetId }) => ({
  turnover: await db.get('turnovers', targetId),
});

/** Where an Outbox entry belongs: its property's name and its item's title, as far as still held. */
export const outboxSubject = async (db, { turnoverId, turnoverItemId }) => {
  const turnover = turnoverId && (await db.get('turnovers', turnoverId));
  const item = turnoverItemId && (await db.get('turnoverItems', turnoverItemId));
  return [turnover?.propertyNameSnapshot, item?.titleSnapshot].filter(Boolean).join(' · ');
};
