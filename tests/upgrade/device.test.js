// Today's sync engine on what earlier releases left on a phone.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import Database from 'better-sqlite3';
import { MINUTE_MS, SECOND_MS } from '#core';
import { evidenceOf } from '../../server/test/evidence/support.js';
import {
  bodyOf,
  byId,
  createReplica,
  ON_POSTGRES,
  serverFor,
  sha256Of,
  signIn,
} from '../support/index.js';
import { createDevice } from '../sync/support/device.js';
import { createNetwork } from '../sync/support/network.js';
import { memoryStorage } from '../sync/support/storage.js';
import { createVirtualClock } from '../sync/support/virtualClock.js';
import { goOffline, goOnline, stopAtStep } from '../sync/support/world.js';
import { assertKept } from './support/compare.js';
import { SETS } from './support/sets.js';
import { storageFrom } from './support/storage.js';

// SQLite opens a database in memory only if these two bytes of its header ask for no write-ahead log.
const inMemory = (bytes) => new Database(Buffer.from(bytes).fill(1, 18, 20));

/** A recorded phone with today's app on it, offline and not yet launched. */
const updatedPhone = (set, role) => {
  const { serverUrl, settings, keychain } = set.phones[role];
  const storage = memoryStorage();
  for (const [name, bytes] of set.filesIn(`phones/${role}/databases`)) {
    storage.databases.set(name, inMemory(bytes));
  }
  for (const [name, bytes] of set.filesIn(`phones/${role}/photos`)) {
    storage.folder(keychain.account).write(name, bytes);
  }
  const clock = createVirtualClock(set.now);
  const network = createNetwork(clock);
  const transport = network.link();
  const phone = createDevice({ serverUrl, settings, keychain, storage, clock, transport });
  goOffline(phone);
  return { phone, clock, network };
};

const hashOn = async (phone, id) =>
  sha256Of(await phone.clock.finish(phone.actions.readPhotoBytes(id)));

// A shot with no row gets a new op at each recovery, and so its event gets a new id.
const comparable = (rows) => ({
  ...rows,
  events: byId(rows.events.map((row) => ({ ...row, id: `${row.turnoverId} ${row.position}` }))),
});

/** The phone shows and holds what the earlier release would have. */
const assertUntouched = async (phone, { rows, outbox, cachedIds, photos }) => {
  assertKept(comparable(await phone.rows()), comparable(rows), 'rows');

  const { waiting, notSent } = await phone.outbox();
  const essence = ({ id, kind, op, payload }) => (kind === 'op' ? { id, op, payload } : { id });
  assertKept(waiting, outbox.waiting.map(essence), 'waiting');
  const withReason = (entry) => ({ ...essence(entry), lastError: entry.lastError });
  assertKept(byId(notSent), byId(outbox.notSent).map(withReason), 'notSent');

  const cached = rows.photos.filter(({ id }) => cachedIds.includes(id));
  for (const { id, sha256, what } of [...cached, ...photos.filter(({ fate }) => fate !== 'gone')]) {
    assert.equal(await hashOn(phone, id).catch(String), sha256, what);
  }
  assert.deepEqual(phone.crashes, []);
};

/** Each still knows its form, and nothing has sent it. */
const saveDrafts = async (phone, { photos, outbox }) => {
  const { notSent } = await phone.outbox();
  for (const { id } of photos.filter(({ fate }) => fate === 'draft')) {
    const [now, then] = [notSent, outbox.notSent].map((list) =>
      list.find((each) => each.id === id),
    );
    assert.deepEqual(now.place, then.place ?? then.payload.place);
    assert.equal(await phone.get('photos', id), undefined);
    const { issueId, roomId } = now.place;
    const place = issueId ? { issueId } : { itemId: (await phone.find('items', { roomId }))[0].id };
    await phone.actions.saveForm({ photoIds: [id], place });
  }
};

const assertApplied = async (owner, { outcomes }) => {
  await owner.sync();
  for (const [table, fields] of outcomes) {
    assertKept(owner.replica.tables[table].get(fields.id), fields, table);
  }
};

const assertArrived = async (owner, { photos }) => {
  const rows = await owner.sync();
  for (const { what, fate, ...photo } of photos) {
    const row = owner.replica.tables.photos.get(photo.id);
    assertKept(row, photo, what);
    if (fate === 'gone') assert.ok(row.lostAt, what);
    else assert.equal(sha256Of(bodyOf(await owner.download(row.id))), photo.sha256, what);
  }
  for (const turnover of rows.turnovers.filter(({ state }) => state === 'approved')) {
    assertKept(await evidenceOf(owner, turnover, 'verify'), { sealed: true, intact: true });
  }
};

const describePhone = (set, role) => () => {
  const recorded = set.phones[role];
  const idsOf = (entries) => entries.map(({ id }) => id).sort();

  test('keeps everything offline, and then sends its work', async (t) => {
    const { phone, clock, network } = updatedPhone(set, role);
    t.after(phone.close);
    await phone.launch();
    await clock.advance(10 * MINUTE_MS);
    await assertUntouched(phone, recorded);

    const server = await serverFor(t, { ...(await storageFrom(set)), now: clock.now });
    network.attach(server.app);
    goOnline(phone);
    await clock.advance(MINUTE_MS);
    const staying = idsOf(recorded.photos.filter(({ fate }) => ['draft', 'gone'].includes(fate)));
    const refused = idsOf(recorded.outbox.notSent).filter((id) => !staying.includes(id));
    const left = async () => Object.values(await phone.outbox()).map(idsOf);
    assert.deepEqual(await left(), [[], [...staying, ...refused].sort()]);

    for (const id of refused) await phone.actions.retryEntry(id);
    await clock.advance(MINUTE_MS);
    assert.deepEqual(await left(), [[], staying]);
    const owner = await signIn(server, set.people.owner);
    await assertApplied(owner, recorded);

    await saveDrafts(phone, recorded);
    await clock.advance(MINUTE_MS);
    await assertArrived(owner, recorded);
    const user = await signIn(server, set.people[role]);
    assert.deepEqual(await phone.rows(), await user.sync(createReplica()));
    assert.deepEqual(phone.crashes, []);
  });

  const skip = ON_POSTGRES && 'uses no server';
  test('may be killed at any step of its first launch', { skip }, async () => {
    let killAt = 0;
    for (let killed = true; killed;) {
      const { phone, clock } = updatedPhone(set, role);
      killAt += 1;
      killed = await stopAtStep(phone, killAt, phone.kill, () => {
        phone.launch();
        return clock.advance(SECOND_MS);
      });
      await clock.advance(SECOND_MS);
      await assertUntouched(phone, recorded).catch((cause) => {
        throw new Error(`A kill at step ${killAt} did harm.`, { cause });
      });
      phone.close();
    }
    assert.ok(killAt > 10);
  });
};

for (const set of SETS) {
  for (const role of Object.keys(set.phones)) {
    describe(`the ${role}'s phone from ${set.commit}`, describePhone(set, role));
  }
}
