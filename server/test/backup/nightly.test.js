import assert from 'node:assert/strict';
import * as fs from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { makeBackup } from '../../backup/makeBackup.js';
import { restoreBackup } from '../../backup/restoreBackup.js';
import { readSums } from '../../checksums.js';
import { commandLine, makeFolder } from '../cli/command.js';
import { withFlippedBit } from '../evidence/support.js';
import * as story from '../../../tests/support/index.js';
import { asSettings } from '../../../tests/upgrade/support/storage.js';

const setUp = async (t, photos = 2) => {
  const server = await story.serverFor(t);
  const { owner } = await story.createTeam(server, { roles: [] });
  const bytes = await story.drawPhoto(1, 16);
  const addPhotos = async (count) => {
    const rooms = { Hall: story.times(count, (index) => `Item ${index}`) };
    const { items } = await story.createChecklist(owner, { rooms, photoFor: () => bytes });
    return items.map(({ reference }) => `photos/${reference.storagePath}`);
  };
  const shelf = makeFolder();
  const backUp = async () => {
    const folder = fs.mkdtempSync(join(shelf, 'night-'));
    return { folder, ...(await makeBackup(server, folder)) };
  };
  return { server, shelf, addPhotos, backUp, files: await addPhotos(photos) };
};

const inodeOf = (folder, file) => fs.statSync(join(folder, file)).ino;

const assertRestores = async ({ folder }, photos) => {
  const restored = await restoreBackup({ dataDir: makeFolder() }, folder);
  assert.deepEqual([restored.photos, restored.faults], [photos, []]);
};

const flipBit = (path) => {
  fs.chmodSync(path, 0o600);
  fs.writeFileSync(path, withFlippedBit(fs.readFileSync(path)));
};

const lastToBeRead = ({ folder }) =>
  [...readSums(fs.readFileSync(join(folder, 'SHA256SUMS'), 'utf8')).keys()].slice(0, -2).reverse();

test('a backup copies only the new photos, and restores once the others are deleted', async (t) => {
  const { server, backUp, addPhotos, files } = await setUp(t);
  const first = await backUp();
  await addPhotos(3);
  const [second, third] = [await backUp(), await backUp()];
  assert.deepEqual([first.copied, second.copied, third.copied], [2, 3, 0]);
  assert.equal(inodeOf(third.folder, files[0]), inodeOf(first.folder, files[0]));
  assert.equal(fs.statSync(join(server.dataDir, files[0])).nlink, 1);

  for (const { folder } of [first, second]) fs.rmSync(folder, { recursive: true });
  await assertRestores(third, 5);
  assert.equal(fs.statSync(join(third.folder, files[0])).nlink, 1);
});

test("a backup builds on no unfinished one, no other server's and no live data", async (t) => {
  const { server, shelf, backUp, files } = await setUp(t);
  const first = await backUp();
  const [unfinished, live] = ['unfinished', 'live'].map((name) => join(shelf, name));
  for (const folder of [unfinished, live]) fs.cpSync(first.folder, folder, { recursive: true });
  fs.truncateSync(join(unfinished, 'SHA256SUMS'), 200);
  await story.serverFor(t, { dataDir: live });
  await makeBackup((await setUp(t)).server, join(shelf, 'other'));

  // As if it had been put back with `ln`.
  const [linkedBack, usual] = files;
  fs.rmSync(join(server.dataDir, linkedBack));
  fs.linkSync(join(first.folder, linkedBack), join(server.dataDir, linkedBack));

  const { folder } = await backUp();
  assert.equal(inodeOf(folder, usual), inodeOf(first.folder, usual));
  assert.notEqual(inodeOf(folder, linkedBack), inodeOf(server.dataDir, linkedBack));
});

test('--previous names a backup that is elsewhere', async (t) => {
  const { server, backUp } = await setUp(t);
  const buildOn = (previous) =>
    commandLine().run(['backup', 'new', '--previous', previous], asSettings(server));
  assert.match((await buildOn((await backUp()).folder)).stdout, /2 are shared/);
  assert.match((await buildOn(server.dataDir)).stderr, /not a finished backup/);
});

test('damage does not pass from one backup to the next', async (t) => {
  // Three backups' worth of reading.
  const { server, backUp } = await setUp(t, 250);
  let last = await backUp();

  await t.test("what shows in a file's size or time is found by the next backup", async () => {
    const [changed, gone, changedLive, goneLive] = lastToBeRead(last);
    flipBit(join(last.folder, changed));
    fs.rmSync(join(last.folder, gone));
    flipBit(join(server.dataDir, changedLive));
    fs.rmSync(join(server.dataDir, goneLive));

    for (const rotted of [[changed, gone].map((file) => join(last.folder, file)), []]) {
      last = await backUp();
      assert.deepEqual(last.rotted.sort(), rotted.sort());
      assert.deepEqual(last.faults.map(({ file }) => file).sort(), [changedLive, goneLive].sort());
    }
    await assertRestores(last, 250);
    for (const { file } of last.faults)
      fs.cpSync(join(last.folder, file), join(server.dataDir, file));
  });

  await t.test('silent rot is found within one round', async () => {
    const [file] = lastToBeRead(last);
    flipBit(join(last.folder, file));
    fs.utimesSync(join(last.folder, file), 0, 0);
    const found = [];
    for (let night = 0; night < 3; night += 1) found.push((last = await backUp()).rotted.length);
    assert.deepEqual([found, last.faults], [[0, 0, 1], []]);
    await assertRestores(last, 250);
  });
});
