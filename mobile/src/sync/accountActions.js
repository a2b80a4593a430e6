import { parseInput, requests } from '@rental-checklist/core';
import { normaliseServerUrl } from '../utils/serverAddress.js';
import { createApi } from './api.js';
import { accountChanged, preferencesChanged } from './state.js';

export const createAccountActions = ({ platform, store, gate }) => {
  const entering = (route, schema) => async (form) => {
    const { serverUrl } = store.getState().account;
    const api = createApi({
      transport: platform.transport,
      serverUrl,
      isConnected: () => store.getState().sync.connected,
    });
    await gate.signIn({ serverUrl, ...(await api[route](parseInput(schema, form))) });
  };

  const signOut = async () => {
    const session = gate.current();
    if (!session) return;
    // Signing out must work offline too, so the server's answer is not waited for.
    session.api.signOut().catch(() => {});
    await gate.end(session);
  };

  return {
    signUp: entering('signUp', requests.signUp),
    signIn: entering('signIn', requests.signIn),
    resetPassword: entering('resetPassword', requests.resetPassword),
    signOut,

    async changePassword(form) {
      await gate.needSession().api.changePassword(parseInput(requests.changePassword, form));
    },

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
