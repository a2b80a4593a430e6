import { sql } from 'kysely';
import { ensure, hasValues } from '#core';
import { withValues } from '../db/rows.js';
import { QUOTAS } from './quotas.js';

// In the time that it takes to store one.
const ROWS_COUNTED = 50;

/** The counts that a row belongs to, as `[key, max]`. */
const countsOf = ({ per, by, max }, row) => {
  const all = [per.reduce((key, column) => key + row[column], ''), max];
  return by ? [all, [`${all[0]} by ${row[by]}`, max / 2]] : [all];
};

const amountOf = ({ per, only, lengthOf }, row) => {
  if (!row || !per.every((column) => row[column]) || (only && !hasValues(row, only))) return 0;
  return lengthOf ? [...(row[lengthOf] ?? '')].length : 1;
};

const readAmounts = async (trx, table, { per, by, only, lengthOf }, row) => {
  const columns = sql.join([...per, by].filter(Boolean).map((column) => sql.ref(column)));
  const amount = lengthOf ? sql`coalesce(sum(length(${sql.ref(lengthOf)})), 0)` : sql`count(*)`;
  const where = sql.join(withValues({ [per[0]]: row[per[0]], ...only }), sql` and `);
  const query = sql`select ${columns}, ${amount} as "amount", count(*) as "rows"
    from ${sql.table(table)} where ${where} group by ${columns}`;
  return (await query.execute(trx)).rows;
};

/** Keeps ops within `QUOTAS`, until their changes are stored. It reads a count once, if it rises. */
export const createTally = (trx) => {
  const sheets = new Map();
  let effort = 0;

  const sheetOf = (quota) => {
    if (!sheets.has(quota)) sheets.set(quota, { counts: new Map(), read: new Set() });
    return sheets.get(quota);
  };

  const add = (quota, row, amount) => {
    const { counts } = sheetOf(quota);
    for (const [key] of countsOf(quota, row)) counts.set(key, (counts.get(key) ?? 0) + amount);
  };

  const ensureWithin = async (table, quota, row) => {
    const { counts, read } = sheetOf(quota);
    if (!read.has(row[quota.per[0]])) {
      read.add(row[quota.per[0]]);
      for (const stored of await readAmounts(trx, table, quota, row)) {
        add(quota, stored, stored.amount);
        effort += stored.rows / ROWS_COUNTED;
      }
    }
    for (const [key, max] of countsOf(quota, row)) ensure(counts.get(key) <= max, quota.code);
  };

  return {
    effort: () => effort,

    /** Counts one op's changes, or refuses them. */
    async admit(changes) {
      const entries = [];
      for (const { table, before, after } of changes) {
        for (const quota of QUOTAS[table] ?? []) {
          const rise = amountOf(quota, after) - amountOf(quota, before);
          if (rise !== 0) entries.push({ table, quota, rise, row: rise > 0 ? after : before });
        }
      }
      for (const { quota, row, rise } of entries) add(quota, row, rise);
      try {
        for (const { table, quota, row, rise } of entries) {
          if (rise > 0 && !quota.spares?.(row)) await ensureWithin(table, quota, row);
        }
      } catch (error) {
        for (const { quota, row, rise } of entries) add(quota, row, -rise);
        throw error;
      }
    },
  };
};
