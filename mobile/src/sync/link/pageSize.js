import { SECOND_MS } from '@rental-checklist/core';

// A cut loses the page that is on its way, and each page costs a round trip.
const PAGE_MS = 5 * SECOND_MS;
const ROWS = { least: 100, first: 2000, most: 10_000 };

/** How many rows to ask a pull for, so that a page takes about five seconds on this link. */
export const createPageSize = () => {
  let rows = ROWS.first;
  const scale = (factor) => {
    rows = Math.round(Math.min(Math.max(rows * factor, ROWS.least), ROWS.most));
  };
  return {
    rows: () => rows,
    noteFullPage: (tookMs) => scale(PAGE_MS / tookMs),
    noteLostPage: (tookMs) => scale(Math.min(PAGE_MS / tookMs, 1) / 2),
  };
};
