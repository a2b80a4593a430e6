import * as z from 'zod';
import { ensure } from '../errors.js';
import { fields } from '../fields.js';
import { isOpenWork } from '../turnovers.js';
import { changePlan, preloadNews } from './plan.js';
import { requireFields } from './scope.js';
import { hasNotBegun, propertySnapshotOf, turnoversToCome } from './snapshot.js';

/** A deleted property still takes edits during its grace, so that offline work is not lost. */
export const needProperty = async (scope, id) => {
  const property = await scope.need('properties', id);
  ensure(!property.purgedAt, 'property_purged');
  return property;
};

const setDeletedAt = async (scope, property, time) => {
  const { id, deletedAt } = scope.merge('properties', property, { deletedAt: time });
  const turnovers = await turnoversToCome(scope, id);
  await preloadNews(scope, turnovers);
  for (const turnover of turnovers) {
    await changePlan(scope, turnover, { ...turnover, withdrawnAt: deletedAt });
  }
};

export const propertyOps = {
  'property.save': {
    subject: 'properties',
    right: 'manage',
    payload: z
      .object({
        name: fields.name,
        timezone: fields.timezone,
        address: fields.address,
        addressNote: fields.addressNote,
      })
      .partial()
      .extend({ id: fields.id }),
    async run(scope, { id, ...changes }) {
      if (!(await scope.find('properties', id))) {
        requireFields(changes, ['name', 'timezone']);
        await scope.insert('properties', { id });
      }
      const copy = propertySnapshotOf(
        scope.merge('properties', await needProperty(scope, id), changes),
      );
      for (const turnover of await turnoversToCome(scope, id)) {
        if (Object.keys(copy).some((field) => turnover[field] !== copy[field]))
          scope.update('turnovers', turnover, copy);
      }
    },
  },

  'property.delete': {
    subject: 'properties',
    right: 'manage',
    payload: z.object({ id: fields.id }),
    async run(scope, { id }) {
      const property = await needProperty(scope, id);
      const turnovers = await scope.where('turnovers', 'propertyId', id, {
        sealedAt: null,
        cancelledAt: null,
      });
      const busy = turnovers.some((turnover) => isOpenWork(turnover) && !hasNotBegun(turnover));
      ensure(!busy, 'turnover_in_progress');
      await setDeletedAt(scope, property, property.deletedAt ?? scope.now);
    },
  },

  'property.restore': {
    subject: 'properties',
    right: 'manage',
    payload: z.object({ id: fields.id }),
    run: async (scope, { id }) => setDeletedAt(scope, await needProperty(scope, id), null),
  },
};
