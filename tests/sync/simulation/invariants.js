import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { awaitedPhotos, deriveId, isHost, TRANSITIONS } from '#core';
import { HELD_FILES } from '../../../mobile/src/sync/photos/heldFiles.js';
import { allowedRows, createReplica, readWorkspace, sha256Of } from '../../support/index.js';
import { inject } from '../support/network.js';

const STATE_AFTER = {
  opened: 'in_progress',
  submitted: 'submitted',
  fixes_requested: 'needs_fixes',
  approved: 'approved',
};

const eventsOf = (all, turnoverId) =>
  all.events
    .filter((event) => event.turnoverId === turnoverId)
    .sort((a, b) => a.position - b.position);

const sentOps = ({ network }) => network.log.flatMap(({ request }) => request.data?.ops ?? []);

/** What must be so on the server for each reason that a photo may be refused for. */
const isTrueReason = (stage, all, { memberId }, { lastError, payload }) => {
  const { turnoverId } = all.turnoverItems.find(({ id }) => id === payload.turnoverItemId) ?? {};
  const turnover = all.turnovers.find(({ id }) => id === turnoverId);
  const happened = (name, id) =>
    sentOps(stage).some((op) => op.op === name && op.payload.id === id);
  const demoted = happened('member.setRole', memberId);
  const parentId = payload.turnoverItemId ?? payload.itemId ?? payload.issueId;
  const wasMissing = stage.missingParents.has(parentId);
  return {
    not_a_member: all.members.find(({ id }) => id === memberId).state === 'removed',
    not_assigned: stage.strangers.has(payload.id),
    turnover_sealed: turnover?.state === 'approved',
    forbidden: demoted || Boolean(payload.issueId),
    not_found: wasMissing,
  }[lastError];
};

const noPhotoIsLost = async (stage, all) => {
  for (const [id, { phone, bytes, unsavedForm }] of stage.saved) {
    const photo = all.photos.find((row) => row.id === id);
    if (photo?.uploadedAt) {
      const stored = await readFile(stage.app.photoStore.pathOf(photo.storagePath));
      assert.deepEqual([photo.sha256, stored], [sha256Of(bytes), bytes], 'a photo arrived changed');
      continue;
    }
    const entry = (await phone.outbox()).notSent.find((each) => each.id === id);
    assert.ok(entry, `photo ${id} is neither on the server nor in "Not sent"`);
    const explained =
      entry.state === 'unsaved' ? unsavedForm : isTrueReason(stage, all, phone.person, entry);
    assert.ok(
      !photo && explained,
      `photo ${id} is in "Not sent" for an untrue reason: ${entry.lastError}\n${JSON.stringify(entry)}`,
    );
    assert.deepEqual(
      await phone.actions.readPhotoBytes(id),
      bytes,
      'a refused photo lost its file',
    );
  }
};

const freshPull = async ({ app }, { headers }) => {
  const replica = createReplica();
  for (let more = true; more;) {
    const params = replica.cursor ? { since: replica.cursor } : {};
    const { data } = await inject(app, { method: 'GET', url: '/sync/pull', headers, params });
    replica.apply(data);
    more = data.more;
  }
  return replica.rows();
};

const phonesHoldWhatTheyMay = async (stage, all) => {
  for (const phone of stage.phones) {
    const { role, user } = phone.person;
    const rows = await phone.rows();
    const allowed = allowedRows(user, [all]);
    for (const [table, held] of Object.entries(rows)) {
      const forbidden = held.find((row) => !allowed[table].some(({ id }) => id === row.id));
      assert.ok(!forbidden, `the ${role}'s phone holds a row of ${table} that it may not see`);
    }
    const fresh = await freshPull(stage, phone.person);
    assert.deepEqual(rows, fresh, `the ${role}'s phone differs from a fresh pull`);
    assert.deepEqual(fresh, allowed, `a fresh pull differs from what the ${role} may see`);

    const mayKeep = [...rows.photos, ...(await phone.outbox()).notSent].map(({ id }) => id);
    const cached = await phone.read((sql) => sql.column(`SELECT photoId FROM ${HELD_FILES}`));
    const stray = cached.find((id) => !mayKeep.includes(id));
    assert.ok(!stray, `the ${role}'s phone still caches photo ${stray}`);
  }
};

const statesMovedForward = (stage, all) => {
  for (const turnover of all.turnovers) {
    let state = 'scheduled';
    for (const next of eventsOf(all, turnover.id).map(({ type }) => STATE_AFTER[type])) {
      if (!next) continue;
      assert.ok(TRANSITIONS[state].includes(next), `a turnover went from ${state} to ${next}`);
      state = next;
    }
    assert.equal(turnover.state, state, 'a turnover changed state without an event');
  }
};

