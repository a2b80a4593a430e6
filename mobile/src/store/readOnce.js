import { watchQuery } from '../sync/database/liveQuery';
import { engine } from './index';

/** A local query's present answer, for an action that needs it only when it is tapped. */
export const readOnce = (query, params) =>
  new Promise((resolve, reject) => {
    const run = (db) => query(db, params);
    const unwatch = watchQuery(engine.session().vault.db, run, ({ data, error }) => {
      unwatch();
      if (error) reject(error);
      else resolve(data);
    });
  });
