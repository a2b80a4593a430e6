import pLimit from 'p-limit';
import { createWorkingSet, recordPhotoArrival } from '#core';
import { readRows } from '../db/rows.js';
import { storeChanges } from '../sync/storeChanges.js';
import { transact } from '../sync/transact.js';

const recordTogether = async (app, arrivals) => {
  const workspaceIds = [...new Set(arrivals.map(({ workspaceId }) => workspaceId))];
  await Promise.all(workspaceIds.map(app.photoStore.flush));
  return transact(app, workspaceIds, async (trx, wake) => {
    const rows = createWorkingSet((...query) => readRows(trx, ...query));
    const now = new Date(app.now()).toISOString();
    const ids = arrivals.map(({ id }) => id);
    await rows.load('photos', 'id', ids);
    const photos = [];
    for (const { id, storagePath, resent } of arrivals) {
      const known = await rows.get('photos', id);
      photos.push(known && (await recordPhotoArrival(rows, id, { now, storagePath, resent })));
    }
    await storeChanges(trx, rows.changes(), wake);
    return photos;
  });
};

/**
 * Gives the function that records a kept file's arrival. It resolves to the photo's row, or to null
 * if there is none. Those that come during one flush and transaction share the next.
 */
export const createArrivalRecorder = (app) => {
  const inTurn = pLimit(1);
  const gathered = [];
  let recorded;
  return async (arrival) => {
    const index = gathered.push(arrival) - 1;
    if (index === 0) recorded = inTurn(() => recordTogether(app, gathered.splice(0)));
    return (await recorded)[index];
  };
};
