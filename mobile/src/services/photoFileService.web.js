import { clear, delMany, get, keys, promisifyRequest, set } from 'idb-keyval';

const connect = async (name) => {
  const request = indexedDB.open(name);
  request.onupgradeneeded = () => request.result.createObjectStore('files');
  return promisifyRequest(request);
};

const transact = async (database, mode, work) => {
  // idb-keyval's own store lets the browser report a write before it is on disk.
  const transaction = database.transaction('files', mode, { durability: 'strict' });
  // Left open in a page that WebKit freezes, it would hold up the next page for good. A commit
  // would not get through in time.
  const end = () => {
    try {
      transaction.abort();
    } catch {
      // It has just ended by itself.
    }
  };
  window.addEventListener('pagehide', end);
  try {
    return await work(transaction.objectStore('files'));
  } finally {
    window.removeEventListener('pagehide', end);
  }
};

const openDurableStore = (name) => {
  let connection = null;
  const attempt = async (mode, work) => {
    const used = (connection ??= connect(name));
    try {
      return await transact(await used, mode, work);
    } catch (error) {
      if (connection === used) connection = null;
      throw error;
    }
  };
  // A phone's browser drops connections without a word, even in mid-write. Every use can be repeated.
  return (mode, work) => attempt(mode, work).catch(() => attempt(mode, work));
};

const photoFileService = {
  flushesWrites: true,

  async freeBytes() {
    // Safari 16 cannot tell.
    if (!navigator.storage.estimate) return Infinity;
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },

  openFolder(folderName) {
    const store = openDurableStore(`photos-${folderName}`);
    const urls = new Map();

    // Bytes rather than a Blob, which Safari's private windows cannot store.
    const write = (name, bytes) => set(name, bytes, store);
    const read = async (name) => (await get(name, store)) ?? null;
    const readFile = async (name) => {
      const bytes = await read(name);
      return bytes && new File([bytes], name, { type: 'image/jpeg' });
    };
    const forget = (names) => {
      for (const name of names) {
        if (urls.has(name)) URL.revokeObjectURL(urls.get(name));
        urls.delete(name);
      }
    };

    return {
      write,
      read,
      formPart: readFile,
      list: () => keys(store),

      async adopt(name, uri) {
        await write(name, new Uint8Array(await (await fetch(uri)).arrayBuffer()));
      },

      async uriOf(name) {
        const file = !urls.has(name) && (await readFile(name));
        if (file && !urls.has(name)) urls.set(name, URL.createObjectURL(file));
        return urls.get(name) ?? null;
      },

      async remove(names) {
        await delMany(names, store);
        forget(names);
      },

      async removeAll() {
        await clear(store);
        forget([...urls.keys()]);
      },
    };
  },
};

export default photoFileService;
