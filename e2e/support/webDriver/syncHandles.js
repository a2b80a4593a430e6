/**
 * Runs in SQLite's worker. WebKitGTK lacks Safari's `createSyncAccessHandle`, so this one works on
 * copies in memory, and holds the worker's replies until what changed is in IndexedDB. Like the real
 * one, a file has one handle at a time, which only `close` or the worker's end gives back.
 */
export const addSyncHandles = () => {
  const outcomeOf = (target, event) =>
    new Promise((resolve, reject) => {
      target.addEventListener(event, () => resolve(target.result));
      target.addEventListener('error', () => reject(target.error));
    });
  const request = indexedDB.open('sync-handles');
  request.onupgradeneeded = () => request.result.createObjectStore('contents');
  const database = outcomeOf(request, 'success');
  const contents = async (mode) =>
    (await database).transaction('contents', mode).objectStore('contents');

  const claim = (name) =>
    new Promise((resolve, reject) => {
      navigator.locks.request(`file ${name}`, { ifAvailable: true }, (lock) =>
        lock ? new Promise(resolve) : reject(new DOMException('In use.', 'InvalidStateError')),
      );
    });

  const unsaved = new Map();
  const asBytes = ({ buffer, byteOffset, byteLength }) =>
    new Uint8Array(buffer, byteOffset, byteLength);

  FileSystemFileHandle.prototype.createSyncAccessHandle = async function () {
    const close = await claim(this.name);
    const file = new Uint8Array(new ArrayBuffer(0, { maxByteLength: 2 ** 24 }));
    const put = (bytes, at) => {
      file.buffer.resize(Math.max(file.length, at + bytes.length));
      file.set(bytes, at);
      return bytes.length;
    };
    put((await outcomeOf((await contents('readonly')).get(this.name), 'success')) ?? [], 0);

    return {
      close,
      flush: () => {},
      getSize: () => file.length,
      read: (target, { at }) => {
        const found = file.subarray(at, at + target.byteLength);
        asBytes(target).set(found);
        return found.length;
      },
      write: (source, { at }) => {
        unsaved.set(this.name, file);
        return put(asBytes(source), at);
      },
      truncate: (size) => {
        unsaved.set(this.name, file);
        file.buffer.resize(size);
      },
    };
  };

  const save = async () => {
    if (unsaved.size === 0) return;
    const store = await contents('readwrite');
    unsaved.forEach((file, name) => store.put(file.slice(), name));
    unsaved.clear();
    await outcomeOf(store.transaction, 'complete');
  };

  const reply = self.postMessage.bind(self);
  let replied = Promise.resolve();
  self.postMessage = (message) => {
    replied = replied.then(save).then(() => reply(message));
  };
};
