import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nameFullDisk } from '../utils/syncError';
import { shareFailure, SHARED_FORMATS } from './sharedFormats';

// The receiving app may read a copy after the sheet has closed, so each stays until the next
// share of its format.
const replaceCopy = (format, fileName) => {
  const folder = new Directory(Paths.cache, 'shared', format);
  if (folder.exists) folder.delete();
  folder.create({ intermediates: true });
  return new File(folder, fileName);
};

/** Where shared files go: a temporary copy on disk, then the system's share sheet. */
const shareTargetService = {
  async store(bytes, format, fileName) {
    try {
      const file = replaceCopy(format, fileName);
      file.write(bytes);
      return { file, format };
    } catch (cause) {
      throw nameFullDisk(cause);
    }
  },

  async download({ url, headers }, format, fileName) {
    const file = replaceCopy(format, fileName);
    try {
      await File.downloadFileAsync(url, file, { headers });
      return { file, format };
    } catch (cause) {
      // Android leaves what had arrived.
      if (file.exists) file.delete();
      throw shareFailure({ cause, status: /status:? (\d{3})/.exec(cause.message)?.[1] });
    }
  },

  async readTail({ file }, length) {
    const handle = file.open();
    try {
      handle.offset = Math.max(0, file.size - length);
      return handle.readBytes(Math.min(length, file.size));
    } finally {
      handle.close();
    }
  },

  async offer({ file, format }) {
    const { mimeType, UTI } = SHARED_FORMATS[format];
    await shareAsync(file.uri, { mimeType, UTI });
  },
};

export default shareTargetService;
