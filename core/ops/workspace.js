import * as z from 'zod';
import { ensure } from '../errors.js';
import { fields } from '../fields.js';
import { isActive } from '../roles.js';

export const workspaceOps = {
  'workspace.create': {
    outsider: true,
    payload: z.object({ id: fields.id, name: fields.name, memberId: fields.id }),
    async run(scope, { id, name, memberId }) {
      ensure(id === scope.workspaceId, 'invalid_input');
      await scope.insert('workspaces', { id, name, ownerId: memberId, createdAt: scope.at });
      await scope.insert('members', {
        id: memberId,
        userId: scope.user.id,
        email: scope.user.email,
        displayName: scope.user.displayName,
        role: 'owner',
        state: 'active',
      });
    },
  },

  'workspace.save': {
    right: 'manage',
    payload: z.object({ name: fields.name }),
    run: (scope, { name }) => scope.merge('workspaces', scope.workspace, { name }),
  },

  'workspace.handOver': {
    right: 'own',
    payload: z.object({ memberId: fields.id }),
    async run(scope, { memberId }) {
      const heir = await scope.find('members', memberId);
      ensure(isActive(heir) && heir.id !== scope.actor.id, 'invalid_assignee');
      scope.update('members', scope.actor, { role: 'cohost' });
      scope.update('members', heir, { role: 'owner' });
      scope.update('workspaces', scope.workspace, { ownerId: heir.id });
    },
  },

  'workspace.delete': {
    right: 'own',
    payload: z.object({ name: fields.name }),
    run(scope, { name }) {
      ensure(name.toLowerCase() === scope.workspace.name.toLowerCase(), 'name_mismatch');
      // Server time, so that no device clock can shorten the grace.
      scope.update('workspaces', scope.workspace, { deletedAt: scope.now });
    },
  },

  'workspace.restore': {
    right: 'own',
    duringGrace: true,
    payload: z.object({}),
    run: (scope) => scope.update('workspaces', scope.workspace, { deletedAt: null }),
  },
};
