// Needs unzip, sha256sum, OpenSSL 3 and pdftotext, so `npm test` leaves it out.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtemp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import {
  approvedTurnover,
  createChecklist,
  createTeam,
  startTestServer,
} from '../../../tests/support/index.js';
import { evidenceOf, withFlippedBit } from './support.js';

const TITLE = 'Duschkabinenglasabtrennung geprüft';
const SCRIPTS = ['浴室のタオル', '检查台灯', '수건', 'ห้องครัว'];
const PHOTO = 'photos/0002-kuche-duschkabinenglasabtrennung-gepruft.jpg';

let server, zip;

before(async () => {
  server = await startTestServer();
  const accounts = { cleaner: { displayName: 'Łucja' }, owner: { displayName: 'Ștefan' } };
  const team = await createTeam(server, { accounts });
  const checklist = await createChecklist(team.owner, {
    rooms: { Küche: [TITLE, `${SCRIPTS.join(' ')} 🧺`] },
  });
  const turnover = await approvedTurnover(team, checklist);
  zip = await evidenceOf(team.owner, turnover, 'evidence.zip');
});
after(() => server.close());

const unzipped = async () => {
  const cwd = await mkdtemp(join(server.dataDir, 'unzipped-'));
  const env = { PATH: process.env.PATH, LC_ALL: 'C' };
  const run = (line) => {
    const [command, ...args] = line.split(' ');
    const result = spawnSync(command, args, { cwd, env, encoding: 'utf8' });
    assert.ifError(result.error);
    return result;
  };
  await writeFile(join(cwd, 'evidence.zip'), zip);
  assert.equal(run('unzip evidence.zip').status, 0);

  const readme = await readFile(join(cwd, 'README.txt'), 'utf8');
  const commands = readme.match(/(?<=^ +)(openssl|sha256sum) .*/gm);
  const damage = async (file) =>
    writeFile(join(cwd, file), withFlippedBit(await readFile(join(cwd, file))));
  return { run, damage, passes: () => commands.map((line) => run(line).status === 0) };
};

test("the README's three commands pass on a genuine ZIP", async () => {
  assert.deepEqual((await unzipped()).passes(), [true, true, true]);
});

for (const [file, expected] of [
  [PHOTO, [true, true, false]],
  ['report.pdf', [true, true, false]],
  ['manifest.json', [false, true, false]],
]) {
  test(`stock tools name a changed ${file}`, async () => {
    const { run, damage, passes } = await unzipped();
    await damage(file);
    assert.deepEqual(passes(), expected);
    assert.ok(run('sha256sum -c SHA256SUMS').stdout.includes(`${file}: FAILED`));
  });
}

test('OpenSSL refuses edited sums', async () => {
  const { damage, passes } = await unzipped();
  await damage('SHA256SUMS');
  assert.equal(passes()[1], false);
});

test("the report's text can be read back, with the fingerprints that sha256sum gives", async () => {
  const { run } = await unzipped();
  const { stdout, stderr } = run('pdftotext -enc UTF-8 report.pdf -');
  const hashes = run(`sha256sum ${PHOTO} manifest.json public-key.pem`).stdout.match(/^\w+/gm);
  assert.equal(stderr, '');
  for (const expected of ['Łucja', 'Ștefan', TITLE, ...SCRIPTS, '□', ...hashes]) {
    assert.ok(stdout.includes(expected), expected);
  }
});
