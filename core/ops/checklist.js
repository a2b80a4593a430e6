import * as z from 'zod';
import { ensure } from '../errors.js';
import { fields } from '../fields.js';
import { LIMITS } from '../limits.js';
import { needProperty } from './property.js';
import { requireFields } from './scope.js';
import { markChecklistChanged, readChecklist, turnoversToCome } from './snapshot.js';

const noteChange = async (scope, { propertyId }) =>
  markChecklistChanged(scope, await turnoversToCome(scope, propertyId));

// Whoever puts an item in a room has not seen its deletion. It comes back with that item alone.
const reviveRoom = async (scope, room) => {
  const inRoom = { roomId: room.id, archived: false };
  for (const item of await scope.where('items', 'propertyId', room.propertyId, inRoom)) {
    scope.update('items', item, { archived: true });
  }
  scope.update('rooms', room, { archived: false });
};

const ensureSpaceFor = async (scope, itemId, propertyId) => {
  const items = (await readChecklist(scope, propertyId)).flatMap((room) => room.items);
  ensure(items.filter(({ id }) => id !== itemId).length < LIMITS.checklistItems, 'checklist_full');
};

const addItem = async (scope, id, changes) => {
  requireFields(changes, ['roomId', 'title']);
  const { propertyId } = await scope.need('rooms', changes.roomId);
  await ensureSpaceFor(scope, id, propertyId);
  return scope.insert('items', { id, propertyId });
};

const archiveOp = (table) => ({
  subject: table,
  right: 'manage',
  payload: z.object({ id: fields.id }),
  run: async (scope, { id }) =>
    noteChange(scope, scope.update(table, await scope.need(table, id), { archived: true })),
});

export const checklistOps = {
  'room.save': {
    subject: 'rooms',
    right: 'manage',
    payload: z
      .object({ propertyId: fields.id, name: fields.name, sortOrder: fields.sortOrder })
      .partial()
      .extend({ id: fields.id }),
    async run(scope, { id, propertyId, ...changes }) {
      let room = await scope.find('rooms', id);
      if (!room) {
        requireFields({ propertyId, ...changes }, ['propertyId', 'name']);
        await needProperty(scope, propertyId);
        room = await scope.insert('rooms', { id, propertyId });
      }
      await noteChange(scope, scope.merge('rooms', room, changes));
    },
  },

  'item.save': {
    subject: 'items',
    right: 'manage',
    payload: z
      .object({
        roomId: fields.id,
        title: fields.name,
        instruction: fields.instruction,
        referencePhotoId: fields.id.nullable(),
        photoRequired: z.boolean(),
        photoOnArrival: z.boolean(),
        sortOrder: fields.sortOrder,
      })
      .partial()
      .extend({ id: fields.id }),
    reads: ({ referencePhotoId }) => [['photos', referencePhotoId]],
    async run(scope, { id, ...changes }) {
      const item = (await scope.find('items', id)) ?? (await addItem(scope, id, changes));
      if (changes.roomId) {
        const room = await scope.need('rooms', changes.roomId);
        ensure(room.propertyId === item.propertyId, 'not_found');
        // The item may come from a deleted room, where it did not count.
        if (item.roomId && item.roomId !== room.id)
          await ensureSpaceFor(scope, id, room.propertyId);
        if (room.archived && item.roomId !== room.id) await reviveRoom(scope, room);
      }
      if (changes.referencePhotoId) {
        const photo = await scope.find('photos', changes.referencePhotoId);
        ensure(photo?.itemId === id, 'photo_unknown');
      }
      await noteChange(scope, scope.merge('items', item, changes));
    },
  },

  'room.delete': archiveOp('rooms'),
  'item.delete': archiveOp('items'),
};
