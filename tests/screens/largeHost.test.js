import assert from 'node:assert/strict';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { DAY_MS, newRow, PRIORITIES } from '#core';
import * as checklist from '../../mobile/src/queries/checklist.js';
import * as inbox from '../../mobile/src/queries/inbox.js';
import * as issues from '../../mobile/src/queries/issues.js';
import * as properties from '../../mobile/src/queries/properties.js';
import * as review from '../../mobile/src/queries/review.js';
import * as run from '../../mobile/src/queries/run.js';
import * as team from '../../mobile/src/queries/team.js';
import * as turnovers from '../../mobile/src/queries/turnovers.js';
import { createConnection } from '../../mobile/src/sync/database/connection.js';
import { watchQuery } from '../../mobile/src/sync/database/liveQuery.js';
import { migrate } from '../../mobile/src/sync/database/migrations.js';
import { putRows } from '../../mobile/src/sync/database/rows.js';
import { times } from '../support/times.js';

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

const workspaceId = 'workspace';
const member = { id: 'owner', workspaceId, role: 'owner', state: 'active' };

const day = (index) => new Date(Date.UTC(2030, 0, 1) + index * DAY_MS).toISOString();

const portfolio = (size) => {
  const properties = times(size, (index) => ({ id: `p${index}`, name: `Flat ${index}` }));
  const ofEach = (parents, count, make) =>
    parents.flatMap((parent) =>
      times(count, (index) => ({ id: `${parent.id}-${index}`, ...make(parent, index) })),
    );
  const rooms = ofEach(properties, 4, ({ id }, sortOrder) => ({ propertyId: id, sortOrder }));
  const items = ofEach(rooms, 10, ({ id, propertyId }) => ({ propertyId, roomId: id }));
  const turnovers = ofEach(properties, 50, ({ id }, index) => ({
    propertyId: id,
    dueAt: day(index),
    state: index === 49 ? 'submitted' : 'approved',
  }));
  const turnoverItems = ofEach(turnovers, 1, ({ id }) => ({ turnoverId: id }));
  const photos = ofEach(turnovers, 2, ({ id }) => ({ turnoverId: id, uploadedAt: day(0) }));
  const issues = ofEach(properties, 160, ({ id }, index) => ({
    propertyId: id,
    createdAt: day(index),
    priority: PRIORITIES[index % PRIORITIES.length],
    status: index < 80 ? 'resolved' : 'open',
  }));
  return { properties, rooms, items, turnovers, turnoverItems, photos, issues };
};

/**
 * Gives `(query, params) → {data, work, plan}`. The work is how often SQLite looked inside a row,
 * and the plan holds the steps of all its statements.
 */
const deviceHolding = async (tables) => {
  const sqlite = new Database(':memory:');
  let plan = [];
  const db = createConnection({
    execAsync: async (text) => sqlite.exec(text),
    runAsync: async (text, params) => sqlite.prepare(text).run(params),
    getAllAsync: async (text, params) => {
      const steps = sqlite.prepare(`EXPLAIN QUERY PLAN ${text}`).all(params);
      plan.push(...steps.map(({ detail }) => detail));
      return sqlite.prepare(text).all(params);
    },
  });
  await migrate(db);
  for (const [table, rows] of Object.entries(tables)) {
    const whole = rows.map((row) => newRow(table, { ...row, workspaceId }));
    await db.write((sql) => putRows(sql, table, whole));
  }

  let work;
  sqlite.function('->>', { deterministic: true }, (text, field) => {
    work += 1;
    const value = JSON.parse(text)[field] ?? null;
    return typeof value === 'boolean' ? Number(value) : value;
  });
  return (query, params) =>
    new Promise((resolve, reject) => {
      [work, plan] = [0, []];
      const read = (reader) => query(reader, params);
      watchQuery(db, read, ({ data, error }) =>
        error ? reject(error) : resolve({ data, work, plan }),
      );
    });
};

const usual = await deviceHolding(portfolio(5));
const large = await deviceHolding(portfolio(50));

const issuesWith = (filter) => [
  issueListQuery,
  { workspaceId, status: 'unresolved', limit: 15, ...filter },
];
const FIRST_PAGES = {
  home: [homeQuery, { member, agendaLimit: 4, limit: 5 }],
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
  memberIds: [member.id],
  propertyId: 'p1',
  roomId: 'p1-0',
  turnoverId: 'p1-49',
  targetId: 'p1-49',
  turnoverItemId: 'p1-49-0',
  issueId: 'p1-0',
  status: 'all',
  agendaLimit: 4,
  limit: 15,
};
const cleaner = { ...member, role: 'cleaner' };
const SCREEN_QUERIES = [
  ...`checklistQuery itemQuery listNotifications countUnread notificationTarget outboxSubject
    issueListQuery propertyChoicesQuery issueQuery homeQuery propertyQuery deletedPropertiesQuery
    turnoverInFull runQuery listTeam findTeamMember historyQuery planQuery`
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

test('the measure notices a query that reads every issue', async () => {
  const byTitle = (db) =>
    db.find('issues', { where: { workspaceId }, orderBy: 'title', limit: 15 });
  assert.ok((await large(byTitle)).work > (await usual(byTitle)).work * 9);
});