const eachNotificationCameOnce = async (stage, all) => {
  const count = (rows, wanted) =>
    rows.filter((row) => Object.entries(wanted).every(([key, value]) => row[key] === value)).length;
  const assignments = new Map(sentOps(stage).map((op) => [op.id, op]));
  for (const { type, memberId, targetId } of all.notifications) {
    const events = eventsOf(all, targetId);
    const occasions = {
      turnover_submitted: count(events, { type: 'submitted' }),
      fixes_requested: count(events, { type: 'fixes_requested' }),
      turnover_moved: count(events, { type: 'moved' }),
      turnover_withdrawn:
        count(events, { type: 'reassigned' }) + count(events, { type: 'cancelled' }),
      issue_reported: [...assignments.values()].filter(
        ({ payload }) => payload.id === targetId && payload.priority,
      ).length,
    }[type];
    const naming = [...assignments.values()].filter(
      ({ payload }) => payload.id === targetId && Object.values(payload).includes(memberId),
    );
    const received = count(all.notifications, { type, memberId, targetId });
    assert.ok(received <= (occasions ?? naming.length), `${type} came more often than it happened`);
  }

  const owner = all.members.find((member) => isHost(member) && member.role === 'owner');
  for (const turnover of all.turnovers.filter(({ cancelledAt }) => !cancelledAt)) {
    if (!['submitted', 'approved'].includes(turnover.state)) continue;
    const photos = all.photos.filter(({ turnoverId }) => turnoverId === turnover.id);
    assert.deepEqual(awaitedPhotos(turnover, photos), [], 'a turnover still waits for a photo');
    const id = deriveId(turnover.id, 'submitted', turnover.round, owner.id);
    assert.equal(count(all.notifications, { id }), 1, 'the owner never heard of a turnover');
  }

  for (const { alerts } of stage.phones) {
    const ids = alerts.filter(({ kind }) => kind === 'notification').map((a) => a.notification.id);
    assert.equal(new Set(ids).size, ids.length, 'a phone raised one notification twice');
  }
};

const sealedEvidenceOf = async ({ app }, all, turnoverId) => {
  const own = (rows) => rows.filter((row) => row.turnoverId === turnoverId);
  const turnover = all.turnovers.find(({ id }) => id === turnoverId);
  const seal = app.db.selectFrom('seals').selectAll().where('turnoverId', '=', turnoverId);
  return {
    turnover,
    seal: await seal.executeTakeFirstOrThrow(),
    items: own(all.turnoverItems),
    events: own(all.events),
    photos: own(all.photos).filter((p) => !p.afterSeal && !turnover.missingAtSeal.includes(p.id)),
  };
};

const sealsAreUnchanged = async (stage, all) => {
  for (const { id } of all.turnovers.filter(({ state }) => state === 'approved')) {
    const evidence = await sealedEvidenceOf(stage, all, id);
    assert.deepEqual(evidence, stage.sealed.get(id), 'sealed evidence has changed');
    const request = {
      method: 'GET',
      url: `/turnovers/${id}/verify`,
      headers: stage.people[0].headers,
    };
    assert.ok((await inject(stage.app, request)).data.intact, 'a seal does not verify');
  }
};

const nothingWentWrong = (stage) => {
  const errors = [...stage.surprises, ...stage.phones.flatMap((phone) => phone.crashes)];
  if (errors.length > 0) throw errors[0];
  const failed = stage.network.log.find(({ response }) => response.status >= 500);
  assert.ok(!failed, `the server failed on ${failed?.request.url}`);
};

/** Notes, as the run goes, what the invariants will compare its end with. */
export const observe = (stage) => {
  stage.sealed = new Map();
  stage.missingParents = new Set();
  // Photos by a host whose offline assignment to themselves never took effect.
  stage.strangers = new Set();
  stage.network.afterServe = async ({ data }, response) => {
    const outcomes = (response.data.results ?? []).map(({ error }, index) => ({
      ...data.ops[index],
      error,
    }));
    const approvals = outcomes.filter(({ op, error }) => op === 'turnover.approve' && !error);
    const orphans = outcomes.filter(({ op, error }) => op === 'photo.add' && error);
    if (approvals.length + orphans.length === 0) return;
    const all = await readWorkspace(stage, stage.workspaceId);
    for (const { payload } of approvals.filter((op) => !stage.sealed.has(op.payload.id))) {
      stage.sealed.set(payload.id, await sealedEvidenceOf(stage, all, payload.id));
    }
    const known = new Set([...all.turnoverItems, ...all.items, ...all.issues].map(({ id }) => id));
    for (const { payload } of orphans) {
      const parentId = payload.turnoverItemId ?? payload.itemId ?? payload.issueId;
      if (!known.has(parentId)) stage.missingParents.add(parentId);
      const { turnoverId } = all.turnoverItems.find(({ id }) => id === parentId) ?? {};
      const author = stage.saved.get(payload.id)?.phone.person.memberId;
      if (!eventsOf(all, turnoverId).some(({ memberId }) => memberId === author))
        stage.strangers.add(payload.id);
    }
  };
};

/** Throws at the first promise that the healed run has broken. Resolves to the server's rows. */
export const checkInvariants = async (stage) => {
  const all = await readWorkspace(stage, stage.workspaceId);
  for (const check of [
    nothingWentWrong,
    noPhotoIsLost,
    phonesHoldWhatTheyMay,
    statesMovedForward,
    eachNotificationCameOnce,
    sealsAreUnchanged,
  ]) {
    await check(stage, all);
  }
  return all;
};
