// Each story leaves a phone with work in every state that the app can be killed in. It resolves to
// `[table, fields]` for rows that the server should hold once that work is sent.
import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '#core';
import { smallPhoto } from './serverStory.js';

const TOO_LARGE = {
  status: 413,
  headers: {},
  data: { error: { code: 'photo_too_large', message: '' } },
};

// The second way of each is 77d3ebd's.
const saveForm = ({ actions }, id, place, op) =>
  actions.saveForm?.({ photoIds: [id], place }) ??
  actions.saveDraft(id, { target: place, after: [op] });
const leaveForm = ({ actions }, id) => (actions.leaveUnsaved ?? actions.closeDraft)(id);

const stopCompressing = (phone) => void (phone.compress = () => new Promise(() => {}));

/** The shutter stores its file, but gets no further. */
const withoutRow = (phone, press) => async (bytes) => {
  const fault = new Error('No transaction');
  phone.beforeStep = (step) => step === 'exec' && Promise.reject(fault);
  await press(bytes).catch(() => {});
  phone.beforeStep = null;
  phone.crashes = phone.crashes.filter((error) => error !== fault);
};

export const cleanerStory = async ({ release, world, checklist, phone, take }) => {
  const { team, pass } = world;
  const { perform } = phone.actions;
  const run = await release.scheduleTurnover(team, checklist);
  const other = await release.scheduleTurnover(team, world.checklist);
  const assignOther = ({ memberId }) =>
    team.owner.perform('turnover.reassign', { id: other.id, cleanerId: memberId });
  await pass(SECOND_MS);
  for (const { id } of [run, other]) await perform('turnover.open', { id, round: 1 });

  const items = [...run.items];
  const shoot = (bytes) => phone.shoot(items.shift().id, bytes);
  await take('an uploaded photo', 'arrives', shoot);

  release.goOffline(phone);
  await take('a refused photo', 'retried', (bytes) => phone.shoot(other.items[0].id, bytes));
  const refusedSkip = { id: other.items[1].id, naReason: 'No water' };
  await perform('turnoverItem.skip', { ...refusedSkip, round: 1 });
  await assignOther(team.cohost);
  release.goOnline(phone);
  await pass(MINUTE_MS);
  await assignOther(team.cleaner);
  await pass(MINUTE_MS);

  phone.transport.fault = release.onPath('/photos', { answer: TOO_LARGE });
  await take('a photo whose bytes were refused', 'retried', shoot);

  phone.transport.fault = release.onPath('/photos', { reset: true });
  await take('a photo that has used up its retries', 'arrives', shoot);
  const missed = await take('a photo whose file is known to be gone', 'gone', shoot);
  const unmissed = await take('a photo whose file has gone unnoticed', 'gone', shoot);
  phone.folder().remove(missed.file);
  await pass(10 * MINUTE_MS);
  await take('a photo that waits to upload', 'arrives', shoot);

  phone.transport.fault = ({ url }) =>
    url === '/sync/push' ? { loseReply: true } : { reset: true };
  const unanswered = { id: items.pop().id, naReason: 'Removed by the host' };
  await perform('turnoverItem.skip', { ...unanswered, round: 1 });
  await pass(SECOND_MS);

  release.goOffline(phone);
  await pass(SECOND_MS);
  phone.folder().remove(unmissed.file);
  const place = { propertyId: run.propertyId, turnoverId: run.id };
  const issue = { id: randomUUID(), ...place, title: 'Lamp', note: 'Über dem Bett' };
  await perform('issue.save', issue);
  await perform('issue.save', { id: issue.id, title: 'Broken lamp' });
  await take('a photo that the server has not heard of', 'arrives', shoot);
  const emptied = await take('a photo that only its safety copy holds', 'arrives', shoot);
  phone.folder().write(emptied.file, Buffer.alloc(0));

  stopCompressing(phone);
  const inForm = (bytes) => release.shootInForm(phone, { ...place, issueId: issue.id }, bytes);
  await take('a raw shot', 'arrives', shoot);
  const damage = await take('a raw shot of an issue', 'arrives', inForm);
  await saveForm(phone, damage.id, { issueId: issue.id }, [
    'issue.save',
    { id: issue.id, photoIds: [damage.id] },
  ]);
  await take('a draft in an open form', 'draft', inForm);
  await take('a shot with no row', 'arrives', withoutRow(phone, shoot));
  await take('a draft with no row', 'draft', withoutRow(phone, inForm));

  const photographed = run.items.filter((item) => !items.includes(item)).slice(0, -1);
  return [
    ...[...photographed, other.items[0]].map(({ id }) => ['turnoverItems', { id, status: 'done' }]),
    ['turnoverItems', { ...refusedSkip, status: 'na' }],
    ['turnoverItems', { ...unanswered, status: 'na' }],
    ['issues', { ...issue, title: 'Broken lamp', photoIds: [damage.id] }],
  ];
};

export const hostStory = async ({ release, world, phone, take }) => {
  const { team, checklist } = world;
  const { propertyId, rooms, items } = checklist;
  const finished = await release.submittedTurnover(team, checklist, { photoFor: smallPhoto });
  await world.pass(SECOND_MS);
  await world.finish(phone.actions.prefetchPreviews(finished.photos.map(({ id }) => id)));

  // The server takes this op, but no pull brings its result.
  phone.transport.fault = release.onPath('/sync/pull', { reset: true });
  const room = { id: rooms[0].id, name: 'Main bathroom' };
  await phone.actions.perform('room.save', room);
  await world.pass(SECOND_MS);

  release.goOffline(phone);
  const [{ id: itemId, roomId }] = items;
  const inForm = (place) => (bytes) => release.shootInForm(phone, place, bytes);
  const reference = await take('a reference photo', 'arrives', inForm({ roomId, itemId }));
  const item = { id: itemId, referencePhotoId: reference.id };
  await saveForm(phone, reference.id, { itemId }, ['item.save', item]);
  const left = await take('a draft whose form has gone', 'draft', inForm({ roomId }));
  leaveForm(phone, left.id);

  const property = { id: propertyId, addressNote: 'Key box 4711' };
  const cleanerId = team.cleaner.memberId;
  const next = { id: randomUUID(), propertyId, cleanerId, dueAt: team.owner.time() };
  await phone.actions.performAll([
    ['property.save', property],
    [
      'turnoverItem.review',
      { id: finished.items[0].id, verdict: 'flagged', note: 'Damp', round: 1 },
    ],
    ['turnover.approve', { id: finished.id, round: 1 }],
    ['turnover.create', next],
  ]);
  await world.pass(SECOND_MS);

  return [
    ['rooms', room],
    ['items', item],
    ['properties', property],
    ['turnoverItems', { id: finished.items[0].id, status: 'flagged', reviewNote: 'Damp' }],
    ['turnovers', { id: finished.id, state: 'approved' }],
    ['turnovers', { ...next, state: 'scheduled' }],
  ];
};
