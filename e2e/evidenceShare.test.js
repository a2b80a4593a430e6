import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { after, before, test } from 'node:test';
import exifr from 'exifr';
import sharp from 'sharp';
import { checkArchive } from '../server/evidence/checkArchive.js';
import { raiseIssue } from '../server/test/evidence/support.js';
import {
  addPhoto,
  approvedTurnover,
  scheduleTurnover,
  sha256Of,
  submittedTurnover,
} from '../tests/support/index.js';
import {
  button,
  card,
  openAs,
  roomPhoto,
  sees,
  serverRow,
  setUpProperty,
  shootAndFinish,
  showsImages,
} from './reviewSupport.js';
import { checkScreen, startWorld } from './support/index.js';

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const download = async (page, control) => {
  const [file] = await Promise.all([page.waitForEvent('download'), control.click()]);
  const path = await file.path();
  return { name: file.suggestedFilename(), path, bytes: await readFile(path) };
};

test('a photo from the app’s camera, the report and the full set are downloaded', async (t) => {
  const { team, checklist } = await setUpProperty(world, {
    timezone: 'UTC',
    rooms: { Bathroom: ['Towels folded'] },
  });
  const { id } = await scheduleTurnover(team, checklist);
  const cleaner = await openAs(t, world, team.cleaner, `/run/${id}`, {
    geolocation: { latitude: 38.7, longitude: -9.1 },
  });
  await shootAndFinish(cleaner.page);
  const stored = await serverRow(team.owner, 'photos', (row) => row.turnoverId && row.uploadedAt);
  await team.owner.perform('turnover.approve', { id, round: 1 });
  const { page } = await openAs(t, world, team.owner, `/evidence/${id}`);
  const [day, clock] = stored.capturedAt.split(/[T.]/);

  const shot = card(page, 'Turnover photo: Towels folded');
  const photo = await download(page, button(shot, 'Share this photo'));
  assert.equal(
    photo.name,
    `Casa-Azul_Towels-folded_${day}_${clock.replaceAll(':', '-')}_UTC+0000.jpg`,
  );
  assert.equal(sha256Of(photo.bytes), stored.sha256);
  assert.deepEqual(photo.bytes, (await team.owner.download(stored.id)).body);
  const exif = await exifr.parse(photo.bytes, { gps: true, reviveValues: false });
  const taken = exif.DateTimeOriginal.replace(/:(..):(..) /, '-$1-$2T') + exif.OffsetTimeOriginal;
  assert.equal(Date.parse(taken), Date.parse(`${day}T${clock}Z`));
  assert.deepEqual(
    Object.keys(exif).filter((tag) => /gps|latitude|longitude/i.test(tag)),
    [],
  );

  const copy = await download(page, button(shot, 'Share a copy with a caption'));
  await checkScreen(page, 'evidence-captioned');
  assert.equal(copy.name, photo.name.replace('.jpg', '_captioned.jpg'));
  assert.ok((await sharp(copy.bytes).metadata()).height > stored.height);

  await button(page, 'Share').click();
  await checkScreen(page, 'evidence-share');
  const report = await download(page, button(page, 'Full report (PDF)'));
  assert.match(report.name, /^Casa-Azul_\d{4}-\d\d-\d\d_evidence\.pdf$/);
  assert.equal(report.bytes.toString('latin1', 0, 5), '%PDF-');
  const archive = await download(page, button(page, 'Full set (ZIP)'));
  assert.equal(archive.name, report.name.replace('.pdf', '.zip'));
  assert.deepEqual((await checkArchive(archive.path)).failures, []);
});

