import * as z from 'zod';
import { ensure } from '../errors.js';
import { fields } from '../fields.js';
import { turnoverItemIdFor } from '../ids.js';
import { can } from '../roles.js';
import { readChecklist } from './checklist.js';
import { ensureOpenWork } from './guards.js';
import { needProperty } from './property.js';

const assignment = {
  cleanerId: fields.id,
  dueAt: fields.time,
  inspectorId: fields.id.nullable().optional(),
};

const ensureAssignable = async (scope, { cleanerId, inspectorId }) => {
  if (cleanerId) ensure(can(await scope.find('members', cleanerId), 'clean'), 'invalid_assignee');
  if (inspectorId) {
    ensure(can(await scope.find('members', inspectorId), 'review'), 'invalid_assignee');
  }
};

const notifyAssignees = async (scope, turnover, memberIds) => {
  for (const memberId of new Set(memberIds)) {
    if (memberId && memberId !== scope.actor.id) {
      await scope.notify(memberId, 'turnover_assigned', turnover.id, turnover.propertyNameSnapshot);
    }
  }
};

const snapshotOf = (turnoverId, checklist) =>
  checklist
    .flatMap((room) => room.items.map((item) => ({ room, item })))
    .map(({ room, item }, sortOrder) => ({
      id: turnoverItemIdFor(turnoverId, item.id),
      turnoverId,
      itemId: item.id,
      roomIdSnapshot: room.id,
      roomNameSnapshot: room.name,
      titleSnapshot: item.title,
      instructionSnapshot: item.instruction,
      referencePhotoIdSnapshot: item.referencePhotoId,
      photoRequired: item.photoRequired,
      sortOrder,
    }));

export const scheduleOps = {
  'turnover.create': {
    subject: 'turnovers',
    right: 'manage',
    payload: z.object({ id: fields.id, propertyId: fields.id, ...assignment }),
    follows: ({ propertyId }, earlier) =>
      earlier.creates && earlier.propertyId === propertyId && !earlier.turnoverId,
    async run(scope, { id, propertyId, ...assigned }) {
      const property = await needProperty(scope, propertyId);
      ensure(!property.deletedAt, 'property_deleted');
      await ensureAssignable(scope, assigned);
      const items = snapshotOf(id, await readChecklist(scope, propertyId));
      ensure(items.length > 0, 'checklist_empty');

      const blank = await scope.insert('turnovers', {
        id,
        propertyId,
        propertyNameSnapshot: property.name,
        timezoneSnapshot: property.timezone,
        createdAt: scope.at,
      });
      const turnover = scope.merge('turnovers', blank, assigned);
      const itemIds = items.map((item) => item.id);
      await scope.preload('turnoverItems', 'id', itemIds);
      for (const item of items) await scope.insert('turnoverItems', item);
      await scope.logEvent(id, 'created', { memberId: turnover.cleanerId });
      await notifyAssignees(scope, turnover, [turnover.cleanerId, turnover.inspectorId]);
    },
  },

  'turnover.reassign': {
    subject: 'turnovers',
    right: 'manage',
    payload: z.object(assignment).partial().extend({ id: fields.id }),
    async run(scope, { id, ...assigned }) {
      const before = await scope.need('turnovers', id);
      ensureOpenWork(before);
      await ensureAssignable(scope, assigned);
      const after = scope.merge('turnovers', before, assigned);
      if (after.cleanerId !== before.cleanerId) {
        await scope.logEvent(id, 'reassigned', { memberId: after.cleanerId });
      }
      const changed = ['cleanerId', 'inspectorId'].filter((role) => after[role] !== before[role]);
      const newcomers = changed.map((role) => after[role]);
      await notifyAssignees(scope, after, newcomers);
    },
  },

  'turnover.cancel': {
    subject: 'turnovers',
    right: 'manage',
    payload: z.object({ id: fields.id }),
    async run(scope, { id }) {
      const turnover = await scope.need('turnovers', id);
      ensureOpenWork(turnover);
      scope.update('turnovers', turnover, { cancelledAt: scope.at });
      await scope.logEvent(id, 'cancelled');
    },
  },
};
