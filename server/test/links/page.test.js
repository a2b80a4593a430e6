import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '#core';
import * as story from '../../../tests/support/index.js';
import { damageStored, raiseIssue, retake } from '../evidence/support.js';
import { pageAt, startWithLink, visit } from './support.js';

const { addPhoto, makeLink, refusalOf } = story;
const CODE = 'door 4711#';
const MARKUP = '<script>alert("x")</script>';

const downloadsOn = (page) => [...page.matchAll(/href="([^"]+)" download/g)].map(([, to]) => to);

test('a link gives results, found and extra photos, and no note, issue or other photo', async (t) => {
  const server = await story.serverFor(t, { publicUrl: 'https://clean.example.com' });
  const team = await story.createTeam(server, { name: `Stays ${MARKUP}` });
  const { owner, cleaner } = team;
  const checklist = await story.createChecklist(owner, {
    name: MARKUP,
    rooms: { [MARKUP]: [{ title: `"><b>Lockbox`, instruction: CODE }, 'Mirror', 'Sink'] },
  });
  const { propertyId } = checklist;
  await owner.perform('property.save', { id: propertyId, address: 'Rua 1', addressNote: CODE });
  const other = await story.approvedTurnover(team, checklist);
  const turnover = await story.scheduleTurnover(team, checklist);
  await story.runTurnover(cleaner, turnover, { submit: false });
  const { id, items, photos } = turnover;
  const shoot = (purpose, options) =>
    addPhoto(cleaner, { turnoverItemId: items[0].id, purpose }, options);
  const [found, extra] = [await shoot('found'), await shoot('extra')];
  const late = await shoot('extra', { upload: false });
  const retaken = await retake(cleaner, items[0]);
  const issue = await raiseIssue(cleaner, turnover, { title: CODE, note: CODE });
  await cleaner.performAll([
    ['turnoverItem.annotate', { id: items[0].id, note: CODE }],
    ['turnoverItem.skip', { id: items[1].id, naReason: CODE }],
    ['turnover.submit', { id, round: 1 }],
  ]);
  await owner.performAll([
    ['turnoverItem.review', { id: items[2].id, verdict: 'flagged', note: CODE }],
    ['turnover.approve', { id, round: 1, withoutPhotoIds: [late.id] }],
  ]);
  await story.uploadAll(cleaner, [late]);
  const { path } = await makeLink(owner, turnover);

  const page = await pageAt(server, path);
  assert.doesNotMatch(page, /4711#|<script|<b>|\.zip/);
  for (const text of ['&lt;script&gt;', 'Rua 1', 'Carla', 'Flagged', 'N/A', 'Never arrived']) {
    assert.ok(page.includes(text), text);
  }
  assert.match(page, /Sealed on.*signature is valid/s);
  assert.match(page, /Issued by.*Stays.*https:\/\/clean\.example\.com\/evidence-key/s);

  const shown = [found, retaken, extra, photos[2]];
  const pathOf = (photo) => `${path}/photos/${photo.id}`;
  assert.deepEqual(downloadsOn(page), shown.map(pathOf));
  for (const photo of shown) {
    assert.deepEqual((await visit(server, pathOf(photo))).body, photo.bytes);
    assert.ok(page.includes(photo.payload.sha256));
    assert.equal((await visit(server, `${pathOf(photo)}?size=thumb`)).status, 200);
  }
  const hidden = [photos[0], photos[1], late, issue.photo, items[0].reference, other.photos[0]];
  for (const photo of hidden) {
    assert.deepEqual(refusalOf(await visit(server, pathOf(photo))), [404, 'not_found']);
  }
  const asToken = { authorization: `Bearer ${path.split('/').at(-1)}` };
  assert.equal((await visit(server, `/photos/${found.id}`, asToken)).status, 401);
});

test('the page is in each language, and is neither indexed, cached nor logged', async (t) => {
  const lines = [];
  const logger = { stream: { write: (line) => lines.push(line) } };
  const { server, link, turnover } = await startWithLink(t, { logger });
  for (const language of LANGUAGES) {
    const page = await pageAt(server, link.path, { 'accept-language': language });
    assert.ok(page.includes(`<html lang="${language}">`));
    assert.doesNotMatch(page, />\s*(link|trail|check|issuer)\.\w|{{|undefined/);
  }
  assert.match(await pageAt(server, `${link.path}?lang=de`), /Original herunterladen/);
  assert.match(await pageAt(server, `${link.path}?lang=pt-BR`), /<html lang="pt">/);
  const refused = await pageAt(server, `${link.path}?lang=%22%3E`, { accept: 'text/html' });
  assert.match(refused, /<html lang="en">.*This cannot be shown/s);

  const photo = `${link.path}/photos/${turnover.photos[0].id}`;
  for (const path of [link.path, photo, `${link.path}0`]) {
    const { headers } = await visit(server, path);
    assert.match(headers.get('x-robots-tag'), /noindex/);
    assert.match(headers.get('content-security-policy'), /default-src 'none'/);
    assert.equal(headers.get('referrer-policy'), 'no-referrer');
    assert.equal(headers.get('cache-control'), 'no-store');
  }
  await damageStored(server, turnover.photos[0]);
  await visit(server, photo);
  await visit(server, `${link.path}/other`);
  assert.match(lines.join(), /\/shared\/:token/);
  assert.ok(!lines.join().includes(link.token));
});

test('a damaged photo is not served, and the page says that the seal does not hold', async (t) => {
  const { server, link, turnover } = await startWithLink(t);
  const [damaged, sound] = turnover.photos.map(({ id }) => `${link.path}/photos/${id}`);
  await damageStored(server, turnover.photos[0]);
  for (const path of [damaged, `${damaged}?size=thumb`]) {
    assert.deepEqual(refusalOf(await visit(server, path)), [500, 'photo_damaged']);
  }
  const page = await pageAt(server, link.path);
  assert.match(page, /Does not match its seal.*has changed since it was uploaded/s);
  assert.doesNotMatch(page, /signature is valid/);
  assert.deepEqual(downloadsOn(page), [sound]);
});
