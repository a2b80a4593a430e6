// What the report and the ZIP say. The rules behind it are tested in core.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { sql } from 'kysely';
import { HOUR_MS } from '#core';
import { streamArchive } from '../../evidence/archive.js';
import { checkArchive } from '../../evidence/checkArchive.js';
import { turns } from '../../turns.js';
import {
  addMember,
  addPhoto,
  approvedTurnover,
  createChecklist,
  createTeam,
  drawPhoto,
  ON_POSTGRES,
  startTestServer,
  submittedTurnover,
} from '../../../tests/support/index.js';
import {
  damageStored,
  dossierOf,
  evidenceOf,
  filesOf,
  manifestIn,
  pack,
  raiseIssue,
  reportPages,
  storedPath,
} from './support.js';

const NOON = Date.parse('2027-01-06T12:00:00Z');
const hoursOn = (hours) => new Date(NOON + hours * HOUR_MS).toISOString();

let server, team, owner, cleaner, checklist;

before(async () => {
  server = await startTestServer({ now: () => NOON });
  team = await createTeam(server);
  ({ owner, cleaner } = team);
  checklist = await createChecklist(owner, { references: false });
});
after(() => server.close());

const approve = ({ id }, more) => owner.perform('turnover.approve', { id, round: 1, ...more });
const reportText = async (turnover) =>
  (await reportPages(server, turnover)).map((page) => page.text).join(' ');

test("page 1 gives the address and the server's times, and the timeline a moved due time", async () => {
  const home = { address: 'Rua Azul 1', addressNote: 'Door code 9911' };
  await owner.perform('property.save', { id: checklist.propertyId, ...home });
  const turnover = await submittedTurnover(team, checklist, { capturedAt: hoursOn(-20) });
  const plan = { id: turnover.id, dueAt: hoursOn(3), cleanerId: owner.memberId };
  await owner.perform('turnover.reassign', plan);
  await approve(turnover);

  const [{ text }] = await reportPages(server, turnover);
  assert.match(text, /Rua Azul 1.*Cleaned by Carla Reviewed by Olivia/);
  assert.match(
    text,
    /First photo Jan 5, 2027, 16:00.*Server first saw the work Jan 6, 2027, 12:00/,
  );
  const whole = await reportText(turnover);
  assert.match(whole, /moved the due time from Jan 6, 2027, 12:00:00 \S+ to Jan 6, 2027, 15:00/);
  assert.doesNotMatch(whole, /Door code/);
});

test('found and extra photos, a note and an issue are exported as they were sealed', async () => {
  const turnover = await submittedTurnover(team, checklist, { submit: false });
  const [{ id: turnoverItemId }] = turnover.items;
  const found = await addPhoto(cleaner, { turnoverItemId, purpose: 'found' });
  const extra = await addPhoto(cleaner, { turnoverItemId, purpose: 'extra', fromGallery: true });
  const issue = await raiseIssue(cleaner, turnover, { title: 'Broken lamp', note: 'In pieces' });
  await cleaner.performAll([
    ['turnoverItem.annotate', { id: turnoverItemId, note: 'Frayed' }],
    ['turnover.submit', { id: turnover.id, round: 1 }],
  ]);
  await approve(turnover);
  await owner.perform('issue.save', { id: issue.id, title: 'Lamp is fine', note: 'Closet code' });
  await addPhoto(owner, { issueId: issue.id });
  await raiseIssue(owner, turnover, { note: 'Closet code' });

  const files = await filesOf(owner, turnover);
  for (const [kind, { id, bytes }] of Object.entries({ found, extra })) {
    const entry = manifestIn(files).photos.find((photo) => photo.id === id);
    assert.deepEqual([entry.kind, entry.replaced, files.get(entry.file)], [kind, false, bytes]);
  }
  const [left, right] = (await reportPages(server, turnover))[1].photos;
  assert.deepEqual(
    [left.photo.id, right.photo.id, left.y],
    [found.id, turnover.photos[0].id, right.y],
  );
  const text = await reportText(turnover);
  assert.match(text, /Cleaner’s note: Frayed.*Picked .*From the gallery.*Broken lamp.*In pieces/);
  assert.doesNotMatch(text + files.get('manifest.json'), /Lamp is fine|Closet code/);
});

