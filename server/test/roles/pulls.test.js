import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { TABLE_NAMES } from '#core';
import {
  addPhoto,
  createChecklist,
  createReplica,
  scheduleTurnover,
  startTestServer,
  submittedTurnover,
} from '../../../tests/support/index.js';
import { raiseIssue } from './opTargets.js';
import { createTwoTeams, HOSTS, MEMBERS, PEOPLE } from './people.js';

/*
 * The expectations are written out, not computed from core's rules. The story:
 * - At Azul, `cleaner` has submitted "clean" to `inspector`, and reported "tap" on it.
 * - At Verde, `otherCleaner` has "next" ahead. "Moved" went from `cleaner` and `otherInspector` to
 *   `removed`.
 * - At Verde, the owner raised "roof" for `inspector`, and "boiler" for nobody.
 */
const CLEAN = {
  workspaces: ['home'],
  members: [...MEMBERS, 'removed'],
  properties: ['azul'],
  turnovers: ['clean'],
  turnoverItems: ['clean towels'],
  photos: ['towels reference', 'towels result', 'tap photo'],
  issues: ['tap'],
  events: ['clean created', 'clean opened', 'clean photo', 'clean submitted', 'clean photo'],
};

const EVERYTHING = {
  workspaces: ['home'],
  members: [...MEMBERS, 'removed', 'invitee'],
  properties: ['azul', 'verde'],
  rooms: ['bathroom', 'kitchen'],
  items: ['towels', 'sink'],
  turnovers: ['clean', 'next', 'moved'],
  turnoverItems: ['clean towels', 'next sink', 'moved sink'],
  photos: [...CLEAN.photos, 'sink reference', 'roof photo', 'boiler photo'],
  issues: ['tap', 'roof', 'boiler'],
  events: [...CLEAN.events, 'next created', 'moved created', 'moved reassigned'],
};

const HOLDS = {
  owner: { ...EVERYTHING, notifications: ['owner turnover_submitted clean'] },
  cohost: { ...EVERYTHING, notifications: ['cohost turnover_submitted clean'] },
  cleaner: {
    ...CLEAN,
    notifications: [
      'cleaner turnover_assigned clean',
      'cleaner turnover_assigned moved',
      'cleaner turnover_withdrawn moved',
    ],
  },
  inspector: {
    ...CLEAN,
    issues: ['tap', 'roof'],
    photos: [...CLEAN.photos, 'roof photo'],
    notifications: [
      'inspector turnover_assigned clean',
      'inspector turnover_submitted clean',
      'inspector issue_assigned roof',
    ],
  },
  otherCleaner: {
    workspaces: ['home'],
    members: CLEAN.members,
    properties: ['verde'],
    turnovers: ['next'],
    turnoverItems: ['next sink'],
    photos: ['sink reference'],
    events: ['next created'],
    notifications: ['otherCleaner turnover_assigned next'],
  },
  otherInspector: {
    workspaces: ['home'],
    members: CLEAN.members,
    notifications: [
      'otherInspector turnover_assigned moved',
      'otherInspector turnover_withdrawn moved',
    ],
  },
  removed: {},
  invitee: { workspaces: ['home'], members: ['invitee'] },
  stranger: {},
};

/** Whose private fields each person receives. */
const readsOf = (who) => {
  const own = MEMBERS.includes(who) ? [who] : [];
  if (HOSTS.includes(who)) {
    const userId = [...MEMBERS, 'removed'];
    return { email: [...MEMBERS, 'invitee'], userId, inviteCode: ['invitee'], pushToken: own };
  }
  return { email: who === 'invitee' ? [who] : own, userId: own, inviteCode: [], pushToken: own };
};

const names = new Map();
const name = (rows) => Object.entries(rows).forEach(([label, id]) => names.set(id, label));

