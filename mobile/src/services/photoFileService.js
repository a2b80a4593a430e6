import { Directory, File, Paths } from 'expo-file-system';

const photoFileService = {
  flushesWrites: false,
  freeBytes: async () => Paths.availableDiskSpace,

  /** One account's photos, in the documents folder: the system may empty the cache at any time. */
  openFolder(folderName) {
    const folder = () => new Directory(Paths.document, 'photos', folderName);
    const fileOf = (name) => new File(folder(), name);
    const ifPresent = (use) => async (name) => {
      const file = fileOf(name);
      return file.exists ? use(file, name) : null;
    };
    const prepareFolder = () => folder().create({ intermediates: true, idempotent: true });

    return {
      async adopt(name, uri) {
        prepareFolder();
        await new File(uri).move(fileOf(name));
      },

      // Under another name first, so that a kill never leaves half a photo.
      async write(name, bytes) {
        prepareFolder();
        const partial = fileOf(`${name}.part`);
        partial.create({ overwrite: true });
        partial.write(bytes);
        await partial.move(fileOf(name), { overwrite: true });
      },

      read: ifPresent((file) => file.bytes()),
      uriOf: ifPresent((file) => file.uri),
      formPart: ifPresent(({ uri }, name) => ({ uri, name, type: 'image/jpeg' })),
      list: async () => (folder().exists ? folder().list() : []).map((file) => file.name),

      async remove(names) {
        await Promise.all(names.map(ifPresent((file) => file.delete())));
      },

      async removeAll() {
        if (folder().exists) folder().delete();
      },
    };
  },
};

export default photoFileService;
