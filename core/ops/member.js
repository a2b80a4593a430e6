import * as z from 'zod';
import { ensure } from '../errors.js';
import { fields } from '../fields.js';
import { DAY_MS, LIMITS } from '../limits.js';

const NO_INVITE = { inviteCode: null, inviteExpiresAt: null };

/** What is left of a member once their account is deleted. Their id keeps seals valid. */
export const ANONYMOUS_MEMBER = {
  ...NO_INVITE,
  state: 'removed',
  userId: null,
  email: null,
  displayName: '',
  pushToken: null,
  language: 'en',
};

const freshInvite = (scope) => ({
  inviteCode: scope.onServer ? scope.newInviteCode() : null,
  inviteExpiresAt: new Date(Date.parse(scope.now) + LIMITS.inviteDays * DAY_MS).toISOString(),
});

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
      const team = await scope.where('members', 'workspaceId', scope.workspaceId);
      const states = team.filter((member) => member.email === email).map(({ state }) => state);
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
    wrongGuess: 'invite_code_wrong',
    payload: z.object({ id: fields.id, code: fields.code }),
    async run(scope, { id, code }) {
      const { user } = scope;
      const member = await scope.need('members', id);
      ensure(member.email === user.email && member.state !== 'removed', 'not_found');
      ensure(member.state === 'invited', 'already_member');
      ensure(!scope.workspace.deletedAt, 'workspace_deleted');
      ensure(member.inviteCode === code, 'invite_code_wrong');
      ensure(member.inviteExpiresAt > scope.now, 'invite_expired');
      const identity = { userId: user.id, displayName: user.displayName };
      scope.update('members', member, { ...identity, ...NO_INVITE, state: 'active' });
    },
  },

  'member.setRole': {
    subject: 'members',
    right: 'manage',
    payload: z.object({ id: fields.id, role: fields.role }),
    run: async (scope, { id, role }) =>
      scope.merge('members', await needChangeableMember(scope, id), { role }),
  },

  'member.remove': {
    subject: 'members',
    right: 'manage',
    duringGrace: true,
    payload: z.object({ id: fields.id }),
    async run(scope, { id }) {
      const member = await needChangeableMember(scope, id);
      // `userId` stays, because a removed author may still upload the photos they recorded.
      const personal = { email: null, displayName: '', pushToken: null };
      scope.update('members', member, { ...personal, ...NO_INVITE, state: 'removed' });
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
