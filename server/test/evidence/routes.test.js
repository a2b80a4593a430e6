import assert from 'node:assert/strict';
import { generateKeyPairSync, randomUUID, verify } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { after, before, describe, test } from 'node:test';
import { sql } from 'kysely';
import { DAY_MS, replies } from '#core';
import { checkArchive } from '../../evidence/checkArchive.js';
import {
  addMember,
  approvedTurnover,
  createChecklist,
  createClient,
  createTeam,
  ON_POSTGRES,
  startTestServer,
  submittedTurnover,
  uploadAll,
} from '../../../tests/support/index.js';
import {
  damageStored,
  evidenceOf,
  fetchEvidence,
  filesOf,
  manifestIn,
  pack,
  reportPages,
  storedPath,
} from './support.js';

const ROUTES = ['verify', 'evidence.pdf', 'evidence.zip'];

let server, team, owner, checklist;
let time = Date.now();

before(async () => {
  server = await startTestServer({ now: () => time });
  team = await createTeam(server, { roles: ['cohost', 'cleaner', 'inspector'] });
  ({ owner } = team);
  checklist = await createChecklist(owner, { name: 'Łódź "Loft"; 1/2\\ é' });
});
after(() => server.close());

test('evidence goes only to hosts and to those assigned', async () => {
  const leaver = await addMember(owner, 'cleaner');
  const turnover = await approvedTurnover(team, checklist);
  const leaversTurnover = await approvedTurnover({ owner, cleaner: leaver }, checklist);
  await owner.perform('member.remove', { id: leaver.memberId });
  const cases = [
    ...['owner', 'cohost', 'cleaner', 'inspector'].map((role) => [team[role], turnover, 200]),
    [team.cleaner, leaversTurnover, 404],
    [team.inspector, leaversTurnover, 404],
    [leaver, leaversTurnover, 404],
    [(await createTeam(server, { roles: [] })).owner, turnover, 404],
    [createClient(server), turnover, 401],
    [owner, { id: randomUUID() }, 404],
    [owner, { id: 'nonsense' }, 400],
  ];
  for (const [index, [client, asked, status]] of cases.entries()) {
    for (const route of ROUTES) {
      assert.equal((await fetchEvidence(client, asked, route)).status, status, `${index} ${route}`);
    }
  }
});

test('the ZIP holds the original bytes and a manifest that the published key signed', async () => {
  const turnover = await approvedTurnover(team, checklist);
  const files = await filesOf(owner, turnover);
  const key = await (await fetch(`${server.url}/evidence-key`)).text();
  assert.equal(String(files.get('public-key.pem')), key);
  assert.ok(verify(null, files.get('manifest.json'), key, files.get('manifest.sig')));

  const listed = new Map(manifestIn(files).photos.map((photo) => [photo.id, photo]));
  const photos = [...turnover.photos, ...checklist.items.map((item) => item.reference)];
  assert.equal(listed.size, photos.length);
  for (const { id, bytes, capturedAt, uploadedAt } of photos) {
    const entry = listed.get(id);
    assert.deepEqual(files.get(entry.file), bytes);
    assert.deepEqual([entry.capturedAt, entry.uploadedAt], [capturedAt, uploadedAt]);
  }
});

test('"captured offline" is sealed for an upload 1 ms past 24 hours, and not before', async () => {
  const turnover = await submittedTurnover(team, checklist, { upload: false });
  for (const [index, wait] of [DAY_MS, 1].entries()) {
    time += wait;
    await uploadAll(team.cleaner, [turnover.photos[index]]);
  }
  await owner.perform('turnover.approve', { id: turnover.id, round: 1 });

  const shots = manifestIn(await filesOf(owner, turnover)).photos.filter((p) => p.kind === 'item');
  assert.deepEqual(
    shots.map((photo) => photo.capturedOffline),
    [false, true],
  );
  const [, pairs] = await reportPages(server, turnover);
  assert.equal(pairs.text.match(/captured offline/g).length, 1);
});

test("exports come in the reader's language, under a safe name", async () => {
  const turnover = await approvedTurnover(team, checklist);
  const languageOf = async (query, accepted) => {
    const pdf = await evidenceOf(owner, turnover, `evidence.pdf${query}`, {
      'accept-language': accepted,
    });
    return pdf.toString('latin1').match(/\/Lang \((\w+)\)/)[1];
  };
  assert.equal(await languageOf('?lang=de', 'fr'), 'de');
  assert.equal(await languageOf('', 'ja, fr;q=0.5, pt-BR;q=0.8'), 'pt');
  assert.equal(await languageOf('', 'ja'), 'en');
  assert.equal((await fetchEvidence(owner, turnover, 'evidence.pdf?lang=xx')).status, 400);

  const { headers } = await fetchEvidence(owner, turnover, 'evidence.zip');
  assert.match(
    headers.get('content-disposition'),
    /^attachment; filename="__d_-Loft-1-2-__[\d-]+_evidence\.zip"; filename\*=UTF-8''%C5%81[\w%.-]+$/,
  );
});

