import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import { SHARED_FORMATS } from './sharedFormats';

// From behind another app Android opens no sheet, and expo-sharing then refuses every later one.
const untilInFront = () =>
  new Promise((resolve) => {
    const check = (state) => {
      if (state === 'background') return;
      listening.remove();
      resolve();
    };
    const listening = AppState.addEventListener('change', check);
    check(AppState.currentState);
  });

/** Where shared files go: a temporary copy on disk, then the system's share sheet. */
const shareTargetService = {
  /** An empty copy to `append` to, and then to `offer` or `discard`. */
  startCopy(format, fileName) {
    // The receiving app may read a copy after the sheet has closed, so each stays until the next
    // share of its format.
    const folder = new Directory(Paths.cache, 'shared', format);
    if (folder.exists) folder.delete();
    folder.create({ intermediates: true });
    const file = new File(folder, fileName);
    file.create();
    const handle = file.open();

    return {
      append: (bytes) => handle.writeBytes(bytes),

      discard() {
        handle.close();
        if (file.exists) file.delete();
      },

      async offer() {
        handle.close();
        await untilInFront();
        const { mimeType, UTI } = SHARED_FORMATS[format];
        await shareAsync(file.uri, { mimeType, UTI });
      },
    };
  },
};

export default shareTargetService;
