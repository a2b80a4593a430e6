import * as z from 'zod';
import { ensure } from '../errors.js';
import { fields } from '../fields.js';

export const notificationOps = {
  'notification.read': {
    subject: 'notifications',
    quiet: true,
    duringGrace: true,
    payload: z.object({ id: fields.id }),
    async run(scope, { id }) {
      const notification = await scope.need('notifications', id);
      ensure(notification.memberId === scope.actor.id, 'not_found');
      if (!notification.readAt) scope.update('notifications', notification, { readAt: scope.at });
    },
  },
};
