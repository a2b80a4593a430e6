import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeEvidence, findLastApproved, turnoverItemIdFor } from '../index.js';
import {
  ASSIGNMENT,
  id,
  photoOfTowels,
  shootTowels,
  TOWELS,
  TURNOVER,
  WINDOW,
  withTurnover,
} from './support.js';

const FIRST = { id: TURNOVER, round: 1 };
const SECOND = { id: TURNOVER, round: 2 };
const LAMP = { id: id('lamp'), propertyId: id('casa'), turnoverId: TURNOVER, title: 'Broken lamp' };
const IN_FORMAT_1 = { sealFormat: 1, issuesAtSeal: [] };

const evidenceOf = ({ all, get }, changes, verdict) => {
  const tables = ['turnoverItems', 'photos', 'events', 'issues'].map((name) => [name, all(name)]);
  const turnover = { ...get('turnovers', TURNOVER), ...changes };
  return describeEvidence({ turnover, ...Object.fromEntries(tables) }, verdict);
};
const itemsOf = (...what) => evidenceOf(...what).rooms[0].items;
const photoNamed = (workspace, name) => evidenceOf(workspace).photos.find((p) => p.id === id(name));

const giveTo = ({ perform }, who) =>
  perform('owner', 'turnover.reassign', { id: TURNOVER, cleanerId: id(who) });
const finishAndApprove = async ({ perform }, round = FIRST, who = 'cleaner') => {
  await perform(who, 'turnover.submit', round);
  await perform('owner', 'turnover.approve', round);
};
const addPhoto = async ({ perform, upload }, name, fields, who = 'cleaner') => {
  const sha256 = id(name).replaceAll('-', '').repeat(2);
  await perform(who, 'photo.add', { ...photoOfTowels(name), sha256, ...fields });
  await upload(id(name));
};
const reportLamp = async (workspace, fields) => {
  await workspace.perform('cleaner', 'issue.save', { ...LAMP, note: 'Shade cracked' });
  await addPhoto(workspace, 'crack', { turnoverItemId: null, issueId: LAMP.id, ...fields });
  await workspace.perform('cleaner', 'issue.save', { id: LAMP.id, photoIds: [id('crack')] });
};

test('it names who did the work, not who was given the turnover after Finish', async () => {
  const workspace = await withTurnover('submitted');
  await giveTo(workspace, 'owner');
  await workspace.perform('owner', 'turnover.approve', FIRST);
  for (const seal of [{}, IN_FORMAT_1]) {
    const { summary, turnover } = evidenceOf(workspace, seal);
    assert.deepEqual(summary.people, { cleaner: [id('cleaner')], reviewer: [id('owner')] });
    assert.deepEqual([turnover.cleanerId, turnover.assigneeId], [id('cleaner'), id('owner')]);
    assert.equal(summary.remarks.selfReviewed, undefined);
  }
});

test('everyone who cleaned is named, and a reviewer among them is disclosed', async () => {
  const workspace = await withTurnover('in_progress');
  await giveTo(workspace, 'owner');
  assert.deepEqual(evidenceOf(workspace).summary.people, {
    cleaner: [id('cleaner')],
    assignee: [id('owner')],
  });
  await workspace.perform('owner', 'turnoverItem.complete', { id: WINDOW });
  await finishAndApprove(workspace, FIRST, 'owner');
  const { people, remarks } = evidenceOf(workspace).summary;
  assert.deepEqual([people.cleaner, remarks.selfReviewed], [[id('cleaner'), id('owner')], true]);
});

test('work that was set aside replaces nothing, and counts once it is given back', async () => {
  const workspace = await withTurnover('scheduled');
  await giveTo(workspace, 'owner');
  for (const name of ['shot', 'retake']) await shootTowels(workspace, name, { round: 1 });
  const fates = () =>
    ['shot', 'retake'].map((name) => photoNamed(workspace, name)).map((p) => [p.role, p.setAside]);
  assert.deepEqual(fates(), [
    ['unused', true],
    ['unused', true],
  ]);
  assert.deepEqual(evidenceOf(workspace).summary.people, { assignee: [id('owner')] });
  assert.deepEqual(Object.keys(evidenceOf(workspace).summary.times), ['due']);

  await giveTo(workspace, 'cleaner');
  assert.deepEqual(fates(), [
    ['replaced', false],
    ['item', false],
  ]);
  assert.deepEqual(evidenceOf(workspace).summary.people, { cleaner: [id('cleaner')] });
});

test("an item's only photo is not called replaced, even beside found and extra ones", async () => {
  const workspace = await withTurnover('in_progress');
  await workspace.perform('cleaner', 'turnoverItem.skip', { id: TOWELS, naReason: 'In the wash' });
  const inFormat1 = { ...IN_FORMAT_1, sealedAt: ASSIGNMENT.dueAt };
  assert.equal(itemsOf(workspace, inFormat1)[0].spare[0].role, 'unused');

  for (const purpose of ['found', 'extra']) await addPhoto(workspace, purpose, { purpose });
  const [{ found, result, further, spare }] = itemsOf(workspace);
  assert.deepEqual(
    [found, result, ...further, ...spare].map((photo) => photo?.role),
    ['found', undefined, 'extra', 'unused'],
  );
});

