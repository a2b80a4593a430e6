import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, flagIssueIdFor, OPS, ROLES } from '#core';
import { readRows } from '../../db/rows.js';
import { purgeExpired } from '../../upkeep/purge.js';
import {
  addPhoto,
  approvedTurnover,
  bodyOf,
  createChecklist,
  createClock,
  createTeam,
  createWorkspace,
  drawPhoto,
  preparePhoto,
  scheduleTurnover,
  signUp,
  startTestServer,
  submittedTurnover,
  uploadAll,
} from '../../../tests/support/index.js';
import {
  evidenceOf,
  filesOf,
  manifestIn,
  raiseIssue,
  reportPages,
  secondRound,
} from './support.js';

const start = async (t) => {
  const clock = createClock();
  const server = await startTestServer({ now: clock.now });
  t.after(server.close);
  const team = await createTeam(server, { roles: ['cohost', 'cleaner', 'inspector'] });
  return { clock, server, team, checklist: await createChecklist(team.owner) };
};

/** Everything that the seal covers, as a reader gets it. Fails unless it verifies. */
const sealedBytes = async (reader, turnover) => {
  const { intact, sealed } = await evidenceOf(reader, turnover, 'verify');
  assert.deepEqual({ intact, sealed }, { intact: true, sealed: true });
  const files = await filesOf(reader, turnover);
  const served = [];
  for (const { id } of manifestIn(files).photos.filter(({ file }) => file)) {
    served.push(bodyOf(await reader.download(id)));
  }
  return { served, files: [...files].filter(([name]) => /^(manifest|photos\/)/.test(name)) };
};

/** For each op, the payloads that come closest to touching an approved turnover. */
const attemptsOn = async (client, { team, checklist, turnover, issue }) => {
  const { id, propertyId, items, photos } = turnover;
  const [item] = items;
  const [{ id: itemId, roomId, reference }] = checklist.items;
  const step = [1, 2, 3].map((round) => ({ id, round }));
  const shot = async (target) => (await preparePhoto(client, target)).payload;
  const linkId = randomUUID();
  const cleanerId = team.cleaner.memberId;
  return {
    'turnover.create': [{ id, propertyId, cleanerId, dueAt: client.time() }],
    'turnover.reassign': [{ id, cleanerId: team.owner.memberId, dueAt: client.time() }],
    'turnover.cancel': [{ id }],
    'turnover.open': step,
    'turnover.submit': step,
    'turnover.requestFixes': step,
    'turnover.approve': step,
    'turnoverItem.complete': [{ id: item.id, photoId: photos[0].id, note: 'Later' }],
    'turnoverItem.undo': [{ id: item.id }],
    'turnoverItem.annotate': [{ id: item.id, note: 'Later' }],
    'photo.copyAsReference': [{ id: randomUUID(), photoId: photos[0].id }],
    'turnoverItem.skip': [{ id: item.id, naReason: 'Never mind' }],
    'turnoverItem.review': ['ok', 'flagged'].map((verdict) => ({ id: item.id, verdict })),
    'photo.add': [
      await shot({ turnoverItemId: item.id }),
      await shot({ turnoverItemId: item.id, round: 1 }),
      await shot({ turnoverItemId: item.id, purpose: 'found' }),
      await shot({ turnoverItemId: item.id, purpose: 'extra' }),
      await shot({ issueId: issue.id }),
      await shot({ itemId }),
      { ...(await shot({ issueId: issue.id })), id: photos[0].id },
      { ...(await shot({ itemId })), id: reference.id },
    ],
    'photo.reportLost': [photos[0], reference, issue.photo].map((photo) => ({ id: photo.id })),
    'issue.save': [
      { id: issue.id, title: 'Renamed', turnoverId: null, removePhotoIds: [issue.photo.id] },
      { id: flagIssueIdFor(item.id), note: 'No stain', status: 'resolved' },
      { id: randomUUID(), propertyId, turnoverId: id, title: 'New', photoIds: [photos[0].id] },
    ],
    'item.save': [{ id: itemId, title: 'Renamed', referencePhotoId: null, sortOrder: 9 }],
    'item.delete': [{ id: itemId }],
    'room.save': [{ id: roomId, name: 'Renamed' }],
    'room.delete': [{ id: roomId }],
    'property.save': [{ id: propertyId, name: 'Renamed', timezone: 'Asia/Tokyo' }],
    'property.delete': [{ id: propertyId }],
    'property.restore': [{ id: propertyId }],
    'link.create': [{ id: linkId, turnoverId: id }],
    'link.revoke': [{ id: linkId }],
    'notification.read': [{ id }],
    'member.savePreferences': [{ language: 'de' }],
    'member.invite': [{ id: cleanerId, email: 'new@example.com', role: 'cleaner' }],
    'member.renewInvite': [{ id: cleanerId }],
    'member.accept': [{ id: cleanerId, code: 'ANYTHING' }],
    'member.decline': [{ id: cleanerId }],
    'member.setRole': [{ id: cleanerId, role: 'inspector' }],
    'member.remove': [{ id: cleanerId }],
    'workspace.create': [{ id: team.workspaceId, name: 'Again', memberId: cleanerId }],
    'workspace.save': [{ name: 'Renamed' }],
    'workspace.delete': [{ name: 'Renamed' }],
    'workspace.restore': [{}],
    'workspace.handOver': [{ memberId: team.cohost.memberId }],
    'member.leave': [{ id: client.memberId }],
  };
};

