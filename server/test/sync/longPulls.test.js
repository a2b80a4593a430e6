import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { sql } from 'kysely';
import { LIMITS } from '#core';
import {
  createChecklist,
  createReplica,
  createTeam,
  ON_POSTGRES,
  scheduleTurnover,
  startTestServer,
  startWaiting,
  times,
  until,
} from '../../../tests/support/index.js';
import { flushDeleted, readSnapshot } from '../../db/dialect.js';
import { openLongReader } from '../../db/longReader.js';
import { turns } from '../../turns.js';

const ISSUES = 1400;
const ON_SQLITE = { skip: ON_POSTGRES };

let server, team, checklist;
before(async () => {
  server = await startTestServer();
  team = await createTeam(server);
  await team.cleaner.sync();
  checklist = await createChecklist(team.owner, { references: false });
  const issue = {
    propertyId: checklist.propertyId,
    title: 'Long',
    note: '🛁'.repeat(LIMITS.noteMax),
  };
  for (let saved = 0; saved < ISSUES; saved += 200) {
    await team.owner.performAll(times(200, () => ['issue.save', { id: randomUUID(), ...issue }]));
  }
});
after(() => server.close());

test('a page of long rows ends at 10 MB, and the next one goes on from there', async () => {
  const { records, more } = await team.owner.pull();
  assert.equal(Math.round(Buffer.byteLength(JSON.stringify(records)) / 100_000), 100);
  assert.equal(more, true);
  assert.equal((await team.owner.sync(createReplica())).issues.length, ISSUES);
});

test('pulls that find nothing after a long search go on waiting without their turn', async (t) => {
  const { cleaner } = team;
  const { mock: waits } = t.mock.method(server.app.wakeUps, 'subscribe');
  const pulls = times(6, () => cleaner.pull({ since: cleaner.replica.cursor, wait: 50 }));
  await until(() => waits.callCount() === pulls.length);
  const { id } = await scheduleTurnover(team, checklist);
  for (const page of await Promise.all(pulls)) assert.equal(page.records.turnovers[0].id, id);
});

test("a large workspace's first pull waits its turn, while news of it does not", async () => {
  const { reply } = await startWaiting(team.cleaner);
  let first;
  await turns.longReads(['one'], () =>
    turns.longReads(['another'], async () => {
      first = team.owner.pull({ limit: 1 });
      await until(() => turns.longReads.isWanted([]));
      const { id } = await scheduleTurnover(team, checklist);
      assert.equal((await reply).body.records.turnovers[0].id, id);
    }),
  );
  assert.equal((await first).records.workspaces.length, 1);
});

test('a long read stops neither writes nor the flush of deleted rows', ON_SQLITE, async (t) => {
  const reader = await openLongReader(server.app.db);
  t.after(() => reader.destroy());
  await assert.rejects(sql`delete from "meta"`.execute(reader), { code: 'SQLITE_READONLY' });
  let flushed;
  await readSnapshot(reader, async (trx) => {
    const readNames = async () => (await sql`select "name" from "workspaces"`.execute(trx)).rows;
    const names = await readNames();
    flushed = flushDeleted(server.app.db);
    await team.owner.perform('workspace.save', { name: 'Meanwhile' });
    assert.deepEqual(await readNames(), names);
  });
  await flushed;
  assert.equal((await stat(join(server.dataDir, 'database.sqlite-wal'))).size, 0);
});