const WINDOW_STEPS = {
  done: [['cleaner', 'turnoverItem.complete', { id: WINDOW }]],
  undone: [['cleaner', 'turnoverItem.undo', { id: WINDOW }]],
  'sent back': [
    ['cleaner', 'turnover.submit', FIRST],
    ['owner', 'turnoverItem.review', { id: WINDOW, verdict: 'flagged' }],
    ['owner', 'turnover.requestFixes', FIRST],
    ['cleaner', 'turnover.open', FIRST],
  ],
};
for (const [steps, status] of [
  [[], 'pending'],
  [['done'], 'ok'],
  [['done', 'undone'], 'pending'],
  [['done', 'sent back'], 'pending'],
  [['sent back', 'done'], 'ok'],
]) {
  test(`an optional item that was [${steps}] and then marked OK reads ${status}`, async () => {
    const workspace = await withTurnover('in_progress');
    const { get, perform } = workspace;
    for (const op of steps.flatMap((step) => WINDOW_STEPS[step])) await perform(...op);
    const { round } = get('turnovers', TURNOVER);
    await perform('cleaner', 'turnover.submit', { id: TURNOVER, round });
    await perform('owner', 'turnoverItem.review', { id: WINDOW, verdict: 'ok' });
    await perform('owner', 'turnover.approve', { id: TURNOVER, round });
    for (const seal of [{}, IN_FORMAT_1]) assert.equal(itemsOf(workspace, seal)[1].status, status);
  });
}

test("a second round shows neither the first one's Finish nor its review", async () => {
  const workspace = await withTurnover('needs_fixes');
  const shown = () => {
    const { people, times } = evidenceOf(workspace).summary;
    return ['finished', 'fixesRequested', 'approved', 'reviewer'].filter(
      (k) => times[k] ?? people[k],
    );
  };
  assert.deepEqual(shown(), ['finished', 'fixesRequested', 'reviewer']);
  await workspace.perform('cleaner', 'turnover.open', FIRST);
  assert.deepEqual(shown(), []);
  await shootTowels(workspace, 'redone');
  await workspace.perform('cleaner', 'turnover.submit', SECOND);
  assert.deepEqual(shown(), ['finished']);
  await workspace.perform('owner', 'turnover.approve', SECOND);
  assert.deepEqual(shown(), ['finished', 'approved', 'reviewer']);
});

test("the first photo may be an issue's, and the server's own times stand beside it", async () => {
  const workspace = await withTurnover('in_progress');
  const capturedAt = '2027-01-05T04:00:00.000Z';
  await reportLamp(workspace, { capturedAt });
  const { firstPhoto, firstReceived, lastUploaded } = evidenceOf(workspace).summary.times;
  const [shot, crack] = ['first shot', 'crack'].map((name) => workspace.get('photos', id(name)));
  assert.deepEqual(
    [firstPhoto, firstReceived, lastUploaded],
    [capturedAt, shot.recordedAt, crack.uploadedAt],
  );
});

test('a photo from the gallery claims no capture time, nor anything that follows from one', async () => {
  const workspace = await withTurnover('in_progress');
  const picked = '2027-01-01T00:00:00.000Z';
  await reportLamp(workspace, { capturedAt: picked, fromGallery: true });
  const { capturedAt, pickedAt, capturedOffline, notes } = photoNamed(workspace, 'crack');
  assert.deepEqual(
    [capturedAt, pickedAt, capturedOffline, notes],
    [null, picked, false, ['from_gallery']],
  );
  const { summary, timeline } = evidenceOf(workspace);
  assert.equal(summary.times.firstPhoto, photoNamed(workspace, 'first shot').capturedAt);
  assert.equal(timeline.at(-1).type, 'picked');
});

test('one file for two items, or the reference as a result, is noted and counted', async () => {
  const workspace = await withTurnover('in_progress');
  const { get, put } = workspace;
  const capturedAt = '2027-01-06T00:10:00.000Z';
  await addPhoto(workspace, 'model', { turnoverItemId: null, itemId: id('towels') }, 'owner');
  put('turnoverItems', { ...get('turnoverItems', TOWELS), referencePhotoIdSnapshot: id('model') });
  for (const [name, original] of [
    ['twin', 'first shot'],
    ['copy', 'model'],
  ]) {
    const { sha256 } = get('photos', id(original));
    await addPhoto(workspace, name, { turnoverItemId: WINDOW, sha256, capturedAt });
  }
  assert.deepEqual(
    ['model', 'first shot', 'twin', 'copy'].map((name) => photoNamed(workspace, name).notes),
    [[], ['duplicate'], ['duplicate'], ['same_as_reference']],
  );
  assert.equal(evidenceOf(workspace).summary.remarks.noted, 3);
});

