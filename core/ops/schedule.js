import * as z from 'zod';
import { ensure } from '../errors.js';
import { fields } from '../fields.js';
import { can } from '../roles.js';
import { ensureOpenWork } from './guards.js';
import { changePlan } from './plan.js';
import { needProperty } from './property.js';
import { takeBackWork } from './results.js';
import { markChecklistChanged, propertySnapshotOf, readSnapshot } from './snapshot.js';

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
      const items = await readSnapshot(scope, id, propertyId);
      ensure(items.length > 0, 'checklist_empty');

      const blank = await scope.insert('turnovers', {
        id,
        propertyId,
        ...propertySnapshotOf(property),
        createdAt: scope.at,
      });
      await changePlan(scope, blank, scope.merge('turnovers', blank, assigned));
      const itemIds = items.map((item) => item.id);
      await scope.preload('turnoverItems', 'id', itemIds);
      for (const item of items) await scope.insert('turnoverItems', item);
      await scope.logEvent(id, 'created', { memberId: assigned.cleanerId });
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
      await changePlan(scope, before, after);
      if (after.cleanerId !== before.cleanerId) {
        await scope.logEvent(id, 'reassigned', { memberId: after.cleanerId });
        await takeBackWork(scope, after);
      }
      if (after.dueAt !== before.dueAt) {
        await scope.logEvent(id, 'moved', { dueAt: after.dueAt, earlierDueAt: before.dueAt });
        markChecklistChanged(scope, [await scope.need('turnovers', id)]);
      }
    },
  },

  'turnover.cancel': {
    subject: 'turnovers',
    right: 'manage',
    payload: z.object({ id: fields.id }),
    async run(scope, { id }) {
      const turnover = await scope.need('turnovers', id);
      ensureOpenWork(turnover);
      await changePlan(scope, turnover, { ...turnover, cancelledAt: scope.at });
      await scope.logEvent(id, 'cancelled');
    },
  },
};
