import pLimit from 'p-limit';
import { createWorkingSet, recordPhotoArrival } from '#core';
import { readRows } from '../db/rows.js';
import { storeChanges } from '../sync/storeChanges.js';
import { transact } from '../sync/transact.js';

// The longest that an upload waits for others that are still under way.
const GATHER_MS = 20;

const recordTogether = async (app, arrivals) => {
  const workspaceIds = [...new Set(arrivals.map(({ workspaceId }) => workspaceId))];
  await Promise.all(workspaceIds.map(app.photoStore.flush));
  return transact(app, workspaceIds, async (trx, wake) => {
    const rows = createWorkingSet((...query) => readRows(trx, ...query));
    const now = new Date(app.now()).toISOString();
    const ids = arrivals.map(({ id }) => id);
    await rows.load('photos', 'id', ids);
    const photos = [];
    for (const { id, workspaceId, ...arrival } of arrivals) {
      const known = await rows.get('photos', id);
      photos.push(known && (await recordPhotoArrival(rows, id, { now, ...arrival })));
    }
    await storeChanges(trx, rows.changes(), wake);
    return photos;
  });
};

/**
 * Gives the function that records an upload, from the promise of its kept file's arrival. It
 * resolves to the photo's row, or to null if there is none. Uploads that end close together share
 * one flush and transaction.
 */
export const createArrivalRecorder = (app) => {
  const inTurn = pLimit(1);
  const gathered = [];
  let underWay = 0;
  let recorded, stopGathering;

  const recordGathered = async () => {
    if (underWay > 0) await new Promise((end) => setTimeout((stopGathering = end), GATHER_MS));
    return recordTogether(app, gathered.splice(0));
  };

  return async (arriving) => {
    let index;
    underWay += 1;
    try {
      index = gathered.push(await arriving) - 1;
    } finally {
      underWay -= 1;
      if (underWay === 0) stopGathering?.();
    }
    if (index === 0) recorded = inTurn(recordGathered);
    return (await recorded)[index];
  };
};