const tryEveryRoute = async (client, { turnover, issue }) => {
  const photos = [turnover.photos[0], turnover.items[0].reference, issue.photo];
  for (const photo of photos) {
    await client.upload(photo);
    await client.upload({ ...photo, capturedAt: '2020-01-01T00:00:00.000Z' });
    assert.ok((await client.upload({ ...photo, bytes: await drawPhoto('other') })).status >= 400);
  }
  // Signing out would turn every later attempt into a 401.
  const api = bodyOf(await client.request('GET', '/openapi.json'));
  const paths = Object.keys(api.paths).filter((path) => path !== '/auth/signout');
  for (const path of [...paths, '/turnovers/{id}']) {
    const id = path.startsWith('/photos') ? photos[0].id : turnover.id;
    for (const method of ['GET', 'POST', 'PUT', 'PATCH', 'DELETE']) {
      const body = method === 'GET' ? undefined : { id };
      const { status } = await client.request(method, path.replace('{id}', id), body);
      assert.ok(status < 500, `${method} ${path} gave ${status}`);
    }
  }
};

for (const role of [...ROLES, 'stranger']) {
  test(`no op or route of the ${role}'s changes approved evidence`, async (t) => {
    const { server, team, checklist } = await start(t);
    const turnover = await submittedTurnover(team, checklist);
    const issue = await raiseIssue(team.cleaner, turnover);
    await secondRound(team, turnover, [turnover.items[0]]);
    await team.inspector.perform('turnover.approve', { id: turnover.id, round: 2 });
    const before = await sealedBytes(team.owner, turnover);

    const client = team[role] ?? (await createWorkspace(await signUp(server)));
    const scene = { team, checklist, turnover, issue };
    await tryEveryRoute(client, scene);
    const attempts = await attemptsOn(client, scene);
    assert.deepEqual(Object.keys(attempts).sort(), Object.keys(OPS).sort());
    for (const workspaceId of new Set([team.workspaceId, client.workspaceId])) {
      for (const [op, payloads] of Object.entries(attempts)) {
        for (const payload of payloads) {
          const outcome = await client.attempt(op, payload, { workspaceId });
          if (op.startsWith('turnover')) assert.notEqual(outcome, 'applied', op);
          assert.ok(OPS[op].payload.safeParse(payload).success, op);
        }
      }
    }
    // The client has left the workspace by now.
    const reader = client === team.owner ? team.cohost : team.owner;
    assert.deepEqual(await sealedBytes(reader, turnover), before);
  });
}

