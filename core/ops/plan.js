import { workersOf } from '../turnovers.js';

/** What a notification keeps of its turnover, for when the member can no longer see it. */
export const turnoverNews = ({ id, propertyNameSnapshot, dueAt, timezoneSnapshot }) => ({
  targetId: id,
  subject: propertyNameSnapshot,
  dueAt,
  timezone: timezoneSnapshot,
});

const UNREAD = { readAt: null };

/** Spares `changePlan` a query for each of many turnovers. */
export const preloadNews = (scope, turnovers) =>
  scope.onServer &&
  scope.preload(
    'notifications',
    'targetId',
    turnovers.map(({ id }) => id),
    UNREAD,
  );

// Once a turnover changes hands, earlier news of it would only mislead.
const markEarlierNewsRead = async (scope, turnoverId, memberId) => {
  for (const news of await scope.where('notifications', 'targetId', turnoverId, UNREAD)) {
    if (news.memberId === memberId) scope.update('notifications', news, { readAt: scope.now });
  }
};

const tellWorkers = async (scope, before, after) => {
  const [earlier, current] = [workersOf(before), workersOf(after)];
  const newsFor = (memberId) => {
    if (!current.includes(memberId)) return 'turnover_withdrawn';
    if (!earlier.includes(memberId)) return 'turnover_assigned';
    const newPart = ['cleanerId', 'inspectorId'].some(
      (part) => after[part] === memberId && before[part] !== memberId,
    );
    return newPart ? 'turnover_assigned' : before.dueAt !== after.dueAt && 'turnover_moved';
  };
  for (const memberId of new Set([...earlier, ...current])) {
    const type = newsFor(memberId);
    if (type && type !== 'turnover_moved') await markEarlierNewsRead(scope, after.id, memberId);
    if (type && memberId !== scope.actor.id)
      await scope.notify(memberId, type, turnoverNews(after));
  }
};

/** Stores a turnover's new plan, and tells each person whose day it changes. */
export const changePlan = async (scope, before, after) => {
  const withLoser = (ids, part) => {
    const lost = before[part] && (after.withdrawnAt || after[part] !== before[part]);
    return lost && !ids.includes(before[part]) ? [...ids, before[part]] : ids;
  };
  scope.update('turnovers', after, {
    formerCleanerIds: withLoser(before.formerCleanerIds, 'cleanerId'),
    formerInspectorIds: withLoser(before.formerInspectorIds, 'inspectorId'),
  });
  if (scope.onServer) await tellWorkers(scope, before, after);
};
