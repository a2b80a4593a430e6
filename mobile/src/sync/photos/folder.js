import { nameFullDisk } from '../../utils/syncError.js';

/** One account's photo files. It knows which names this launch wrote, whose rows may yet follow. */
export const trackFolder = (folder) => {
  const written = new Set();
  const removals = new Map();
  const earlierOf = (names) => names.filter((name) => !written.has(name));
  const writing = (method) => async (name, content) => {
    written.add(name);
    // A removal of the earlier file by this name, if still under way, would take the new one.
    await removals.get(name);
    try {
      await folder[method](name, content);
    } catch (error) {
      throw nameFullDisk(error);
    }
  };
  return {
    ...folder,
    adopt: writing('adopt'),
    write: writing('write'),
    earlierOf,
    listEarlier: async () => earlierOf(await folder.list()),

    removeEarlier(names) {
      const doomed = earlierOf(names);
      const removal = folder.remove(doomed);
      const ended = removal.catch(() => {});
      for (const name of doomed) removals.set(name, ended);
      return removal;
    },
  };
};
