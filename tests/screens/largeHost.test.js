import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, PRIORITIES } from '#core';
import * as checklist from '../../mobile/src/queries/checklist.js';
import * as inbox from '../../mobile/src/queries/inbox.js';
import * as issues from '../../mobile/src/queries/issues.js';
import * as properties from '../../mobile/src/queries/properties.js';
import * as review from '../../mobile/src/queries/review.js';
import * as run from '../../mobile/src/queries/run.js';
import * as team from '../../mobile/src/queries/team.js';
import * as turnovers from '../../mobile/src/queries/turnovers.js';
import { readPhotosToReview } from '../../mobile/src/sync/photos/previews.js';
import { times } from '../support/times.js';
import { deviceHolding, workspaceId } from './deviceHolding.js';

const QUERIES = {
  ...checklist,
  ...inbox,
  ...issues,
  ...properties,
  ...review,
  ...run,
  ...team,
  ...turnovers,
};
const { historyQuery, homeQuery, issueListQuery } = QUERIES;

const member = { id: 'owner', workspaceId, role: 'owner', state: 'active', userId: 'olivia' };

const day = (index) => new Date(Date.UTC(2030, 0, 1) + index * DAY_MS).toISOString();

// Every section of home has more than it shows, with history and cancelled work to pass over.
const NOW = day(49);
const OPEN_WORK = [
  { dueAt: day(0), state: 'scheduled', cancelledAt: day(0) },
  { dueAt: day(48), state: 'scheduled' },
  { dueAt: day(49.5), state: 'in_progress' },
  { dueAt: day(49.6), state: 'scheduled' },
  { dueAt: day(48), state: 'submitted' },
  { dueAt: day(48), state: 'needs_fixes' },
  { dueAt: day(56), state: 'scheduled' },
  { dueAt: day(63), state: 'scheduled', cleanerId: 'gone' },
];
const members = [
  member,
  { id: 'cleaner', role: 'cleaner', state: 'active' },
  { id: 'gone', role: 'cleaner', state: 'removed' },
];

const portfolio = (size) => {
  const properties = times(size, (index) => ({
    id: `p${index}`,
    name: `Flat ${index}`,
    timezone: 'UTC',
  }));
  const ofEach = (parents, count, make) =>
    parents.flatMap((parent) =>
      times(count, (index) => ({ id: `${parent.id}-${index}`, ...make(parent, index) })),
    );
  const rooms = ofEach(properties, 4, ({ id }, sortOrder) => ({ propertyId: id, sortOrder }));
  const items = ofEach(rooms, 10, ({ id, propertyId }) => ({ propertyId, roomId: id }));
  const turnovers = ofEach(properties, 50, ({ id }, index) => ({
    propertyId: id,
    timezoneSnapshot: 'UTC',
    cleanerId: 'cleaner',
    dueAt: day(index),
    state: 'approved',
    ...(index >= 26 && OPEN_WORK[index % OPEN_WORK.length]),
  }));
  const turnoverItems = ofEach(turnovers, 1, ({ id }) => ({ turnoverId: id }));
  const photos = ofEach(turnovers, 2, ({ id }) => ({ turnoverId: id, uploadedAt: day(0) }));
  const issues = ofEach(properties, 160, ({ id }, index) => ({
    propertyId: id,
    createdAt: day(index),
    priority: PRIORITIES[index % PRIORITIES.length],
    status: index < 80 ? 'resolved' : 'open',
  }));
  return { members, properties, rooms, items, turnovers, turnoverItems, photos, issues };
};

const usual = await deviceHolding(portfolio(5));
const large = await deviceHolding(portfolio(50));