test('a photo that was damaged at the seal is not said never to have arrived', async () => {
  const turnover = await submittedTurnover(team, checklist);
  const { photo } = await raiseIssue(cleaner, turnover);
  await damageStored(server, photo);
  await evidenceOf(owner, turnover, 'verify');
  await approve(turnover, { withoutPhotoIds: [photo.id] });

  const sealed = await filesOf(owner, turnover);
  const { file, uploadedAt, neverArrived, damagedAtSeal } = manifestIn(sealed).photos.at(-1);
  assert.deepEqual(
    [file, uploadedAt, neverArrived, damagedAtSeal],
    [null, hoursOn(0), false, true],
  );
  assert.match(
    await reportText(turnover),
    /Sealed on.*It arrived, but the stored file was damaged/,
  );

  await writeFile(storedPath(server, photo), photo.bytes);
  const mended = await filesOf(owner, turnover);
  assert.deepEqual(mended.get('after-seal/0001-issue.jpg'), photo.bytes);
  assert.deepEqual((await checkArchive(await pack(server, mended))).failures, []);
  assert.equal((await evidenceOf(owner, turnover, 'verify')).intact, true);
});

test('a download is kept alive while its photos are being checked', async () => {
  const { id } = await approvedTurnover(team, checklist);
  let open;
  const archive = streamArchive(new Promise((resolve) => (open = resolve)), 'en', server.app);
  const chunks = [];
  archive.on('data', (chunk) => chunks.push(chunk));
  while (!Buffer.concat(chunks).includes('<<\n>>\nendobj')) await once(archive, 'data');

  open(dossierOf(server, { id }));
  await once(archive, 'end');
  const path = await pack(server, []);
  await writeFile(path, chunks);
  assert.deepEqual((await checkArchive(path)).failures, []);
});

test('a failure after the reply has begun cuts the download short', async () => {
  const { id } = await approvedTurnover(team, checklist);
  const cohost = await addMember(owner, 'cohost');
  let giveWay;
  turns.checks(
    [owner.user.id, team.workspaceId],
    () => new Promise((resolve) => (giveWay = resolve)),
  );
  const headers = { authorization: `Bearer ${cohost.token}` };
  const replies = await Promise.all(
    ['pdf', 'zip'].map((format) =>
      fetch(`${server.url}/turnovers/${id}/evidence.${format}`, { headers }),
    ),
  );
  await owner.perform('member.remove', { id: cohost.memberId });
  giveWay();
  for (const reply of replies) await assert.rejects(reply.arrayBuffer(), /terminated/);
});

// As if the first release had taken the uploads.
const forgetMeasures = async ({ id }) => {
  const { db } = server.app;
  await sql.raw(`drop trigger "photos_update_003" ${ON_POSTGRES ? 'on "photos"' : ''}`).execute(db);
  const unknown = { fileWidth: null, fileHeight: null, undecodable: 0 };
  await db.updateTable('photos').set(unknown).where('turnoverId', '=', id).execute();
};

for (const when of ['upload', 'export']) {
  test(`a false size and a cut-off file, found at the ${when}, are marked`, async () => {
    const cutOff = (await drawPhoto(when, 400)).subarray(0, 2000);
    const photoFor = (_, index) => (index === 1 ? cutOff : undefined);
    const turnover = await submittedTurnover(team, checklist, { submit: false, photoFor });
    const [{ id }] = turnover.items;
    const dot = await addPhoto(cleaner, { turnoverItemId: id, width: 1, height: 4096 });
    await cleaner.performAll([
      ['turnoverItem.complete', { id, photoId: dot.id }],
      ['turnover.submit', { id: turnover.id, round: 1 }],
    ]);
    if (when === 'export') await forgetMeasures(turnover);
    await approve(turnover);

    const [summary, { text, photos }] = await reportPages(server, turnover);
    assert.match(summary.text, /1 With a photo.*cannot be decoded, and do not count as photos: 1/);
    assert.match(text, /size of 1×4096 pixels.*Cannot be shown/);
    assert.ok(photos[0].width > 100 && photos[0].height > 100);
    const entry = manifestIn(await filesOf(owner, turnover)).photos.find((p) => p.id === dot.id);
    assert.deepEqual(
      [entry.width, entry.height, entry.notes],
      [1, 4096, when === 'upload' ? ['size_mismatch'] : []],
    );
  });
}
