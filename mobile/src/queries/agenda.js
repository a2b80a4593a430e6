import { can, isHost, isItemComplete, PRIORITIES } from '@rental-checklist/core';
import { spanOfDay } from '../utils/wallClock.js';
import { UNRESOLVED } from './issues.js';
import { describeTurnovers, STANDING, TO_CLEAN } from './turnovers.js';

const FIRST_ROWS = 5;
// The day's plan is worth seeing whole.
const FIRST_ROWS_OF = { today: 10, later: 10 };
const PRESSING = PRIORITIES.slice(-2).reverse();
const [EVER, NEVER] = ['0', '9'];

const combine = (filters, others) =>
  filters.flatMap((filter) => others.map((other) => ({ ...filter, ...other })));

/** The soonest turnovers that match any of `filters`. An index serves each filter by itself. */
const findSoonest = async (db, filters, limit) => {
  const found = new Map();
  for (const filter of filters) {
    const where = { ...filter, ...STANDING };
    for (const turnover of await db.find('turnovers', { where, orderBy: 'dueAt', limit }))
      found.set(turnover.id, turnover);
  }
  return [...found.values()].sort((a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt));
};

/** The filters of each section's turnovers, worst section first. */
const filtersFor = ({ member, members, properties, now }) => {
  const host = isHost(member);
  const [cleaning, inspecting] = [{ cleanerId: member.id }, { inspectorId: member.id }];
  const seen = host ? [{ workspaceId: member.workspaceId }] : [cleaning, inspecting];
  const without = (right) => members.filter((one) => !can(one, right)).map(({ id }) => id);
  const abandoned = [{ cleanerId: without('clean') }, { inspectorId: without('review') }];
  const scheduledInEachZone = (spanFrom) =>
    [...new Set(properties.map(({ timezone }) => timezone))].map((zone) => ({
      state: 'scheduled',
      timezoneSnapshot: zone,
      dueAt: { between: spanFrom(spanOfDay(now, zone)[1]) },
    }));
  const justAfter = (iso) => new Date(Date.parse(iso) + 1).toISOString();

  return {
    overdue: combine(seen, [{ state: TO_CLEAN, dueAt: { between: [EVER, now] } }]),
    toReassign: host ? combine(abandoned, [{ state: [...TO_CLEAN, 'needs_fixes'] }]) : [],
    toReview: can(member, 'review')
      ? combine(host ? seen : [inspecting], [{ state: 'submitted' }])
      : [],
    needsFixes: combine(seen, [{ state: 'needs_fixes' }]),
    today: combine(seen, [
      { state: 'in_progress', dueAt: { between: [now, NEVER] } },
      ...scheduledInEachZone((endOfDay) => [now, endOfDay]),
    ]),
    later: combine(
      host ? [cleaning] : seen,
      scheduledInEachZone((endOfDay) => [justAfter(endOfDay), NEVER]),
    ),
  };
};

const findPressingIssues = async (db, { workspaceId }, properties, limit) => {
  const deletedIds = properties.filter(({ deletedAt }) => deletedAt).map(({ id }) => id);
  const issues = [];
  for (const priority of PRESSING) {
    const where = { workspaceId, status: UNRESOLVED, priority, propertyId: { not: deletedIds } };
    const page = { orderBy: 'createdAt desc', limit: limit - issues.length };
    issues.push(...(await db.find('issues', { where, ...page })));
  }
  return issues.map((issue) => ({
    ...issue,
    propertyName: properties.find(({ id }) => id === issue.propertyId)?.name,
  }));
};

const withProgress = async (db, turnover) => {
  if (turnover.state !== 'in_progress') return turnover;
  const counts = await db.countBy('turnoverItems', 'status', { turnoverId: turnover.id });
  const progress = { completed: 0, total: 0 };
  for (const [status, count] of Object.entries(counts)) {
    progress.total += count;
    if (isItemComplete({ status })) progress.completed += count;
  }
  return progress.total > 0 ? { ...turnover, progress } : turnover;
};

/**
 * What needs `member` at `now`: the sections `{id, rows, hasMore}` that have rows, worst first. A
 * turnover shows once. Only the first rows of each section are read, or as many as `lengths` asks.
 */
export const readAgenda = async (db, { member, properties, now, lengths = {} }) => {
  const members = await db.find('members', { where: { workspaceId: member.workspaceId } });
  const readSection = async (id, find) => {
    const length = lengths[id] ?? FIRST_ROWS_OF[id] ?? FIRST_ROWS;
    const found = await find(length + 1);
    return { id, rows: found.slice(0, length), hasMore: found.length > length };
  };

  const sections = [];
  for (const [id, filters] of Object.entries(filtersFor({ member, members, properties, now }))) {
    const unlisted = { id: { not: sections.flatMap(({ rows }) => rows.map((row) => row.id)) } };
    const section = await readSection(id, (limit) =>
      findSoonest(db, combine(filters, [unlisted]), limit),
    );
    const rows = await describeTurnovers(db, section.rows, members);
    sections.push({
      ...section,
      rows: await Promise.all(rows.map((row) => withProgress(db, row))),
    });
  }

  const [overdue, ...others] = sections;
  const issues = await readSection('issues', (limit) =>
    isHost(member) ? findPressingIssues(db, member, properties, limit) : [],
  );
  return [overdue, issues, ...others].filter(({ rows }) => rows.length > 0);
};
