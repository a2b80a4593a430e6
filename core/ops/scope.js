import { ensure } from '../errors.js';
import { invalidField } from '../fields.js';
import { deriveId } from '../ids.js';
import { claimClock, mergeFields } from '../merge.js';
import { newRow, TABLES } from '../tables.js';

const notDropped = (table) => 'dropped' in TABLES[table] && { dropped: false };

/** What an op may do: read and write the rows of one workspace, and nothing outside it. */
export const createScope = (rows, facts) => {
  const { workspaceId, stamp } = facts;
  const inWorkspace = (row) => row?.workspaceId === workspaceId;

  let eventsLogged = 0;

  const scope = {
    preload: rows.load,

    async find(table, id) {
      const row = id ? await rows.get(table, id) : null;
      return inWorkspace(row) ? row : null;
    },

    async need(table, id) {
      const row = await scope.find(table, id);
      ensure(row, 'not_found');
      return row;
    },

    where: async (table, field, value, only) =>
      (await rows.where(table, field, value, { ...only, ...notDropped(table) })).filter(
        inWorkspace,
      ),

    activeMembers: () => scope.where('members', 'workspaceId', workspaceId, { state: 'active' }),

    async insert(table, values) {
      ensure(!(await rows.get(table, values.id)), 'id_taken');
      return rows.put(table, newRow(table, values, { workspaceId }));
    },

    update: (table, row, changes) => rows.put(table, { ...row, ...changes }),

    /** Writes each field unless a later write to it has already won. */
    merge: (table, row, changes) => rows.put(table, mergeFields(row, changes, stamp)),

    /** Writes fields that only make sense together; null if a later write has already won. */
    mergeTogether(table, row, key, changes) {
      const fieldClocks = claimClock(row.fieldClocks, key, stamp);
      return fieldClocks && scope.update(table, row, { ...changes, fieldClocks });
    },

    /** An id for a row that this op makes, the same each time the op is run. */
    idFor: (...parts) => deriveId(facts.user.id, facts.opId, ...parts),

    async logEvent(turnoverId, type, details) {
      const turnover = await scope.need('turnovers', turnoverId);
      const position = turnover.eventCount + 1;
      await scope.insert('events', {
        id: eventsLogged++ === 0 ? scope.idFor('event') : scope.idFor('event', type),
        turnoverId,
        position,
        type,
        round: turnover.round,
        actorId: scope.actor.id,
        deviceAt: facts.deviceAt,
        serverAt: facts.now,
        ...details,
      });
      scope.update('turnovers', turnover, { eventCount: position });
    },

    /** Only the server notifies: a device must not hold another member's notifications. */
    async notify(memberId, type, news, id = scope.idFor(type, memberId)) {
      if (!facts.onServer || (await scope.find('members', memberId))?.state !== 'active') return;
      const createdAt = facts.now;
      await scope.insert('notifications', { id, memberId, type, ...news, createdAt });
    },
  };
  // Spread into the literal, the facts would make it several times slower to build.
  return Object.assign(scope, facts);
};

/** A `save` carries only changed fields, so a new row's required ones are checked here. */
export const requireFields = (payload, names) => {
  const missing = names.find((name) => payload[name] === undefined);
  if (missing) throw invalidField(missing, 'required');
};
