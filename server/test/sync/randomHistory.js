import { randomUUID } from 'node:crypto';
import { DAY_MS, INVITABLE_ROLES, isActive, isHost, isOpenWork } from '#core';
import { purgeExpired } from '../../upkeep/purge.js';
import { sha256Of } from '../../../tests/support/index.js';

// A move takes the world, one workspace's rows and `pick(list)`, and does something plausible.
// A move that the rules refuse is as good a test as one that they allow.

const send = async (world, rows, member, steps) => {
  const client = world.clients.find(({ user }) => user.id === member?.userId);
  if (!client) return null;
  const { id: workspaceId } = rows.workspaces[0];
  await client.push(steps.map(([op, payload]) => client.op(op, payload, { workspaceId })));
  return client;
};

const byHost = (make) => (world, rows, pick) =>
  send(world, rows, rows.members.find(isHost), make(rows, pick, world));

const photoAdd = (world, target) => [
  'photo.add',
  {
    id: randomUUID(),
    capturedAt: world.capturedAt,
    sha256: sha256Of(world.jpeg),
    width: 16,
    height: 12,
    ...target,
  },
];

const anyActive = (rows, pick) => pick(rows.members.filter(isActive));
const anyOpen = (rows, pick) => pick(rows.turnovers.filter(isOpenWork));
const memberById = (rows, id) => rows.members.find((member) => member.id === id);

const assignment = (rows, pick) => {
  const active = rows.members.filter(isActive);
  return {
    // Edits of the checklist reach only the later one.
    dueAt: pick(['2020-01-01T10:00:00Z', '2999-01-01T10:00:00Z']),
    cleanerId: pick(active.filter(({ role }) => role !== 'inspector'))?.id,
    inspectorId: pick([null, ...active.filter(({ role }) => role !== 'cleaner')])?.id ?? null,
  };
};

const newReference = (world, itemId) => {
  const add = photoAdd(world, { itemId });
  return [add, ['item.save', { id: itemId, referencePhotoId: add[1].id }]];
};

export const MOVES = {
  invite: byHost((rows, pick, world) => [
    [
      'member.invite',
      { id: randomUUID(), email: pick(world.clients).email, role: pick(INVITABLE_ROLES) },
    ],
  ]),
  accept(world, rows, pick) {
    const invited = pick(rows.members.filter(({ state }) => state === 'invited'));
    const userId = world.clients.find(({ email }) => email === invited?.email)?.user.id;
    const payload = { id: invited?.id, code: invited?.inviteCode };
    return send(world, rows, { userId }, [['member.accept', payload]]);
  },
  setRole: byHost((rows, pick) => [
    ['member.setRole', { id: pick(rows.members).id, role: pick(INVITABLE_ROLES) }],
  ]),
  remove: byHost((rows, pick) => [['member.remove', { id: pick(rows.members).id }]]),
  addProperty: byHost((_rows, _pick, world) => {
    const [propertyId, roomId, itemId] = [randomUUID(), randomUUID(), randomUUID()];
    return [
      ['property.save', { id: propertyId, name: 'Loft', timezone: 'UTC' }],
      ['room.save', { id: roomId, propertyId, name: 'Hall' }],
      ['item.save', { id: itemId, roomId, title: 'Mat', photoRequired: false }],
      ...newReference(world, itemId),
    ];
  }),
  editProperty: byHost((rows, pick, world) => [
    ['property.save', { id: pick(rows.properties)?.id, addressNote: randomUUID() }],
    ...newReference(world, pick(rows.items)?.id),
  ]),
  replaceItem: byHost((rows, pick, world) => {
    const [{ id, roomId } = {}, itemId] = [pick(rows.items), randomUUID()];
    return [
      ['item.save', { id: itemId, roomId, title: 'Lamp', photoRequired: false }],
      ...newReference(world, itemId),
      ['item.delete', { id }],
    ];
  }),
  deleteOrRestore: byHost((rows, pick) => [
    [
      pick(['property.delete', 'property.restore', 'property.restore']),
      { id: pick(rows.properties)?.id },
    ],
  ]),
  schedule: byHost((rows, pick) => [
    [
      'turnover.create',
      {
        id: randomUUID(),
        propertyId: pick(rows.properties)?.id,
        ...assignment(rows, pick),
      },
    ],
  ]),
  reassign: byHost((rows, pick) => [
    ['turnover.reassign', { id: anyOpen(rows, pick)?.id, ...assignment(rows, pick) }],
  ]),
  cancel: byHost((rows, pick) => [['turnover.cancel', { id: anyOpen(rows, pick)?.id }]]),
  run(world, rows, pick) {
    const { id, round, cleanerId } = anyOpen(rows, pick) ?? {};
    const item = rows.turnoverItems.find(({ turnoverId }) => turnoverId === id);
    return send(world, rows, memberById(rows, cleanerId), [
      ['turnover.open', { id, round }],
      ...pick([[], [photoAdd(world, { turnoverItemId: item?.id })]]),
      ['turnover.submit', { id, round }],
    ]);
  },
  async upload(world, rows, pick) {
    const photo = pick(rows.photos.filter(({ uploadedAt }) => !uploadedAt));
    const author = await send(world, rows, memberById(rows, photo?.takenBy), []);
    await author?.upload({ ...photo, bytes: world.jpeg });
  },
  review: byHost((rows, pick) => {
    const { id, round } = pick(rows.turnovers.filter(({ state }) => state === 'submitted')) ?? {};
    const item = rows.turnoverItems.find(({ turnoverId }) => turnoverId === id);
    return [
      ['turnoverItem.review', { id: item?.id, verdict: pick(['ok', 'flagged']) }],
      [pick(['turnover.approve', 'turnover.requestFixes']), { id, round }],
    ];
  }),
  raiseIssue(world, rows, pick) {
    const { id: turnoverId, propertyId } = pick(rows.turnovers) ?? {};
    const id = randomUUID();
    return send(world, rows, anyActive(rows, pick), [
      ['issue.save', { id, propertyId, title: 'Leak', turnoverId: pick([turnoverId, null]) }],
      photoAdd(world, { issueId: id }),
    ]);
  },
  editIssue: byHost((rows, pick, world) => {
    const id = pick(rows.issues)?.id;
    const assigneeId = pick([null, anyActive(rows, pick).id]);
    return [
      ['issue.save', { id, assigneeId, status: pick(['open', 'resolved']) }],
      ...pick([[], [photoAdd(world, { issueId: id })]]),
    ];
  }),
  async purge(world, rows, pick) {
    await byHost(() => [['property.delete', { id: pick(rows.properties)?.id }]])(world, rows, pick);
    // A device may sit out three purges, and must stay signed in.
    await world.server.app.db.updateTable('tokens').set({ usedAt: null }).execute();
    world.clock.advance(31 * DAY_MS);
    await purgeExpired(world.server.app);
  },
};
