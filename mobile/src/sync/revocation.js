import { call, race, take } from 'redux-saga/effects';
import { SECOND_MS } from '@rental-checklist/core';
import { createApi } from './api.js';
import { backoffMs } from './retry.js';
import { pause, signal } from './sagas/effects.js';
import { syncRequested } from './state.js';

const MAX_BACKOFF_MS = 30 * SECOND_MS;

/** Asks the server to end a token that was signed out, until it has. */
export function* revokeSaga(platform, serverUrl, token) {
  const { transport } = platform;
  const api = createApi({ transport, serverUrl, isConnected: () => true, readToken: () => token });
  const nudges = yield signal(syncRequested.type);
  for (let failures = 1; ; failures += 1) {
    try {
      return yield call(api.signOut);
    } catch (error) {
      if (error.code === 'unauthorized') return undefined;
      yield race([take(nudges), pause(platform, backoffMs(failures, MAX_BACKOFF_MS))]);
    }
  }
}
