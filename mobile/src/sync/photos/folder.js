import { nameFullDisk } from '../errors.js';

/** One account's photo files. It knows which names this launch wrote, whose rows may yet follow. */
export const trackFolder = (folder) => {
  const written = new Set();
  const earlierOf = (names) => names.filter((name) => !written.has(name));
  const writing = (method) => async (name, content) => {
    written.add(name);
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
    listEarlier: async () => earlierOf(await folder.list()),
    removeEarlier: (names) => folder.remove(earlierOf(names)),
  };
};
