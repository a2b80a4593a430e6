import { createEmitter } from '../../utils/emitter.js';
import { createWaitingPullChannel } from './pushChannel.js';

/** Turns the PushChannel's messages into toasts or, behind other apps, system notifications. */
export const createAlerts = (platform, store) => {
  const { localAlerts, crashReports } = platform;
  const alerts = createEmitter();
  const pulled = createEmitter();
  const channel =
    platform.pushChannel ??
    createWaitingPullChannel({ onPulledNotification: pulled.subscribe, localAlerts });
  let lastShown;
  let listeners = 0;
  // A tap can launch the app, and so come before any screen listens.
  let unheardTap = null;

  const onMessage = (notification) => {
    const { preferences, sync } = store.getState();
    if (!preferences.notify[notification.type]) return;
    if (sync.inFront) alerts.emit({ kind: 'notification', notification });
    else lastShown = localAlerts.show(notification).catch(crashReports.reportError);
  };

  const onOpened = (notification) => {
    if (listeners > 0) alerts.emit({ kind: 'opened', notification });
    else unheardTap = notification;
  };

  return {
    start() {
      channel.onMessage(onMessage);
      localAlerts.onOpened(onOpened);
    },
    /** Resolves when the system has the latest notification. */
    whenAnnounced: async () => lastShown,
    register: channel.register,
    onPulled: pulled.emit,
    onRefused: (entry) => alerts.emit({ kind: 'refused', entry }),

    subscribe(handler) {
      const unsubscribe = alerts.subscribe(handler);
      listeners += 1;
      if (unheardTap) onOpened(unheardTap);
      unheardTap = null;
      return () => {
        listeners -= 1;
        unsubscribe();
      };
    },
  };
};
