// Today's server on the data, backups and evidence of earlier releases.
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { sql } from 'kysely';
import { buildEvidence, formatOf, SEAL_FORMATS, TABLES } from '#core';
import { makeBackup } from '../../server/backup/makeBackup.js';
import { restoreBackup } from '../../server/backup/restoreBackup.js';
import { commandLine, makeFolder } from '../../server/test/cli/command.js';
import {
  damagePages,
  damageStored,
  evidenceOf,
  filesOf,
  manifestIn,
  photoIdsOn,
  shortPages,
  textOf,
  unpack,
} from '../../server/test/evidence/support.js';
import * as story from '../support/index.js';
import { assertKept } from './support/compare.js';
import { SETS } from './support/sets.js';
import { dump, emptyStorage, inDatabase, storageFrom } from './support/storage.js';

const restored = async (backup) => {
  const storage = await emptyStorage();
  await restoreBackup(storage, backup);
  return storage;
};

const WAYS = {
  'data, migrated': storageFrom,
  'backup, restored': (set) => restored(set.copyOf('backup')),

  async "data, backed up by today's command and restored"(set) {
    const [storage, backup] = [await storageFrom(set), makeFolder()];
    const { meta, ...tables } = await inDatabase(storage, dump);
    await makeBackup(storage, backup);
    // The earlier release may still be running, and may have to restore this backup.
    assert.deepEqual(await inDatabase(storage, dump), { ...tables, meta });
    assert.deepEqual(
      { ...(await inDatabase({ dataDir: backup }, dump)), meta },
      { ...tables, meta, tokens: { ...tables.tokens, rows: [] } },
    );
    return restored(backup);
  },
};

const startOn = (set, storage) => story.startTestServer({ ...storage, now: () => set.now });

// The others are made anew for each export.
const lastingFiles = (files) =>
  new Map([...files].filter(([name]) => !/^(report\.pdf|README\.txt|SHA256SUMS)/.test(name)));

/** As the app builds it, from pulled rows. */
const manifestFrom = (rows, id) => {
  const turnover = rows.turnovers.find((row) => row.id === id);
  const own = (table) => rows[table].filter((row) => row.turnoverId === id);
  const referenceIds = own('turnoverItems').map((item) => item.referencePhotoIdSnapshot);
  const { record } = buildEvidence({
    ...Object.fromEntries(Object.keys(rows).map((table) => [table, own(table)])),
    turnover,
    photos: [...own('photos'), ...rows.photos.filter((photo) => referenceIds.includes(photo.id))],
  });
  return formatOf(turnover).writeManifest(record);
};