test('an unapproved turnover is marked as unsealed everywhere', async () => {
  const turnover = await submittedTurnover(team, checklist, { upload: false });
  const { intact, sealed, signatureValid } = await evidenceOf(owner, turnover, 'verify');
  assert.deepEqual([intact, sealed, signatureValid], [true, false, null]);

  const pages = await reportPages(server, turnover);
  assert.ok(pages.every(({ text }) => text.includes('NOT SEALED')));
  assert.match(pages[1].text, /Waiting to upload/);
  const files = await filesOf(owner, turnover);
  assert.deepEqual([manifestIn(files).sealed, files.has('manifest.sig')], [false, false]);
  assert.match(String(files.get('README.txt')), /NOT SEALED/);
  const { headers } = await fetchEvidence(owner, turnover, 'evidence.pdf');
  assert.match(headers.get('content-disposition'), /_UNSEALED\.pdf"/);
});

describe('damage on the server', () => {
  test('a changed and a missing photo are named, and never handed out as evidence', async () => {
    const turnover = await approvedTurnover(team, checklist);
    const [changed, missing] = turnover.photos;
    assert.equal((await evidenceOf(owner, turnover, 'verify')).intact, true);
    await damageStored(server, changed);
    await rm(storedPath(server, missing));

    const verdict = replies.verify.parse(await evidenceOf(owner, turnover, 'verify'));
    assert.deepEqual([verdict.intact, verdict.signatureValid], [false, true]);
    assert.deepEqual(
      verdict.photos.filter((photo) => !photo.intact).map(({ id, status }) => [id, status]),
      [
        [changed.id, 'changed'],
        [missing.id, 'missing'],
      ],
    );

    const pages = await reportPages(server, turnover);
    assert.ok(pages.every(({ text }) => text.includes('DOES NOT MATCH ITS SEAL')));
    assert.match(pages[1].text, /file has changed.*file is missing/);
    assert.deepEqual(
      pages.flatMap((page) => page.photos.map(({ photo }) => photo.kind)),
      ['reference', 'reference'],
    );

    const { failures } = await checkArchive(await pack(server, await filesOf(owner, turnover)));
    assert.deepEqual(
      failures.map(({ problem }) => problem),
      turnover.photos.map(({ id }) => `missing (photo ${id})`),
    );
  });

  const findings = async (turnover) => {
    const { intact, signatureValid, recordMatches } = await evidenceOf(owner, turnover, 'verify');
    assert.equal(intact, false);
    return { signatureValid, recordMatches };
  };

  // Only someone who administers the database can do this.
  const withoutTrigger = (table) =>
    sql
      .raw(`drop trigger if exists "${table}_update" ${ON_POSTGRES ? `on "${table}"` : ''}`)
      .execute(server.app.db);

  test('a time edited in the database is noticed, and the sealed one is shown', async () => {
    const turnover = await approvedTurnover(team, checklist);
    await withoutTrigger('photos');
    const edit = server.app.db.updateTable('photos').set({ capturedAt: '2001-01-01T00:00:00Z' });
    await edit.where('id', '=', turnover.photos[0].id).execute();

    assert.deepEqual(await findings(turnover), { signatureValid: true, recordMatches: false });
    const text = (await reportPages(server, turnover)).map((page) => page.text).join();
    assert.match(text, /records differ from the sealed ones/);
    assert.doesNotMatch(text, /, 2001,/);

    const isMarked = async () =>
      Boolean((await owner.sync()).turnovers.find(({ id }) => id === turnover.id).sealBrokenAt);
    assert.equal(await isMarked(), true);
    const { id, capturedAt } = turnover.photos[0];
    await server.app.db.updateTable('photos').set({ capturedAt }).where('id', '=', id).execute();
    assert.equal((await evidenceOf(owner, turnover, 'verify')).intact, true);
    assert.equal(await isMarked(), false);
  });

  test("an edited manifest, or another turnover's seal, is noticed", async () => {
    const turnover = await approvedTurnover(team, checklist);
    const other = await filesOf(owner, await approvedTurnover(team, checklist));
    await withoutTrigger('seals');
    const borrowed = {
      manifest: String(other.get('manifest.json')),
      signature: other.get('manifest.sig').toString('base64'),
    };
    for (const seal of [{ manifest: 'not JSON' }, borrowed]) {
      const edit = server.app.db.updateTable('seals').set(seal);
      await edit.where('turnoverId', '=', turnover.id).execute();
      assert.deepEqual(await findings(turnover), { signatureValid: false, recordMatches: false });
    }
  });

  test('a seal made with another key is noticed', async (t) => {
    const { signingKey } = server.app;
    const { privateKey } = signingKey;
    t.after(() => Object.assign(signingKey, { privateKey }));
    signingKey.privateKey = generateKeyPairSync('ed25519').privateKey;
    const turnover = await approvedTurnover(team, checklist);
    assert.deepEqual(await findings(turnover), { signatureValid: false, recordMatches: true });
  });
});
