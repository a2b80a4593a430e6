import assert from 'node:assert/strict';
import { test } from 'node:test';
import { suggestPlan } from '../../mobile/src/components/properties/suggestPlan.js';
import { homeQuery } from '../../mobile/src/queries/properties.js';
import { times } from '../support/times.js';
import { deviceHolding, workspaceId } from './deviceHolding.js';

const person = (id, role, state = 'active') => ({ id, workspaceId, role, state });
const [owner, cleaner, inspector] = ['owner', 'cleaner', 'inspector'].map((id) => person(id, id));
const members = [owner, cleaner, inspector, person('gone', 'cleaner', 'removed')];

const properties = [
  { id: 'lisbon', name: 'Étoile', timezone: 'Europe/Lisbon' },
  { id: 'tokyo', name: 'Sakura', address: '1 Ginza', timezone: 'Asia/Tokyo' },
  { id: 'sold', name: 'Sold', timezone: 'Europe/Lisbon', deletedAt: '2031-01-01T00:00:00.000Z' },
];
const at = (day, hour) => new Date(Date.UTC(2031, 0, day, hour)).toISOString();
const NOW = at(6, 12);

const turnover = (id, dueAt, { propertyId = 'lisbon', ...others } = {}) => ({
  id,
  dueAt,
  propertyId,
  timezoneSnapshot: properties.find((one) => one.id === propertyId).timezone,
  cleanerId: cleaner.id,
  ...others,
});

const homeOf = async (tables, params) => {
  const read = await deviceHolding({ members, properties, ...tables });
  return (await read(homeQuery, { member: owner, now: NOW, limit: 8, ...params })).data;
};
const outline = ({ agenda }) => agenda.map(({ id, rows }) => [id, ...rows.map((row) => row.id)]);

const BUSY_DAY = {
  turnovers: [
    turnover('next week', at(13, 11)),
    turnover('missed', at(5, 11)),
    turnover('missed and left', at(5, 12), { cleanerId: 'gone' }),
    turnover('left', at(9, 11), { cleanerId: 'gone' }),
    turnover('demoted', at(6, 18), { cleanerId: 'owner', inspectorId: 'cleaner' }),
    turnover('handed in', at(4, 11), { state: 'submitted', cleanerId: 'gone' }),
    turnover('inspected', at(5, 11), { state: 'submitted', inspectorId: 'inspector' }),
    turnover('sent back', at(5, 9), { state: 'needs_fixes' }),
    turnover('under way', at(6, 15), { state: 'in_progress' }),
    turnover('own', at(8, 11), { cleanerId: 'owner' }),
    turnover('approved', at(3, 11), { state: 'approved' }),
    turnover('cancelled', at(2, 11), { cancelledAt: at(1, 0) }),
    turnover('withdrawn', at(2, 11), { propertyId: 'sold', withdrawnAt: at(1, 0) }),
  ],
  turnoverItems: ['done', 'na', 'pending'].map((id) => ({
    id,
    status: id,
    turnoverId: 'under way',
  })),
  issues: [
    { id: 'leak', priority: 'high', createdAt: at(6, 0) },
    { id: 'gas', priority: 'urgent', status: 'in_progress', createdAt: at(5, 0) },
    { id: 'bulb', priority: 'medium' },
    { id: 'mended', priority: 'urgent', status: 'resolved' },
    { id: 'not ours', priority: 'urgent', propertyId: 'sold' },
  ].map((issue) => ({ propertyId: 'lisbon', ...issue })),
};

test('a host’s agenda is worst first, and lists a turnover once', async () => {
  const home = await homeOf(BUSY_DAY);
  assert.deepEqual(outline(home), [
    ['overdue', 'missed', 'missed and left'],
    ['issues', 'gas', 'leak'],
    ['toReassign', 'demoted', 'left'],
    ['toReview', 'handed in', 'inspected'],
    ['needsFixes', 'sent back'],
    ['today', 'under way'],
    ['later', 'own'],
  ]);
  const rowOf = (id) => home.agenda.flatMap(({ rows }) => rows).find((row) => row.id === id);
  assert.deepEqual(rowOf('under way').progress, { completed: 2, total: 3 });
  assert.deepEqual(
    ['missed and left', 'demoted', 'handed in'].map((id) => rowOf(id).vacant),
    [['cleanerId'], ['inspectorId'], []],
  );
});

test('a cleaner’s and an inspector’s agenda hold only their own turnovers', async () => {
  assert.deepEqual(outline(await homeOf(BUSY_DAY, { member: cleaner })), [
    ['overdue', 'missed'],
    ['needsFixes', 'sent back'],
    ['today', 'under way', 'demoted'],
    ['later', 'next week'],
  ]);
  assert.deepEqual(outline(await homeOf(BUSY_DAY, { member: inspector })), [
    ['toReview', 'inspected'],
  ]);
});

test('today ends at each property’s own midnight', async () => {
  const turnovers = ['lisbon', 'tokyo'].map((id) => turnover(id, at(6, 20), { propertyId: id }));
  const outlineAt = async (now) => outline(await homeOf({ turnovers }, { now }));
  assert.deepEqual(await outlineAt(at(5, 12)), []);
  assert.deepEqual(await outlineAt(at(6, 14)), [['today', 'lisbon']]);
  assert.deepEqual(await outlineAt(at(6, 15)), [['today', 'lisbon', 'tokyo']]);
});

test('a long section shows its first rows, and more when asked', async () => {
  const turnovers = times(7, (hour) => turnover(`${hour}`, at(5, hour)));
  const lengthWith = async (lengths) => {
    const [{ rows, hasMore }] = (await homeOf({ turnovers }, { lengths })).agenda;
    return [rows.length, hasMore];
  };
  assert.deepEqual(await lengthWith({}), [5, true]);
  assert.deepEqual(await lengthWith({ overdue: 7 }), [7, false]);
});

test('a property shows its earliest open turnover, or else its last', async () => {
  const approved = { propertyId: 'tokyo', state: 'approved' };
  const turnovers = [
    turnover('cancelled', at(2, 11), { cancelledAt: at(1, 0) }),
    turnover('missed', at(5, 11)),
    turnover('next week', at(13, 11)),
    turnover('older', at(1, 11), approved),
    turnover('last', at(3, 11), approved),
  ];
  const { rows } = await homeOf({ turnovers });
  assert.deepEqual(
    rows.map((row) => row.turnover.id),
    ['missed', 'last'],
  );
});

test('a search finds live properties by name or address, whatever the accents', async () => {
  const found = async (search) => (await homeOf({}, { search })).rows.map(({ id }) => id);
  assert.deepEqual(await found('etoi'), ['lisbon']);
  assert.deepEqual(await found('GINZA'), ['tokyo']);
  assert.deepEqual(await found('sold'), []);
});

test('a new plan keeps the last hour across a clock change, on the first free day', () => {
  const previous = { cleanerId: 'gone', inspectorId: 'inspector', dueAt: '2031-03-20T11:00:00Z' };
  const facts = { members, previous, timeZone: 'Europe/Lisbon', now: '2031-03-29T12:00:00.000Z' };
  assert.deepEqual(suggestPlan({ ...facts, scheduled: [] }), {
    cleanerId: 'cleaner',
    inspectorId: 'inspector',
    dueAt: '2031-03-30T10:00:00.000Z',
  });
  const scheduled = [{ dueAt: '2031-03-30T15:00:00Z' }];
  assert.equal(suggestPlan({ ...facts, scheduled }).dueAt, '2031-03-31T10:00:00.000Z');
});
