import { bySortOrder } from '@rental-checklist/core';
import { t } from 'i18next';
import { nextSortOrder } from '../../queries/checklist';
import { newId, perform, performAll } from '../../store/actions';
import { confirm } from '../common/confirm';

// A `kind` is `room` or `item`.

/**
 * Saves the order of `rows`, and resolves to whether it is a new one. Every place is written, so
 * that of two hosts' orders the later wins whole.
 */
export const saveOrder = async (kind, rows) => {
  const isNew = [...rows].sort(bySortOrder).some((row, place) => row !== rows[place]);
  if (isNew) await performAll(rows.map(({ id }, sortOrder) => [`${kind}.save`, { id, sortOrder }]));
  return isNew;
};

export const moveBy = (kind, rows, row, step) => {
  const others = rows.filter(({ id }) => id !== row.id);
  others.splice(rows.indexOf(row) + step, 0, row);
  return saveOrder(kind, others);
};

export const moveToRoom = ({ id }, room) =>
  perform('item.save', { id, roomId: room.id, sortOrder: nextSortOrder(room.items) });

// A reference photo is left behind: it would be sealed as the standard of a home that it does not show.
const copyOfItem = ({ title, instruction = null, photoRequired, photoOnArrival = false }) => ({
  id: newId(),
  title,
  instruction,
  photoRequired,
  photoOnArrival,
});

/** Fills an empty checklist with copies of `rooms` and their items, all or none. */
export const addRooms = (propertyId, rooms) =>
  performAll(
    rooms.flatMap(({ name, items }, place) => {
      const roomId = newId();
      return [
        ['room.save', { id: roomId, propertyId, name, sortOrder: place }],
        ...items.map((item, sortOrder) => [
          'item.save',
          { ...copyOfItem(item), roomId, sortOrder },
        ]),
      ];
    }),
  );

/** Resolves to whether the user agreed. */
export const deleteAfterAsking = async (kind, { id, name, title }) => {
  const agreed = await confirm({
    title: t('checklist.deleteTitle', { name: name ?? title }),
    message: kind === 'room' ? t('checklist.deleteRoomHint') : t('checklist.deleteItemHint'),
    confirmLabel: t('common.delete'),
    danger: true,
  });
  if (agreed) await perform(`${kind}.delete`, { id });
  return agreed;
};
