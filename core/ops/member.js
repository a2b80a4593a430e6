import * as z from 'zod';
import { ensure } from '../errors.js';
import { fields } from '../fields.js';
import { DAY_MS, LIMITS } from '../limits.js';
import { isHost } from '../roles.js';
import { revokeLinksOf } from './link.js';

const NO_INVITE = { inviteCode: null, inviteExpiresAt: null, inviteRenewedFor: null };

// `userId` stays, because a removed author may still upload the photos they recorded.
const FORMER_MEMBER = {
  ...NO_INVITE,
  state: 'removed',
  email: null,
  displayName: '',
  pushToken: null,
};

/** What is left of a member once their account is deleted. Their id keeps seals valid. */
export const ANONYMOUS_MEMBER = { ...FORMER_MEMBER, userId: null, language: 'en' };

const freshCode = (scope, inviteRenewedFor) => ({
  inviteCode: scope.onServer ? scope.newInviteCode() : null,
  inviteRenewedFor,
});

const freshInvite = (scope) => ({
  ...freshCode(scope, scope.resent ? 'restore' : null),
  inviteExpiresAt: new Date(Date.parse(scope.now) + LIMITS.inviteDays * DAY_MS).toISOString(),
});

const endSecretsIfHostLeft = async (scope, before, after) => {
  if (!isHost(before) || isHost(after)) return;
  await revokeLinksOf(scope, before);
  // A host sees every code, and could come back through any of them.
  const invites = await scope.where('members', 'workspaceId', scope.workspaceId, {
    state: 'invited',
  });
  for (const invite of invites) scope.update('members', invite, freshCode(scope, 'host_left'));
};

const endMembership = (scope, member) =>
  endSecretsIfHostLeft(scope, member, scope.update('members', member, FORMER_MEMBER));

const needOwnInvite = async (scope, id) => {
  const member = await scope.need('members', id);
  ensure(member.email === scope.user.email && member.state !== 'removed', 'not_found');
  ensure(member.state === 'invited', 'already_member');
  return member;
};

const needChangeableMember = async (scope, id) => {
  const member = await scope.need('members', id);
  ensure(member.state !== 'removed', 'not_found');
  ensure(member.role !== 'owner', 'owner_protected');
  return member;
};

export const memberOps = {
  'member.invite': {
    subject: 'members',
    right: 'manage',
    payload: z.object({ id: fields.id, email: fields.email, role: fields.role }),
    async run(scope, { id, email, role }) {
      const same = await scope.where('members', 'workspaceId', scope.workspaceId, { email });
      const states = same.map(({ state }) => state);
      ensure(!states.includes('active'), 'already_member');
      ensure(!states.includes('invited'), 'already_invited');
      await scope.insert('members', { id, email, role, ...freshInvite(scope) });
    },
  },

  'member.renewInvite': {
    subject: 'members',
    right: 'manage',
    payload: z.object({ id: fields.id }),
    async run(scope, { id }) {
      const member = await needChangeableMember(scope, id);
      ensure(member.state === 'invited', 'already_member');
      scope.update('members', member, freshInvite(scope));
    },
  },

  'member.accept': {
    subject: 'members',
    outsider: true,
    quiet: true,
    wrongGuess: 'invite_code_wrong',
    payload: z.object({ id: fields.id, code: fields.inviteCode }),
    async run(scope, { id, code }) {
      const { user } = scope;
      const member = await needOwnInvite(scope, id);
      ensure(!scope.workspace.deletedAt, 'workspace_deleted');
      ensure(member.inviteCode === code, 'invite_code_wrong');
      ensure(member.inviteExpiresAt > scope.now, 'invite_expired');
      const identity = { userId: user.id, displayName: user.displayName };
      scope.update('members', member, { ...identity, ...NO_INVITE, state: 'active' });
    },
  },

  'member.decline': {
    subject: 'members',
    outsider: true,
    quiet: true,
    payload: z.object({ id: fields.id }),
    async run(scope, { id }) {
      const invite = await needOwnInvite(scope, id);
      // Hosts see who has declined, for as long as the invite would have lasted.
      const { email, inviteExpiresAt } = invite;
      scope.update('members', invite, { ...FORMER_MEMBER, email, inviteExpiresAt });
    },
  },

  'member.setRole': {
    subject: 'members',
    right: 'manage',
    payload: z.object({ id: fields.id, role: fields.role }),
    async run(scope, { id, role }) {
      const member = await needChangeableMember(scope, id);
      await endSecretsIfHostLeft(scope, member, scope.merge('members', member, { role }));
    },
  },

  'member.remove': {
    subject: 'members',
    right: 'manage',
    duringGrace: true,
    payload: z.object({ id: fields.id }),
    run: async (scope, { id }) => endMembership(scope, await needChangeableMember(scope, id)),
  },

  'member.leave': {
    subject: 'members',
    duringGrace: true,
    moot: ['not_a_member', 'not_found'],
    payload: z.object({ id: fields.id }),
    async run(scope, { id }) {
      // An op that waited offline must not end a later membership.
      ensure(id === scope.actor.id, 'not_found');
      ensure(scope.actor.role !== 'owner', 'owns_workspace');
      await endMembership(scope, scope.actor);
    },
  },

  'member.savePreferences': {
    quiet: true,
    duringGrace: true,
    payload: z
      .object({
        language: fields.language,
        pushToken: z
          .string()
          .regex(/^[!-~]{1,500}$/)
          .nullable(),
      })
      .partial(),
    run: (scope, preferences) => scope.merge('members', scope.actor, preferences),
  },
};
