import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { MINUTE_MS, SECOND_MS } from '#core';
import { readRows } from '../../../server/db/rows.js';
import {
  createChecklist,
  createReplica,
  createTeam,
  drawPhoto,
  scheduleTurnover,
  signIn,
  startTestServer,
} from '../../support/index.js';
import { createDevice } from './device.js';
import { createNetwork } from './network.js';
import { createVirtualClock } from './virtualClock.js';

export const SERVER_URL = 'https://checklist.test';

/** A link's fault that strikes the next `times` requests to `path`. */
export const onPath = (path, plan, times = Infinity) => {
  const struck = new WeakSet();
  let left = times;
  return (request) => {
    if (!request.url.startsWith(path) || (left === 0 && !struck.has(request))) return null;
    if (!struck.has(request)) left -= 1;
    struck.add(request);
    return plan;
  };
};

export const goOffline = (phone) => {
  phone.transport.fault = () => ({ reset: true });
  phone.setConnected(false);
};

export const goOnline = (phone) => {
  phone.transport.fault = null;
  phone.setConnected(true);
};

/**
 * Calls `stop` at the phone's `stopAt`th step during `work`, and then launches the app again.
 * Resolves to false if the work took fewer steps.
 */
export const stopAtStep = async (phone, stopAt, stop, work) => {
  let steps = 0;
  phone.beforeStep = () => void ((steps += 1) === stopAt && stop());
  await work();
  phone.beforeStep = null;
  if (phone.isRunning()) return false;
  await phone.launch();
  return true;
};

/**
 * The real server and a team with a two-item turnover, on a virtual clock, for the test `t`.
 * The team's members are plain wire clients; `phoneOf` gives one of them a phone.
 */
export const startWorld = async (t, { roles, ...serverOptions } = {}) => {
  const clock = createVirtualClock();
  const network = createNetwork(clock);
  const server = await startTestServer({ inMemory: true, now: clock.now, ...serverOptions });
  network.attach(server.app);
  const team = await createTeam(server, { roles });
  const checklist = await createChecklist(team.owner);
  const turnover = await scheduleTurnover(team, checklist);
  const phones = [];
  t.after(async () => {
    for (const phone of phones) phone.close();
    await server.close();
    assert.deepEqual(
      phones.flatMap((phone) => phone.crashes),
      [],
    );
  });

  const world = {
    clock,
    network,
    server,
    team,
    checklist,
    turnover,
    pass: clock.advance,
    finish: clock.finish,

    newPhone(options) {
      const transport = network.link();
      phones.push(createDevice({ serverUrl: SERVER_URL, clock, transport, ...options }));
      return phones.at(-1);
    },

    /** A phone that is signed in and has synced. */
    async phoneOf(client, options) {
      const phone = world.newPhone(options);
      phone.remember(await signIn(server, client));
      await phone.launch();
      await clock.advance(SECOND_MS);
      return phone;
    },

    /** Opens a turnover and photographs each item. Resolves to the `{id, bytes}` of the photos. */
    async photograph(phone, { id, items } = turnover) {
      await phone.actions.perform('turnover.open', { id, round: 1 });
      const photos = [];
      for (const item of items) {
        const bytes = await drawPhoto(item.id);
        photos.push({ id: await phone.shoot(item.id, bytes), bytes });
      }
      return photos;
    },

    async runTurnover(phone, which = turnover) {
      const photos = await world.photograph(phone, which);
      await phone.actions.perform('turnover.submit', { id: which.id, round: 1 });
      await clock.advance(0);
      return photos;
    },

    onServer: (table, field, value) => readRows(network.app.db, table, field, [value]),
    serverRow: async (table, id) => (await world.onServer(table, 'id', id))[0],

    async assertArrived(photos) {
      for (const { id, bytes } of photos) {
        const photo = await world.serverRow('photos', id);
        assert.ok(photo?.uploadedAt, `photo ${id} has not arrived`);
        assert.deepEqual(await readFile(network.app.photoStore.pathOf(photo.storagePath)), bytes);
      }
    },

    /** Without a tap, the phone ends with nothing to send and the rows of a fresh pull. */
    async assertInSync(phone, client, withinMs = MINUTE_MS) {
      await clock.advance(withinMs);
      assert.deepEqual(await phone.outbox(), { waiting: [], notSent: [] });
      assert.deepEqual(await phone.rows(), await client.sync(createReplica()));
    },
  };
  return world;
};

/** A world in which the cleaner has a phone. */
export const cleanerAtWork = async (t, options) => {
  const world = await startWorld(t, options);
  const { cleaner } = world.team;
  return { world, cleaner, phone: await world.phoneOf(cleaner) };
};
