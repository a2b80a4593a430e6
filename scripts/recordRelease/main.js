// Runs a commit's own code, and keeps what it stored as a set for the tests in tests/upgrade:
//   node scripts/recordRelease/main.js <commit>
import assert from 'node:assert/strict';
import { createWriteStream, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import yazl from 'yazl';
import { KEY_FILE } from '../../server/evidence/key.js';
import { findCommit, loadRelease } from '../../tests/upgrade/support/earlierRelease.js';
import { writeTestKey } from '../../tests/upgrade/support/testKey.js';
import { inRoot } from '../lib/paths.js';
import { cleanerStory, hostStory } from './phoneStories.js';
import { recordPhone } from './recordPhone.js';
import { serverStory } from './serverStory.js';

const commit = findCommit(process.argv[2] ?? '');
if (!commit) {
  console.error('Name a commit of this repository.');
  process.exit(2);
}
const release = await loadRelease(commit);
const zip = new yazl.ZipFile();
const keep = (name, bytes) => zip.addBuffer(Buffer.from(bytes), name, { compressionLevel: 9 });
const keepFolder = async (name, folder) => {
  for (const file of await release.listFiles({ dataDir: folder }, '.')) {
    if (file !== KEY_FILE) keep(`${name}/${file}`, readFileSync(join(folder, file)));
  }
};

const [dataDir, backup] = [release.makeFolder(), release.makeFolder()];
writeTestKey(dataDir);
const closers = [];
const world = await release.startWorld(
  { after: (close) => closers.push(close) },
  { dataDir, inMemory: false, roles: ['cohost', 'cleaner', 'inspector'] },
);
const { team } = world;
const { checklist, ...named } = await serverStory(release, world);
const stage = { release, world, checklist, keep };
const phones = {
  cleaner: await recordPhone(stage, 'cleaner', cleanerStory),
  owner: await recordPhone(stage, 'owner', hostStory),
};

const people = {};
for (const role of ['owner', 'cohost', 'cleaner', 'inspector']) {
  const { email, password, workspaceId, memberId } = team[role];
  const rows = await team[role].sync(release.createReplica());
  people[role] = { email, password, workspaceId, memberId, rows };
}
for (const id of named.sealedIds) {
  keep(`evidence/${id}.zip`, await release.evidenceOf(team.owner, { id }, 'evidence.zip'));
}
const saved = await release.commandLine().run(['backup', backup], { DATA_DIR: dataDir });
assert.equal(saved.code, 0, saved.stderr);
for (const close of closers) await close();

await keepFolder('data', dataDir);
await keepFolder('backup', backup);
keep('facts.json', JSON.stringify({ now: world.clock.now(), ...named, people, phones }, null, 2));
zip.end();
const file = `tests/upgrade/sets/${commit}.zip`;
await pipeline(zip.outputStream, createWriteStream(inRoot(file)));
console.log(`Wrote ${file}`);
