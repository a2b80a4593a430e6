import pLimit from 'p-limit';
import { openVault, vaultNameOf } from './vault.js';
import { sessionSaga } from './sagas/sessionSaga.js';
import { createSession } from './session.js';
import { accountChanged, committed, preferencesChanged, pullEnded, signedOut } from './state.js';
import { SyncError } from '../utils/syncError.js';

/** Signs accounts in and out of the device, one change at a time. */
export const createGate = ({ platform, store, alerts, runSaga }) => {
  const inTurn = pLimit(1);
  // Stays open after a sign-out, so that a shot taken as the token expires still has a home.
  let vault = null;
  let session = null;
  let stopRunning = null;

  const stop = () => {
    if (!session) return;
    session.ended = true;
    stopRunning?.();
    [session, stopRunning] = [null, null];
  };

  const closeVault = async () => {
    const closing = vault;
    vault = null;
    await closing?.close();
  };

  const end = async (ending) => {
    if (ending !== session) return;
    stop();
    store.dispatch(signedOut());
    await platform.settings.save({ user: null });
    await platform.tokens.clear();
  };

  const switchTo = async (serverUrl, user) => {
    stop();
    if (vault?.name === vaultNameOf(serverUrl, user)) return;
    await closeVault();
    vault = await openVault(platform, { serverUrl, user, onNotification: alerts.onPulled });
  };

  const begin = async ({ serverUrl, user, token, workspaceId = null }) => {
    await switchTo(serverUrl, user);
    const onExpired = () => inTurn(end, begun).catch(platform.crashReports.reportError);
    const begun = createSession({ vault, serverUrl, token, store, alerts, onExpired });
    session = begun;
    await session.publishMemberships();
    await session.publishCounts();
    store.dispatch(accountChanged({ status: 'signedIn', user, workspaceId }));

    const unsubscribe = vault.db.onCommit((tables) => store.dispatch(committed(tables)));
    const task = runSaga(sessionSaga, session);
    stopRunning = () => {
      unsubscribe();
      task.cancel();
      store.dispatch(pullEnded(false));
    };
  };

  const resume = async () => {
    const { serverUrl, user, workspaceId, preferences = {} } = await platform.settings.load();
    const chosenUrl = serverUrl ?? platform.defaultServerUrl;
    store.dispatch(preferencesChanged(preferences));
    store.dispatch(accountChanged({ serverUrl: chosenUrl }));
    if (user) return begin({ serverUrl: chosenUrl, user, workspaceId });
    store.dispatch(signedOut());
    // The keychain outlives a reinstall. If it is locked now, the next sign-in overwrites it.
    await platform.tokens.clear().catch(() => {});
  };

  const need = (value) => {
    if (!value) throw new SyncError('unauthorized');
    return value;
  };

  return {
    current: () => session,
    needSession: () => need(session),
    needVault: () => need(vault),
    resume: () => inTurn(resume),
    end: (ending) => inTurn(end, ending),

    signIn: ({ serverUrl, user, token }) =>
      inTurn(async () => {
        // First, so that an account whose storage cannot be opened is not remembered.
        await switchTo(serverUrl, user);
        await platform.tokens.save({ account: vaultNameOf(serverUrl, user), token });
        await platform.settings.save({ serverUrl, user });
        const { workspaceId } = await platform.settings.load();
        await begin({ serverUrl, user, token, workspaceId });
      }),

    /** Deletes all that the device holds for the account. */
    erase: (ending) =>
      inTurn(async () => {
        await end(ending);
        await closeVault();
        await platform.database.remove(ending.vault.name);
        await ending.vault.files.removeAll();
      }),

    async close() {
      stop();
      await closeVault();
    },
  };
};
