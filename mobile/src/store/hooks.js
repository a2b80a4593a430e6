import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import crashReportService from '../services/crashReportService';
import { watchQuery } from '../sync/database/liveQuery';
import { ENTRY_TABLES } from '../sync/outbox/entries';
import { isReadyOffline, REFERENCE_TABLES } from '../sync/photos/references';
import { selectAccount, selectSyncStatus } from '../sync/state';
import { engine } from './index';
import { paceByFocus } from './paceByFocus';

const NO_ENTRIES = { waiting: [], notSent: [] };
const LOADING = { source: null, status: 'loading' };
const UNAVAILABLE = { source: null, status: 'unavailable' };

export const useAccount = () => useSelector(selectAccount);
export const useSyncStatus = () => useSelector(selectSyncStatus);
export const useInFront = () => useSelector((state) => state.sync.inFront);
export const usePreferences = () => useSelector((state) => state.preferences);

export const useHasUnsentWork = () => {
  const { pendingOps, pendingPhotos, notSentCount } = useSyncStatus();
  return pendingOps + pendingPhotos + notSentCount > 0;
};

const useSession = () =>
  useSelector((state) => (state.account.status === 'signedIn' ? engine.session() : null));

/** `query` is a module-level `async (db, params)`; `params` are compared by value. */
export const useLocalQuery = (query, params, coveredDelayMs) => {
  const session = useSession();
  const navigation = useContext(NavigationContext);
  const [result, setResult] = useState({});
  const [reloads, setReloads] = useState(0);
  const key = JSON.stringify({ params });

  useEffect(() => {
    if (!session) return undefined;
    const run = (db) => query(db, JSON.parse(key).params, session);
    const show = (answer) => {
      if (answer.error) crashReportService.reportError(answer.error);
      setResult((last) => ({
        data: last.session === session ? last.data : undefined,
        ...answer,
        session,
      }));
    };
    const pace = paceByFocus(navigation, coveredDelayMs);
    const unwatch = watchQuery(session.vault.db, run, show, pace.schedule);
    return () => {
      pace.stop();
      unwatch();
    };
  }, [session, navigation, query, key, coveredDelayMs, reloads]);

  const reload = useCallback(() => setReloads((count) => count + 1), []);
  const loading = !session || result.session !== session;
  const { data, error = null } = loading ? {} : result;
  return { data, loading, error, reload };
};

const outboxQuery = (db, _, session) => db.direct(ENTRY_TABLES, session.readEntries);
export const useOutbox = () => useLocalQuery(outboxQuery).data ?? NO_ENTRIES;

const readyQuery = (db, id) => db.direct(REFERENCE_TABLES, (sql) => isReadyOffline(sql, id));
export const useReadyOffline = (turnoverId) => useLocalQuery(readyQuery, turnoverId).data ?? false;

export const usePhotoSource = (photoId, size = 'full') => {
  const session = useSession();
  const online = useSelector((state) => state.sync.online);
  const [found, setFound] = useState({});

  useEffect(() => {
    if (!session || !photoId) return undefined;
    let latest = null;
    const look = async () => {
      const lookup = session.library.uriOf(photoId, size).catch(() => null);
      latest = lookup;
      const uri = await lookup;
      if (latest !== lookup) return;
      // expo-image loads again whenever `source` is a new object.
      setFound((last) => {
        if (last.photoId === photoId && last.uri === uri) return last;
        return { photoId, uri, shown: uri ? { source: { uri }, status: 'ready' } : UNAVAILABLE };
      });
    };
    const unsubscribe = session.vault.photoChanges.subscribe((ids) => {
      if (!ids || ids.includes(photoId)) look();
    });
    look();
    return () => {
      latest = null;
      unsubscribe();
    };
  }, [session, photoId, size, online]);

  if (!photoId) return UNAVAILABLE;
  return found.photoId === photoId ? found.shown : LOADING;
};
