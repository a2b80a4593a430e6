import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { HOUR_MS, LIMITS } from '#core';
import {
  addMember,
  addPhoto,
  createChecklist,
  createClock,
  createTeam,
  drawPhoto,
  encodeUpload,
  listFiles,
  preparePhoto,
  refusalOf,
  scheduleTurnover,
  serverFor,
  sha256Of,
  signUp,
  submittedTurnover,
  until,
} from '../../../tests/support/index.js';

const setUp = async (t, options) => {
  const server = await serverFor(t, options);
  const team = await createTeam(server);
  const checklist = await createChecklist(team.owner, { references: false });
  const turnover = await scheduleTurnover(team, checklist);
  const target = { turnoverItemId: turnover.items[0].id };
  const record = async (bytes) => {
    const photo = await preparePhoto(team.cleaner, target);
    const sent = bytes ?? photo.bytes;
    await team.cleaner.perform('photo.add', { ...photo.payload, sha256: sha256Of(sent) });
    return { ...photo, bytes: sent };
  };
  const files = () => listFiles(server, 'photos');
  return { server, team, ...team, checklist, turnover, target, record, files };
};

test('the exact bytes come back, privately cacheable', async (t) => {
  const { owner, cleaner, record } = await setUp(t);
  const photo = await record();
  assert.deepEqual(refusalOf(await owner.download(photo.id)), [404, 'photo_not_arrived']);
  await cleaner.upload(photo);

  const { body, headers } = await owner.download(photo.id);
  assert.deepEqual(body, photo.bytes);
  assert.equal(headers.get('content-type'), 'image/jpeg');
  assert.match(headers.get('cache-control'), /^private, .*immutable/);
  const known = { 'if-none-match': headers.get('etag') };
  assert.equal((await owner.request('GET', `/photos/${photo.id}`, undefined, known)).status, 304);
});

test('retries, racing or late, get the first upload time; other bytes never land', async (t) => {
  const clock = createClock();
  const { cleaner, record, files } = await setUp(t, { now: clock.now });
  const photo = await record();
  const racing = await Promise.all([1, 2, 3, 4].map(() => cleaner.upload(photo)));
  clock.advance(HOUR_MS);
  for (const { body } of [...racing, await cleaner.upload(photo)]) {
    assert.deepEqual(body, racing[0].body);
  }
  const other = await cleaner.upload({ ...photo, bytes: await drawPhoto('other') });
  assert.deepEqual(refusalOf(other), [409, 'photo_mismatch']);
  assert.deepEqual((await cleaner.download(photo.id)).body, photo.bytes);
  assert.deepEqual(await files(), [racing[0].body.storagePath]);
});

const FILE_FIRST = ['file', 'capturedAt', 'id'];

const postInOrder = (client, photo, order) => {
  const form = new FormData();
  const parts = { ...photo, file: new File([photo.bytes], '../../escape.jpg') };
  for (const name of order) form.append(name, parts[name]);
  return client.request('POST', '/photos', form);
};

test('the form may come in any order, and the time in any offset', async (t) => {
  const { cleaner, target } = await setUp(t);
  const bytes = Buffer.concat([await drawPhoto(1)], LIMITS.photoBytes);
  for (const order of [FILE_FIRST, ['id', 'file', 'capturedAt'], ['capturedAt', 'file', 'id']]) {
    const capturedAt = '2026-03-01T10:00:00.000Z';
    const { id } = await addPhoto(cleaner, target, { bytes, capturedAt, upload: false });
    const photo = { id, bytes, capturedAt: '2026-03-01T11:00:00+01:00' };
    const tooLarge = { ...photo, bytes: Buffer.concat([bytes], bytes.length + 1) };
    assert.equal((await postInOrder(cleaner, tooLarge, order)).status, 413);
    assert.equal((await postInOrder(cleaner, photo, order)).status, 200);
    assert.ok((await cleaner.download(id)).body.equals(bytes));
  }
});

