import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { CURRENT_SEAL_FORMAT } from '#core';
import { inRoot } from '../../scripts/lib/paths.js';
import { openDatabase } from '../../server/db/open.js';
import { commandLine, makeFolder } from '../../server/test/cli/command.js';
import { sha256Of } from '../support/index.js';
import { SETS } from './support/sets.js';
import { asSettings, dump, emptyStorage, inDatabase, storageFrom } from './support/storage.js';

/** Resolves to the number of statements that it ran. */
const openInLaterRelease = async (storage, killAfter = 0) => {
  const args = [inRoot('tests/upgrade/support/laterRelease.js'), killAfter];
  const env = asSettings(storage);
  return Number((await promisify(execFile)(process.execPath, args, { env })).stdout);
};

// A new database draws a random key for `meta`.
const stateOf = async (storage) => {
  const { meta, ...tables } = await inDatabase(storage, dump);
  return { ...tables, meta: meta?.rows.length };
};

const assertRefused = async (args, storage) => {
  const { code, stderr } = await commandLine().run(args, asSettings(storage));
  assert.equal(code, 1, args[0]);
  assert.match(stderr, /^A newer release .* Install that release .* Nothing was changed\.\n$/);
};

const STARTS = [
  ['a new database', () => emptyStorage()],
  ...SETS.map((set) => [`${set.commit}'s data`, () => storageFrom(set)]),
];
for (const [name, prepare] of STARTS) {
  test(`kill -9 while migrating ${name} changes nothing`, async () => {
    const [spared, struck] = [await prepare(), await prepare()];
    const statements = await openInLaterRelease(spared);
    const before = await stateOf(struck);
    for (const killAfter of [Math.ceil(statements / 2), statements]) {
      await assert.rejects(openInLaterRelease(struck, killAfter), { signal: 'SIGKILL' });
      assert.deepEqual(await stateOf(struck), before);
    }
    await openInLaterRelease(struck);
    assert.deepEqual(await stateOf(struck), await stateOf(spared));
  });
}

test('every command refuses data that a newer release has migrated', async () => {
  const [storage, folder] = [await storageFrom(SETS[0]), makeFolder()];
  await openInLaterRelease(storage);
  const before = await inDatabase(storage, dump);
  const commands = [['serve'], ['backup', folder], ['reset-password', SETS[0].people.owner.email]];
  for (const args of commands) await assertRefused(args, storage);
  assert.deepEqual([await inDatabase(storage, dump), readdirSync(folder)], [before, []]);
});

test("a server refuses data that holds a newer release's seal", async () => {
  const storage = await storageFrom(SETS[0]);
  const db = await openDatabase(storage);
  const newer = db.updateTable('turnovers').set({ sealFormat: CURRENT_SEAL_FORMAT + 1 });
  await newer.where('sealedAt', 'is', null).execute();
  await db.destroy();
  await assertRefused(['serve'], storage);
});

test("restore refuses a newer release's backup", async () => {
  const backup = SETS[0].copyOf('backup');
  const read = (name) => readFileSync(join(backup, name));
  const oldSum = sha256Of(read('database.sqlite'));
  await openInLaterRelease({ dataDir: backup });
  const sums = String(read('SHA256SUMS')).replace(oldSum, sha256Of(read('database.sqlite')));
  writeFileSync(join(backup, 'SHA256SUMS'), sums);

  const target = await emptyStorage();
  writeFileSync(join(target.dataDir, 'evidence-key.pem'), 'in use');
  await assertRefused(['restore', backup, '--replace'], target);
  assert.deepEqual(readdirSync(target.dataDir), ['evidence-key.pem']);
});
