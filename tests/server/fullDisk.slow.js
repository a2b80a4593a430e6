import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { sql } from 'kysely';
import { commandLine, makeFolder } from '../../server/test/cli/command.js';
import {
  bodyOf,
  createChecklist,
  createReplica,
  createTeam,
  drawPhoto,
  listFiles,
  refusalOf,
  serverFor,
} from '../support/index.js';
import { assertApplied, assertWholeFiles, prepareReport } from './support.js';

const { serve } = commandLine();

const NEEDS_PRLIMIT = { skip: process.platform !== 'linux' };
const STORAGE_FULL = [507, 'storage_full'];
// SQLite reports a write past a process's limit as an I/O error, not as a full disk.
const IO_ERROR = [500, 'server_error'];

const setUp = async (server) => {
  const { owner } = await createTeam(server, { roles: [] });
  const { propertyId } = await createChecklist(owner, { references: false });
  return {
    owner,
    newReport: (bytes) => prepareReport(owner, propertyId, bytes),
    tryPush: (ops) => owner.request('POST', '/sync/push', { sentAt: owner.time(), ops }),
    stored: () => owner.sync(createReplica()),
  };
};

/** The real process. After `limitFiles(bytes)` it can write nothing past that point of any file. */
const startLimited = async (t) => {
  const server = { dataDir: makeFolder() };
  const start = async () => Object.assign(server, await serve(t, { DATA_DIR: server.dataDir }));
  await start();
  return {
    server,
    limitFiles: (bytes) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]),
    killAndRestart: () => server.stop('SIGKILL').then(start),
    ...(await setUp(server)),
  };
};

test('a push that cannot be written fails, and succeeds later', NEEDS_PRLIMIT, async (t) => {
  const { owner, newReport, tryPush, stored, limitFiles, killAndRestart } = await startLimited(t);
  const { id, ops } = await newReport();
  const before = await stored();

  limitFiles(0);
  assert.deepEqual(refusalOf(await tryPush(ops)), IO_ERROR);
  assert.deepEqual(await stored(), before);

  limitFiles('unlimited');
  assertApplied(await owner.push(ops), ops);
  await killAndRestart();
  assert.equal((await stored()).issues[0].id, id);
});

// A small photo fits under the limit, which the database's log has long passed.
for (const [what, size, refusal, filesLeft] of [
  ['bytes do', 1600, STORAGE_FULL, 0],
  ['record does', 160, IO_ERROR, 1],
]) {
  test(`an upload whose ${what} not fit fails, and succeeds later`, NEEDS_PRLIMIT, async (t) => {
    const { server, owner, newReport, stored, limitFiles, killAndRestart } = await startLimited(t);
    const { ops, photo } = await newReport(await drawPhoto(what, size));
    assertApplied(await owner.push(ops), ops);
    const before = await stored();

    limitFiles(32 * 1024);
    assert.deepEqual(refusalOf(await owner.upload(photo)), refusal);
    assert.deepEqual(await stored(), before);
    assert.equal((await listFiles(server, 'photos')).length, filesLeft);
    await assertWholeFiles(server, before.photos);

    limitFiles('unlimited');
    const { uploadedAt } = bodyOf(await owner.upload(photo));
    await killAndRestart();
    assert.equal((await stored()).photos[0].uploadedAt, uploadedAt);
    assert.deepEqual((await owner.download(photo.id)).body, photo.bytes);
  });
}

test('a full database is named as such, wherever in a push it runs out', async (t) => {
  const server = await serverFor(t, { dataDir: makeFolder() });
  const { newReport, tryPush, stored } = await setUp(server);
  const reports = await Promise.all(Array.from({ length: 40 }, () => newReport()));
  const ops = reports.flatMap((report) => report.ops);
  const before = await stored();

  const { rows } = await sql`pragma page_count`.execute(server.app.db);
  const usedPages = rows[0].page_count;
  for (let pages = usedPages; ; pages += 1) {
    await sql`pragma max_page_count = ${sql.lit(pages)}`.execute(server.app.db);
    const reply = await tryPush(ops);
    if (reply.status === 200) {
      assert.ok(pages > usedPages);
      assertApplied(reply.body, ops);
      break;
    }
    assert.deepEqual(refusalOf(reply), STORAGE_FULL);
    assert.deepEqual(await stored(), before);
  }
  assert.equal((await stored()).issues.length, reports.length);
});