test('from the home screen, a host answers a complaint and claims for damage', async (t) => {
  const { team, checklist } = await setUpProperty(world, { timezone: 'Asia/Tokyo' });
  const { owner, cleaner } = team;
  const last = await approvedTurnover(team, checklist, { photoFor: roomPhoto });
  const current = await scheduleTurnover(team, checklist);
  const [{ id: turnoverItemId }] = current.items;
  await cleaner.perform('turnover.open', { id: current.id, round: 1 });
  await addPhoto(cleaner, { turnoverItemId, purpose: 'found' }, { bytes: await roomPhoto() });
  const words = { title: 'Wine stain', note: 'It does not come out.', priority: 'high' };
  const about = { turnoverItemId, ...words };
  const issue = await raiseIssue(cleaner, current, about, { bytes: await roomPhoto() });

  const loose = await raiseIssue(owner, { id: null, propertyId: checklist.propertyId });
  await cleaner.perform('turnoverItem.annotate', { id: turnoverItemId, note: 'Left as found' });

  const { page } = await openAs(t, world, owner);
  const tap = (name) => page.getByRole('button', { name }).filter({ visible: true }).last().click();
  const report = async (name) => {
    const [request, file] = await Promise.all([
      page.waitForRequest(/claim\.pdf/),
      download(page, button(page, name)),
    ]);
    const pictures = file.bytes.toString('latin1').match(/\/DCTDecode/g).length;
    return { ...file, pictures, query: Object.fromEntries(new URL(request.url()).searchParams) };
  };

  await tap(/Wine stain/);
  await button(page, 'Damage report').waitFor();
  await checkScreen(page, 'issue-with-damage');
  await button(page, 'Damage report').click();
  await showsImages(card(page, 'Before: Towels folded'), 1);
  await sees(page, 'Cleaner’s note: Left as found');
  await checkScreen(page, 'damage-report');
  await page.getByLabel('Cost (optional)').fill('€120');
  const claim = await report('Share the report (PDF)');
  assert.match(claim.name, /^Casa-Azul_Wine-stain_[\d-]+_damage-report\.pdf$/);
  assert.deepEqual(claim.query, { cost: '€120', before: last.photos[0].id, lang: 'en' });
  assert.equal(claim.pictures, 3);
  const original = await download(page, button(card(page, 'After: Issue photo'), 'Original'));
  assert.deepEqual(original.bytes, issue.photo.bytes);

  await button(page, 'Choose another “before”').click();
  await showsImages(page.getByRole('dialog'), 2);
  await checkScreen(page, 'damage-before');
  await page.getByRole('radio', { name: 'Kitchen · Sink clean' }).click();
  await card(page, 'Before: Sink clean').waitFor();
  assert.equal((await report('Share the report (PDF)')).query.before, last.photos[1].id);

  // An issue with no item has no usual "before", so the choice opens by itself.
  await page.goto(`/damage/${loose.id}`);
  await page.getByRole('radio', { name: 'Kitchen · Sink clean' }).click();
  await card(page, 'Before: Sink clean').waitFor();
  assert.equal((await report('Share the report (PDF)')).pictures, 2);

  await page.goto('/');
  await tap(/^Casa Azul/);
  await tap(/Approved/);
  await button(page, 'Share').click();
  await checkScreen(page, 'short-report-empty');
  await page.getByRole('checkbox', { name: 'Kitchen' }).click();
  await page.getByLabel('Reservation (optional)').fill('HM42 & co');
  await button(page, 'Add the check-in time').click();
  const checkIn = page.getByLabel('Check-in', { exact: true });
  await checkIn.fill('');
  await button(page, 'Short report (PDF)').click();
  await sees(page, 'Enter a date and time.');
  await checkIn.fill('2031-05-04T16:00');
  await checkScreen(page, 'short-report');
  const short = await report('Short report (PDF)');
  assert.match(short.name, /^Casa-Azul_[\d-]+_short-report\.pdf$/);
  assert.deepEqual(short.query, {
    reservation: 'HM42 & co',
    checkIn: '2031-05-04T07:00:00.000Z',
    rooms: checklist.rooms[1].id,
    lang: 'en',
  });
  assert.equal(short.pictures, 1);
});

test('a failed download gives a reason and no file; an unsealed one is marked', async (t) => {
  const { team, checklist } = await setUpProperty(world);
  const { id } = await submittedTurnover(team, checklist);
  const { page, context } = await openAs(t, world, team.owner, `/review/${id}`);
  const files = [];
  page.on('download', (file) => files.push(file.suggestedFilename()));
  await button(page, 'Evidence').click();
  await button(page, 'Share').click();
  await sees(page, 'What you share now is marked as unsealed.');

  const failsWith = async (name) => {
    await button(page, name).click();
    await sees(page, 'Nothing was shared');
    const reason = await page.getByRole('dialog').getByRole('alert').innerText();
    await checkScreen(page, 'evidence-share-failed');
    await button(page, 'Close').click();
    await button(page, 'Share').click();
    return reason;
  };
  const oneTime = { path: '/turnovers', times: 1 };
  world.server.faults.refuse('not_found', oneTime);
  const refused = await failsWith('Full report (PDF)');
  world.server.faults.fail(200, oneTime);
  const loginPage = await failsWith('Full report (PDF)');
  assert.notEqual(refused, loginPage);

  const { body } = await team.owner.request('GET', `/turnovers/${id}/evidence.zip`);
  const cutShort = (route) => route.fulfill({ body: body.subarray(0, body.length >> 1) });
  await context.route('**/evidence.zip*', cutShort, { times: 1 });
  assert.equal(await failsWith('Full set (ZIP)'), loginPage);
  await context.setOffline(true);
  await failsWith('Full set (ZIP)');
  await context.setOffline(false);
  assert.deepEqual(files, []);

  const report = await download(page, button(page, 'Full report (PDF)'));
  assert.match(report.name, /_evidence_UNSEALED\.pdf$/);
});

test('a slow download shows how far it is, says when it stalls, and outlasts a cut', async (t) => {
  const { team, checklist } = await setUpProperty(world);
  const { id } = await submittedTurnover(team, checklist);
  const { body } = await team.owner.request('GET', `/turnovers/${id}/evidence.zip`);
  const link = createServer().listen(0, '127.0.0.1');
  await once(link, 'listening');
  t.after(() => link.close().closeAllConnections());
  const replyTo = async (cause) => (await Promise.all([once(link, 'request'), cause]))[0][1];

  const { page, context } = await openAs(t, world, team.owner, `/evidence/${id}`);
  const url = `http://127.0.0.1:${link.address().port}`;
  await context.route('**/evidence.zip*', (route) => route.continue({ url }));
  await page.clock.install();
  await button(page, 'Share').click();
  const first = await replyTo(button(page, 'Full set (ZIP)').click());
  await page.clock.fastForward(20_000);
  await sees(page, 'The download has stalled');
  await checkScreen(page, 'evidence-share-stalled');
  first.write(Buffer.alloc(1_200_000));
  await sees(page, 'Downloading: 1.2 MB');
  await checkScreen(page, 'evidence-share-slow');

  const saved = page.waitForEvent('download');
  (await replyTo(first.destroy())).end(body);
  assert.deepEqual(await readFile(await (await saved).path()), body);
});
