import { hashSync } from '@node-rs/argon2';
import { deriveId } from '#core';
import { issueToken } from '../../../server/auth/tokens.js';
import { drawPhoto, PASSWORD, startTestServer } from '../../support/index.js';
import { createDevice, FLUSH_MS } from '../support/device.js';
import { createNetwork, inject } from '../support/network.js';
import { createVirtualClock } from '../support/virtualClock.js';
import { SERVER_URL } from '../support/world.js';
import { CAST, createRandom } from './scenario.js';

// Argon2 reads its cost from the hash, so signing in again takes no time.
const passwordHash = hashSync(PASSWORD, { memoryCost: 8, timeCost: 1 });
const JPEG = await drawPhoto('simulation', 16);

/** A real server that many runs share, each with its own users, workspace and clock. */
export const startSharedServer = async () => {
  const shared = { clock: createVirtualClock(), pageSizes: {} };
  const now = () => shared.clock.now();
  const server = await startTestServer({ inMemory: true, now, pageSizes: shared.pageSizes });
  return Object.assign(shared, { app: server.app, close: server.close });
};

const createPerson = async ({ app, clock, newId }, role) => {
  const id = newId();
  const user = { id, email: `${id}@example.com`, displayName: role };
  const createdAt = new Date(clock.now()).toISOString();
  await app.db
    .insertInto('users')
    .values({ ...user, passwordHash, createdAt })
    .execute();
  const { token } = await issueToken(app.db, user, clock.now());
  return { role, user, memberId: newId(), headers: { Authorization: `Bearer ${token}` } };
};

const push = async (stage, { headers }, pairs) => {
  const { app, clock, newId, workspaceId } = stage;
  const at = new Date(clock.now()).toISOString();
  const ops = pairs.map(([op, payload]) => ({ id: newId(), op, workspaceId, at, payload }));
  const request = { method: 'POST', url: '/sync/push', headers, data: { sentAt: at, ops } };
  const response = await inject(app, request);
  stage.network.log.push({ request, response });
  const refused = response.data.results.find((result) => result.error);
  if (refused) throw new Error(`Setting the stage failed: ${refused.error.code}`);
};

const foundWorkspace = async (stage, [owner, ...invitees]) => {
  const { app, newId, workspaceId, propertyId, roomId } = stage;
  await push(stage, owner, [
    ['workspace.create', { id: workspaceId, name: 'Seaside', memberId: owner.memberId }],
    ...invitees.map(({ memberId: id, user, role }) => [
      'member.invite',
      { id, email: user.email, role },
    ]),
  ]);
  for (const person of invitees) {
    const { inviteCode: code } = await app.db
      .selectFrom('members')
      .select('inviteCode')
      .where('id', '=', person.memberId)
      .executeTakeFirst();
    await push(stage, person, [['member.accept', { id: person.memberId, code }]]);
  }
  const inspectorId = invitees.find(({ role }) => role === 'inspector').memberId;
  const dueAt = new Date(stage.clock.now()).toISOString();
  await push(stage, owner, [
    ['property.save', { id: propertyId, name: 'Casa Azul', timezone: 'UTC' }],
    ['room.save', { id: roomId, propertyId, name: 'Bathroom' }],
    ...['Towels', 'Mirror'].map((title) => ['item.save', { id: newId(), roomId, title }]),
    ...invitees
      .filter(({ role }) => role === 'cleaner')
      .map(({ memberId: cleanerId }) => [
        'turnover.create',
        { id: newId(), propertyId, cleanerId, inspectorId, dueAt },
      ]),
  ]);
};

const createPhone = async (stage, person) => {
  const { app, clock, network, newId, random } = stage;
  const phone = createDevice({
    serverUrl: SERVER_URL,
    clock,
    newId,
    transport: network.link(),
    person,
    allowsNotifications: random.oneIn(4),
    stepsUntilKill: Infinity,
    beforeStep() {
      phone.stepsUntilKill -= 1;
      if (phone.stepsUntilKill === 0) stage.killAndRelaunch(phone);
      // Storage is sometimes slow, so that the sagas overtake each other.
      return random.oneIn(25) ? clock.sleep(random.below(40)) : undefined;
    },
  });
  phone.remember(await issueToken(app.db, person.user, clock.now()));
  return phone;
};

/** A workspace with two turnovers, and a phone for each of the cast. */
export const setStage = async (shared, { entropy, pageSize }) => {
  const { app } = shared;
  const clock = (shared.clock = createVirtualClock());
  Object.assign(shared.pageSizes, { first: pageSize, later: pageSize });
  const random = createRandom(entropy);
  const network = createNetwork(clock);
  network.attach(app);
  network.latency = () => 5 + random.below(60);
  let ids = 0;
  const newId = () => deriveId(entropy, (ids += 1));

  const stage = {
    app,
    clock,
    network,
    random,
    newId,
    workspaceId: newId(),
    propertyId: newId(),
    roomId: newId(),
    /** Photos that a phone has shown as saved: id → `{phone, bytes}`. */
    saved: new Map(),
    /** Errors that no user action should meet. */
    surprises: [],
    kills: 0,
    powerCuts: 0,
    // Bytes after the end of a JPEG make it another file.
    newJpeg: () => Buffer.concat([JPEG, Buffer.from(newId())]),

    killAndRelaunch(phone) {
      // A full disk has no room for safety copies, so there the promise covers only kills.
      const hadRoom = !(phone.fullUntil > clock.now() - FLUSH_MS);
      const losesPower = phone.batteryIsFailing && hadRoom;
      phone.batteryIsFailing = false;
      stage[losesPower ? 'powerCuts' : 'kills'] += 1;
      if (losesPower) phone.cutPower();
      else phone.kill();
      clock.setTimeout(() => void phone.launch(), 200 + random.below(3000));
    },
  };

  stage.people = [];
  for (const role of CAST.slice(1)) stage.people.push(await createPerson(stage, role));
  await foundWorkspace(stage, stage.people);
  stage.phones = [];
  for (const person of [stage.people[0], ...stage.people]) {
    stage.phones.push(await createPhone(stage, person));
  }
  return stage;
};
