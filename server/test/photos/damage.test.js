import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { readRows } from '../../db/rows.js';
import { noticeMendedPhotos } from '../../photos/damage.js';
import * as story from '../../../tests/support/index.js';
import {
  damageStored,
  evidenceOf,
  retake,
  storedPath,
  withFlippedBit,
} from '../evidence/support.js';

const DAMAGED = [500, 'photo_damaged'];

const logged = [];
let server, team, owner, cleaner;
before(async () => {
  const stream = { write: (line) => logged.push(JSON.parse(line)) };
  server = await story.startTestServer({ logger: { level: 'error', stream } });
  team = await story.createTeam(server);
  ({ owner, cleaner } = team);
});
after(() => server.close());

const turnoverBy = async (tell) => tell(team, await story.createChecklist(owner));
const isLogged = (photo) => logged.some(({ file }) => file === storedPath(server, photo));
const isMarked = async ({ id }) =>
  Boolean((await owner.sync()).photos.find((row) => row.id === id).damagedAt);
const remove = (photo) => rm(storedPath(server, photo), { recursive: true, force: true });
const copyBack = async (photo) => {
  await remove(photo);
  await writeFile(storedPath(server, photo), photo.bytes);
};

const DAMAGE = {
  changed: (photo) => damageStored(server, photo),
  missing: remove,
  unreadable: (photo) => remove(photo).then(() => mkdir(storedPath(server, photo))),
};

for (const [kind, damage] of Object.entries(DAMAGE)) {
  test(`a photo that is ${kind} is refused, logged and marked until it is copied back`, async () => {
    const { photos } = await turnoverBy(story.approvedTurnover);
    for (const [index, size] of ['full', 'thumb'].entries()) {
      const photo = photos[index];
      const { body } = await owner.download(photo.id, size);
      await damage(photo);
      assert.deepEqual(story.refusalOf(await owner.download(photo.id, size)), DAMAGED);
      assert.deepEqual([isLogged(photo), await isMarked(photo)], [true, true]);
      await copyBack(photo);
      assert.deepEqual((await owner.download(photo.id, size)).body, body);
      assert.equal(await isMarked(photo), false);
    }
  });
}

test('a cached preview that has rotted is made again', async () => {
  const [photo] = (await turnoverBy(story.submittedTurnover)).photos;
  const { body } = await owner.download(photo.id, 'thumb');
  const cached = join(server.dataDir, 'previews', photo.storagePath);
  for (const rotted of [withFlippedBit(await readFile(cached)), '']) {
    await writeFile(cached, rotted);
    assert.deepEqual((await owner.download(photo.id, 'thumb')).body, body);
  }
});

test('Verify marks every row that names a damaged file, and a new upload mends them', async () => {
  const turnover = await turnoverBy(story.approvedTurnover);
  const [photo] = turnover.photos;
  const copy = { id: randomUUID(), photoId: photo.id };
  await owner.perform('photo.copyAsReference', copy);
  await damageStored(server, photo);
  await evidenceOf(owner, turnover, 'verify');
  assert.deepEqual(
    [isLogged(photo), await isMarked(photo), await isMarked(copy)],
    [true, true, true],
  );
  assert.equal((await evidenceOf(owner, turnover, 'verify')).recordMatches, true);

  assert.equal((await cleaner.upload(photo)).body.uploadedAt, photo.uploadedAt);
  assert.deepEqual([await isMarked(photo), await isMarked(copy)], [false, false]);
  assert.equal((await evidenceOf(owner, turnover, 'verify')).intact, true);
});

test('a photo that is copied back loses its mark without being asked for', async () => {
  const turnover = await turnoverBy(story.submittedTurnover);
  const [mended, lost] = turnover.photos;
  await Promise.all(turnover.photos.map(remove));
  await evidenceOf(owner, turnover, 'verify');
  const marked = await readRows(server.app.db, 'photos', 'id', [lost.id]);
  await copyBack(mended);
  await noticeMendedPhotos(server.app);
  assert.deepEqual([await isMarked(mended), await isMarked(lost)], [false, true]);
  assert.deepEqual(await readRows(server.app.db, 'photos', 'id', [lost.id]), marked);
});

const approve = ({ id }, more) => owner.attempt('turnover.approve', { id, round: 1, ...more });

test('an approval finds a damaged result or reference that nobody has looked at', async () => {
  for (const pick of [({ photos }) => photos[0], ({ items }) => items[0].reference]) {
    const turnover = await turnoverBy(story.submittedTurnover);
    const photo = pick(turnover);
    await remove(photo);
    assert.equal(
      await cleaner.attempt('turnover.approve', { id: turnover.id, round: 1 }),
      'forbidden',
    );
    assert.equal(isLogged(photo), false);
    assert.deepEqual([await approve(turnover), isLogged(photo)], ['photo_damaged', true]);

    await copyBack(photo);
    assert.equal(await approve(turnover), 'applied');
    assert.equal((await evidenceOf(owner, turnover, 'verify')).intact, true);
  }
});

test('a reviewer can ask again for a photo that is gone for good', async () => {
  const turnover = await turnoverBy(story.submittedTurnover);
  const { id, items, photos } = turnover;
  await damageStored(server, photos[0]);
  assert.equal(await approve(turnover), 'photo_damaged');

  await owner.perform('turnover.requestFixes', { id, round: 1 });
  await cleaner.perform('turnover.open', { id, round: 1 });
  await retake(cleaner, items[0]);
  await cleaner.perform('turnover.submit', { id, round: 2 });
  assert.equal(await approve(turnover, { round: 2 }), 'applied');
  assert.equal((await evidenceOf(owner, turnover, 'verify')).intact, true);
});
