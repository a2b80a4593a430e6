import { createWorkingSet, recordPhotoArrival } from '#core';
import { readRows } from '../db/rows.js';
import { storeChanges } from '../sync/storeChanges.js';
import { transact } from '../sync/transact.js';

const recordTogether = async (app, workspaceId, arrivals) => {
  await app.photoStore.flush(workspaceId);
  return transact(app, [workspaceId], async (trx, wake) => {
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
 * if there is none. Those that come while their workspace is being written to share the next flush
 * and the next transaction.
 */
export const createArrivalRecorder = (app) => {
  const queues = new Map();

  const drain = async (workspaceId, queue) => {
    while (queue.length > 0) {
      const batch = queue.splice(0);
      await recordTogether(app, workspaceId, batch).then(
        (photos) => batch.forEach(({ resolve }, index) => resolve(photos[index])),
        (error) => batch.forEach(({ reject }) => reject(error)),
      );
    }
    queues.delete(workspaceId);
  };

  return (arrival) =>
    new Promise((resolve, reject) => {
      const { workspaceId } = arrival;
      const waiter = { ...arrival, resolve, reject };
      if (queues.has(workspaceId)) return void queues.get(workspaceId).push(waiter);
      queues.set(workspaceId, [waiter]);
      drain(workspaceId, queues.get(workspaceId));
    });
};
