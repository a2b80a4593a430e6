import { configureStore } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import { createAccountActions } from './accountActions.js';
import { createAlerts } from './alerts/alerts.js';
import { backgroundSync } from './backgroundSync.js';
import { createGate } from './gate.js';
import { accountChanged, connectionChanged, reducer, syncChanged, syncRequested } from './state.js';
import { createWorkActions } from './workActions.js';

/**
 * The app's data layer. It touches the device only through `platform` (see store/index.js), so the
 * same code runs on a phone, in a browser and under Node.
 */
export const createEngine = (platform) => {
  const sagas = createSagaMiddleware({ onError: platform.crashReports.reportError });
  const store = configureStore({
    reducer,
    middleware: () => [sagas],
    enhancers: (standard) => standard({ autoBatch: false }),
  });
  const alerts = createAlerts(platform, store);
  const gate = createGate({ platform, store, alerts, runSaga: sagas.run });
  const parts = { platform, store, gate, runSaga: sagas.run };
  const actions = {
    ...createAccountActions(parts),
    ...createWorkActions(parts),
    subscribeToAlerts: alerts.subscribe,
  };

  const listen = () => {
    alerts.start();
    platform.network.onConnection((connected) => {
      if (connected === store.getState().sync.connected) return;
      store.dispatch(connectionChanged(connected));
      if (connected) store.dispatch(syncRequested());
    });
    platform.network.onForeground((inFront) => {
      store.dispatch(syncChanged({ inFront }));
      if (inFront) store.dispatch(syncRequested());
    });
  };

  let listening = false;
  let starting = null;

  /** Safe to call again: it does nothing unless the last start failed. */
  const start = () => {
    if (!listening) listen();
    listening = true;
    starting ??= gate.resume().catch((error) => {
      starting = null;
      platform.crashReports.reportError(error);
      store.dispatch(accountChanged({ status: 'failed' }));
    });
    return starting;
  };

  const catchUp = () => start().then(actions.syncNow);
  const syncInBackground = (expired) =>
    sagas.run(backgroundSync, platform, catchUp, expired).toPromise().then(alerts.whenAnnounced);

  return {
    store,
    actions,
    start,
    syncInBackground,
    session: gate.current,
    stop: gate.close,
  };
};