test('each bad upload is refused by name, and leaves no file', async (t) => {
  const { cleaner, target, record, files } = await setUp(t);
  const photo = await record();
  const padded = (size) => Buffer.concat([photo.bytes], size);
  const huge = Buffer.from(photo.bytes);
  // The frame header claims 60,000 by 60,000 pixels.
  huge.write('ea60ea60', huge.indexOf('ffc0', 'hex') + 5, 'hex');
  const cases = [
    [await preparePhoto(cleaner, target), 404, 'photo_unknown'],
    [{ ...photo, id: '../../database.sqlite' }, 400, 'invalid_input'],
    [{ ...photo, capturedAt: 'today' }, 400, 'invalid_input'],
    [{ ...photo, capturedAt: '2020-01-01T00:00:00Z' }, 409, 'photo_mismatch'],
    [{ ...photo, bytes: photo.bytes.subarray(0, -100) }, 409, 'photo_mismatch'],
    [{ ...photo, bytes: Buffer.alloc(0) }, 408, 'upload_incomplete'],
    [await record(Buffer.from('<script>alert(1)</script>')), 415, 'not_jpeg'],
    [await record(await sharp(photo.bytes).png().toBuffer()), 415, 'not_jpeg'],
    [await record(Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0])), 415, 'not_jpeg'],
    [await record(await drawPhoto(1, { width: 4097, height: 8 })), 413, 'photo_too_many_pixels'],
    [await record(huge), 413, 'photo_too_many_pixels'],
    [await record(padded(LIMITS.photoBytes + 1)), 413, 'photo_too_large'],
    [await record(padded(LIMITS.photoBytes * 2)), 413, 'photo_too_large'],
  ];
  for (const [upload, ...refusal] of cases) {
    assert.deepEqual(refusalOf(await cleaner.upload(upload)), refusal);
  }
  assert.deepEqual(await files(), []);
  assert.equal((await cleaner.upload(await record(padded(LIMITS.photoBytes)))).status, 200);
});

test('a form that is not a whole one is refused by name', async (t) => {
  const { cleaner, record, files } = await setUp(t);
  const photo = await record();
  const { body, headers } = await encodeUpload(photo);
  const post = async (...args) => refusalOf(await cleaner.request('POST', '/photos', ...args));
  const formOf = (...entries) => {
    const form = new FormData();
    for (const entry of entries) form.append(...entry);
    return form;
  };
  const file = ['file', new Blob([photo.bytes])];

  assert.deepEqual(await post(body.subarray(0, -200), headers), [408, 'upload_incomplete']);
  assert.deepEqual(await post({ id: photo.id }), [400, 'malformed_request']);
  const noBoundary = { 'content-type': 'multipart/form-data' };
  assert.deepEqual(await post(body, noBoundary), [400, 'malformed_request']);
  assert.deepEqual(await post(formOf(['id', photo.id])), [400, 'invalid_input']);
  assert.deepEqual(await post(formOf(['photo', file[1]])), [400, 'invalid_input']);
  assert.deepEqual(await post(formOf(file, file)), [400, 'malformed_request']);
  assert.deepEqual(await files(), []);
});

const startUpload = (client, headers) =>
  request(`${client.server.url}/photos`, {
    method: 'POST',
    agent: false,
    headers: { ...headers, authorization: `Bearer ${client.token}` },
  }).on('error', () => {});

test('a dropped connection keeps nothing, and the retry succeeds', async (t) => {
  const { cleaner, record, files } = await setUp(t);
  const photo = await record(await drawPhoto(1, 1600));
  const { body, headers } = await encodeUpload(photo);
  const upload = startUpload(cleaner, headers);
  upload.write(body.subarray(0, 100_000));
  await until(async () => (await files()).length === 1);
  upload.destroy();
  await until(async () => (await files()).length === 0);
  assert.equal((await cleaner.upload(photo)).status, 200);
});

test('an endless file is refused without waiting for its end', async (t) => {
  const { cleaner, record, files } = await setUp(t);
  const { body, headers } = await encodeUpload(await record());
  const upload = startUpload(cleaner, headers);
  upload.write(Buffer.concat([body.subarray(0, -100)], LIMITS.photoBytes + 100_000));
  const response = await new Promise((resolve) => upload.on('response', resolve));
  upload.destroy();
  assert.equal(response.statusCode, 413);
  assert.deepEqual(await files(), []);
});

test("someone else's upload is refused before its file is read", async (t) => {
  const { server, owner, record } = await setUp(t);
  const receive = t.mock.method(server.app.photoStore, 'receive');
  const photo = await record();
  const { body, headers } = await encodeUpload(photo);
  for (const [sender, status] of [
    [owner, 403],
    [await signUp(server), 404],
  ]) {
    const upload = startUpload(sender, headers);
    upload.write(body.subarray(0, -100));
    const [response] = await once(upload, 'response');
    upload.destroy();
    assert.equal(response.statusCode, status);
    assert.equal((await postInOrder(sender, photo, FILE_FIRST)).status, status);
  }
  assert.equal(receive.mock.callCount(), 0);
});

