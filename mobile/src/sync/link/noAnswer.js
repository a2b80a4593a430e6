import { SECOND_MS } from '@rental-checklist/core';
import { SyncError } from '../../utils/syncError.js';

/** A request that neither the server nor a proxy answered. The watchdog fills in how it went. */
export class NoAnswer extends SyncError {
  tookMs = 0;
  /** It was given up for its silence. */
  stalled = false;
}

/** The connection was closed, or never made. */
export const isCut = (error) => error instanceof NoAnswer && !error.stalled;

/** It had the link for a while, so it may be too large to get through between two cuts. */
export const wasUnderWay = (error) => error.tookMs >= SECOND_MS;
