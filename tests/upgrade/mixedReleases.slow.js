// Phones and servers update at different times. Here one side runs the released code, from git
// history, and the two talk over real HTTP on the real clock.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { before, describe, test } from 'node:test';
import { describeEvidence, MINUTE_MS } from '#core';
import { makeFolder } from '../../server/test/cli/command.js';
import { evidenceOf } from '../../server/test/evidence/support.js';
import * as support from '../support/index.js';
import { createDevice } from '../sync/support/device.js';
import { diskStorage } from '../sync/support/storage.js';
import { assertKept } from './support/compare.js';
import { findCommit, loadRelease } from './support/earlierRelease.js';

const COMMIT = '77d3ebd';
const skip = !findCommit(COMMIT) && `needs commit ${COMMIT}, which this checkout's history lacks`;

const today = { ...support, createDevice, diskStorage };
let released;

/** A server of `release` with a team and a turnover. `update()` restarts it as today's. */
const startSite = async (t, release) => {
  const dataDir = makeFolder();
  let server = await release.startTestServer({ dataDir });
  const { url } = server;
  const phones = [];
  t.after(() => {
    for (const phone of phones) phone.close();
    return server.close();
  });
  const team = await release.createTeam(server);
  const checklist = await release.createChecklist(team.owner);

  const install = (app, root, kept) => {
    phones.push(
      app.createDevice({ serverUrl: url, root, storage: app.diskStorage(root), ...kept }),
    );
    return phones.at(-1);
  };

  return {
    team,
    checklist,
    turnover: await release.scheduleTurnover(team, checklist),

    async update() {
      await server.close();
      server = await today.startTestServer({ dataDir, port: Number(new URL(url).port) });
    },

    async phoneOf(client, app) {
      const phone = install(app, makeFolder());
      await phone.launch();
      await phone.actions.signIn({ email: client.email, password: client.password });
      await settle(phone);
      return phone;
    },

    /** Kills the app, and launches today's on what it left. */
    async updatePhone(old) {
      old.close();
      const phone = install(today, old.root, { settings: old.settings, keychain: old.keychain });
      await phone.launch();
      return phone;
    },
  };
};

/** Resolves once the phone has sent everything and pulled the result. */
const settle = async (phone) => {
  await today.until(async () => (await phone.outbox()).waiting.length === 0);
  assert.equal(await phone.actions.syncNow(), true);
  assert.deepEqual([(await phone.outbox()).notSent, phone.crashes], [[], []]);
};

/** Resolves to the `{id, bytes}` of the photos. */
const clean = async (phone, { id, items }, round = 1) => {
  await phone.actions.perform('turnover.open', { id, round: 1 });
  const photos = [];
  for (const item of items) {
    const bytes = await today.drawPhoto(item.id + round);
    photos.push({ id: await phone.shoot(item.id, bytes, round), bytes });
  }
  await phone.actions.perform('turnover.submit', { id, round });
  return photos;
};

/** A run with an issue, a request for fixes, a second round and the approval. */
const cleanAndApprove = async (cleaner, host, turnover) => {
  const { id, propertyId, items } = turnover;
  const handOver = (from, to) => settle(from).then(() => settle(to));
  const decide = (round, review, decision) =>
    host.actions.performAll([
      ['turnoverItem.review', { id: items[0].id, round, ...review }],
      [decision, { id, round }],
    ]);

  const issue = { id: randomUUID(), propertyId, turnoverId: id, title: 'Broken lamp' };
  await cleaner.actions.perform('issue.save', issue);
  const photos = await clean(cleaner, turnover);
  await handOver(cleaner, host);
  await decide(1, { verdict: 'flagged', note: 'Stain' }, 'turnover.requestFixes');
  await handOver(host, cleaner);
  photos.push(...(await clean(cleaner, { id, items: [items[0]] }, 2)));
  await handOver(cleaner, host);
  await decide(2, { verdict: 'ok' }, 'turnover.approve');
  await handOver(host, cleaner);

  assertKept(await host.get('issues', issue.id), issue);
  for (const photo of photos) {
    assert.deepEqual(Buffer.from(await host.actions.readPhotoBytes(photo.id)), photo.bytes);
  }
  assertKept(await host.actions.verifyTurnover(id), { sealed: true, intact: true });
};

const freshPull = (client, release) => client.sync(release.createReplica());

