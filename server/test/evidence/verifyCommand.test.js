import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { generateKeyPairSync, sign } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { CURRENT_SEAL_FORMAT } from '#core';
import { readSums, sha256, writeSums } from '../../checksums.js';
import { checkArchive } from '../../evidence/checkArchive.js';
import {
  approvedTurnover,
  createChecklist,
  createTeam,
  startTestServer,
  submittedTurnover,
} from '../../../tests/support/index.js';
import { filesOf, manifestIn, pack, raiseIssue, withFlippedBit } from './support.js';

const COMMAND = fileURLToPath(new URL('../../cli/main.js', import.meta.url));
const FIRST = 'photos/0002-bathroom-towels-folded.jpg';
const SECOND = 'photos/0004-kitchen-sink-clean.jpg';
const LATER = 'after-seal/0001-issue.jpg';

let server, genuine, other, unsealed, keyFile;

before(async () => {
  server = await startTestServer();
  const team = await createTeam(server);
  const checklist = await createChecklist(team.owner);
  const turnover = await approvedTurnover(team, checklist);
  await raiseIssue(team.owner, turnover);
  genuine = await filesOf(team.owner, turnover);
  other = await filesOf(team.owner, await approvedTurnover(team, checklist));
  unsealed = await filesOf(team.owner, await submittedTurnover(team, checklist));
  keyFile = join(server.dataDir, 'published.pem');
  await writeFile(keyFile, await (await fetch(`${server.url}/evidence-key`)).text());
});
after(() => server.close());

const edited = (edit) => {
  const files = new Map(genuine);
  edit(files);
  return files;
};

const flip = (files, name) => files.set(name, withFlippedBit(files.get(name)));

const rewriteSums = (files) => {
  const listed = [...files].filter(([name]) => !name.startsWith('SHA256SUMS'));
  files.set('SHA256SUMS', writeSums(listed.map(([name, bytes]) => [name, sha256(bytes)])));
};

const backdate = (files) => {
  const manifest = manifestIn(files);
  manifest.photos[1].capturedAt = '2020-01-01T00:00:00.000Z';
  files.set('manifest.json', JSON.stringify(manifest));
};

const NEWER_FORMAT = `rental-checklist-evidence/${CURRENT_SEAL_FORMAT + 1}`;
const relabel = (format) => (files) =>
  files.set('manifest.json', JSON.stringify({ ...manifestIn(files), format }));

const signAsForger = (files) => {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  const signatureOf = (name) => sign(null, Buffer.from(files.get(name)), privateKey);
  files.set('public-key.pem', publicKey.export({ type: 'spki', format: 'pem' }));
  files.set('manifest.sig', signatureOf('manifest.json'));
  rewriteSums(files);
  files.set('SHA256SUMS.sig', signatureOf('SHA256SUMS'));
};

const sealAsForger = (files) => {
  const forged = new Map(files);
  signAsForger(forged);
  files.set('manifest.sig', forged.get('manifest.sig'));
  files.set('seal-key.pem', forged.get('public-key.pem'));
};

const failuresOf = async (entries) => {
  const path = await pack(server, entries);
  const { failures } = await checkArchive(path, [server.app.signingKey.publicKey]);
  return failures.map(({ file, problem }) => `${file}: ${problem.match(/^\w+/)}`).sort();
};

