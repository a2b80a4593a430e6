import { deriveId, parseInput, requests } from '@rental-checklist/core';
import { normaliseServerUrl } from '../utils/serverAddress.js';
import { SyncError } from '../utils/syncError.js';
import { createApi } from './api.js';
import { forgetDeparture } from './departures.js';
import { enqueue, opsIn } from './outbox/enqueue.js';
import { accountChanged, preferencesChanged } from './state.js';

const blameOlderServer = (error) => {
  throw error.code === 'not_found' ? new SyncError('server_outdated') : error;
};

export const createAccountActions = ({ platform, store, gate }) => {
  // Differs for each server and address, and the device need not remember either.
  const deviceKeyFor = async (serverUrl, email) => {
    const { deviceSecret = platform.newId() } = await platform.settings.load();
    await platform.settings.save({ deviceSecret });
    return deriveId(deviceSecret, serverUrl, email);
  };

  const entering = (route, schema) => async (form) => {
    const { serverUrl } = store.getState().account;
    const api = createApi({
      transport: platform.transport,
      serverUrl,
      isConnected: () => store.getState().sync.connected,
    });
    const credentials = parseInput(schema, form);
    const deviceKey = await deviceKeyFor(serverUrl, credentials.email);
    await gate.signIn({ serverUrl, ...(await api[route]({ ...credentials, deviceKey })) });
  };

  const signOut = async () => {
    const session = gate.current();
    if (session) await gate.signOut(session);
  };

  return {
    signUp: entering('signUp', requests.signUp),
    signIn: entering('signIn', requests.signIn),
    resetPassword: entering('resetPassword', requests.resetPassword),
    signOut,

    async changePassword(form) {
      await gate.needSession().api.changePassword(parseInput(requests.changePassword, form));
    },

    async renameAccount(form) {
      const session = gate.needSession();
      const name = parseInput(requests.renameAccount, form);
      await gate.updateUser(session, await session.api.renameAccount(name).catch(blameOlderServer));
    },

    findInvite: async (form) =>
      gate
        .needSession()
        .api.findInvite(parseInput(requests.findInvite, form))
        .catch(blameOlderServer),

    async declineInvite({ id, workspaceId }) {
      const { vault } = gate.needSession();
      const ops = opsIn(workspaceId, [['member.decline', { id }]]);
      // An invite that was found by its code need not be on the device.
      await vault.db.write((sql) => enqueue(vault, sql, ops, { regardless: true }));
    },

    dismissDeparture: async (workspaceId) =>
      gate.needSession().vault.db.write((sql) => forgetDeparture(sql, workspaceId)),

    async deleteAccount(form) {
      const session = gate.needSession();
      await session.api.deleteAccount(parseInput(requests.deleteAccount, form));
      await gate.erase(session);
    },

    async setServerUrl(url) {
      const serverUrl = normaliseServerUrl(url);
      if (serverUrl === store.getState().account.serverUrl) return;
      await signOut();
      await platform.settings.save({ serverUrl });
      store.dispatch(accountChanged({ serverUrl }));
    },

    async setPreferences(partial) {
      store.dispatch(preferencesChanged(partial));
      await platform.settings.save({ preferences: store.getState().preferences });
    },
  };
};
