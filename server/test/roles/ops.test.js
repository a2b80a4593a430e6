import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { fields, OPS } from '#core';
import { readWorkspace, startTestServer } from '../../../tests/support/index.js';
import { createTwoTeams, PEOPLE } from './people.js';
import { TEAM_OPS } from './teamOps.js';
import { WORK_OPS } from './workOps.js';

const TABLE = [...TEAM_OPS, ...WORK_OPS];

let server, home, away;
before(async () => {
  server = await startTestServer();
  ({ home, away } = await createTwoTeams(server));
});
after(() => server.close());

const send = (client, { op, workspaceOf }, payload, { workspaceId }) =>
  client.attempt(op, payload, { workspaceId: workspaceOf?.(payload) ?? workspaceId });

const readBoth = () =>
  Promise.all([home, away].map(({ workspaceId }) => readWorkspace(server, workspaceId)));

const idFieldsOf = (payload) =>
  Object.keys(payload).filter((field) => fields.id.safeParse([payload[field]].flat()[0]).success);

test('the table has every op', () => {
  assert.deepEqual([...new Set(TABLE.map(({ op }) => op))].sort(), Object.keys(OPS).sort());
});

for (const row of TABLE) {
  test([row.op, row.of].filter(Boolean).join(', '), async () => {
    const allowed = PEOPLE.filter((who) => row.outcomes[who] === 'applied');
    const sender = allowed[0] ?? 'owner';
    const [ours, theirs] = [await row.payload(home), await row.payload(away)];
    // The rows that their op would create have to exist, for their ids to be taken.
    if (row.foreign.id === 'id_taken') {
      assert.equal(await send(away[sender], row, theirs, away), 'applied');
    }
    const untouched = await readBoth();

    const outcomes = {};
    for (const who of PEOPLE.filter((person) => !allowed.includes(person))) {
      outcomes[who] = await send(home[who], row, ours, home);
    }
    const foreign = {};
    for (const field of idFieldsOf(ours)) {
      foreign[field] = await send(home[sender], row, { ...ours, [field]: theirs[field] }, home);
    }
    assert.deepEqual(foreign, row.foreign);
    assert.notEqual(await send(home[sender], row, theirs, away), 'applied');
    assert.deepEqual(await readBoth(), untouched, 'A refused op changed a row.');

    for (const who of allowed) {
      const payload = who === sender ? ours : await row.payload(home);
      outcomes[who] = await send(home[who], row, payload, home);
      await row.undo?.(home, payload);
    }
    assert.deepEqual(outcomes, row.outcomes);
  });
}
