import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { DAY_MS, LANGUAGES } from '#core';
import * as story from '../../../tests/support/index.js';
import { readRows } from '../../db/rows.js';
import { layOutCaption, needPicture } from '../../evidence/caption.js';
import { openDossier } from '../../evidence/dossier.js';
import { damageStored, evidenceOf, fetchEvidence } from './support.js';

const { approvedTurnover, createChecklist, drawPhoto, refusalOf } = story;
const ISSUER = { workspace: 'Stays', product: 'App', keyUrl: 'https://example.com/evidence-key' };

let server, team;
before(async () => {
  server = await story.startTestServer();
  team = await story.createTeam(server);
});
after(() => server.close());

const pathOf = (photo) => `captioned.jpg?photo=${photo.id}`;

const captionOf = async ({ id, photos }, language) => {
  const [turnover] = await readRows(server.app.db, 'turnovers', 'id', [id]);
  const dossier = await openDossier(server.app, turnover);
  const photo = needPicture(dossier, photos[0].id);
  const { marks } = layOutCaption({ ...dossier, photo, issuer: ISSUER }, language);
  return marks.map((mark) => mark.text).join(' ');
};

test('the caption has the place, times, author, notes, hash and issuer, in each language', async () => {
  const checklist = await createChecklist(team.owner, { name: '海の家 <b>' });
  const capturedAt = new Date(Date.now() - 2 * DAY_MS).toISOString();
  const turnover = await story.submittedTurnover(team, checklist, { capturedAt });
  assert.match(await captionOf(turnover, 'en'), /Not sealed/);
  await team.owner.perform('turnover.approve', { id: turnover.id, round: 1 });

  const caption = await captionOf(turnover, 'en');
  const hash = turnover.photos[0].payload.sha256.slice(0, 16);
  assert.match(caption, /^海の家 <b> › Bathroom › Towels folded/);
  assert.match(caption, /Captured .* UTC.* Uploaded .* UTC.* Taken by Carla/);
  for (const text of ['captured offline', hash, 'Stays', ISSUER.keyUrl]) {
    assert.ok(caption.includes(text), text);
  }
  assert.doesNotMatch(caption, /Not sealed/);
  const all = await Promise.all(LANGUAGES.map((language) => captionOf(turnover, language)));
  assert.equal(new Set(all).size, LANGUAGES.length);
  assert.doesNotMatch(all.join(), /□|trail\.|captioned|{{/);
});

test('the strip goes below the whole picture, and draws each letter', async () => {
  const bytes = await drawPhoto('room', { width: 1200, height: 1600 });
  const strips = [];
  for (const name of ['海', '山', '</svg>&"']) {
    const checklist = await createChecklist(team.owner, { name, rooms: { Hall: ['Mat'] } });
    const turnover = await approvedTurnover(team, checklist, { photoFor: () => bytes });
    const copy = await evidenceOf(team.cleaner, turnover, pathOf(turnover.photos[0]));
    const pixels = (top, width, height) => sharp(copy).extract({ left: 0, top, width, height });
    const small = (image) => image.resize(12, 16).raw().toBuffer();
    const [shown, original] = [await small(pixels(0, 1200, 1600)), await small(sharp(bytes))];
    assert.ok(shown.every((value, index) => Math.abs(value - original[index]) < 8));
    strips.push(story.sha256Of(await pixels(1616, 56, 56).raw().toBuffer()));
  }
  assert.equal(new Set(strips).size, 3, 'A first letter was drawn as a box, or not at all.');
});

test('only a sound photo of that turnover gets a caption', async () => {
  const checklist = await createChecklist(team.owner);
  const other = await approvedTurnover(team, checklist);
  const waiting = await story.submittedTurnover(team, checklist, { upload: false });
  const refusalFor = async (turnover, photo) =>
    refusalOf(await fetchEvidence(team.owner, turnover, pathOf(photo)));
  assert.deepEqual(await refusalFor(waiting, other.photos[0]), [404, 'not_found']);
  assert.deepEqual(await refusalFor(waiting, waiting.photos[0]), [404, 'photo_not_arrived']);
  await damageStored(server, other.photos[1]);
  assert.deepEqual(await refusalFor(other, other.photos[1]), [500, 'photo_damaged']);
  assert.match(await captionOf(other, 'en'), /Does not match its seal/);
});

test('a photo that arrived after the seal gets a caption that says so', async () => {
  const turnover = await story.submittedTurnover(team, await createChecklist(team.owner));
  const { id, items } = turnover;
  const about = { turnoverItemId: items[0].id, purpose: 'extra' };
  const late = await story.addPhoto(team.cleaner, about, { upload: false });
  await team.owner.perform('turnover.approve', { id, round: 1, withoutPhotoIds: [late.id] });
  story.bodyOf(await team.cleaner.upload(late));
  assert.match(await captionOf({ id, photos: [late] }, 'en'), /Extra photo · Not sealed/);
});
