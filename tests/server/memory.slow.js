import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import sharp from 'sharp';
import { LIMITS } from '#core';
import { commandLine, makeFolder } from '../../server/test/cli/command.js';
import {
  createChecklist,
  createTeam,
  drawPhoto,
  peakMegabytes,
  refusalOf,
  times,
} from '../support/index.js';
import { assertApplied, prepareReport } from './support.js';

const MOST_MEGABYTES = 400;

/** Runs `work(team)` against a process of its own, which has to stay small meanwhile. */
const testMemory = (what, work) =>
  test(`memory stays bounded for ${what}`, { skip: process.platform !== 'linux' }, async (t) => {
    const server = await commandLine().serve(t, { DATA_DIR: makeFolder() });
    await work(await createTeam(server));
    const peak = Math.round(await peakMegabytes(server.pid));
    t.diagnostic(`${peak} MB`);
    assert.ok(peak < MOST_MEGABYTES, `The server took ${peak} MB`);
  });

function* endlessBody(opening) {
  yield opening;
  for (const spaces = Buffer.alloc(64 * 1024, ' '); ;) yield spaces;
}

/** Sends a body without a declared length until the server answers. */
const sendEndlessly = async ({ server, token }, path, type, opening) => {
  const headers = { authorization: `Bearer ${token}`, 'content-type': type };
  const sending = request(server.url + path, { method: 'POST', headers });
  Readable.from(endlessBody(opening)).pipe(sending);
  const [response] = await once(sending, 'response');
  const body = await json(response);
  sending.destroy();
  return { status: response.statusCode, body };
};

testMemory('a push that writes 50,000 rows, and their pull', async ({ owner, cleaner }) => {
  const instruction = 'é'.repeat(LIMITS.instructionMax);
  const items = times(LIMITS.checklistItems, (index) => ({ title: `Item ${index}`, instruction }));
  const { propertyId } = await createChecklist(owner, {
    rooms: { Hall: items },
    references: false,
  });
  const turnover = { propertyId, cleanerId: cleaner.memberId, dueAt: owner.time() };
  const ops = times(100, () => owner.op('turnover.create', { id: randomUUID(), ...turnover }));
  assertApplied(await owner.push(ops), ops);

  let copies = 0;
  for (let page = { more: true }; page.more;) {
    page = await cleaner.pull({ since: page.cursor });
    copies += page.records.turnoverItems.length;
  }
  assert.equal(copies, ops.length * LIMITS.checklistItems);
});

testMemory('uploads that never end', async ({ owner }) => {
  const opening = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
  const send = () => sendEndlessly(owner, '/photos', 'multipart/form-data; boundary=x', opening);
  for (const reply of await Promise.all(times(200, send))) {
    assert.deepEqual(refusalOf(reply), [413, 'photo_too_large']);
  }
});

testMemory('pushes of too many ops', async ({ owner }) => {
  const ops = times(10_000, () => owner.op('room.delete', {}));
  const send = () => owner.request('POST', '/sync/push', { sentAt: owner.time(), ops });
  for (const reply of await Promise.all(times(200, send))) {
    assert.deepEqual(refusalOf(reply), [413, 'too_many_ops']);
  }
});

testMemory('the largest photos and their previews', async ({ owner }) => {
  const { propertyId } = await createChecklist(owner, { references: false });
  const drawn = await drawPhoto(1, { width: LIMITS.photoPixels, height: LIMITS.photoPixels });
  // A progressive JPEG can only be decoded whole.
  const jpeg = await sharp(drawn)
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toBuffer();
  const bytes = Buffer.concat([jpeg], LIMITS.photoBytes);
  const reports = await Promise.all(times(20, () => prepareReport(owner, propertyId, bytes)));
  await Promise.all(
    reports.map(async ({ ops, photo }) => {
      assertApplied(await owner.push(ops), ops);
      assert.equal((await owner.upload(photo)).status, 200);
      assert.equal((await owner.download(photo.id, 'thumb')).status, 200);
    }),
  );
});