test('a photo that was removed from its issue is marked, unless that came after the seal', async () => {
  const roles = [];
  for (const isSealed of [false, true]) {
    const workspace = await withTurnover('in_progress');
    await reportLamp(workspace);
    if (isSealed) await finishAndApprove(workspace);
    await workspace.perform('owner', 'issue.save', { id: LAMP.id, removePhotoIds: [id('crack')] });
    roles.push(evidenceOf(workspace).issues[0].photos[0].role);
  }
  assert.deepEqual(roles, ['removed', 'issue']);
});

test('later edits of an issue stay out, and format 1 gives no more of one than its title', async () => {
  const workspace = await withTurnover('in_progress');
  await reportLamp(workspace);
  await finishAndApprove(workspace);
  const before = evidenceOf(workspace);
  const note = 'Closet code';
  await workspace.perform('owner', 'issue.save', { id: LAMP.id, title: 'Lamp is fine', note });
  await workspace.perform('owner', 'issue.save', {
    ...LAMP,
    id: id('key'),
    title: 'Spare key',
    note,
  });
  assert.deepEqual(evidenceOf(workspace), before);
  assert.equal(before.issues[0].note, 'Shade cracked');

  const first = evidenceOf(workspace, IN_FORMAT_1);
  assert.deepEqual([first.issues[0].title, first.issuesSealed], ['Lamp is fine', false]);
  assert.doesNotMatch(JSON.stringify(first), /Closet code|Spare key/);
});

test("the seal's state follows the server's marks as well as a check", async () => {
  const stateOf = (...what) => evidenceOf(...what).seal.state;
  assert.equal(stateOf(await withTurnover('submitted')), 'unsealed');
  const workspace = await withTurnover('approved');
  const shot = workspace.get('photos', id('first shot'));
  const found = (status) => ({ photos: [{ id: shot.id, status }] });
  assert.deepEqual(
    [
      stateOf(workspace, { sealedAt: null }),
      stateOf(workspace, {}, found('intact')),
      stateOf(workspace, {}, found('changed')),
      stateOf(workspace, {}, { signatureValid: false }),
      stateOf(workspace, { sealBrokenAt: shot.uploadedAt }),
    ],
    ['pending', 'sealed', 'broken', 'broken', 'broken'],
  );
  workspace.put('photos', { ...shot, damagedAt: shot.uploadedAt });
  assert.deepEqual(
    [stateOf(workspace), stateOf(workspace, {}, found('intact'))],
    ['broken', 'broken'],
  );
});

test('the timeline folds routine steps, but never a note or a change of person', async () => {
  const workspace = await withTurnover('in_progress');
  await shootTowels(workspace, 'retake');
  await giveTo(workspace, 'owner');
  await addPhoto(workspace, 'late');
  await addPhoto(workspace, 'own', {}, 'owner');
  await workspace.perform('owner', 'turnover.submit', FIRST);
  for (const review of [{ id: TOWELS }, { id: WINDOW, note: 'Well done' }]) {
    await workspace.perform('owner', 'turnoverItem.review', { ...review, verdict: 'ok' });
  }
  assert.equal(
    evidenceOf(workspace)
      .timeline.map(({ type, total }) => `${total} ${type}`)
      .join(', '),
    '1 created, 1 opened, 2 photo, 1 reassigned, 1 photo, 1 photo, 1 submitted, 1 ok, 1 ok',
  );
});

test('the last approved photo is the latest one from before, however far back', async () => {
  const dayOf = (day) => new Date(Date.UTC(2027, 0, day)).toISOString();
  const tables = { turnovers: [], turnoverItems: [], photos: [] };
  const PHOTOS = { 1: {}, 2: {}, 3: { undecodable: true }, 20: {}, 28: {} };
  for (let day = 1; day <= 28; day += 1) {
    const turnoverItemId = turnoverItemIdFor(id(day), id('towels'));
    const state = day === 20 ? 'submitted' : 'approved';
    tables.turnovers.push({ id: id(day), state, submittedAt: dayOf(day) });
    tables.turnoverItems.push({ id: turnoverItemId, photoId: PHOTOS[day] && day });
    tables.photos.push({ id: day, turnoverItemId, uploadedAt: dayOf(day), ...PHOTOS[day] });
  }
  const getMany = async (table, ids) => tables[table].filter((row) => ids.includes(row.id));
  const dayBefore = async (day) =>
    (await findLastApproved(getMany, { ...tables, itemId: id('towels'), before: dayOf(day) }))?.id;
  assert.deepEqual(await Promise.all([0, 27, 29].map(dayBefore)), [undefined, 2, 28]);
});
