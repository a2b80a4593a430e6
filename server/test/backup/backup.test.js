import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { makeBackup } from '../../backup/makeBackup.js';
import { restoreBackup } from '../../backup/restoreBackup.js';
import { openDatabase } from '../../db/open.js';
import { STORED_TABLES } from '../../db/schema.js';
import { commandLine, makeFolder } from '../cli/command.js';
import * as story from '../../../tests/support/index.js';

const KINDS = story.ON_POSTGRES ? ['SQLite', 'PostgreSQL'] : ['SQLite'];
const closers = [];
after(async () => {
  for (const close of closers.reverse()) await close();
});

const emptyStorage = async (kind = 'SQLite') => {
  const database = kind === 'PostgreSQL' && (await story.createTestDatabase());
  if (database) closers.push(database.drop);
  return { dataDir: join(makeFolder(), 'data'), databaseUrl: database.url };
};

const start = async (storage) => {
  const server = await story.startTestServer(storage);
  let closing;
  const close = () => (closing ??= server.close());
  closers.push(close);
  return { ...server, close };
};

const startBusiness = async (kind) => {
  const storage = await emptyStorage(kind);
  const server = await start(storage);
  const team = await story.createTeam(server, { name: 'Łódź "Stays" \\ 🏠' });
  const checklist = await story.createChecklist(team.owner);
  const turnover = await story.approvedTurnover(team, checklist);
  return { storage, server, team, checklist, turnover };
};

const backUp = async (storage) => {
  const folder = join(makeFolder(), 'backup');
  return { folder, ...(await makeBackup(storage, folder)) };
};

const filesIn = (folder) =>
  Object.fromEntries(
    fs
      .readdirSync(folder, { recursive: true })
      .map((name) => [name, join(folder, name)])
      .map(([name, path]) => [
        name,
        fs.statSync(path).isFile() && story.sha256Of(fs.readFileSync(path)),
      ]),
  );

const rowsIn = async (db) => {
  const rows = {};
  for (const table of STORED_TABLES) {
    const found = await db.selectFrom(table).selectAll().execute();
    rows[table] = found.map((row) => JSON.stringify(row)).sort();
  }
  return rows;
};

const overwrite = (path, bytes) => {
  fs.rmSync(path);
  fs.writeFileSync(path, bytes);
};

for (const [from, to] of KINDS.flatMap((one) => KINDS.map((other) => [one, other]))) {
  test(`a running ${from} server's backup restores into ${to}`, async () => {
    const { storage, server, team, turnover } = await startBusiness(from);
    // More rows than one batch holds.
    const rooms = { Hall: Array.from({ length: 300 }, (_, index) => `Item ${index}`) };
    const long = await story.createChecklist(team.owner, { rooms, references: false });
    await story.scheduleTurnover(team, long);
    await story.scheduleTurnover(team, long);
    await team.owner.sync();
    const { folder, photos, faults } = await backUp(storage);
    assert.deepEqual([photos, faults], [4, []]);

    const target = await emptyStorage(to);
    await restoreBackup(target, folder);
    assert.equal(fs.existsSync(join(target.dataDir, 'database.sqlite')), to === 'SQLite');
    const restored = await start(target);
    assert.deepEqual(await rowsIn(restored.app.db), {
      ...(await rowsIn(server.app.db)),
      tokens: [],
    });
    assert.equal(restored.app.signingKey.publicPem, server.app.signingKey.publicPem);

    const owner = await story.signIn(restored, team.owner);
    const { body } = await owner.request('GET', `/turnovers/${turnover.id}/verify`);
    assert.equal(body.intact, true);
    assert.deepEqual((await owner.download(turnover.photos[0].id)).body, turnover.photos[0].bytes);
    assert.equal((await owner.pull({ since: team.owner.replica.cursor })).restored, true);
    await assert.rejects(restored.app.db.deleteFrom('seals').execute(), /immutable/);
  });
}

