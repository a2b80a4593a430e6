import { createAction, createSelector, createSlice } from '@reduxjs/toolkit';
import { NOTIFICATION_TYPES } from '@rental-checklist/core';

/** Foreground, reconnect or a tap on Retry: revive what failed, and try everything now. */
export const syncRequested = createAction('sync/requested');
/** A pull has caught up after failures: revive what failed meanwhile. */
export const serverReturned = createAction('sync/serverReturned');
/** Ends the backoff of every queue. */
export const queuesUrged = createAction('sync/queuesUrged');
export const pullWanted = createAction('sync/pullWanted');
export const pullStarted = createAction('sync/pullStarted');
/** Its payload says whether the pull caught up. */
export const pullEnded = createAction('sync/pullEnded');
export const photosDelivered = createAction('sync/photosDelivered');
/** Its payload names the tables that changed. */
export const committed = createAction('sync/committed');

const NO_ACCOUNT = { user: null, loaded: false, memberships: [], invites: [], workspaceId: null };
const NO_WORK = {
  pendingOps: 0,
  pendingPhotos: 0,
  notSentCount: 0,
  needsNewerServer: false,
  sendFailing: false,
  pullFailing: false,
  referencesFailing: false,
  historyLoaded: false,
};

// Keeps the identity of what has not changed, so that screens do not render for nothing.
const assignChanged = (state, { payload }) => {
  for (const [key, value] of Object.entries(payload)) {
    if (JSON.stringify(state[key]) !== JSON.stringify(value)) state[key] = value;
  }
};

const account = createSlice({
  name: 'account',
  initialState: { status: 'starting', serverUrl: null, ...NO_ACCOUNT },
  reducers: {
    accountChanged: assignChanged,
    signedOut: (state) => ({ ...state, ...NO_ACCOUNT, status: 'signedOut' }),
  },
});
export const { accountChanged, signedOut } = account.actions;

const sync = createSlice({
  name: 'sync',
  // `connected` is what the system says; `online` follows it until a request proves otherwise.
  initialState: { connected: true, online: true, inFront: true, ...NO_WORK },
  reducers: {
    syncChanged: assignChanged,
    connectionChanged: (state, { payload }) => ({ ...state, connected: payload, online: payload }),
  },
  extraReducers: (builder) => builder.addCase(signedOut, (state) => ({ ...state, ...NO_WORK })),
});
export const { syncChanged, connectionChanged } = sync.actions;

const preferences = createSlice({
  name: 'preferences',
  initialState: {
    language: null,
    notify: Object.fromEntries(NOTIFICATION_TYPES.map((type) => [type, true])),
  },
  reducers: {
    preferencesChanged: (state, { payload }) => ({
      ...state,
      ...payload,
      notify: { ...state.notify, ...payload.notify },
    }),
  },
});
export const { preferencesChanged } = preferences.actions;

export const reducer = {
  account: account.reducer,
  sync: sync.reducer,
  preferences: preferences.reducer,
};

export const selectAccount = createSelector(
  (state) => state.account,
  ({ workspaceId, ...shown }) => {
    const { memberships } = shown;
    const chosen =
      memberships.find(({ workspace }) => workspace.id === workspaceId) ??
      memberships.find(({ workspace }) => !workspace.deletedAt) ??
      memberships[0];
    return { ...shown, member: chosen?.member ?? null, workspace: chosen?.workspace ?? null };
  },
);

export const selectOnline = (state) => state.sync.online;

export const selectSyncStatus = createSelector(
  (state) => state.sync,
  ({ connected, inFront, pullFailing, referencesFailing, ...status }) => ({
    ...status,
    receiveFailing: pullFailing || referencesFailing,
  }),
);
