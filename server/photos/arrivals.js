import { createWorkingSet, recordPhotoArrival } from '#core';
import { readRows } from '../db/rows.js';
import { storeChanges } from '../sync/storeChanges.js';
import { transact } from '../sync/transact.js';
import { createLane } from '../turns.js';

const recordTogether = async (app, workspaceId, arrivals) => {
  await app.photoStore.flush(workspaceId);
  return transact(app, [workspaceId], async (trx, wake) => {
    const rows = createWorkingSet((...query) => readRows(trx, ...query));
    const now = new Date(app.now()).toISOString();
    const ids = arrivals.map(({ id }) => id);
    await rows.load('photos', 'id', ids);
    const photos = [];
    for (const { id, ...arrival } of arrivals) {
      const known = await rows.get('photos', id);
      photos.push(known && (await recordPhotoArrival(rows, id, { now, ...arrival })));
    }
    await storeChanges(trx, rows.changes(), wake);
    return photos;
  });
};

/**
 * Gives the function that records a kept file's arrival. It resolves to the photo's row, or to null if
 * there is none. A workspace's uploads that end close together share one flush and transaction.
 */
export const createArrivalRecorder = (app) => {
  const inTurn = createLane({});
  const batches = new Map();

  const openBatch = (workspaceId) => {
    const arrivals = [];
    const recorded = inTurn([workspaceId], () => {
      batches.delete(workspaceId);
      return recordTogether(app, workspaceId, arrivals);
    });
    return batches.set(workspaceId, { arrivals, recorded }).get(workspaceId);
  };

  return async ({ workspaceId, ...arrival }) => {
    const { arrivals, recorded } = batches.get(workspaceId) ?? openBatch(workspaceId);
    const index = arrivals.push(arrival) - 1;
    return (await recorded)[index];
  };
};