describe(`${COMMIT} beside today's release`, { skip, timeout: 3 * MINUTE_MS }, () => {
  before(async () => {
    released = await loadRelease(COMMIT);
  });

  test("its app works with today's server, and has everything once it is updated", async (t) => {
    const site = await startSite(t, today);
    const { team } = site;
    const cleaner = await site.phoneOf(team.cleaner, released);
    const host = await site.phoneOf(team.owner, released);
    await cleanAndApprove(cleaner, host, site.turnover);
    assertKept(await freshPull(team.owner, today), await host.rows());

    const next = await today.scheduleTurnover(team, site.checklist);
    await settle(cleaner);
    cleaner.transport = { send: () => Promise.reject(new Error('Network Error')) };
    const unsent = await clean(cleaner, next);

    for (const [role, old] of Object.entries({ cleaner, owner: host })) {
      const phone = await site.updatePhone(old);
      await settle(phone);
      assert.deepEqual(await phone.rows(), await freshPull(team[role], today));
      assert.equal((await phone.get('turnovers', next.id)).state, 'submitted');
    }
    for (const { id, bytes } of unsent)
      assert.deepEqual((await team.owner.download(id)).body, bytes);
  });

  test('a timezone that was corrected under it reaches work that has not begun', async (t) => {
    const { team, checklist, update } = await startSite(t, released);
    await team.owner.perform('property.save', { id: checklist.propertyId, timezone: 'Asia/Tokyo' });
    const zoneNow = async (release) =>
      (await freshPull(team.owner, release)).turnovers[0].timezoneSnapshot;
    assert.equal(await zoneNow(released), 'Europe/Lisbon');
    await update();
    assert.equal(await zoneNow(today), 'Asia/Tokyo');
  });

  test("today's app works with its server, and has everything once that is updated", async (t) => {
    const site = await startSite(t, released);
    const { team } = site;
    const cleaner = await site.phoneOf(team.cleaner, today);
    const host = await site.phoneOf(team.owner, today);
    await cleanAndApprove(cleaner, host, site.turnover);
    assertKept(await host.rows(), await freshPull(team.owner, released));
    const evidenceOnPhone = async () => {
      const rows = await host.rows();
      return describeEvidence({ ...rows, turnover: rows.turnovers[0] });
    };
    const shown = await evidenceOnPhone();
    assert.deepEqual(
      [shown.seal.state, shown.summary.people.cleaner, shown.summary.figures.photos],
      ['sealed', [team.cleaner.memberId], 3],
    );

    await site.update();
    for (const [role, phone] of Object.entries({ cleaner, owner: host })) {
      await settle(phone);
      assert.deepEqual(await phone.rows(), await freshPull(team[role], today));
    }
    assert.equal((await evidenceOf(team.owner, site.turnover, 'verify')).intact, true);
    assert.deepEqual(await evidenceOnPhone(), shown);
  });

  test('its server is named as too old for a new name, and still revokes a sign-out', async (t) => {
    const site = await startSite(t, released);
    const phone = await site.phoneOf(site.team.cleaner, today);
    await assert.rejects(phone.actions.renameAccount({ displayName: 'Carla Sá' }), {
      code: 'server_outdated',
    });
    const { token } = phone.keychain;
    await phone.actions.signOut();
    await today.until(() => !phone.keychain);
    await assert.rejects(today.createClient(site.team.owner.server, { token }).pull(), {
      code: 'unauthorized',
    });
  });

  test("its server answers the probe by which today's app finds that an upload hangs", async (t) => {
    const site = await startSite(t, released);
    const phone = await site.phoneOf(site.team.cleaner, today);
    const { transport } = phone;
    const hang = async ({ signal }) => {
      phone.transport = transport;
      phone.setInFront(true);
      await once(signal, 'abort');
      throw signal.reason;
    };
    phone.transport = {
      send: (request) => (request.url === '/photos' ? hang : transport.send)(request),
    };
    const { id, items } = site.turnover;
    const bytes = await today.drawPhoto('hung', 640);
    await phone.actions.perform('turnover.open', { id, round: 1 });
    const photoId = await phone.shoot(items[0].id, bytes);
    await settle(phone);
    assert.deepEqual((await site.team.owner.download(photoId)).body, bytes);
  });

  test('what its server does not know waits, holds up nothing else, and goes after the update', async (t) => {
    const site = await startSite(t, released);
    const { team, checklist, turnover } = site;
    const host = await site.phoneOf(team.owner, today);
    const cleaner = await site.phoneOf(team.cleaner, today);
    const plain = { id: randomUUID(), name: 'Loft', timezone: 'UTC', address: null };
    await host.actions.performAll([
      ['property.save', { id: checklist.propertyId, address: 'Rua Azul 1' }],
      ['property.save', plain],
      ['room.save', { id: randomUUID(), propertyId: checklist.propertyId, name: 'Hall' }],
    ]);
    await cleaner.actions.perform('turnover.open', { id: turnover.id, round: 1 });
    const found = await cleaner.shoot(
      turnover.items[0].id,
      await today.drawPhoto('found'),
      1,
      'found',
    );
    for (const { id } of turnover.items) await cleaner.shoot(id, await today.drawPhoto(id));
    await cleaner.actions.perform('turnover.submit', { id: turnover.id, round: 1 });

    for (const [phone, held] of [
      [host, ['property.save']],
      [cleaner, ['photo.add', 'turnover.submit']],
    ]) {
      await today.until(async () => (await phone.outbox()).waiting.length === held.length);
      assert.deepEqual(
        (await phone.outbox()).waiting.map(({ op }) => op),
        held,
      );
      await phone.until(({ sync }) => sync.needsNewerServer);
    }

    await site.update();
    for (const phone of [host, cleaner]) await settle(phone);
    const { properties, photos, turnovers } = await freshPull(team.owner, today);
    assert.equal(properties.find(({ id }) => id === checklist.propertyId).address, 'Rua Azul 1');
    assert.equal(photos.find(({ id }) => id === found).purpose, 'found');
    assert.equal(turnovers[0].state, 'submitted');
  });
});
