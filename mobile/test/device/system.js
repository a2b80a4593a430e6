// What depends on whether the app is in front: its screen, its background task and the share sheet.
import { EventEmitter } from 'node:events';
import { AppState, Platform } from 'react-native';

const events = new EventEmitter().setMaxListeners(0);
const listen = (type, listener) => {
  events.on(type, listener);
  return { remove: () => events.off(type, listener) };
};
Object.assign(AppState, { currentState: 'active', addEventListener: listen });

const awakeFor = new Set();
let task;

export const system = {
  setAppState(state) {
    AppState.currentState = state;
    events.emit('change', state);
  },
  screenStaysOn: () => awakeFor.size > 0,
  runTask: () => task(),
  /** Android has no such notice. */
  expireTask: () => Platform.OS === 'ios' && events.emit('expired'),
};

export const keepAwake = {
  activateKeepAwakeAsync: async (tag) => void awakeFor.add(tag),
  deactivateKeepAwake: async (tag) => void awakeFor.delete(tag),
};

export const taskManager = { defineTask: (name, executor) => void (task = executor) };

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1 },
  addExpirationListener: (listener) => listen('expired', listener),
  async registerTaskAsync(name) {
    if (!task) throw new Error(`Task '${name}' is not defined.`);
  },
};

export const sharing = {
  // No sheet opens from the background, so none closes either.
  shareAsync: jest.fn(async () => AppState.currentState === 'background' && new Promise(() => {})),
};
