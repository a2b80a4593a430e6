import { t } from 'i18next';
import { perform, performAll } from '../../store/actions';
import { confirm } from '../common/confirm';

// A `kind` is `room` or `item`.

/** Saves the order of `rows`, writing only those whose place changed. */
export const saveOrder = async (kind, rows) => {
  const ops = rows.flatMap(({ id, sortOrder }, place) =>
    sortOrder === place ? [] : [[`${kind}.save`, { id, sortOrder: place }]],
  );
  if (ops.length > 0) await performAll(ops);
  return ops.length > 0;
};

export const moveBy = (kind, rows, row, step) => {
  const others = rows.filter(({ id }) => id !== row.id);
  others.splice(rows.indexOf(row) + step, 0, row);
  return saveOrder(kind, others);
};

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
