import { createEmitter } from '../../utils/emitter.js';

/**
 * A PushChannel has `register(memberId)`, which resolves to a token or, without permission, to null,
 * and `onMessage(handler)`, which passes on notification rows and returns an unsubscribe function.
 * Sync calls `register`, so it must not prompt.
 */

/** With no push vendor, messages come from the pull that waits on the server. */
export const createWaitingPullChannel = ({ onPulledNotification, localAlerts }) => ({
  register: async (memberId) =>
    (await localAlerts.permission()) === 'granted' ? `pull:${memberId}` : null,
  onMessage: onPulledNotification,
});

/** The local version: `emit(notification)` stands for a message arriving. */
export const createLocalPushChannel = ({ permitted = true } = {}) => {
  const { subscribe, emit } = createEmitter();
  return {
    register: async (memberId) => (permitted ? `local:${memberId}` : null),
    onMessage: subscribe,
    emit,
  };
};
