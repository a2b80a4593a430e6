import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import { rm } from 'node:fs/promises';
import { get } from 'node:http';
import { syncBuiltinESMExports } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { LANGUAGES } from '#core';
import { streamArchive } from '../../evidence/archive.js';
import {
  approvedTurnover,
  createChecklist,
  createTeam,
  drawPhoto,
  runTurnover,
  scheduleTurnover,
  startTestServer,
  submittedTurnover,
} from '../../../tests/support/index.js';
import {
  assertInsideMargins,
  cycle,
  damageStored,
  dossierOf,
  evidenceOf,
  filesOf,
  pageCount,
  raiseIssue,
  reportPages,
  retake,
  samplePhotos,
  secondRound,
  staticPhoto,
  storedPath,
} from './support.js';

const { PHOTO_SAMPLES } = process.env;
const LONG_TITLE =
  'Duschkabinenglasabtrennung streifenfrei poliert, Abflusssieb von Haaren befreit';

let server, team;

before(async () => {
  server = await startTestServer();
  const accounts = { cleaner: { displayName: 'Łucja Żółć' }, owner: { displayName: 'Ștefan' } };
  team = await createTeam(server, { accounts });
});
after(() => server.close());

/** 40 items with references, 10 retakes, an issue, and a second round for `redone` of them. */
const fullTurnover = async (photoFor, redone) => {
  const titles = Array.from({ length: 8 }, (_, index) => (index % 2 ? LONG_TITLE : 'Bett gemacht'));
  const names = ['Bad', 'Küche', 'Flur', 'Wohnzimmer', 'Schlafzimmer im Obergeschoss'];
  const rooms = Object.fromEntries(names.map((name) => [name, titles]));
  const checklist = await createChecklist(team.owner, { rooms, photoFor });
  const turnover = await scheduleTurnover(team, checklist);
  const { id, items } = await runTurnover(team.cleaner, turnover, { submit: false, photoFor });
  for (const item of items.slice(0, 10)) await retake(team.cleaner, item, { bytes: photoFor() });
  await raiseIssue(team.cleaner, turnover, {}, { bytes: photoFor() });
  await team.cleaner.perform('turnover.submit', { id, round: 1 });
  await secondRound(team, turnover, items.slice(0, redone), { photoFor });
  await team.owner.perform('turnover.approve', { id, round: 2 });
  return turnover;
};

const assertFitsDispute = async (turnover, { photos, longEdge }) => {
  const pdf = await evidenceOf(team.owner, turnover, 'evidence.pdf?lang=de');
  assert.ok(pdf.length <= 4_500_000, `${pdf.length} bytes`);
  assert.ok(pageCount(pdf) <= 19, `${pageCount(pdf)} pages`);
  assert.equal(pdf.toString('latin1').match(/\/DCTDecode/g).length, photos);
  for (const language of LANGUAGES) {
    const pages = await reportPages(server, turnover, language);
    assert.ok(pages.length <= 19, `${pages.length} pages in ${language}`);
    assertInsideMargins(pages);
    const results = pages
      .flatMap((page) => page.photos)
      .filter(({ photo }) => photo.kind === 'item' && !photo.replaced);
    assert.equal(results.length, 40);
    for (const { width, height } of results) assert.ok(Math.max(width, height) >= longEdge);
  }
};

test('40 items of pure noise, all redone, still fit a card dispute', async () => {
  const photoFor = cycle([await staticPhoto(480, 360), await staticPhoto(360, 480)]);
  await assertFitsDispute(await fullTurnover(photoFor, 40), { photos: 131, longEdge: 130 });
});

test('40 items of real photos fit a card dispute', { skip: !PHOTO_SAMPLES }, async () => {
  const jpegs = await samplePhotos();
  await assertFitsDispute(await fullTurnover(cycle(jpegs), 5), { photos: 96, longEdge: 200 });
});

test('the longest and least drawable text stays on the page', async () => {
  const titles = ['W'.repeat(80), '浴室のタオル 🧺 ✅', 'غرفة 12 (النوم) and חדר', '\u200b\u202e.'];
  const checklist = await createChecklist(team.owner, {
    name: '‱'.repeat(80),
    rooms: { ['Ж'.repeat(80)]: titles },
  });
  const turnover = await submittedTurnover(team, checklist, { submit: false });
  const note = '‱'.repeat(2000);
  await raiseIssue(team.cleaner, turnover, { note });
  await team.cleaner.performAll([
    ['turnoverItem.annotate', { id: turnover.items[0].id, note }],
    ['turnover.submit', { id: turnover.id, round: 1 }],
  ]);
  const verdicts = [note, 'line\n'.repeat(400)].map((text, index) => [
    'turnoverItem.review',
    { id: turnover.items[index].id, verdict: 'flagged', note: text },
  ]);
  await team.owner.performAll([...verdicts, ['turnover.approve', { id: turnover.id, round: 1 }]]);

  const pages = await reportPages(server, turnover);
  assertInsideMargins(pages);
  assert.match(pages.map((page) => page.text).join(), /□ stands for a character/);
  assert.equal(pageCount(await evidenceOf(team.owner, turnover, 'evidence.pdf')), pages.length);
});

test('a sealed file that cannot be decoded costs the report only its picture', async () => {
  const cutOff = (await drawPhoto('cut', 400)).subarray(0, 2000);
  const checklist = await createChecklist(team.owner);
  const turnover = await approvedTurnover(team, checklist, { photoFor: () => cutOff });
  const files = await filesOf(team.owner, turnover);
  assert.equal(
    files
      .get('report.pdf')
      .toString('latin1')
      .match(/\/DCTDecode/g).length,
    2,
  );
  assert.deepEqual(files.get('photos/0002-bathroom-towels-folded.jpg'), cutOff);
});

test('a photo damaged during an export fails it, rather than passing as intact', async () => {
  const turnover = await approvedTurnover(team, await createChecklist(team.owner));
  const dossier = await dossierOf(server, turnover);
  const archive = () => buffer(streamArchive(Promise.resolve(dossier), 'en', server.app));
  await damageStored(server, turnover.photos[0]);
  await assert.rejects(archive(), /changed while it was being read/);
  await rm(storedPath(server, turnover.photos[0]));
  await assert.rejects(archive(), { code: 'ENOENT' });
});

test('the ZIP opens one photo at a time, and closes it when the reader hangs up', async (t) => {
  const small = await drawPhoto('heavy');
  // More in all than a connection's buffers can hold.
  const photoFor = cycle([Buffer.concat([small, Buffer.alloc(4_000_000)])]);
  const rooms = { Hall: Array.from({ length: 12 }, (_, index) => `Item ${index}`) };
  const checklist = await createChecklist(team.owner, { rooms, references: false });
  const { id } = await approvedTurnover(team, checklist, { photoFor });

  const url = `${server.url}/turnovers/${id}/evidence.zip`;
  const request = get(url, { headers: { authorization: `Bearer ${team.owner.token}` } });
  const [response] = await once(request, 'response');
  const { mock } = t.mock.method(fs, 'createReadStream');
  syncBuiltinESMExports();
  t.after(() => {
    mock.restore();
    syncBuiltinESMExports();
  });
  const stillOpen = () => mock.calls.filter(({ result }) => !result.destroyed);

  let received = 0;
  for await (const chunk of response) {
    received += chunk.length;
    assert.ok(stillOpen().length <= 1);
    if (received > 1_000_000) break;
  }
  while (stillOpen().length > 0) await sleep(10, null, { signal: t.signal });
  assert.ok(mock.callCount() > 0 && mock.callCount() < 12, `${mock.callCount()} photos opened`);
});
