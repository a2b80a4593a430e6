import { deriveId } from './ids.js';
import { OPS } from './ops/catalogue.js';
import { TABLES } from './tables.js';

/** The payload fields of each op that this release knows. */
export const KNOWN_OPS = Object.fromEntries(
  Object.entries(OPS).map(([op, { payload }]) => [op, Object.keys(payload.shape)]),
);

/** Changes by itself with any table, op or field, so that app and server notice when they differ. */
export const RELEASE = deriveId(JSON.stringify([TABLES, KNOWN_OPS])).slice(0, 8);
