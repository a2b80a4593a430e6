import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { commandLine, makeFolder } from '../../server/test/cli/command.js';
import {
  bodyOf,
  createChecklist,
  createReplica,
  createTeam,
  drawPhoto,
  listFiles,
} from '../support/index.js';
import { assertApplied, assertWholeFiles, prepareReport } from './support.js';

const KILLS = 100;
const SENDERS = 4;

const { serve } = commandLine();

const isCutOff = (error) => ['fetch failed', 'terminated'].includes(error.message);

const assertAcknowledged = (reports, rows) => {
  const issues = new Set(rows.issues.map((issue) => issue.id));
  const photos = new Map(rows.photos.map((photo) => [photo.id, photo]));
  for (const { id, photo, pushed, uploadedAt } of reports) {
    assert.equal(issues.has(id), photos.has(photo.id), 'half a push was stored');
    if (pushed) assert.ok(issues.has(id), 'an acknowledged push is gone');
    if (uploadedAt) assert.equal(photos.get(photo.id).uploadedAt, uploadedAt);
  }
};

test(`what the server acknowledged outlives ${KILLS} kills, and no half file does`, async (t) => {
  const server = { dataDir: makeFolder() };
  const start = async () => Object.assign(server, await serve(t, { DATA_DIR: server.dataDir }));
  await start();
  const { owner } = await createTeam(server, { roles: [] });
  const { propertyId } = await createChecklist(owner, { references: false });
  const pictures = await Promise.all([160, 800, 1600].map((size) => drawPhoto(size, size)));

  const reports = [];
  const unfinished = [];
  const cutOff = { pushes: 0, uploads: 0, files: 0 };

  const newReport = async () => {
    const bytes = pictures[reports.length % pictures.length];
    const report = await prepareReport(owner, propertyId, bytes);
    reports.push(report);
    return report;
  };

  // Like a phone, it sends again only what got no answer.
  const deliver = async (report, onAnswer = () => {}) => {
    if (!report.pushed) {
      assertApplied(await owner.push(report.ops), report.ops);
      report.pushed = true;
      onAnswer();
    }
    report.uploadedAt = bodyOf(await owner.upload(report.photo)).uploadedAt;
    onAnswer();
  };

  const sendUntilKilled = async (onAnswer) => {
    for (;;) {
      const report = unfinished.shift() ?? (await newReport());
      try {
        await deliver(report, onAnswer);
      } catch (error) {
        if (!isCutOff(error)) throw error;
        if (error.cause?.code !== 'ECONNREFUSED') cutOff[report.pushed ? 'uploads' : 'pushes'] += 1;
        return report;
      }
    }
  };

  const checked = new Set();
  for (let kill = 0; kill < KILLS; kill += 1) {
    // Counting answers, not time, lands the kill amid the work however slow the machine is.
    let answersLeft = 1 + (kill % 13);
    let ended;
    const onAnswer = () => {
      answersLeft -= 1;
      if (answersLeft === 0) ended = sleep(kill % 7).then(() => server.stop('SIGKILL'));
    };
    const senders = Array.from({ length: SENDERS }, () => sendUntilKilled(onAnswer));
    unfinished.push(...(await Promise.all(senders)));
    assert.ok(ended, 'the server died by itself');
    await ended;
    cutOff.files += (await listFiles(server, 'photos/.incoming')).length;

    await start();
    const rows = await owner.sync(createReplica());
    assertAcknowledged(reports, rows);
    await assertWholeFiles(server, rows.photos, checked);
  }

  for (const report of unfinished) await deliver(report);
  const rows = await owner.sync(createReplica());
  assertAcknowledged(reports, rows);
  assert.equal(rows.photos.filter((photo) => photo.uploadedAt).length, reports.length);
  await assertWholeFiles(server, rows.photos);

  await server.stop();
  const database = new Database(join(server.dataDir, 'database.sqlite'));
  t.after(() => database.close());
  assert.equal(database.pragma('integrity_check', { simple: true }), 'ok');

  for (const [kind, count] of Object.entries(cutOff)) assert.ok(count > 0, `no ${kind} were cut`);
  t.diagnostic(`${reports.length} photos; cut off: ${JSON.stringify(cutOff)}`);
});
