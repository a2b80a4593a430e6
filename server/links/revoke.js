import { sql } from 'kysely';
import { linkRevocation } from '#core';
import { lock } from '../db/dialect.js';
import { selectRows } from '../db/rows.js';
import { storeChanges } from '../sync/storeChanges.js';

/** Revokes the live links that meet `condition`, for a reason that their hosts are then shown. */
export const revokeLinks = async (trx, wake, condition, reason, time) => {
  const now = new Date(time).toISOString();
  const read = () =>
    selectRows(trx, 'links', sql`"revokedAt" is null and "expiresAt" > ${now} and ${condition}`);
  await lock(
    trx,
    (await read()).map((link) => link.workspaceId),
  );
  const changes = (await read()).map((before) => ({
    table: 'links',
    before,
    after: { ...before, ...linkRevocation(now, reason) },
  }));
  await storeChanges(trx, changes, wake);
};