const describeUpgrade = (set, prepare) => () => {
  const isRestored = prepare !== storageFrom;
  let server, owner;
  before(async () => {
    server = await startOn(set, await prepare(set));
    owner = await story.signIn(server, set.people.owner);
  });
  after(() => server?.close());

  test('every stored row keeps its values', async () => {
    const stored = { dataDir: set.copyOf('data') };
    // Signing in changes the tokens, and a restore the pending invite too.
    const { meta, tokens, ...then } = await inDatabase(stored, dump);
    if (isRestored) delete then.members;
    // The deleted property gains a `keptUntil`, and with it a new number.
    delete then.counters;
    then.properties.columns = then.properties.columns.filter((name) => name !== 'seq');
    assert.deepEqual(
      await dump(server.app.db, then),
      await inDatabase(stored, (db) => dump(db, then)),
    );
  });

  test("each role pulls the rows that it did, with all of today's fields", async () => {
    for (const [role, person] of Object.entries(set.people)) {
      const rows = await (await story.signIn(server, person)).sync();
      const members = person.rows.members.map(({ inviteCode, ...member }) => member);
      assertKept(rows, { ...person.rows, members }, role);
      for (const [table, defaults] of Object.entries(TABLES)) {
        for (const [field, standard] of Object.entries(defaults)) {
          const isUnset = (row) =>
            row[field] === undefined || (standard !== null && row[field] === null);
          assert.ok(!rows[table].some(isUnset), `${table}.${field} has no value`);
        }
      }
    }
  });

  test('every photo has its hash', async () => {
    const photos = set.people.owner.rows.photos.filter((photo) => photo.uploadedAt);
    assert.equal(photos.length, set.filesIn('data/photos').length);
    for (const { id, sha256 } of photos) {
      assert.equal(story.sha256Of(story.bodyOf(await owner.download(id))), sha256);
    }
  });

  test('every seal verifies, and shows and exports the same bytes', async () => {
    const rows = await owner.sync();
    for (const id of set.sealedIds) {
      const sound = { intact: true, sealed: true, signatureValid: true, recordMatches: true };
      assertKept(await evidenceOf(owner, { id }, 'verify'), sound);
      const then = await unpack(set.evidenceZip(id));
      assert.deepEqual(lastingFiles(await filesOf(owner, { id })), lastingFiles(then));
      for (const held of [rows, set.people.owner.rows]) {
        assert.equal(manifestFrom(held, id), String(then.get('manifest.json')));
      }
      const edit = server.app.db.updateTable('turnoverItems').set({ titleSnapshot: 'Edited' });
      await assert.rejects(edit.where('turnoverId', '=', id).execute(), /immutable/);
    }
  });

  test('the short and the damage report draw on what an earlier release stored', async () => {
    const { issues } = await owner.sync();
    for (const id of set.sealedIds) {
      const pages = await shortPages(owner, { id });
      assert.match(textOf(pages), /approved it on .* Sealed on/);
      assert.ok(photoIdsOn(...pages).length > 0);
    }
    const withPhoto = issues.filter(({ photoIds }) => photoIds.length > 0);
    assert.ok(withPhoto.length > 0);
    for (const issue of withPhoto) {
      const pages = await damagePages(owner, issue);
      assert.ok(photoIdsOn(...pages).includes(issue.photoIds[0]));
      assert.match(textOf(pages), /title and note are not sealed/);
    }
  });

  test('work goes on: an invite, a deleted property, and a seal in the newest format', async () => {
    const { email, ...invite } = set.invite;
    const cleaner = await story.signUp(server, { email });
    Object.assign(cleaner, { workspaceId: owner.workspaceId, memberId: invite.id });
    const { inviteCode: code } = (await owner.sync()).members.find(({ id }) => id === invite.id);
    assert.equal(code !== invite.code, isRestored);
    await cleaner.perform('member.accept', { ...invite, code });

    const propertyId = set.deletedPropertyId;
    await owner.perform('property.restore', { id: propertyId });
    const items = set.people.owner.rows.items.filter((item) => item.propertyId === propertyId);
    const turnover = await story.approvedTurnover({ owner, cleaner }, { propertyId, items });
    assert.equal((await evidenceOf(owner, turnover, 'verify')).intact, true);
    assert.equal(manifestIn(await filesOf(owner, turnover)).format, SEAL_FORMATS.at(-1).NAME);
  });
};

const EDITS = {
  turnovers: ['id', { dueAt: '2001-01-01T00:00:00.000Z' }],
  turnoverItems: ['turnoverId', { titleSnapshot: 'Edited' }],
  photos: ['turnoverId', { capturedAt: '2001-01-01T00:00:00.000Z' }],
  events: ['turnoverId', { note: 'Edited' }],
};

for (const set of SETS) {
  for (const [way, prepare] of Object.entries(WAYS)) {
    describe(`${set.commit}'s ${way}`, describeUpgrade(set, prepare));
  }

  describe(`${set.commit}'s evidence`, () => {
    const [id] = set.sealedIds;
    const verdictAfter = async (t, tamper) => {
      const server = await startOn(set, { dataDir: set.copyOf('data') });
      t.after(server.close);
      await tamper(server);
      return evidenceOf(await story.signIn(server, set.people.owner), { id }, 'verify');
    };

    test('passes rental-checklist verify', async () => {
      const file = join(makeFolder(), 'evidence.zip');
      writeFileSync(file, set.evidenceZip(id));
      const { code, stdout } = await commandLine().run(['verify', file]);
      assert.equal(code, 0, stdout);
      assert.match(stdout, /never arrived[^]*came after the seal[^]*\nVerified/);
    });

    for (const [table, [key, changes]] of Object.entries(EDITS)) {
      test(`fails its check once its ${table} are edited`, async (t) => {
        const verdict = await verdictAfter(t, async ({ app: { db } }) => {
          const { rows } = await sql`select name from sqlite_schema where type = 'trigger'`.execute(
            db,
          );
          for (const { name } of rows) await sql`drop trigger ${sql.id(name)}`.execute(db);
          await db.updateTable(table).set(changes).where(key, '=', id).execute();
        });
        assertKept(verdict, { intact: false, signatureValid: true, recordMatches: false });
      });
    }

    test('fails its check once a photo is changed', async (t) => {
      const { photos } = manifestIn(await unpack(set.evidenceZip(id)));
      const photo = set.people.owner.rows.photos.find((row) => row.id === photos[1].id);
      const verdict = await verdictAfter(t, (server) => damageStored(server, photo));
      const damaged = verdict.photos.filter((each) => !each.intact);
      assertKept([verdict.intact, damaged], [false, [{ id: photo.id, status: 'changed' }]]);
    });
  });
}
