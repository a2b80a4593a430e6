import { createHash } from 'node:crypto';

const fullDisk = (message) => {
  throw new Error(message);
};

/** expo-sqlite's async API over better-sqlite3. */
const sqliteOn = (database, device, step) => {
  const statements = (database.statements ??= new Map());
  const prepare = (text) =>
    statements.get(text) ?? statements.set(text, database.prepare(text)).get(text);
  // better-sqlite3 binds every number as a float.
  const bind = (params) => params.map((value) => (Number.isInteger(value) ? BigInt(value) : value));
  let changed = false;
  return {
    getAllAsync: step('read', (text, params) => prepare(text).all(bind(params))),
    runAsync: step('write', (text, params) => {
      if (device.diskFull && !database.inTransaction) fullDisk('database or disk is full');
      const result = prepare(text).run(bind(params));
      changed ||= result.changes > 0;
      return result;
    }),
    execAsync: step('exec', (text) => {
      if (text === 'BEGIN') changed = false;
      if (text === 'COMMIT' && changed && device.diskFull) fullDisk('database or disk is full');
      database.exec(text);
    }),
    closeAsync: async () => {},
  };
};

/** A phone's network layer sends a file as it is. Node's File would copy it twice in JavaScript. */
class FilePart extends File {
  #bytes;

  constructor(bytes, name) {
    super([], name, { type: 'image/jpeg' });
    this.#bytes = bytes;
  }

  get size() {
    return this.#bytes.length;
  }

  stream = () => [this.#bytes];
  arrayBuffer = async () => this.#bytes;
}

const folderOn = (folder, folderName, device, step) => ({
  adopt: step('move file', async (name, uri) => {
    await folder.write(name, device.cameraRoll.get(uri));
    device.cameraRoll.delete(uri);
    device.newFiles.push({ folder, name, at: device.clock.now() });
  }),
  write: step('write file', async (name, bytes) => {
    if (device.diskFull) fullDisk('ENOSPC');
    await folder.write(name, bytes);
    device.newFiles.push({ folder, name, at: device.clock.now() });
  }),
  read: step('read file', folder.read),
  list: step('list files', folder.list),
  uriOf: step('find file', async (name) => (await folder.read(name)) && `${folderName}/${name}`),
  formPart: step('read file', async (name) => {
    const bytes = await folder.read(name);
    return bytes && new FilePart(bytes, name);
  }),
  remove: step('remove files', (names) => Promise.all(names.map(folder.remove))),
  removeAll: async () => Promise.all((await folder.list()).map(folder.remove)),
});

/**
 * What one launch of the app sees of `device`. Each access is a step at which it can be killed;
 * after that, nothing it asked for ever answers.
 */
export const createPlatform = (device, launch) => {
  const { storage, clock } = device;
  const never = new Promise(() => {});
  const step =
    (label, work) =>
    async (...args) => {
      if (launch.alive) await device.beforeStep?.(label);
      if (!launch.alive) return never;
      return work(...args);
    };

  return {
    clock: {
      now: device.now,
      setTimeout: (callback, ms) => clock.setTimeout(() => launch.alive && callback(), ms),
      clearTimeout: (timer) => clock.clearTimeout(timer),
    },
    newId: device.newId,
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    prepareImage: step('compress', async (uri) =>
      device.compress(await storage.folder(uri.split('/')[0]).read(uri.split('/')[1])),
    ),
    defaultServerUrl: device.serverUrl,
    transport: { send: step('send', (request) => device.transport.send(request)) },
    database: {
      open: step('open', (name) => sqliteOn(storage.database(name), device, step)),
      remove: async (name) => storage.databases.delete(name),
    },
    photoFiles: {
      flushesWrites: device.trustsItsFiles,
      freeBytes: async () => (device.diskFull ? 0 : 2 ** 33),
      openFolder: (name) => folderOn(storage.folder(name), name, device, step),
    },
    tokens: {
      read: step('keychain', () => {
        if (device.keychainLocked) throw new Error('User interaction is not allowed.');
        return device.keychain;
      }),
      save: step('keychain', (saved) => void (device.keychain = saved)),
      clear: step('keychain', () => void (device.keychain = null)),
    },
    settings: {
      load: step('settings', () => device.settings),
      save: step(
        'settings',
        (changes) => void (device.settings = { ...device.settings, ...changes }),
      ),
    },
    network: {
      onConnection(listener) {
        launch.setConnected = listener;
        listener(device.connected);
      },
      onForeground(listener) {
        launch.setInFront = listener;
      },
    },
    pushChannel: device.pushChannel,
    localAlerts: {
      permission: async () => (device.allowsNotifications ? 'granted' : 'askable'),
      show: async (notification) => void device.systemNotifications.push(notification),
      onOpened: (listener) => void (launch.tapNotification = listener),
    },
    crashReports: {
      reportError: (error) => device.crashes.push(error),
      reportFailedOp: (report) => device.failedOps.push(report),
    },
  };
};
