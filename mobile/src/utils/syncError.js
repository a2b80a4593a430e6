import { ERRORS } from '@rental-checklist/core';

/** An error with a code that the app translates. Only a `final` one is not worth trying again. */
export class SyncError extends Error {
  constructor(code, { final = false, cause } = {}) {
    super(code, { cause });
    this.name = 'SyncError';
    this.code = code;
    this.final = final;
  }
}

// SQLite, Android, iOS and browsers each have their own words for it.
const DISK_FULL = /disk is full|ENOSPC|No space left|enough space|out of space|QuotaExceeded/i;

export const isDeviceFull = (error) =>
  error?.code === 'device_full' || DISK_FULL.test(`${error?.name} ${error?.message}`);

export const nameFullDisk = (error) =>
  isDeviceFull(error) ? new SyncError('device_full', { cause: error }) : error;

/** Faults of the network, the server or a full disk, as opposed to bugs worth a crash report. */
export const isExpected = (error) =>
  error instanceof SyncError || Object.hasOwn(ERRORS, error?.code ?? '');

export const codeOf = (error) => (isExpected(error) ? error.code : 'server_unreachable');
