import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sha256 } from '../../checksums.js';
import { pemOf } from '../../evidence/format.js';
import { KEY_FILE } from '../../evidence/key.js';
import { createKeyFile } from '../../evidence/keyFile.js';
import { commandLine, makeFolder } from '../cli/command.js';
import * as story from '../../../tests/support/index.js';
import { SETS } from '../../../tests/upgrade/support/sets.js';
import { asSettings, emptyStorage, storageFrom } from '../../../tests/upgrade/support/storage.js';
import { evidenceOf, unpack } from './support.js';

const { run } = commandLine();

const anotherKey = () => generateKeyPairSync('ed25519');

const saved = (bytes) => {
  const file = join(makeFolder(), 'file');
  fs.writeFileSync(file, bytes);
  return file;
};

const whileServing = async (options, work) => {
  const server = await story.startTestServer(options);
  return work(server).finally(server.close);
};

const published = async ({ url }) => (await fetch(`${url}/evidence-key`)).text();

const sealOne = (storage) =>
  whileServing(storage, async (server) => {
    const team = await story.createTeam(server);
    const turnover = await story.approvedTurnover(team, await story.createChecklist(team.owner));
    const fetchFrom = (from, what) =>
      evidenceOf(story.createClient(from, { token: team.owner.token }), turnover, what);
    const zip = await fetchFrom(server, 'evidence.zip');
    return { fetchFrom, zip, pem: server.app.signingKey.publicPem };
  });

test('servers that start together share one key, which only their user can read', async () => {
  const folder = makeFolder();
  const file = join(folder, KEY_FILE);
  const create = () => createKeyFile(file).then(() => fs.readFileSync(file, 'utf8'));
  assert.equal(new Set(await Promise.all(story.times(8, create))).size, 1);
  assert.deepEqual(fs.readdirSync(folder), [KEY_FILE]);
  assert.equal(fs.statSync(file).mode & 0o777, 0o600);
});

test('a missing, damaged or foreign key stops the start, until the right one is back', async () => {
  const storage = await emptyStorage();
  const { fetchFrom } = await sealOne(storage);
  const file = join(storage.dataDir, KEY_FILE);
  const genuine = fs.readFileSync(file);

  fs.rmSync(file);
  const { code, stderr } = await run(['serve'], asSettings(storage));
  assert.deepEqual([code, fs.existsSync(file)], [1, false]);
  assert.match(stderr, /^\S+evidence-key\.pem is missing\. Restore it from a backup.*new-key.*\n$/);

  const foreign = anotherKey().privateKey.export({ type: 'pkcs8', format: 'pem' });
  for (const [text, problem] of [
    ['half a key', /is not an Ed25519 private key/],
    [foreign, /is not this data's signing key/],
  ]) {
    fs.writeFileSync(file, text);
    await assert.rejects(story.startTestServer(storage), problem);
    assert.equal(fs.readFileSync(file, 'utf8'), text);
  }

  fs.writeFileSync(file, genuine);
  assert.equal((await whileServing(storage, (server) => fetchFrom(server, 'verify'))).intact, true);
});

test('new-key refuses while the server runs, and while the key is in order', async () => {
  const storage = await emptyStorage();
  const refusal = async () => {
    const { code, stderr } = await run(['new-key'], asSettings(storage));
    return code === 1 && stderr;
  };
  const keys = await whileServing(storage, async (server) => {
    assert.match(await refusal(), /A server is using/);
    return published(server);
  });
  assert.match(await refusal(), /is in order/);
  assert.equal(await whileServing(storage, published), keys);
});

test('after two lost keys, every seal and ZIP verifies against what is published', async () => {
  const storage = await emptyStorage();
  const file = join(storage.dataDir, KEY_FILE);
  const eras = [await sealOne(storage)];
  fs.rmSync(file);
  assert.equal((await run(['new-key'], asSettings(storage))).stderr, '');
  eras.unshift(await sealOne(storage));
  fs.writeFileSync(file, 'half a key');
  const { stdout } = await run(['new-key'], asSettings(storage));
  assert.equal(fs.readFileSync(/now in (.+)/.exec(stdout)[1], 'utf8'), 'half a key');
  eras.unshift(await sealOne(storage));

  await whileServing(storage, async (server) => {
    const keys = await published(server);
    assert.equal(keys, eras.map(({ pem }) => pem).join(''));
    for (const { fetchFrom, zip, pem } of eras) {
      const { intact, keyFingerprint } = await fetchFrom(server, 'verify');
      assert.deepEqual([intact, keyFingerprint], [true, sha256(pem)]);
      const fresh = await fetchFrom(server, 'evidence.zip');
      for (const bytes of [zip, fresh]) {
        const result = await run(['verify', saved(bytes), '--key', saved(keys)]);
        assert.deepEqual([result.code, result.stdout.includes(keyFingerprint)], [0, true]);
      }
      const files = await unpack(fresh);
      const [, sealKey] = /-inkey (\S+) -in manifest/.exec(files.get('README.txt'));
      assert.equal(String(files.get(sealKey)), pem);
    }
  });
});

test('a key that is written into the database is not believed', async () => {
  const storage = await emptyStorage();
  const keys = await whileServing(storage, async (server) => {
    const row = { position: -1, pem: pemOf(anotherKey().publicKey), endorsement: 'AAAA' };
    await server.app.db.insertInto('publicKeys').values(row).execute();
    return published(server);
  });
  assert.equal(await whileServing(storage, published), keys);
});

test('a key that was lost before the database listed it is taken from a ZIP', async () => {
  const set = SETS.find(({ commit }) => commit === '77d3ebd');
  const [id] = set.sealedIds;
  const storage = { ...(await storageFrom(set)), now: () => set.now };
  const file = join(storage.dataDir, KEY_FILE);
  const newKey = (...args) => run(['new-key', ...args], asSettings(storage));

  // As that release did when the file was gone.
  fs.rmSync(file);
  await createKeyFile(file);
  await assert.rejects(story.startTestServer(storage), /is not this data's signing key/);
  const stranger = saved(pemOf(anotherKey().publicKey));
  assert.match((await newKey('--earlier', stranger)).stderr, /made no seal here/);
  assert.match((await newKey()).stderr, /^Some seals .* --earlier/);

  fs.rmSync(file);
  const pem = (await unpack(set.evidenceZip(id))).get('public-key.pem');
  assert.equal((await newKey('--earlier', saved(pem))).stderr, '');
  await whileServing(storage, async (server) => {
    const owner = await story.signIn(server, set.people.owner);
    assert.equal((await evidenceOf(owner, { id }, 'verify')).intact, true);
  });
});