for (const kind of KINDS) {
  test(`a backup of ${kind} holds one moment, while people work`, async () => {
    const { storage, team, checklist } = await startBusiness(kind);
    let working = true;
    const work = (async () => {
      while (working) await story.approvedTurnover(team, checklist);
    })();
    const backups = [];
    for (let count = 0; count < 4; count += 1) backups.push(await backUp(storage));
    working = false;
    await work;

    for (const { folder, faults, photos } of backups) {
      const db = await openDatabase({ dataDir: folder });
      const rows = await rowsIn(db).finally(() => db.destroy());
      const [turnovers, stored] = [rows.turnovers, rows.photos].map((list) => list.map(JSON.parse));
      assert.deepEqual(faults, []);
      assert.equal(rows.turnoverItems.length, turnovers.length * checklist.items.length);
      assert.equal(rows.seals.length, turnovers.filter((row) => row.sealedAt).length);
      assert.equal(photos, stored.filter((row) => row.storagePath).length);
    }
  });

  test(`backup does not pass off an empty ${kind} database as the server's`, async () => {
    const storage = await emptyStorage(kind);
    fs.cpSync(shared.folder, storage.dataDir, { recursive: true });
    fs.truncateSync(join(storage.dataDir, 'database.sqlite'));
    await assert.rejects(backUp(storage), /database is empty/);
  });

  test(`restore replaces a ${kind} server that has been started but never used`, async () => {
    const storage = await emptyStorage(kind);
    await (await start(storage)).close();
    await restoreBackup(storage, shared.folder, { replace: true });
    const { signingKey } = (await start(storage)).app;
    assert.equal(signingKey.fingerprint, shared.server.app.signingKey.fingerprint);
  });

  test(`restore refuses ${kind} data that is in use, or that it was not told to replace`, async () => {
    const { storage, server } = await startBusiness(kind);
    const { folder } = await backUp(storage);
    await assert.rejects(restoreBackup(storage, folder, { replace: true }), /server is using/);
    await server.close();

    const files = filesIn(storage.dataDir);
    await assert.rejects(restoreBackup(storage, folder), /already holds data/);
    if (storage.databaseUrl) {
      await assert.rejects(restoreBackup(storage, folder, { replace: true }), /new, empty one/);
    }
    assert.deepEqual(filesIn(storage.dataDir), files);
  });
}

let shared;
before(async () => {
  const business = await startBusiness();
  shared = { ...business, ...(await backUp(business.storage)) };
});

test('a backup copies every table, and only its owner can read it', async () => {
  const tables = (await shared.server.app.db.introspection.getTables()).map(({ name }) => name);
  assert.deepEqual(tables.sort(), [...STORED_TABLES, 'meta'].sort());
  for (const name of ['.', ...Object.keys(filesIn(shared.folder))]) {
    assert.equal(fs.statSync(join(shared.folder, name)).mode & 0o77, 0, name);
  }
});

test('backup takes neither a folder in use nor a DATA_DIR with nothing in it', async () => {
  const files = filesIn(shared.folder);
  await assert.rejects(makeBackup(shared.storage, shared.folder), /not empty/);
  assert.deepEqual(filesIn(shared.folder), files);
  await assert.rejects(backUp(await emptyStorage()), /has no database/);
});

const editSums = (edit) => (folder) => {
  const file = join(folder, 'SHA256SUMS');
  overwrite(file, edit(fs.readFileSync(file, 'utf8')));
};
const DAMAGE = {
  'a changed key': [(folder) => overwrite(join(folder, 'evidence-key.pem'), 'x'), /pem is damaged/],
  'a cut-off database': [(f) => fs.truncateSync(join(f, 'database.sqlite'), 8192), /is damaged/],
  'no checksums': [(folder) => fs.rmSync(join(folder, 'SHA256SUMS')), /not a finished backup/],
  'cut-off checksums': [editSums((text) => text.slice(0, -100)), /SHA256SUMS is damaged/],
  'an illegible checksum': [editSums((text) => `?${text.slice(1)}`), /SHA256SUMS is damaged/],
  'a path out of the folder': [
    editSums((text) => text.replace('photos/', 'photos/../../')),
    /SHA256SUMS is damaged/,
  ],
};

