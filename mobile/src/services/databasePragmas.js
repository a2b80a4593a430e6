// Large pages halve the time that a page of history takes to commit. An existing file keeps its own.
export const TUNING = `PRAGMA page_size = 16384; PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;`;

/**
 * For a phone's database. A browser's has no shared memory for a write-ahead log. Without
 * `fullfsync`, a commit on iOS gets only as far as the drive's cache.
 */
export const PHONE_PRAGMAS = `${TUNING} PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;`;
