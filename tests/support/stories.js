import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { turnoverItemIdFor } from '#core';
import { bodyOf, signUp } from './client.js';
import { drawPhoto, sha256Of } from './drawPhoto.js';

// Each story goes through the real API. A member's client has `workspaceId` and `memberId`.

export const createWorkspace = async (client, name = 'Seaside Stays') => {
  Object.assign(client, { workspaceId: randomUUID(), memberId: randomUUID() });
  const { workspaceId: id, memberId } = client;
  await client.perform('workspace.create', { id, name, memberId });
  return client;
};

/** Resolves to the `{id, code}` that `member.accept` takes. */
export const invite = async (host, email, role) => {
  const id = randomUUID();
  await host.perform('member.invite', { id, email, role });
  const { members } = await host.sync();
  return { id, code: members.find((member) => member.id === id).inviteCode };
};

export const addMember = async (host, role, account) => {
  const client = await signUp(host.server, account);
  const invitation = await invite(host, client.email, role);
  Object.assign(client, { workspaceId: host.workspaceId, memberId: invitation.id });
  await client.perform('member.accept', invitation);
  return client;
};

const NAMES = { owner: 'Olivia', cohost: 'Hugo', cleaner: 'Carla', inspector: 'Ines' };

/** `{workspaceId, owner, cleaner, ...}`: a client for the owner and each of `roles`. */
export const createTeam = async (server, { name, roles = ['cleaner'], accounts = {} } = {}) => {
  const accountOf = (role) => ({ displayName: NAMES[role], ...accounts[role] });
  const owner = await createWorkspace(await signUp(server, accountOf('owner')), name);
  const team = { workspaceId: owner.workspaceId, owner };
  for (const role of roles) team[role] = await addMember(owner, role, accountOf(role));
  return team;
};

/** `{id, bytes, capturedAt, payload}`, with the payload of its `photo.add` to `target`. */
export const preparePhoto = async (client, target, { bytes, capturedAt = client.time() } = {}) => {
  const id = randomUUID();
  const jpeg = bytes ?? (await drawPhoto(id));
  const { width, height } = await sharp(jpeg).metadata();
  const payload = { id, capturedAt, sha256: sha256Of(jpeg), width, height, ...target };
  return { id, bytes: jpeg, capturedAt, payload };
};

export const uploadAll = async (client, photos) => {
  for (const photo of photos) Object.assign(photo, bodyOf(await client.upload(photo)));
};

/** Records a photo of `{turnoverItemId}`, `{itemId}` or `{issueId}`, and uploads it. */
export const addPhoto = async (client, target, { upload = true, ...options } = {}) => {
  const photo = await preparePhoto(client, target, options);
  await client.perform('photo.add', photo.payload);
  if (upload) await uploadAll(client, [photo]);
  return photo;
};

/**
 * A property with its checklist: `{propertyId, rooms, items}`, each item with its `reference` photo.
 * `rooms` maps names to item titles, or to `item.save` fields. `photoFor(item, index)` gives bytes.
 */
export const createChecklist = async (host, options = {}) => {
  const { name = 'Casa Azul', timezone = 'Europe/Lisbon', references = true, photoFor } = options;
  const { rooms: plan = { Bathroom: ['Towels folded'], Kitchen: ['Sink clean'] } } = options;
  const propertyId = randomUUID();
  const rooms = Object.keys(plan).map((roomName, sortOrder) => ({
    id: randomUUID(),
    propertyId,
    name: roomName,
    sortOrder,
  }));
  const items = rooms.flatMap((room) =>
    plan[room.name].map((entry, sortOrder) => ({
      id: randomUUID(),
      roomId: room.id,
      photoRequired: true,
      sortOrder,
      ...(typeof entry === 'string' ? { title: entry } : entry),
    })),
  );
  await host.performAll([
    ['property.save', { id: propertyId, name, timezone }],
    ...rooms.map((room) => ['room.save', room]),
    ...items.map((item) => ['item.save', item]),
  ]);
  if (!references) return { propertyId, rooms, items };

  for (const [index, item] of items.entries()) {
    const bytes = await photoFor?.(item, index);
    item.reference = await preparePhoto(host, { itemId: item.id }, { bytes });
  }
  await host.performAll(
    items.flatMap(({ id, reference }) => [
      ['photo.add', reference.payload],
      ['item.save', { id, referencePhotoId: reference.id }],
    ]),
  );
  await uploadAll(
    host,
    items.map((item) => item.reference),
  );
  return { propertyId, rooms, items };
};

/** `{id, propertyId, round, items}` for the team's cleaner and inspector. */
export const scheduleTurnover = async (team, checklist, overrides) => {
  const { owner, cleaner, inspector } = team;
  const { propertyId } = checklist;
  const id = randomUUID();
  await owner.perform('turnover.create', {
    id,
    propertyId,
    cleanerId: cleaner.memberId,
    ...(inspector && { inspectorId: inspector.memberId }),
    dueAt: owner.time(),
    ...overrides,
  });
  const items = checklist.items.map((item) => ({
    id: turnoverItemIdFor(id, item.id),
    title: item.title,
    reference: item.reference,
  }));
  return { id, propertyId, round: 1, items };
};

/** Opens a scheduled turnover, photographs every item and submits it. Adds `turnover.photos`. */
export const runTurnover = async (cleaner, turnover, options = {}) => {
  const { upload = true, submit = true, photoFor, capturedAt } = options;
  const { id, round, items } = turnover;
  const photos = [];
  for (const [index, item] of items.entries()) {
    const bytes = await photoFor?.(item, index);
    photos.push(await preparePhoto(cleaner, { turnoverItemId: item.id }, { bytes, capturedAt }));
  }
  await cleaner.performAll([
    ['turnover.open', { id, round }],
    ...photos.flatMap(({ id: photoId, payload }) => [
      ['photo.add', payload],
      ['turnoverItem.complete', { id: payload.turnoverItemId, photoId }],
    ]),
    ...(submit ? [['turnover.submit', { id, round }]] : []),
  ]);
  if (upload) await uploadAll(cleaner, photos);
  return Object.assign(turnover, { photos });
};

export const submittedTurnover = async (team, checklist, options) =>
  runTurnover(team.cleaner, await scheduleTurnover(team, checklist), options);

export const approvedTurnover = async (team, checklist, options) => {
  const turnover = await submittedTurnover(team, checklist, options);
  await team.owner.perform('turnover.approve', { id: turnover.id, round: turnover.round });
  return turnover;
};

/** The row of a new link to an approved turnover, with the `path` of its page. */
export const makeLink = async (host, turnover) => {
  const id = randomUUID();
  await host.perform('link.create', { id, turnoverId: turnover.id });
  const link = (await host.sync()).links.find((row) => row.id === id);
  return { ...link, path: `/shared/${link.token}` };
};