const tellStory = async (team) => {
  const { owner, cleaner, inspector, otherCleaner, otherInspector, removed, checklist } = team;
  const verde = await createChecklist(owner, { name: 'Verde', rooms: { Kitchen: ['Sink'] } });
  const clean = await submittedTurnover(team, checklist);
  const next = await scheduleTurnover({ owner, cleaner: otherCleaner }, verde);
  const moved = await scheduleTurnover({ owner, cleaner, inspector: otherInspector }, verde);
  const tap = await raiseIssue(cleaner, clean, { turnoverId: clean.id });
  const roof = await raiseIssue(owner, verde, { assigneeId: inspector.memberId });
  const boiler = await raiseIssue(owner, verde);
  for (const who of MEMBERS) await team[who].perform('member.savePreferences', { pushToken: who });
  // These devices hold rows that they are about to lose.
  for (const client of [cleaner, otherInspector, removed]) await client.sync();
  const handedOver = { id: moved.id, cleanerId: removed.memberId, inspectorId: null };
  await owner.perform('turnover.reassign', handedOver);

  name(
    Object.fromEntries([...MEMBERS, 'removed', 'invitee'].map((who) => [who, team[who].memberId])),
  );
  name({
    azul: checklist.propertyId,
    bathroom: checklist.rooms[0].id,
    towels: checklist.items[0].id,
  });
  name({ verde: verde.propertyId, kitchen: verde.rooms[0].id, sink: verde.items[0].id });
  name({ clean: clean.id, next: next.id, moved: moved.id, tap, roof, boiler });
  name({
    'towels reference': checklist.items[0].reference.id,
    'sink reference': verde.items[0].reference.id,
    'towels result': clean.photos[0].id,
    'tap photo': (await addPhoto(cleaner, { issueId: tap })).id,
    'roof photo': (await addPhoto(owner, { issueId: roof })).id,
    'boiler photo': (await addPhoto(owner, { issueId: boiler })).id,
  });
};

const LABELS = {
  turnoverItems: (row) => [row.turnoverId, row.itemId],
  events: (row) => [row.turnoverId, row.type],
  notifications: (row) => [row.memberId, row.type, row.targetId],
};
const labelOf = (table, row) =>
  (LABELS[table]?.(row) ?? [row.id]).map((part) => names.get(part) ?? part).join(' ');

const mapKeys = (keys, valueOf) => Object.fromEntries(keys.map((key) => [key, valueOf(key)]));
const sorted = (lists, keys = Object.keys(lists)) =>
  mapKeys(keys, (key) => (lists[key] ?? []).toSorted());

let server, home, away;
before(async () => {
  server = await startTestServer();
  ({ home, away } = await createTwoTeams(server, tellStory));
  name({ home: home.workspaceId });
});
after(() => server.close());

for (const who of PEOPLE) {
  test(`what the pull of ${who} holds`, async () => {
    const fresh = await home[who].sync(createReplica());
    assert.deepEqual(await home[who].sync(), fresh, 'A device that pulled earlier differs.');
    const isOwnAway = (row) => who === 'stranger' && row.workspaceId === away.workspaceId;
    const rows = mapKeys(TABLE_NAMES, (table) => fresh[table].filter((row) => !isOwnAway(row)));
    const all = Object.values(rows).flat();

    const held = mapKeys(TABLE_NAMES, (table) => rows[table].map((row) => labelOf(table, row)));
    assert.deepEqual(sorted(held), sorted(HOLDS[who], TABLE_NAMES));
    assert.ok(all.every((row) => row.workspaceId === home.workspaceId && !('fieldClocks' in row)));

    const reads = readsOf(who);
    const filled = mapKeys(Object.keys(reads), (field) =>
      rows.members.filter((row) => row[field]).map((row) => names.get(row.id)),
    );
    assert.deepEqual(sorted(filled), sorted(reads));
    assert.equal(Boolean(rows.workspaces[0]?.ownerId), MEMBERS.includes(who));
  });
}
