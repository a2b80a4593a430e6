import { randomUUID } from 'node:crypto';
import { invite } from '../../../tests/support/index.js';
import { cleanersNotification, newAddress, pendingInvite, spareChecklist } from './opTargets.js';
import { HOSTS_ONLY, outcomes, OWNER_ONLY } from './outcomes.js';
import { each, HOSTS, inviteAgain, MEMBERS, PEOPLE } from './people.js';

const byHosts = (op, payload, foreign = { id: 'not_found' }) => ({
  op,
  payload,
  outcomes: HOSTS_ONLY,
  foreign,
});

const onChecklist = (op, payloadOf, foreign) =>
  byHosts(op, async (team) => payloadOf(await spareChecklist(team)), foreign);

const ownerStays = (op, fields) => ({
  ...byHosts(op, ({ owner }) => ({ id: owner.memberId, ...fields })),
  of: 'the owner',
  outcomes: outcomes([], 'forbidden', each(HOSTS, 'owner_protected')),
});

/** The ops on workspaces, people and checklists. See outcomes.js for a row's fields. */
export const TEAM_OPS = [
  {
    op: 'workspace.create',
    payload: () => ({ id: randomUUID(), name: 'City Lofts', memberId: randomUUID() }),
    workspaceOf: ({ id }) => id,
    outcomes: each(PEOPLE, 'applied'),
    foreign: { id: 'id_taken', memberId: 'id_taken' },
  },
  byHosts('workspace.save', ({ name }) => ({ name }), {}),
  {
    op: 'workspace.handOver',
    payload: ({ cohost }) => ({ memberId: cohost.memberId }),
    undo: ({ owner, cohost }) => cohost.perform('workspace.handOver', { memberId: owner.memberId }),
    outcomes: OWNER_ONLY,
    foreign: { memberId: 'invalid_assignee' },
  },
  {
    op: 'workspace.delete',
    payload: ({ name }) => ({ name }),
    undo: ({ owner }) => owner.perform('workspace.restore', {}),
    outcomes: OWNER_ONLY,
    foreign: {},
  },
  { op: 'workspace.restore', payload: () => ({}), outcomes: OWNER_ONLY, foreign: {} },

  byHosts('member.invite', () => ({ id: randomUUID(), email: newAddress(), role: 'cohost' }), {
    id: 'id_taken',
  }),
  byHosts('member.renewInvite', async (team) => ({ id: (await pendingInvite(team)).id })),
  {
    op: 'member.accept',
    of: 'the right code',
    payload: ({ invitation }) => invitation,
    async undo(team, { id }) {
      await team.owner.perform('member.remove', { id });
      await inviteAgain(team);
    },
    outcomes: { ...each(PEOPLE, 'not_found'), invitee: 'applied' },
    foreign: { id: 'not_found' },
  },
  {
    op: 'member.decline',
    payload: ({ invitation }) => ({ id: invitation.id }),
    undo: inviteAgain,
    outcomes: { ...each(PEOPLE, 'not_found'), invitee: 'applied' },
    foreign: { id: 'not_found' },
  },
  {
    ...byHosts('member.setRole', ({ cleaner }) => ({ id: cleaner.memberId, role: 'cohost' })),
    undo: ({ owner }, { id }) => owner.perform('member.setRole', { id, role: 'cleaner' }),
  },
  ownerStays('member.setRole', { role: 'cleaner' }),
  byHosts('member.remove', async (team) => ({ id: (await pendingInvite(team)).id })),
  ownerStays('member.remove'),
  {
    op: 'member.leave',
    payload: ({ otherCleaner }) => ({ id: otherCleaner.memberId }),
    async undo({ owner, otherCleaner }) {
      const invitation = await invite(owner, otherCleaner.email, 'cleaner');
      await otherCleaner.perform('member.accept', invitation);
      otherCleaner.memberId = invitation.id;
    },
    outcomes: outcomes(['otherCleaner'], 'not_found'),
    foreign: { id: 'not_found' },
  },
  {
    ...ownerStays('member.leave'),
    outcomes: outcomes([], 'not_found', { owner: 'owns_workspace' }),
  },
  {
    op: 'member.savePreferences',
    payload: () => ({ language: 'pt' }),
    outcomes: outcomes(MEMBERS),
    foreign: {},
  },
  {
    op: 'notification.read',
    of: "the cleaner's",
    payload: async (team) => ({ id: (await cleanersNotification(team)).id }),
    outcomes: outcomes(['cleaner'], 'not_found'),
    foreign: { id: 'not_found' },
  },

  byHosts('property.save', () => ({ id: randomUUID(), name: 'Loft', timezone: 'Europe/Rome' }), {
    id: 'id_taken',
  }),
  onChecklist('property.delete', ({ propertyId }) => ({ id: propertyId })),
  byHosts('property.restore', async (team) => {
    const { propertyId: id } = await spareChecklist(team);
    await team.owner.perform('property.delete', { id });
    return { id };
  }),
  onChecklist('room.save', ({ propertyId }) => ({ id: randomUUID(), propertyId, name: 'Hall' }), {
    id: 'id_taken',
    propertyId: 'not_found',
  }),
  onChecklist('room.delete', ({ rooms }) => ({ id: rooms[0].id })),
  onChecklist(
    'item.save',
    ({ rooms }) => ({ id: randomUUID(), roomId: rooms[0].id, title: 'Bin' }),
    {
      id: 'id_taken',
      roomId: 'not_found',
    },
  ),
  {
    ...byHosts(
      'item.save',
      ({
        checklist: {
          items: [{ id, roomId, title, reference }],
        },
      }) => ({
        id,
        roomId,
        title,
        referencePhotoId: reference.id,
      }),
      { id: 'id_taken', roomId: 'not_found', referencePhotoId: 'photo_unknown' },
    ),
    of: 'an existing item',
  },
  onChecklist('item.delete', ({ items }) => ({ id: items[0].id })),
];
