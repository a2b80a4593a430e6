import * as z from 'zod';
import { ensure } from '../errors.js';
import { fields } from '../fields.js';
import { requireFields } from './scope.js';

/** A deleted property still takes edits during its grace, so that offline work is not lost. */
export const needProperty = async (scope, id) => {
  const property = await scope.need('properties', id);
  ensure(!property.purgedAt, 'property_purged');
  return property;
};

export const propertyOps = {
  'property.save': {
    subject: 'properties',
    right: 'manage',
    payload: z
      .object({ name: fields.name, timezone: fields.timezone, addressNote: fields.addressNote })
      .partial()
      .extend({ id: fields.id }),
    async run(scope, { id, ...changes }) {
      if (!(await scope.find('properties', id))) {
        requireFields(changes, ['name', 'timezone']);
        await scope.insert('properties', { id });
      }
      scope.merge('properties', await needProperty(scope, id), changes);
    },
  },

  'property.delete': {
    subject: 'properties',
    right: 'manage',
    payload: z.object({ id: fields.id }),
    async run(scope, { id }) {
      const property = await needProperty(scope, id);
      const turnovers = await scope.where('turnovers', 'propertyId', id);
      const busy = turnovers.some(
        ({ state, cancelledAt }) => state === 'in_progress' && !cancelledAt,
      );
      ensure(!busy, 'turnover_in_progress');
      scope.merge('properties', property, { deletedAt: property.deletedAt ?? scope.now });
    },
  },

  'property.restore': {
    subject: 'properties',
    right: 'manage',
    payload: z.object({ id: fields.id }),
    run: async (scope, { id }) =>
      scope.merge('properties', await needProperty(scope, id), { deletedAt: null }),
  },
};
