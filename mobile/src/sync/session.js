import { readMemberships } from './vault.js';
import { createApi } from './api.js';
import { SyncError } from '../utils/syncError.js';
import { opsIn, enqueue } from './outbox/enqueue.js';
import { countEntries, readEntries } from './outbox/entries.js';
import { createLibrary } from './photos/library.js';
import { accountChanged, syncChanged } from './state.js';

/** An open vault together with its account's token: what the sagas work on. */
export const createSession = ({ vault, serverUrl, token, store, alerts, onExpired }) => {
  const { platform, db, user } = vault;
  const registered = new Set();

  // Read when first needed: a locked keychain throws, which is a passing fault and no sign-out.
  const readToken = async () => {
    if (token) return token;
    const saved = await platform.tokens.read().catch((cause) => {
      throw new SyncError('offline', { cause });
    });
    if (saved?.account === vault.name) return (token = saved.token);
    onExpired();
    throw new SyncError('unauthorized');
  };

  const api = createApi({
    transport: platform.transport,
    clock: platform.clock,
    serverUrl,
    isConnected: () => store.getState().sync.connected,
    readToken,
    onUnauthorized: onExpired,
  });

  const registerForAlerts = async (member) => {
    registered.add(member.id);
    const pushToken = await alerts.register(member.id);
    // Permission may come later.
    if (!pushToken) registered.delete(member.id);
    if (!pushToken || pushToken === member.pushToken) return;
    const ops = opsIn(member.workspaceId, [['member.savePreferences', { pushToken }]]);
    await db.write((sql) => enqueue(vault, sql, ops, { regardless: true }));
  };

  const session = {
    vault,
    api,
    library: createLibrary(vault, api),
    ended: false,
    // An earlier launch may have been killed before it evicted what the user lost.
    mayHaveLostAccess: true,

    /** The unsaved photos that a form is showing. Only in memory, so that a kill hides none. */
    inForms: new Set(),
    readEntries: (sql) => readEntries(sql, session.inForms),

    async publishMemberships() {
      const { historyLoaded, ...known } = await db.read((sql) => readMemberships(sql, user));
      if (session.ended) return;
      store.dispatch(accountChanged(known));
      store.dispatch(syncChanged({ historyLoaded }));
      for (const { member } of known.memberships) {
        if (!registered.has(member.id)) {
          registerForAlerts(member).catch(platform.crashReports.reportError);
        }
      }
    },

    async publishCounts() {
      const counts = countEntries(await db.read(session.readEntries));
      if (!session.ended) store.dispatch(syncChanged(counts));
    },

    /** `refused` are ops or photos that have just joined the "Not sent" list. */
    async announceRefusals(refused) {
      const ids = new Set(refused.flatMap(({ id, photoId }) => [id, photoId]));
      const { notSent } = await db.read(session.readEntries);
      const joined = notSent.filter(({ id }) => ids.has(id));
      for (const { op, lastError: code, attempts } of joined) {
        platform.crashReports.reportFailedOp({ op, code, attempts });
      }
      // The later ones are often refused only because the first was.
      if (joined.length > 0) alerts.onRefused(joined[0]);
    },
  };
  return session;
};
