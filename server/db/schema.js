import { TABLE_NAMES } from '#core';

/**
 * Every table that holds data, in an order that can be copied into an empty database with the
 * triggers on: a seal closes its turnover, so seals come last. `meta` belongs to the database itself.
 */
export const STORED_TABLES = [
  'users',
  'tokens',
  'resetCodes',
  'knownSources',
  'attempts',
  'opResults',
  'counters',
  'grants',
  'purges',
  'doomedFiles',
  'publicKeys',
  ...TABLE_NAMES,
  'sealedPhotos',
  'seals',
];