test('an upload records the size of its file, upright, and whether it decodes', async (t) => {
  const { owner, cleaner, record } = await setUp(t);
  const whole = await drawPhoto(1, 400);
  const progressive = await sharp(whole).jpeg({ progressive: true }).toBuffer();
  const noTables = Buffer.from(whole);
  // The marker of the quantisation table becomes that of a comment.
  noTables.write('fffe', noTables.indexOf('ffdb', 'hex'), 'hex');
  for (const [bytes, ...expected] of [
    [whole, 400, 300, false],
    [await sharp(whole).withMetadata({ orientation: 6 }).toBuffer(), 300, 400, false],
    [progressive, 400, 300, false],
    [Buffer.concat([whole, Buffer.from("a camera's trailer")]), 400, 300, false],
    [whole.subarray(0, -100), 400, 300, true],
    [progressive.subarray(0, -100), 400, 300, true],
    [Buffer.concat([whole.subarray(0, 5000)], whole.length), 400, 300, true],
    // Each twice, since a header is remembered.
    [noTables, 400, 300, true],
    [noTables, 400, 300, true],
    [whole, 400, 300, false],
  ]) {
    const photo = await record(bytes);
    assert.equal((await cleaner.upload(photo)).status, 200);
    const row = (await owner.sync()).photos.find(({ id }) => id === photo.id);
    assert.deepEqual([row.fileWidth, row.fileHeight, row.undecodable], expected);
    assert.deepEqual([row.width, row.height], [160, 120]);
  }
});

test('the author delivers even after reassignment, cancellation and removal', async (t) => {
  const { owner, cleaner, turnover, record } = await setUp(t);
  const photo = await record();
  const other = await addMember(owner, 'cleaner');
  await owner.performAll([
    ['turnover.reassign', { id: turnover.id, cleanerId: other.memberId }],
    ['turnover.cancel', { id: turnover.id }],
    ['member.remove', { id: cleaner.memberId }],
  ]);
  assert.deepEqual(refusalOf(await other.upload(photo)), [403, 'forbidden']);
  assert.equal((await cleaner.upload(photo)).status, 200);
  assert.deepEqual((await owner.download(photo.id)).body, photo.bytes);
  assert.deepEqual(refusalOf(await cleaner.download(photo.id)), [404, 'not_found']);
});

const previewShare = async (t, originals) => {
  const { server, team, owner, checklist } = await setUp(t);
  const photoFor = (_item, index) => originals[index];
  const { photos } = await submittedTurnover(team, checklist, { photoFor });
  const previews = await Promise.all(
    [...photos, ...photos].map(({ id }) => owner.download(id, 'thumb')),
  );
  assert.equal((await listFiles(server, 'previews')).length, photos.length);
  const bytesOf = (buffers) => Buffer.concat(buffers).length;
  return bytesOf(previews.map(({ body }) => body)) / (2 * bytesOf(originals));
};

test('previews are made once, and weigh a fifth or less', async (t) => {
  const share = await previewShare(t, [await drawPhoto(1, 1600), await drawPhoto(2, 1600)]);
  assert.ok(share <= 0.2, `previews weigh ${share} of the photos`);
});

const { PHOTO_SAMPLES } = process.env;

test('previews of real photos weigh a fifth or less', { skip: !PHOTO_SAMPLES }, async (t) => {
  const asTheAppDoes = (name) =>
    sharp(join(PHOTO_SAMPLES, 'rooms', name))
      .resize(LIMITS.photoLongEdge, LIMITS.photoLongEdge, { fit: 'inside' })
      .jpeg({ quality: LIMITS.photoQuality * 100 })
      .toBuffer();
  const originals = await Promise.all(['kitchen.jpg', 'bedroom.jpg'].map(asTheAppDoes));
  const share = await previewShare(t, originals);
  t.diagnostic(`previews weigh ${share.toFixed(3)} of the photos`);
  assert.ok(share <= 0.2);
});

test('a preview is upright', async (t) => {
  const { cleaner, record } = await setUp(t);
  const turned = sharp(await drawPhoto(1, 160)).withMetadata({ orientation: 6 });
  const photo = await record(await turned.toBuffer());
  await cleaner.upload(photo);
  const { body } = await cleaner.download(photo.id, 'thumb');
  const { width, height, orientation } = await sharp(body).metadata();
  assert.deepEqual([width, height, orientation], [120, 160, undefined]);
});