test("a seal outlives its cleaner's account, and never held a name", async (t) => {
  const { server, team, checklist } = await start(t);
  const { owner, cleaner } = team;
  const turnover = await approvedTurnover(team, checklist);
  const before = await sealedBytes(owner, turnover);
  const reportText = async () => (await reportPages(server, turnover)).map((p) => p.text).join();
  assert.match(await reportText(), /Cleaned by Carla/);

  bodyOf(await cleaner.request('DELETE', '/account', { password: cleaner.password }));

  assert.deepEqual(await sealedBytes(owner, turnover), before);
  assert.doesNotMatch(String(new Map(before.files).get('manifest.json')), /Carla|Olivia|@/);
  assert.match(await reportText(), /Cleaned by Former member/);
  assert.doesNotMatch(await reportText(), /Carla/);
});

test("a seal outlives its property's purge", async (t) => {
  const { clock, server, team, checklist } = await start(t);
  const turnover = await submittedTurnover(team, checklist);
  const issue = await raiseIssue(team.cleaner, turnover);
  await team.owner.perform('turnover.approve', { id: turnover.id, round: 1 });
  await raiseIssue(team.owner, turnover);
  const before = await sealedBytes(team.owner, turnover);

  await team.owner.perform('property.delete', { id: checklist.propertyId });
  clock.advance(31 * DAY_MS);
  await purgeExpired(server.app);

  assert.deepEqual(await readRows(server.app.db, 'issues', 'id', [issue.id]), []);
  assert.deepEqual(await sealedBytes(team.owner, turnover), before);
});

test('a photo that arrives after the seal stays outside it', async (t) => {
  const { team, checklist } = await start(t);
  const { owner, cleaner } = team;
  const turnover = await submittedTurnover(team, checklist);
  const { photo } = await raiseIssue(cleaner, turnover, {}, { upload: false });
  await owner.perform('turnover.approve', {
    id: turnover.id,
    round: 1,
    withoutPhotoIds: [photo.id],
  });
  const before = await sealedBytes(owner, turnover);

  await uploadAll(cleaner, [photo]);

  assert.deepEqual(await sealedBytes(owner, turnover), before);
  const files = await filesOf(owner, turnover);
  const { file, neverArrived, sha256 } = manifestIn(files).photos.at(-1);
  assert.deepEqual([file, neverArrived, sha256], [null, true, photo.payload.sha256]);
  assert.deepEqual(files.get('after-seal/0001-issue.jpg'), photo.bytes);
});

test('a reference photo that never arrived can be reported lost without harm', async (t) => {
  const { team } = await start(t);
  const { owner } = team;
  const checklist = await createChecklist(owner, { references: false });
  const itemId = checklist.items[0].id;
  const reference = await addPhoto(owner, { itemId }, { upload: false });
  await owner.perform('item.save', { id: itemId, referencePhotoId: reference.id });
  const turnover = await approvedTurnover(team, checklist);
  const before = await sealedBytes(owner, turnover);

  await owner.perform('photo.reportLost', { id: reference.id });

  assert.deepEqual(await sealedBytes(owner, turnover), before);
});

test('ops that follow an approval in the same push are not in its seal', async (t) => {
  const { team } = await start(t);
  const { owner } = team;
  const rooms = { Hall: [{ title: 'Swept', photoRequired: false }] };
  const checklist = await createChecklist(owner, { rooms, references: false });
  const turnover = await scheduleTurnover(team, checklist, { cleanerId: owner.memberId });
  const { id, propertyId } = turnover;
  const issueId = randomUUID();
  await owner.performAll([
    ...['open', 'submit', 'approve'].map((step) => [`turnover.${step}`, { id, round: 1 }]),
    ['issue.save', { id: issueId, propertyId, turnoverId: id, title: 'Complaint' }],
    ['photo.add', (await preparePhoto(owner, { issueId })).payload],
  ]);

  const { photos, selfReviewed } = manifestIn(new Map((await sealedBytes(owner, turnover)).files));
  assert.deepEqual({ photos, selfReviewed }, { photos: [], selfReviewed: true });
});