describe('checking a ZIP', () => {
  test('passes the genuine files, however they were packed', async () => {
    assert.deepEqual(await failuresOf([['photos/'], ...[...genuine].reverse()]), []);
  });

  const TAMPERINGS = {
    'a changed byte': [[(f) => flip(f, FIRST)], [`${FIRST}: changed`]],
    'a changed byte with new sums': [
      [(f) => flip(f, FIRST), rewriteSums],
      ['SHA256SUMS: does', `${FIRST}: changed`],
    ],
    'swapped photos': [
      [(f) => f.set(FIRST, genuine.get(SECOND)).set(SECOND, genuine.get(FIRST))],
      [`${FIRST}: changed`, `${SECOND}: changed`],
    ],
    'a missing photo': [[(f) => f.delete(FIRST)], [`${FIRST}: missing`]],
    'an added photo with new sums': [
      [(f) => f.set('photos/extra.jpg', genuine.get(FIRST)), rewriteSums],
      ['SHA256SUMS: does', 'photos/extra.jpg: added'],
    ],
    'a photo added as if after the seal': [
      [(f) => f.set('after-seal/extra.jpg', genuine.get(FIRST))],
      ['after-seal/extra.jpg: added'],
    ],
    'a changed photo from after the seal': [[(f) => flip(f, LATER)], [`${LATER}: changed`]],
    'an edited time': [[backdate], ['manifest.json: does']],
    'an edit that poses as a newer format': [[relabel(NEWER_FORMAT)], ['manifest.json: does']],
    'a removed seal': [[(f) => f.delete('manifest.sig')], ['manifest.sig: missing']],
    'an edited report': [[(f) => flip(f, 'report.pdf')], ['report.pdf: changed']],
    'an edited report with new sums': [
      [(f) => flip(f, 'report.pdf'), rewriteSums],
      ['SHA256SUMS: does'],
    ],
    'an edited README': [[(f) => flip(f, 'README.txt')], ['README.txt: changed']],
    'removed sums': [[(f) => f.delete('SHA256SUMS.sig')], ['SHA256SUMS.sig: missing']],
    'another key': [
      [backdate, signAsForger],
      ['SHA256SUMS: does', 'manifest.json: does', 'public-key.pem: another'],
    ],
    'a seal that poses as made with an earlier key': [
      [backdate, sealAsForger],
      ['manifest.json: does', 'manifest.sig: changed', 'seal-key.pem: added'],
    ],
    'the same with new sums': [[backdate, sealAsForger, rewriteSums], ['SHA256SUMS: does']],
    'a manifest that is not JSON': [[(f) => f.set('manifest.json', '{')], ['manifest.json: does']],
  };
  for (const [name, [edits, expected]] of Object.entries(TAMPERINGS)) {
    test(`names ${name}`, async () => {
      const files = edited((copy) => edits.forEach((edit) => edit(copy)));
      assert.deepEqual(await failuresOf(files), expected);
    });
  }

  test("names another turnover's genuine report and sums", async () => {
    const borrowed = ['report.pdf', 'README.txt', 'SHA256SUMS', 'SHA256SUMS.sig'];
    const files = edited((f) => borrowed.forEach((name) => f.set(name, other.get(name))));
    assert.ok((await failuresOf(files)).includes('manifest.json: changed'));
  });

  test('names a second entry of one name, whichever comes first', async () => {
    const twin = [FIRST, genuine.get(SECOND)];
    assert.deepEqual(await failuresOf([twin, ...genuine]), [`${FIRST}: duplicate`]);
    assert.deepEqual(await failuresOf([...genuine, twin]), [`${FIRST}: duplicate`]);
  });

  test('does not pass an unsealed export, and says why', async () => {
    assert.equal(readSums(unsealed.get('SHA256SUMS').toString()).has('manifest.sig'), false);
    assert.deepEqual(await failuresOf(unsealed), ['manifest.json: unsealed']);
  });
});

describe('rental-checklist verify', () => {
  const verify = (...args) =>
    new Promise((resolve) => {
      execFile(process.execPath, [COMMAND, 'verify', ...args], (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, output: stdout + stderr }),
      );
    });

  test('passes a genuine ZIP, and says what is outside the seal', async () => {
    const { code, output } = await verify(await pack(server, genuine), '--key', keyFile);
    assert.equal(code, 0);
    assert.match(output, /Casa Azul[^]*4 intact[^]*0001-issue\.jpg came after[^]*\nVerified/);
    assert.doesNotMatch(output, /ZIP itself/);
  });

  test('without --key, shows the fingerprint that gives a forger away', async () => {
    const forged = edited(signAsForger);
    const path = await pack(server, forged);
    const { output } = await verify(path);
    assert.match(output, new RegExp(`${sha256(forged.get('public-key.pem'))}\n.*the ZIP itself`));
    assert.equal((await verify(path, '--key', keyFile)).code, 1);
  });

  test("fails with each file's name and photo id, as plain text", async () => {
    const files = edited((f) => flip(f, FIRST).set('\u001b[2J.jpg', 'x'));
    const { code, output } = await verify(await pack(server, files));
    assert.equal(code, 1);
    assert.ok(output.includes(`${FIRST}: changed (photo ${manifestIn(files).photos[1].id})`));
    assert.match(output, /\?\[2J\.jpg: added.*\nNOT VERIFIED/);
  });

  test('tells a newer format from a file that is no manifest', async () => {
    const outcomes = [NEWER_FORMAT, 'invoice/1', { toString: 1 }].map(async (format) => {
      const files = edited((copy) => signAsForger(relabel(format)(copy)));
      const { code, output } = await verify(await pack(server, files));
      return [code, ...output.match(/(?<=^FAILED +)\S.*/gm)];
    });
    assert.deepEqual(await Promise.all(outcomes), [
      [
        1,
        `manifest.json: in the newer format ${NEWER_FORMAT}: update rental-checklist to check it`,
      ],
      [1, 'manifest.json: not an evidence manifest'],
      [1, 'manifest.json: not an evidence manifest'],
    ]);
  });

  test('explains a cut-off ZIP and a wrong key file in a line', async () => {
    const path = await pack(server, genuine);
    await writeFile(path, (await readFile(path)).subarray(0, 5000));
    const [cutOff, notAKey] = await Promise.all([verify(path), verify(path, '--key', path)]);
    assert.deepEqual([cutOff.code, notAKey.code], [1, 1]);
    assert.match(cutOff.output, /^FAILED .*cannot be read as a ZIP.*\nNOT VERIFIED.\n$/);
    assert.match(notAKey.output, /^.* is not a public key in PEM form.\n$/);
  });
});