const issuesWith = (filter) => [
  issueListQuery,
  { workspaceId, status: 'unresolved', limit: 15, ...filter },
];
const FIRST_PAGES = {
  home: [homeQuery, { member, now: NOW, limit: 5 }],
  'a cleaner’s home': [homeQuery, { member: { ...members[1], workspaceId }, now: NOW, limit: 5 }],
  'a search': [homeQuery, { member, search: 'flat', limit: 5 }],
  history: [historyQuery, { workspaceId, propertyId: 'p1', limit: 20 }],
  'approved history': [
    historyQuery,
    { workspaceId, propertyId: 'p1', state: 'approved', limit: 20 },
  ],
  'open issues': issuesWith({}),
  'urgent issues': issuesWith({ priority: 'urgent' }),
  'resolved issues': issuesWith({ status: 'resolved' }),
  'a property’s issues': issuesWith({ propertyId: 'p1', status: 'all' }),
};

for (const [name, [query, params]] of Object.entries(FIRST_PAGES)) {
  test(`${name}: ten times the portfolio costs about the same`, async () => {
    const [before, after] = [await usual(query, params), await large(query, params)];
    assert.equal(after.data.rows.length, params.limit);
    assert.ok(after.work <= before.work * 1.5, `${before.work} looks became ${after.work}`);
  });
}

const ABOUT = {
  workspaceId,
  member,
  memberId: member.id,
  viewerId: member.id,
  memberIds: [member.id],
  propertyId: 'p1',
  roomId: 'p1-0',
  turnoverId: 'p1-49',
  targetId: 'p1-49',
  turnoverItemId: 'p1-49-0',
  issueId: 'p1-0',
  status: 'all',
  now: NOW,
  dueAt: NOW,
  limit: 15,
};
const cleaner = { ...member, role: 'cleaner' };
const SCREEN_QUERIES = [
  ...`checklistQuery itemQuery listNotifications countUnread notificationTarget
    issueListQuery propertyChoicesQuery issueQuery homeQuery propertyQuery deletedPropertiesQuery
    turnoverInFull reviewQuery runQuery listTeam findTeamMember historyQuery planQuery sameDayQuery`
    .split(/\s+/)
    .map((name) => [QUERIES[name], ABOUT]),
  [homeQuery, { ...ABOUT, member: cleaner }],
  [historyQuery, { ...ABOUT, state: 'cancelled' }],
  ...Object.values(FIRST_PAGES),
];

const scansIn = ({ plan }) => plan.filter((step) => /^SCAN (?!json_each)/.test(step));

test("no screen's query scans a table", async () => {
  for (const [query, params] of SCREEN_QUERIES) {
    const answer = await large(query, params);
    assert.ok(answer.plan.length > 0, query.name);
    assert.deepEqual(scansIn(answer), [], query.name);
  }
  const withoutIndex = (db) => db.find('photos', { where: { workspaceId } });
  assert.deepEqual(scansIn(await large(withoutIndex)), ['SCAN photos']);
});

test('the photos to download ahead are found without reading the history', async () => {
  const { data, plan } = await large((db) =>
    db.direct([], (sql) => readPhotosToReview(sql, 'olivia')),
  );
  assert.ok(data.length > 0);
  assert.deepEqual(
    scansIn({ plan }).filter((step) => /photos|turnover/.test(step)),
    [],
  );
});

test('history names who finished a turnover that was reassigned afterwards', async () => {
  const reassigned = { propertyId: 'p', cleanerId: 'owner', formerCleanerIds: ['cleaner'] };
  const device = await deviceHolding({
    members,
    turnovers: ['approved', 'needs_fixes'].map((state, index) => ({
      ...reassigned,
      id: state,
      state,
      dueAt: day(index),
    })),
    events: ['approved', 'needs_fixes'].map((id) => ({
      id,
      turnoverId: id,
      type: 'submitted',
      actorId: 'cleaner',
    })),
  });
  const { data } = await device(historyQuery, { workspaceId, propertyId: 'p', limit: 2 });
  assert.deepEqual(
    data.rows.map(({ state, cleaner }) => [state, cleaner.id]),
    [
      ['needs_fixes', 'owner'],
      ['approved', 'cleaner'],
    ],
  );
});

test('the measure notices a query that reads every issue', async () => {
  const byTitle = (db) =>
    db.find('issues', { where: { workspaceId }, orderBy: 'title', limit: 15 });
  assert.ok((await large(byTitle)).work > (await usual(byTitle)).work * 9);
});
