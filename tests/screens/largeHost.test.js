import assert from 'node:assert/strict';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { DAY_MS, newRow, PRIORITIES } from '#core';
import { issueListQuery } from '../../mobile/src/queries/issues.js';
import { homeQuery } from '../../mobile/src/queries/properties.js';
import { historyQuery } from '../../mobile/src/queries/turnovers.js';
import { createConnection } from '../../mobile/src/sync/database/connection.js';
import { watchQuery } from '../../mobile/src/sync/database/liveQuery.js';
import { migrate } from '../../mobile/src/sync/database/migrations.js';
import { putRows } from '../../mobile/src/sync/database/rows.js';

const workspaceId = 'workspace';
const member = { id: 'owner', workspaceId, role: 'owner', state: 'active' };

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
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
  const photos = ofEach(turnovers, 2, ({ id }) => ({ turnoverId: id, uploadedAt: day(0) }));
  const issues = ofEach(properties, 160, ({ id }, index) => ({
    propertyId: id,
    createdAt: day(index),
    priority: PRIORITIES[index % PRIORITIES.length],
    status: index < 80 ? 'resolved' : 'open',
  }));
  return { properties, rooms, items, turnovers, photos, issues };
};

/** Gives `(query, params) → {data, work}`. The work is how often SQLite looked inside a row. */
const deviceHolding = async (tables) => {
  const sqlite = new Database(':memory:');
  const db = createConnection({
    execAsync: async (text) => sqlite.exec(text),
    runAsync: async (text, params) => sqlite.prepare(text).run(params),
    getAllAsync: async (text, params) => sqlite.prepare(text).all(params),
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
      work = 0;
      const read = (reader) => query(reader, params);
      watchQuery(db, read, ({ data, error }) => (error ? reject(error) : resolve({ data, work })));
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

test('the measure notices a query that reads every issue', async () => {
  const byTitle = (db) =>
    db.find('issues', { where: { workspaceId }, orderBy: 'title', limit: 15 });
  assert.ok((await large(byTitle)).work > (await usual(byTitle)).work * 9);
});
