import Database from 'better-sqlite3';
import { newRow } from '#core';
import { createConnection } from '../../mobile/src/sync/database/connection.js';
import { watchQuery } from '../../mobile/src/sync/database/liveQuery.js';
import { migrate } from '../../mobile/src/sync/database/migrations.js';
import { putRows } from '../../mobile/src/sync/database/rows.js';

export const workspaceId = 'workspace';

/**
 * Gives `(query, params) → {data, work, plan}`. The work is how often SQLite looked inside a row,
 * and the plan holds the steps of all its statements.
 */
export const deviceHolding = async (tables) => {
  const sqlite = new Database(':memory:');
  let plan = [];
  const db = createConnection({
    execAsync: async (text) => sqlite.exec(text),
    runAsync: async (text, params) => sqlite.prepare(text).run(params),
    getAllAsync: async (text, params) => {
      const steps = sqlite.prepare(`EXPLAIN QUERY PLAN ${text}`).all(params);
      plan.push(...steps.map(({ detail }) => detail));
      return sqlite.prepare(text).all(params);
    },
  });
  await migrate(db);
  for (const [table, rows] of Object.entries(tables)) {
    const whole = rows.map((row) => newRow(table, { ...row, workspaceId }));
    await db.write((sql) => putRows(sql, table, whole));
  }

  let work;
  sqlite.function('->>', { deterministic: true }, (text, field) => {
    work += 1;
    const value = JSON.parse(text)[field] ?? null;
    return typeof value === 'boolean' ? Number(value) : value;
  });
  return (query, params) =>
    new Promise((resolve, reject) => {
      [work, plan] = [0, []];
      const read = (reader) => query(reader, params);
      watchQuery(db, read, ({ data, error }) =>
        error ? reject(error) : resolve({ data, work, plan }),
      );
    });
};
