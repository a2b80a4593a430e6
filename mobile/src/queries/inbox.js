import { assigneesOf } from '@rental-checklist/core';

const tableOf = ({ type }) => (type.startsWith('issue_') ? 'issues' : 'turnovers');

const issueSince = ({ type, memberId }, issue) => {
  if (type === 'issue_assigned' && issue?.assigneeId !== memberId) return 'withdrawn';
  return issue?.status === 'resolved' ? 'resolved' : null;
};

const turnoverSince = ({ type, memberId, dueAt }, turnover) => {
  if (turnover?.cancelledAt) return 'cancelled';
  const theirs = turnover && assigneesOf(turnover).includes(memberId);
  if (type === 'turnover_withdrawn') return theirs ? 'returned' : null;
  // Hosts hear of a finished turnover without being assigned to it.
  if (type === 'turnover_submitted' ? !turnover : !theirs) return 'withdrawn';
  if (turnover.state === 'approved') return 'approved';
  const namesTime = dueAt && ['turnover_assigned', 'turnover_moved'].includes(type);
  return namesTime && dueAt !== turnover.dueAt ? 'moved' : null;
};

const SINCE = { issues: issueSince, turnovers: turnoverSince };

/** The newest of all these members'. `since` says what has overtaken one, if anything has. */
export const listNotifications = async (db, { memberIds, limit, historyLoaded }) => {
  // One member at a time, so that an index finds the page without sorting them all.
  const found = [];
  for (const memberId of memberIds) {
    const page = { where: { memberId }, orderBy: 'createdAt desc', limit };
    found.push(...(await db.find('notifications', page)));
  }
  const newest = found.sort((a, b) => b.createdAt.localeCompare(a.createdAt)).slice(0, limit);

  const targets = new Map();
  for (const table of Object.keys(SINCE)) {
    const ids = newest.filter((news) => tableOf(news) === table).map((news) => news.targetId);
    for (const row of await db.getMany(table, ids)) targets.set(row.id, row);
  }
  return {
    rows: newest.map((news) => {
      const target = targets.get(news.targetId);
      // On a new device, a target that is missing may only be late.
      const since = target || historyLoaded ? SINCE[tableOf(news)](news, target) : null;
      return { ...news, since, dueNow: target?.dueAt };
    }),
    unread: await db.find('notifications', { where: { memberId: memberIds, readAt: null } }),
  };
};

/** Unread notifications by member id; a member with none is left out. */
export const countUnread = (db, { memberIds }) =>
  db.countBy('notifications', 'memberId', { memberId: memberIds, readAt: null });

/** The `turnover` or the `issue` that a notification is about, unless it has left the device. */
export const notificationTarget = async (db, { targetId }) => ({
  turnover: await db.get('turnovers', targetId),
  issue: await db.get('issues', targetId),
});
