import { parseInput, requests } from '@rental-checklist/core';
import { normaliseServerUrl } from '../utils/serverAddress.js';
import { createApi } from './api.js';
import { accountChanged, preferencesChanged } from './state.js';

export const createAccountActions = ({ platform, store, sessions }) => {
  const entering = (route, schema) => async (form) => {
    const { serverUrl } = store.getState().account;
    const api = createApi({
      transport: platform.transport,
      serverUrl,
      isConnected: () => store.getState().sync.connected,
    });
    await sessions.signIn({ serverUrl, ...(await api[route](parseInput(schema, form))) });
  };

  const signOut = async () => {
    const session = sessions.current();
    if (!session) return;
    // Signing out must work offline too, so the server's answer is not waited for.
    session.api.signOut().catch(() => {});
    await sessions.end(session);
  };

  return {
    signUp: entering('signUp', requests.signUp),
    signIn: entering('signIn', requests.signIn),
    resetPassword: entering('resetPassword', requests.resetPassword),
    signOut,

    async changePassword(form) {
      await sessions.needSession().api.changePassword(parseInput(requests.changePassword, form));
    },

    async deleteAccount(form) {
      const session = sessions.needSession();
      await session.api.deleteAccount(parseInput(requests.deleteAccount, form));
      await sessions.erase(session);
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
