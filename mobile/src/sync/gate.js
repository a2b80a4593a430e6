import pLimit from 'p-limit';
import { NOTIFICATION_TYPES } from '@rental-checklist/core';
import { revokeSaga } from './revocation.js';
import { openVault, vaultNameOf } from './vault.js';
import { sessionSaga } from './sagas/sessionSaga.js';
import { createSession } from './session.js';
import { accountChanged, committed, preferencesChanged, pullEnded, signedOut } from './state.js';
import { SyncError } from '../utils/syncError.js';

const NO_ENDING = { endedSignIn: null, signedOutOf: null };

/** Signs accounts in and out of the device, one change at a time. */
export const createGate = ({ platform, store, alerts, runSaga }) => {
  const inTurn = pLimit(1);
  // Stays open after a sign-out, so that a shot taken as the token expires still has a home.
  let vault = null;
  let session = null;
  let stopRunning = null;
  const revocations = [];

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

  const dropToken = async ({ token }) => {
    if ((await platform.tokens.read())?.token === token) await platform.tokens.clear();
  };

  /** A token that was signed out stays in the keychain until its server has revoked it. */
  const disposeOfToken = async ({ signedOutOf }) => {
    const saved = signedOutOf && (await platform.tokens.read());
    if (!saved || saved.account !== signedOutOf.account) return platform.tokens.clear();
    revocations.push(
      runSaga(function* revokeAndDrop() {
        yield* revokeSaga(platform, signedOutOf.serverUrl, saved.token);
        // If the keychain is locked now, the next launch does this again.
        inTurn(dropToken, saved).catch(() => {});
      }),
    );
  };

  const end = async (ending, how) => {
    if (ending !== session) return;
    const { endedSignIn, signedOutOf } = { ...NO_ENDING, ...how };
    const { notify } = store.getState().preferences;
    stop();
    store.dispatch(accountChanged({ endedSignIn }));
    store.dispatch(signedOut());
    const silenced = {
      ...(await platform.settings.load()).silenced,
      [ending.vault.name]: NOTIFICATION_TYPES.filter((type) => !notify[type]),
    };
    // The token goes even if a full disk keeps the settings from being saved.
    await platform.settings
      .save({ user: null, silenced, endedSignIn, signedOutOf })
      .finally(() => disposeOfToken({ signedOutOf }));
  };

  const expire = (ending) => {
    const { pendingPhotos, pendingOps } = store.getState().sync;
    return end(ending, { endedSignIn: { pendingPhotos, pendingOps } });
  };

  const switchTo = async (serverUrl, user) => {
    stop();
    if (vault?.name === vaultNameOf(serverUrl, user)) return;
    await closeVault();
    vault = await openVault(platform, { serverUrl, user, onNotification: alerts.onPulled });
  };

  const begin = async ({ serverUrl, user, token, workspaceId = null }) => {
    await switchTo(serverUrl, user);
    const onExpired = () => inTurn(expire, begun).catch(platform.crashReports.reportError);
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
    const settings = await platform.settings.load();
    const { serverUrl, user, workspaceId, endedSignIn, preferences = {} } = settings;
    const chosenUrl = serverUrl ?? platform.defaultServerUrl;
    store.dispatch(preferencesChanged(preferences));
    store.dispatch(accountChanged({ serverUrl: chosenUrl, endedSignIn }));
    if (user) return begin({ serverUrl: chosenUrl, user, workspaceId });
    store.dispatch(signedOut());
    // The keychain outlives a reinstall. If it is locked now, the next sign-in overwrites it.
    await disposeOfToken(settings).catch(() => {});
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

    /** Works offline too: the server's answer is not waited for. */
    signOut(ending) {
      const { serverUrl } = store.getState().account;
      return inTurn(end, ending, { signedOutOf: { serverUrl, account: ending.vault.name } });
    },

    signIn: ({ serverUrl, user, token }) =>
      inTurn(async () => {
        // First, so that an account whose storage cannot be opened is not remembered.
        await switchTo(serverUrl, user);
        const settings = await platform.settings.load();
        await disposeOfToken(settings).catch(() => {});
        await platform.tokens.save({ account: vault.name, token });

        const isOn = (type) => [type, !settings.silenced?.[vault.name]?.includes(type)];
        store.dispatch(
          preferencesChanged({ notify: Object.fromEntries(NOTIFICATION_TYPES.map(isOn)) }),
        );
        const { preferences } = store.getState();
        await platform.settings.save({ serverUrl, user, preferences, ...NO_ENDING });
        await begin({ serverUrl, user, token, workspaceId: settings.workspaceId });
      }),

    updateUser: (asking, { user }) =>
      inTurn(async () => {
        if (asking !== session) return;
        store.dispatch(accountChanged({ user }));
        await platform.settings.save({ user });
      }),

    /** Deletes all that the device holds for the account. */
    erase: (ending) =>
      inTurn(async () => {
        await end(ending);
        // A waiting pull may have met its 401 first, and left its note.
        store.dispatch(accountChanged({ endedSignIn: null }));
        const { [ending.vault.name]: erased, ...silenced } = (await platform.settings.load())
          .silenced;
        await platform.settings.save({ silenced, workspaceId: null, ...NO_ENDING });
        await closeVault();
        await platform.database.remove(ending.vault.name);
        await ending.vault.files.removeAll();
      }),

    async close() {
      stop();
      for (const task of revocations.splice(0)) task.cancel();
      await closeVault();
    },
  };
};
