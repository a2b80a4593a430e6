import { progressOf } from '@rental-checklist/core';
import { t } from 'i18next';
import { runItemsQuery, runQuery } from '../../queries/run';
import { itemsToFind, itemsToShoot } from './runState';

const stepAt = (item, details) => ({
  id: item.id,
  item,
  title: item.titleSnapshot,
  caption: item.roomNameSnapshot,
  referenceId: item.referencePhotoIdSnapshot,
  ...details,
});

/** For each purpose of an item's photo: what the camera reads, which items it visits, and what it shows. */
export const ITEM_PASSES = {
  result: {
    query: runItemsQuery,
    wanted: ({ turnover, items }) => itemsToShoot(turnover, items),
    isOpen: (run, item) => item.status === 'pending',
    progress: ({ items }) => progressOf(items),
    stepOf: (item, { round }) =>
      stepAt(item, {
        instruction: item.instructionSnapshot,
        toFix: item.redoRound === round ? item.reviewNote : null,
      }),
  },
  found: {
    query: runQuery,
    wanted: ({ turnover, items, photos }) => itemsToFind(turnover, items, photos),
    isOpen(run, item) {
      return this.wanted(run).includes(item);
    },
    progress(run) {
      const total = run.items.filter((item) => item.photoOnArrival).length;
      return total > 0 ? { completed: total - this.wanted(run).length, total } : null;
    },
    stepOf: (item) =>
      stepAt(item, {
        caption: `${t('run.found.label')} · ${item.roomNameSnapshot}`,
        instruction: t('run.found.guidance'),
      }),
  },
  extra: {
    query: runItemsQuery,
    wanted: () => [],
    isOpen: () => true,
    progress: () => null,
    stepOf: (item) =>
      stepAt(item, {
        caption: `${t('run.extraPhoto')} · ${item.roomNameSnapshot}`,
        referenceId: null,
      }),
  },
};