for (const [name, [damage, message]] of Object.entries(DAMAGE)) {
  test(`a backup with ${name} is refused, and the data stays as it was`, async () => {
    const folder = makeFolder();
    fs.cpSync(shared.folder, folder, { recursive: true });
    damage(folder);
    const target = await emptyStorage();
    await (await start(target)).close();
    const files = filesIn(target.dataDir);
    await assert.rejects(restoreBackup(target, folder, { replace: true }), message);
    assert.deepEqual(filesIn(target.dataDir), files);
  });
}

test("a backup's bad photos are named and left out, and the rest is restored", async () => {
  const { turnover, checklist, team } = shared;
  const [folder, DATA_DIR] = [makeFolder(), makeFolder()];
  fs.cpSync(shared.folder, folder, { recursive: true });
  const [good, ...bad] = [...turnover.photos, ...checklist.items.map((item) => item.reference)];
  const [changed, missing, unreadable] = bad.map((each) =>
    join(folder, 'photos', each.storagePath),
  );
  overwrite(changed, 'x');
  for (const path of [missing, unreadable]) fs.rmSync(path);
  fs.mkdirSync(unreadable);

  const { code, stderr } = await commandLine().run(['restore', folder], { DATA_DIR });
  assert.equal(code, 1);
  assert.deepEqual(
    stderr.match(/(?<=photos\/)\S+/g).sort(),
    bad.map((each) => each.storagePath).sort(),
  );
  const server = await start({ dataDir: DATA_DIR });
  assert.deepEqual(await story.listFiles(server, 'photos'), [good.storagePath]);

  for (const { storagePath, bytes } of bad) {
    fs.writeFileSync(server.app.photoStore.pathOf(storagePath), bytes);
  }
  const owner = await story.signIn(server, team.owner);
  assert.equal((await owner.request('GET', `/turnovers/${turnover.id}/verify`)).body.intact, true);
});

test('a backup says when the key has gone bad under a running server', async () => {
  const storage = await emptyStorage();
  await start(storage);
  const file = 'evidence-key.pem';
  overwrite(join(storage.dataDir, file), 'half a key');
  assert.deepEqual((await backUp(storage)).faults, [{ file, problem: 'changed' }]);
  fs.rmSync(join(storage.dataDir, file));
  await assert.rejects(backUp(storage), /pem is missing\. Restore it/);
});

test('--replace sets the old data aside, even a broken database', async () => {
  const DATA_DIR = makeFolder();
  const rubble = randomUUID().repeat(100);
  fs.writeFileSync(join(DATA_DIR, 'database.sqlite'), rubble);
  const { stdout } = await commandLine().run(['restore', shared.folder, '--replace'], { DATA_DIR });
  const [, setAside] = /now in (.+)/.exec(stdout);
  assert.equal(fs.readFileSync(join(setAside, 'database.sqlite'), 'utf8'), rubble);
  assert.ok((await story.signIn(await start({ dataDir: DATA_DIR }), shared.team.owner)).token);
});

test('photos damaged on the server are named, and the rest is still saved', async () => {
  const { storage, server, turnover } = await startBusiness();
  const [gone, changed] = turnover.photos.map(({ storagePath }) => storagePath);
  fs.rmSync(server.app.photoStore.pathOf(gone));
  overwrite(server.app.photoStore.pathOf(changed), 'x');

  const folder = makeFolder();
  const { code, stderr } = await commandLine().run(['backup', folder], {
    DATA_DIR: storage.dataDir,
  });
  assert.equal(code, 1);
  assert.ok(stderr.includes(`${gone} is missing`) && stderr.includes(`${changed} is changed`));
  assert.equal((await restoreBackup(await emptyStorage(), folder)).photos, 2);
});
