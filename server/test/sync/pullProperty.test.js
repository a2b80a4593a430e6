import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { TABLE_NAMES } from '#core';
import {
  allowedRows,
  createClient,
  createClock,
  createReplica,
  drawPhoto,
  readWorkspace,
  signUp,
  startTestServer,
} from '../../../tests/support/index.js';
import { MOVES } from './randomHistory.js';

const RUNS = { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 10) };

const clock = createClock();
const pageSizes = { first: 3, later: 5 };
let server;
let accounts;
let jpeg;

before(async () => {
  server = await startTestServer({ now: clock.now, pageSizes });
  accounts = await Promise.all([0, 1, 2, 3].map(() => signUp(server)));
  jpeg = await drawPhoto(1, 16);
});
after(() => server.close());

const OFTEN = ['schedule', 'schedule', 'reassign', 'reassign', 'run', 'raiseIssue', 'editIssue'];
const dice = fc.array(fc.nat(59), { minLength: 6, maxLength: 6 });
const move = fc.record({
  name: fc.constantFrom(...Object.keys(MOVES), ...OFTEN, ...OFTEN, 'accept', 'setRole', 'review'),
  workspace: fc.constantFrom(0, 0, 0, 1),
  dice,
  // How many pages each device pulls afterwards.
  pages: fc.array(fc.constantFrom(0, 0, 0, 1, 1, 2, 99), { minLength: 4, maxLength: 4 }),
});
const history = fc.noBias(fc.array(move, { minLength: 40, maxLength: 40 }));

const readAll = (world) => Promise.all(world.workspaceIds.map((id) => readWorkspace(server, id)));

const play = async (world, { name, workspace, dice: rolls }) => {
  const rows = await readWorkspace(server, world.workspaceIds[workspace]);
  let turn = 0;
  await MOVES[name](world, rows, (list) => list[rolls[turn++ % rolls.length] % list.length]);
};

// Argon2 is slow, so runs share their accounts: each starts by ending their earlier memberships.
const createWorld = async () => {
  await server.app.db.updateTable('members').set({ userId: null, email: null }).execute();
  const clients = accounts.map(({ token, user, email }) =>
    Object.assign(createClient(server, { token, user, email }), { entitled: new Set() }),
  );
  const workspaceIds = [randomUUID(), randomUUID()];
  const world = { server, clock, clients, workspaceIds, jpeg, capturedAt: clients[0].time() };
  for (const [workspace, id] of workspaceIds.entries()) {
    const payload = { id, name: 'Stays', memberId: randomUUID() };
    await clients[workspace].attempt('workspace.create', payload, { workspaceId: id });
    for (const rolls of workspace === 0 ? [[1], [2], [3, 1]] : [[2, 1]]) {
      await play(world, { name: 'invite', workspace, dice: rolls });
      await play(world, { name: 'accept', workspace, dice: [0] });
    }
    await play(world, { name: 'addProperty', workspace, dice: [0] });
  }
  return world;
};

const idsIn = (rows) => TABLE_NAMES.flatMap((table) => rows[table].map((row) => row.id));

const pullChecked = async (client, allowed) => {
  const page = await client.pull({ since: client.replica.cursor });
  for (const table of TABLE_NAMES) {
    for (const row of page.records[table]) {
      assert.deepEqual(
        row,
        allowed[table].find(({ id }) => id === row.id),
      );
    }
    for (const id of page.removed[table]) {
      assert.ok(client.entitled.has(id), `removed names a ${table} row that was never allowed`);
    }
  }
  client.replica.apply(page);
  if (!page.more) assert.deepEqual(client.replica.rows(), allowed);
  return page.more;
};

const checkEveryDevice = async (world) => {
  const workspaces = await readAll(world);
  for (const client of world.clients) {
    const allowed = allowedRows(client.user, workspaces);
    assert.deepEqual(await client.sync(), allowed);
    assert.deepEqual(await client.sync(createReplica()), allowed);
  }
};

test('pulls add up to the visible rows, however pages and writes interleave', () =>
  fc.assert(
    fc.asyncProperty(history, async (moves) => {
      const world = await createWorld();
      for (const each of moves) {
        await play(world, each);
        const workspaces = await readAll(world);
        for (const [index, client] of world.clients.entries()) {
          const allowed = allowedRows(client.user, workspaces);
          // Only what was allowed at one of its pulls: access that came and went between them is not.
          if (each.pages[index] > 0) for (const id of idsIn(allowed)) client.entitled.add(id);
          // A turnover that they held may have followed its checklist since; those ids tell nothing.
          for (const item of workspaces.flatMap((all) => all.turnoverItems)) {
            if (client.entitled.has(item.turnoverId))
              client.entitled.add(item.id).add(item.referencePhotoIdSnapshot);
          }
          for (let left = each.pages[index]; left > 0; left -= 1) {
            if (!(await pullChecked(client, allowed))) break;
          }
        }
      }
      await checkEveryDevice(world);
    }),
    { ...RUNS, endOnFailure: true },
  ));

test('a device that pages while writers commit ends equal to a fresh pull', () =>
  fc.assert(
    fc.asyncProperty(history, async (moves) => {
      const world = await createWorld();
      let writing = true;
      const readers = world.clients.map(async (client) => {
        while (writing) client.replica.apply(await client.pull({ since: client.replica.cursor }));
      });
      const writers = [0, 1, 2].map(async () => {
        while (moves.length > 0) await play(world, moves.shift());
      });
      await Promise.all([Promise.all(writers).finally(() => (writing = false)), ...readers]);
      await checkEveryDevice(world);
    }),
    { ...RUNS, numRuns: Math.ceil(RUNS.numRuns / 3), endOnFailure: true },
  ));
