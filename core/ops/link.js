import * as z from 'zod';
import { ensure } from '../errors.js';
import { fields } from '../fields.js';
import { DAY_MS, LIMITS } from '../limits.js';
import { isLinkLive, linkRevocation } from '../links.js';

/**
 * Nobody else knows to whom a former host gave their links. Other hosts' links stay: they may be
 * with a platform in mid-dispute, and show only what this host could already have saved.
 */
export const revokeLinksOf = async (scope, member) => {
  for (const link of await scope.where('links', 'createdBy', member.id, { revokedAt: null })) {
    if (isLinkLive(link, scope.now))
      scope.update('links', link, linkRevocation(scope.now, 'host_left'));
  }
};

export const linkOps = {
  'link.create': {
    subject: 'links',
    right: 'manage',
    payload: z.object({ id: fields.id, turnoverId: fields.id }),
    async run(scope, { id, turnoverId }) {
      const { state, propertyId } = await scope.need('turnovers', turnoverId);
      ensure(state === 'approved', 'turnover_not_approved');
      ensure(!(await scope.need('properties', propertyId)).deletedAt, 'property_deleted');
      await scope.insert('links', {
        id,
        propertyId,
        turnoverId,
        token: scope.onServer ? scope.newLinkToken() : null,
        createdBy: scope.actor.id,
        createdAt: scope.now,
        expiresAt: new Date(Date.parse(scope.now) + LIMITS.linkDays * DAY_MS).toISOString(),
        // The token that was passed on went with the restore, and a new one must not pass for it.
        ...(scope.resent && linkRevocation(scope.now, 'restore')),
      });
    },
  },

  'link.revoke': {
    subject: 'links',
    right: 'manage',
    duringGrace: true,
    moot: ['not_found'],
    payload: z.object({ id: fields.id }),
    async run(scope, { id }) {
      const link = await scope.need('links', id);
      if (!link.revokedAt) scope.update('links', link, linkRevocation(scope.now));
    },
  },
};
